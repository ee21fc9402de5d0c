"""The adapters that the dev entry hands in."""

from ipaddress import ip_address
from urllib.parse import urlsplit

from counterdesk.core.context import Adapters
from counterdesk.core.settings import Settings
from counterdesk.release_adapters import APP_REDIRECT_URI
from dev.fakes.ai_provider import FakeAiProvider
from dev.fakes.push_gateway import FakePushGateway


def is_dev_redirect_uri(redirect_uri: str) -> bool:
    """Allow a development build, and Expo Go or the preview on this computer or its network."""
    if redirect_uri == APP_REDIRECT_URI:
        return True
    try:
        url = urlsplit(redirect_uri)
        return url.scheme in ("exp", "http") and (
            url.hostname == "localhost" or not ip_address(url.hostname or "").is_global
        )
    except ValueError:
        return False


def build_dev_adapters(settings: Settings, ai_provider: FakeAiProvider | None = None) -> Adapters:
    return Adapters(
        push_gateway=FakePushGateway(api_url=str(settings.public_url)),
        ai_provider=ai_provider,
        is_redirect_uri_allowed=is_dev_redirect_uri,
    )
