"""Collecting what `counterdesk status` reports."""

import asyncio
from datetime import timedelta

from counterdesk.administration.queries import (
    get_outbox_backlogs,
    list_store_names_missing_webhook,
    list_stores_with_staff_counts,
)
from counterdesk.cli.runtime import begin_transaction
from counterdesk.cli.service_checks import SERVICE_CHECKS, CheckResult, run_check
from counterdesk.core.schemas import ResponseSchema
from counterdesk.core.settings import Settings
from counterdesk.intake.mailbox import SET_ASIDE_MAILBOX_NAME, count_set_aside_mail
from counterdesk.models.base import get_current_time

# A running worker takes a due entry within seconds.
MAX_OUTBOX_DELAY = timedelta(minutes=2)


class StatusReport(ResponseSchema):
    """None means that the service which holds the figure is off or could not be read."""

    services: dict[str, CheckResult]
    outbox_backlog: dict[str, int] | None = None
    stores_without_staff: list[str] | None = None
    set_aside_mail_count: int | None = None
    warnings: list[str] = []


async def collect_status(settings: Settings) -> StatusReport:
    results = await asyncio.gather(
        *(run_check(check(settings)) for check in SERVICE_CHECKS.values())
    )
    report = StatusReport(services=dict(zip(SERVICE_CHECKS, results, strict=True)))
    report.services["mailbox"] = await run_check(add_mailbox_status(report, settings))
    if report.services["database"].state == "ok":
        report.services["outbox"] = await add_outbox_status(report)
        await add_store_status(report, settings)
    return report


async def add_mailbox_status(report: StatusReport, settings: Settings) -> CheckResult:
    if settings.imap_url is None:
        return CheckResult("off", "IMAP_URL is not set")
    mail_count = await asyncio.to_thread(count_set_aside_mail, settings.imap_url)
    report.set_aside_mail_count = mail_count
    if mail_count:
        report.warnings.append(f'Mail to review in "{SET_ASIDE_MAILBOX_NAME}": {mail_count}.')
    return CheckResult("ok", f"{mail_count} set aside")


async def add_outbox_status(report: StatusReport) -> CheckResult:
    async with begin_transaction() as session:
        backlogs = await get_outbox_backlogs(session)
    report.outbox_backlog = {kind: backlog.entry_count for kind, backlog in backlogs.items()}

    counts = ", ".join(f"{count} {kind}" for kind, count in report.outbox_backlog.items())
    overdue_before = get_current_time() - MAX_OUTBOX_DELAY
    if any(
        backlog.earliest_due_at is not None and backlog.earliest_due_at < overdue_before
        for backlog in backlogs.values()
    ):
        return CheckResult("failed", f"{counts} waiting, some overdue; is the worker running?")
    return CheckResult("ok", f"{counts} waiting")


async def add_store_status(report: StatusReport, settings: Settings) -> None:
    async with begin_transaction() as session:
        rows = await list_stores_with_staff_counts(session)
        names_missing_webhook = await list_store_names_missing_webhook(session)
    report.stores_without_staff = [
        store.name for store, staff_count in rows if store.active and staff_count == 0
    ]
    if report.stores_without_staff:
        report.warnings.append(f"Stores with no staff: {', '.join(report.stores_without_staff)}.")
    if names_missing_webhook:
        report.warnings.append(
            f"Stores with webhook tickets and no webhook URL: {', '.join(names_missing_webhook)}. "
            "Run `counterdesk store update STORE --webhook-url URL`."
        )
    if settings.imap_url is not None and not any(store.is_fallback for store, _ in rows):
        report.warnings.append(
            "No fallback store, so unmatched mail is set aside. "
            "Run `counterdesk store update STORE --fallback`."
        )
