from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel

from pafta.buyer_requests.models import RequestPurpose, RequestState, RequestTiming
from pafta.schemas import MAX_AREA_M2, MAX_PRICE_TRY, MAX_ROW_ID, SINGLE_LINE_PATTERN, ApiModel

ContactName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=120, pattern=SINGLE_LINE_PATTERN
    ),
]


class BuyerRequestCreate(ApiModel):
    id: UUID
    """Chosen by the device once per form. Sending it again updates that request."""
    listing_id: int | None = Field(default=None, ge=1, le=MAX_ROW_ID)
    """The listing from which the user chose "Request similar"."""
    purpose: RequestPurpose
    budget_min_try: int = Field(ge=0, le=MAX_PRICE_TRY)
    budget_max_try: int = Field(ge=1, le=MAX_PRICE_TRY)
    size_min_m2: int = Field(ge=0, le=MAX_AREA_M2)
    size_max_m2: int = Field(ge=1, le=MAX_AREA_M2)
    timing: RequestTiming
    name: ContactName
    phone: str = Field(pattern=r"^\+90[1-9][0-9]{9}$")

    @field_validator("budget_max_try", "size_max_m2")
    @classmethod
    def check_range(cls, maximum: int, info: ValidationInfo) -> int:
        minimum_name = str(info.field_name).replace("_max_", "_min_")
        if maximum < info.data.get(minimum_name, 0):
            raise ValueError(f"must not be less than {to_camel(minimum_name)}")
        return maximum


class BuyerRequestPublic(BuyerRequestCreate):
    state: RequestState
    created_at: datetime


class BuyerRequestList(ApiModel):
    items: list[BuyerRequestPublic]
