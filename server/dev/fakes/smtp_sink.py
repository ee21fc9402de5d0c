"""An SMTP server on loopback that keeps mail and relays none."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.captures import CapturedMail

# Mail to this local part, at any domain, is refused, to show a failed delivery.
REFUSED_LOCAL_PART = "bounce"
MAX_MAIL_BYTES = 64 * 1024 * 1024


def parse_mail(raw_mail: bytes, recipients: list[str]) -> CapturedMail:
    message = message_from_bytes(raw_mail, policy=policy.default)
    body = message.get_body(preferencelist=["plain"])
    return CapturedMail(
        recipients=recipients,
        sender=message["From"],
        reply_to=message["Reply-To"],
        subject=message["Subject"],
        message_id=message["Message-ID"],
        text=body.get_content().replace("\r\n", "\n") if body else "",
        attachment_names=[part.get_filename("") for part in message.iter_attachments()],
        raw=raw_mail.decode(errors="replace"),
    )


class SmtpSinkHandler:
    def __init__(self, mails: list[CapturedMail]) -> None:
        self._mails = mails

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address.partition("@")[0] == REFUSED_LOCAL_PART:
            return "550 5.1.1 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        self._mails.append(parse_mail(envelope.original_content or b"", envelope.rcpt_tos))
        return "250 OK"


@contextmanager
def run_smtp_sink(port: int, mails: list[CapturedMail]) -> Iterator[None]:
    controller = Controller(
        SmtpSinkHandler(mails),
        hostname="127.0.0.1",
        port=port,
        server_hostname="localhost",
        data_size_limit=MAX_MAIL_BYTES,
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()
