"""The frames of the WebSocket."""

from enum import IntEnum, StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from counterdesk.core.schemas import RequestSchema, ResponseSchema
from counterdesk.tickets.schemas import MessageResponse, TicketResponse


class CloseCode(IntEnum):
    NORMAL = 1000
    INVALID_FRAME = 1008
    # The app refreshes its token, then reconnects.
    UNAUTHORIZED = 4401
    # The socket may have missed an event. The app reconnects and refetches.
    RESYNC_REQUIRED = 4409


class PresenceActivity(StrEnum):
    VIEWING = "viewing"
    REPLYING = "replying"
    LEFT = "left"


class ConnectionReadyFrame(ResponseSchema):
    """The first frame. Every change committed after it was sent arrives as an event."""

    type: Literal["connection.ready"] = "connection.ready"


class PongFrame(ResponseSchema):
    type: Literal["pong"] = "pong"


class TicketCreatedFrame(ResponseSchema):
    type: Literal["ticket.created"] = "ticket.created"
    ticket: TicketResponse


class TicketChangedFrame(ResponseSchema):
    type: Literal["ticket.updated", "assignment.changed"]
    ticket: TicketResponse
    actor_id: UUID | None
    change_summary: str | None


class MessageFrame(ResponseSchema):
    type: Literal["message.created", "message.updated"]
    ticket: TicketResponse
    message: MessageResponse


class TicketRemovedFrame(ResponseSchema):
    """The ticket moved to a store that the user cannot access."""

    type: Literal["ticket.removed"] = "ticket.removed"
    ticket_id: UUID


class PresenceChangedFrame(ResponseSchema):
    type: Literal["presence.changed"] = "presence.changed"
    ticket_id: UUID
    user_id: UUID
    user_name: str
    activity: PresenceActivity


class SocketEvent(
    RootModel[
        ConnectionReadyFrame
        | PongFrame
        | TicketCreatedFrame
        | TicketChangedFrame
        | MessageFrame
        | TicketRemovedFrame
        | PresenceChangedFrame
    ]
):
    """A frame that the server sends."""


class PingFrame(RequestSchema):
    type: Literal["ping"]


class PresenceFrame(RequestSchema):
    type: Literal["presence"]
    ticket_id: UUID
    activity: PresenceActivity


ClientFrame = Annotated[PingFrame | PresenceFrame, Field(discriminator="type")]
