"""The Celery application, and publishing tasks without waiting on Redis."""

from concurrent.futures import ThreadPoolExecutor

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.models.outbox import OutboxKind

REDIS_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


def create_celery_app(redis_url: str) -> Celery:
    celery_app = Celery("counterdesk", broker=redis_url, set_as_current=False)
    celery_app.conf.update(task_ignore_result=True, task_publish_retry=False)
    return celery_app


def get_drain_task_name(kind: OutboxKind) -> str:
    return f"counterdesk.drain_{kind}_outbox"


def get_queue_name(kind: OutboxKind) -> str:
    """Each kind has a queue of its own, so that slow mail never delays a push."""
    return f"counterdesk.{kind}"


def get_queued_outbox_kinds(session: AsyncSession) -> set[OutboxKind]:
    """Return the mutable set of the kinds of outbox entry that this session has added."""
    kinds: set[OutboxKind] = session.info.setdefault("queued_outbox_kinds", set())
    return kinds


class TaskPublisher:
    """Publishes from a background thread. A lost task is harmless, because beat repeats it."""

    def __init__(self, redis_url: str) -> None:
        self._celery_app = create_celery_app(redis_url)
        self._celery_app.conf.broker_transport_options = {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        }
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._pending_kinds: set[OutboxKind] = set()

    def request_outbox_drain(self, kind: OutboxKind) -> None:
        if kind not in self._pending_kinds:
            self._pending_kinds.add(kind)
            self._executor.submit(self._publish_task, kind)

    def close(self) -> None:
        self._executor.shutdown()
        self._celery_app.close()

    def _publish_task(self, kind: OutboxKind) -> None:
        self._pending_kinds.discard(kind)
        try:
            self._celery_app.send_task(get_drain_task_name(kind), queue=get_queue_name(kind))
        except OperationalError:
            logger.warning("task_publish_failed", kind=kind)
