import pytest

from tests.helpers.events import create_event, create_past_event, post_action, post_marks
from tests.helpers.reports import MARCH
from tests.helpers.responses import read_body

pytestmark = pytest.mark.usefixtures("set_date")


def list_counts(report, key):
    return [(item[key], item["attendedCount"], item["markedCount"]) for item in report["items"]]


@pytest.fixture
async def meetings(admin, member, other_member):
    """Three meetings in March, latest first, of which the first has no marks; and one in February."""
    unmarked, second, first, february = [await create_past_event(admin, days_ago) for days_ago in (1, 2, 3, 10)]
    for event, is_other_present in [(first, True), (second, False), (february, True)]:
        read_body(await post_marks(admin, event, {member.user_id: True, other_member.user_id: is_other_present}))
    return [unmarked["id"], second["id"], first["id"]]


async def test_attendance_by_meeting(admin, meetings):
    report = await admin.read("reports/attendance", **MARCH, limit=2)

    assert list_counts(report, "eventId") == [(meetings[0], 0, 0), (meetings[1], 1, 2)]
    assert (report["meetingCount"], report["attendedCount"], report["markedCount"]) == (3, 3, 4)
    next_page = await admin.read("reports/attendance", **MARCH, cursor=report["nextCursor"])
    assert list_counts(next_page, "eventId") == [(meetings[2], 2, 2)]


async def test_attendance_by_member(factory, admin, meetings):
    await factory.create_member(admin, status="pending")

    report = await admin.read("reports/attendance/members", **MARCH)

    assert list_counts(report, "displayName") == [("Asha Jadhav", 0, 0), ("Rekha Kale", 1, 2), ("Sunita Devi", 2, 2)]


async def test_future_and_cancelled_meetings_do_not_count(admin, set_date):
    read_body(await post_action(admin, await create_event(admin), "cancel", reason="Heavy rain"))
    set_date("2026-03-20")
    await create_event(admin)

    report = await admin.read("reports/attendance", **MARCH)

    assert (report["meetingCount"], report["items"]) == (0, [])
