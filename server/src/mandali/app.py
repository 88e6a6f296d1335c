"""The API's composition root."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from mandali.accounts.router import router as accounts_router
from mandali.cashbook.router import router as cashbook_router
from mandali.chits.router import router as chits_router
from mandali.contracts.router import router as contracts_router
from mandali.core.error_handlers import ErrorResponse, add_error_handlers
from mandali.core.gateways import Gateways
from mandali.core.middleware import BodyLimitMiddleware, NoStoreMiddleware
from mandali.core.resources import open_resources
from mandali.core.settings import Settings
from mandali.dashboard.router import router as dashboard_router
from mandali.deletion.router import router as deletion_router
from mandali.events.router import router as events_router
from mandali.imports.matching.router import router as bank_matching_router
from mandali.imports.members.router import router as member_import_router
from mandali.ledger.router import router as ledger_router
from mandali.loans.router import router as loans_router
from mandali.media.router import router as media_router
from mandali.members.router import router as members_router
from mandali.organizations.router import router as organizations_router
from mandali.realtime.hub import open_hub
from mandali.realtime.router import router as realtime_router
from mandali.reports.documents.router import router as documents_router
from mandali.reports.router import router as reports_router
from mandali.schedules.router import router as schedules_router
from mandali.settings.router import router as settings_router
from mandali.support.router import router as support_router

# Holds the longest list that a schema accepts. An upload route sets its own `max_body_size`.
MAX_BODY_BYTES = 512 * 1024
# Shorter than the app's request timeout of 15 seconds, so that the app gets the 503.
QUERY_TIMEOUT_SECONDS = 10

ROUTERS = [
    accounts_router,
    organizations_router,
    dashboard_router,
    ledger_router,
    members_router,
    events_router,
    schedules_router,
    cashbook_router,
    reports_router,
    documents_router,
    member_import_router,
    bank_matching_router,
    loans_router,
    chits_router,
    contracts_router,
    settings_router,
    support_router,
    deletion_router,
    media_router,
    realtime_router,
]


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, QUERY_TIMEOUT_SECONDS) as resources, open_hub(resources) as hub:
            app.state.resources = resources
            app.state.hub = hub
            yield

    app = FastAPI(
        title="Mandali",
        version=version("mandali"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "Refusal"}},
        docs=None,
    )
    app.state.gateways = gateways
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=1)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
