from uuid import UUID

from sqlmodel import Session, col, delete

from pafta.database import build_upsert
from pafta.push.models import PushDevice
from pafta.push.schemas import PushTokenUpdate


def register_device(session: Session, login_id: UUID, update: PushTokenUpdate) -> None:
    # A phone that signed out offline still has its token under the earlier login.
    session.exec(
        delete(PushDevice).where(
            col(PushDevice.token) == update.token, col(PushDevice.login_id) != login_id
        )
    )
    values = {"token": update.token, "language": update.language}
    session.exec(
        build_upsert(session, PushDevice)
        .values(login_id=login_id, **values)
        .on_conflict_do_update(index_elements=["login_id"], set_=values)
    )


def unregister_device(session: Session, login_id: UUID) -> None:
    session.exec(delete(PushDevice).where(col(PushDevice.login_id) == login_id))
