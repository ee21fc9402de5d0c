"""The Celery worker and its beat scheduler.

Tasks take no arguments and read their work from PostgreSQL, and beat repeats each of them, so
nothing is lost with Redis. Celery's threads hand the work to one event loop and connection pool.
"""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from threading import Thread

import structlog
from anyio.from_thread import BlockingPortal, start_blocking_portal
from celery import Celery, signals
from celery.beat import Scheduler, Service

from counterdesk.attachments.incoming_files import prune_expired_uploads
from counterdesk.auth.pruning import prune_expired_auth_rows
from counterdesk.core.context import Adapters, AppContext
from counterdesk.core.jobs import Job, JobRunner
from counterdesk.core.outbox import OutboxHandler, handle_next_entry
from counterdesk.core.rate_limits import delete_expired_counters
from counterdesk.core.settings import Settings
from counterdesk.core.task_queue import create_celery_app, get_drain_task_name, get_queue_name
from counterdesk.delivery.outbox_handlers import send_mail_entry, send_webhook_entry
from counterdesk.intake.mailbox_poller import poll_mailbox
from counterdesk.models.outbox import OutboxKind
from counterdesk.notifications.outbox_handler import send_push_entry

SCHEDULED_QUEUE_NAME = "counterdesk.scheduled"
REDIS_SOCKET_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


def build_outbox_job(kind: OutboxKind, handler: OutboxHandler, *, runs_per_task: int = 1) -> Job:
    return Job(
        task_name=get_drain_task_name(kind),
        queue_name=get_queue_name(kind),
        interval=timedelta(seconds=5),
        concurrency=4,
        runs_per_task=runs_per_task,
        run_step=partial(handle_next_entry, kind=kind, handler=handler),
    )


async def prune_expired_data(context: AppContext) -> bool:
    async with context.begin_transaction() as session:
        await prune_expired_auth_rows(session)
        await delete_expired_counters(session)
    await prune_expired_uploads(context)
    return False


JOBS = (
    # One ticket queues a push for each of its store's staff.
    build_outbox_job(OutboxKind.PUSH, send_push_entry, runs_per_task=4),
    build_outbox_job(OutboxKind.MAIL, send_mail_entry),
    build_outbox_job(OutboxKind.WEBHOOK, send_webhook_entry),
    Job(
        task_name="counterdesk.poll_mailbox",
        queue_name=SCHEDULED_QUEUE_NAME,
        interval=timedelta(seconds=15),
        run_step=poll_mailbox,
    ),
    Job(
        task_name="counterdesk.prune_expired_data",
        queue_name=SCHEDULED_QUEUE_NAME,
        interval=timedelta(minutes=15),
        run_step=prune_expired_data,
    ),
)


def create_worker_app(redis_url: str) -> Celery:
    celery_app = create_celery_app(redis_url)
    celery_app.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_timeout": REDIS_SOCKET_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_SOCKET_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        # Unlimited: a prefetch limit is shared by all queues, so mail tasks could use it up.
        worker_prefetch_multiplier=0,
        beat_schedule={
            job.task_name: {
                "task": job.task_name,
                "schedule": job.interval,
                "options": {"queue": job.queue_name},
            }
            for job in JOBS
        },
    )
    return celery_app


def register_task(celery_app: Celery, portal: BlockingPortal, runner: JobRunner) -> None:
    @celery_app.task(name=runner.job.task_name, shared=False)
    def run_job() -> None:
        portal.call(runner.run)


def run_worker(
    settings: Settings, build_adapters: Callable[[Settings], Adapters], *, with_beat: bool
) -> None:
    """Run until SIGINT or SIGTERM, then finish the sends in progress and return."""
    context = AppContext(settings, build_adapters(settings))
    runners = [JobRunner(job, context) for job in JOBS]
    celery_app = create_worker_app(settings.redis_url)

    def stop_runners(**_: object) -> None:
        for runner in runners:
            runner.stop()

    signals.worker_shutting_down.connect(stop_runners)

    with start_blocking_portal() as portal:
        for runner in runners:
            register_task(celery_app, portal, runner)
        worker = celery_app.Worker(
            queues={job.queue_name for job in JOBS},
            pool="threads",
            # The spare thread takes the tasks that return at once.
            concurrency=sum(runner.thread_count for runner in runners) + 1,
            quiet=True,
            without_gossip=True,
            without_heartbeat=True,
            without_mingle=True,
        )
        if with_beat:
            # A thread, unlike Celery's default child process, cannot outlive a killed worker.
            beat = Service(celery_app, scheduler_cls=Scheduler)
            Thread(target=beat.start, name="beat", daemon=True).start()
        logger.info("worker_started", with_beat=with_beat)
        try:
            worker.start()
        finally:
            portal.call(context.close)
    logger.info("worker_stopped")
