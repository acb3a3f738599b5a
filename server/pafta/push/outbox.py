from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect
from sqlmodel import Session, col, func, insert, literal, select, update

from pafta.auth.models import Login
from pafta.clock import get_current_time
from pafta.follows.models import Follow
from pafta.plans.models import Plan, PlanParcel
from pafta.push.models import Alert, PushDevice


def select_followed_hash(plan_id: ColumnElement[Any] | int) -> ScalarSelect[str]:
    """Return the followed parcel's content hash in a plan, or NULL if the plan lacks it."""
    # A subquery always uses the primary key. A join would be planned without statistics on the
    # rows that this transaction inserted.
    return (
        select(PlanParcel.content_hash)
        .where(col(PlanParcel.plan_id) == plan_id, PlanParcel.old_parcel_id == Follow.old_parcel_id)
        .scalar_subquery()
    )


def queue_alerts(session: Session, previous_plan: Plan, plan: Plan) -> int:
    """Queue an alert for each device whose followed parcel differs in plan. Return their count."""
    baseline_hash = select_followed_hash(func.coalesce(Follow.outdated_plan_id, previous_plan.id))
    current_hash = select_followed_hash(plan.id)
    columns: dict[str, Any] = {
        "follow_id": col(Follow.id),
        "device_id": col(PushDevice.id),
        "plan_id": literal(plan.id),
        "has_left_plan": current_hash.is_(None),
        "due_at": literal(get_current_time()),
    }
    alert_rows = (
        select(*columns.values())
        .select_from(Follow)
        .join(Login, col(Login.account_id) == Follow.account_id)
        .join(PushDevice)
        .where(
            # An app release may bundle a version before the server publishes it.
            Follow.plan_version_seen != plan.version,
            baseline_hash.is_distinct_from(current_hash),
        )
        # Without the lock, a concurrent unfollow or sign-out would violate a foreign key.
        .with_for_update(read=True, key_share=True, of=[Follow, PushDevice])
    )
    result = session.exec(
        insert(Alert).from_select(list(columns), alert_rows),
        execution_options={"preserve_rowcount": True},
    )
    session.exec(
        update(Follow)
        .where(col(Follow.outdated_plan_id).is_not(None))
        .values(outdated_plan_id=None)
    )
    return result.rowcount
