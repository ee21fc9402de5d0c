from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.intake.schemas import IntakeReceipt
from counterdesk.models.message import Message
from counterdesk.models.ticket import Ticket


@dataclass(frozen=True, kw_only=True)
class IntakeResult:
    receipt: IntakeReceipt
    is_repeat: bool

    @classmethod
    def from_message(cls, ticket: Ticket, message: Message, *, is_repeat: bool = False) -> Self:
        receipt = IntakeReceipt(
            ticket_id=ticket.id, ticket_number=ticket.number, message_id=message.id
        )
        return cls(receipt=receipt, is_repeat=is_repeat)


async def lock_and_find_repeat(
    session: AsyncSession, store_id: UUID, external_id: str | None
) -> IntakeResult | None:
    """Return the stored result for external_id, after any concurrent request with it has ended.

    Waiting here, instead of failing on the unique index later, uses up no ticket number.
    """
    if external_id is None:
        return None
    lock_key = func.hashtextextended(f"intake:{store_id}:{external_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    result = await session.execute(
        select(Ticket, Message)
        .join(Message, Message.ticket_id == Ticket.id)
        .where(Message.intake_store_id == store_id, Message.external_id == external_id)
    )
    row = result.one_or_none()
    return None if row is None else IntakeResult.from_message(*row, is_repeat=True)
