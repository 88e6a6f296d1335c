from dataclasses import replace

import pytest
from httpx2 import ASGITransport, AsyncClient
from redis.asyncio import Redis
from sqlalchemy import text
from sqlalchemy.ext.asyncio import create_async_engine
from starlette.datastructures import State

from dev.processes import find_free_port
from tests.helpers.factory import generate_phone
from tests.helpers.images import upload_image
from tests.helpers.ledger import create_verified_payment
from tests.helpers.responses import read_error


@pytest.fixture
async def stopped_redis(monkeypatch, app, resources):
    async with Redis.from_url(f"redis://127.0.0.1:{find_free_port()}") as redis:
        monkeypatch.setattr(app, "state", State({"resources": replace(resources, redis=redis)}))
        yield


async def test_unreachable_database_gives_503(monkeypatch, app, resources, admin):
    engine = create_async_engine(f"postgresql+asyncpg://127.0.0.1:{find_free_port()}/absent")
    monkeypatch.setattr(app, "state", State({"resources": replace(resources, engine=engine)}))

    assert read_error(await admin.get("/me")) == (503, "server")


@pytest.mark.parametrize(
    ("statement", "expected_status"), [("SELECT pg_terminate_backend(pg_backend_pid())", 503), ("SELECT 1 / 0", 500)]
)
async def test_database_error_gives_503_only_for_an_outage(monkeypatch, app, admin, statement, expected_status):
    monkeypatch.setattr("mandali.accounts.profile.get_profile", lambda session, *_: session.execute(text(statement)))

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False), base_url="http://api") as http:
        assert read_error(await replace(admin, http=http).get("/me")) == (expected_status, "server")


@pytest.mark.usefixtures("stopped_redis")
async def test_payment_with_an_image_is_verified_without_redis(admin, member):
    payment = await create_verified_payment(admin, member, imageKey=await upload_image(member))

    assert payment["status"] == "verified"


@pytest.mark.usefixtures("stopped_redis")
async def test_code_request_is_refused_without_redis(client):
    response = await client.post("/auth/code", json={"phone": generate_phone(), "purpose": "register"})

    assert read_error(response) == (503, "server")
