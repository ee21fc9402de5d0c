from fastapi import APIRouter

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import DatabaseSession, TicketId
from counterdesk.core.schemas import ItemList
from counterdesk.drafts.schemas import DraftResponse, DraftUpdate
from counterdesk.drafts.service import load_drafts, store_draft

router = APIRouter(tags=["drafts"])


@router.get("/drafts")
async def list_drafts(session: DatabaseSession, user: CurrentUser) -> ItemList[DraftResponse]:
    drafts = await load_drafts(session, user)
    return ItemList(items=[DraftResponse.model_validate(draft) for draft in drafts])


@router.put("/tickets/{ticketId}/draft")
async def save_draft(
    session: DatabaseSession, user: CurrentUser, ticket_id: TicketId, update: DraftUpdate
) -> DraftResponse:
    return DraftResponse.model_validate(await store_draft(session, user, ticket_id, update))
