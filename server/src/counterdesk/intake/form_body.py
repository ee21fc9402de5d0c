"""A multipart intake request: the JSON in one part, or a part for each field, and the files."""

import re

from starlette.datastructures import FormData, UploadFile

from counterdesk.attachments.incoming_files import IncomingFile
from counterdesk.attachments.rules import MAX_UPLOAD_COUNT, check_total_upload_size
from counterdesk.core.errors import InvalidFieldError
from counterdesk.intake.json_body import check_json_size, parse_json

PAYLOAD_FIELD = "payload"
# requester.name, requester[name], requester_name or requesterName.
REQUESTER_FIELD_PATTERN = re.compile(r"requester[._\[]?(name|contact|kind)\]?", re.IGNORECASE)


async def read_form_request(form: FormData) -> object:
    payload = form.get(PAYLOAD_FIELD)
    if isinstance(payload, UploadFile):
        check_json_size(payload.size or 0)
        return parse_json(await payload.read(), field=PAYLOAD_FIELD)

    # A browser sends an input that was left empty as an empty field.
    texts = {field: value for field, value in form.items() if isinstance(value, str) and value}
    # A request has several fields, so a single one must be the JSON, whatever its name.
    if len(texts) == 1:
        [(field, text)] = texts.items()
        return parse_json(text, field=field)
    return convert_text_fields(texts)


def convert_text_fields(texts: dict[str, str]) -> dict[str, object]:
    request: dict[str, object] = {}
    requester = {}
    for field, text in texts.items():
        if match := REQUESTER_FIELD_PATTERN.fullmatch(field):
            requester[match[1].lower()] = text
        elif field == "requester":
            request[field] = parse_json(text, field=field)
        else:
            # Browsers send each line break of a text area as CRLF.
            request[field] = text.replace("\r\n", "\n")
    return {"requester": requester} | request


def get_files(form: FormData) -> list[IncomingFile]:
    files = [
        IncomingFile.from_upload(value)
        for field, value in form.multi_items()
        # A browser sends a file input that was left empty as a nameless part.
        if field != PAYLOAD_FIELD
        and isinstance(value, UploadFile)
        and (value.filename or value.size)
    ]
    if len(files) > MAX_UPLOAD_COUNT:
        raise InvalidFieldError("files", f"A message can have at most {MAX_UPLOAD_COUNT} files.")
    check_total_upload_size(sum(file.size_bytes for file in files))
    return files
