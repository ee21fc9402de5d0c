"""Creates the stores, requesters, logins, saved views and saved replies of company.yaml."""

from dataclasses import dataclass, field
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.administration.stores import create_store
from counterdesk.auth.access_tokens import AccessTokenClaims
from counterdesk.auth.current_user import Principal
from counterdesk.core.settings import Settings
from counterdesk.core.text import hash_token
from counterdesk.models.base import get_current_time
from counterdesk.models.saved_reply import SavedReply
from counterdesk.models.store import Requester, Store
from counterdesk.saved_replies.schemas import SavedReplyInput
from counterdesk.saved_replies.service import store_reply
from counterdesk.saved_views.schemas import SavedViewCreate
from counterdesk.saved_views.service import add_view
from counterdesk.tickets.requesters import find_or_create_requester
from dev.accounts import create_test_login
from dev.demo.schemas import get_demo_intake_key, read_company
from dev.fakes.routes import get_webhook_sink_url


@dataclass
class Company:
    """The created rows, by their keys in the data files."""

    stores: dict[str, Store] = field(default_factory=dict)
    requesters: dict[str, Requester] = field(default_factory=dict)
    staff: dict[str, Principal] = field(default_factory=dict)


async def create_company(session: AsyncSession, settings: Settings) -> Company:
    company = Company()
    await create_stores(session, settings, company)
    await create_logins(session, settings, company)
    await create_saved_views(session, company)
    await create_saved_replies(session, company)
    return company


async def create_stores(session: AsyncSession, settings: Settings, company: Company) -> None:
    for store_key, demo_store in read_company().stores.items():
        created = await create_store(
            session,
            name=demo_store.name,
            inbound_address=demo_store.inbound_address,
            webhook_url=get_webhook_sink_url(settings) if demo_store.has_webhook else None,
        )
        store = company.stores[store_key] = created.store
        store.store_note = demo_store.note
        store.intake_key_hash = hash_token(get_demo_intake_key(store_key))
        for requester_key, requester in demo_store.requesters.items():
            company.requesters[requester_key] = await find_or_create_requester(
                session, store_id=store.id, **requester.model_dump()
            )


async def create_logins(session: AsyncSession, settings: Settings, company: Company) -> None:
    for key, login in read_company().logins.items():
        store_ids = [company.stores[store_key].id for store_key in login.stores]
        user = await create_test_login(
            session,
            settings,
            email=login.email,
            name=login.name,
            role=login.role,
            store_ids=store_ids,
        )
        if user is None:
            continue
        claims = AccessTokenClaims(
            account_id=user.auth_subject,
            auth_session_id=uuid4(),
            role=user.role,
            expires_at=get_current_time(),
        )
        company.staff[key] = Principal(
            id=user.id, name=user.name, role=user.role, store_ids=store_ids, claims=claims
        )


async def create_saved_views(session: AsyncSession, company: Company) -> None:
    for view in read_company().saved_views:
        fields = view.model_dump(exclude={"owners", "stores"})
        fields["storeIds"] = [company.stores[store_key].id for store_key in view.stores]
        for owner in view.owners:
            await add_view(session, company.staff[owner], SavedViewCreate.model_validate(fields))


async def create_saved_replies(session: AsyncSession, company: Company) -> None:
    for reply in read_company().saved_replies:
        request = SavedReplyInput(title=reply.title, body=reply.body, scope=reply.scope)
        await store_reply(session, company.staff[reply.author], SavedReply(), request)
