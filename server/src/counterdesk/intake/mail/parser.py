"""From the bytes of a mail to what a ticket needs of it. No I/O."""

import hashlib
import json
from dataclasses import dataclass
from io import BytesIO

from fast_mail_parser import DecodeError, ParseError, PyLazyAttachment, parse_email

from counterdesk.attachments.incoming_files import IncomingFile
from counterdesk.core.errors import InvalidFieldError
from counterdesk.intake.mail.body_text import extract_body_text
from counterdesk.intake.mail.delivery_reports import (
    MAX_REPORT_PART_LENGTH,
    RETURNED_MAIL_CONTENT_TYPES,
    STATUS_CONTENT_TYPES,
    DeliveryReport,
    parse_delivery_report,
)
from counterdesk.intake.mail.headers import MailHeaders
from counterdesk.intake.mail.limits import (
    MAX_MAIL_ATTACHMENT_COUNT,
    check_count,
    check_mail_structure,
)
from counterdesk.intake.mail.quote_folding import remove_quoted_history

DAMAGED_TEXT_NOTICE = "(The text of this mail is damaged. Open the original mail to read it.)"
SIGNATURE_CONTENT_TYPES = (
    "application/pkcs7-signature",
    "application/x-pkcs7-signature",
    "application/pgp-signature",
)


@dataclass(frozen=True, kw_only=True)
class ParsedMail:
    # Equal for two deliveries of one mail, whatever headers the servers between have added.
    fingerprint: str
    message_id: str | None
    referenced_ids: list[str]
    sender_name: str | None
    sender_address: str | None
    recipient_addresses: list[str]
    subject: str
    full_text: str
    visible_text: str
    files: list[IncomingFile]
    is_auto_reply: bool
    is_machine_sent: bool
    delivery_report: DeliveryReport | None


def parse_mail(raw_mail: bytes) -> ParsedMail:
    if b"\n" not in raw_mail:
        # The parser would read a mail with CR line endings as a single header.
        raw_mail = raw_mail.replace(b"\r", b"\n")
    check_mail_structure(raw_mail)
    try:
        headers = MailHeaders(parse_email(raw_mail, mode="metadata"))
        text, parts = read_parts(raw_mail)
    except ParseError as error:
        raise InvalidFieldError("body", f"This is not a readable mail: {error}") from error

    message_id = headers.get_message_id()
    referenced_ids = headers.get_referenced_ids()
    sender_name, sender_address = headers.get_sender() or (None, None)
    files = [build_file(part) for part in parts if part.mimetype not in SIGNATURE_CONTENT_TYPES]
    # The id alone would lose mail: scanners reuse one, and a stranger could use another's first.
    file_summaries = [(file.file_name, file.size_bytes) for file in files]
    identity = json.dumps([message_id, sender_address, headers.subject, file_summaries]).encode()
    return ParsedMail(
        fingerprint=hashlib.sha256(identity if message_id else raw_mail).hexdigest(),
        message_id=message_id,
        referenced_ids=referenced_ids,
        sender_name=sender_name,
        sender_address=sender_address,
        recipient_addresses=headers.get_recipient_addresses(),
        subject=headers.subject,
        full_text=text,
        visible_text=remove_quoted_history(
            text, subject=headers.subject, has_references=bool(referenced_ids)
        ),
        files=files,
        is_auto_reply=headers.is_auto_reply(),
        is_machine_sent=headers.is_machine_sent(),
        delivery_report=parse_delivery_report(
            headers,
            text=text,
            status_text=read_report_part(parts, STATUS_CONTENT_TYPES),
            returned_mail_text=read_report_part(parts, RETURNED_MAIL_CONTENT_TYPES),
        ),
    )


def read_parts(raw_mail: bytes) -> tuple[str, list[PyLazyAttachment]]:
    """Return the mail's text and its other parts."""
    try:
        mail = parse_email(raw_mail, mode="lazy")
    except DecodeError:
        return DAMAGED_TEXT_NOTICE, []
    check_count(len(mail.attachments), MAX_MAIL_ATTACHMENT_COUNT, "attachments")
    return extract_body_text(mail, raw_mail), mail.attachments


def decode_part(part: PyLazyAttachment) -> bytes | None:
    try:
        return part.content
    except DecodeError:
        return None


def build_file(part: PyLazyAttachment) -> IncomingFile:
    content = decode_part(part)
    return IncomingFile(
        file_name=part.filename,
        content_type=part.mimetype,
        size_bytes=len(content or b""),
        content=BytesIO(content or b""),
        is_damaged=content is None,
    )


def read_report_part(parts: list[PyLazyAttachment], content_types: tuple[str, ...]) -> str:
    content = next((decode_part(part) for part in parts if part.mimetype in content_types), None)
    return (content or b"")[:MAX_REPORT_PART_LENGTH].decode(errors="replace")
