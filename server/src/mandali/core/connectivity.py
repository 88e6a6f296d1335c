"""Start-up checks that turn a connection failure into one line naming the variable."""

import re
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from redis import RedisError
from redis.asyncio import Redis

from mandali.core.resources import CONNECT_TIMEOUT_SECONDS


class UnreachableServiceError(Exception):
    def __init__(self, service_name: str, variable_name: str, url: str, cause: Exception) -> None:
        url_without_password = re.sub(r"(://[^:/@]*):.*@", r"\1@", url).partition("?")[0]
        reason = str(cause).partition("\n")[0] or type(cause).__name__
        super().__init__(f"Cannot reach {service_name} at {variable_name}={url_without_password}: {reason}")


@contextmanager
def exit_if_unreachable() -> Iterator[None]:
    try:
        yield
    except UnreachableServiceError as error:
        raise SystemExit(str(error)) from error


async def connect_to_database(database_url: str, database_name: str | None = None) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(database_url, database=database_name, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise UnreachableServiceError("PostgreSQL", "DATABASE_URL", database_url, error) from error


async def check_database(database_url: str) -> None:
    connection = await connect_to_database(database_url)
    await connection.close()


async def check_redis(redis_url: str) -> None:
    try:
        async with Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS) as redis:
            await redis.ping()
    except (RedisError, ValueError) as error:
        raise UnreachableServiceError("Redis", "REDIS_URL", redis_url, error) from error
