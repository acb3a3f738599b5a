from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """A fixed window. It is in the database so that sign-in does not depend on Redis."""

    __tablename__ = "rate_limit_counters"

    subject_hash: str = Field(primary_key=True)
    limit_name: str = Field(primary_key=True)
    use_count: int
    expires_at: datetime
