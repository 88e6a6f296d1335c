import pytest


@pytest.fixture
async def applicant(factory, admin):
    return await factory.create_member(admin, "Deepa Khairnar", status="pending")
