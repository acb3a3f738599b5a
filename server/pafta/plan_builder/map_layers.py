"""Computes and writes the map's generalized layers. Each layer has levels, finest first."""

import sqlite3
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import shapely

from pafta.plan_builder.geometry import POLYGON_DIMENSION, GeometryArray
from pafta.plan_builder.map_layers_geometry import (
    Shapes,
    merge_lines,
    merge_polygons,
    remove_small_areas,
    simplify_shapes,
    square_corners,
    subdivide_shapes,
)
from pafta.plan_builder.plan import Plan
from pafta.plan_builder.sql import insert_columns, insert_rows


@dataclass(frozen=True)
class DistrictLevel:
    gap_m: float  # polygons of one colour merge across gaps up to this width
    growth_m: float  # polygons grow by this distance, which closes the streets between colours
    tolerance_m: float
    min_area_m2: float
    cell_size_degrees: float


# Parcels of one colour that touch merge into a street block.
BLOCK_GAP_M = 0.5
BLOCK_TOLERANCE_M = 1.5
BLOCK_MIN_AREA_M2 = 20
BLOCK_CELL_SIZE_DEGREES = 0.008

# The first level derives from the blocks, and each of the others from the one before.
DISTRICT_LEVELS = (
    DistrictLevel(33, 0, 7, 1_000, 0.02),
    DistrictLevel(45, 5, 15, 11_500, 0.04),
    DistrictLevel(70, 3, 25, 25_000, 0.08),
    DistrictLevel(120, 3, 45, 70_000, 0.16),
    DistrictLevel(240, 0, 120, 500_000, 0.32),
)

# Road classes, tolerance in metres, and cell size in degrees.
ROAD_LEVELS = ((("arterial", "collector"), 3, 0.02), (("arterial",), 20, 0.08))

# Tolerance in metres and cell size in degrees, for the canal and the plan areas.
OUTLINE_LEVELS = ((0.5, 0.008), (5, 0.04), (40, 0.16))

PRECISE_DECIMALS, GENERALIZED_DECIMALS = 6, 5  # about 0.1 m and 1 m
MAX_PRECISE_TOLERANCE_M = 1


@dataclass(frozen=True)
class MapLevel:
    layer: str
    cell_size_degrees: float
    shapes: Shapes  # WGS 84; longest or largest first


def compute_map_layers(plan: Plan) -> list[MapLevel]:
    water = plan.canal.metric_geometries[:1]
    plan_areas = plan.plan_areas.metric_geometries
    levels = [
        *_compute_zoning_levels(plan),
        *_compute_road_levels(plan),
        *_compute_outline_levels(plan, "water", water),
        *_compute_outline_levels(plan, "plan_areas", plan_areas),
        *_compute_outline_levels(plan, "plan_boundaries", shapely.boundary(plan_areas)),
    ]
    return [level for level in levels if len(level.shapes.geometries) > 0]


def write_map_layers(connection: sqlite3.Connection, levels: list[MapLevel]) -> None:
    first_row_id = 1
    for level_id, level in enumerate(levels, 1):
        insert_rows(connection, "map_levels", [(level_id, level.layer, level.cell_size_degrees)])
        geometries = level.shapes.geometries
        bounds = shapely.bounds(geometries)
        columns = {
            "style": level.shapes.styles.tolist(),
            "vertex_count": shapely.get_num_coordinates(geometries).tolist(),
            **dict(zip(("west", "south", "east", "north"), bounds.T.tolist(), strict=True)),
            "geometry": shapely.to_geojson(geometries).tolist(),
        }
        insert_columns(connection, "map_shapes", columns)
        cell_bounds = np.floor(bounds / level.cell_size_degrees).astype(int).tolist()
        cell_rows = (
            (level_id, cell_x, cell_y, row_id)
            for row_id, (west, south, east, north) in enumerate(cell_bounds, first_row_id)
            for cell_x in range(west, east + 1)
            for cell_y in range(south, north + 1)
        )
        insert_rows(connection, "map_shape_cells", cell_rows)
        first_row_id += len(geometries)


def _compute_zoning_levels(plan: Plan) -> Iterator[MapLevel]:
    parcels = plan.new_parcels
    colors = [plan.zoning_types[record.zoning_type].legend_color for record in parcels.records]
    shapes = Shapes(parcels.metric_geometries, np.array(colors))
    shapes = merge_polygons(shapes, BLOCK_GAP_M, growth_m=0, tolerance_m=BLOCK_GAP_M / 2)
    shapes = simplify_shapes(square_corners(shapes), BLOCK_TOLERANCE_M)
    shapes = remove_small_areas(shapes, BLOCK_MIN_AREA_M2)
    yield _make_level(plan, "zoning", shapes, BLOCK_TOLERANCE_M, BLOCK_CELL_SIZE_DEGREES)
    for level in DISTRICT_LEVELS:
        if len(shapes.geometries) == 0:
            return
        shapes = merge_polygons(shapes, level.gap_m, level.growth_m, level.tolerance_m)
        shapes = remove_small_areas(shapes, level.min_area_m2)
        yield _make_level(plan, "zoning", shapes, level.tolerance_m, level.cell_size_degrees)


def _compute_road_levels(plan: Plan) -> Iterator[MapLevel]:
    records = plan.roads.records
    roads = Shapes(plan.roads.metric_geometries, np.array([road.width_m for road in records]))
    for road_classes, tolerance_m, cell_size_degrees in ROAD_LEVELS:
        is_included = np.array([road.road_class in road_classes for road in records])
        if is_included.any():
            shapes = simplify_shapes(merge_lines(roads.select(is_included)), tolerance_m)
            yield _make_level(plan, "roads", shapes, tolerance_m, cell_size_degrees)


def _compute_outline_levels(
    plan: Plan, layer: str, geometries: GeometryArray
) -> Iterator[MapLevel]:
    unstyled = Shapes(geometries, np.full(len(geometries), None))
    for tolerance_m, cell_size_degrees in OUTLINE_LEVELS:
        shapes = simplify_shapes(unstyled, tolerance_m)
        yield _make_level(plan, layer, shapes, tolerance_m, cell_size_degrees)


def _make_level(
    plan: Plan, layer: str, shapes: Shapes, tolerance_m: float, cell_size_degrees: float
) -> MapLevel:
    shapes = subdivide_shapes(shapes)
    is_polygon = shapely.get_dimensions(shapes.geometries) == POLYGON_DIMENSION
    sizes = np.where(is_polygon, shapely.area(shapes.geometries), shapely.length(shapes.geometries))
    shapes = shapes.select(np.argsort(-sizes, kind="stable"))
    decimals = PRECISE_DECIMALS if tolerance_m <= MAX_PRECISE_TOLERANCE_M else GENERALIZED_DECIMALS
    geometries = shapely.transform(
        plan.projection.to_wgs84(shapes.geometries), lambda points: points.round(decimals)
    )
    return MapLevel(layer, cell_size_degrees, Shapes(geometries, shapes.styles))
