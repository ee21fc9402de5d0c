"""The JSON of an intake request, on a route whose own body limit is that of its files."""

import json

from fastapi import Request

from counterdesk.attachments.rules import MEGABYTE
from counterdesk.core.body_limit import MAX_JSON_BODY_BYTES
from counterdesk.core.errors import BodyTooLargeError, InvalidFieldError


async def read_json_body(request: Request) -> object:
    content = bytearray()
    async for chunk in request.stream():
        content += chunk
        check_json_size(len(content))
    return parse_json(bytes(content), field="body")


def check_json_size(size_bytes: int) -> None:
    if size_bytes > MAX_JSON_BODY_BYTES:
        raise BodyTooLargeError(f"JSON can be at most {MAX_JSON_BODY_BYTES // MEGABYTE} MB.")


def parse_json(content: bytes | str, *, field: str) -> object:
    try:
        return json.loads(content)
    except (ValueError, RecursionError) as error:
        raise InvalidFieldError(field, f"Invalid JSON in {field}: {error}") from error
