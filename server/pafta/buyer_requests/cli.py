from typing import Annotated

import typer
from sqlmodel import col, select

from pafta.auth.models import Account
from pafta.buyer_requests.models import BuyerRequest, RequestState
from pafta.operator_support import exit_with_error, open_operator_context
from pafta.schemas import MAX_ROW_ID
from pafta.websocket.events import create_request_event

requests_app = typer.Typer(help="Read and update buyer requests.", no_args_is_help=True)


def format_request(request: BuyerRequest, email: str) -> str:
    listing_note = f", similar to listing {request.listing_id}" if request.listing_id else ""
    return (
        f"{request.number:>6}  {request.state:<9}  {request.created_at:%Y-%m-%d %H:%M} UTC  "
        f"{request.phone}  {email}  {request.name}\n"
        f"        {request.purpose}, {request.timing}, "
        f"{request.budget_min_try:,} to {request.budget_max_try:,} TRY, "
        f"{request.size_min_m2:,} to {request.size_max_m2:,} m²{listing_note}"
    )


@requests_app.command("list")
def list_requests(state: RequestState | None = None) -> None:
    """Print the buyer requests, oldest first."""
    statement = select(BuyerRequest, Account.email).join(Account).order_by(col(BuyerRequest.number))
    if state:
        statement = statement.where(BuyerRequest.state == state)
    with open_operator_context() as context:
        lines = [format_request(*row) for row in context.session.exec(statement)]
    typer.echo("\n".join(lines) or "No requests")


@requests_app.command("set-state")
def set_request_state(
    number: Annotated[int, typer.Argument(min=1, max=MAX_ROW_ID)], state: RequestState
) -> None:
    """Mark a request as submitted, seen or closed. The buyer sees the state in the app."""
    with open_operator_context() as context:
        request = context.session.get(BuyerRequest, number)
        if request is None:
            exit_with_error(f"Request {number} does not exist")
        request.state = state
        context.session.commit()
        typer.echo(f"Request {number} is {state}")
        context.event_bus.publish_event(create_request_event(request))
