import pytest
from httpx2 import ASGITransport, AsyncClient

from counterdesk.app import create_app
from counterdesk.core.context import Adapters
from counterdesk.core.database import migrate_database
from counterdesk.core.settings import Settings
from counterdesk.models.staff import StaffRole
from counterdesk.release_adapters import APP_REDIRECT_URI
from tests.support.database import LocalServices, create_temporary_database, delete_all_rows
from tests.support.factory import Factory

DEFAULT_ADAPTERS = Adapters(
    push_gateway=None, ai_provider=None, is_redirect_uri_allowed=lambda uri: uri == APP_REDIRECT_URI
)


class RecordingTaskPublisher:
    """Keeps tests from waking a development worker on the same Redis."""

    def __init__(self):
        self.requested_kinds = []

    def request_outbox_drain(self, kind):
        self.requested_kinds.append(kind)

    def close(self):
        self.requested_kinds.clear()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        redis_url=LocalServices().redis_url,
        secret_key="test-secret-key-0123456789abcdefghij",
        totp_encryption_key="test-encryption-key-0123456789abcdef",
        public_url="http://localhost",
        smtp_url="smtp://127.0.0.1:1",
        mail_from="Counterdesk Support <support@example.com>",
        attachment_directory=tmp_path / "attachments",
    )


@pytest.fixture
def adapters():
    """Override this fixture, or `settings`, to configure the application differently."""
    return DEFAULT_ADAPTERS


@pytest.fixture
async def app(settings, adapters):
    app = create_app(settings, adapters)
    context = app.state.context
    context.task_publisher = RecordingTaskPublisher()
    await delete_all_rows(context)
    yield app
    await context.close()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def client(app):
    """A client with no credentials."""
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


@pytest.fixture
def create_staff_client(app, factory):
    async def create_client(user):
        headers = {"Authorization": f"Bearer {await factory.create_access_token(user)}"}
        return AsyncClient(
            transport=ASGITransport(app), base_url="http://localhost", headers=headers
        )

    return create_client


@pytest.fixture
async def store(factory):
    return await factory.create_store("Store A")


@pytest.fixture
async def other_store(factory):
    return await factory.create_store("Store B")


@pytest.fixture
async def agent(factory, store):
    return await factory.create_staff_user(store, name="Test Agent")


@pytest.fixture
async def other_agent(factory, store):
    return await factory.create_staff_user(store, name="Other Agent")


@pytest.fixture
async def lead(factory, store, other_store):
    """The only default user with access to both stores."""
    return await factory.create_staff_user(
        store, other_store, name="Test Lead", role=StaffRole.LEAD
    )


@pytest.fixture
async def agent_client(create_staff_client, agent):
    return await create_staff_client(agent)


@pytest.fixture
async def other_agent_client(create_staff_client, other_agent):
    return await create_staff_client(other_agent)


@pytest.fixture
async def lead_client(create_staff_client, lead):
    return await create_staff_client(lead)


@pytest.fixture
async def ticket(factory, store):
    return await factory.create_ticket(store)
