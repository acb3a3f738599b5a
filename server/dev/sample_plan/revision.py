"""The second version of the plan: three known changes, for update and alert tests."""

from collections import defaultdict
from dataclasses import replace
from datetime import date

from dev.sample_plan.model import NewParcel, Plan
from dev.sample_plan.showcase import Showcase
from dev.sample_plan.showcase_parcels import find_showcase_parcel


def revise_plan(plan: Plan) -> None:
    plan.version, plan.published_at = "2027.02.1", date(2027, 2, 8)
    raise_floor_area_ratio(plan)
    move_allocation(plan)
    plan.old_parcels.remove(find_showcase_parcel(plan.old_parcels, Showcase.REMOVED))


def raise_floor_area_ratio(plan: Plan) -> None:
    center = find_showcase_parcel(plan.old_parcels, Showcase.RESIDENTIAL).geometry.centroid
    parcel = next(parcel for parcel in plan.new_parcels if parcel.geometry.contains(center))
    parcel.rights = replace(parcel.rights, far=1.5)


def move_allocation(plan: Plan) -> None:
    """Move the in-place allocation to the nearest parcel elsewhere that has room for it."""
    allocation = next(
        item for item in plan.allocations if item.old_parcel.showcase is Showcase.IN_PLACE
    )
    allocated_areas: dict[NewParcel, float] = defaultdict(float)
    for item in plan.allocations:
        allocated_areas[item.new_parcel] += item.area_m2
    ground = allocation.old_parcel.geometry
    candidates = [
        parcel
        for parcel in plan.new_parcels
        if parcel.is_article18
        and parcel.zoning.is_private
        and parcel.area_m2 - allocated_areas[parcel] >= allocation.area_m2
        and parcel.geometry.disjoint(ground)
    ]
    target = min(candidates, key=lambda parcel: parcel.geometry.distance(ground))
    plan.allocations[plan.allocations.index(allocation)] = replace(allocation, new_parcel=target)
