"""Finds sources whose overlay would give shares that cannot be right."""

from collections import defaultdict

import shapely

from pafta.plan_builder.overlay import NOISE_AREA_M2
from pafta.plan_builder.plan import Plan
from pafta.plan_builder.problems import Location, ProblemLog

MAX_EXCESS_RATIO = 0.01


def check_overlay(plan: Plan, log: ProblemLog) -> None:
    _check_stacked_new_parcels(plan, log)
    _check_share_totals(plan, log)
    if not plan.overlay.overlaps:
        location = Location(str(plan.manifest.new_parcels.path))
        log.add_warning(location, "no new parcel overlaps an old parcel; check both layers' crs")


def _check_stacked_new_parcels(plan: Plan, log: ProblemLog) -> None:
    """Log each new parcel whose label point lies inside another new parcel."""
    parcels = plan.new_parcels
    tree = shapely.STRtree(parcels.metric_label_points)
    outer_indices, inner_indices = tree.query(parcels.metric_geometries, predicate="contains")
    for outer, inner in zip(outer_indices.tolist(), inner_indices.tolist(), strict=True):
        if outer != inner and parcels.areas_m2[inner] >= NOISE_AREA_M2:
            log.add_error(parcels.locations[inner], f"polygon overlaps {parcels.locations[outer]}")


def _check_share_totals(plan: Plan, log: ProblemLog) -> None:
    overlaps_by_old_index = defaultdict(list)
    for overlap in plan.overlay.overlaps:
        overlaps_by_old_index[overlap.old_index].append(overlap)
    for old_index, overlaps in overlaps_by_old_index.items():
        excess_ratio = sum(overlap.ratio for overlap in overlaps) - 1
        excess_m2 = excess_ratio * plan.old_parcels.areas_m2[old_index]
        if excess_ratio > MAX_EXCESS_RATIO and excess_m2 >= NOISE_AREA_M2:
            for overlap in overlaps:
                log.add_error(
                    plan.new_parcels.locations[overlap.new_index],
                    f"polygons overlap each other, and cover {1 + excess_ratio:.0%} of old parcel "
                    f"{plan.old_parcels.records[old_index].number}",
                )
