"""Measures what the plan puts on the ground of each old parcel."""

import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from pafta.plan_builder.geometry import FloatArray, GeometryArray, IndexArray, copy_geometries

# An overlap under both limits is digitizing noise.
NOISE_AREA_M2 = 1
NOISE_RATIO = 0.005
RATIO_DECIMALS = 6
BATCH_SIZE = 10_000


class Overlap(NamedTuple):
    old_index: int
    new_index: int
    ratio: float


@dataclass(frozen=True)
class Overlay:
    """The overlaps, sorted by index, and the remaining shares of each old parcel."""

    overlaps: list[Overlap]
    road_ratios: list[float]
    canal_ratios: list[float]
    outside_ratios: list[float]


def compute_overlay(
    old_polygons: GeometryArray,
    new_polygons: GeometryArray,
    plan_areas: GeometryArray,
    water_polygons: GeometryArray,
) -> Overlay:
    """Overlay polygons given in a metric CRS. `plan_areas` and `water_polygons` may be empty."""
    old_polygons = copy_geometries(old_polygons)
    tree = shapely.STRtree(copy_geometries(new_polygons))
    old_areas = shapely.area(old_polygons)
    old_indices, new_indices, overlap_areas = measure_intersections(old_polygons, tree)
    uncovered_areas = old_areas - np.bincount(old_indices, overlap_areas, len(old_polygons))

    water = shapely.union_all(water_polygons)
    canal_areas = _measure_uncovered_areas(old_polygons, uncovered_areas, water, tree)
    road_areas = np.zeros(len(old_polygons))
    if len(plan_areas):
        land = shapely.difference(shapely.union_all(plan_areas), water)
        road_areas = _measure_uncovered_areas(old_polygons, uncovered_areas, land, tree)

    overlap_ratios = _convert_to_ratios(overlap_areas, old_areas[old_indices])
    overlaps = map(Overlap, old_indices.tolist(), new_indices.tolist(), overlap_ratios)
    return Overlay(
        overlaps=sorted(overlap for overlap in overlaps if overlap.ratio > 0),
        road_ratios=_convert_to_ratios(road_areas, old_areas),
        canal_ratios=_convert_to_ratios(canal_areas, old_areas),
        outside_ratios=_convert_to_ratios(uncovered_areas - road_areas - canal_areas, old_areas),
    )


def measure_intersections(
    polygons: GeometryArray, tree: shapely.STRtree
) -> tuple[IndexArray, IndexArray, FloatArray]:
    """Return the polygon index, the tree index and the common area of each intersecting pair."""
    indices, tree_indices = tree.query(polygons)
    first, second = polygons[indices], tree.geometries[tree_indices]
    first_areas = shapely.area(polygons)[indices]
    second_areas = shapely.area(tree.geometries)[tree_indices]
    is_first_larger = first_areas >= second_areas
    larger = np.where(is_first_larger, first, second)
    smaller = np.where(is_first_larger, second, first)

    is_inside, is_crossing = _classify_polygons(larger, smaller)
    areas = np.where(is_inside, np.minimum(first_areas, second_areas), 0)
    areas[is_crossing] = _measure_common_areas(first[is_crossing], second[is_crossing])
    is_kept = areas > 0
    return indices[is_kept], tree_indices[is_kept], areas[is_kept]


def _measure_common_areas(first: GeometryArray, second: GeometryArray) -> FloatArray:
    """Intersect pairwise on all cores. Batches also bound the memory that results take."""

    def measure_batch(start: int) -> FloatArray:
        batch = slice(start, start + BATCH_SIZE)
        return shapely.area(shapely.intersection(first[batch], second[batch]))

    with ThreadPoolExecutor(os.cpu_count()) as executor:
        batches = executor.map(measure_batch, range(0, len(first), BATCH_SIZE))
        return np.concatenate([np.empty(0), *batches])


def _classify_polygons(
    regions: GeometryArray, polygons: GeometryArray
) -> tuple[NDArray[np.bool_], NDArray[np.bool_]]:
    """Return which polygons lie inside their region, and which meet its boundary.

    Prepared predicates cost far less than an intersection, which only the latter need.
    """
    shapely.prepare(regions)
    is_intersecting = shapely.intersects(regions, polygons)
    is_inside = np.zeros(len(polygons), dtype=bool)
    is_inside[is_intersecting] = shapely.contains_properly(
        regions[is_intersecting], polygons[is_intersecting]
    )
    shapely.destroy_prepared(regions)
    return is_inside, is_intersecting & ~is_inside


def _measure_uncovered_areas(
    polygons: GeometryArray,
    uncovered_areas: FloatArray,
    region: shapely.Geometry,
    tree: shapely.STRtree,
) -> FloatArray:
    """Return the area of each polygon that lies in `region` and under no polygon of `tree`."""
    is_inside, is_crossing = _classify_polygons(np.full(len(polygons), region), polygons)
    areas = np.where(is_inside, uncovered_areas, 0)
    pieces = shapely.intersection(polygons[is_crossing], region)
    piece_indices, _, covered_areas = measure_intersections(pieces, tree)
    areas[is_crossing] = shapely.area(pieces) - np.bincount(
        piece_indices, covered_areas, len(pieces)
    )
    return areas


def _convert_to_ratios(areas: FloatArray, parcel_areas: FloatArray) -> list[float]:
    """Return each area's share of its parcel, with 0 for digitizing noise."""
    ratios = np.minimum(areas / parcel_areas, 1)
    ratios[(areas < NOISE_AREA_M2) & (ratios < NOISE_RATIO)] = 0
    rounded_ratios: list[float] = ratios.round(RATIO_DECIMALS).tolist()
    return rounded_ratios
