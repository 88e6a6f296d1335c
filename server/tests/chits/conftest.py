import pytest

from tests.helpers.chits import create_running_chit


@pytest.fixture
async def chit(admin, member, other_member):
    """`member` holds tickets 1 and 2, and `other_member` ticket 3."""
    return await create_running_chit(admin, [member, member, other_member])
