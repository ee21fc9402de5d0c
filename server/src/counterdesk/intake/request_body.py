"""Reading the body of an intake request.

FastAPI reads a declared body before it authenticates, so the routes declare none and call these.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiofiles.tempfile import SpooledTemporaryFile
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from counterdesk.attachments.incoming_files import IncomingFile
from counterdesk.attachments.rules import MEGABYTE
from counterdesk.intake.form_body import get_files, read_form_request
from counterdesk.intake.json_body import read_json_body
from counterdesk.intake.schemas import IntakeRequest

MAX_FORM_PART_COUNT = 100


# Bounds memory, since a mail is held whole, beside its decoded parts, until it is stored.
mail_semaphore = asyncio.Semaphore(2)


@asynccontextmanager
async def open_raw_mail(request: Request) -> AsyncIterator[bytes]:
    """Spool the body to disk first, so that a slow sender keeps no other waiting."""
    async with SpooledTemporaryFile(max_size=MEGABYTE) as file:
        async for chunk in request.stream():
            await file.write(chunk)
        await file.seek(0)
        async with mail_semaphore:
            yield await file.read()


@asynccontextmanager
async def open_intake_request(
    request: Request,
) -> AsyncIterator[tuple[IntakeRequest, list[IncomingFile]]]:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        yield validate_intake_request(await read_json_body(request)), []
        return
    async with request.form(max_files=MAX_FORM_PART_COUNT, max_fields=MAX_FORM_PART_COUNT) as form:
        yield validate_intake_request(await read_form_request(form)), get_files(form)


def validate_intake_request(data: object) -> IntakeRequest:
    try:
        return IntakeRequest.model_validate(data)
    except ValidationError as error:
        errors = [item | {"loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error
