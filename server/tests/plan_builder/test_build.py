import json
import math

import numpy as np
import pytest
import shapely

from tests.plan_builder.sources import make_box, make_new_parcel, make_old_parcel

OLD_PARCELS = [make_old_parcel(), make_old_parcel(make_box(y=40), parcel=8)]
NEW_PARCELS = [
    make_new_parcel(make_box(width=50), far=1.0),
    make_new_parcel(make_box(x=50), far=1.0),
    make_new_parcel(make_box(y=40), far=1.0),
]


def reorder_features(features):
    """Reverse the features, and give every ring another start and direction."""
    rings = (shapely.get_coordinates(feature["geometry"])[:-1] for feature in features)
    polygons = (shapely.Polygon(np.roll(ring, 1, axis=0)[::-1]) for ring in rings)
    pairs = zip(features, polygons, strict=True)
    return [{**feature, "geometry": polygon} for feature, polygon in pairs][::-1]


def build_hashes(sources, new_parcels):
    sources.set_features("old_parcels", OLD_PARCELS)
    sources.set_features("new_parcels", new_parcels)
    return dict(sources.build_rows("SELECT parcel, content_hash FROM old_parcels"))


def test_reordered_sources_give_the_same_bytes(sources):
    sources.set_features("old_parcels", OLD_PARCELS)
    sources.set_features("new_parcels", NEW_PARCELS)
    expected_sha256 = sources.build_package().sha256
    sources.set_features("old_parcels", reorder_features(OLD_PARCELS))
    sources.set_features("new_parcels", reorder_features(NEW_PARCELS))

    assert sources.build_package().sha256 == expected_sha256


@pytest.mark.parametrize(
    "change",
    [
        {"far": 1.5},
        {"zoning_type": "hotel"},
        {"plan_note": "Not"},
        {"geometry": make_box(width=45)},
    ],
)
def test_changed_new_parcel_changes_only_the_hash_of_the_parcel_under_it(sources, change):
    before = build_hashes(sources, NEW_PARCELS)

    after = build_hashes(sources, [{**NEW_PARCELS[0], **change}, *NEW_PARCELS[1:]])

    assert after[7] != before[7]
    assert after[8] == before[8]


def test_content_hashes_ignore_row_ids(sources):
    unrelated_parcel = make_new_parcel(make_box(y=-500), far=1.0)

    assert build_hashes(sources, [unrelated_parcel, *NEW_PARCELS]) == build_hashes(
        sources, NEW_PARCELS
    )


def test_content_hashes_ignore_spelling(sources):
    respelled = [{**parcel, "far": "1,00", "zoning_type": "PARK ALANI"} for parcel in NEW_PARCELS]

    assert build_hashes(sources, respelled) == build_hashes(sources, NEW_PARCELS)


def test_content_hash_is_stable_across_builder_versions(sources):
    # Another value would alert every follower at the next publication.
    assert sources.build_parcel().content_hash == "307f091dab84592b"


def test_all_problems_are_reported_in_one_run(sources):
    old_parcels = [make_old_parcel(), make_old_parcel(block="A", parcel="-3")]
    sources.set_features("old_parcels", old_parcels)
    sources.set_features("new_parcels", [make_new_parcel(far="çok")])
    sources.manifest["roads"] = {"path": "roads.gpkg"}

    lines = sources.build_error_text().splitlines()

    assert [line.rsplit(": ", 1)[0] for line in lines] == [
        "old_parcels.geojson, feature 1: block = 'A'",
        "old_parcels.geojson, feature 1: parcel = '-3'",
        "new_parcels.geojson, feature 0: far = 'çok'",
        "roads.gpkg",
    ]


def test_features_with_the_same_problem_share_a_line(sources):
    parcels = [make_new_parcel(make_box(y=40 * index), far="x") for index in range(12)]
    sources.set_features("new_parcels", parcels)

    (line,) = sources.build_error_text().splitlines()

    assert "feature 9 and 2 more: far = 'x'" in line


def test_failed_build_keeps_the_previous_package(sources):
    sources.build_package()
    previous_bytes = sources.package_path.read_bytes()
    sources.set_features("new_parcels", [make_new_parcel(far="x")])

    sources.build_error_text()

    assert sources.package_path.read_bytes() == previous_bytes


def test_misspelled_manifest_key_is_an_error(sources):
    sources.manifest["alocations"] = {"path": "allocations.csv"}

    assert "plan.toml: alocations" in sources.build_error_text()


def test_package_uses_a_rollback_journal(sources):
    assert sources.build_rows("PRAGMA journal_mode") == [("delete",)]


def test_geometry_has_seven_decimals(sources):
    ((geometry,),) = sources.build_rows("SELECT geometry FROM old_parcels")

    coordinates = np.array(json.loads(geometry)["coordinates"])
    assert (coordinates == coordinates.round(7)).all()


def test_cells_cover_the_bounding_box(sources):
    sources.set_features("old_parcels", [make_old_parcel(make_box(width=1000, height=1000))])
    ((*bounds, cell_size),) = sources.build_rows(
        "SELECT p.west, p.south, p.east, p.north, cell_size_degrees FROM old_parcels p, plan_meta"
    )
    west, south, east, north = (math.floor(value / cell_size) for value in bounds)

    cells = sources.build_rows("SELECT cell_x, cell_y FROM old_parcel_cells")

    assert cells == [(x, y) for x in range(west, east + 1) for y in range(south, north + 1)]
