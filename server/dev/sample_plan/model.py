"""Features of the generated plan. Those with eq=False compare and hash by identity."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

from dev.sample_plan.showcase import Showcase
from dev.sample_plan.zoning_types import BuildingRights, Zoning

LANGUAGES = ("tr", "en", "ar", "de", "es", "fa", "fr", "ru")

Names = dict[str, str]
"""Text by language code."""


@dataclass(frozen=True)
class Road:
    road_class: Literal["arterial", "collector", "local"]
    width_m: float
    geometry: LineString


@dataclass(frozen=True)
class Bridge:
    names: Names
    style: str
    width_m: float
    has_railway: bool
    geometry: LineString


@dataclass(eq=False)
class Block:
    """Land enclosed by streets. Several zonings divide it into one parcel each."""

    geometry: Polygon
    neighbourhood: str
    zonings: tuple[Zoning, ...]
    density: int
    number: int = 0


@dataclass(eq=False)
class NewParcel:
    geometry: Polygon
    block: Block
    parcel: int
    zoning: Zoning
    rights: BuildingRights
    area_m2: float
    is_article18: bool = False


@dataclass(eq=False)
class OldParcel:
    geometry: BaseGeometry
    neighbourhood: str
    tract_index: int
    """The parcels of a tract, which is land enclosed by farm tracks, share a block number."""
    showcase: Showcase | None = None
    block: int = 0
    parcel: int = 0
    deed_area_m2: float = 0


@dataclass(frozen=True)
class Allocation:
    old_parcel: OldParcel
    new_parcel: NewParcel
    area_m2: float


@dataclass(frozen=True)
class Facility:
    kind: str
    names: Names
    height_m: float | None
    geometry: Point


@dataclass(frozen=True)
class Building:
    storey_count: int
    height_m: float
    geometry: Polygon


@dataclass
class Plan:
    version: str
    published_at: date
    plan_areas: dict[str, BaseGeometry]
    roads: list[Road]
    bridges: list[Bridge]
    old_parcels: list[OldParcel]
    new_parcels: list[NewParcel]
    allocations: list[Allocation]
    facilities: list[Facility]
    buildings: list[Building]
