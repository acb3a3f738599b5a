from typing import Annotated

import typer
from sqlmodel import col, select

from pafta.listings import operator_input, service
from pafta.listings.models import Listing, ListingStatus
from pafta.listings.schemas import ListingCreate
from pafta.operator_support import OperatorContext, exit_with_error, open_operator_context
from pafta.plan_package.reader import PlanPackage, open_package
from pafta.plans.files import get_package_path
from pafta.plans.service import find_latest_plan
from pafta.schemas import MAX_ROW_ID
from pafta.websocket.events import create_listing_event

listings_app = typer.Typer(help="Manage land listings.", no_args_is_help=True)


def format_listing(listing: Listing) -> str:
    return (
        f"{listing.id:>6}  {listing.status:<9}  {listing.published_at:%Y-%m-%d}  "
        f"{listing.price_try:>15,} TRY  {listing.area_m2:>12,.2f} m²  "
        f"{listing.old_parcel_id or listing.neighbourhood_id}  {listing.zoning_type_id}"
    )


def open_published_package(context: OperatorContext) -> PlanPackage:
    plan = find_latest_plan(context.session)
    if plan is None:
        exit_with_error("No plan is published. Run `plan publish` before adding a listing.")
    return open_package(get_package_path(context.settings.plan_directory, plan.sha256))


def commit_listing(context: OperatorContext, listing: Listing) -> None:
    context.session.commit()
    typer.echo(format_listing(listing))
    context.event_bus.publish_event(create_listing_event(listing))


@listings_app.command("add")
def add_listing(
    neighbourhood: Annotated[str, typer.Option(help="Name or id, such as Baklalı.")],
    zoning: Annotated[str, typer.Option(help="Id or Turkish name of the zoning type.")],
    area: Annotated[str, typer.Option(help="In m², such as 3640 or 3.429,93.")],
    price: Annotated[str, typer.Option(help="In TRY, such as 1.500.000.")],
    description: Annotated[str, typer.Option()] = "",
    parcel: Annotated[str | None, typer.Option(help="Old BLOCK/PARCEL, such as 142/7.")] = None,
) -> None:
    """Publish a listing. Its neighbourhood, zoning type and parcel must be in the plan."""
    with open_operator_context() as context, open_published_package(context) as package:
        try:
            neighbourhood_id = operator_input.resolve_neighbourhood_id(package, neighbourhood)
            zoning_type_id = operator_input.resolve_zoning_type_id(package, zoning)
            old_parcel = (
                operator_input.resolve_parcel(package, neighbourhood_id, parcel) if parcel else None
            )
            area_m2 = operator_input.parse_listing_area(area, old_parcel)
            price_try = operator_input.parse_price(price)
        except ValueError as error:
            exit_with_error(str(error))
        fields = ListingCreate(
            neighbourhood_id=neighbourhood_id,
            zoning_type_id=zoning_type_id,
            old_parcel_id=old_parcel.id if old_parcel else None,
            area_m2=area_m2,
            price_try=price_try,
            description=description.strip(),
        )
        commit_listing(context, service.add_listing(context.session, fields))


@listings_app.command("set-status")
def set_listing_status(
    listing_id: Annotated[int, typer.Argument(min=1, max=MAX_ROW_ID)], status: ListingStatus
) -> None:
    """Mark a listing as active, sold or withdrawn."""
    with open_operator_context() as context:
        listing = context.session.get(Listing, listing_id)
        if listing is None:
            exit_with_error(f"Listing {listing_id} does not exist")
        listing.status = status
        commit_listing(context, listing)


@listings_app.command("list")
def list_listings(status: ListingStatus | None = None) -> None:
    """Print the listings, oldest first."""
    statement = select(Listing).order_by(col(Listing.id))
    if status:
        statement = statement.where(Listing.status == status)
    with open_operator_context() as context:
        lines = [format_listing(listing) for listing in context.session.exec(statement)]
    typer.echo("\n".join(lines) or "No listings")
