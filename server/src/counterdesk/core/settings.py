"""Settings, read from the environment."""

from ipaddress import ip_address
from pathlib import Path
from typing import Annotated

import email_validator
from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    Field,
    NameEmail,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

# Lets MAIL_FROM use the .test domain, as staging systems do. NameEmail has no option for it.
email_validator.TEST_ENVIRONMENT = True

SecretKey = Annotated[SecretStr, Field(min_length=32)]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
ImapUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["imap", "imaps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    # Validation errors are printed at start-up, and the inputs are credentials.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretKey
    totp_encryption_key: SecretKey
    public_url: AnyHttpUrl
    forwarded_allow_ips: str = "127.0.0.1"
    smtp_url: SmtpUrl
    mail_from: NameEmail
    imap_url: ImapUrl | None = None
    push_gateway_url: AnyHttpUrl | None = None
    ai_base_url: AnyHttpUrl | None = None
    ai_model: str | None = None
    ai_api_key: SecretStr | None = None
    attachment_directory: Path


def is_loopback_host(host: str | None) -> bool:
    try:
        return host == "localhost" or ip_address((host or "").strip("[]")).is_loopback
    except ValueError:
        return False


class ReleaseSettings(Settings):
    @field_validator("public_url")
    @classmethod
    def require_https(cls, url: AnyHttpUrl) -> AnyHttpUrl:
        if url.scheme != "https" and not is_loopback_host(url.host):
            raise ValueError("must use https unless the host is loopback")
        return url
