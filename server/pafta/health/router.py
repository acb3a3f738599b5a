from fastapi import APIRouter
from sqlmodel import select

from pafta.dependencies import SessionDep
from pafta.plans.models import Plan
from pafta.schemas import ApiModel
from pafta.websocket.dependencies import EventHubDep

router = APIRouter(tags=["health"])


class Health(ApiModel):
    has_live_updates: bool
    """False while Redis is unavailable. Every HTTP route still works."""


@router.get("/health")
def check_health(session: SessionDep, hub: EventHubDep) -> Health:
    """Answer 200 if the database is reachable and migrated."""
    session.exec(select(Plan.id).limit(1))
    return Health(has_live_updates=hub.is_connected)
