"""Fitting a mail into a ticket's limits. Its sender cannot fix it, so it is never refused."""

from counterdesk.core.schemas import MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH
from counterdesk.core.text import truncate_text
from counterdesk.intake.mail.parser import ParsedMail
from counterdesk.models.message import HiddenTextKind
from counterdesk.tickets.requester_messages import MessageContent

EMPTY_SUBJECT_PLACEHOLDER = "(No subject)"
EMPTY_BODY_PLACEHOLDER = "(No text)"


def get_ticket_subject(mail: ParsedMail) -> str:
    return truncate_text(mail.subject, MAX_SUBJECT_LENGTH) or EMPTY_SUBJECT_PLACEHOLDER


def get_external_id(mail: ParsedMail) -> str:
    return f"mail:{mail.fingerprint}"


def build_message_content(mail: ParsedMail, *, opens_ticket: bool) -> MessageContent:
    has_cut_subject = opens_ticket and len(mail.subject) > MAX_SUBJECT_LENGTH
    if has_cut_subject or len(mail.visible_text) > MAX_BODY_LENGTH:
        hidden_text_kind = HiddenTextKind.TRUNCATED
    elif mail.visible_text != mail.full_text:
        hidden_text_kind = HiddenTextKind.QUOTED
    else:
        hidden_text_kind = None
    full_text = f"{mail.subject}\n\n{mail.full_text}".strip() if has_cut_subject else mail.full_text
    return MessageContent(
        body=truncate_text(mail.visible_text, MAX_BODY_LENGTH) or EMPTY_BODY_PLACEHOLDER,
        external_id=get_external_id(mail),
        mail_message_id=mail.message_id,
        # A monitoring system's alert is a real first request, but never a real answer.
        is_auto_reply=mail.is_auto_reply if opens_ticket else mail.is_machine_sent,
        hidden_text_kind=hidden_text_kind,
        full_text=full_text if hidden_text_kind else None,
    )
