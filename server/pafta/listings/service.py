from functools import cache
from typing import Any

from sqlalchemy import Engine, Select, bindparam
from sqlmodel import Session, select, tuple_

from pafta.listings.models import Listing, ListingStatus
from pafta.listings.schemas import ListingCreate, ListingPage, ListingQuery, ListingSort

LISTING_TABLE = Listing.metadata.tables[Listing.__tablename__]
FILTER_NAMES = {"neighbourhood_id", "zoning_type_id"}
# Field name and whether the order is descending. The id breaks ties in the same direction.
SORT_KEYS = {
    ListingSort.NEWEST: ("published_at", True),
    ListingSort.PRICE_ASC: ("price_try", False),
    ListingSort.PRICE_DESC: ("price_try", True),
    ListingSort.AREA_ASC: ("area_m2", False),
    ListingSort.AREA_DESC: ("area_m2", True),
}


@cache
def build_page_statement(
    sort: ListingSort, filter_names: tuple[str, ...], has_cursor: bool
) -> Select[Any]:
    """Return a keyset query, so that a change between two pages repeats or skips no row.

    It is cached and selects plain columns, because building the statement and the ORM objects
    for each request costs more than running it.
    """
    field_name, is_descending = SORT_KEYS[sort]
    columns = LISTING_TABLE.columns
    sort_columns = (columns[field_name], columns.id)
    statement = (
        LISTING_TABLE.select()
        .where(columns.status == ListingStatus.ACTIVE)
        .where(*(columns[name] == bindparam(name) for name in filter_names))
        .order_by(*(column.desc() if is_descending else column for column in sort_columns))
        .limit(bindparam("row_count"))
    )
    if not has_cursor:
        return statement
    last_row = LISTING_TABLE.alias().columns
    last_value = select(last_row[field_name]).where(last_row.id == bindparam("cursor"))
    key, last_key = tuple_(*sort_columns), tuple_(last_value.scalar_subquery(), bindparam("cursor"))
    return statement.where(key < last_key if is_descending else key > last_key)


def list_active_listings(engine: Engine, query: ListingQuery) -> ListingPage:
    filters = query.model_dump(include=FILTER_NAMES, exclude_none=True, by_alias=False)
    statement = build_page_statement(query.sort, tuple(filters), query.cursor is not None)
    parameters = {**filters, "cursor": query.cursor, "row_count": query.limit + 1}
    with engine.connect() as connection:
        rows = connection.execute(statement, parameters).all()
    items = [row._asdict() for row in rows[: query.limit]]
    next_cursor = items[-1]["id"] if len(rows) > query.limit else None
    return ListingPage.model_validate({"items": items, "next_cursor": next_cursor})


def add_listing(session: Session, fields: ListingCreate) -> Listing:
    listing = Listing(**fields.model_dump(by_alias=False))
    session.add(listing)
    return listing
