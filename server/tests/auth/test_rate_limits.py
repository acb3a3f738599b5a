from pafta.rate_limits.models import RateLimitCounter
from tests.support.api import get_error, run_concurrently
from tests.support.database import move_to_past


def request_code_from(api, client_address, email):
    """Uvicorn takes the client's address from this header when the peer is loopback."""
    api.client.headers["X-Forwarded-For"] = client_address
    return api.request_code(email)


def test_concurrent_requests_get_no_more_codes_than_the_address_limit(start_api, mailbox):
    api = start_api(hourly_codes_per_address=3)

    statuses = run_concurrently(lambda _: api.request_code().status_code, 10)

    assert sorted(statuses) == [200] * 3 + [429] * 7
    assert len(mailbox.mails) == 3


def test_refusal_says_when_to_retry(start_api):
    api = start_api(hourly_codes_per_address=1)
    api.request_code()

    response = api.request_code()

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 3600


def test_limit_resets_when_its_window_ends(start_api, session):
    api = start_api(hourly_codes_per_address=1)
    api.request_code()
    move_to_past(session, RateLimitCounter.expires_at)

    assert [api.request_code().status_code for _ in range(2)] == [200, 429]


def test_client_limit_spans_addresses_and_spares_other_clients(start_api):
    api = start_api(hourly_codes_per_client=1)
    request_code_from(api, "192.0.2.1", "first@example.com")

    assert request_code_from(api, "192.0.2.1", "second@example.com").status_code == 429
    assert request_code_from(api, "192.0.2.2", "second@example.com").status_code == 200


def test_one_ipv6_subnet_is_one_client(start_api):
    api = start_api(hourly_codes_per_client=1)
    request_code_from(api, "2001:db8::1", "first@example.com")

    assert request_code_from(api, "2001:db8::2", "second@example.com").status_code == 429


def test_new_code_does_not_reset_the_failures_of_an_address(start_api):
    api = start_api(daily_failures_per_address=2)
    for _ in range(2):
        api.request_code()
        api.verify_code(api.get_wrong_code())
    api.request_code()

    assert get_error(api.verify_code(api.get_last_code())) == (429, "rate_limited")


def test_successful_sign_ins_are_not_failures(start_api):
    api = start_api(daily_failures_per_address=1)
    api.sign_in()

    assert api.sign_in().get("/account").status_code == 200


def test_verifications_are_limited_per_client(start_api):
    api = start_api(hourly_verifications_per_client=1)
    api.verify_code("000000")

    assert get_error(api.verify_code("000000")) == (429, "rate_limited")
