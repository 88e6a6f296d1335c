import asyncio

from tests.helpers.clock import advance_clock
from tests.helpers.members import (
    add_placeholder,
    build_placeholder,
    build_receipt,
    count_active_members,
    fill_organization,
    post_action,
)
from tests.helpers.responses import read_body, read_error

LIMIT_ERROR = (409, "member_limit_reached")


async def test_26th_member_is_refused(admin, applicant):
    await fill_organization(admin, 25)

    assert read_error(await post_action(admin, applicant, "approve")) == LIMIT_ERROR


async def test_concurrent_requests_admit_only_the_25th_member(factory, admin):
    applicants = [await factory.create_member(admin, status="pending") for _ in range(3)]
    former_members = [await factory.create_member(admin, status="deactivated") for _ in range(3)]
    await fill_organization(admin, 24)

    responses = await asyncio.gather(
        *(post_action(admin, user, "approve") for user in applicants),
        *(post_action(admin, user, "reactivate") for user in former_members),
        *(admin.post("members", build_placeholder()) for _ in range(3)),
    )

    assert [read_error(response) for response in responses if response.is_error] == [LIMIT_ERROR] * 8
    assert await count_active_members(admin) == 25


async def test_bulk_approval_over_the_limit_reports_the_available_count(factory, admin, applicant):
    second_applicant = await factory.create_member(admin, status="pending")
    await fill_organization(admin, 24)

    response = await admin.post("members/approve", {"userIds": [applicant.user_id, second_applicant.user_id]})

    assert response.json()["details"] == {"limit": 25, "availableCount": 1}
    assert await count_active_members(admin) == 24


async def test_link_to_an_active_member_is_allowed_at_the_limit(admin, applicant):
    placeholder = await add_placeholder(admin)
    await fill_organization(admin, 25)

    read_body(await post_action(admin, applicant, "approve", linkToUserId=placeholder["userId"]))

    assert await count_active_members(admin) == 25


async def test_link_to_a_deactivated_member_is_refused_at_the_limit(admin, applicant):
    placeholder = await add_placeholder(admin)
    await admin.post(f"members/{placeholder['userId']}/deactivate")
    await fill_organization(admin, 25)

    assert read_error(await post_action(admin, applicant, "approve", linkToUserId=placeholder["userId"])) == LIMIT_ERROR


async def test_expired_plan_keeps_its_members_and_admits_no_more(admin):
    await admin.post("plan", build_receipt(days=1))
    await fill_organization(admin, 26)

    with advance_clock(days=2):
        assert read_error(await admin.post("members", build_placeholder())) == LIMIT_ERROR
        assert await count_active_members(admin) == 26
