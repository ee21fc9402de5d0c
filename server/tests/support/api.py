"""Requests that many tests make."""

import uuid


async def send_message(client, ticket, body="Please restart it.", **fields):
    return await client.post(
        f"/tickets/{ticket.id}/messages",
        json={"clientMessageId": str(uuid.uuid4()), "kind": "reply", "body": body, **fields},
    )


async def get_ticket(client, ticket):
    response = await client.get(f"/tickets/{ticket.id}")
    return response.raise_for_status().json()


async def list_tickets(client, **parameters):
    response = await client.get("/tickets", params=parameters)
    return response.raise_for_status().json()["items"]


async def list_ticket_numbers(client, **parameters):
    """Follow the cursors through every page."""
    page = (await client.get("/tickets", params=parameters)).raise_for_status().json()
    numbers = [item["number"] for item in page["items"]]
    if page["nextCursor"] is None:
        return numbers
    return numbers + await list_ticket_numbers(
        client, **parameters | {"cursor": page["nextCursor"]}
    )


async def list_messages(client, ticket):
    """Return the newest page of the thread, newest first."""
    response = await client.get(f"/tickets/{ticket.id}/messages")
    return response.raise_for_status().json()["items"]


def get_invalid_fields(response):
    assert response.status_code == 422
    return [error["field"] for error in response.json()["errors"]]
