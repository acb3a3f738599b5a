from dataclasses import replace

import jwt
import pytest
from sqlmodel import select

from pafta.rate_limits.models import RateLimitCounter
from pafta.wallet.models import Purchase
from tests.support.api import get_error, run_concurrently
from tests.support.database import count_rows
from tests.support.payloads import make_charge, make_purchase, make_request
from tests.support.plans import CHANGED_ID

PRIVATE_ROUTES = [
    ("GET", "/account"),
    ("DELETE", "/account"),
    ("POST", "/auth/sign-out"),
    ("GET", "/wallet"),
    ("PUT", "/wallet"),
    ("POST", "/requests"),
    ("GET", "/requests/mine"),
    ("GET", "/follows"),
    ("PUT", "/follows"),
    ("DELETE", "/follows"),
    ("PUT", "/push-token"),
    ("DELETE", "/push-token"),
]


def fill_account(user, device_name):
    user.sync_wallet(make_purchase(), make_charge())
    user.post("/requests", json=make_request()).raise_for_status()
    user.follow_parcels(CHANGED_ID).raise_for_status()
    user.register_push_token(device_name)


def read_account(user):
    return [user.get(path).json() for path in ("/wallet", "/requests/mine", "/follows")]


def reissue_token(user, secret, **claims):
    original_claims = jwt.decode(user.token, options={"verify_signature": False})
    return replace(user, token=jwt.encode(original_claims | claims, jwt.Key.load(secret, "HS256")))


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_needs_a_token(api, method, path):
    assert get_error(api.send_request(method, path)) == (401, "unauthorized")


def test_malformed_token_gets_401(api):
    assert replace(api, token="not-a-token").get("/wallet").status_code == 401


def test_token_signed_with_another_secret_gets_401(user):
    assert reissue_token(user, "x" * 32).get("/wallet").status_code == 401


def test_expired_token_gets_401(user, settings):
    expired_user = reissue_token(user, settings.token_secret.get_secret_value(), exp=1)

    assert expired_user.get("/wallet").status_code == 401


def test_sign_out_revokes_only_that_devices_token(api, user):
    second_device = api.sign_in()

    user.post("/auth/sign-out").raise_for_status()

    assert get_error(user.get("/wallet")) == (401, "unauthorized")
    assert second_device.get("/wallet").status_code == 200


def test_account_sees_nothing_of_another(user, other_user):
    empty_account = read_account(user)

    fill_account(other_user, "other")

    assert read_account(user) == empty_account


def test_deletion_revokes_the_tokens_of_all_devices(api, user):
    second_device = api.sign_in()

    user.delete("/account").raise_for_status()

    for device in (user, second_device):
        assert get_error(device.get("/wallet")) == (401, "account_deleted")


def test_deletion_leaves_only_anonymous_purchase_ids(api, user, session, publish_plan):
    publish_plan("1")
    fill_account(user, "phone")
    publish_plan("2")
    api.request_code()
    assert count_rows(session)["alerts"] == 1

    user.delete("/account").raise_for_status()

    assert set(count_rows(session)) == {"plans", "plan_parcels", "purchases", "rate_limit_counters"}
    assert session.exec(select(Purchase.account_id)).all() == [None]
    assert set(session.exec(select(RateLimitCounter.limit_name))) == {
        "hourly_codes_per_client",
        "hourly_verifications_per_client",
    }


def test_deletion_keeps_other_accounts(user, other_user):
    fill_account(other_user, "other")
    expected_account = read_account(other_user)

    user.delete("/account").raise_for_status()

    assert read_account(other_user) == expected_account


def test_writes_that_race_with_deletion_leave_no_rows(user, session):
    def write_or_delete(index):
        if index == 10:
            return user.delete("/account").status_code
        return user.post("/requests", json=make_request()).status_code

    statuses = run_concurrently(write_or_delete, 20)

    assert set(statuses) <= {200, 204, 401}
    assert set(count_rows(session)) == {"rate_limit_counters"}
