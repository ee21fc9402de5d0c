from fastapi import APIRouter

from counterdesk.ai.schemas import AiDraftResponse, ImproveRequest, SuggestRequest
from counterdesk.ai.service import generate_draft
from counterdesk.auth.detached_user import DetachedUser
from counterdesk.core.dependencies import Context
from counterdesk.models.ai_usage import AiMode

router = APIRouter(prefix="/ai", tags=["ai"])


@router.post("/suggest")
async def suggest_reply(
    context: Context, user: DetachedUser, request: SuggestRequest
) -> AiDraftResponse:
    return await generate_draft(
        context,
        user,
        ticket_id=request.ticket_id,
        mode=AiMode.SUGGEST,
        agent_text=request.text or "",
    )


@router.post("/improve")
async def improve_reply(
    context: Context, user: DetachedUser, request: ImproveRequest
) -> AiDraftResponse:
    return await generate_draft(
        context,
        user,
        ticket_id=request.ticket_id,
        mode=AiMode.IMPROVE,
        kind=request.kind,
        agent_text=request.text,
    )
