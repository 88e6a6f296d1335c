import pytest

from tests.helpers.clock import advance_clock
from tests.helpers.events import create_event, format_time, post_action, put_event, read_event
from tests.helpers.responses import read_body, read_error

CLOCK_ERRORS = pytest.mark.parametrize("clock_error_days", [-1, 0, 1], ids=["day slow", "exact", "day fast"])


def read_conflict(response):
    assert read_error(response) == (409, "edit_conflict")
    return response.json()["details"]["current"]


async def test_newer_edit_replaces_an_older_one(admin, member):
    event = await create_event(member)
    await put_event(admin, event, title="Older", updatedAt=format_time(hours=-2))

    await put_event(member, event, title="Newer", updatedAt=format_time(hours=-1))

    assert (await read_event(admin, event))["title"] == "Newer"


async def test_edit_from_a_clock_a_day_slow_loses_and_gets_the_current_record(admin, member):
    event = await create_event(member)
    await put_event(admin, event, title="Newer")

    response = await put_event(member, event, title="Older", updatedAt=format_time(days=-1))

    assert read_conflict(response) == await read_event(member, event)
    assert read_conflict(response)["title"] == "Newer"


async def test_edit_from_a_clock_a_day_fast_does_not_block_later_edits(admin, member):
    event = await create_event(member)
    read_body(await put_event(member, event, title="Fast clock", updatedAt=format_time(days=1)))

    assert read_body(await put_event(admin, event, title="Later"))["title"] == "Later"


@CLOCK_ERRORS
async def test_repeated_edit_does_not_undo_a_later_one(admin, member, clock_error_days):
    event = await create_event(member)
    fields = {"title": "First", "updatedAt": format_time(days=clock_error_days)}
    await put_event(member, event, **fields)
    await put_event(admin, event, title="Second")

    assert read_body(await put_event(member, event, **fields))["title"] == "Second"


@CLOCK_ERRORS
async def test_edits_queued_behind_their_create_are_applied(member, clock_error_days):
    edit_times = [format_time(days=clock_error_days, minutes=minutes) for minutes in (-30, -20)]
    event = await create_event(member)

    read_body(await put_event(member, event, title="First", updatedAt=edit_times[0]))

    assert read_body(await put_event(member, event, title="Second", updatedAt=edit_times[1]))["title"] == "Second"


@CLOCK_ERRORS
@pytest.mark.parametrize(("action", "expected_status"), [("approve", "scheduled"), ("reject", "rejected")])
async def test_decision_wins_over_an_edit_of_the_request(admin, member, action, expected_status, clock_error_days):
    event = await create_event(member)
    await post_action(admin, event, action, reason="No hall")

    current = read_conflict(await put_event(member, event, title="Late", updatedAt=format_time(days=clock_error_days)))

    assert (current["status"], current["title"]) == (expected_status, event["title"])


async def test_cancellation_wins_over_the_edit_of_an_admin(admin):
    event = await create_event(admin)
    await post_action(admin, event, "cancel")

    assert read_conflict(await put_event(admin, event, title="Late"))["status"] == "cancelled"


async def test_completion_is_not_a_status_change(admin, member):
    event = read_body(await post_action(admin, await create_event(member), "approve"))

    with advance_clock(days=3):
        completed_event = read_body(await put_event(admin, event, title="First"))
        assert read_body(await put_event(admin, completed_event, title="Second"))["title"] == "Second"


async def test_author_cannot_edit_an_approved_event(admin, member):
    event = read_body(await post_action(admin, await create_event(member), "approve"))

    assert read_error(await put_event(member, event, title="Mine")) == (403, "admin_required")


async def test_member_cannot_edit_the_event_of_another(admin, member):
    assert read_error(await put_event(member, await create_event(admin), title="Mine")) == (403, "admin_required")


async def test_cancelled_event_cannot_be_edited(admin):
    event = read_body(await post_action(admin, await create_event(admin), "cancel"))

    assert read_error(await put_event(admin, event, title="Again")) == (409, "event_status_changed")
