import pytest

from tests.helpers.clock import advance_clock
from tests.helpers.events import create_event, create_past_event, format_time, post_action, post_marks, read_event
from tests.helpers.responses import read_body, read_error


def get_marks(event):
    return {attendee["name"]: attendee["attended"] for attendee in event["attendees"]}


async def test_repeated_join_counts_once(admin, member):
    event = await create_event(admin)
    await post_action(member, event, "join")

    detail = read_body(await post_action(member, event, "join"))

    assert (detail["goingCount"], get_marks(detail)) == (1, {"Sunita Devi": None})


async def test_member_who_left_is_not_an_attendee(admin, member):
    event = await create_event(admin)
    await post_action(member, event, "join")

    detail = read_body(await post_action(member, event, "leave"))

    assert (detail["joined"], detail["goingCount"], detail["attendees"]) == (False, 0, [])


async def test_older_reply_from_another_phone_loses(admin, member):
    event = await create_event(admin)
    await post_action(member, event, "join")

    response = await post_action(member, event, "leave", updatedAt=format_time(hours=-1))

    assert read_error(response) == (409, "edit_conflict")


async def test_join_queued_before_the_end_is_accepted_after_it(admin, member):
    event, queued_at = await create_event(admin), format_time()

    with advance_clock(days=3):
        assert read_body(await post_action(member, event, "join", updatedAt=queued_at))["joined"] is True


async def test_ended_event_cannot_be_joined(admin, member):
    assert read_error(await post_action(member, await create_past_event(admin), "join")) == (409, "event_ended")


async def test_cancelled_event_cannot_be_joined(admin, member):
    event = await create_event(admin)
    await post_action(admin, event, "cancel")

    assert read_error(await post_action(member, event, "join")) == (409, "event_status_changed")


async def test_one_request_marks_members_who_never_joined(admin, member, other_member):
    event = await create_past_event(admin)

    result = read_body(await post_marks(admin, event, {member.user_id: True, other_member.user_id: False}))

    assert (result["attendedCount"], get_marks(result)) == (1, {"Rekha Kale": False, "Sunita Devi": True})


async def test_attendance_cannot_be_marked_before_the_start(admin, member):
    response = await post_marks(admin, await create_event(admin), {member.user_id: True})

    assert read_error(response) == (409, "event_not_started")


async def test_member_of_another_organization_refuses_the_whole_request(factory, admin, member):
    event, outsider = await create_past_event(admin), await factory.create_admin("Vikram Deshmukh")

    response = await post_marks(admin, event, {member.user_id: True, outsider.user_id: True})

    assert read_error(response) == (404, "not_found")
    assert (await read_event(admin, event))["attendees"] == []


async def test_newer_mark_wins_for_its_member_only(admin, member, other_member):
    event = await create_past_event(admin)
    await post_marks(admin, event, {member.user_id: True})

    marks = {member.user_id: False, other_member.user_id: False}
    result = read_body(await post_marks(admin, event, marks, format_time(hours=-1)))

    assert get_marks(result) == {"Rekha Kale": False, "Sunita Devi": True}
    assert result["supersededUserIds"] == [member.user_id]


@pytest.mark.parametrize("clock_error_days", [-1, 1], ids=["day slow", "day fast"])
async def test_repeated_request_does_not_undo_a_correction(admin, member, clock_error_days):
    event, updated_at = await create_past_event(admin), format_time(days=clock_error_days)
    await post_marks(admin, event, {member.user_id: False}, updated_at)
    await post_marks(admin, event, {member.user_id: True})

    result = read_body(await post_marks(admin, event, {member.user_id: False}, updated_at))

    assert get_marks(result) == {"Sunita Devi": True}


async def test_participation_counts_the_marked_events_beyond_its_page(admin, member):
    for days_ago, attended in enumerate([False, True, True, None], start=1):
        await post_marks(admin, await create_past_event(admin, days_ago), {member.user_id: attended})
    await post_action(member, await create_event(admin), "join")

    record = await member.read(f"members/{member.user_id}/participation", limit=2)

    assert (record["attendedCount"], record["markedCount"]) == (2, 3)
    assert [item["attended"] for item in record["items"]] == [False, True]


async def test_only_an_admin_reads_the_participation_of_another(admin, member, other_member):
    path = f"members/{member.user_id}/participation"

    assert (await admin.read(path))["markedCount"] == 0
    assert read_error(await other_member.get(path)) == (404, "not_found")


async def test_changed_mark_updates_attended_count(admin, member):
    event = await create_past_event(admin)
    await post_marks(admin, event, {admin.user_id: True, member.user_id: True})

    detail = read_body(await post_marks(admin, event, {member.user_id: False}))

    assert detail["attendedCount"] == 1
