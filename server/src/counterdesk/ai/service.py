import asyncio
from uuid import UUID

import structlog

from counterdesk.ai.conversation import load_conversation
from counterdesk.ai.prompts import build_prompt
from counterdesk.ai.schemas import AiDraftResponse
from counterdesk.ai.unverified_terms import find_unverified_terms
from counterdesk.ai.usage import reserve_call
from counterdesk.auth.current_user import Principal
from counterdesk.core.ai_provider import AiPrompt, AiProvider, AiProviderError
from counterdesk.core.context import AppContext
from counterdesk.core.errors import UnavailableError
from counterdesk.core.schemas import MAX_BODY_LENGTH
from counterdesk.models.ai_usage import AiMode
from counterdesk.models.message import MessageKind

# Shorter than the app's 20 seconds, so that the app gets a response.
MODEL_TIMEOUT_SECONDS = 18

logger = structlog.get_logger()


class DraftUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("Couldn't generate a draft", code="ai_unavailable")


async def generate_draft(
    context: AppContext,
    user: Principal,
    *,
    ticket_id: UUID,
    mode: AiMode,
    kind: MessageKind = MessageKind.REPLY,
    agent_text: str,
) -> AiDraftResponse:
    """Call the model between two transactions, so that the call holds no database connection."""
    provider = context.adapters.ai_provider
    async with context.begin_transaction() as session:
        conversation = await load_conversation(session, user, ticket_id)
        if provider is None:
            raise UnavailableError(
                "AI drafts aren't set up on this server.", code="ai_not_configured"
            )
        usage = await reserve_call(session, user_id=user.id, ticket_id=ticket_id, mode=mode)

    text = await call_model(
        provider, build_prompt(conversation, mode=mode, kind=kind, agent_text=agent_text)
    )

    async with context.begin_transaction() as session:
        session.add(usage)
        usage.ok = True

    source_texts = [
        agent_text,
        conversation.store_name,
        conversation.requester_name,
        conversation.subject,
        *(message.text for message in conversation.messages),
    ]
    return AiDraftResponse(text=text, unverified_terms=find_unverified_terms(text, source_texts))


async def call_model(provider: AiProvider, prompt: AiPrompt) -> str:
    try:
        async with asyncio.timeout(MODEL_TIMEOUT_SECONDS):
            text = await provider.generate_text(prompt)
    except (AiProviderError, TimeoutError) as error:
        logger.warning("ai_call_failed", mode=prompt.mode, reason=repr(error))
        raise DraftUnavailableError from error
    if len(text) > MAX_BODY_LENGTH:
        logger.warning("ai_call_failed", mode=prompt.mode, reason=f"text length is {len(text)}")
        raise DraftUnavailableError
    return text
