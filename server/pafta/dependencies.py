from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlmodel import Session

from pafta.database import POOL_SIZE, open_session
from pafta.mail import MailSender
from pafta.settings import ApiSettings
from pafta.wallet.receipts import ReceiptVerifier
from pafta.websocket.event_bus import EventBus

# Requests beyond this count wait without a thread. If they waited for a connection inside the
# thread pool, they would starve the requests that hold one. The rest of the pool serves the routes
# that open their own short sessions.
MAX_REQUEST_SESSIONS = POOL_SIZE - 4


@dataclass(frozen=True)
class Services:
    """Everything outside the process that the API uses. An entry point passes it to create_app."""

    settings: ApiSettings
    engine: Engine
    send_mail: MailSender
    event_bus: EventBus
    verify_receipt: ReceiptVerifier


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


def get_session(services: ServicesDep) -> Iterator[Session]:
    with open_session(services.engine) as session:
        yield session


SessionDep = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=MAX_REQUEST_SESSIONS)
]
