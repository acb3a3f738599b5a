from collections.abc import AsyncIterator
from typing import NoReturn
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from pafta.auth.service import verify_token
from pafta.database import open_session
from pafta.dependencies import Services, ServicesDep
from pafta.errors import DATABASE_OUTAGE_ERRORS, ApiError, ErrorCode
from pafta.websocket.dependencies import EventHubDep
from pafta.websocket.events import Event
from pafta.websocket.schemas import AuthenticatedMessage, ClientMessage, ReadyMessage

CLOSE_UNAUTHORIZED = 4401
UNAVAILABLE_REASON = "live_updates_unavailable"

router = APIRouter()


class LiveConnection:
    """One socket. Its two loops end by raising WebSocketDisconnect or WebSocketException."""

    def __init__(self, websocket: WebSocket, services: Services) -> None:
        self._websocket = websocket
        self._services = services
        self._token = ""
        self._account_id: UUID | None = None

    async def receive_messages(self) -> NoReturn:
        while True:
            frame = await self._websocket.receive()
            if frame["type"] == "websocket.disconnect":
                raise WebSocketDisconnect(frame["code"])
            try:
                self._token = ClientMessage.model_validate_json(frame.get("text") or "").token
            except ValidationError:
                raise WebSocketException(
                    status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_REQUEST
                ) from None
            self._account_id = await run_in_threadpool(self._verify_token)
            await self._websocket.send_text(AuthenticatedMessage().model_dump_json())

    async def send_events(self, events: AsyncIterator[Event]) -> NoReturn:
        async for event in events:
            if event.account_id is None or await self._is_authorized_for(event.account_id):
                await self._websocket.send_text(event.message.model_dump_json())
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, UNAVAILABLE_REASON)

    async def _is_authorized_for(self, account_id: UUID) -> bool:
        # The token is verified again, because it may have been revoked since the socket opened.
        return (
            account_id == self._account_id
            and await run_in_threadpool(self._verify_token) == account_id
        )

    def _verify_token(self) -> UUID:
        try:
            with open_session(self._services.engine) as session:
                return verify_token(session, self._services.settings, self._token).account_id
        except DATABASE_OUTAGE_ERRORS as error:
            raise WebSocketException(
                status.WS_1013_TRY_AGAIN_LATER, ErrorCode.DATABASE_UNAVAILABLE
            ) from error
        except ApiError as error:
            raise WebSocketException(CLOSE_UNAUTHORIZED, error.body.code) from error


@router.websocket("/ws")
async def stream_updates(websocket: WebSocket, services: ServicesDep, hub: EventHubDep) -> None:
    await websocket.accept()
    if not hub.is_connected:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, UNAVAILABLE_REASON)
    connection = LiveConnection(websocket, services)
    try:
        with hub.open_stream() as events:
            await websocket.send_text(ReadyMessage().model_dump_json())
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(connection.receive_messages)
                tasks.start_soon(connection.send_events, events)
    except* WebSocketDisconnect:
        pass
    except* WebSocketException as group:
        raise group.exceptions[0] from None
