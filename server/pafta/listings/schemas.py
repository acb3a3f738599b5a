from datetime import datetime
from enum import StrEnum

from pydantic import Field

from pafta.listings.models import ListingStatus
from pafta.schemas import MAX_AREA_M2, MAX_PRICE_TRY, MAX_ROW_ID, ApiModel, Identifier, OldParcelId

MAX_DESCRIPTION_LENGTH = 4000


class ListingSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    AREA_ASC = "area_asc"
    AREA_DESC = "area_desc"


class ListingQuery(ApiModel):
    neighbourhood_id: Identifier | None = None
    zoning_type_id: Identifier | None = None
    sort: ListingSort = ListingSort.NEWEST
    cursor: int | None = Field(default=None, ge=1, le=MAX_ROW_ID)
    """`nextCursor` of the previous page."""
    limit: int = Field(default=20, ge=1, le=100)


class ListingCreate(ApiModel):
    neighbourhood_id: Identifier
    zoning_type_id: Identifier
    old_parcel_id: OldParcelId | None = None
    area_m2: float = Field(gt=0, le=MAX_AREA_M2)
    price_try: int = Field(gt=0, le=MAX_PRICE_TRY)
    description: str = Field(max_length=MAX_DESCRIPTION_LENGTH, pattern=r"^[^\x00]*$")


class ListingPublic(ApiModel):
    id: int
    neighbourhood_id: str
    zoning_type_id: str
    old_parcel_id: str | None
    area_m2: float
    price_try: int
    description: str
    status: ListingStatus
    published_at: datetime


class ListingPage(ApiModel):
    items: list[ListingPublic]
    next_cursor: int | None
