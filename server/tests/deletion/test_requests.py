import asyncio
from datetime import datetime, timedelta

import pytest

from mandali.core.clock import get_now
from tests.helpers.clock import advance_clock
from tests.helpers.responses import read_body, read_error


@pytest.mark.parametrize("status", ["active", "pending", "rejected", "deactivated"])
async def test_profile_shows_a_request_whatever_the_membership_status(factory, admin, status):
    user = await factory.create_member(admin, status=status)

    await user.post("/me/deletion")

    scheduled_at = datetime.fromisoformat((await user.read("/me"))["deletionScheduledAt"])
    assert abs(scheduled_at - get_now() - timedelta(days=14)) < timedelta(minutes=1)


async def test_repeated_request_keeps_its_date(member):
    deletion = read_body(await member.post("/me/deletion"))

    with advance_clock(days=3):
        assert read_body(await member.post("/me/deletion")) == deletion


async def test_cancellation_clears_the_date(member):
    await member.post("/me/deletion")

    assert read_body(await member.request("DELETE", "/me/deletion"))["scheduledAt"] is None


@pytest.mark.usefixtures("member")
async def test_last_admin_is_refused_with_the_organization_name(admin):
    response = await admin.post("/me/deletion")

    assert read_error(response) == (409, "deletion_last_admin")
    assert response.json()["details"]["organizations"] == [{"id": admin.org_id, "name": "Jyoti Self-Help Group"}]


async def test_admin_without_other_active_members_can_leave(factory, admin):
    await factory.create_member(admin, status="deactivated")

    assert (await admin.post("/me/deletion")).is_success


@pytest.mark.usefixtures("member")
async def test_only_one_of_two_concurrent_admins_can_leave(factory, admin):
    second_admin = await factory.create_member(admin, role="admin")

    responses = await asyncio.gather(admin.post("/me/deletion"), second_admin.post("/me/deletion"))

    assert sorted(response.status_code for response in responses) == [200, 409]
