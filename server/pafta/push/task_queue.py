import logging

from celery import Celery
from kombu.exceptions import OperationalError

from pafta.settings import StorageSettings
from pafta.websocket.event_bus import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

OUTBOX_TASK_NAME = "pafta.process_outbox"


def create_celery_app(settings: StorageSettings) -> Celery:
    app = Celery("pafta", broker=settings.redis_url, set_as_current=False)
    # A task only wakes the worker. The outbox is in PostgreSQL and is swept periodically, so a
    # task that Redis or a dying worker loses needs no redelivery.
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    return app


def request_dispatch(settings: StorageSettings) -> None:
    """Wake the worker before its next sweep."""
    producer_options = {"max_retries": 0, "socket_timeout": REDIS_TIMEOUT_SECONDS}
    try:
        with (
            create_celery_app(settings) as app,
            app.connection_for_write(transport_options=producer_options) as connection,
        ):
            app.send_task(OUTBOX_TASK_NAME, connection=connection, retry=False, ignore_result=True)
    except OperationalError as error:
        logger.warning("Redis is unavailable; the worker's next sweep sends the alerts: %s", error)
