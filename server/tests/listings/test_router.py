from datetime import UTC, datetime

import pytest

from pafta.listings.models import ListingStatus
from tests.support.api import get_error, get_invalid_fields
from tests.support.payloads import insert_listing


def list_ids(api, **params):
    """Return the ids of all pages."""
    page = api.get("/listings", params=params).raise_for_status().json()
    ids = [item["id"] for item in page["items"]]
    if page["nextCursor"] is None:
        return ids
    return ids + list_ids(api, **params | {"cursor": page["nextCursor"]})


def test_no_listings_give_an_empty_page(api):
    assert api.get("/listings").json() == {"items": [], "nextCursor": None}


def test_listing_has_every_field(api, session):
    listing_id = insert_listing(
        session,
        old_parcel_id="baklali-142-7",
        area_m2=3429.93,
        price_try=5_000_000_000,
        description="<b>&\"' =1+1",
        published_at=datetime(2027, 1, 10, tzinfo=UTC),
    )
    expected_listing = {
        "id": listing_id,
        "neighbourhoodId": "baklali",
        "zoningTypeId": "residential",
        "oldParcelId": "baklali-142-7",
        "areaM2": 3429.93,
        "priceTry": 5_000_000_000,
        "description": "<b>&\"' =1+1",
        "status": "active",
        "publishedAt": "2027-01-10T00:00:00Z",
    }

    assert api.get("/listings").json()["items"] == [expected_listing]
    assert api.get(f"/listings/{listing_id}").json() == expected_listing


def test_only_active_listings_are_listed(api, session):
    ids = {status: insert_listing(session, status=status) for status in ListingStatus}

    assert list_ids(api) == [ids[ListingStatus.ACTIVE]]


def test_filters_combine(api, session):
    insert_listing(session, neighbourhood_id="boyalik")
    insert_listing(session, zoning_type_id="tourism")
    expected_id = insert_listing(session, neighbourhood_id="boyalik", zoning_type_id="tourism")

    assert list_ids(api, neighbourhoodId="boyalik", zoningTypeId="tourism") == [expected_id]


@pytest.mark.parametrize(
    ("sort", "expected_indexes"),
    [
        ("newest", [3, 2, 1, 0]),
        ("price_asc", [1, 0, 2, 3]),
        ("price_desc", [3, 2, 0, 1]),
        ("area_asc", [2, 3, 1, 0]),
        ("area_desc", [0, 1, 3, 2]),
    ],
)
def test_pages_follow_the_sort_order_across_ties(api, session, sort, expected_indexes):
    ids = [
        insert_listing(session, price_try=price, area_m2=area)
        for price, area in [(20, 3.5), (10, 2.5), (20, 1.5), (30, 1.5)]
    ]

    assert list_ids(api, sort=sort, limit=1) == [ids[index] for index in expected_indexes]


def test_changes_between_two_pages_repeat_and_skip_nothing(api, session, run_cli):
    oldest_id, newest_id = insert_listing(session), insert_listing(session)
    cursor = api.get("/listings", params={"limit": 1}).json()["nextCursor"]

    insert_listing(session)
    run_cli("listings", "set-status", newest_id, "sold")

    assert list_ids(api, cursor=cursor) == [oldest_id]


def test_sold_listing_says_so(api, session):
    listing_id = insert_listing(session, status=ListingStatus.SOLD)

    assert api.get(f"/listings/{listing_id}").json()["status"] == "sold"


def test_withdrawn_listing_is_not_found(api, session):
    listing_id = insert_listing(session, status=ListingStatus.WITHDRAWN)

    assert get_error(api.get(f"/listings/{listing_id}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("name", "value"),
    [("limit", 101), ("limit", 0), ("sort", "id"), ("cursor", 10**20), ("neighbourhoodId", "\x00")],
)
def test_invalid_parameter_is_named(api, name, value):
    assert get_invalid_fields(api.get("/listings", params={name: value})) == [name]
