"""One migrated database per process. A test creates its own users and organizations, so nothing is truncated."""

import asyncio
import socket

import pytest
import uvicorn
from httpx2 import ASGITransport, AsyncClient

from dev.databases import open_disposable_settings
from dev.gateways import create_dev_gateways
from dev.processes import run_worker
from mandali.app import create_app
from tests.helpers.factory import Factory
from tests.helpers.login import LoginFlow
from tests.helpers.polling import wait_until


@pytest.fixture(scope="session")
def settings():
    with open_disposable_settings("test") as disposable_settings:
        yield disposable_settings


@pytest.fixture(scope="session")
def worker(settings):
    with run_worker(settings):
        yield


@pytest.fixture(scope="session")
async def app(settings):
    application = create_app(settings, create_dev_gateways(settings))
    async with application.router.lifespan_context(application):
        yield application


@pytest.fixture(scope="session")
def resources(app):
    return app.state.resources


@pytest.fixture(scope="session")
async def server_address(settings):
    """A second instance of the API on a real socket. It shares only PostgreSQL and Redis with `app`."""
    server = uvicorn.Server(uvicorn.Config(create_app(settings, create_dev_gateways(settings)), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task


@pytest.fixture
async def client(app, request):
    """An anonymous client. Its address is the test's id, so tests share no rate limit."""
    async with AsyncClient(
        transport=ASGITransport(app, client=(request.node.nodeid, 0)), base_url="http://api"
    ) as http:
        yield http


@pytest.fixture
def factory(resources, client):
    return Factory(resources, client)


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def member(factory, admin):
    return await factory.create_member(admin, "Sunita Devi")


@pytest.fixture
async def other_member(factory, admin):
    return await factory.create_member(admin, "Rekha Kale")


@pytest.fixture
def login(client, settings, worker):
    return LoginFlow(client, settings)
