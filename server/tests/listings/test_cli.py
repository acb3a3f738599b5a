import pytest

from pafta.listings.operator_input import parse_price
from tests.support.payloads import insert_listing


@pytest.fixture
def add_listing(run_cli):
    def add_listing(**options):
        defaults = {"neighbourhood": "Baklalı", "zoning": "park", "area": "500", "price": "900000"}
        arguments = [f"--{name}={value}" for name, value in (defaults | options).items()]
        return run_cli("listings", "add", *arguments)

    return add_listing


def test_typed_values_become_the_plans_ids_and_plain_numbers(api, add_listing, publish_plan):
    publish_plan("1")

    add_listing(neighbourhood="BAKLALI Mah.", parcel="142 / 7", area="4.000", price="₺1.500.000")

    (listing,) = api.get("/listings").json()["items"]
    assert (listing["neighbourhoodId"], listing["oldParcelId"]) == ("baklali", "baklali-142-7")
    assert (listing["areaM2"], listing["priceTry"]) == (4000, 1_500_000)


@pytest.mark.parametrize(
    "text", ["1500000", "1.500.000", "1,500,000", "1 500 000", "₺1.500.000", "1.500.000,00 TL"]
)
def test_price_accepts_grouped_digits(text):
    assert parse_price(text) == 1_500_000


@pytest.mark.parametrize(
    ("options", "expected_cause"),
    [
        ({"neighbourhood": "Kadıköy"}, "Unknown neighbourhood 'Kadıköy'"),
        ({"zoning": "castle"}, "Unknown zoning type 'castle'"),
        ({"parcel": "142/99"}, "baklali-142-99"),
        ({"parcel": "first"}, "'first'"),
        ({"area": "3.429"}, "can mean 3.429 or 3429"),
        ({"price": "1,5"}, "Invalid price '1,5'"),
        ({"price": "0"}, "greater than 0"),
        ({"description": "x" * 4001}, "at most 4000 characters"),
    ],
)
def test_invalid_value_names_its_cause_and_adds_nothing(
    api, add_listing, publish_plan, options, expected_cause
):
    publish_plan("1")

    result = add_listing(**options)

    assert result.exit_code == 1
    assert expected_cause in result.stderr
    assert api.get("/listings").json()["items"] == []


def test_listing_needs_a_published_plan(add_listing):
    assert "No plan is published" in add_listing().stderr


def test_list_filters_by_the_status_that_was_set(run_cli, session):
    insert_listing(session)
    sold_id = insert_listing(session)
    run_cli("listings", "set-status", sold_id, "sold")

    lines = run_cli("listings", "list", "--status", "sold").stdout.splitlines()

    assert [line.split()[:2] for line in lines] == [[str(sold_id), "sold"]]


def test_unknown_listing_is_an_error(run_cli):
    result = run_cli("listings", "set-status", 999_999, "sold")

    assert (result.exit_code, result.stderr) == (1, "Listing 999999 does not exist\n")
