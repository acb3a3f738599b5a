"""Illustrative buildings: one rectangle on each buildable parcel, within its rights."""

import math
from random import Random

from dev.sample_plan.facilities import FACILITY_TYPES
from dev.sample_plan.geometry import Rectangle, fit_rectangle
from dev.sample_plan.model import Building, NewParcel
from dev.sample_plan.zoning_types import Zoning

STOREY_HEIGHT_M = 3
PLINTH_HEIGHT_M = 0.5
HALL_STOREY_HEIGHT_M = 6
MIN_WIDTH_M = 7
OUTSKIRTS_VACANCY_RATIO = 0.55


def create_building(parcel: NewParcel) -> Building | None:
    """Return None for a facility, and for an unbuildable, too narrow or vacant parcel."""
    rights = parcel.rights
    if parcel.zoning in FACILITY_TYPES or not (
        rights.far and rights.coverage and rights.front_setback_m
    ):
        return None
    # The front setback is never the smaller one, so applying it to every edge satisfies both.
    envelope = parcel.geometry.buffer(-rights.front_setback_m, join_style="mitre")
    if envelope.area < MIN_WIDTH_M**2:
        return None
    random = Random(round(parcel.area_m2 * 100))
    is_outskirts = parcel.block.density == 0 and parcel.zoning is Zoning.RESIDENTIAL
    if is_outskirts and random.random() < OUTSKIRTS_VACANCY_RATIO:
        return None
    storey_count, height_m = choose_height(parcel, random)
    max_footprint_area = parcel.geometry.area * min(rights.coverage, rights.far / storey_count)
    bounds, center = fit_rectangle(envelope), envelope.centroid
    scale = min(
        0.98,
        math.sqrt(random.uniform(0.8, 0.98) * max_footprint_area / (bounds.length * bounds.width)),
    )
    while bounds.width * scale >= MIN_WIDTH_M:
        footprint = Rectangle(
            center, bounds.angle, bounds.length * scale, bounds.width * scale
        ).to_polygon()
        if envelope.contains(footprint):
            return Building(storey_count, height_m, footprint)
        scale *= 0.88
    return None


def choose_height(parcel: NewParcel, random: Random) -> tuple[int, float]:
    """Return storey_count and height_m."""
    if parcel.zoning.category == "industrial":
        storey_count = random.choice((1, 2, 2))
        return storey_count, storey_count * HALL_STOREY_HEIGHT_M + PLINTH_HEIGHT_M
    max_storey_count = parcel.rights.storey_count or int(
        float(parcel.rights.max_height_m or 0) // STOREY_HEIGHT_M
    )
    storey_count = max(2, max_storey_count - random.choice((0, 0, 1)))
    return storey_count, storey_count * STOREY_HEIGHT_M + PLINTH_HEIGHT_M
