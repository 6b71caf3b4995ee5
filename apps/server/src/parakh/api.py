"""Assembles the routes. Needs no settings, so the OpenAPI file can be written anywhere."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI

from parakh.alerts.router import router as alerts_router
from parakh.api_keys.router import router as api_keys_router
from parakh.auth.router import router as auth_router
from parakh.brands.router import router as brands_router
from parakh.consumer_api.consumers import router as consumer_sync_router
from parakh.consumer_api.offers import router as offer_feed_router
from parakh.consumer_api.reports import router as report_intake_router
from parakh.consumers.router import router as consumers_router
from parakh.core.database import POOL_SIZE
from parakh.core.error_handlers import register_error_handlers, reject_nul_in_url
from parakh.core.errors import ErrorResponse
from parakh.core.health import router as health_router
from parakh.dashboard.router import router as dashboard_router
from parakh.events.hub import EventHub
from parakh.events.router import router as events_router
from parakh.evidence.router import router as evidence_router
from parakh.files.router import router as files_router
from parakh.hotspots.router import router as hotspots_router
from parakh.members.router import router as members_router
from parakh.offers.router import router as offers_router
from parakh.reports.map.router import router as map_router
from parakh.reports.router import router as reports_router
from parakh.zones.router import router as zones_router

MAX_BODY_BYTES = 1024 * 1024

_ROUTERS = [
    health_router,
    auth_router,
    brands_router,
    members_router,
    api_keys_router,
    events_router,
    dashboard_router,
    files_router,
    reports_router,
    map_router,
    alerts_router,
    hotspots_router,
    evidence_router,
    offers_router,
    consumers_router,
    zones_router,
    report_intake_router,
    consumer_sync_router,
    offer_feed_router,
]


@asynccontextmanager
async def _manage_lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
    event_hub = EventHub()
    relay = asyncio.create_task(event_hub.relay_events())
    yield {"event_hub": event_hub, "connection_semaphore": asyncio.Semaphore(POOL_SIZE)}
    relay.cancel()
    await asyncio.wait([relay])


def create_api() -> FastAPI:
    api = FastAPI(
        title="Parakh API",
        version=version("parakh"),
        lifespan=_manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        dependencies=[Depends(reject_nul_in_url)],
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server could not complete it."},
        },
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load their scripts from a third-party host.
        docs=None,
    )
    register_error_handlers(api)
    for router in _ROUTERS:
        api.include_router(router)
    return api
