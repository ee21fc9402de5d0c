from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.store import Requester, RequesterKind


def get_contact_key(contact: str) -> str:
    return contact.lower() if "@" in contact else contact


async def find_or_create_requester(
    session: AsyncSession, *, store_id: UUID, name: str, kind: RequesterKind, contact: str
) -> Requester:
    """Return the store's requester with this contact. One that exists keeps its name and kind."""
    contact_key = get_contact_key(contact)
    await session.execute(
        insert(Requester)
        .values(store_id=store_id, name=name, kind=kind, contact=contact, contact_key=contact_key)
        .on_conflict_do_nothing()
    )
    statement = select(Requester).where(
        Requester.store_id == store_id, Requester.contact_key == contact_key
    )
    return (await session.scalars(statement)).one()
