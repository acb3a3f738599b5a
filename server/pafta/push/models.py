from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, SQLModel, UniqueConstraint

from pafta.i18n import Language


class PushDevice(SQLModel, table=True):
    """The push token of one signed-in device. Signing out deletes it."""

    __tablename__ = "push_devices"

    id: int = Field(default=None, primary_key=True)
    login_id: UUID = Field(foreign_key="logins.id", ondelete="CASCADE", unique=True)
    token: str = Field(unique=True)
    language: Language


class AlertState(StrEnum):
    PENDING = "pending"
    AWAITING_RECEIPT = "awaiting_receipt"
    DELIVERED = "delivered"
    RECEIPT_EXPIRED = "receipt_expired"
    FAILED = "failed"


class Alert(SQLModel, table=True):
    """The outbox: one row for each plan version, followed parcel and device."""

    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("follow_id", "device_id", "plan_id"),
        Index("ix_alerts_due", "state", "due_at"),
    )

    id: int = Field(default=None, primary_key=True)
    follow_id: int = Field(foreign_key="follows.id", ondelete="CASCADE")
    device_id: int = Field(foreign_key="push_devices.id", ondelete="CASCADE", index=True)
    plan_id: int = Field(foreign_key="plans.id", ondelete="CASCADE")
    has_left_plan: bool
    state: AlertState = AlertState.PENDING
    # When to send a pending alert, or to fetch the receipt of a sent one.
    due_at: datetime
    failure_count: int = 0
    sent_to_token: str | None = None
    ticket_id: str | None = None
    sent_at: datetime | None = None
