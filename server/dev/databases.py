"""Creates the development database, and disposable ones for tests, checks and benchmarks."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from redis import Redis
from sqlalchemy import make_url

from dev.settings import DevSettings
from mandali.core.connectivity import check_redis, connect_to_database, exit_if_unreachable
from mandali.migrations.runner import upgrade_database


def prepare_database(settings: DevSettings, revision: str = "head") -> None:
    """Create the database if it is absent, and migrate it. Exit with one line if a service is unreachable."""
    with exit_if_unreachable():
        asyncio.run(check_redis(settings.redis_url))
        asyncio.run(_create_database(settings.database_url))
    upgrade_database(settings.database_url, revision)


@contextmanager
def open_disposable_settings(label: str, revision: str = "head") -> Iterator[DevSettings]:
    """Yield settings with a migrated database, Redis keys and a media directory of their own, then remove those."""
    name = f"mandali_{label}_{uuid4().hex[:8]}"
    database_url = make_url(DevSettings().database_url).set(database=name).render_as_string(hide_password=False)
    with TemporaryDirectory(prefix=name) as directory:
        settings = DevSettings(database_url=database_url, redis_key_prefix=f"{name}:", media_directory=Path(directory))
        prepare_database(settings, revision)
        try:
            yield settings
        finally:
            asyncio.run(_drop_database(database_url))
            with Redis.from_url(settings.redis_url) as redis:
                for key in redis.scan_iter(f"{name}:*"):
                    redis.delete(key)


async def _create_database(database_url: str) -> None:
    name = make_url(database_url).database
    connection = await connect_to_database(database_url, "postgres")
    if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
        await connection.execute(f'CREATE DATABASE "{name}" ENCODING UTF8 TEMPLATE template0')
    await connection.close()


async def _drop_database(database_url: str) -> None:
    connection = await connect_to_database(database_url, "postgres")
    await connection.execute(f'DROP DATABASE "{make_url(database_url).database}" WITH (FORCE)')
    await connection.close()
