"""Delivery reports: those of RFC 3464, and the free text that older mail servers send."""

import re
from dataclasses import dataclass

from counterdesk.intake.mail.headers import MESSAGE_ID_PATTERN, MailHeaders, clean_header_text

STATUS_CONTENT_TYPES = ("message/delivery-status", "message/global-delivery-status")
RETURNED_MAIL_CONTENT_TYPES = (
    "message/rfc822",
    "message/global",
    "message/global-headers",
    "message/rfc822-headers",
    "text/rfc822-headers",
)
# The fields of a report and the headers of a returned mail are at the start of their parts.
MAX_REPORT_PART_LENGTH = 100_000
DELAY_NOTICE_PATTERN = re.compile(
    r"\bdelay(ed)?\b|\bwarning\b|not yet been delivered|will (be retried|keep trying|continue)",
    re.IGNORECASE,
)
REPORT_SUBJECT_PATTERN = re.compile(
    r"undeliver|returned mail|failure notice|(mail |message )?delivery (fail|status)"
    r"|mail (system error|could not be delivered)",
    re.IGNORECASE,
)
SMTP_ERROR_PATTERN = re.compile(r"\b[45]\d\d[ -].{3,200}")
STATUS_CODE_PATTERN = re.compile(r"(?<![\d.])[245]\.\d{1,3}\.\d{1,3}(?!\.?\d)")


@dataclass(frozen=True, kw_only=True)
class DeliveryReport:
    # Only "failed" means undelivered. Others are "delayed", "delivered" and "relayed".
    action: str
    status_code: str | None
    diagnostic: str | None
    # The Message-ID of the mail that the report is about.
    reported_message_id: str | None


def parse_delivery_report(
    headers: MailHeaders, *, text: str, status_text: str, returned_mail_text: str
) -> DeliveryReport | None:
    if not is_delivery_report(headers, has_status_part=bool(status_text)):
        return None
    text = text[:MAX_REPORT_PART_LENGTH]
    actions = [value.lower().split()[0] for value in find_fields("Action", status_text or text)]
    diagnostics = find_fields("Diagnostic-Code", status_text) or SMTP_ERROR_PATTERN.findall(text)
    status_code = STATUS_CODE_PATTERN.search(
        " ".join(find_fields("Status", status_text) + diagnostics)
    )
    # The returned mail's References would name earlier replies, which did arrive.
    returned_ids = " ".join(find_fields("Message-ID", f"{returned_mail_text}\n{text}"))
    reported_ids = MESSAGE_ID_PATTERN.findall(returned_ids) or headers.get_referenced_ids()
    return DeliveryReport(
        action=choose_action(actions, notice=f"{text[:500]}\n{headers.subject}"),
        status_code=status_code[0] if status_code else None,
        diagnostic=re.sub(r"^[\w-]+; ?", "", diagnostics[0]) if diagnostics else None,
        reported_message_id=reported_ids[0] if reported_ids else None,
    )


def is_delivery_report(headers: MailHeaders, *, has_status_part: bool) -> bool:
    sender = headers.get_value("from").lower()
    if "mailer-daemon" in sender or headers.get_value("x-failed-recipients"):
        return True
    # A postmaster can be a person, and a person can forward a report's status part.
    return (has_status_part or "postmaster@" in sender) and (
        headers.is_machine_sent() or REPORT_SUBJECT_PATTERN.match(headers.subject) is not None
    )


def choose_action(actions: list[str], *, notice: str) -> str:
    if actions:
        return "failed" if "failed" in actions else actions[0]
    # Only the notice's own words count, not the subject of the mail that it repeats.
    own_words = re.sub(r"\[#\d+\].*", "", notice)
    return "delayed" if DELAY_NOTICE_PATTERN.search(own_words) else "failed"


def find_fields(name: str, text: str) -> list[str]:
    """Return the unfolded, non-empty values of the header-style fields with this name."""
    values = re.findall(rf"^[ \t>]{{0,8}}{name}:(.*(?:\n[ \t].*)*)", text, re.I | re.M)
    return [value for value in map(clean_header_text, values) if value]
