import numpy as np
import pytest
import shapely
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from pafta.plan_builder.geometry import normalize_polygons
from pafta.plan_builder.overlay import compute_overlay
from tests.plan_builder.sources import make_box

coordinates = st.integers(0, 300)
polygons = (
    st.lists(st.tuples(coordinates, coordinates), min_size=3, max_size=8)
    .map(lambda points: shapely.MultiPoint(points).convex_hull)
    .filter(lambda hull: hull.area > 1000)
)
NEW_PARCEL_GRID = [make_box(x, y, 50, 45) for x in range(0, 240, 60) for y in range(0, 240, 60)]


def overlay_parcel(old, new, plan_areas=(), water=()):
    layers = ([old], new, plan_areas, water)
    return compute_overlay(*(np.array(layer, dtype=object) for layer in layers))


def list_ratios(overlay):
    return [overlap.ratio for overlap in overlay.overlaps]


def test_ratio_is_the_share_of_the_old_parcel():
    overlay = overlay_parcel(make_box(), [make_box(width=36), make_box(x=50, width=500)])

    assert list_ratios(overlay) == [0.36, 0.5]


def test_hole_is_not_part_of_the_old_parcel():
    hole = make_box(10, 10, 20, 20)

    assert overlay_parcel(make_box().difference(hole), [hole]).overlaps == []


@pytest.mark.parametrize(
    ("old", "overlap_width", "expected"),
    [
        pytest.param(make_box(), 0.02, [], id="under both limits"),
        pytest.param(make_box(), 0.05, [0.0005], id="over 1 m²"),
        pytest.param(make_box(width=2), 0.02, [0.01], id="over 0.5%"),
    ],
)
def test_only_overlaps_under_both_limits_are_noise(old, overlap_width, expected):
    new = make_box(x=overlap_width - 100)

    assert list_ratios(overlay_parcel(old, [new])) == expected


def test_remainder_is_split_into_road_canal_and_outside():
    overlay = overlay_parcel(
        make_box(), [make_box(width=40)], [make_box(width=90)], [make_box(x=70, width=20)]
    )

    assert (overlay.road_ratios, overlay.canal_ratios, overlay.outside_ratios) == (
        [0.3],
        [0.2],
        [0.1],
    )


def test_remainder_is_outside_without_plan_areas():
    overlay = overlay_parcel(make_box(), [make_box(width=40)])

    assert (overlay.road_ratios, overlay.outside_ratios) == ([0], [0.6])


def test_canal_under_a_new_parcel_is_not_counted_twice():
    overlay = overlay_parcel(make_box(), [make_box(width=40)], water=[make_box(width=50)])

    assert overlay.canal_ratios == [0.1]


@seed(1)
@settings(deadline=None)
@given(old=polygons)
def test_ratios_equal_those_of_plain_intersection(old):
    ratios = {row.new_index: row.ratio for row in overlay_parcel(old, NEW_PARCEL_GRID).overlaps}

    for index, new in enumerate(NEW_PARCEL_GRID):
        expected = old.intersection(new).area / old.area
        assert ratios.get(index, 0) == pytest.approx(expected, abs=0.001)


@seed(1)
@settings(deadline=None)
@given(old=polygons, plan_area=polygons, water=polygons)
def test_shares_total_one(old, plan_area, water):
    overlay = overlay_parcel(old, NEW_PARCEL_GRID, [plan_area], [water])

    remainder = overlay.road_ratios + overlay.canal_ratios + overlay.outside_ratios
    assert sum(list_ratios(overlay) + remainder) == pytest.approx(1, abs=0.005)


@seed(1)
@given(polygon=polygons, shift=st.integers(0, 7), direction=st.sampled_from([1, -1]))
def test_normalized_polygon_ignores_ring_start_and_direction(polygon, shift, direction):
    ring = np.roll(shapely.get_coordinates(polygon)[:-1], shift, axis=0)[::direction]

    first, second = normalize_polygons(np.array([polygon, shapely.MultiPolygon([(ring, [])])]))

    assert first.wkb == second.wkb
    assert first.exterior.is_ccw
