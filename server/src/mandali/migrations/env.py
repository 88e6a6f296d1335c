import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

import mandali.app  # noqa: F401  Imports every domain, which registers its tables.
from mandali.core.models import Base
from mandali.core.resources import to_asyncpg_url
from mandali.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_async_engine(to_asyncpg_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database(context.config.attributes.get("database_url") or DatabaseSettings().database_url))
