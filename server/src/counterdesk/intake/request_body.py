"""Reading the body of an intake request.

FastAPI reads a declared body before it authenticates, so the routes declare none and call these.
"""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiofiles.tempfile import SpooledTemporaryFile
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from counterdesk.attachments.incoming_files import IncomingFile
from counterdesk.attachments.rules import MAX_UPLOAD_COUNT, MEGABYTE, check_total_upload_size
from counterdesk.core.body_limit import MAX_JSON_BODY_BYTES
from counterdesk.core.errors import BodyTooLargeError, InvalidFieldError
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


async def read_json_body(request: Request) -> bytes:
    content = bytearray()
    async for chunk in request.stream():
        content += chunk
        check_json_size(len(content))
    return bytes(content)


def check_json_size(size_bytes: int) -> None:
    if size_bytes > MAX_JSON_BODY_BYTES:
        raise BodyTooLargeError(f"JSON can be at most {MAX_JSON_BODY_BYTES // MEGABYTE} MB.")


@asynccontextmanager
async def open_intake_request(
    request: Request,
) -> AsyncIterator[tuple[IntakeRequest, list[IncomingFile]]]:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        yield parse_intake_request(await read_json_body(request)), []
        return
    async with request.form(max_files=MAX_FORM_PART_COUNT, max_fields=MAX_FORM_PART_COUNT) as form:
        yield parse_intake_request(await read_payload_part(form)), get_files(form)


async def read_payload_part(form: FormData) -> bytes:
    payload = form.get("payload")
    if payload is None:
        raise InvalidFieldError("payload", "Send the JSON request in the field named payload.")
    if isinstance(payload, str):
        return payload.encode()
    check_json_size(payload.size or 0)
    return await payload.read()


def get_files(form: FormData) -> list[IncomingFile]:
    files = []
    for field, value in form.multi_items():
        if field == "payload":
            continue
        if field != "files" or not isinstance(value, UploadFile):
            raise InvalidFieldError(field, "Send the JSON as payload, and each file as files.")
        # A browser sends a file input that was left empty as a nameless part.
        if value.filename or value.size:
            files.append(IncomingFile.from_upload(value))
    if len(files) > MAX_UPLOAD_COUNT:
        raise InvalidFieldError("files", f"A message can have at most {MAX_UPLOAD_COUNT} files.")
    check_total_upload_size(sum(file.size_bytes for file in files))
    return files


def parse_intake_request(content: bytes) -> IntakeRequest:
    try:
        data = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise InvalidFieldError("body", f"Invalid JSON: {error}") from error
    try:
        return IntakeRequest.model_validate(data)
    except ValidationError as error:
        errors = [item | {"loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error
