from dataclasses import replace
from uuid import uuid4

import pytest
from redis.asyncio import Redis
from sqlalchemy import text

from dev.processes import find_free_port
from mandali.accounts.models import User
from mandali.core.database import open_transaction, run_after_commit
from mandali.core.errors import ConflictError
from mandali.core.resources import open_resources


async def test_effect_does_not_run_after_a_refusal(resources):
    key = f"{resources.settings.redis_key_prefix}{uuid4()}"

    async def refuse_transaction():
        async with open_transaction(resources) as session:
            run_after_commit(session, lambda resources: resources.redis.set(key, 1))
            raise ConflictError("id_conflict", "Refused.")

    with pytest.raises(ConflictError):
        await refuse_transaction()

    assert not await resources.redis.exists(key)


async def test_redis_failure_does_not_fail_a_committed_write(resources):
    user = User(name="Meena Patil")
    stopped_redis = Redis.from_url(f"redis://127.0.0.1:{find_free_port()}")

    async with stopped_redis, open_transaction(replace(resources, redis=stopped_redis)) as session:
        session.add(user)
        run_after_commit(session, lambda resources: resources.redis.ping())

    async with open_transaction(resources) as session:
        assert await session.get(User, user.id) is not None


async def test_connections_have_jit_off(resources):
    async with open_transaction(resources) as session:
        assert await session.scalar(text("SHOW jit")) == "off"


async def test_database_url_accepts_sslmode(settings):
    changed_settings = settings.model_copy(update={"database_url": f"{settings.database_url}?sslmode=disable"})

    async with open_resources(changed_settings) as resources, open_transaction(resources) as session:
        assert await session.scalar(text("SELECT ssl FROM pg_stat_ssl WHERE pid = pg_backend_pid()")) is False
