"""The factory that each uvicorn process of `mandali serve` calls."""

from mandali.app import create_app
from mandali.production import health
from mandali.production.gateways import create_production_gateways
from mandali.production.logs import RequestLogMiddleware
from mandali.production.settings import ProductionSettings


def create_production_app() -> RequestLogMiddleware:
    settings = ProductionSettings()
    app = create_app(settings, create_production_gateways(settings))
    app.include_router(health.router)
    # Outside the app, because its response to an unhandled exception bypasses `add_middleware`.
    return RequestLogMiddleware(app)
