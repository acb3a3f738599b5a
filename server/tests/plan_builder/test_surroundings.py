import pytest
import shapely

from tests.plan_builder.sources import georeference, make_box

WATER = {"geometry": make_box(300, -1000, 200, 2000)}
CENTER_LINE = {"geometry": shapely.LineString([(400, 1000), (400, -1000)])}


def make_bridge(y, name):
    line = shapely.LineString([(200, y), (600, y)])
    return {"geometry": line, "name_tr": name, "style": "Cable-stayed", "width_m": "32,5"}


def make_facility(x, kind):
    return {"geometry": shapely.Point(x, 20), "kind": kind, "name_tr": "Tesis"}


def set_bridges(sources):
    sources.set_features("canal", [WATER, CENTER_LINE])
    bridges = [make_bridge(0, "Orta"), make_bridge(-500, "Güney"), make_bridge(500, "Kuzey")]
    sources.set_features("bridges", bridges)


def test_canal_distance_is_measured_between_edges(sources):
    sources.set_features("canal", [WATER, CENTER_LINE])

    assert sources.build_parcel().canal_distance_m == 200


def test_parcel_in_the_canal_has_distance_zero(sources):
    sources.set_features("canal", [{"geometry": make_box(-500, -500, 1000, 1000)}, CENTER_LINE])

    assert sources.build_parcel().canal_distance_m == 0


def test_canal_without_a_center_line_is_an_error(sources):
    sources.set_features("canal", [WATER])

    assert "one continuous centre line" in sources.build_error_text()


def test_bridges_are_ordered_along_the_canal(sources):
    set_bridges(sources)

    rows = sources.build_rows("SELECT json_extract(names, '$.tr') FROM bridges ORDER BY row_id")

    assert rows == [("Kuzey",), ("Orta",), ("Güney",)]


def test_plan_center_is_the_middle_bridge(sources):
    set_bridges(sources)
    expected = georeference(shapely.Point(400, 0), "EPSG:4326")

    (center,) = sources.build_rows("SELECT center_longitude, center_latitude FROM plan_meta")

    assert center == pytest.approx((expected.x, expected.y), abs=1e-6)


def test_nearest_facility_of_each_kind_is_stored(sources):
    facilities = [(550, "school"), (150, "school"), (350, "mosque")]
    sources.set_features("facilities", [make_facility(*facility) for facility in facilities])

    rows = sources.build_rows(
        "SELECT kind, distance_m FROM nearest_facilities"
        " JOIN facilities ON row_id = facility_row_id ORDER BY kind"
    )

    assert rows == [("mosque", 300), ("school", 100)]


def test_building_is_linked_to_the_new_parcel_under_it(sources):
    buildings = [
        {"geometry": make_box(10, 10, 10, 10), "storey_count": 4},
        {"geometry": make_box(200, 10, 10, 10), "storey_count": 5},
    ]
    sources.set_features("buildings", buildings)

    rows = sources.build_rows("SELECT new_row_id, height_m FROM buildings ORDER BY storey_count")

    assert rows == [(1, 12), (None, 15)]


def test_multi_part_road_is_split_into_lines(sources):
    lines = shapely.MultiLineString([[(0, 0), (9, 0)], [(20, 0), (30, 0)]])
    sources.set_features("roads", [{"geometry": lines, "road_class": "local", "width_m": 10}])

    rows = sources.build_rows("SELECT json_extract(geometry, '$.type') FROM roads")

    assert rows == [("LineString",), ("LineString",)]


def test_official_plan_needs_the_surrounding_layers(sources):
    sources.manifest["is_sample"] = False

    assert sources.build_error_text().splitlines() == [
        f"plan.toml: [{name}] is required when is_sample = false"
        for name in ("cadastral_register", "plan_areas", "roads", "canal", "bridges", "facilities")
    ]
