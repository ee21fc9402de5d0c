import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.adapters import is_dev_redirect_uri
from dev.app import build_dev_app
from dev.settings import DevSettings, build_settings


@pytest.mark.parametrize(
    "redirect_uri",
    [
        "com.counterdesk.staff://auth/callback",
        "http://localhost:8081/",
        "exp://192.168.1.20:8081/--/auth/callback",
    ],
)
def test_local_redirect_uri_is_allowed(redirect_uri):
    assert is_dev_redirect_uri(redirect_uri)


@pytest.mark.parametrize(
    "redirect_uri", ["http://example.com/", "http://localhost.example.com/", "http://[", ""]
)
def test_other_redirect_uri_is_refused(redirect_uri):
    assert not is_dev_redirect_uri(redirect_uri)


def test_environment_cannot_point_dev_entry_at_a_real_mail_server(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "smtps://mail.example.com")
    monkeypatch.setenv("IMAP_URL", "imaps://mail.example.com")

    settings = build_settings(DevSettings())

    assert (settings.smtp_url.host, settings.imap_url) == ("127.0.0.1", None)


def test_end_to_end_run_never_uses_the_development_database():
    dev_settings = DevSettings(database_url="postgresql://localhost/my_data", e2e_api_port=8700)

    assert (
        build_settings(dev_settings).database_url == "postgresql://localhost/counterdesk_e2e_8700"
    )


async def test_development_database_has_no_reset_route(database_url):
    app = build_dev_app(DevSettings(database_url=database_url, e2e_api_port=None))
    client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")

    response = await client.post("/dev/e2e/reset")

    assert response.status_code == 404
