from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.rules import UPLOAD_LIFETIME, check_total_upload_size
from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import build_ticket_scope
from counterdesk.core.errors import InvalidFieldError, NotFoundError
from counterdesk.models.attachment import Attachment
from counterdesk.models.base import get_current_time
from counterdesk.models.message import Message
from counterdesk.models.ticket import Ticket


class AttachmentNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This file isn't available.")


async def claim_attachments(
    session: AsyncSession, *, uploader_id: UUID, attachment_ids: Sequence[UUID], message_id: UUID
) -> None:
    """Attach a staff user's uploads to their message, in the order given."""
    if not attachment_ids:
        return
    result = await session.scalars(
        select(Attachment)
        .where(
            Attachment.id.in_(attachment_ids),
            Attachment.uploader_id == uploader_id,
            Attachment.message_id.is_(None),
            Attachment.created_at >= get_current_time() - UPLOAD_LIFETIME,
        )
        .with_for_update()
    )
    attachments = result.all()
    if len(attachments) != len(set(attachment_ids)):
        raise InvalidFieldError(
            "attachmentIds",
            "An attachment has expired. Upload it again.",
            code="attachment_expired",
        )
    check_total_upload_size(sum(attachment.size_bytes for attachment in attachments))
    for attachment in attachments:
        attachment.message_id = message_id
        attachment.position = attachment_ids.index(attachment.id)


async def claim_staged_files(
    session: AsyncSession, *, attachment_ids: Sequence[UUID], message_id: UUID
) -> None:
    """Attach the files of stage_files to a requester's message."""
    if attachment_ids:
        await session.execute(
            update(Attachment)
            .where(Attachment.id.in_(attachment_ids))
            .values(message_id=message_id)
        )


async def get_accessible_attachment(
    session: AsyncSession, user: Principal, attachment_id: UUID
) -> Attachment:
    is_own_upload = and_(Attachment.message_id.is_(None), Attachment.uploader_id == user.id)
    attachment = await session.scalar(
        select(Attachment)
        .outerjoin(Message, Message.id == Attachment.message_id)
        .outerjoin(Ticket, Ticket.id == Message.ticket_id)
        .where(Attachment.id == attachment_id, or_(is_own_upload, build_ticket_scope(user)))
    )
    if attachment is None:
        raise AttachmentNotFoundError
    return attachment
