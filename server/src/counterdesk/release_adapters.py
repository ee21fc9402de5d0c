"""The real adapters that the release entry points hand in."""

import structlog

from counterdesk.ai.chat_completions import ChatCompletionsProvider
from counterdesk.core.ai_provider import AiProvider
from counterdesk.core.context import Adapters
from counterdesk.core.push_gateway import PushGateway
from counterdesk.core.settings import Settings
from counterdesk.notifications.gorush import GorushGateway

APP_BUNDLE_ID = "com.counterdesk.staff"
APP_REDIRECT_URI = f"{APP_BUNDLE_ID}://auth/callback"

logger = structlog.get_logger()


def build_release_adapters(settings: Settings) -> Adapters:
    return Adapters(
        push_gateway=build_push_gateway(settings),
        ai_provider=build_ai_provider(settings),
        is_redirect_uri_allowed=lambda redirect_uri: redirect_uri == APP_REDIRECT_URI,
    )


def build_push_gateway(settings: Settings) -> PushGateway | None:
    if settings.push_gateway_url is None:
        logger.warning("feature_disabled", feature="push", reason="PUSH_GATEWAY_URL is not set")
        return None
    return GorushGateway(base_url=str(settings.push_gateway_url), ios_bundle_id=APP_BUNDLE_ID)


def build_ai_provider(settings: Settings) -> AiProvider | None:
    if settings.ai_base_url is None or settings.ai_model is None:
        logger.warning(
            "feature_disabled", feature="ai", reason="AI_BASE_URL and AI_MODEL are not both set"
        )
        return None
    return ChatCompletionsProvider(
        base_url=str(settings.ai_base_url), model=settings.ai_model, api_key=settings.ai_api_key
    )
