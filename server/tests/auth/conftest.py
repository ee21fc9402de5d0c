import pytest

from counterdesk.auth.passwords import hash_password, password_context
from counterdesk.auth.second_factor import encrypt_totp_secret, replace_recovery_codes
from counterdesk.models.account import Account
from tests.support.login import EMAIL, PASSWORD, TOTP, sign_in


@pytest.fixture(scope="session", autouse=True)
def lower_hash_cost():
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture
async def account(context, agent):
    """The agent's account, with credentials."""
    async with context.begin_transaction() as session:
        account = await session.get_one(Account, agent.auth_subject)
        account.email = EMAIL
        account.password_hash = await hash_password(PASSWORD)
        account.encrypted_totp_secret = encrypt_totp_secret(context.settings, TOTP.secret)
    return account


@pytest.fixture
async def recovery_codes(context, account):
    async with context.begin_transaction() as session:
        return replace_recovery_codes(await session.get_one(Account, account.id))


@pytest.fixture
async def tokens(client, account):
    return await sign_in(client)
