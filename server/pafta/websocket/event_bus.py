import logging
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol

import redis
import redis.asyncio
from pydantic import ValidationError
from redis.asyncio.client import PubSub

from pafta.settings import StorageSettings
from pafta.websocket.events import Event

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
PING_INTERVAL_SECONDS = 10
EVENT_FORMAT_VERSION = 1


class EventBus(Protocol):
    """Carries events to every API process."""

    def publish_event(self, event: Event) -> None:
        """Publish without raising: the change is committed, and clients refetch on reconnect."""

    def subscribe_to_events(self) -> AbstractAsyncContextManager[AsyncIterator[Event]]:
        """Yield the events from now on. Raises ConnectionError when the bus is unavailable."""


class RedisEventBus:
    def __init__(self, settings: StorageSettings) -> None:
        self._url = settings.redis_url
        self._client = redis.Redis.from_url(
            self._url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        # Channels, unlike keys, are shared by all database indexes of a Redis server.
        index = self._client.get_connection_kwargs().get("db", 0)
        self._channel = f"{settings.redis_prefix}{index}:events:v{EVENT_FORMAT_VERSION}"

    def publish_event(self, event: Event) -> None:
        try:
            self._client.publish(self._channel, event.model_dump_json())
        except redis.RedisError as error:
            logger.warning("Redis is unavailable, so open apps get no live update: %s", error)

    @asynccontextmanager
    async def subscribe_to_events(self) -> AsyncIterator[AsyncIterator[Event]]:
        client = redis.asyncio.Redis.from_url(
            self._url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        )
        try:
            async with client, client.pubsub() as subscription:
                await subscription.subscribe(self._channel)
                if await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS) is None:
                    raise ConnectionError("Redis did not confirm the subscription")
                yield self._read_events(subscription)
        except redis.RedisError as error:
            raise ConnectionError(str(error)) from error

    async def _read_events(self, subscription: PubSub) -> AsyncIterator[Event]:
        while True:
            reply = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if reply is None:
                await subscription.ping()
                reply = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
            if reply is None:
                raise ConnectionError("Redis did not answer a ping")
            if reply["type"] != "message":
                continue
            try:
                yield Event.model_validate_json(reply["data"])
            except ValidationError:
                logger.warning("Skipped an event that this release does not know")
