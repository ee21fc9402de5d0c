from pydantic import AnyHttpUrl
from structlog.testing import capture_logs

from counterdesk.ai.chat_completions import ChatCompletionsProvider
from counterdesk.notifications.gorush import GorushGateway
from counterdesk.release_adapters import build_release_adapters


def test_features_without_settings_are_off_and_logged(settings):
    with capture_logs() as logs:
        adapters = build_release_adapters(settings)

    assert (adapters.push_gateway, adapters.ai_provider) == (None, None)
    assert [log["feature"] for log in logs] == ["push", "ai"]


def test_settings_turn_on_the_real_adapters(settings):
    settings.push_gateway_url = AnyHttpUrl("https://relay.example.com")
    settings.ai_base_url = AnyHttpUrl("https://model.example.com/v1")
    settings.ai_model = "test-model"

    adapters = build_release_adapters(settings)

    assert isinstance(adapters.push_gateway, GorushGateway)
    assert isinstance(adapters.ai_provider, ChatCompletionsProvider)


def test_only_the_apps_exact_redirect_uri_is_allowed(settings):
    is_allowed = build_release_adapters(settings).is_redirect_uri_allowed

    assert is_allowed("com.counterdesk.staff://auth/callback")
    assert not is_allowed("com.counterdesk.staff://auth/callback/other")
    assert not is_allowed("http://localhost:8081/")
