"""The tests of a module share their organizations; each test creates the records that it changes."""

import pytest
from httpx2 import ASGITransport, AsyncClient

import tests.access.samples  # noqa: F401  Registers the record factories.
from tests.access.records import create_group
from tests.helpers.factory import Factory


@pytest.fixture(scope="module")
async def group(app, resources, request):
    transport = ASGITransport(app, client=(request.node.nodeid, 0))
    async with AsyncClient(transport=transport, base_url="http://api") as http:
        yield await create_group(Factory(resources, http))


@pytest.fixture(scope="module")
async def other_group(group):
    return await create_group(group.factory)
