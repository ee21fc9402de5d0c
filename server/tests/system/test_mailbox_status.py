"""What `counterdesk status` reports about a real IMAP server."""

from urllib.parse import quote

import pytest
from pydantic import AnyUrl

from counterdesk.cli.status_report import collect_status
from counterdesk.intake.mailbox import SET_ASIDE_MAILBOX_NAME, move_mail, open_mailbox
from tests.support.intake import build_raw_mail
from tests.system.dovecot import PASSWORD, run_dovecot


@pytest.fixture
async def report(app, settings, monkeypatch):
    """The report for a mailbox with one mail set aside, and a database with no stores."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    with run_dovecot() as port:
        settings.imap_url = AnyUrl(f"imap://support:{quote(PASSWORD, safe='')}@127.0.0.1:{port}")
        with open_mailbox(settings.imap_url) as mailbox:
            mailbox.append(build_raw_mail())
            move_mail(mailbox, mailbox.uids()[0], SET_ASIDE_MAILBOX_NAME)
        return await collect_status(settings)


def test_mail_set_aside_is_counted(report):
    assert report.set_aside_mail_count == 1


def test_missing_fallback_store_is_a_warning(report):
    assert report.warnings[-1].startswith("No fallback store")
