from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse

from counterdesk.attachments.rules import MAX_MULTIPART_BODY_BYTES
from counterdesk.core.dependencies import Context
from counterdesk.intake.authentication import IntakeStore
from counterdesk.intake.idempotency import IntakeResult
from counterdesk.intake.mail.limits import MAX_MAIL_BYTES
from counterdesk.intake.mail.service import receive_mail
from counterdesk.intake.openapi_bodies import INTAKE_REQUEST_BODY, MAIL_REQUEST_BODY
from counterdesk.intake.request_body import open_intake_request, open_raw_mail
from counterdesk.intake.schemas import IntakeReceipt
from counterdesk.intake.service import receive_request

REPEAT_RESPONSE: dict[str, Any] = {"model": IntakeReceipt, "description": "Already stored"}

router = APIRouter(tags=["intake"])


def build_response(result: IntakeResult) -> Response:
    status = HTTPStatus.OK if result.is_repeat else HTTPStatus.CREATED
    return JSONResponse(result.receipt.model_dump(mode="json"), status)


@router.post(
    "/intake",
    status_code=HTTPStatus.CREATED,
    response_model=IntakeReceipt,
    responses={200: REPEAT_RESPONSE},
    max_body_size=MAX_MULTIPART_BODY_BYTES,
    openapi_extra={"requestBody": INTAKE_REQUEST_BODY},
)
async def submit_request(request: Request, context: Context, store: IntakeStore) -> Response:
    """Open a ticket, or add a requester's message to one."""
    async with open_intake_request(request) as (intake_request, files):
        return build_response(await receive_request(context, store.id, intake_request, files))


@router.post(
    "/intake/email",
    status_code=HTTPStatus.CREATED,
    response_model=IntakeReceipt,
    responses={200: REPEAT_RESPONSE, 202: {"description": "Accepted without adding a message"}},
    max_body_size=MAX_MAIL_BYTES,
    openapi_extra={"requestBody": MAIL_REQUEST_BODY},
)
async def submit_mail(request: Request, context: Context, store: IntakeStore) -> Response:
    """Take a raw mail for the store."""
    async with open_raw_mail(request) as raw_mail:
        result = await receive_mail(context, raw_mail, store_id=store.id)
    return Response(status_code=HTTPStatus.ACCEPTED) if result is None else build_response(result)
