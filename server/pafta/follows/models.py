from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel, UniqueConstraint

from pafta.clock import get_current_time


class Follow(SQLModel, table=True):
    __tablename__ = "follows"
    __table_args__ = (UniqueConstraint("account_id", "old_parcel_id"),)

    id: int = Field(default=None, primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    old_parcel_id: str
    plan_version_seen: str
    # Set if the user followed from an outdated plan. The next publication is then compared with
    # that plan instead of the previous one, so that it reports the changes that the user skipped.
    outdated_plan_id: int | None = Field(foreign_key="plans.id", ondelete="SET NULL")
    created_at: datetime = Field(default_factory=get_current_time)
