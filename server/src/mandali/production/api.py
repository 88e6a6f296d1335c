"""The factory that each uvicorn process of `mandali serve` calls."""

import logging
import re

from fastapi import FastAPI

from mandali.app import create_app
from mandali.production.gateways import create_production_gateways
from mandali.production.settings import ProductionSettings


def remove_query_string(record: logging.LogRecord) -> bool:
    """A query string may hold an image's signature or a search for a member's name."""
    if isinstance(record.args, tuple):
        record.args = tuple(re.sub(r"\?.*", "", item) if isinstance(item, str) else item for item in record.args)
    return True


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    return create_app(settings, create_production_gateways(settings))
