from pydantic import Field

from counterdesk.core.schemas import ResponseSchema
from counterdesk.tickets.schemas import MessageResponse, TicketResponse


class UnresolvedRelatedTicket(ResponseSchema):
    ticket: TicketResponse
    newest_message: MessageResponse = Field(
        description="The newest reply or request: the lastSeenMessageId of a send to this ticket."
    )


class ResolvedRelatedTicket(ResponseSchema):
    ticket: TicketResponse
    resolving_reply: MessageResponse


class RelatedTicketsResponse(ResponseSchema):
    """Both lists have the most similar ticket first."""

    other_store_count: int = Field(
        description="The stores in `unresolved`, apart from the viewed ticket's own."
    )
    unresolved: list[UnresolvedRelatedTicket]
    resolved: list[ResolvedRelatedTicket]
