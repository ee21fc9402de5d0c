"""Every operation, called by a lead of one store about the data of another."""

import dataclasses
import uuid

import pytest
from sqlalchemy import select

from counterdesk.models.base import Base
from tests.support.asgi_server import serve_asgi
from tests.support.operations import (
    ROUTES_BY_OPERATION_ID,
    EchoAiProvider,
    build_json_bodies,
    call_operation,
)
from tests.support.seeded_store import seed_store
from tests.support.sockets import connect_socket, receive_frame, send_frame

# They name a resource by its id or number.
RESOURCE_OPERATIONS = [
    *["getTicket", "updateTicket", "assignTicket", "listAssigneeOptions", "markTicketRead"],
    *["listMessages", "sendMessage", "retryMessage", "getMessageFullText", "downloadAttachment"],
    *["saveDraft", "listRelatedTickets", "suggestReply", "improveReply", "submitRequest"],
    *["getStore", "updateStore", "listRequesters"],
    *["renameSavedView", "deleteSavedView", "updateSavedReply", "deleteSavedReply"],
]
# They read whatever the caller may see.
COLLECTION_OPERATIONS = [
    *["listTickets", "getTicketCounts", "listDrafts", "getMe", "listStaff"],
    *["listSavedViews", "listSavedReplies", "getNotificationPrefs"],
]
# They write under the caller's own user or store.
OWN_DATA_OPERATIONS = [
    *["createSavedView", "createSavedReply", "uploadAttachment", "submitMail"],
    *["updateNotificationPrefs", "registerDevice", "sendTestAlert"],
]
PROTECTED_OPERATIONS = RESOURCE_OPERATIONS + COLLECTION_OPERATIONS + OWN_DATA_OPERATIONS
PUBLIC_OPERATIONS = ["issueTokens", "revokeToken", "getLiveness", "getReadiness", "getSocketEvent"]


@pytest.fixture
def adapters(adapters):
    return dataclasses.replace(adapters, ai_provider=EchoAiProvider())


@pytest.fixture
async def own(factory, create_staff_client):
    return await seed_store(factory, create_staff_client, "ownmarker")


@pytest.fixture
async def foreign(factory, create_staff_client):
    return await seed_store(factory, create_staff_client, "foreignmarker")


async def load_rows_naming(context, seeded_store):
    """Return each row, of any table, that holds one of the store's ids."""
    async with context.begin_transaction() as session:
        rows = [
            str(row)
            for table in Base.metadata.sorted_tables
            for row in await session.execute(select(table))
        ]
    return {row for row in rows if any(value in row for value in seeded_store.ids.values())}


async def call_operations(client, operation_ids, **stores):
    return {name: await call_operation(client, name, **stores) for name in operation_ids}


def get_status_codes(responses):
    return {name: response.status_code for name, response in responses.items()}


def get_texts(responses):
    return {name: response.text for name, response in responses.items()}


def test_every_operation_is_classified():
    assert sorted(PROTECTED_OPERATIONS + PUBLIC_OPERATIONS) == sorted(ROUTES_BY_OPERATION_ID)


async def test_operations_refuse_a_caller_without_credentials(client, own):
    responses = await call_operations(client, PROTECTED_OPERATIONS, caller=None, target=own)

    assert get_status_codes(responses) == dict.fromkeys(PROTECTED_OPERATIONS, 401)


async def test_operations_succeed_on_own_data(client, own):
    """The control: the refusals in this file are due to access, not to invalid requests."""
    responses = await call_operations(client, PROTECTED_OPERATIONS, caller=own, target=own)

    assert [name for name, response in responses.items() if not response.is_success] == []


async def test_foreign_resources_are_answered_like_missing_ones(client, own, foreign):
    missing_ids = {name: str(uuid.uuid4()) for name in foreign.ids}
    missing = dataclasses.replace(foreign, ids=missing_ids, ticket_number=999)
    expected = await call_operations(client, RESOURCE_OPERATIONS, caller=own, target=missing)

    responses = await call_operations(client, RESOURCE_OPERATIONS, caller=own, target=foreign)

    assert get_status_codes(responses) == dict.fromkeys(RESOURCE_OPERATIONS, 404)
    assert get_texts(responses) == {
        name: text.replace("999", str(foreign.ticket_number))
        for name, text in get_texts(expected).items()
    }


async def test_operations_leave_foreign_rows_unchanged(client, context, own, foreign):
    rows_before = await load_rows_naming(context, foreign)

    await call_operations(client, PROTECTED_OPERATIONS, caller=own, target=foreign)

    assert await load_rows_naming(context, foreign) == rows_before


async def test_reads_are_unaffected_by_another_store(client, factory, create_staff_client, own):
    operation_ids = [*COLLECTION_OPERATIONS, "listRelatedTickets", "listAssigneeOptions"]
    responses_before = await call_operations(client, operation_ids, caller=own, target=own)

    await seed_store(factory, create_staff_client, "foreignmarker")

    responses = await call_operations(client, operation_ids, caller=own, target=own)
    assert get_texts(responses) == get_texts(responses_before)


@pytest.mark.parametrize("operation_id", ["suggestReply", "improveReply"])
async def test_prompt_holds_no_foreign_text(client, own, foreign, operation_id):
    response = await call_operation(client, operation_id, caller=own, target=own)

    assert own.marker in response.text
    assert foreign.marker not in response.text


@pytest.mark.parametrize("criterion", ["store", "text", "number"])
async def test_search_finds_no_foreign_ticket(client, own, foreign, criterion):
    parameters = {
        "store": {"storeId": foreign.ids["storeId"]},
        "text": {"query": foreign.marker},
        "number": {"query": f"#{foreign.ticket_number}"},
    }[criterion]

    response = await call_operation(
        client, "listTickets", caller=own, target=own, params=parameters
    )

    assert response.json()["items"] == []


@pytest.mark.parametrize(
    ("operation_id", "field", "id_name"),
    [
        ("updateTicket", "storeId", "storeId"),
        ("updateTicket", "requesterId", "requesterId"),
        ("assignTicket", "assigneeId", "assigneeId"),
        ("markTicketRead", "messageId", "messageId"),
        ("sendMessage", "lastSeenMessageId", "messageId"),
        ("sendMessage", "attachmentIds", "attachmentId"),
    ],
)
async def test_own_ticket_cannot_refer_to_a_foreign_id(
    client, own, foreign, operation_id, field, id_name
):
    value = [foreign.ids[id_name]] if field.endswith("Ids") else foreign.ids[id_name]
    body = build_json_bodies(own)[operation_id] | {field: value}

    response = await call_operation(client, operation_id, caller=own, target=own, json=body)

    assert response.is_client_error
    assert foreign.marker not in response.text


async def test_socket_carries_no_foreign_event(app, client, own, foreign):
    async with serve_asgi(app) as address, connect_socket(address, own.access_token) as socket:
        await receive_frame(socket, "connection.ready")
        for operation_id in ["submitMail", "updateTicket", "sendMessage", "retryMessage"]:
            await call_operation(client, operation_id, caller=foreign, target=foreign)
        assignment = {"assigneeId": foreign.ids["assigneeId"]}
        await call_operation(
            client, "assignTicket", caller=foreign, target=foreign, json=assignment
        )
        # Events arrive in order, so a foreign one would precede this one.
        await call_operation(client, "updateTicket", caller=own, target=own)

        first_event = await receive_frame(socket)

    assert first_event["ticket"]["id"] == own.ids["ticketId"]


async def test_presence_does_not_cross_stores(app, client, own, foreign):
    presence = {"type": "presence", "ticketId": own.ids["ticketId"], "activity": "replying"}
    async with (
        serve_asgi(app) as address,
        connect_socket(address, own.access_token) as own_socket,
        connect_socket(address, foreign.access_token) as foreign_socket,
    ):
        sockets = (own_socket, foreign_socket)
        for socket in sockets:
            await receive_frame(socket, "connection.ready")
        for socket in sockets:
            await send_frame(socket, **presence)
            await send_frame(socket, type="ping")
            assert (await receive_frame(socket))["type"] == "pong"
        for caller in (own, foreign):
            await call_operation(client, "updateTicket", caller=caller, target=caller)

        event_types = [(await receive_frame(socket))["type"] for socket in sockets]

    assert "presence.changed" not in event_types
