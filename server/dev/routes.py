"""The /dev routes, with which tests and developers act as the mail reader and the operator."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from sqlmodel import Session, select

from dev.mailbox import Mail, Mailbox
from dev.sample_plan.cache import ensure_package
from dev.sample_plan.variants import Variant
from pafta.auth.schemas import Email
from pafta.auth.service import create_login, encode_token
from pafta.buyer_requests.models import BuyerRequest, RequestState
from pafta.dependencies import ServicesDep, SessionDep
from pafta.errors import ApiError, ErrorCode
from pafta.listings.models import Listing, ListingStatus
from pafta.listings.schemas import ListingCreate, ListingPublic
from pafta.listings.service import add_listing
from pafta.plan_package.reader import PackageError
from pafta.plans.publishing import PublishError, publish_package
from pafta.push.client import PushMessage
from pafta.schemas import ApiModel
from pafta.websocket.events import create_listing_event, create_plan_event, create_request_event

router = APIRouter(prefix="/dev")


@dataclass(frozen=True)
class DevTools:
    mailbox: Mailbox
    list_push_messages: Callable[[Session], list[PushMessage]]
    request_dispatch: Callable[[], None]


def get_dev_tools(request: Request) -> DevTools:
    tools: DevTools = request.app.state.dev_tools
    return tools


DevToolsDep = Annotated[DevTools, Depends(get_dev_tools)]


class PublishRequest(ApiModel):
    variant: Variant = Variant.SAMPLE_V2
    path: Path | None = None
    """A package file to publish instead of a sample variant."""


@router.get("/mail")
def get_last_mail(email: Email, tools: DevToolsDep) -> Mail:
    mail = tools.mailbox.find_last_mail(email)
    if mail is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No mail was sent to {email}")
    return mail


@router.get("/pushes")
def list_pushes(
    session: SessionDep, tools: DevToolsDep, token: str | None = None
) -> list[PushMessage]:
    return [message for message in tools.list_push_messages(session) if token in (None, message.to)]


@router.post("/sign-in")
def issue_token(
    email: Annotated[Email, Body(embed=True)], session: SessionDep, services: ServicesDep
) -> dict[str, object]:
    login = create_login(session, email)
    session.commit()
    token = encode_token(services.settings, login)
    return {"token": token, "accountId": login.account_id, "email": email}


@router.post("/publish")
def publish_plan(
    body: PublishRequest, session: SessionDep, services: ServicesDep, tools: DevToolsDep
) -> dict[str, object]:
    package_path = body.path or ensure_package(body.variant)
    try:
        publication = publish_package(
            session, package_path, services.settings.plan_directory, allow_sample=True
        )
    except (PackageError, PublishError) as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, str(error)) from error
    session.commit()
    services.event_bus.publish_event(create_plan_event(publication.plan))
    tools.request_dispatch()
    return {"version": publication.plan.version, "alertCount": publication.alert_count}


@router.post("/listings")
def add_listings(
    body: list[ListingCreate], session: SessionDep, services: ServicesDep
) -> list[ListingPublic]:
    listings = [add_listing(session, fields) for fields in body]
    session.commit()
    for listing in listings:
        services.event_bus.publish_event(create_listing_event(listing))
    return [ListingPublic.model_validate(listing) for listing in listings]


@router.put("/listings/{listing_id}", status_code=204)
def set_listing_status(
    listing_id: int,
    status: Annotated[ListingStatus, Body(embed=True)],
    session: SessionDep,
    services: ServicesDep,
) -> None:
    listing = session.get_one(Listing, listing_id)
    listing.status = status
    session.commit()
    services.event_bus.publish_event(create_listing_event(listing))


@router.put("/requests/{request_id}", status_code=204)
def set_request_state(
    request_id: UUID,
    state: Annotated[RequestState, Body(embed=True)],
    session: SessionDep,
    services: ServicesDep,
) -> None:
    request = session.exec(select(BuyerRequest).where(BuyerRequest.id == request_id)).one()
    request.state = state
    session.commit()
    services.event_bus.publish_event(create_request_event(request))


def add_dev_tools(app: FastAPI, tools: DevTools) -> None:
    """Add the /dev routes, and CORS for the browser preview."""
    app.state.dev_tools = tools
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
