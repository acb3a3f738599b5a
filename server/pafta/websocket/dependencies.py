from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pafta.websocket.hub import EventHub


async def get_event_hub(connection: HTTPConnection) -> EventHub:
    event_hub: EventHub = connection.app.state.event_hub
    return event_hub


EventHubDep = Annotated[EventHub, Depends(get_event_hub)]
