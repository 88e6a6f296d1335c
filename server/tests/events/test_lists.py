from datetime import timedelta

import pytest

from mandali.core.clock import get_day_start, get_today
from tests.helpers.clock import advance_clock
from tests.helpers.events import create_event, create_past_event, list_event_ids, post_action, read_event
from tests.helpers.responses import read_error


def get_local_time(**offset):
    """Return the instant that is `offset` after today's midnight in India."""
    return get_day_start(get_today("Asia/Kolkata"), "Asia/Kolkata") + timedelta(**offset)


@pytest.mark.parametrize(
    ("start_hour", "hours", "is_today"),
    [(-2, 2, False), (-2, 3, True), (0, 1, True), (23.5, 2, True), (24, 1, False), (-30, 72, True)],
)
async def test_today_lists_events_that_overlap_the_local_day(admin, start_hour, hours, is_today):
    event = await create_event(admin, get_local_time(hours=start_hour), hours)

    assert (event["id"] in await list_event_ids(admin, view="today")) is is_today


async def test_upcoming_lists_later_days_soonest_first(admin, member):
    later = await create_event(admin, get_local_time(days=9))
    tomorrow = await create_event(admin, get_local_time(days=1))
    await create_event(admin, get_local_time(hours=23))

    assert await list_event_ids(member, view="upcoming") == [tomorrow["id"], later["id"]]


async def test_history_pages_through_ended_events_latest_first(admin, member):
    events = [await create_past_event(admin, days_ago) for days_ago in (2, 3, 4)]
    await create_event(admin)

    first_page = await member.read("events", view="history", limit=2)
    second_page = await member.read("events", view="history", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == [event["id"] for event in events]


async def test_event_reads_as_completed_once_it_has_ended(admin):
    event = await create_event(admin)

    with advance_clock(days=3):
        assert (event["status"], (await read_event(admin, event))["status"]) == ("scheduled", "completed")


async def test_row_has_the_going_count_the_first_names_and_the_own_state(factory, admin):
    event = await create_event(admin)
    members = [await factory.create_member(admin, name) for name in ("Usha", "Geeta", "Lata", "Anita")]
    for member in members:
        await post_action(member, event, "join")

    [member_row] = (await members[3].read("events"))["items"]
    [admin_row] = (await admin.read("events"))["items"]

    assert (member_row["goingCount"], member_row["goingNames"]) == (4, ["Usha", "Geeta", "Lata"])
    assert (member_row["joined"], admin_row["joined"]) == (True, False)


async def test_events_stay_in_their_organization(factory, admin, member):
    event = await create_event(admin)

    member_of_other = await factory.add_membership(await factory.create_admin("Vikram Deshmukh"), member)

    assert await list_event_ids(member_of_other) == []
    assert read_error(await member_of_other.get(f"events/{event['id']}")) == (404, "not_found")


async def test_dashboard_lists_only_the_events_of_today(admin, member):
    event = await create_event(admin, get_local_time(hours=16))
    await create_event(admin)

    assert [item["id"] for item in (await member.read("dashboard"))["todayEvents"]] == [event["id"]]
