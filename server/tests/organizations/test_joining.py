import asyncio

import pytest

from tests.helpers.members import post_action
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def join_code(admin):
    return (await admin.read(""))["joinCode"]


async def post_code(user, join_code):
    return await user.post("/memberships", {"joinCode": join_code})


async def post_branch(user, parent_org_id):
    return await user.post("/orgs", {"name": "Jyoti Self-Help Group", "branch": "Sinnar", "parentOrgId": parent_org_id})


async def test_code_ignores_case_and_spaces(factory, admin, join_code):
    membership = read_body(await post_code(await factory.create_user(), f"{join_code[:4]} {join_code[4:].lower()}"))

    assert (membership["orgId"], membership["status"]) == (admin.org_id, "pending")


async def test_repeated_registration_creates_one_membership(factory, join_code):
    user = await factory.create_user()

    responses = await asyncio.gather(*(post_code(user, join_code) for _ in range(3)))

    assert len({read_body(response)["id"] for response in responses}) == 1


async def test_rejected_applicant_applies_again(factory, admin, join_code):
    applicant = await factory.create_member(admin, status="pending")
    await post_action(admin, applicant, "reject", reason="Unknown to us")

    membership = read_body(await post_code(applicant, join_code))

    assert (membership["status"], membership["rejectReason"]) == ("pending", None)


@pytest.mark.parametrize(("status", "code"), [("active", "already_member"), ("deactivated", "membership_deactivated")])
async def test_existing_member_cannot_apply(factory, admin, join_code, status, code):
    member = await factory.create_member(admin, status=status)

    assert read_error(await post_code(member, join_code)) == (409, code)


async def test_eleventh_attempt_is_refused_even_when_correct(factory, join_code):
    user = await factory.create_user()
    for _ in range(10):
        assert read_error(await post_code(user, "00000000")) == (422, "join_code_unknown")

    assert read_error(await post_code(user, join_code)) == (429, "rate_limited")


async def test_50_members_join_from_one_address(factory, join_code):
    responses = [await post_code(await factory.create_user(), join_code) for _ in range(50)]

    assert {response.status_code for response in responses} == {201}


async def test_branch_takes_the_currency_and_time_zone_of_its_parent(admin):
    settings = {"currency": "NPR", "timeZone": "Asia/Kathmandu"}
    await admin.patch("settings", settings)

    branch = read_body(await post_branch(admin, admin.org_id))

    assert branch.items() >= {"parentOrgId": admin.org_id, **settings}.items()


async def test_branch_needs_an_admin_of_the_parent(member):
    assert read_error(await post_branch(member, member.org_id)) == (403, "admin_required")


async def test_branch_cannot_have_a_branch(admin):
    branch = read_body(await post_branch(admin, admin.org_id))

    assert read_error(await post_branch(admin, branch["id"])) == (409, "branch_nested")


async def test_parent_grants_no_access_to_its_branch(factory, admin):
    second_admin = await factory.create_member(admin, role="admin")
    branch = read_body(await post_branch(admin, admin.org_id))

    assert read_error(await second_admin.switch_to(branch["id"]).get("")) == (403, "membership_inactive")
