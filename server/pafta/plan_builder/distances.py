"""Distances from the land that an old parcel's owners hold under the plan."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
import shapely

from pafta.plan_builder.geometry import FloatArray, GeometryArray, copy_geometries
from pafta.plan_builder.plan import Plan


class NearestFacility(NamedTuple):
    old_index: int
    facility_index: int
    distance_m: int


@dataclass(frozen=True)
class Distances:
    canal_distances_m: Sequence[int | None]  # for each old parcel
    moved_distances_m: list[int]  # for each allocation
    nearest_facilities: list[NearestFacility]


def measure_distances(plan: Plan) -> Distances:
    """Measure from the largest allocation's new parcel, or else from the old parcel."""
    polygons = plan.old_parcels.metric_geometries.copy()
    points = plan.old_parcels.metric_label_points.copy()
    for old_index, new_index, _ in sorted(plan.allocations, key=lambda row: row.area_m2):
        polygons[old_index] = plan.new_parcels.metric_geometries[new_index]
        points[old_index] = plan.new_parcels.metric_label_points[new_index]
    return Distances(
        canal_distances_m=_measure_canal_distances(plan, polygons),
        moved_distances_m=_measure_moved_distances(plan),
        nearest_facilities=_find_nearest_facilities(plan, points),
    )


def _measure_canal_distances(plan: Plan, polygons: GeometryArray) -> Sequence[int | None]:
    if not plan.canal:
        return [None] * len(polygons)
    water, _ = copy_geometries(plan.canal.metric_geometries)
    # Unlike distance, shortest_line uses the index of a prepared geometry.
    shapely.prepare(water)
    distances = shapely.length(shapely.shortest_line(water, polygons))
    return _round_to_metres(np.where(shapely.intersects(water, polygons), 0, distances))


def _measure_moved_distances(plan: Plan) -> list[int]:
    overlapping_pairs = {
        (overlap.old_index, overlap.new_index) for overlap in plan.overlay.overlaps
    }
    distances = shapely.distance(
        plan.old_parcels.metric_label_points[[row.old_index for row in plan.allocations]],
        plan.new_parcels.metric_label_points[[row.new_index for row in plan.allocations]],
    )
    is_overlapping = [
        (row.old_index, row.new_index) in overlapping_pairs for row in plan.allocations
    ]
    return _round_to_metres(np.where(is_overlapping, 0, distances))


def _find_nearest_facilities(plan: Plan, points: GeometryArray) -> list[NearestFacility]:
    kinds = np.array([record.kind for record in plan.facilities.records])
    nearest_facilities: list[NearestFacility] = []
    for kind in np.unique(kinds):
        facility_indices = np.flatnonzero(kinds == kind)
        tree = shapely.STRtree(plan.facilities.metric_geometries[facility_indices])
        (old_indices, tree_indices), distances = tree.query_nearest(
            points, return_distance=True, all_matches=False
        )
        nearest_facilities += map(
            NearestFacility,
            old_indices.tolist(),
            facility_indices[tree_indices].tolist(),
            _round_to_metres(distances),
        )
    return sorted(nearest_facilities)


def _round_to_metres(distances: FloatArray) -> list[int]:
    return [round(distance) for distance in distances.tolist()]
