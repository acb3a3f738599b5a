"""Entry point of the Celery worker: `celery --app pafta.worker worker --beat`."""

from contextlib import closing

from pafta.database import create_database_engine, open_session
from pafta.maintenance import delete_expired_rows
from pafta.push.client import PushClient
from pafta.push.dispatch import process_outbox
from pafta.push.task_queue import OUTBOX_TASK_NAME, create_celery_app
from pafta.settings import WorkerSettings

CLEANUP_INTERVAL_SECONDS = 3600

settings = WorkerSettings()  # type: ignore[call-arg]
# The engine connects on first use, which is after the worker has forked.
engine = create_database_engine(settings.database_url)
app = create_celery_app(settings)


@app.task(name=OUTBOX_TASK_NAME)
def run_outbox_task() -> None:
    with closing(PushClient(settings)) as client:
        process_outbox(engine, client)


@app.task(name="pafta.delete_expired_rows")
def run_cleanup_task() -> None:
    with open_session(engine) as session, session.begin():
        delete_expired_rows(session)


app.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in (
        (run_outbox_task, settings.push_sweep_interval_seconds),
        (run_cleanup_task, CLEANUP_INTERVAL_SECONDS),
    )
}
