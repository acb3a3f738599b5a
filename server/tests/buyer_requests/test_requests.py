import pytest
from sqlmodel import select

from pafta.buyer_requests.models import BuyerRequest
from tests.support.api import get_error, get_invalid_fields, run_concurrently
from tests.support.payloads import insert_listing, make_request


def list_requests(user):
    return user.get("/requests/mine").json()["items"]


def test_submitted_request_appears_in_my_requests(user, session):
    body = make_request(listingId=insert_listing(session))

    created = user.post("/requests", json=body).json()

    assert created == body | {"state": "submitted", "createdAt": created["createdAt"]}
    assert list_requests(user) == [created]


def test_my_requests_are_newest_first(user):
    ids = [user.post("/requests", json=make_request()).json()["id"] for _ in range(3)]

    assert [request["id"] for request in list_requests(user)] == ids[::-1]


def test_concurrent_retries_create_one_request(user):
    body = make_request()

    statuses = run_concurrently(lambda _: user.post("/requests", json=body).status_code, 20)

    assert set(statuses) == {200}
    assert len(list_requests(user)) == 1


def test_retry_keeps_the_users_correction(user):
    body = make_request()
    user.post("/requests", json=body)

    user.post("/requests", json=body | {"phone": "+905559876543"})

    assert [request["phone"] for request in list_requests(user)] == ["+905559876543"]


def test_id_of_another_accounts_request_does_not_change_it(user, other_user):
    original = other_user.post("/requests", json=make_request()).json()

    user.post("/requests", json=make_request(id=original["id"], name="Someone Else"))

    assert list_requests(other_user) == [original]


def test_client_cannot_set_the_state(user):
    assert user.post("/requests", json=make_request(state="closed")).json()["state"] == "submitted"


def test_equal_minimum_and_maximum_are_valid(user):
    assert user.post("/requests", json=make_request(sizeMaxM2=500)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("budgetMaxTry", 1_499_999),
        ("budgetMaxTry", 10**20),
        ("budgetMinTry", -1),
        ("budgetMinTry", "1.500.000"),
        ("sizeMaxM2", 499),
        ("phone", "+4915123456789"),
        ("phone", "+900532123456"),
        ("phone", "+90532123456"),
        ("phone", "+905٣21234567"),
        ("name", "  "),
        ("name", "x" * 121),
        ("name", "Test\x1b[2JBuyer"),
        ("purpose", "rent"),
        ("listingId", 999_999),
    ],
)
def test_invalid_field_is_named(user, field, value):
    assert get_invalid_fields(user.post("/requests", json=make_request(**{field: value}))) == [
        field
    ]


def test_open_requests_are_limited(user):
    for _ in range(50):
        user.post("/requests", json=make_request()).raise_for_status()

    assert get_error(user.post("/requests", json=make_request())) == (409, "limit_reached")


def test_operator_reads_the_contact_details_as_typed(user, run_cli):
    user.post("/requests", json=make_request(name="[bold]<b>Şirket</b> =1+1"))

    output = run_cli("requests", "list", "--state", "submitted").stdout

    assert "+905321234567  user@example.com  [bold]<b>Şirket</b> =1+1" in output
    assert "1,500,000 to 3,000,000,000 TRY" in output


def test_buyer_sees_the_state_that_the_operator_set(user, run_cli, session):
    user.post("/requests", json=make_request())

    run_cli("requests", "set-state", session.exec(select(BuyerRequest.number)).one(), "seen")

    assert list_requests(user)[0]["state"] == "seen"


def test_unknown_request_is_an_error(run_cli):
    result = run_cli("requests", "set-state", 999_999, "seen")

    assert (result.exit_code, result.stderr) == (1, "Request 999999 does not exist\n")
