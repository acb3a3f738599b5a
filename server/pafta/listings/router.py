from typing import Annotated

from fastapi import APIRouter, Path, Query
from fastapi.concurrency import run_in_threadpool

from pafta.dependencies import ServicesDep, SessionDep
from pafta.errors import ApiError, ErrorCode
from pafta.listings import service
from pafta.listings.models import Listing, ListingStatus
from pafta.listings.schemas import ListingPage, ListingPublic, ListingQuery
from pafta.schemas import MAX_ROW_ID

router = APIRouter(tags=["listings"])


@router.get("/listings")
async def list_listings(
    query: Annotated[ListingQuery, Query()], services: ServicesDep
) -> ListingPage:
    """Return one page of active listings. No sign-in is needed."""
    # The busiest route enters the thread pool once. A sync route with a session does so four times.
    return await run_in_threadpool(service.list_active_listings, services.engine, query)


@router.get("/listings/{listingId}")
def get_listing(
    listing_id: Annotated[int, Path(alias="listingId", ge=1, le=MAX_ROW_ID)], session: SessionDep
) -> ListingPublic:
    """Return an active or sold listing. A withdrawn listing is not found."""
    listing = session.get(Listing, listing_id)
    if listing is None or listing.status is ListingStatus.WITHDRAWN:
        raise ApiError(ErrorCode.NOT_FOUND, f"Listing {listing_id} does not exist")
    return ListingPublic.model_validate(listing)
