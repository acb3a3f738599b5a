"""Finds or inserts the old parcel that plays each showcase role."""

from collections.abc import Callable, Iterator

import shapely
from shapely import Point
from shapely.geometry.base import BaseGeometry

from dev.sample_plan.geometry import get_polygons
from dev.sample_plan.model import NewParcel, OldParcel
from dev.sample_plan.neighbourhoods import find_showcase_site
from dev.sample_plan.old_parcels import MIN_AREA_M2
from dev.sample_plan.showcase import Showcase


class ShowcaseEditor:
    """Edits old_parcels in place; new_parcels must not change during its lifetime."""

    def __init__(self, old_parcels: list[OldParcel], new_parcels: list[NewParcel]) -> None:
        self.old_parcels = old_parcels
        self.new_parcels = new_parcels
        self.new_parcel_tree = shapely.STRtree([parcel.geometry for parcel in new_parcels])

    def find_overlaps(self, geometry: BaseGeometry) -> list[NewParcel]:
        """Return the new parcels that cover more than 0.5 m2 of geometry, largest overlap first."""
        parcels = [self.new_parcels[index] for index in self.new_parcel_tree.query(geometry)]
        areas = {parcel: (parcel.geometry & geometry).area for parcel in parcels}
        return sorted(
            (parcel for parcel in parcels if areas[parcel] > 0.5), key=lambda parcel: -areas[parcel]
        )

    def iterate_new_parcels(self, showcase: Showcase) -> Iterator[NewParcel]:
        """Yield the neighbourhood's new parcels by distance from its showcase site."""
        parcels = [
            parcel
            for parcel in self.new_parcels
            if parcel.block.neighbourhood == showcase.neighbourhood
        ]
        distances = shapely.distance(
            find_showcase_site(showcase.neighbourhood), [parcel.geometry for parcel in parcels]
        )
        return (parcels[index] for index in distances.argsort(kind="stable"))

    def select(
        self,
        showcase: Showcase,
        predicate: Callable[[BaseGeometry], bool],
        origin: Point | None = None,
    ) -> OldParcel:
        """Mark the neighbourhood's nearest unmarked parcel that satisfies predicate."""
        origin = origin or find_showcase_site(showcase.neighbourhood)
        candidates = [
            parcel
            for parcel in self.old_parcels
            if parcel.neighbourhood == showcase.neighbourhood and not parcel.showcase
        ]
        for parcel in sorted(candidates, key=lambda parcel: parcel.geometry.distance(origin)):
            if predicate(parcel.geometry):
                parcel.showcase = showcase
                return parcel
        raise ValueError(f"No old parcel satisfies the predicate of showcase={showcase.name}")

    def insert(self, showcase: Showcase, polygon: BaseGeometry) -> OldParcel:
        """Cut polygon out of the parcels under it and add it as the showcase parcel."""
        is_covered = shapely.intersects(polygon, [parcel.geometry for parcel in self.old_parcels])
        covered = [self.old_parcels[index] for index in is_covered.nonzero()[0]]
        for parcel in covered:
            index = self.old_parcels.index(parcel)
            self.old_parcels[index : index + 1] = [
                OldParcel(part, parcel.neighbourhood, parcel.tract_index)
                for part in get_polygons(parcel.geometry - polygon, MIN_AREA_M2)
            ]
        host = max(covered, key=lambda parcel: (parcel.geometry & polygon).area)
        inserted = OldParcel(polygon, showcase.neighbourhood, host.tract_index, showcase)
        self.old_parcels.append(inserted)
        return inserted
