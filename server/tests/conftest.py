"""Fixtures on real PostgreSQL, Redis and SMTP. None is autouse, so other tests need no service."""

from contextlib import ExitStack, closing
from dataclasses import replace

import httpx
import pytest
import redis
from sqlalchemy import make_url
from typer.testing import CliRunner

from dev.databases import create_temporary_database, get_redis_url
from dev.fake_receipts import verify_fake_receipt
from dev.mailbox import Mailbox, run_smtp_sink
from dev.network import serve_in_thread
from dev.settings import create_dev_settings
from pafta.app import create_app, create_services
from pafta.cli import app as cli_app
from pafta.database import create_database_engine, open_session
from pafta.tables import metadata
from tests.support.api import Api, wait_until
from tests.support.plans import build_plan_versions
from tests.support.tcp_proxy import TcpProxy

TEST_REDIS_INDEX = 15


@pytest.fixture(scope="session")
def mailbox():
    return Mailbox()


@pytest.fixture(scope="session")
def settings(mailbox, tmp_path_factory):
    with create_temporary_database() as database_url, run_smtp_sink(mailbox) as smtp_port:
        settings = create_dev_settings(
            database_url=database_url,
            redis_url=get_redis_url(TEST_REDIS_INDEX),
            plan_directory=tmp_path_factory.mktemp("published_plans"),
            smtp_port=smtp_port,
        )
        yield settings
        with redis.Redis.from_url(settings.redis_url) as client:
            for key in client.scan_iter(f"{settings.redis_prefix}*"):
                client.delete(key)


@pytest.fixture(scope="session")
def shared_engine(settings):
    engine = create_database_engine(settings.database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(shared_engine, mailbox):
    """The engine of an empty database."""
    with shared_engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    mailbox.mails.clear()
    return shared_engine


@pytest.fixture
def session(engine):
    with open_session(engine) as session:
        yield session


def enter_api(stack, settings, mailbox, verify_receipt=verify_fake_receipt):
    services = replace(create_services(settings), verify_receipt=verify_receipt)
    stack.callback(services.engine.dispose)
    app = create_app(services)
    address = stack.enter_context(serve_in_thread(app))
    wait_until(lambda: app.state.event_hub.is_connected)
    return Api(stack.enter_context(httpx.Client(base_url=address, timeout=30)), mailbox)


@pytest.fixture(scope="session")
def shared_api(settings, mailbox):
    with ExitStack() as stack:
        yield enter_api(stack, settings, mailbox)


@pytest.fixture
def api(shared_api, engine):
    """A signed-out client of a running API with an empty database."""
    return shared_api


@pytest.fixture
def start_api(settings, mailbox, engine):
    """Starts another API on the same database, with the given settings replaced."""
    with ExitStack() as stack:
        yield lambda verify_receipt=verify_fake_receipt, **overrides: enter_api(
            stack, settings.model_copy(update=overrides), mailbox, verify_receipt
        )


@pytest.fixture
def redis_proxy(settings):
    url = make_url(settings.redis_url)
    with closing(TcpProxy((url.host, url.port or 6379))) as proxy:
        yield proxy


@pytest.fixture
def user(api):
    return api.sign_in("user@example.com")


@pytest.fixture
def other_user(api):
    return api.sign_in("other@example.com")


@pytest.fixture
def run_cli(settings, engine):
    def run_cli(*arguments, **environment):
        defaults = {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": settings.redis_url,
            "PLAN_DIRECTORY": str(settings.plan_directory),
        }
        return CliRunner().invoke(
            cli_app, list(map(str, arguments)), env=defaults | environment, catch_exceptions=False
        )

    return run_cli


@pytest.fixture(scope="session")
def packages(tmp_path_factory):
    return build_plan_versions(tmp_path_factory.mktemp("packages"))


@pytest.fixture
def publish_plan(run_cli, packages):
    def publish_plan(version, **environment):
        result = run_cli("plan", "publish", packages[version], "--allow-sample", **environment)
        assert result.exit_code == 0, result.output
        return result

    return publish_plan
