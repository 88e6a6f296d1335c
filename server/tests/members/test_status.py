import asyncio

import pytest

from tests.helpers.live import open_socket, receive_message
from tests.helpers.members import add_placeholder, get_own_membership, post_action
from tests.helpers.responses import read_body, read_error

ACTIONS = ["approve", "reject", "deactivate", "reactivate", "promote", "demote", "unlink"]


async def test_approval_activates_and_numbers_the_applicant(admin, applicant):
    read_body(await post_action(admin, applicant, "approve"))

    membership = await get_own_membership(applicant)
    assert (membership["status"], membership["memberNumber"]) == ("active", 2)


async def test_bulk_approval_numbers_each_applicant_once_in_order(factory, admin, applicant):
    second_applicant = await factory.create_member(admin, status="pending")
    user_ids = [second_applicant.user_id, applicant.user_id, second_applicant.user_id]

    read_body(await admin.post("members/approve", {"userIds": user_ids}))

    assert [(await get_own_membership(user))["memberNumber"] for user in (second_applicant, applicant)] == [2, 3]


async def test_bulk_approval_approves_nobody_when_one_is_not_pending(admin, applicant, member):
    response = await admin.post("members/approve", {"userIds": [applicant.user_id, member.user_id]})

    assert read_error(response) == (409, "membership_changed")
    assert (await get_own_membership(applicant))["status"] == "pending"


async def test_applicant_reads_the_rejection_reason(admin, applicant):
    read_body(await post_action(admin, applicant, "reject", reason="Not from our village"))

    membership = await get_own_membership(applicant)
    assert (membership["status"], membership["rejectReason"]) == ("rejected", "Not from our village")


async def test_rejection_needs_a_reason(admin, applicant):
    assert read_error(await post_action(admin, applicant, "reject", reason=" ")) == (422, "invalid_input")


async def test_deactivation_ends_access_at_once(admin, member):
    read_body(await post_action(admin, member, "deactivate"))

    assert read_error(await member.get("dashboard")) == (403, "membership_inactive")


async def test_deactivated_member_is_notified(server_address, admin, member):
    async with open_socket(server_address, member) as socket:
        await post_action(admin, member, "deactivate")

        message = await receive_message(socket)

    assert (message["resource"], message["id"]) == ("membership", member.user_id)


async def test_member_is_not_notified_of_a_rejection(server_address, admin, applicant, member):
    async with open_socket(server_address, member) as socket:
        await post_action(admin, applicant, "reject", reason="Unknown to us")
        placeholder = await add_placeholder(admin)

        assert (await receive_message(socket))["id"] == placeholder["userId"]


async def test_reactivation_restores_access(factory, admin):
    member = await factory.create_member(admin, status="deactivated")

    read_body(await post_action(admin, member, "reactivate"))

    assert (await member.get("dashboard")).status_code == 200


async def test_reactivation_does_not_approve_an_applicant(admin, applicant):
    assert read_error(await post_action(admin, applicant, "reactivate")) == (409, "membership_changed")


async def test_promoted_member_can_demote_the_creator(admin, member):
    read_body(await post_action(admin, member, "promote"))

    read_body(await post_action(member, admin, "demote"))

    assert read_error(await admin.get("members")) == (403, "admin_required")


async def test_member_without_a_login_cannot_be_promoted(admin):
    placeholder = await add_placeholder(admin)

    assert read_error(await admin.post(f"members/{placeholder['userId']}/promote")) == (409, "login_required")


@pytest.mark.parametrize("action", ["deactivate", "demote"])
async def test_last_active_admin_is_kept(factory, admin, action):
    await factory.create_member(admin, role="admin", status="deactivated")

    assert read_error(await post_action(admin, admin, action)) == (409, "last_admin")


@pytest.mark.parametrize("action", ["deactivate", "demote"])
async def test_concurrent_resignations_keep_one_admin(factory, admin, action):
    admins = [admin, *[await factory.create_member(admin, role="admin") for _ in range(4)]]

    responses = await asyncio.gather(*(post_action(user, user, action) for user in admins))

    assert sorted(response.status_code for response in responses) == [204, 204, 204, 204, 409]


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_needs_an_admin(member, other_member, action):
    assert read_error(await post_action(member, other_member, action, reason="No")) == (403, "admin_required")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_does_not_reach_another_organization(factory, member, action):
    other_admin = await factory.create_admin()

    assert read_error(await post_action(other_admin, member, action, reason="No")) == (404, "not_found")
