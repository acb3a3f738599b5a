"""The showcase parcels as the real builder packages them."""

import json
import sqlite3
from contextlib import closing

import pytest

from dev.sample_plan.cache import ensure_package
from dev.sample_plan.variants import Variant


def open_variant(variant):
    connection = sqlite3.connect(f"{ensure_package(variant).as_uri()}?mode=ro", uri=True)
    connection.row_factory = sqlite3.Row
    return closing(connection)


@pytest.fixture(scope="module", params=[Variant.TEST, Variant.SAMPLE])
def package(request):
    with open_variant(request.param) as connection:
        yield connection


@pytest.fixture(scope="module")
def first_version():
    with open_variant(Variant.TEST) as connection:
        yield connection


@pytest.fixture(scope="module")
def second_version():
    with open_variant(Variant.TEST_V2) as connection:
        yield connection


def read_parcel(package, parcel_id):
    return package.execute("SELECT * FROM old_parcels WHERE id = ?", [parcel_id]).fetchone()


def read_linked_parcels(package, parcel_id, table, order_column):
    return package.execute(
        f"SELECT * FROM {table} JOIN new_parcels ON row_id = new_row_id"
        f" WHERE old_row_id = ? ORDER BY {order_column} DESC",
        [read_parcel(package, parcel_id)["row_id"]],
    ).fetchall()


def read_overlaps(package, parcel_id):
    return read_linked_parcels(package, parcel_id, "overlaps", "overlap_ratio")


def read_allocations(package, parcel_id):
    return read_linked_parcels(package, parcel_id, "allocations", "allocated_area_m2")


def read_geometry(package, parcel_id):
    return json.loads(read_parcel(package, parcel_id)["geometry"])


def read_values(package, query):
    return {row[0] for row in package.execute(query)}


def test_relocated_parcel_is_a_quadrilateral_of_3640_m2(package):
    (ring,) = read_geometry(package, "baklali-142-7")["coordinates"]
    assert len(ring) == 5
    assert read_parcel(package, "baklali-142-7")["area_m2"] == 3640


def test_relocated_parcel_overlaps_two_zonings_and_a_road(package):
    zonings = [row["zoning_type_id"] for row in read_overlaps(package, "baklali-142-7")]
    assert sorted(zonings) == ["commercial_residential", "residential"]
    assert read_parcel(package, "baklali-142-7")["road_ratio"] > 0.1


def test_relocated_parcel_receives_half_of_a_tourism_parcel(package):
    (allocation,) = read_allocations(package, "baklali-142-7")
    expected = {
        "zoning_type_id": "commercial_tourism",
        "allocated_area_m2": 2002,
        "area_m2": 4004,
        "far": 1.5,
        "max_height_m": 18.5,
        "coverage": 0.4,
    }
    assert {column: allocation[column] for column in expected} == expected


def test_relocated_parcel_moves_1200_m_to_the_canal(package):
    (allocation,) = read_allocations(package, "baklali-142-7")
    assert round(allocation["moved_distance_m"], -2) == 1200
    assert read_parcel(package, "baklali-142-7")["canal_distance_m"] < 250


def test_parcel_allocated_in_place(package):
    (allocation,) = read_allocations(package, "sazlibosna-118-23")
    assert allocation["moved_distance_m"] == 0


def test_parcel_allocated_in_two_parcels(package):
    assert len(read_allocations(package, "boyalik-207-4")) == 2


def test_article18_parcel_without_allocation(package):
    assert read_parcel(package, "boyalik-207-9")["article18"]
    assert read_allocations(package, "boyalik-207-9") == []


def test_mainly_residential_parcel(package):
    largest = read_overlaps(package, "dursunkoy-96-11")[0]
    assert (largest["zoning_type_id"], largest["far"]) == ("residential", 1)
    assert largest["overlap_ratio"] > 0.8


def test_logistics_parcel_has_unrestricted_height(package):
    largest = read_overlaps(package, "tayakadin-310-2")[0]
    assert (largest["zoning_type_id"], largest["max_height_m"]) == ("logistics", "unrestricted")


def test_parcel_wholly_in_the_canal(package):
    assert read_parcel(package, "cilingir-55-1")["canal_ratio"] == 1


def test_parcel_wholly_on_a_road(package):
    assert read_parcel(package, "cilingir-55-2")["road_ratio"] == 1


def test_parcel_with_a_dozen_overlaps(package):
    assert len(read_overlaps(package, "cilingir-60-3")) >= 12


def test_parcel_with_a_hole(package):
    geometry = read_geometry(package, "haracci-71-5")
    assert (geometry["type"], len(geometry["coordinates"])) == ("Polygon", 2)


def test_multi_polygon_parcel(package):
    assert read_geometry(package, "haracci-71-6")["type"] == "MultiPolygon"


def test_park_parcel_has_no_stated_rights(package):
    (park,) = read_overlaps(package, "tasoluk-88-1")
    assert (park["zoning_type_id"], park["overlap_ratio"]) == ("park", 1)
    assert (park["far"], park["coverage"], park["max_height_m"]) == (None, None, None)


def test_parcel_partly_outside_the_plan(package):
    assert 0.1 < read_parcel(package, "hadimkoy-12-4")["outside_ratio"] < 0.9


def test_only_yassioren_has_parcels_without_a_block(package):
    query = "SELECT neighbourhood_id FROM old_parcels WHERE block = 0"
    assert read_values(package, query) == {"yassioren"}
    assert read_parcel(package, "yassioren-0-15")


def test_unknown_parcel_number_is_unused(package):
    assert read_parcel(package, "baklali-999-99") is None


def test_article18_applies_in_three_neighbourhoods(package):
    query = "SELECT neighbourhood_id FROM old_parcels WHERE article18"
    assert read_values(package, query) == {"baklali", "boyalik", "sazlibosna"}


def test_all_twelve_neighbourhoods_have_parcels(package):
    assert len(read_values(package, "SELECT neighbourhood_id FROM old_parcels")) == 12


def test_five_bridges_have_distinct_styles(package):
    assert len(read_values(package, "SELECT style FROM bridges")) == 5


def test_every_facility_kind_is_present(package):
    expected_kinds = {"school", "mosque", "health", "park"}
    assert read_values(package, "SELECT kind FROM facilities") == expected_kinds


def test_some_new_numbers_equal_old_numbers(package):
    assert read_values(
        package,
        "SELECT id FROM old_parcels JOIN new_parcels USING (neighbourhood_id, block, parcel)",
    )


def test_register_check_passes(package):
    assert read_values(package, "SELECT register_check FROM plan_meta") == {"passed"}


def test_second_version_raises_the_floor_area_ratio(second_version):
    assert read_overlaps(second_version, "dursunkoy-96-11")[0]["far"] == 1.5


def test_second_version_moves_the_in_place_allocation(second_version):
    (allocation,) = read_allocations(second_version, "sazlibosna-118-23")
    assert allocation["moved_distance_m"] > 0


def test_second_version_removes_one_parcel(first_version, second_version):
    query = "SELECT id FROM old_parcels"
    removed_ids = read_values(first_version, query) - read_values(second_version, query)
    assert removed_ids == {"yenikoy-400-1"}


def test_second_version_keeps_the_relocated_parcel(first_version, second_version):
    expected_hash = read_parcel(first_version, "baklali-142-7")["content_hash"]
    assert read_parcel(second_version, "baklali-142-7")["content_hash"] == expected_hash
