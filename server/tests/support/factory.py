"""Builds committed rows for tests."""

import uuid
from datetime import timedelta

from sqlalchemy import select, update

from counterdesk.auth.access_tokens import create_access_token
from counterdesk.core.text import hash_token
from counterdesk.models.account import Account, AuthSession
from counterdesk.models.base import get_current_time
from counterdesk.models.staff import StaffRole, StaffUser, StoreAccess
from counterdesk.models.store import Requester, RequesterKind, Store
from counterdesk.models.ticket import Ticket, TicketChannel, TicketPriority
from counterdesk.tickets.locking import lock_ticket_by_id
from counterdesk.tickets.requester_messages import (
    MessageContent,
    add_requester_message,
    create_ticket,
)
from counterdesk.tickets.requesters import find_or_create_requester


class Factory:
    def __init__(self, context):
        self.context = context

    async def add_row(self, row):
        async with self.context.begin_transaction() as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        model = type(row)
        async with self.context.begin_transaction() as session:
            await session.execute(update(model).where(model.id == row.id).values(**values))

    async def load_rows(self, model, *conditions):
        async with self.context.begin_transaction() as session:
            return (await session.scalars(select(model).where(*conditions))).all()

    async def create_store(self, name="Store A", **columns):
        """The returned store has the extra attribute intake_key."""
        intake_key = uuid.uuid4().hex
        store = Store(name=name, intake_key_hash=hash_token(intake_key), **columns)
        store.intake_key = intake_key
        return await self.add_row(store)

    async def create_staff_user(self, *stores, name="Test Agent", role=StaffRole.AGENT):
        account = await self.add_row(Account(email=f"{uuid.uuid4().hex[:8]}@example.com"))
        user = await self.add_row(StaffUser(auth_subject=account.id, name=name, role=role))
        for store in stores:
            await self.add_row(StoreAccess(user_id=user.id, store_id=store.id))
        return user

    async def create_auth_session(self, user):
        expires_at = get_current_time() + timedelta(days=30)
        return await self.add_row(AuthSession(account_id=user.auth_subject, expires_at=expires_at))

    async def create_access_token(self, user, auth_session=None):
        auth_session = auth_session or await self.create_auth_session(user)
        return create_access_token(
            self.context.settings,
            account_id=user.auth_subject,
            auth_session_id=auth_session.id,
            role=user.role,
        )

    async def create_requester(self, store, name="Test Owner", contact="owner@example.com"):
        async with self.context.begin_transaction() as session:
            return await find_or_create_requester(
                session, store_id=store.id, name=name, kind=RequesterKind.OWNER, contact=contact
            )

    async def create_ticket(
        self,
        store,
        *,
        subject="Printer offline",
        body="The receipt printer shows a red light.",
        requester=None,
        priority=TicketPriority.NORMAL,
        channel=TicketChannel.EMAIL,
        **columns,
    ):
        """Open a ticket as intake does, then set `columns`, such as status or assignee_id."""
        requester = requester or await self.create_requester(store)
        async with self.context.begin_transaction() as session:
            ticket, _ = await create_ticket(
                session,
                sender=requester,
                subject=subject,
                priority=priority,
                channel=channel,
                content=MessageContent(body=body),
            )
            if columns:
                await session.execute(update(Ticket).where(Ticket.id == ticket.id).values(columns))
        return ticket

    async def add_requester_message(self, ticket, body="It is still broken.", **content):
        async with self.context.begin_transaction() as session:
            _, message = await add_requester_message(
                session,
                await lock_ticket_by_id(session, ticket.id),
                sender=await session.get_one(Requester, ticket.requester_id),
                content=MessageContent(body=body, **content),
            )
        return message
