from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

FREE_QUERY_COUNT = 3


class SubscriptionTier(StrEnum):
    NONE = "none"
    STARTER = "starter"
    PROFESSIONAL = "professional"
    VIP = "vip"


class ChargeSource(StrEnum):
    FREE = "free"
    CREDIT = "credit"
    SUBSCRIPTION = "subscription"


class Wallet(SQLModel, table=True):
    __tablename__ = "wallets"

    account_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    free_left: int = FREE_QUERY_COUNT
    credits: int = 0
    subscription_tier: SubscriptionTier = SubscriptionTier.NONE
    period_end: datetime | None = None
    subscribed_at: datetime | None = None


class Charge(SQLModel, table=True):
    """An applied charge. It does not record which parcel was queried."""

    __tablename__ = "charges"

    account_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    id: str = Field(primary_key=True)
    source: ChargeSource
    period_end: datetime | None
    charged_at: datetime


class Purchase(SQLModel, table=True):
    """An applied purchase. Its id outlives the account, so that a receipt cannot be replayed."""

    __tablename__ = "purchases"

    transaction_id: str = Field(primary_key=True)
    account_id: UUID | None = Field(foreign_key="accounts.id", ondelete="SET NULL", index=True)
