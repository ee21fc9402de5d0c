"""Background jobs, and the limit on how many runs of each are in progress."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy.exc import OperationalError

from counterdesk.core.context import AppContext

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class Job:
    task_name: str
    queue_name: str
    interval: timedelta
    concurrency: int = 1
    # Above 1 where one task usually stands for several units of work.
    runs_per_task: int = 1
    # Does one unit of work, and returns whether more may be waiting.
    run_step: Callable[[AppContext], Awaitable[bool]]


class JobRunner:
    """Runs one job, on at most thread_count of the worker's threads however slow it is."""

    def __init__(self, job: Job, context: AppContext) -> None:
        self.job = job
        self.thread_count = job.concurrency + 1
        self._context = context
        self._semaphore = asyncio.Semaphore(job.concurrency)
        self._has_waiting_run = False
        self._is_stopping = False

    async def run(self) -> None:
        await asyncio.gather(*(self._run_steps() for _ in range(self.job.runs_per_task)))

    async def _run_steps(self) -> None:
        # A run that has not started yet will find the work that this call was made for.
        if self._has_waiting_run:
            return
        self._has_waiting_run = True
        async with self._semaphore:
            self._has_waiting_run = False
            try:
                while not self._is_stopping and await self.job.run_step(self._context):
                    pass
            except OperationalError:
                logger.warning("database_unavailable", task=self.job.task_name)
            except Exception:
                # Celery would log the exception's message, which can quote a mail or a row.
                logger.exception("job_failed", task=self.job.task_name)

    def stop(self) -> None:
        """Let each run finish its current step, and start no other."""
        self._is_stopping = True
