from contextlib import closing

import pytest

from dev.network import serve_in_thread
from dev.push_service import PushService
from pafta.push.client import PushClient
from pafta.push.dispatch import process_outbox
from pafta.settings import WorkerSettings


@pytest.fixture
def push_service():
    return PushService()


@pytest.fixture
def push_api_url(push_service):
    with serve_in_thread(push_service.create_app()) as address:
        yield address


@pytest.fixture
def run_dispatch(engine, settings, push_api_url):
    """Runs the worker's task in this process."""

    def run_dispatch(url=push_api_url):
        worker_settings = WorkerSettings(database_url=settings.database_url, push_api_url=url)
        with closing(PushClient(worker_settings)) as client:
            process_outbox(engine, client)

    return run_dispatch
