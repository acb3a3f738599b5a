from datetime import datetime

from pydantic import Field

from pafta.schemas import ApiModel, Identifier, OldParcelId

MAX_FOLLOW_COUNT = 1000


class FollowUpdate(ApiModel):
    old_parcel_id: OldParcelId
    plan_version_seen: Identifier
    """The plan version on the device. Send the follow again after applying a package."""


class FollowsUpdate(ApiModel):
    follows: list[FollowUpdate] = Field(max_length=MAX_FOLLOW_COUNT)


class FollowPublic(ApiModel):
    old_parcel_id: str
    plan_version_seen: str
    created_at: datetime
    pushed_plan_versions: list[str]
    """Plan versions, oldest first, whose change to this parcel the server has pushed or queued
    for the calling device. The device raises no local notification for those changes."""


class FollowList(ApiModel):
    items: list[FollowPublic]
