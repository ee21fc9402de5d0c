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
VALID_TEXTS_BY_FIELD = {"timeZone": "Europe/London", "contact": "owner@example.com"}

schemathesis.checks.load_all_checks()
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]
schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
schema.config.generation.update(with_security_parameters=False)


@schemathesis.serializer("message/rfc822")
def serialize_mail(_context, value):
    content = getattr(value, "data", None) or str(value).encode(errors="replace")
    return b"From: owner@example.com\r\n" + content


@pytest.fixture
def adapters(adapters):
    return dataclasses.replace(adapters, ai_provider=EchoAiProvider())


def substitute_valid_values(fields, ids):
    """Replace what cannot be guessed, so that requests get past it to the rules behind it."""
    if not isinstance(fields, dict):
        return
    for name, value in fields.items():
        if not isinstance(value, str):
            substitute_valid_values(value, ids)
        elif UUID_PATTERN.fullmatch(value):
            fields[name] = ids.get(ID_NAMES_BY_FIELD.get(name, name), value)
        # Strings of odd length are left as they are, to test the refusal too.
        elif len(value) % 2 == 0:
            fields[name] = VALID_TEXTS_BY_FIELD.get(name, value)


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
        for fields in (case.path_parameters, case.query, case.body):
            substitute_valid_values(fields, seeded_store.ids)
        headers = seeded_store.get_headers(operation.path)
        case.call_and_validate(base_url, headers=headers, checks=CHECKS)

    send_case()


@pytest.mark.parametrize("operation_id", ROUTES_BY_OPERATION_ID)
async def test_operation_conforms_to_its_schema(app, factory, create_staff_client, operation_id):
    seeded_store = await seed_store(factory, create_staff_client, "marker")
    operation = schema.find_operation_by_id(operation_id)

    async with serve_asgi(app) as address:
        await asyncio.to_thread(fuzz_operation, operation, f"http://{address}", seeded_store)
