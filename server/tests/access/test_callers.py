"""Every operation against every kind of caller.

The request that others are refused must then succeed for its rightful caller, so no refusal is due to a bad sample.
"""

from dataclasses import replace

import pytest

from tests.access.calls import Access, build_call, prepare_call
from tests.access.records import INACTIVE_STATUSES, Records
from tests.access.samples import parametrize_samples
from tests.helpers.responses import read_error

UNAUTHORIZED = (401, "session_expired")
INACTIVE = (403, "membership_inactive")
NOT_ADMIN = (403, "admin_required")


@pytest.fixture(scope="module")
async def other_users(group, other_group):
    """The inactive callers have the admin role, so only their status stops them."""
    logged_out_admin = await group.create_member(role="admin")
    await logged_out_admin.post("/auth/logout")
    return {
        "anonymous": replace(group.admin, token=""),
        "logged_out": logged_out_admin,
        "other_organization": other_group.admin,
        **{status: await group.create_member(role="admin", status=status) for status in INACTIVE_STATUSES},
    }


def get_expected_refusals(sample):
    refusals = {"anonymous": UNAUTHORIZED, "logged_out": UNAUTHORIZED}
    if sample.access is not Access.USER:
        # `POST /orgs` has one refusal for everyone who is not an admin of `parentOrgId`.
        refusal = NOT_ADMIN if sample.operation_id == "create_organization" else INACTIVE
        refusals |= dict.fromkeys(("other_organization", *INACTIVE_STATUSES), refusal)
    if sample.access is Access.ADMIN:
        refusals["member"] = NOT_ADMIN
    return refusals


@parametrize_samples(Access.USER, Access.MEMBER, Access.ADMIN)
async def test_only_a_caller_with_access_succeeds(group, other_users, sample):
    call, rightful_caller = await prepare_call(sample, group)
    callers, expected_refusals = other_users | {"member": group.member}, get_expected_refusals(sample)
    if sample.operation_id == "update_payment" and sample.access is Access.ADMIN:
        expected_refusals["member"] = (403, "payment_not_editable")

    refusals = {name: read_error(await call.send(callers[name])) for name in expected_refusals}
    response = await call.send(rightful_caller)

    assert refusals == expected_refusals
    assert response.is_success, response.text


@parametrize_samples(Access.MEMBER)
async def test_admin_can_do_what_a_member_can(group, sample):
    call = await build_call(sample, Records(group, group.admin))

    response = await call.send(group.admin)

    assert response.is_success, response.text


@parametrize_samples(Access.USER)
async def test_own_routes_are_open_to_every_role_and_status(group, sample):
    for options in ({"role": "admin"}, *({"status": status} for status in INACTIVE_STATUSES)):
        user = await group.create_member(**options)

        response = await (await build_call(sample, Records(group, user))).send(user)

        assert response.is_success, (options, response.text)
