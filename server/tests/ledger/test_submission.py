import asyncio
from datetime import timedelta

import pytest

from mandali.core.clock import get_now
from tests.helpers.images import upload_image
from tests.helpers.ledger import build_payment, create_due, submit_payment
from tests.helpers.responses import read_error


async def test_submitted_payment_reaches_the_admin(admin, member):
    payment = await submit_payment(member, method="upi", imageKey=await upload_image(member))

    queue = await admin.read("payments", status="submitted")
    assert [(item["id"], item["payerDisplayName"]) for item in queue["items"]] == [(payment["id"], "Sunita Devi")]


async def test_submitted_payment_changes_no_balance(admin, member):
    await create_due(admin, member, 1500_00)
    await submit_payment(member, 1500_00)

    dashboard = await member.read("dashboard")
    assert (dashboard["owedByMePaise"], dashboard["totalSentPaise"]) == (1500_00, 0)


async def test_concurrent_repeats_store_one_payment(member):
    body = build_payment(500_00)

    responses = await asyncio.gather(*(member.post("payments", body) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert len((await member.read("payments"))["items"]) == 1


async def test_same_id_with_another_amount_is_a_conflict(member):
    body = build_payment(500_00)
    await member.post("payments", body)

    assert read_error(await member.post("payments", {**body, "amountPaise": 600_00})) == (409, "id_conflict")


async def test_same_request_from_another_member_is_a_conflict(member, other_member):
    body = build_payment()
    await member.post("payments", body)

    assert read_error(await other_member.post("payments", body)) == (409, "id_conflict")


@pytest.mark.parametrize("amount_paise", [0, -1, 1_000_000_001, 10.5, "100"])
async def test_invalid_amount_is_refused(member, amount_paise):
    assert read_error(await member.post("payments", build_payment(amount_paise))) == (422, "invalid_input")


async def test_future_date_is_refused(member):
    body = build_payment(paidAt=(get_now() + timedelta(hours=1)).isoformat())

    assert read_error(await member.post("payments", body)) == (422, "paid_in_future")


async def test_upi_payment_needs_an_image(member):
    assert read_error(await member.post("payments", build_payment(method="upi"))) == (422, "image_required")


async def test_image_of_another_member_cannot_be_attached(member, other_member):
    body = build_payment(imageKey=await upload_image(other_member))

    assert read_error(await member.post("payments", body)) == (422, "image_key_unknown")


async def test_payment_to_oneself_is_refused(member):
    body = build_payment(direction="to_member", counterpartyUserId=member.user_id)

    assert read_error(await member.post("payments", body)) == (422, "counterparty_invalid")


async def test_pages_cover_every_payment_once(member):
    paid_at = get_now().isoformat()
    expected_ids = [(await submit_payment(member, paidAt=paid_at))["id"] for _ in range(3)]

    first_page = await member.read("payments", limit=2)
    second_page = await member.read("payments", limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == sorted(expected_ids, reverse=True)
    assert second_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(member):
    assert read_error(await member.get("payments", cursor="nonsense")) == (422, "invalid_input")
