from typing import Annotated

from fastapi import APIRouter, Query

from pafta.auth.dependencies import LockedAccountDep, LoginDep
from pafta.dependencies import SessionDep
from pafta.follows import service
from pafta.follows.schemas import MAX_FOLLOW_COUNT, FollowList, FollowsUpdate
from pafta.schemas import OldParcelId

router = APIRouter(tags=["follows"])


@router.get("/follows")
def list_follows(login: LoginDep, session: SessionDep) -> FollowList:
    """Return the account's follows, newest first."""
    return service.list_follows(session, login)


@router.put("/follows")
def save_follows(
    body: FollowsUpdate, login: LoginDep, account: LockedAccountDep, session: SessionDep
) -> FollowList:
    """Add or update the given follows, and return all follows of the account."""
    service.save_follows(session, account.id, body.follows)
    session.commit()
    return service.list_follows(session, login)


@router.delete("/follows", status_code=204)
def delete_follows(
    old_parcel_ids: Annotated[
        list[OldParcelId], Query(alias="oldParcelId", max_length=MAX_FOLLOW_COUNT)
    ],
    account: LockedAccountDep,
    session: SessionDep,
) -> None:
    """Stop following the given parcels. A parcel that is not followed is ignored."""
    service.delete_follows(session, account.id, old_parcel_ids)
    session.commit()
