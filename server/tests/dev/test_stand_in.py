import httpx
import pytest

from dev.network import serve_in_thread
from dev.stand_in import create_stand_in_app
from tests.support.api import Api, get_error, run_concurrently, wait_until
from tests.support.payloads import make_charge, make_purchase, make_request
from tests.support.plans import CHANGED_ID


@pytest.fixture
def user(tmp_path):
    app = create_stand_in_app(tmp_path)
    with serve_in_thread(app) as address, httpx.Client(base_url=address, timeout=30) as client:
        yield Api(client, app.state.dev_tools.mailbox).sign_in()


def test_concurrent_syncs_share_the_one_connection(user):
    user.sync_wallet(make_purchase("credits_40"))

    run_concurrently(lambda _: user.sync_wallet(make_charge()), 20)

    assert user.get("/wallet").json()["credits"] == 20


def test_failure_applies_to_the_given_path_only(user):
    user.put("/dev/faults", json={"status": 401, "pathPrefix": "/wallet"})

    assert get_error(user.get("/wallet")) == (401, "unauthorized")
    assert user.get("/follows").status_code == 200


def test_delayed_request_takes_effect_although_the_client_times_out(user):
    user.put("/dev/faults", json={"delayMs": 60_000})
    with pytest.raises(httpx.ReadTimeout):
        user.post("/requests", json=make_request(), timeout=0.5)

    user.put("/dev/faults", json={})

    wait_until(lambda: user.get("/requests/mine").json()["items"])


def test_reset_clears_data_and_faults(user):
    user.put("/dev/faults", json={"status": 503})

    user.post("/dev/reset")

    assert get_error(user.get("/wallet")) == (401, "account_deleted")


def test_published_change_is_listed_as_a_push(user, packages):
    user.post("/dev/publish", json={"path": str(packages["1"])})
    user.register_push_token()
    user.follow_parcels(CHANGED_ID)

    user.post("/dev/publish", json={"path": str(packages["2"])})

    (message,) = user.get("/dev/pushes").json()
    assert message["data"] == {"oldParcelId": CHANGED_ID, "planVersion": "2"}
