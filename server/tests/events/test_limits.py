import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from mandali.core.clock import get_day_start, get_month_start, get_now, get_today
from mandali.core.database import open_transaction
from mandali.organizations.models import Organization
from tests.helpers.events import build_event, build_period, create_event, post_action, put_event
from tests.helpers.responses import read_error

LIMIT_ERROR = (409, "event_limit_reached")
MONTH_START = get_day_start(get_month_start(get_today("Asia/Kolkata"), 2), "Asia/Kolkata")
PREVIOUS_MONTH_END = MONTH_START - timedelta(minutes=1)


@pytest.fixture
async def month_events(admin):
    return [await create_event(admin, MONTH_START + timedelta(days=index)) for index in range(10)]


async def test_concurrent_creates_and_approvals_stop_at_ten(admin, member):
    requests = [await create_event(member, MONTH_START) for _ in range(7)]

    responses = await asyncio.gather(
        *(admin.post("events", build_event(MONTH_START)) for _ in range(7)),
        *(post_action(admin, request, "approve") for request in requests),
    )

    assert [read_error(response) for response in responses if not response.is_success] == [LIMIT_ERROR] * 4


async def test_month_boundary_is_local_midnight(admin, month_events):
    assert read_error(await admin.post("events", build_event(MONTH_START))) == LIMIT_ERROR
    assert (await admin.post("events", build_event(PREVIOUS_MONTH_END))).status_code == 201


async def test_request_is_accepted_in_a_full_month_but_not_approved(admin, member, month_events):
    request = await create_event(member, MONTH_START)

    assert read_error(await post_action(admin, request, "approve")) == LIMIT_ERROR


async def test_event_cannot_move_into_a_full_month(admin, month_events):
    event = await create_event(admin, PREVIOUS_MONTH_END)

    assert read_error(await put_event(admin, event, **build_period(MONTH_START))) == LIMIT_ERROR


async def test_event_can_move_within_a_full_month(admin, month_events):
    response = await put_event(admin, month_events[0], **build_period(MONTH_START + timedelta(days=20)))

    assert response.status_code == 200


async def test_cancelled_event_does_not_count(admin, month_events):
    await post_action(admin, month_events[0], "cancel")

    assert (await admin.post("events", build_event(MONTH_START))).status_code == 201


@pytest.mark.parametrize(("remaining_days", "expected_status"), [(1, 201), (-1, 409)], ids=["current", "expired"])
async def test_pro_plan_removes_the_limit_until_it_expires(
    resources, admin, month_events, remaining_days, expected_status
):
    values = {"plan": "pro", "plan_expires_at": get_now() + timedelta(days=remaining_days)}
    async with open_transaction(resources) as session:
        await session.execute(update(Organization).where(Organization.id == UUID(admin.org_id)).values(values))

    assert (await admin.post("events", build_event(MONTH_START))).status_code == expected_status
