from dataclasses import replace

import pytest
from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy.ext.asyncio import create_async_engine

from dev.processes import find_free_port
from mandali.production.health import router


async def read_probe(resources, path):
    app = FastAPI()
    app.include_router(router)
    app.state.resources = resources
    async with AsyncClient(transport=ASGITransport(app), base_url="http://api") as http:
        response = await http.get(path)
    return response.status_code, response.json()


@pytest.mark.parametrize(("path", "expected_status"), [("/ready", 503), ("/health", 200)])
async def test_unreachable_database_fails_only_the_readiness_probe(resources, path, expected_status):
    engine = create_async_engine(f"postgresql+asyncpg://127.0.0.1:{find_free_port()}/absent")

    status_code, _ = await read_probe(replace(resources, engine=engine), path)

    assert status_code == expected_status


async def test_absent_media_directory_is_reported_without_failing_the_probe(resources, tmp_path):
    settings = resources.settings.model_copy(update={"media_directory": tmp_path / "absent"})

    result = await read_probe(replace(resources, settings=settings), "/ready")

    assert result == (200, {"database": True, "redis": True, "media": False})
