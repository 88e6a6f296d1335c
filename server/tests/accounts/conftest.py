import pytest


@pytest.fixture
async def user(factory):
    return await factory.create_user()
