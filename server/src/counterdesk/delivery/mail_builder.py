"""A staff reply as the bytes of a mail."""

from email.header import Header
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, formataddr

from counterdesk.attachments.rules import BINARY_CONTENT_TYPE
from counterdesk.core.reply_message_ids import format_reply_message_id
from counterdesk.core.settings import Settings
from counterdesk.delivery.outgoing_reply import OutgoingFile, OutgoingReply
from counterdesk.delivery.rules import format_reply_subject, limit_references

# Headers are set raw and never refolded. Python's folding corrupts long ids, and its parser
# decodes "=?...?=" in a subject, which would turn a requester's text into header syntax.
OUTPUT_POLICY = SMTP.clone(refold_source="none")
ENCODED_WORD_PREFIX = "=?"


def build_mail(settings: Settings, reply: OutgoingReply) -> bytes:
    mail = EmailMessage()
    for name, value in build_headers(settings, reply).items():
        mail.set_raw(name, value)
    mail.set_content(format_body(settings, reply), cte="quoted-printable")
    for file in reply.files:
        attach_file(mail, file)
    return mail.as_bytes(policy=OUTPUT_POLICY.clone(utf8=needs_smtputf8(reply.recipient)))


def build_headers(settings: Settings, reply: OutgoingReply) -> dict[str, str]:
    company_name = get_company_name(settings)
    author_name = reply.message.author_name
    sender_name = f"{author_name} ({company_name})" if company_name else author_name
    reply_address = reply.origin_store.inbound_address or settings.mail_from.email
    headers = {
        "From": formataddr((sender_name, encode_address_domain(settings.mail_from.email))),
        "To": encode_address_domain(reply.recipient),
        "Reply-To": formataddr((company_name, encode_address_domain(reply_address))),
        "Subject": encode_subject(format_reply_subject(reply.ticket.subject, reply.ticket.number)),
        "Date": format_datetime(reply.message.created_at),
        "Message-ID": f"<{format_reply_message_id(settings, reply.message.id)}>",
        "X-Auto-Response-Suppress": "OOF, AutoReply",
    }
    if references := limit_references(reply.references):
        headers["In-Reply-To"] = f"<{references[-1]}>"
        headers["References"] = "\n ".join(f"<{reference}>" for reference in references)
    return headers


def get_company_name(settings: Settings) -> str | None:
    # Pydantic takes the address's local part as the name when MAIL_FROM has none.
    name = settings.mail_from.name
    return None if name == settings.mail_from.email.partition("@")[0] else name


def encode_address_domain(address: str) -> str:
    local_part, _, domain = address.rpartition("@")
    return address if domain.isascii() else f"{local_part}@{domain.encode('idna').decode()}"


def needs_smtputf8(address: str) -> bool:
    return not encode_address_domain(address).isascii()


def encode_subject(subject: str) -> str:
    is_plain = subject.isascii() and subject.isprintable() and ENCODED_WORD_PREFIX not in subject
    return subject if is_plain else Header(subject, "utf-8", header_name="Subject").encode()


def format_body(settings: Settings, reply: OutgoingReply) -> str:
    signature_lines = [
        reply.message.author_name,
        get_company_name(settings),
        f"Ticket #{reply.ticket.number}",
    ]
    return f"{reply.message.body}\n\n-- \n" + "\n".join(filter(None, signature_lines))


def attach_file(mail: EmailMessage, file: OutgoingFile) -> None:
    # MIME forbids base64 for these types, and their content is not known to be valid.
    is_container = file.content_type.startswith(("multipart/", "message/"))
    main_type, subtype = (BINARY_CONTENT_TYPE if is_container else file.content_type).split("/")
    file_name = file.file_name.replace(ENCODED_WORD_PREFIX, "=_")
    mail.add_attachment(file.content, maintype=main_type, subtype=subtype, filename=file_name)
