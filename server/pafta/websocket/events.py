from uuid import UUID

from pydantic import BaseModel

from pafta.buyer_requests.models import BuyerRequest
from pafta.listings.models import Listing
from pafta.plans.models import Plan
from pafta.websocket.schemas import (
    AnyServerMessage,
    ListingChangedMessage,
    PlanPublishedMessage,
    RequestChangedMessage,
)


class Event(BaseModel):
    """A message for the sockets of one account, or for all sockets if account_id is None."""

    message: AnyServerMessage
    account_id: UUID | None = None


def create_listing_event(listing: Listing) -> Event:
    return Event(message=ListingChangedMessage(listing_id=listing.id, status=listing.status))


def create_request_event(request: BuyerRequest) -> Event:
    message = RequestChangedMessage(request_id=request.id, state=request.state)
    return Event(message=message, account_id=request.account_id)


def create_plan_event(plan: Plan) -> Event:
    return Event(message=PlanPublishedMessage(version=plan.version))
