"""Schemathesis sends valid and invalid requests; each answer must be documented, and no 5xx."""

import asyncio
import dataclasses
import os
import re

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from tests.support.asgi_server import serve_asgi
from tests.support.operations import OPENAPI_DOCUMENT, ROUTES_BY_OPERATION_ID, EchoAiProvider
from tests.support.seeded_store import seed_store

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "20"))
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
ID_NAMES_BY_FIELD = {"lastSeenMessageId": "messageId", "expectedAssigneeId": "assigneeId"}

schemathesis.checks.load_all_checks()
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]
schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@schemathesis.serializer("message/rfc822")
def serialize_mail(_context, value):
    return getattr(value, "data", None) or str(value).encode(errors="replace")


@pytest.fixture
def adapters(adapters):
    return dataclasses.replace(adapters, ai_provider=EchoAiProvider())


def substitute_real_ids(fields, ids):
    """Replace generated UUIDs, so that requests get past the lookups to the rules behind them."""
    if not isinstance(fields, dict):
        return
    for name, value in fields.items():
        if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
            fields[name] = ids.get(ID_NAMES_BY_FIELD.get(name, name), value)


def fuzz_operation(operation, base_url, seeded_store):
    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Requests change the database, so an example cannot be replayed to shrink it.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def send_case(case):
        substitute_real_ids(case.path_parameters, seeded_store.ids)
        substitute_real_ids(case.body, seeded_store.ids)
        headers = seeded_store.get_headers(operation.path)
        case.call_and_validate(base_url, headers=headers, checks=CHECKS)

    send_case()


@pytest.mark.parametrize("operation_id", ROUTES_BY_OPERATION_ID)
async def test_operation_conforms_to_its_schema(app, factory, create_staff_client, operation_id):
    seeded_store = await seed_store(factory, create_staff_client, "marker")
    operation = schema.find_operation_by_id(operation_id)

    async with serve_asgi(app) as address:
        await asyncio.to_thread(fuzz_operation, operation, f"http://{address}", seeded_store)
