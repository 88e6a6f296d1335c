"""The connections that a process shares between its requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from celery import Celery
from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from mandali.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    redis: Redis
    celery: Celery


def to_asyncpg_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_celery(settings: Settings) -> Celery:
    celery = Celery("mandali", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
        },
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    """Connections belong to the running event loop, so a Celery task opens its own."""
    engine = create_async_engine(
        to_asyncpg_url(settings.database_url),
        hide_parameters=True,
        pool_size=10,
        max_overflow=5,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
    )
    pool = BlockingConnectionPool.from_url(
        settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS, socket_timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        async with Redis.from_pool(pool) as redis:
            with create_celery(settings) as celery:
                yield Resources(settings, engine, redis, celery)
    finally:
        await engine.dispose()
