"""The email channel."""

import asyncio
from contextlib import suppress
from urllib.parse import unquote

import aiosmtplib

from counterdesk.core.settings import Settings, is_loopback_host
from counterdesk.delivery.errors import DeliveryError
from counterdesk.delivery.mail_builder import build_mail, encode_address_domain, needs_smtputf8
from counterdesk.delivery.outgoing_reply import OutgoingReply

SMTP_TIMEOUT_SECONDS = 60
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}


async def send_by_mail(settings: Settings, reply: OutgoingReply) -> None:
    if "@" not in reply.recipient:
        raise DeliveryError("The requester has no email address.", is_final=True)
    raw_mail = await asyncio.to_thread(build_mail, settings, reply)
    try:
        await submit_mail(settings, reply.recipient, raw_mail)
    except aiosmtplib.SMTPRecipientsRefused as error:
        raise convert_refusal(reply.recipient, error.recipients[0]) from error
    except aiosmtplib.SMTPAuthenticationError as error:
        raise convert_refusal("our login", error) from error
    except aiosmtplib.SMTPResponseException as error:
        raise convert_refusal("the mail", error) from error
    except OSError as error:
        raise DeliveryError("The mail server couldn't be reached.", is_final=False) from error
    except aiosmtplib.SMTPException as error:
        reason = f"The mail server can't send this mail: {error.message}"
        raise DeliveryError(reason, is_final=True) from error


async def submit_mail(settings: Settings, recipient: str, raw_mail: bytes) -> None:
    client = create_smtp_client(settings)
    try:
        await client.connect()
        await client.sendmail(
            encode_address_domain(settings.mail_from.email),
            [encode_address_domain(recipient)],
            raw_mail,
            mail_options=["SMTPUTF8"] if needs_smtputf8(recipient) else [],
        )
        # The mail is accepted by now, so a failed QUIT must not cause a second one.
        with suppress(aiosmtplib.SMTPException):
            await client.quit()
    finally:
        client.close()


def create_smtp_client(settings: Settings) -> aiosmtplib.SMTP:
    """Return a client that secures the connection and logs in when it connects."""
    url = settings.smtp_url
    return aiosmtplib.SMTP(
        hostname=(url.host or "").strip("[]"),
        port=url.port or DEFAULT_PORTS[url.scheme],
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
        use_tls=url.scheme == "smtps",
        # Left unset, aiosmtplib would log in over plain text when STARTTLS is not offered.
        start_tls=url.scheme == "smtp" and not is_loopback_host(url.host),
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def convert_refusal(refused_item: str, error: aiosmtplib.SMTPResponseException) -> DeliveryError:
    return DeliveryError(
        f"The mail server refused {refused_item}: {error.code} {error.message}",
        is_final=error.code >= 500,
    )
