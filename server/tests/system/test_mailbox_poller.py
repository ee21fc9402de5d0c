import asyncio
import uuid
from urllib.parse import quote

import pytest
from imap_tools import MailMessageFlags
from pydantic import AnyUrl
from sqlalchemy.exc import OperationalError

from counterdesk.core.context import AppContext
from counterdesk.intake.mail.limits import MAX_MAIL_BYTES
from counterdesk.intake.mailbox import (
    DONE_MAILBOX_NAME,
    SET_ASIDE_MAILBOX_NAME,
    count_set_aside_mail,
    open_mailbox,
)
from counterdesk.intake.mailbox_poller import BATCH_SIZE, poll_mailbox
from counterdesk.models.ticket import Ticket
from tests.support.intake import build_raw_mail
from tests.system.dovecot import PASSWORD, run_dovecot


@pytest.fixture(scope="module")
def imap_port():
    with run_dovecot() as port:
        yield port


@pytest.fixture
def mailbox(settings, imap_port):
    credentials = f"{uuid.uuid4().hex}:{quote(PASSWORD, safe='')}"
    settings.imap_url = AnyUrl(f"imap://{credentials}@127.0.0.1:{imap_port}")
    with open_mailbox(settings.imap_url) as mailbox:
        yield mailbox


@pytest.fixture
async def fallback_store(factory):
    return await factory.create_store("Fallback", is_fallback=True)


def count_mails(mailbox, name):
    mailbox.folder.set(name)
    return len(mailbox.uids())


async def test_mail_becomes_a_ticket_and_is_moved_to_done(context, factory, mailbox):
    store = await factory.create_store(inbound_address="store-a@example.com")
    mailbox.append(build_raw_mail(to="store-a@example.com"))

    await poll_mailbox(context)

    assert [ticket.store_id for ticket in await factory.load_rows(Ticket)] == [store.id]
    assert (count_mails(mailbox, "INBOX"), count_mails(mailbox, DONE_MAILBOX_NAME)) == (0, 1)


async def test_mail_that_a_person_has_read_is_still_received(
    context, factory, mailbox, fallback_store
):
    mailbox.append(build_raw_mail(), flag_set=[MailMessageFlags.SEEN])

    await poll_mailbox(context)

    assert len(await factory.load_rows(Ticket)) == 1


@pytest.mark.parametrize("fault", ["no sender", "too large"])
async def test_unreadable_mail_is_set_aside_and_blocks_no_other(
    context, factory, mailbox, fallback_store, fault
):
    padding = (b"x" * 1022 + b"\r\n") * (MAX_MAIL_BYTES // 1024)
    mailbox.append(
        build_raw_mail(sender=None) if fault == "no sender" else build_raw_mail() + padding
    )
    mailbox.append(build_raw_mail(subject="Readable"))

    await poll_mailbox(context)

    assert [ticket.subject for ticket in await factory.load_rows(Ticket)] == ["Readable"]
    assert count_set_aside_mail(context.settings.imap_url) == 1


def test_nothing_is_counted_before_a_mail_is_set_aside(settings, mailbox):
    assert count_set_aside_mail(settings.imap_url) == 0


async def test_mail_without_a_store_is_received_once_moved_back(context, factory, mailbox):
    mailbox.append(build_raw_mail())
    await poll_mailbox(context)
    await factory.create_store("Fallback", is_fallback=True)
    mailbox.folder.set(SET_ASIDE_MAILBOX_NAME)
    mailbox.move(mailbox.uids(), "INBOX")

    await poll_mailbox(context)

    assert len(await factory.load_rows(Ticket)) == 1


async def test_mail_stays_in_the_inbox_while_the_database_is_down(settings, adapters, mailbox):
    mailbox.append(build_raw_mail())
    settings.database_url = "postgresql://127.0.0.1:1/none"

    with pytest.raises(OperationalError):
        await poll_mailbox(AppContext(settings, adapters))

    assert count_mails(mailbox, "INBOX") == 1


async def test_mail_stays_in_the_inbox_while_files_cannot_be_written(
    context, mailbox, fallback_store
):
    mailbox.append(build_raw_mail())
    context.settings.attachment_directory.write_text("A file in place of the directory")

    with pytest.raises(NotADirectoryError):
        await poll_mailbox(context)

    assert count_mails(mailbox, "INBOX") == 1


async def test_mail_that_is_fetched_again_after_its_commit_adds_nothing(
    context, factory, mailbox, fallback_store
):
    raw_mail = build_raw_mail()
    for _ in range(2):
        mailbox.append(raw_mail)
        await poll_mailbox(context)

    assert len(await factory.load_rows(Ticket)) == 1


async def test_two_pollers_store_each_mail_once(context, factory, mailbox, fallback_store):
    for _ in range(10):
        mailbox.append(build_raw_mail())

    await asyncio.gather(poll_mailbox(context), poll_mailbox(context))

    assert len(await factory.load_rows(Ticket)) == 10
    assert count_set_aside_mail(context.settings.imap_url) == 0


async def test_backlog_is_received_in_batches(context, mailbox, fallback_store):
    for _ in range(BATCH_SIZE + 1):
        mailbox.append(build_raw_mail())

    assert [await poll_mailbox(context), await poll_mailbox(context)] == [True, False]
    assert count_mails(mailbox, "INBOX") == 0
