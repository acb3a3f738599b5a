import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, case, col, delete, update

from pafta.clock import get_current_time
from pafta.database import build_upsert
from pafta.errors import ApiError, ErrorCode
from pafta.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject_hash: str
    max_count: int
    window: timedelta


def match_counter(limit: RateLimit) -> ColumnElement[bool]:
    return and_(
        RateLimitCounter.subject_hash == limit.subject_hash,
        RateLimitCounter.limit_name == limit.name,
    )


def consume_limit(session: Session, limit: RateLimit) -> None:
    """Count one use atomically, or raise ApiError if the window already has max_count uses."""
    now = get_current_time()
    new_window = {"use_count": 1, "expires_at": now + limit.window}
    insert = build_upsert(session, RateLimitCounter).values(
        subject_hash=limit.subject_hash, limit_name=limit.name, **new_window
    )
    use_count, expires_at = col(RateLimitCounter.use_count), col(RateLimitCounter.expires_at)
    is_expired = expires_at <= now
    upsert = insert.on_conflict_do_update(
        index_elements=["subject_hash", "limit_name"],
        set_={
            "use_count": case((is_expired, 1), else_=use_count + 1),
            "expires_at": case((is_expired, insert.excluded.expires_at), else_=expires_at),
        },
    )
    counter = session.exec(upsert.returning(use_count, expires_at)).one()
    if counter.use_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit {limit.name} of {limit.max_count} is exceeded",
            retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
        )


def refund_limit(session: Session, limit: RateLimit) -> None:
    use_count = col(RateLimitCounter.use_count)
    session.exec(
        update(RateLimitCounter)
        .where(match_counter(limit), use_count > 0)
        .values(use_count=use_count - 1)
    )


def delete_counters(session: Session, subject_hash: str) -> None:
    session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.subject_hash) == subject_hash))
