from fastapi import APIRouter, Depends

from pafta.auth.dependencies import LoginDep, lock_account
from pafta.dependencies import SessionDep
from pafta.push import devices
from pafta.push.schemas import PushTokenUpdate

router = APIRouter(tags=["push"], dependencies=[Depends(lock_account)])


@router.put("/push-token", status_code=204)
def register_push_token(body: PushTokenUpdate, login: LoginDep, session: SessionDep) -> None:
    """Send this device alerts for the account's follows, until it signs out."""
    devices.register_device(session, login.id, body)
    session.commit()


@router.delete("/push-token", status_code=204)
def delete_push_token(login: LoginDep, session: SessionDep) -> None:
    """Stop the alerts to this device, including those that are queued."""
    devices.unregister_device(session, login.id)
    session.commit()
