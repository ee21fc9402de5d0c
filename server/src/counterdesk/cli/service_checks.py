"""One check for each service. An exception from a check is reported as its failure."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Literal

import httpx2
from cryptography.fernet import InvalidToken
from pydantic import AnyHttpUrl
from redis.asyncio import Redis
from sqlalchemy import select

from counterdesk.auth.second_factor import decrypt_totp
from counterdesk.cli.errors import describe_operator_error
from counterdesk.cli.runtime import begin_transaction
from counterdesk.cli.schema import require_current_schema
from counterdesk.cli.startup import require_writable_attachment_directory
from counterdesk.core.settings import Settings
from counterdesk.delivery.smtp import create_smtp_client
from counterdesk.models.account import Account

CHECK_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class CheckResult:
    state: Literal["ok", "off", "failed"]
    detail: str


async def run_check(check: Awaitable[CheckResult]) -> CheckResult:
    try:
        return await asyncio.wait_for(check, CHECK_TIMEOUT_SECONDS)
    except TimeoutError:
        return CheckResult("failed", f"no answer within {CHECK_TIMEOUT_SECONDS} s")
    except Exception as error:
        return CheckResult("failed", describe_operator_error(error) or str(error) or repr(error))


async def check_database(_: Settings) -> CheckResult:
    await require_current_schema()
    return CheckResult("ok", "the schema is current")


async def check_encryption_key(settings: Settings) -> CheckResult:
    column = Account.encrypted_totp_secret
    async with begin_transaction() as session:
        encrypted_secret = await session.scalar(select(column).where(column.is_not(None)).limit(1))
    if encrypted_secret is None:
        return CheckResult("ok", "no authenticator is enrolled yet")
    try:
        decrypt_totp(settings, encrypted_secret)
    except InvalidToken:
        return CheckResult("failed", "TOTP_ENCRYPTION_KEY is not the key of this database")
    return CheckResult("ok", "decrypts a stored authenticator secret")


async def check_redis(settings: Settings) -> CheckResult:
    async with Redis.from_url(settings.redis_url) as client:
        await client.ping()
    return CheckResult("ok", "answers")


async def check_attachment_directory(settings: Settings) -> CheckResult:
    require_writable_attachment_directory(settings)
    return CheckResult("ok", f"{settings.attachment_directory} is writable")


async def check_smtp(settings: Settings) -> CheckResult:
    async with create_smtp_client(settings) as client:
        await client.noop()
    return CheckResult("ok", "accepts the connection")


async def check_push_relay(settings: Settings) -> CheckResult:
    if settings.push_gateway_url is None:
        return CheckResult("off", "PUSH_GATEWAY_URL is not set")
    return await check_http_service(settings.push_gateway_url, "/healthz", {})


async def check_model_server(settings: Settings) -> CheckResult:
    if settings.ai_base_url is None or settings.ai_model is None:
        return CheckResult("off", "AI_BASE_URL and AI_MODEL are not both set")
    api_key = settings.ai_api_key
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    return await check_http_service(settings.ai_base_url, "/models", headers)


async def check_http_service(
    base_url: AnyHttpUrl, path: str, headers: dict[str, str]
) -> CheckResult:
    async with httpx2.AsyncClient(base_url=str(base_url), headers=headers) as client:
        response = await client.get(path)
    if not response.is_success:
        # raise_for_status would quote the URL, which can hold credentials.
        return CheckResult("failed", f"GET {path} answered {response.status_code}")
    return CheckResult("ok", "answers")


SERVICE_CHECKS: dict[str, Callable[[Settings], Awaitable[CheckResult]]] = {
    "database": check_database,
    "encryptionKey": check_encryption_key,
    "redis": check_redis,
    "attachments": check_attachment_directory,
    "smtp": check_smtp,
    "push": check_push_relay,
    "ai": check_model_server,
}
