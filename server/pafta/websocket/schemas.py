from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from pafta.buyer_requests.models import RequestState
from pafta.listings.models import ListingStatus
from pafta.schemas import ApiModel


class ClientMessage(ApiModel):
    """The only message that a client sends on /ws. It adds the account's own events."""

    type: Literal["authenticate"]
    token: str = Field(max_length=2000)


class ReadyMessage(ApiModel):
    """First message on /ws. Earlier events are not replayed, so the client refetches now."""

    type: Literal["ready"] = "ready"


class AuthenticatedMessage(ApiModel):
    type: Literal["authenticated"] = "authenticated"


class ListingChangedMessage(ApiModel):
    type: Literal["listingChanged"] = "listingChanged"
    listing_id: int
    status: ListingStatus


class RequestChangedMessage(ApiModel):
    type: Literal["requestChanged"] = "requestChanged"
    request_id: UUID
    state: RequestState


class PlanPublishedMessage(ApiModel):
    type: Literal["planPublished"] = "planPublished"
    version: str


AnyServerMessage = Annotated[
    ReadyMessage
    | AuthenticatedMessage
    | ListingChangedMessage
    | RequestChangedMessage
    | PlanPublishedMessage,
    Field(discriminator="type"),
]


class ServerMessage(RootModel[AnyServerMessage]):
    """A message that the server sends on /ws."""
