"""Set-up routes for the end-to-end tests. Only an API on a test database serves them."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete, select, text

from counterdesk.administration.stores import create_store
from counterdesk.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from counterdesk.auth.sessions import create_session
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.core.schemas import RequestSchema, ResponseSchema
from counterdesk.models.account import Account
from counterdesk.models.base import Base, get_current_time
from counterdesk.models.outbox import OutboxEntry
from counterdesk.models.staff import StaffRole, StaffUser
from dev.accounts import TEST_PASSWORD, create_test_login, derive_totp
from dev.demo.loader import load_demo_data
from dev.fakes.ai_provider import FakeAiSettings
from dev.fakes.routes import get_webhook_sink_url
from dev.state import Dev

router = APIRouter(prefix="/dev/e2e")


class StoreRequest(RequestSchema):
    name: str
    inbound_address: str | None = None
    has_webhook: bool = False


class StoreResponse(ResponseSchema):
    id: UUID
    name: str
    intake_key: str


class EmailRequest(RequestSchema):
    email: str


class LoginRequest(EmailRequest):
    name: str
    role: StaffRole | None
    store_ids: list[UUID]


class LoginResponse(ResponseSchema):
    id: UUID | None


class CredentialsResponse(ResponseSchema):
    password: str
    one_time_code: str


class TokensResponse(ResponseSchema):
    access_token: str
    refresh_token: str
    expires_at_ms: int


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
async def reset_state(context: Context, dev: Dev) -> None:
    # Waits for sends in progress, whose locks would deadlock with TRUNCATE.
    async with context.begin_transaction() as session:
        await session.execute(delete(OutboxEntry))
    async with context.begin_transaction() as session:
        await session.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)} RESTART IDENTITY"))
    dev.captures.clear()
    dev.ai_provider.settings = FakeAiSettings()


@router.post("/demo-data", status_code=HTTPStatus.NO_CONTENT)
async def add_demo_data(context: Context) -> None:
    await load_demo_data(context)


@router.post("/stores")
async def add_store(
    body: StoreRequest, context: Context, session: DatabaseSession
) -> StoreResponse:
    created = await create_store(
        session,
        name=body.name,
        inbound_address=body.inbound_address,
        webhook_url=get_webhook_sink_url(context.settings) if body.has_webhook else None,
    )
    return StoreResponse(id=created.store.id, name=body.name, intake_key=created.intake_key)


@router.post("/logins")
async def add_login(
    body: LoginRequest, context: Context, session: DatabaseSession
) -> LoginResponse:
    user = await create_test_login(session, context.settings, **body.model_dump())
    return LoginResponse(id=user.id if user else None)


@router.post("/credentials")
async def issue_credentials(body: EmailRequest, session: DatabaseSession) -> CredentialsResponse:
    account = (await session.scalars(select(Account).filter_by(email=body.email))).one()
    # A code works once, and a test cannot wait 30 seconds for the next.
    account.last_totp_step = 0
    return CredentialsResponse(password=TEST_PASSWORD, one_time_code=derive_totp(body.email).now())


@router.post("/tokens")
async def issue_tokens(
    body: EmailRequest, context: Context, session: DatabaseSession
) -> TokensResponse:
    account = (await session.scalars(select(Account).filter_by(email=body.email))).one()
    role = await session.scalar(select(StaffUser.role).filter_by(auth_subject=account.id))
    auth_session, refresh_token = await create_session(session, account.id)
    return TokensResponse(
        access_token=create_access_token(
            context.settings, account_id=account.id, auth_session_id=auth_session.id, role=role
        ),
        refresh_token=refresh_token,
        expires_at_ms=int((get_current_time() + ACCESS_TOKEN_LIFETIME).timestamp() * 1000),
    )
