from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, select

from pafta.auth.models import Login
from pafta.errors import ApiError, ErrorCode
from pafta.follows.models import Follow
from pafta.follows.schemas import MAX_FOLLOW_COUNT, FollowList, FollowPublic, FollowUpdate
from pafta.plans.models import Plan
from pafta.push.models import Alert, AlertState, PushDevice


def load_follows(session: Session, account_id: UUID) -> Sequence[Follow]:
    return session.exec(
        select(Follow).where(Follow.account_id == account_id).order_by(col(Follow.id).desc())
    ).all()


def list_follows(session: Session, login: Login) -> FollowList:
    pushed_alerts = session.exec(
        select(Alert.follow_id, Plan.version)
        .join(Plan)
        .join(PushDevice, col(PushDevice.id) == Alert.device_id)
        .where(PushDevice.login_id == login.id, Alert.state != AlertState.FAILED)
        .order_by(col(Plan.id))
    )
    pushed_versions: defaultdict[int, list[str]] = defaultdict(list)
    for follow_id, version in pushed_alerts:
        pushed_versions[follow_id].append(version)
    return FollowList(
        items=[
            FollowPublic(
                old_parcel_id=follow.old_parcel_id,
                plan_version_seen=follow.plan_version_seen,
                created_at=follow.created_at,
                pushed_plan_versions=pushed_versions[follow.id],
            )
            for follow in load_follows(session, login.account_id)
        ]
    )


def save_follows(session: Session, account_id: UUID, updates: list[FollowUpdate]) -> None:
    """Add or update the follows, and keep the account's others. The account must be locked."""
    plan_ids = dict(session.exec(select(Plan.version, Plan.id)).all())
    latest_plan_id = max(plan_ids.values(), default=None)
    follows = {follow.old_parcel_id: follow for follow in load_follows(session, account_id)}
    for update in updates:
        seen_plan_id = plan_ids.get(update.plan_version_seen)
        follow = follows.get(update.old_parcel_id)
        if follow is None:
            follows[update.old_parcel_id] = Follow(
                account_id=account_id,
                old_parcel_id=update.old_parcel_id,
                plan_version_seen=update.plan_version_seen,
                outdated_plan_id=None if seen_plan_id == latest_plan_id else seen_plan_id,
            )
            continue
        follow.plan_version_seen = update.plan_version_seen
        if follow.outdated_plan_id and seen_plan_id:
            follow.outdated_plan_id = max(follow.outdated_plan_id, seen_plan_id)
    if len(follows) > MAX_FOLLOW_COUNT:
        message = f"An account may follow at most {MAX_FOLLOW_COUNT} parcels"
        raise ApiError(ErrorCode.LIMIT_REACHED, message)
    session.add_all(follows.values())


def delete_follows(session: Session, account_id: UUID, old_parcel_ids: list[str]) -> None:
    session.exec(
        delete(Follow).where(
            col(Follow.account_id) == account_id, col(Follow.old_parcel_id).in_(old_parcel_ids)
        )
    )
