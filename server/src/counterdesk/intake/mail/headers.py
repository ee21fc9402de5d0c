"""What a mail's headers say about its sender, its thread and whether a machine sent it."""

import re

from fast_mail_parser import PyAddress, PyMailMetadata

from counterdesk.core.text import collapse_whitespace
from counterdesk.intake.mail.body_text import remove_control_characters

MAX_HEADER_LENGTH = 20_000
# Printable ASCII only, because the ids are written into the headers of replies.
MESSAGE_ID_PATTERN = re.compile(r"<([!-;=?-~]{1,900})>")
ADDRESS_PATTERN = re.compile(r"(?<![^\s<(,;:\"\[])[^\s<>(),;:\"\[\]@\\]{1,64}@[\w.-]{1,180}\w")
ENVELOPE_HEADER_NAMES = ("x-original-to", "envelope-to", "x-forwarded-to", "delivered-to")
UNATTENDED_ADDRESS_PATTERN = re.compile(r"(no|do[-_.]?not)[-_.]?reply|wordpress@", re.IGNORECASE)
AUTO_REPLY_HEADER_NAMES = ("x-autoreply", "x-autorespond", "x-autoresponder", "x-autoreply-from")
AUTO_REPLY_SUBJECT_PATTERN = re.compile(
    r"(auto(matic)?[ -]?(reply|response)|out of (the )?office( auto ?reply)?|automatische antwort"
    r"|réponse automatique|respuesta automática|resposta automática|risposta automatica"
    r"|automatisch antwoord) ?:",
    re.IGNORECASE,
)


def clean_header_text(text: str) -> str:
    return collapse_whitespace(remove_control_characters(text[:MAX_HEADER_LENGTH]))


class MailHeaders:
    def __init__(self, mail: PyMailMetadata) -> None:
        self.subject = clean_header_text(mail.subject)
        self._mail = mail
        self._values: dict[str, list[str]] = {}
        for name, values in mail.headers.items():
            self._values.setdefault(name.lower(), []).extend(values)

    def get_value(self, name: str) -> str:
        """Return all values of a header, given its lower-case name; empty if it is absent."""
        return clean_header_text(" ".join(self._values.get(name, [])))

    def get_keyword(self, name: str) -> str:
        """Return a header's first word in lower case, without parameters or comments."""
        return re.split(r"[\s;(]", self.get_value(name).lower(), maxsplit=1)[0]

    def get_message_id(self) -> str | None:
        value = self.get_value("message-id")
        match = MESSAGE_ID_PATTERN.search(value) or MESSAGE_ID_PATTERN.fullmatch(f"<{value}>")
        return match[1] if match else None

    def get_referenced_ids(self) -> list[str]:
        """Return the ids of the mails that this one answers, the most recent first."""
        parent_ids = MESSAGE_ID_PATTERN.findall(self.get_value("in-reply-to"))
        ancestor_ids = MESSAGE_ID_PATTERN.findall(self.get_value("references"))
        return list(dict.fromkeys([*parent_ids, *reversed(ancestor_ids)]))

    def get_sender(self) -> tuple[str, str] | None:
        """Return the name and address of whoever should get replies."""
        sender = self._get_mailbox("from", self._mail.from_)
        # Contact forms and mailing lists put the person in Reply-To.
        is_relayed = (
            sender is None
            or UNATTENDED_ADDRESS_PATTERN.match(sender[1])
            or sender[1].lower() in self.get_recipient_addresses()
        )
        reply_to = self._get_mailbox("reply-to", next(iter(self._mail.reply_to), None))
        return reply_to if is_relayed and reply_to else sender

    def get_recipient_addresses(self) -> list[str]:
        values = [self.get_value(name) for name in ("to", "cc", *ENVELOPE_HEADER_NAMES)]
        return ADDRESS_PATTERN.findall(" ".join(values).lower())

    def is_auto_reply(self) -> bool:
        """Return whether a machine sent the mail in answer to another."""
        return (
            self.get_keyword("auto-submitted") == "auto-replied"
            or any(self.get_keyword(name) not in ("", "no") for name in AUTO_REPLY_HEADER_NAMES)
            or self.get_keyword("x-apple-action") == "vacation"
            or "auto_reply" in (self.get_keyword("precedence"), self.get_keyword("x-precedence"))
            or self.get_keyword("content-type") == "multipart/report"
            or AUTO_REPLY_SUBJECT_PATTERN.match(self.subject) is not None
        )

    def is_machine_sent(self) -> bool:
        """Also true of alerts from monitoring systems, which can be real requests."""
        return (
            self.is_auto_reply()
            or self.get_keyword("auto-submitted") not in ("", "no")
            or self.get_keyword("return-path") == "<>"
        )

    def _get_mailbox(self, name: str, parsed: PyAddress | None) -> tuple[str, str] | None:
        # The parser gives up on a header such as: Doe, Jane <jane@example.com>
        addresses = ADDRESS_PATTERN.findall(parsed.address if parsed else self.get_value(name))
        if not addresses:
            return None
        display_name = parsed.display_name if parsed else self.get_value(name).rpartition("<")[0]
        return clean_header_text(display_name or "").strip("\"'") or addresses[-1], addresses[-1]
