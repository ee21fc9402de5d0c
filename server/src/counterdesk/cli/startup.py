"""The checks that run before the API or the worker starts."""

import asyncio
import tempfile

from pydantic import RedisDsn, ValidationError

from counterdesk.cli.schema import require_current_schema
from counterdesk.core.errors import UnavailableError
from counterdesk.core.settings import ReleaseSettings, Settings


def require_writable_attachment_directory(settings: Settings) -> None:
    directory = settings.attachment_directory
    try:
        directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=directory).close()
    except OSError as error:
        raise UnavailableError(
            f"ATTACHMENT_DIRECTORY {directory} is not a writable directory: {error.strerror}"
        ) from error


def require_valid_redis_url(settings: Settings) -> None:
    try:
        RedisDsn(settings.redis_url)
    except ValidationError as error:
        raise UnavailableError(f"REDIS_URL: {error.errors()[0]['msg']}") from None


def load_verified_settings() -> Settings:
    settings = ReleaseSettings()
    require_valid_redis_url(settings)
    require_writable_attachment_directory(settings)
    asyncio.run(require_current_schema())
    return settings
