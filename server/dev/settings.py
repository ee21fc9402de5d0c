"""Settings of the dev entry: local defaults, which the environment and the root .env override."""

from pathlib import Path
from urllib.parse import urlsplit

from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from counterdesk.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
SMTP_PORT_OFFSET = 25


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql:///counterdesk_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    # The app's dev entry reads the same variable, which is why it has Expo's prefix.
    expo_public_dev_api_port: int = 8000
    # Expo reads this one too.
    rct_metro_port: int = 8081
    # Set by the end-to-end tests: the entry then uses a database and a task queue of its own.
    e2e_api_port: int | None = None

    @property
    def is_e2e(self) -> bool:
        return self.e2e_api_port is not None

    @property
    def api_port(self) -> int:
        return self.e2e_api_port or self.expo_public_dev_api_port

    @property
    def smtp_port(self) -> int:
        return self.api_port + SMTP_PORT_OFFSET

    @property
    def api_url(self) -> str:
        return f"http://127.0.0.1:{self.api_port}"


def build_settings(dev_settings: DevSettings) -> Settings:
    """Fix all but the two addresses, so that no variable can make the dev entry send real mail."""
    database_url = make_url(dev_settings.database_url)
    redis_url = urlsplit(dev_settings.redis_url)
    if dev_settings.is_e2e:
        database_url = database_url.set(database=f"counterdesk_e2e_{dev_settings.api_port}")
        # Workers that share a Redis database take each other's tasks. Port 8300 uses number 3.
        redis_url = redis_url._replace(path=f"/{dev_settings.api_port // 100 % 10}")

    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=redis_url.geturl(),
        secret_key="development-secret-key-not-for-production",
        totp_encryption_key="development-totp-key-not-for-production",
        public_url=dev_settings.api_url,
        smtp_url=f"smtp://127.0.0.1:{dev_settings.smtp_port}",
        mail_from="Counterdesk Support <support@example.com>",
        imap_url=None,
        attachment_directory=SERVER_DIRECTORY / ".dev-attachments" / str(database_url.database),
    )
