import pytest

from tests.helpers.images import create_image, upload_image
from tests.helpers.ledger import (
    build_payment,
    post_rejection,
    post_verification,
    submit_payment,
)
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def duplicate(member, other_member):
    await submit_payment(other_member, referenceId="abcd 7009 1824")
    return await submit_payment(member, referenceId="ABCD70091824")


async def test_reference_matches_without_case_and_spaces(duplicate):
    assert duplicate["hasDuplicate"]


async def test_duplicate_needs_confirmation(admin, duplicate):
    assert read_error(await post_verification(admin, duplicate)) == (409, "duplicate_unconfirmed")


async def test_confirmed_duplicate_is_verified(admin, duplicate):
    assert read_body(await post_verification(admin, duplicate, confirmDuplicate=True))["status"] == "verified"


async def test_only_the_admin_sees_the_other_payment(admin, member, duplicate):
    path = f"payments/{duplicate['id']}"

    assert [item["payment"]["payerDisplayName"] for item in (await admin.read(path))["duplicates"]] == ["Rekha Kale"]
    assert (await member.read(path))["duplicates"] == []


async def test_same_image_is_a_duplicate(member, other_member):
    image = create_image()
    await submit_payment(other_member, imageKey=await upload_image(other_member, image))

    assert (await submit_payment(member, imageKey=await upload_image(member, image)))["hasDuplicate"]


async def test_same_details_without_a_reference_are_a_duplicate(member):
    await submit_payment(member, referenceId=None, paidAt="2026-04-01T00:30:00+05:30")

    assert (await submit_payment(member, referenceId=None, paidAt="2026-04-01T23:00:00+05:30"))["hasDuplicate"]


async def test_empty_references_do_not_match(member, other_member):
    await submit_payment(other_member, referenceId=" ")

    assert not (await submit_payment(member, referenceId=" "))["hasDuplicate"]


async def test_rejected_payment_is_not_a_duplicate(admin, member):
    await post_rejection(admin, await submit_payment(member, referenceId="700918245531"))

    assert not (await submit_payment(member, referenceId="700918245531"))["hasDuplicate"]


async def test_same_details_on_another_local_date_are_not_a_duplicate(member):
    await submit_payment(member, referenceId=None, paidAt="2026-03-31T23:50:00+05:30")

    assert not (await submit_payment(member, referenceId=None, paidAt="2026-04-01T00:10:00+05:30"))["hasDuplicate"]


async def test_check_reveals_only_that_a_duplicate_exists(member, other_member):
    await submit_payment(other_member, referenceId="700918245531")

    response = await member.post("payments/duplicate-check", build_payment(referenceId="7009 1824 5531"))

    assert read_body(response) == {"hasDuplicate": True}


async def test_check_matches_details(member):
    body = build_payment(referenceId=None)
    await member.post("payments", body)

    assert read_body(await member.post("payments/duplicate-check", {**body, "id": None}))["hasDuplicate"]


async def test_check_ignores_the_payment_being_edited(member):
    body = build_payment()
    await member.post("payments", body)

    assert not read_body(await member.post("payments/duplicate-check", body))["hasDuplicate"]


async def test_check_cannot_ask_about_another_member(member, other_member):
    body = build_payment(memberUserId=other_member.user_id, referenceId=None)

    assert read_error(await member.post("payments/duplicate-check", body)) == (403, "admin_required")
