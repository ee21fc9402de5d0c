"""Turns the steps of one demo ticket into calls of the ticket services."""

from io import BytesIO
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.attachments.incoming_files import IncomingFile, store_files
from counterdesk.attachments.service import claim_staged_files
from counterdesk.auth.current_user import Principal
from counterdesk.core.context import AppContext
from counterdesk.intake.mail.quote_folding import remove_quoted_history
from counterdesk.models.message import DeliveryState, HiddenTextKind, Message, MessageKind
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.assignment import change_assignee
from counterdesk.tickets.delivery_state import record_delivery_result
from counterdesk.tickets.header_edits import edit_ticket_header
from counterdesk.tickets.read_marks import advance_read_mark
from counterdesk.tickets.requester_messages import (
    MessageContent,
    add_requester_message,
    create_ticket,
)
from counterdesk.tickets.schemas import AssigneeUpdate, MessageCreate, TicketUpdate
from counterdesk.tickets.staff_messages import send_staff_message
from dev.demo.company import Company
from dev.demo.photo import draw_terminal_photo
from dev.demo.schemas import DATA_DIRECTORY, DemoTicket, RequesterStep, StaffStep

PHOTO_FILE_NAME = "terminal-error.jpg"


def build_demo_file(file_name: str) -> IncomingFile:
    if file_name == PHOTO_FILE_NAME:
        content = draw_terminal_photo()
    else:
        content = (DATA_DIRECTORY / "files" / file_name).read_bytes()
    return IncomingFile(
        file_name=file_name, content_type="", size_bytes=len(content), content=BytesIO(content)
    )


def build_reply_content(text: str, *, subject: str) -> MessageContent:
    visible_text = remove_quoted_history(text, subject=f"Re: {subject}", has_references=True)
    if visible_text == text:
        return MessageContent(body=text)
    return MessageContent(body=visible_text, hidden_text_kind=HiddenTextKind.QUOTED, full_text=text)


class TicketReplay:
    _ticket: Ticket
    _newest_message: Message

    def __init__(
        self, context: AppContext, session: AsyncSession, company: Company, demo: DemoTicket
    ) -> None:
        self._context = context
        self._session = session
        self._staff = company.staff
        self._requester = company.requesters[demo.requester]
        self._demo = demo

    async def open_ticket(self) -> None:
        self._ticket, self._newest_message = await create_ticket(
            self._session,
            sender=self._requester,
            subject=self._demo.subject,
            priority=self._demo.priority,
            channel=self._demo.channel,
            content=MessageContent(body=self._demo.body),
        )
        files = [build_demo_file(file_name) for file_name in self._demo.files]
        attachments = await store_files(self._context, files, uploader_id=None)
        await claim_staged_files(
            self._session,
            attachment_ids=[attachment.id for attachment in attachments],
            message_id=self._newest_message.id,
        )

    async def apply_requester_step(self, step: RequesterStep) -> None:
        content = build_reply_content(step.message, subject=self._demo.subject)
        self._ticket, self._newest_message = await add_requester_message(
            self._session, self._ticket, sender=self._requester, content=content
        )

    async def apply_staff_step(self, step: StaffStep) -> None:
        user = self._staff[step.by]
        if step.take or step.assign:
            assignee = self._staff[step.assign or step.by]
            update = AssigneeUpdate.model_validate({"assigneeId": assignee.id})
            await change_assignee(self._session, user, self._ticket, update)
        elif step.note:
            await self._send_message(user, MessageKind.NOTE, step.note, step)
        elif step.reply:
            await self._send_message(user, MessageKind.REPLY, step.reply, step)
            state = DeliveryState.FAILED if step.delivery_error else DeliveryState.SENT
            await record_delivery_result(
                self._session, self._newest_message, state, error=step.delivery_error
            )
        else:
            status_update = TicketUpdate(status=step.status)
            await edit_ticket_header(self._session, user, self._ticket, status_update)
        await self._mark_read(user)

    async def mark_read_for_all_staff(self) -> None:
        for user in self._staff.values():
            if self._ticket.store_id in user.store_ids:
                await self._mark_read(user)

    async def _send_message(
        self, user: Principal, kind: MessageKind, body: str, step: StaffStep
    ) -> None:
        request = MessageCreate.model_validate(
            {
                "clientMessageId": str(uuid4()),
                "kind": kind,
                "body": body,
                "status": step.status,
                "aiAssisted": step.ai_assisted,
            }
        )
        self._newest_message = await send_staff_message(
            self._session, user, self._ticket.id, request
        )

    async def _mark_read(self, user: Principal) -> None:
        await advance_read_mark(
            self._session, user, ticket_id=self._ticket.id, message_id=self._newest_message.id
        )
