import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from fastapi import APIRouter, FastAPI

from pafta.auth.router import router as auth_router
from pafta.body_limit import MAX_BODY_BYTES, JsonBodyLimitMiddleware
from pafta.buyer_requests.router import router as buyer_requests_router
from pafta.database import create_database_engine
from pafta.dependencies import Services
from pafta.errors import ErrorResponse, add_exception_handlers
from pafta.follows.router import router as follows_router
from pafta.health.router import router as health_router
from pafta.listings.router import router as listings_router
from pafta.mail import send_smtp_mail
from pafta.pages.router import router as pages_router
from pafta.plans.router import router as plans_router
from pafta.push.router import router as push_router
from pafta.settings import ApiSettings
from pafta.wallet.receipts import reject_receipt
from pafta.wallet.router import router as wallet_router
from pafta.websocket.event_bus import RedisEventBus
from pafta.websocket.hub import EventHub
from pafta.websocket.router import router as websocket_router

# Below the app's 8 s timeout, so that it receives the error.
STATEMENT_TIMEOUT_MS = 5000


def create_api_router() -> APIRouter:
    api_router = APIRouter(
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in (
        auth_router,
        wallet_router,
        listings_router,
        buyer_requests_router,
        follows_router,
        push_router,
        plans_router,
        websocket_router,
        health_router,
    ):
        api_router.include_router(router)
    return api_router


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.services.event_bus)
    async with asyncio.TaskGroup() as tasks:
        relay_task = tasks.create_task(app.state.event_hub.relay_events())
        yield
        relay_task.cancel()


def create_app(services: Services) -> FastAPI:
    app = FastAPI(lifespan=run_event_hub, openapi_url=None)
    app.state.services = services
    app.add_middleware(JsonBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    add_exception_handlers(app)
    app.include_router(create_api_router())
    app.include_router(pages_router)
    return app


def create_services(settings: ApiSettings) -> Services:
    return Services(
        settings=settings,
        engine=create_database_engine(settings.database_url, STATEMENT_TIMEOUT_MS),
        send_mail=partial(send_smtp_mail, settings),
        event_bus=RedisEventBus(settings),
        verify_receipt=reject_receipt,
    )


def create_production_app() -> FastAPI:
    """Entry point for `uvicorn --factory`. Fails if a required setting is missing."""
    return create_app(create_services(ApiSettings()))  # type: ignore[call-arg]
