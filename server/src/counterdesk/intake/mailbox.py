"""The support mailbox, over IMAP. Every call blocks."""

import imaplib
import re
import ssl
from urllib.parse import unquote

from imap_tools import BaseMailBox, ImapToolsError, MailBox, MailBoxStartTls, MailBoxUnencrypted
from pydantic import AnyUrl

from counterdesk.core.settings import is_loopback_host

# Moving a mail, unlike flagging it, cannot be confused with a person reading the mailbox.
DONE_MAILBOX_NAME = "Counterdesk done"
SET_ASIDE_MAILBOX_NAME = "Counterdesk set aside"
IMAP_TIMEOUT_SECONDS = 30
NAMESPACE_PREFIX_PATTERN = re.compile(r'\(\("([^"]*)"')
MAILBOX_ERRORS = (ImapToolsError, imaplib.IMAP4.error, OSError)


class UnreadableMailError(Exception):
    """The server refused to return one mail."""


def connect_mailbox(url: AnyUrl) -> BaseMailBox:
    host = (url.host or "").strip("[]")
    # imaplib verifies no certificate unless it is given a context.
    ssl_context = ssl.create_default_context()
    if url.scheme == "imaps":
        return MailBox(host, url.port or 993, IMAP_TIMEOUT_SECONDS, ssl_context=ssl_context)
    if is_loopback_host(url.host):
        return MailBoxUnencrypted(host, url.port or 143, IMAP_TIMEOUT_SECONDS)
    return MailBoxStartTls(host, url.port or 143, IMAP_TIMEOUT_SECONDS, ssl_context=ssl_context)


def open_mailbox(url: AnyUrl) -> BaseMailBox:
    """Log in and select the mailbox that the URL's path names, or INBOX."""
    mailbox = connect_mailbox(url)
    mailbox_name = unquote(url.path or "").strip("/") or "INBOX"
    mailbox.login(unquote(url.username or ""), unquote(url.password or ""), mailbox_name)
    # Servers announce MOVE only after login. Without it, a mail is copied and then expunged.
    _, [capabilities] = mailbox.client.capability()
    mailbox.client.capabilities = tuple(capabilities.decode().upper().split())
    return mailbox


def list_waiting_uids(mailbox: BaseMailBox, *, max_bytes: int) -> tuple[list[str], list[str]]:
    """Return the UIDs of the mails within max_bytes, oldest first, and those of the larger ones."""
    uids = mailbox.uids(f"UNDELETED NOT LARGER {max_bytes}")
    return sorted(uids, key=int), mailbox.uids(f"UNDELETED LARGER {max_bytes}")


def fetch_raw_mail(mailbox: BaseMailBox, uid: str) -> bytes:
    # BaseMailBox.fetch would also run the mail through the standard library's parser.
    status, items = mailbox.client.uid("FETCH", uid, "(BODY.PEEK[])")
    contents: list[bytes] = [item[1] for item in items if isinstance(item, tuple)]
    if not contents:
        raise UnreadableMailError(f"FETCH of UID {uid} returned {status} and no content")
    return contents[0]


def move_mail(mailbox: BaseMailBox, uid: str, destination_name: str) -> None:
    path = get_mailbox_path(mailbox, destination_name)
    if not mailbox.folder.exists(path):
        mailbox.folder.create(path)
        mailbox.folder.subscribe(path, True)
    mailbox.move(uid, path)


def get_mailbox_path(mailbox: BaseMailBox, name: str) -> str:
    """Prefix the personal namespace, which is "INBOX." on some servers."""
    if "NAMESPACE" not in mailbox.client.capabilities:
        return name
    _, [namespaces] = mailbox.client.namespace()
    prefix = NAMESPACE_PREFIX_PATTERN.match(namespaces.decode())
    return prefix[1] + name if prefix else name


def count_set_aside_mail(url: AnyUrl) -> int:
    """Raise one of MAILBOX_ERRORS if the mailbox cannot be read."""
    with open_mailbox(url) as mailbox:
        path = get_mailbox_path(mailbox, SET_ASIDE_MAILBOX_NAME)
        if not mailbox.folder.exists(path):
            return 0
        return mailbox.folder.status(path, ["MESSAGES"])["MESSAGES"]
