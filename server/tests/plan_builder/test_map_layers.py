import itertools

import numpy as np
import pytest
import shapely

from pafta.plan_builder.map_layers import DISTRICT_LEVELS
from pafta.plan_builder.map_layers_geometry import (
    MAX_PIECE_VERTEX_COUNT,
    Shapes,
    merge_lines,
    merge_polygons,
    remove_small_areas,
    square_corners,
    subdivide_shapes,
)
from tests.plan_builder.sources import make_box, make_new_parcel

LEVEL_SHAPES_SQL = """
    SELECT DISTINCT level_id, row_id, style, geometry
    FROM map_levels JOIN map_shape_cells USING (level_id) JOIN map_shapes USING (row_id)
    WHERE layer = '{}' ORDER BY row_id
"""


def make_shapes(geometries, styles=None):
    return Shapes(np.array(geometries), np.array(styles or ["a"] * len(geometries)))


def get_areas(shapes):
    return sorted(shapely.area(shapes.geometries).round().tolist())


def build_levels(sources, layer):
    """Return each level of the layer as a list of (style, geometry)."""
    rows = sources.build_rows(LEVEL_SHAPES_SQL.format(layer))
    return [
        [(style, shapely.from_geojson(geometry)) for _, _, style, geometry in level_rows]
        for _, level_rows in itertools.groupby(rows, key=lambda row: row[0])
    ]


def set_town(sources):
    """Write 8 x 8 blocks of two parcels each, with 12 m streets and one park among the houses."""
    parcels = [
        make_new_parcel(
            make_box(column * 112 + offset, row * 112, 50, 100),
            zoning_type="park" if (column, row) == (3, 3) else "residential_development",
        )
        for column, row, offset in itertools.product(range(8), range(8), (0, 50))
    ]
    sources.set_features("new_parcels", parcels)


def test_polygons_of_one_style_merge_across_a_narrow_gap():
    shapes = make_shapes([make_box(0), make_box(110), make_box(260)])
    assert get_areas(merge_polygons(shapes, 20, 0, 1)) == [100 * 40, 210 * 40]


def test_polygons_of_different_styles_stay_apart():
    shapes = make_shapes([make_box(0), make_box(100)], ["a", "b"])
    assert merge_polygons(shapes, 20, 0, 1).styles.tolist() == ["a", "b"]


def test_a_chain_merges_whatever_its_order():
    shapes = make_shapes([make_box(100 * index) for index in (4, 0, 6, 2, 5, 1, 3)])
    assert get_areas(merge_polygons(shapes, 0.5, 0, 1)) == [700 * 40]


def test_rounded_corners_become_the_corners_of_the_block():
    block = make_box(0, 0, 120, 80)
    [squared] = square_corners(make_shapes([block.buffer(-8).buffer(8)])).geometries
    assert shapely.hausdorff_distance(squared, block) < 0.1


def test_squaring_corners_keeps_a_narrow_strip():
    strip = make_box(0, 0, 300, 6)
    assert square_corners(make_shapes([strip])).geometries.tolist() == [strip]


def test_a_small_island_gives_way_to_the_polygon_around_it():
    island = make_box(100, 100, 10, 10)
    shapes = make_shapes([make_box(0, 0, 300, 300) - island, island], ["a", "b"])
    assert get_areas(remove_small_areas(shapes, 500)) == [300 * 300]


def test_a_kept_island_keeps_its_hole():
    island = make_box(100, 100, 30, 30)
    shapes = make_shapes([make_box(0, 0, 300, 300) - island, island], ["a", "b"])
    assert get_areas(remove_small_areas(shapes, 500)) == [900, 300 * 300 - 900]


def test_a_large_unzoned_hole_stays_empty():
    shapes = make_shapes([make_box(0, 0, 300, 300) - make_box(100, 100, 100, 100)])
    assert get_areas(remove_small_areas(shapes, 500)) == [300 * 300 - 100 * 100]


def test_lines_merge_only_with_lines_of_the_same_width():
    lines = [shapely.LineString([(x, 0), (x + 100, 0)]) for x in (0, 100, 200)]
    merged = merge_lines(make_shapes(lines, [20, 20, 36]))
    assert shapely.length(merged.geometries).tolist() == [200, 100]


@pytest.mark.parametrize("is_line", [False, True])
def test_subdivision_keeps_the_whole_shape_in_small_pieces(is_line):
    disc = shapely.Point(0, 0).buffer(1000, quad_segs=300)
    geometry = disc.boundary if is_line else disc
    pieces = subdivide_shapes(make_shapes([geometry])).geometries
    measure = shapely.length if is_line else shapely.area
    assert shapely.get_num_coordinates(pieces).max() <= MAX_PIECE_VERTEX_COUNT
    assert measure(pieces).sum() == pytest.approx(measure(geometry))


def test_levels_run_from_blocks_to_districts(sources):
    set_town(sources)
    levels = build_levels(sources, "zoning")
    assert len(levels) == 1 + len(DISTRICT_LEVELS)
    assert [len(level) for level in (levels[0], levels[1], levels[-1])] == [64, 2, 1]


def test_districts_have_legend_colours_and_run_from_the_largest(sources):
    set_town(sources)
    assert [style for style, _ in build_levels(sources, "zoning")[1]] == ["#FFFA26", "#249C22"]


def test_no_level_has_overlapping_polygons(sources):
    set_town(sources)
    for level in build_levels(sources, "zoning"):
        polygons = [polygon for _, polygon in level]
        union_area = shapely.union_all(polygons).area
        assert union_area == pytest.approx(shapely.area(polygons).sum(), rel=1e-3, abs=0)


def test_a_plan_without_surroundings_has_only_zoning_levels(sources):
    assert sources.build_rows("SELECT DISTINCT layer FROM map_levels") == [("zoning",)]


def test_a_plan_too_small_to_generalize_has_no_levels(sources):
    sources.set_features("new_parcels", [make_new_parcel(make_box(0, 0, 3, 3))])
    assert build_levels(sources, "zoning") == []


def test_road_levels_drop_the_minor_classes(sources):
    widths_m = {"arterial": 36, "collector": 20, "local": 12}
    roads = [
        {"geometry": shapely.LineString([(0, y), (500, y)]), "road_class": name, "width_m": y}
        for name, y in widths_m.items()
    ]
    sources.set_features("roads", roads)
    levels = build_levels(sources, "roads")
    assert [{width_m for width_m, _ in level} for level in levels] == [{36, 20}, {36}]


def test_a_plan_area_has_a_closed_boundary_at_every_level(sources):
    area = {"geometry": make_box(-500, -500, 2000, 2000), "name": "1. Etap"}
    sources.set_features("plan_areas", [area])
    levels = build_levels(sources, "plan_boundaries")
    assert [[line.is_ring for _, line in level] for level in levels] == [[True]] * 3
