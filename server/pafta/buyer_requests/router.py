from fastapi import APIRouter, BackgroundTasks

from pafta.auth.dependencies import LockedAccountDep, LoginDep
from pafta.buyer_requests import service
from pafta.buyer_requests.schemas import BuyerRequestCreate, BuyerRequestList, BuyerRequestPublic
from pafta.dependencies import ServicesDep, SessionDep
from pafta.websocket.events import create_request_event

router = APIRouter(tags=["requests"])


@router.post("/requests")
def submit_request(
    body: BuyerRequestCreate,
    account: LockedAccountDep,
    session: SessionDep,
    services: ServicesDep,
    background_tasks: BackgroundTasks,
) -> BuyerRequestPublic:
    """Submit a buyer request. Repeating the call with the same `id` creates no second one."""
    request = service.save_request(session, account.id, body)
    session.commit()
    background_tasks.add_task(services.event_bus.publish_event, create_request_event(request))
    return BuyerRequestPublic.model_validate(request)


@router.get("/requests/mine")
def list_my_requests(login: LoginDep, session: SessionDep) -> BuyerRequestList:
    """Return the account's 200 newest requests, newest first."""
    requests = service.list_account_requests(session, login.account_id)
    return BuyerRequestList.model_validate({"items": requests})
