"""Marking a staff reply failed when a mail server returns it."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.text import truncate_text
from counterdesk.intake.mail.delivery_reports import DeliveryReport
from counterdesk.intake.mail.routing import find_staff_reply
from counterdesk.models.bounce import Bounce
from counterdesk.models.message import DeliveryState
from counterdesk.tickets.delivery_state import record_delivery_result

MAX_DIAGNOSTIC_LENGTH = 200
DEFAULT_CAUSE = "The requester's mail server returned it."
# By the last two fields of an enhanced status code (RFC 3463).
CAUSES = {
    "1.1": "The address doesn't exist.",
    "1.2": "The address's domain doesn't exist.",
    "1.10": "The address doesn't exist.",
    "2.1": "The mailbox is disabled.",
    "2.2": "The mailbox is full.",
    "2.3": "The mail is too large for the mailbox.",
    "3.4": "The mail is too large for the mailbox.",
    "4.4": "The address's domain doesn't exist.",
    "4.7": "The requester's mail server couldn't be reached.",
    "7.1": "The requester's mail server blocked it.",
}


def format_bounce_reason(report: DeliveryReport) -> str:
    cause = CAUSES.get((report.status_code or "").partition(".")[2], DEFAULT_CAUSE)
    detail = report.diagnostic or report.status_code
    return f"{cause} ({truncate_text(detail, MAX_DIAGNOSTIC_LENGTH)})" if detail else cause


async def apply_delivery_report(
    session: AsyncSession, report: DeliveryReport, *, fingerprint: str, store_id: UUID | None
) -> None:
    if report.action != "failed":
        return
    message = await find_staff_reply(session, report.reported_message_id, store_id)
    if message is None:
        return
    is_first_receipt = await session.scalar(
        insert(Bounce)
        .values(message_id=message.id, fingerprint=fingerprint)
        .on_conflict_do_nothing()
        .returning(Bounce.fingerprint)
    )
    if is_first_receipt:
        reason = format_bounce_reason(report)
        await record_delivery_result(session, message, DeliveryState.FAILED, error=reason)
