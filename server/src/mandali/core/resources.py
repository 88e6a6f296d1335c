"""The connections that a process shares between its requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from celery import Celery
from redis.asyncio import BlockingConnectionPool, Redis
from sqlalchemy import URL, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from mandali.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
# When Redis delivers the task of a killed worker again. It must exceed every retry delay and task duration.
TASK_REDELIVERY_SECONDS = 15 * 60
CONNECTION_SETTINGS = {
    # Compiling a plan takes longer than any of these queries.
    "jit": "off",
    # The value for an SSD. With the default of 4, each name of a page is looked up by a sequential scan.
    "random_page_cost": "1.1",
    # PostgreSQL releases the locks of a host that has lost power after a minute, not after two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    redis: Redis
    celery: Celery


def to_asyncpg_url(database_url: str) -> URL:
    """SQLAlchemy passes the query as keyword arguments, and asyncpg's name for `sslmode` is `ssl`."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("mandali", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": CONNECT_TIMEOUT_SECONDS,
            "visibility_timeout": TASK_REDELIVERY_SECONDS,
            # A request does not wait for Redis to return. The worker follows the next setting instead.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
        task_reject_on_worker_lost=True,
    )
    return celery


def _discard_closed_connection(_connection: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """asyncpg notices when PostgreSQL closes an idle connection, so this needs no round trip, unlike a pre-ping."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the connection.")


@asynccontextmanager
async def open_resources(settings: Settings, query_timeout_seconds: float | None = None) -> AsyncIterator[Resources]:
    """Connections belong to the running event loop, so a Celery task opens its own.

    `query_timeout_seconds` bounds each statement and each fetch from a cursor, not a transaction.
    """
    engine = create_async_engine(
        to_asyncpg_url(settings.database_url),
        hide_parameters=True,
        pool_size=10,
        max_overflow=5,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": query_timeout_seconds,
            "server_settings": CONNECTION_SETTINGS,
        },
    )
    event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
    pool = BlockingConnectionPool.from_url(
        settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS, socket_timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        async with Redis.from_pool(pool) as redis:
            with create_celery(settings) as celery:
                yield Resources(settings, engine, redis, celery)
    finally:
        await engine.dispose()
