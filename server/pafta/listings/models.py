from datetime import datetime
from enum import StrEnum

from sqlmodel import BigInteger, Field, Index, SQLModel

from pafta.clock import get_current_time


class ListingStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    WITHDRAWN = "withdrawn"


class Listing(SQLModel, table=True):
    __tablename__ = "listings"
    __table_args__ = (
        Index("ix_listings_by_date", "status", "published_at", "id"),
        Index("ix_listings_by_price", "status", "price_try", "id"),
        Index("ix_listings_by_area", "status", "area_m2", "id"),
    )

    id: int = Field(default=None, primary_key=True)
    neighbourhood_id: str
    zoning_type_id: str
    old_parcel_id: str | None = None
    area_m2: float
    price_try: int = Field(sa_type=BigInteger)
    description: str
    status: ListingStatus = ListingStatus.ACTIVE
    published_at: datetime = Field(default_factory=get_current_time)
