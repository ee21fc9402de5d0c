import asyncio
from datetime import timedelta

from structlog.testing import capture_logs

from counterdesk.core.jobs import Job, JobRunner


def create_runner(run_step, **options):
    job = Job(
        task_name="job",
        queue_name="jobs",
        interval=timedelta(seconds=1),
        run_step=run_step,
        **options,
    )
    return JobRunner(job, context=None)


async def test_calls_during_a_run_collapse_into_one_further_run():
    step_contexts = []

    async def run_step(context):
        step_contexts.append(context)
        await asyncio.sleep(0)
        return False

    runner = create_runner(run_step)

    await asyncio.gather(*(runner.run() for _ in range(10)))

    assert len(step_contexts) == 2


async def test_stopped_runner_leaves_the_remaining_work():
    remaining_items = [1, 2, 3]

    async def run_step(_context):
        remaining_items.pop()
        runner.stop()
        return True

    runner = create_runner(run_step)

    await runner.run()

    assert remaining_items == [1, 2]


async def test_failed_step_is_logged_and_not_raised_to_celery():
    async def run_step(_context):
        raise ValueError("text of a mail")

    with capture_logs() as logs:
        await create_runner(run_step).run()

    assert [log["event"] for log in logs] == ["job_failed"]


async def test_one_task_can_start_several_runs_at_once():
    barrier = asyncio.Barrier(3)
    arrival_indexes = []

    async def run_step(_context):
        arrival_indexes.append(await asyncio.wait_for(barrier.wait(), timeout=5))
        return False

    await create_runner(run_step, concurrency=3, runs_per_task=3).run()

    assert sorted(arrival_indexes) == [0, 1, 2]
