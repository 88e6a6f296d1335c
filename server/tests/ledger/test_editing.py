from datetime import timedelta

import pytest

from mandali.core.clock import get_now
from tests.helpers.clock import advance_clock
from tests.helpers.images import upload_image
from tests.helpers.ledger import (
    build_payment,
    create_verified_payment,
    post_rejection,
    post_verification,
    submit_payment,
)
from tests.helpers.responses import read_body, read_error

CLOCK_OFFSETS = [timedelta(days=-1), timedelta(0), timedelta(days=1)]


def build_edit(amount_paise, status="submitted", offset=timedelta(0), **fields):
    return build_payment(amount_paise, status=status, updatedAt=(get_now() + offset).isoformat(), **fields)


async def put_edit(user, payment, body):
    return await user.request("PUT", f"payments/{payment['id']}", json=body)


@pytest.mark.parametrize("offset", CLOCK_OFFSETS, ids=str)
async def test_queued_create_and_edits_do_not_conflict(member, offset):
    first_edit, second_edit = build_edit(600_00, offset=offset), build_edit(700_00, offset=offset)

    with advance_clock(hours=3):
        payment = await submit_payment(member, 500_00)
        read_body(await put_edit(member, payment, first_edit))

        assert read_body(await put_edit(member, payment, second_edit))["amountPaise"] == 700_00


@pytest.mark.parametrize("offset", CLOCK_OFFSETS, ids=str)
async def test_rejected_payment_is_submitted_again(admin, member, offset):
    payment = await submit_payment(member)
    await put_edit(member, payment, build_edit(400_00))
    await post_rejection(admin, await admin.read(f"payments/{payment['id']}"))

    edited = read_body(await put_edit(member, payment, build_edit(600_00, "rejected", offset)))

    assert (edited["status"], edited["reason"], edited["amountPaise"]) == ("submitted", None, 600_00)


@pytest.mark.parametrize("offset", CLOCK_OFFSETS, ids=str)
@pytest.mark.parametrize(("post_decision", "status"), [(post_verification, "verified"), (post_rejection, "rejected")])
async def test_unseen_decision_wins(admin, member, post_decision, status, offset):
    payment = await submit_payment(member, 500_00)
    await post_decision(admin, payment)

    response = await put_edit(member, payment, build_edit(600_00, offset=offset))

    current = response.json()["details"]["current"]
    assert read_error(response) == (409, "edit_conflict")
    assert (current["status"], current["amountPaise"]) == (status, 500_00)


async def test_older_edit_loses(member):
    payment = await submit_payment(member)
    older_edit = build_edit(600_00)
    await put_edit(member, payment, build_edit(700_00))

    assert read_error(await put_edit(member, payment, older_edit)) == (409, "edit_conflict")


async def test_fast_clock_does_not_block_a_later_edit(member):
    payment = await submit_payment(member)
    await put_edit(member, payment, build_edit(600_00, offset=timedelta(days=1)))

    assert read_body(await put_edit(member, payment, build_edit(700_00)))["amountPaise"] == 700_00


async def test_repeat_does_not_undo_a_later_edit(member):
    payment = await submit_payment(member)
    edit = build_edit(600_00, offset=timedelta(days=1))
    await put_edit(member, payment, edit)
    await put_edit(member, payment, build_edit(700_00))

    assert read_body(await put_edit(member, payment, edit))["amountPaise"] == 700_00


async def test_repeat_does_not_undo_a_second_rejection(admin, member):
    payment = read_body(await post_rejection(admin, await submit_payment(member)))
    edit = build_edit(600_00, "rejected")
    await post_rejection(admin, read_body(await put_edit(member, payment, edit)))

    assert read_body(await put_edit(member, payment, edit))["status"] == "rejected"


async def test_edit_of_an_earlier_rejection_loses(admin, member):
    payment = read_body(await post_rejection(admin, await submit_payment(member)))
    stale_edit = build_edit(600_00, "rejected", version=payment["version"])
    await post_rejection(admin, read_body(await put_edit(member, payment, build_edit(700_00, "rejected"))))

    assert read_error(await put_edit(member, payment, stale_edit)) == (409, "edit_conflict")


async def test_repeated_create_keeps_the_edit(member):
    body = build_payment(500_00)
    await member.post("payments", body)
    await put_edit(member, body, build_edit(600_00))

    assert read_body(await member.post("payments", body))["amountPaise"] == 600_00


async def test_edit_invalidates_the_version_that_the_admin_saw(admin, member):
    payment = await submit_payment(member, 500_00)
    await put_edit(member, payment, build_edit(5000_00))

    assert read_error(await post_verification(admin, payment)) == (409, "payment_changed")


async def test_verified_payment_is_locked(admin, member):
    payment = await create_verified_payment(admin, member)

    assert read_error(await put_edit(member, payment, build_edit(1, "verified"))) == (409, "edit_conflict")


async def test_only_the_submitter_edits_a_proof(admin, member, other_member):
    payment = await submit_payment(member, direction="to_member", counterpartyUserId=other_member.user_id)

    assert read_error(await put_edit(other_member, payment, build_edit(1))) == (403, "payment_not_editable")
    assert read_error(await put_edit(admin, payment, build_edit(1))) == (403, "payment_not_editable")


async def test_another_admin_edits_an_entry_and_keeps_its_member_and_image(factory, admin, member):
    image_key = await upload_image(admin)
    payment = await submit_payment(admin, memberUserId=member.user_id, imageKey=image_key)
    other_admin = await factory.create_member(admin, role="admin")

    edited = read_body(await put_edit(other_admin, payment, build_edit(600_00, imageKey=image_key)))

    assert (edited["payerUserId"], edited["imageKey"]) == (member.user_id, image_key)
