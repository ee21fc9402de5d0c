import pytest

from tests.support.api import send_message
from tests.support.intake import get_reply_message_id


@pytest.fixture
async def reply_message_id(agent_client, ticket):
    """The Message-ID of a staff reply on `ticket`."""
    return get_reply_message_id((await send_message(agent_client, ticket)).json())
