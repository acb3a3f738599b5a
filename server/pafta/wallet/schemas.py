from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import AwareDatetime, Field, model_validator

from pafta.schemas import ApiModel, Identifier
from pafta.wallet.models import ChargeSource, SubscriptionTier

MAX_ENTRY_COUNT = 200
MAX_RECEIPT_LENGTH = 65_536

# The bounds keep the conversion to UTC inside the range of datetime.
Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class ProductId(StrEnum):
    CREDITS_5 = "credits_5"
    CREDITS_20 = "credits_20"
    CREDITS_40 = "credits_40"
    STARTER = "starter"
    PROFESSIONAL = "professional"
    VIP = "vip"


class ChargeEntry(ApiModel):
    id: Identifier
    kind: Literal["charge"]
    source: ChargeSource
    period_end: Timestamp | None = None
    """The period that a subscription charge counts against. Required for that source only."""
    at: Timestamp

    @model_validator(mode="after")
    def check_period_end(self) -> Self:
        if self.source is ChargeSource.SUBSCRIPTION and self.period_end is None:
            raise ValueError("periodEnd is required when source is subscription")
        return self


class PurchaseEntry(ApiModel):
    id: Identifier
    """The store's transaction id."""
    kind: Literal["purchase"]
    product_id: ProductId
    receipt: str = Field(max_length=MAX_RECEIPT_LENGTH)
    at: Timestamp


WalletEntry = Annotated[ChargeEntry | PurchaseEntry, Field(discriminator="kind")]


class WalletSyncRequest(ApiModel):
    entries: list[WalletEntry] = Field(max_length=MAX_ENTRY_COUNT)
    """The oldest entries of the device's queue, in order."""


class WalletPublic(ApiModel):
    free_left: int
    credits: int
    subscription_tier: SubscriptionTier
    """The tier of the latest verified subscription, also after `periodEnd` has passed."""
    period_used: int
    period_end: datetime | None


class WalletSyncResponse(ApiModel):
    wallet: WalletPublic
    acknowledged_ids: list[str]
    """Entries that this or an earlier sync applied to the account."""
    foreign_purchase_ids: list[str]
    """Purchases that belong to another account, or to a deleted one. They are never applied."""
