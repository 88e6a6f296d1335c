from tests.helpers.events import create_event
from tests.helpers.ledger import create_due


async def read_first_steps(admin):
    figures = (await admin.read("dashboard"))["admin"]
    return figures["hasDues"], figures["hasEvents"], figures["eventRequestCount"]


async def test_new_group_has_no_due_and_no_event(admin):
    assert await read_first_steps(admin) == (False, False, 0)


async def test_request_is_counted_but_is_not_yet_an_event(admin, member):
    await create_event(member)

    assert await read_first_steps(admin) == (False, False, 1)


async def test_first_due_and_first_event_are_reported(admin, member):
    await create_due(admin, member)
    await create_event(admin)

    assert await read_first_steps(admin) == (True, True, 0)
