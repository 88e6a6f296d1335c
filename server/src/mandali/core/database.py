"""Transactions, their organization scope, and the effects that follow a commit."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from kombu.exceptions import OperationalError
from pydantic import JsonValue
from redis import RedisError
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import DomainError
from mandali.core.resources import Resources

logger = logging.getLogger(__name__)

TENANT_ROLE = "mandali_tenant"
ENTER_SCOPE = text(f"SELECT set_config('role', '{TENANT_ROLE}', true), set_config('app.org_id', :org_id, true)")

Effect = Callable[[Resources], Awaitable[object]]


@asynccontextmanager
async def open_transaction(resources: Resources) -> AsyncIterator[AsyncSession]:
    """Commit when the block ends, then run the effects that it registered."""
    effects: list[Effect] = []
    async with AsyncSession(resources.engine, expire_on_commit=False, info={"effects": effects}) as session:
        try:
            yield session
        except DomainError as error:
            if error.should_commit:
                await session.commit()
            raise
        await session.commit()
    try:
        for effect in effects:
            await effect(resources)
    except (RedisError, OperationalError):
        logger.exception("Redis refused an effect of a committed transaction.")


async def enter_organization_scope(session: AsyncSession, org_id: UUID) -> None:
    """Subject the rest of the transaction to row-level security, which exposes only the rows of `org_id`."""
    await session.execute(ENTER_SCOPE, {"org_id": str(org_id)})


def run_after_commit(session: AsyncSession, effect: Effect) -> None:
    session.info["effects"].append(effect)


def enqueue_task(session: AsyncSession, task_name: str, **arguments: JsonValue) -> None:
    """Send a Celery task after the commit. The empty `kwargsrepr` keeps its arguments out of the worker's log."""
    run_after_commit(
        session,
        lambda resources: asyncio.to_thread(resources.celery.send_task, task_name, kwargs=arguments, kwargsrepr=""),
    )
