"""The Article 18 distribution table."""

import numpy as np
import shapely

from dev.sample_plan.model import Allocation, NewParcel, OldParcel
from dev.sample_plan.neighbourhoods import ARTICLE18_NEIGHBOURHOODS
from dev.sample_plan.zoning_types import Zoning

DEDUCTION_RATIO = 0.45
MIN_SHARE_M2 = 100
RURAL_ZONINGS = {Zoning.AFFORESTATION, Zoning.FOREST, Zoning.AGRICULTURAL}


def compute_entitlement(parcel: OldParcel) -> float:
    return round(parcel.deed_area_m2 * (1 - DEDUCTION_RATIO), 2)


def mark_article18_parcels(old_parcels: list[OldParcel], new_parcels: list[NewParcel]) -> None:
    """Mark the urban land that lies wholly on the cadastre of the Article 18 neighbourhoods."""
    other_cadastre = shapely.STRtree(
        [
            parcel.geometry
            for parcel in old_parcels
            if parcel.neighbourhood not in ARTICLE18_NEIGHBOURHOODS
        ]
    )
    for parcel in new_parcels:
        parcel.is_article18 = (
            parcel.block.neighbourhood in ARTICLE18_NEIGHBOURHOODS
            and parcel.zoning not in RURAL_ZONINGS
            and not other_cadastre.query(parcel.geometry, predicate="intersects").size
        )


def create_allocations(
    old_parcels: list[OldParcel], new_parcels: list[NewParcel], reserved: list[Allocation]
) -> list[Allocation]:
    """Give each owner the nearest private land that is still free, around the reserved shares.

    Owners whose ground stays private choose first, so those under parks and roads move further.
    """
    regulated = [parcel for parcel in new_parcels if parcel.is_article18]
    targets = [parcel for parcel in regulated if parcel.zoning.is_private]
    centers = shapely.get_coordinates([parcel.geometry.centroid for parcel in targets])
    free_areas = np.array([parcel.area_m2 for parcel in targets])
    for allocation in reserved:
        free_areas[targets.index(allocation.new_parcel)] -= allocation.area_m2

    regulated_tree = shapely.STRtree([parcel.geometry for parcel in regulated])
    target_tree = shapely.STRtree([parcel.geometry for parcel in targets])
    owners = [
        parcel
        for parcel in old_parcels
        if not parcel.showcase
        and parcel.neighbourhood in ARTICLE18_NEIGHBOURHOODS
        and regulated_tree.query(parcel.geometry, predicate="intersects").size
    ]
    owners.sort(key=lambda parcel: not target_tree.query(parcel.geometry, "intersects").size)

    allocations = []
    for owner in owners:
        remaining_area = compute_entitlement(owner)
        center = owner.geometry.centroid
        distances = (centers[:, 0] - center.x) ** 2 + (centers[:, 1] - center.y) ** 2
        while remaining_area > 0:
            # A share is the whole remainder, or leaves a remainder that is worth a share.
            is_usable = (free_areas >= remaining_area) | (
                (free_areas >= MIN_SHARE_M2) & (free_areas <= remaining_area - MIN_SHARE_M2)
            )
            if not is_usable.any():
                raise ValueError(f"No free land for remaining_area={remaining_area} m2")
            index = int(np.where(is_usable, distances, np.inf).argmin())
            area = round(min(remaining_area, float(free_areas[index])), 2)
            allocations.append(Allocation(owner, targets[index], area))
            free_areas[index] -= area
            remaining_area = round(remaining_area - area, 2)
    return allocations
