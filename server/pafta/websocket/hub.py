import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import anyio
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream

from pafta.websocket.event_bus import EventBus
from pafta.websocket.events import Event

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 2
MAX_BUFFERED_EVENT_COUNT = 1000


class EventHub:
    """Shares the process's one subscription among its sockets.

    A listener's stream ends when it may have missed an event, so that its client refetches.
    """

    def __init__(self, event_bus: EventBus) -> None:
        self._event_bus = event_bus
        self._listeners: set[MemoryObjectSendStream[Event]] = set()
        self.is_connected = False

    async def relay_events(self) -> None:
        while True:
            try:
                async with self._event_bus.subscribe_to_events() as events:
                    self.is_connected = True
                    async for event in events:
                        self._broadcast_event(event)
            except ConnectionError as error:
                logger.warning("Live updates are unavailable: %s", error)
            self.is_connected = False
            while self._listeners:
                self._listeners.pop().close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @contextmanager
    def open_stream(self) -> Iterator[MemoryObjectReceiveStream[Event]]:
        listener, stream = anyio.create_memory_object_stream[Event](MAX_BUFFERED_EVENT_COUNT)
        self._listeners.add(listener)
        with listener, stream:
            try:
                yield stream
            finally:
                self._listeners.discard(listener)

    def _broadcast_event(self, event: Event) -> None:
        for listener in list(self._listeners):
            try:
                listener.send_nowait(event)
            except anyio.WouldBlock:
                self._listeners.remove(listener)
                listener.close()
