"""A store with one of everything that a route can name, for the tests that walk every route."""

from dataclasses import dataclass
from uuid import UUID

from counterdesk.models.message import DeliveryState, HiddenTextKind, Message
from counterdesk.models.staff import StaffRole
from tests.support.api import send_message

DRAFT = {"kind": "reply", "updatedAt": "2025-01-01T00:00:00Z"}


@dataclass(frozen=True, kw_only=True)
class SeededStore:
    # Every name and text of the store contains the marker.
    marker: str
    # Keyed by the name of the parameter or field that takes the id.
    ids: dict[str, str]
    ticket_number: int
    access_token: str
    intake_key: str

    def get_headers(self, path):
        token = self.intake_key if path.startswith("/intake") else self.access_token
        return {"Authorization": f"Bearer {token}"}


async def seed_store(factory, create_staff_client, marker):
    store = await factory.create_store(f"{marker} store", store_note=f"{marker} note")
    lead = await factory.create_staff_user(store, name=f"{marker} lead", role=StaffRole.LEAD)
    requester = await factory.create_requester(store, f"{marker} owner", f"{marker}@example.com")
    # Similar in every store, so that each ticket is related to the others.
    body = f"The card terminal declines each payment with error E4012. {marker}"
    ticket_fields = {"subject": "Card terminal error E4012", "body": body, "requester": requester}
    await factory.create_ticket(store, **ticket_fields)
    ticket = await factory.create_ticket(store, **ticket_fields)

    client = await create_staff_client(lead)
    upload = await client.post("/attachments", files={"file": ("a.txt", marker.encode())})
    reply = await send_message(client, ticket, marker, attachmentIds=[upload.json()["id"]])
    view = await client.post("/saved-views", json={"name": marker})
    saved_reply = await client.post("/saved-replies", json={"title": marker, "body": marker})
    await client.put(f"/tickets/{ticket.id}/draft", json=DRAFT | {"body": marker})
    await factory.update_row(
        Message(id=UUID(reply.json()["id"])),
        delivery_state=DeliveryState.FAILED,
        hidden_text_kind=HiddenTextKind.QUOTED,
        full_text=marker,
    )
    return SeededStore(
        marker=marker,
        ids={
            "storeId": str(store.id),
            "ticketId": str(ticket.id),
            "requesterId": str(requester.id),
            "assigneeId": str(lead.id),
            "messageId": reply.json()["id"],
            "attachmentId": upload.json()["id"],
            "viewId": view.json()["id"],
            "replyId": saved_reply.json()["id"],
        },
        ticket_number=ticket.number,
        access_token=await factory.create_access_token(lead),
        intake_key=store.intake_key,
    )
