import pytest

from tests.helpers.images import upload_image
from tests.helpers.ledger import (
    create_verified_payment,
    list_ids,
    submit_payment,
)


@pytest.mark.parametrize("search", ["rekha", "50% off", "7009 1824", "1,234"])
async def test_search_matches_name_note_reference_and_amount(admin, member, other_member, search):
    await submit_payment(member, referenceId="1", note="500 off")
    expected = await submit_payment(other_member, 1234_00, referenceId="700918245531", note="Got 50% off")

    assert await list_ids(admin, "payments", search=search) == [expected["id"]]


@pytest.mark.parametrize("field", ["note", "referenceId"])
@pytest.mark.parametrize("search", ["%", "_", "\\"])
async def test_search_treats_a_like_metacharacter_as_text(admin, member, field, search):
    await submit_payment(member, **{field: "AB"})
    expected = await submit_payment(member, **{field: f"A{search}B"})

    assert await list_ids(admin, "payments", search=search) == [expected["id"]]


async def test_member_filter_matches_either_side(admin, member, other_member):
    await submit_payment(member)
    expected = await submit_payment(member, direction="to_member", counterpartyUserId=other_member.user_id)

    assert await list_ids(admin, "payments", memberUserId=other_member.user_id) == [expected["id"]]


async def test_filters_show_a_member_nothing_of_others(member, other_member):
    await submit_payment(other_member)

    assert await list_ids(member, "payments", memberUserId=other_member.user_id) == []
    assert await list_ids(member, "payments", search="Rekha") == []


async def test_row_has_a_thumbnail_that_loads(client, member):
    await submit_payment(member, imageKey=await upload_image(member))

    [item] = (await member.read("payments"))["items"]

    assert (await client.get(item["image"]["thumbnailUrl"])).status_code == 200


async def test_admin_rows_have_review_flags(admin, member):
    await create_verified_payment(admin, member, referenceId="700918245531")
    await submit_payment(member, 500_00, referenceId="700918245531", ocrRaw={"amountPaise": 50_00, "outcome": "failed"})

    flags = [item["reviewFlags"] for item in (await admin.read("payments"))["items"]]

    assert flags == [["duplicate", "amount_mismatch", "receipt_failed"], []]
