"""The real routes on in-memory storage, for the app's tests: python -m dev.stand_in --port 0."""

import asyncio
import tempfile
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import typer
from fastapi import APIRouter, FastAPI, Request
from sqlalchemy import Engine, QueuePool
from sqlmodel import Session, col, create_engine, select

from dev.fake_receipts import verify_fake_receipt
from dev.faults import Faults, inject_faults
from dev.mailbox import Mailbox
from dev.network import serve_in_thread
from dev.processes import listen_for_stop_signals
from dev.routes import DevTools, DevToolsDep, add_dev_tools
from dev.settings import create_dev_settings
from pafta.app import create_app
from pafta.dependencies import Services, SessionDep
from pafta.push.client import PushMessage
from pafta.push.messages import compose_messages
from pafta.push.models import Alert
from pafta.tables import metadata
from pafta.websocket.events import Event

router = APIRouter(prefix="/dev")


class MemoryEventBus:
    """Delivers events to the one subscriber of this process."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[Event] = asyncio.Queue()
        self._loop: asyncio.AbstractEventLoop | None = None

    def publish_event(self, event: Event) -> None:
        if self._loop:
            self._loop.call_soon_threadsafe(self._queue.put_nowait, event)

    @asynccontextmanager
    async def subscribe_to_events(self) -> AsyncIterator[AsyncIterator[Event]]:
        self._loop = asyncio.get_running_loop()
        yield self._read_events()

    async def _read_events(self) -> AsyncIterator[Event]:
        while True:
            yield await self._queue.get()


@router.put("/faults", status_code=204)
def set_faults(faults: Faults, request: Request) -> None:
    request.app.state.faults = faults


@router.post("/reset", status_code=204)
def reset_state(request: Request, session: SessionDep, tools: DevToolsDep) -> None:
    for table in reversed(metadata.sorted_tables):
        session.exec(table.delete())
    session.commit()
    tools.mailbox.mails.clear()
    request.app.state.faults = Faults()


def create_memory_engine() -> Engine:
    # The database exists in its one connection, which requests use in turn.
    engine = create_engine(
        "sqlite://",
        poolclass=QueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={"check_same_thread": False},
    )
    with engine.connect() as connection:
        connection.exec_driver_sql("PRAGMA foreign_keys = ON")
    metadata.create_all(engine)
    return engine


def list_outbox_messages(session: Session) -> list[PushMessage]:
    return compose_messages(session, session.exec(select(Alert).order_by(col(Alert.id))).all())


def create_stand_in_app(plan_directory: Path) -> FastAPI:
    mailbox = Mailbox()
    app = create_app(
        Services(
            settings=create_dev_settings(database_url="sqlite://", plan_directory=plan_directory),
            engine=create_memory_engine(),
            send_mail=mailbox.record_message,
            event_bus=MemoryEventBus(),
            verify_receipt=verify_fake_receipt,
        )
    )
    app.state.faults = Faults()
    app.middleware("http")(inject_faults)
    app.include_router(router)
    add_dev_tools(app, DevTools(mailbox, list_outbox_messages, request_dispatch=lambda: None))
    return app


def run_stand_in(port: int = 0) -> None:
    """Serve the stand-in until SIGINT or SIGTERM. The first line of output is its address."""
    stop_event = listen_for_stop_signals()
    with (
        tempfile.TemporaryDirectory() as plan_directory,
        serve_in_thread(create_stand_in_app(Path(plan_directory)), port=port) as address,
    ):
        print(address, flush=True)
        stop_event.wait()


if __name__ == "__main__":
    typer.run(run_stand_in)
