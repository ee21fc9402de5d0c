"""Polling the support mailbox. A mail leaves it only after its message is committed."""

from asyncio import to_thread
from contextlib import suppress

import structlog
from imap_tools import BaseMailBox
from sqlalchemy import func, select
from sqlalchemy.exc import InterfaceError, InternalError, OperationalError, ProgrammingError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from counterdesk.core.context import AppContext
from counterdesk.core.errors import DomainError
from counterdesk.intake.mail.limits import MAX_MAIL_BYTES
from counterdesk.intake.mail.service import receive_mail
from counterdesk.intake.mailbox import (
    DONE_MAILBOX_NAME,
    MAILBOX_ERRORS,
    SET_ASIDE_MAILBOX_NAME,
    UnreadableMailError,
    fetch_raw_mail,
    list_waiting_uids,
    move_mail,
    open_mailbox,
)

BATCH_SIZE = 20
TRY_LOCK_STATEMENT = select(func.pg_try_advisory_xact_lock(func.hashtext("mailbox_poll")))
# Faults of the database, the disk or the connection, for which no mail is to blame.
OUTAGE_ERRORS = (
    InterfaceError,
    InternalError,
    OperationalError,
    ProgrammingError,
    PoolTimeoutError,
    *MAILBOX_ERRORS,
)

logger = structlog.get_logger()


async def poll_mailbox(context: AppContext) -> bool:
    """Receive one batch of mail, and return whether more is waiting."""
    if context.settings.imap_url is None:
        return False
    async with context.begin_transaction() as lock_session:
        # Two workers would try to move the same mail.
        if not await lock_session.scalar(TRY_LOCK_STATEMENT):
            return False
        mailbox = await to_thread(open_mailbox, context.settings.imap_url)
        try:
            return await process_batch(context, mailbox)
        finally:
            with suppress(*MAILBOX_ERRORS):
                await to_thread(mailbox.logout)


async def process_batch(context: AppContext, mailbox: BaseMailBox) -> bool:
    uids, oversize_uids = await to_thread(list_waiting_uids, mailbox, max_bytes=MAX_MAIL_BYTES)
    for uid in oversize_uids:
        await set_mail_aside(mailbox, uid, reason=f"larger than {MAX_MAIL_BYTES} bytes")
    for uid in uids[:BATCH_SIZE]:
        await process_mail(context, mailbox, uid)
    return len(uids) > BATCH_SIZE


async def process_mail(context: AppContext, mailbox: BaseMailBox, uid: str) -> None:
    try:
        raw_mail = await to_thread(fetch_raw_mail, mailbox, uid)
        await receive_mail(context, raw_mail, store_id=None)
    except OUTAGE_ERRORS:
        raise
    except (DomainError, UnreadableMailError) as error:
        await set_mail_aside(mailbox, uid, reason=str(error))
    except Exception:
        logger.exception("mail_intake_crashed", uid=uid)
        await set_mail_aside(mailbox, uid, reason="unexpected error")
    else:
        await to_thread(move_mail, mailbox, uid, DONE_MAILBOX_NAME)


async def set_mail_aside(mailbox: BaseMailBox, uid: str, *, reason: str) -> None:
    logger.warning("mail_set_aside", uid=uid, reason=reason)
    await to_thread(move_mail, mailbox, uid, SET_ASIDE_MAILBOX_NAME)
