"""Each test cuts its own proxy to a service. The services themselves keep running."""

from contextlib import closing

import pytest

from dev.network import LOOPBACK_HOST
from tests.support.api import get_error, receive_close_code, receive_message, wait_until
from tests.support.payloads import make_charge, make_purchase, make_request
from tests.support.plans import CHANGED_ID
from tests.support.tcp_proxy import TcpProxy

each_outage = pytest.mark.parametrize("outage", ["down", "silent"])


@pytest.fixture
def database_proxy(engine):
    with engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    target = f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)
    with closing(TcpProxy(target)) as proxy:
        yield proxy


@pytest.fixture
def database_api(start_api, settings, database_proxy):
    return start_api(database_url=database_proxy.rewrite_url(settings.database_url))


@pytest.fixture
def redis_api(start_api, settings, redis_proxy):
    return start_api(redis_url=redis_proxy.rewrite_url(settings.redis_url))


@pytest.fixture
def smtp_proxy(settings):
    with closing(TcpProxy((LOOPBACK_HOST, settings.smtp_port))) as proxy:
        yield proxy


def has_live_updates(api):
    return api.get("/health").json()["hasLiveUpdates"]


@each_outage
def test_database_outage_is_a_503_and_the_retry_succeeds(database_api, database_proxy, outage):
    user = database_api.sign_in()
    entries = [make_purchase(), make_charge()]

    database_proxy.set_state(outage)
    response = user.put("/wallet", json={"entries": entries})
    database_proxy.set_state("up")

    assert get_error(response) == (503, "database_unavailable")
    assert user.sync_wallet(*entries)["wallet"]["credits"] == 4


def test_database_restart_between_requests_fails_none(database_api, database_proxy):
    user = database_api.sign_in()

    database_proxy.set_state("up")

    assert user.get("/wallet").status_code == 200


def test_health_reports_a_database_outage(database_api, database_proxy):
    database_proxy.set_state("down")

    assert get_error(database_api.get("/health")) == (503, "database_unavailable")


def test_parcel_page_still_opens_the_app_in_a_database_outage(database_api, database_proxy):
    database_proxy.set_state("down")

    assert f"pafta://p/{CHANGED_ID}" in database_api.get(f"/p/{CHANGED_ID}").text


def test_operator_command_names_a_database_outage(run_cli, settings, database_proxy):
    database_proxy.set_state("down")
    database_url = database_proxy.rewrite_url(settings.database_url)

    result = run_cli("requests", "list", DATABASE_URL=database_url)

    assert result.exit_code == 1
    assert result.stderr.startswith("The database at DATABASE_URL failed")


@each_outage
def test_sign_in_and_requests_work_without_redis(redis_api, redis_proxy, outage):
    redis_proxy.set_state(outage)

    user = redis_api.sign_in()
    user.post("/requests", json=make_request()).raise_for_status()

    assert len(user.get("/requests/mine").json()["items"]) == 1


def test_redis_outage_tells_open_and_new_sockets_to_retry(redis_api, redis_proxy):
    with redis_api.open_socket() as socket:
        redis_proxy.set_state("down")

        assert receive_close_code(socket) == 1013
    with redis_api.connect_socket() as socket:
        assert receive_close_code(socket) == 1013


@each_outage
def test_live_updates_resume_when_redis_returns(redis_api, redis_proxy, publish_plan, outage):
    redis_proxy.set_state(outage)
    wait_until(lambda: not has_live_updates(redis_api))

    redis_proxy.set_state("up")
    wait_until(lambda: has_live_updates(redis_api))

    with redis_api.open_socket() as socket:
        publish_plan("1")
        assert receive_message(socket)["type"] == "planPublished"


@each_outage
def test_plan_is_published_without_redis(api, publish_plan, settings, redis_proxy, outage):
    redis_proxy.set_state(outage)

    publish_plan("1", REDIS_URL=redis_proxy.rewrite_url(settings.redis_url))

    assert api.get("/plan/latest").json()["version"] == "1"


@each_outage
def test_mail_outage_is_a_503_that_uses_no_rate_limit(start_api, smtp_proxy, outage):
    api = start_api(smtp_port=smtp_proxy.port, smtp_timeout_seconds=2, hourly_codes_per_address=1)

    smtp_proxy.set_state(outage)
    response = api.request_code()
    smtp_proxy.set_state("up")

    assert get_error(response) == (503, "mail_unavailable")
    assert api.sign_in().get("/account").status_code == 200


def test_failed_resend_keeps_the_earlier_code(start_api, smtp_proxy):
    api = start_api(smtp_port=smtp_proxy.port)
    api.request_code()

    smtp_proxy.set_state("down")
    api.request_code()

    assert api.verify_code(api.get_last_code()).status_code == 200
