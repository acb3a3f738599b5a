import pytest

from tests.support.api import get_error, get_invalid_fields
from tests.support.plans import CHANGED_ID, UNCHANGED_ID


def get_seen_versions(user):
    items = user.get("/follows").json()["items"]
    return {item["oldParcelId"]: item["planVersionSeen"] for item in items}


def test_follows_are_restored_on_a_new_device(api, user):
    user.follow_parcels(CHANGED_ID)
    user.follow_parcels(UNCHANGED_ID)

    assert get_seen_versions(api.sign_in()) == {CHANGED_ID: "1", UNCHANGED_ID: "1"}


def test_repeated_follow_updates_the_seen_version(user):
    user.follow_parcels(CHANGED_ID, CHANGED_ID)

    user.follow_parcels(CHANGED_ID, version="2")

    assert get_seen_versions(user) == {CHANGED_ID: "2"}


def test_unfollow_removes_the_named_parcels_and_ignores_unknown_ones(user):
    user.follow_parcels(CHANGED_ID, UNCHANGED_ID)

    response = user.delete("/follows", params={"oldParcelId": [CHANGED_ID, "baklali-1-1"]})

    assert response.status_code == 204
    assert list(get_seen_versions(user)) == [UNCHANGED_ID]


def test_unfollow_spares_other_accounts(user, other_user):
    other_user.follow_parcels(CHANGED_ID)

    user.delete("/follows", params={"oldParcelId": CHANGED_ID})

    assert list(get_seen_versions(other_user)) == [CHANGED_ID]


@pytest.mark.parametrize("parcel_id", ["", "baklali-142", "baklali-142-0", "baklali-142-7\n"])
def test_malformed_parcel_id_is_named(user, parcel_id):
    assert get_invalid_fields(user.follow_parcels(parcel_id)) == ["follows.0.oldParcelId"]


def test_follow_beyond_the_limit_is_refused(user):
    user.follow_parcels(*(f"baklali-1-{index + 1}" for index in range(1000))).raise_for_status()

    assert get_error(user.follow_parcels(CHANGED_ID)) == (409, "limit_reached")
    assert CHANGED_ID not in get_seen_versions(user)
