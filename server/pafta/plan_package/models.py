"""Rows of a plan package, as the reader returns them."""

from datetime import date
from typing import Literal

from pydantic import BaseModel, Json

LegalStatus = Literal["posted", "final", "stayed", "annulled", "unknown"]
RegisterCheck = Literal["passed", "failed", "not_run"]
BuildingRight = float | Literal["unrestricted"] | None


class PlanMetadata(BaseModel):
    format_version: int
    name: str
    district: str
    version: str
    published_at: date
    legal_status: LegalStatus
    is_sample: bool
    register_check: RegisterCheck
    checksum: str
    attribution: str | None


class Neighbourhood(BaseModel):
    id: str
    names: Json[dict[str, str]]
    has_blockless_parcels: bool


class ZoningType(BaseModel):
    id: str
    legend_color: str
    category: str
    names: Json[dict[str, str]]


class NewParcel(BaseModel):
    neighbourhood_id: str | None
    block: int | None
    parcel: int | None
    zoning_type: str
    area_m2: float
    far: BuildingRight
    coverage: BuildingRight
    max_height_m: BuildingRight
    storey_count: BuildingRight
    front_setback_m: float | None
    side_setback_m: float | None
    article18: bool
    plan_note: str | None


class Overlap(NewParcel):
    overlap_ratio: float


class Allocation(NewParcel):
    allocated_area_m2: float
    moved_distance_m: int


class OldParcel(BaseModel):
    id: str
    neighbourhood_id: str
    block: int
    parcel: int
    area_m2: float
    area_source: Literal["deed", "computed"]
    article18: bool
    road_ratio: float
    canal_ratio: float
    outside_ratio: float
    canal_distance_m: int | None
    content_hash: str
    label_longitude: float
    label_latitude: float
    overlaps: list[Overlap]
    allocations: list[Allocation]
