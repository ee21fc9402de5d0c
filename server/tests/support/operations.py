"""A valid request for each operation of the OpenAPI document."""

from counterdesk.app import create_routed_app
from tests.support.seeded_store import DRAFT

OPENAPI_DOCUMENT = create_routed_app().openapi()
ROUTES_BY_OPERATION_ID = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def build_json_bodies(target):
    ids = target.ids
    return {
        "updateTicket": {"priority": "urgent"},
        "assignTicket": {"assigneeId": None},
        "markTicketRead": {"messageId": ids["messageId"]},
        "sendMessage": {"clientMessageId": "client-1", "kind": "reply", "body": "Restart it."},
        "saveDraft": DRAFT | {"body": "Restart it."},
        "updateStore": {"storeNote": "Changed"},
        "createSavedView": {"name": "New view"},
        "renameSavedView": {"name": "Changed"},
        "createSavedReply": {"title": "New reply", "body": "Restart it."},
        "updateSavedReply": {"title": "Changed", "body": "Changed"},
        "updateNotificationPrefs": {
            "newTickets": True,
            "repliesMine": True,
            "assignments": True,
            "quietStart": None,
            "quietEnd": None,
            "timeZone": "UTC",
        },
        "registerDevice": {"token": "device-token", "platform": "ios"},
        "suggestReply": {"ticketId": ids["ticketId"]},
        "improveReply": {"ticketId": ids["ticketId"], "text": "restart the terminal"},
        "submitRequest": {
            "requester": {"name": "Test Owner", "contact": "owner@example.com"},
            "body": "It is still broken.",
            "ticketNumber": target.ticket_number,
        },
    }


def build_request_arguments(operation_id, target):
    if operation_id == "uploadAttachment":
        return {"files": {"file": ("a.txt", b"text")}}
    if operation_id == "submitMail":
        headers = (
            f"From: {target.marker}@example.com\r\nSubject: Re: [#{target.ticket_number}] Error\r\n"
        )
        return {
            "content": f"{headers}\r\nIt is still broken.\r\n",
            "headers": {"Content-Type": "message/rfc822"},
        }
    return {"json": build_json_bodies(target).get(operation_id)}


async def call_operation(client, operation_id, *, caller, target, **overrides):
    """Send a valid request about target's data with caller's credentials, or with none."""
    method, path = ROUTES_BY_OPERATION_ID[operation_id]
    arguments = build_request_arguments(operation_id, target) | overrides
    headers = arguments.pop("headers", {}) | (caller.get_headers(path) if caller else {})
    return await client.request(method, path.format(**target.ids), headers=headers, **arguments)


class EchoAiProvider:
    """Returns its input, so that whatever enters a prompt shows in the response."""

    async def generate_text(self, prompt):
        return prompt.input_json
