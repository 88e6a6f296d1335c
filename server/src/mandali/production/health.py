"""Probes for a process manager and a load balancer. They are no part of the app's API."""

import asyncio
from collections.abc import Awaitable

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from sqlalchemy import text

from mandali.core.dependencies import AppResources
from mandali.core.outages import OUTAGE_ERROR_TYPES
from mandali.core.resources import CONNECT_TIMEOUT_SECONDS, Resources
from mandali.media.storage import check_writable

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(resources: AppResources) -> JSONResponse:
    """Only PostgreSQL decides the status code: without the others, most requests still succeed."""
    has_database, has_redis, has_media = await asyncio.gather(
        _run_probe(_query_database(resources)),
        _run_probe(resources.redis.ping()),
        _run_probe(asyncio.to_thread(check_writable, resources.settings)),
    )
    return JSONResponse(
        {"database": has_database, "redis": has_redis, "media": has_media}, 200 if has_database else 503
    )


async def _query_database(resources: Resources) -> None:
    async with resources.engine.connect() as connection:
        await connection.execute(text("SELECT 1"))


async def _run_probe(probe: Awaitable[object]) -> bool:
    try:
        await asyncio.wait_for(probe, CONNECT_TIMEOUT_SECONDS)
    except OUTAGE_ERROR_TYPES:
        return False
    return True
