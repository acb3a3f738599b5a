from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select, tuple_

from pafta.listings.models import Listing, ListingStatus
from pafta.listings.schemas import ListingCreate, ListingPage, ListingQuery, ListingSort

# Field name and whether the order is descending. The id breaks ties in the same direction.
SORT_KEYS = {
    ListingSort.NEWEST: ("published_at", True),
    ListingSort.PRICE_ASC: ("price_try", False),
    ListingSort.PRICE_DESC: ("price_try", True),
    ListingSort.AREA_ASC: ("area_m2", False),
    ListingSort.AREA_DESC: ("area_m2", True),
}


def list_active_listings(session: Session, query: ListingQuery) -> ListingPage:
    """Return one page by keyset, so that a change between two pages repeats or skips no row."""
    field_name, is_descending = SORT_KEYS[query.sort]
    sort_columns = (getattr(Listing, field_name), col(Listing.id))
    statement = (
        select(Listing)
        .where(Listing.status == ListingStatus.ACTIVE)
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(query.limit + 1)
    )
    if query.neighbourhood_id:
        statement = statement.where(Listing.neighbourhood_id == query.neighbourhood_id)
    if query.zoning_type_id:
        statement = statement.where(Listing.zoning_type_id == query.zoning_type_id)
    if query.cursor:
        last_listing = aliased(Listing)
        last_value = select(getattr(last_listing, field_name)).where(
            last_listing.id == query.cursor
        )
        key, last_key = tuple_(*sort_columns), tuple_(last_value.scalar_subquery(), query.cursor)
        statement = statement.where(key < last_key if is_descending else key > last_key)

    rows = session.exec(statement).all()
    items = rows[: query.limit]
    next_cursor = items[-1].id if len(rows) > query.limit else None
    return ListingPage.model_validate({"items": items, "next_cursor": next_cursor})


def add_listing(session: Session, fields: ListingCreate) -> Listing:
    listing = Listing(**fields.model_dump(by_alias=False))
    session.add(listing)
    return listing
