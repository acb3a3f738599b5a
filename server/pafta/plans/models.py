from datetime import date

from sqlmodel import JSON, Field, SQLModel


class Plan(SQLModel, table=True):
    """A published plan package. Ids ascend in the order of publication."""

    __tablename__ = "plans"

    id: int = Field(default=None, primary_key=True)
    version: str = Field(unique=True)
    format_version: int
    published_at: date
    legal_status: str
    is_sample: bool
    size_bytes: int
    sha256: str = Field(unique=True)
    # Names by neighbourhood id and language. Neighbourhoods of earlier versions are included, so
    # that an alert can name a parcel whose neighbourhood left the plan.
    neighbourhood_names: dict[str, dict[str, str]] = Field(sa_type=JSON)


class PlanParcel(SQLModel, table=True):
    """An old parcel's content hash in one plan version."""

    __tablename__ = "plan_parcels"

    plan_id: int = Field(primary_key=True, foreign_key="plans.id", ondelete="CASCADE")
    old_parcel_id: str = Field(primary_key=True)
    content_hash: str
