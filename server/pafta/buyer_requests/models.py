from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel, UniqueConstraint

from pafta.clock import get_current_time


class RequestPurpose(StrEnum):
    BUILD = "build"
    INVEST = "invest"
    OTHER = "other"


class RequestTiming(StrEnum):
    NOW = "now"
    WITHIN_3_MONTHS = "within_3_months"
    WITHIN_6_MONTHS = "within_6_months"
    LATER = "later"


class RequestState(StrEnum):
    SUBMITTED = "submitted"
    SEEN = "seen"
    CLOSED = "closed"


class BuyerRequest(SQLModel, table=True):
    """The device chooses id, which is unique per account. Operators use the short number."""

    __tablename__ = "buyer_requests"
    __table_args__ = (UniqueConstraint("account_id", "id"),)

    number: int = Field(default=None, primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    id: UUID
    listing_id: int | None = Field(foreign_key="listings.id", ondelete="SET NULL")
    purpose: RequestPurpose
    budget_min_try: int = Field(sa_type=BigInteger)
    budget_max_try: int = Field(sa_type=BigInteger)
    size_min_m2: int
    size_max_m2: int
    timing: RequestTiming
    name: str
    phone: str
    state: RequestState = RequestState.SUBMITTED
    created_at: datetime = Field(default_factory=get_current_time)
