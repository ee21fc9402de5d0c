import json
import logging

import pytest
import structlog

from counterdesk.core.logging import configure_logging


@pytest.fixture
def _restore_logging():
    handlers = logging.root.handlers[:]
    yield
    logging.root.handlers[:] = handlers
    structlog.reset_defaults()


pytestmark = pytest.mark.usefixtures("_restore_logging")


async def test_request_log_carries_the_id_of_the_response(agent_client, capsys):
    configure_logging()

    response = await agent_client.get("/tickets")

    assert json.loads(capsys.readouterr().err)["request_id"] == response.headers["X-Request-Id"]


async def test_request_log_names_the_route_without_its_values(client, capsys):
    configure_logging()

    await client.get("/stores/secret-id/requesters", params={"query": "secret-text"})

    log_line = capsys.readouterr().err
    assert json.loads(log_line)["route"] == "list_requesters"
    assert "secret" not in log_line


def test_exception_log_leaves_out_the_message(capsys):
    configure_logging()

    logging.getLogger("library").error("failed", exc_info=ValueError("private text"))

    assert json.loads(capsys.readouterr().err)["exception"] == "ValueError"
