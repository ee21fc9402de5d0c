from http import HTTPStatus
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from counterdesk.attachments.incoming_files import IncomingFile, store_files
from counterdesk.attachments.rules import (
    BINARY_CONTENT_TYPE,
    MAX_MULTIPART_BODY_BYTES,
    check_total_upload_size,
    get_download_content_type,
)
from counterdesk.attachments.schemas import BINARY_SCHEMA, AttachmentResponse
from counterdesk.attachments.service import AttachmentNotFoundError, get_accessible_attachment
from counterdesk.attachments.storage import get_attachment_path
from counterdesk.auth.current_user import CurrentUser
from counterdesk.auth.detached_user import DetachedUser
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.core.errors import InvalidFieldError, NotFoundError

# FastAPI reads a declared body before it authenticates, so the route parses the form itself.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"file": BINARY_SCHEMA},
                "required": ["file"],
            }
        }
    },
}
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["attachments"])


@router.post(
    "/attachments",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_MULTIPART_BODY_BYTES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_attachment(
    request: Request, context: Context, user: DetachedUser
) -> AttachmentResponse:
    """Store a file for a message that is sent within 24 hours."""
    async with request.form(max_files=1, max_fields=1) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidFieldError("file", "Send one file in the multipart field named file.")
        # React Native percent-encodes the file name.
        upload.filename = unquote(upload.filename or "")
        file = IncomingFile.from_upload(upload)
        check_total_upload_size(file.size_bytes)
        [attachment] = await store_files(context, [file], uploader_id=user.id)
    return AttachmentResponse.model_validate(attachment)


@router.get(
    "/attachments/{attachmentId}",
    response_class=FileResponse,
    responses={200: {"content": {BINARY_CONTENT_TYPE: {"schema": BINARY_SCHEMA}, "*/*": {}}}},
)
async def download_attachment(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    attachment_id: Annotated[UUID, Path(alias="attachmentId")],
) -> FileResponse:
    attachment = await get_accessible_attachment(session, user, attachment_id)
    if attachment.is_damaged:
        raise NotFoundError("This file arrived damaged. Open the original mail instead.")
    path = get_attachment_path(context.settings, attachment.id)
    if not await aiofiles.os.path.isfile(path):
        raise AttachmentNotFoundError
    return FileResponse(
        path,
        media_type=get_download_content_type(attachment.content_type),
        filename=attachment.file_name,
        headers=DOWNLOAD_HEADERS,
    )
