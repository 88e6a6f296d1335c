import csv

import pytest

from tests.helpers.ledger import (
    create_verified_payment,
    reverse_payment,
    submit_payment,
)
from tests.helpers.responses import read_error

MARCH = {"from": "2026-03-01", "to": "2026-03-31"}


async def list_amounts(user, **params):
    items = (await user.read("transactions", **params))["items"]
    return [(item["type"], item["amountPaise"], item["isReversal"]) for item in items]


async def read_csv(admin, **params):
    response = await admin.get("transactions.csv", **params)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines(keepends=True)))


async def test_transaction_type_is_relative_to_the_viewer(admin, member, other_member):
    await create_verified_payment(admin, member, 100_00)
    await create_verified_payment(admin, member, 200_00, direction="to_member", counterpartyUserId=other_member.user_id)
    await submit_payment(member, 300_00)

    assert await list_amounts(member) == [("sent", 200_00, False), ("sent", 100_00, False)]
    assert await list_amounts(other_member) == [("received", 200_00, False)]
    assert await list_amounts(admin) == [("between_members", 200_00, False), ("received", 100_00, False)]


async def test_type_and_search_filter_the_history(admin, member, other_member):
    await create_verified_payment(admin, member, 100_00)
    await create_verified_payment(admin, member, 200_00, direction="to_member", counterpartyUserId=other_member.user_id)

    assert await list_amounts(admin, type="received") == [("received", 100_00, False)]
    assert await list_amounts(admin, search="rekha") == [("between_members", 200_00, False)]


async def test_payment_and_its_reversal_are_both_listed_across_pages(admin, member):
    await reverse_payment(admin, await create_verified_payment(admin, member, 100_00))

    first_page = await member.read("transactions", limit=1)

    assert first_page["items"][0]["isReversal"]
    assert await list_amounts(member, cursor=first_page["nextCursor"]) == [("sent", 100_00, False)]


async def test_later_reversal_leaves_the_totals_of_march(admin, member):
    await reverse_payment(admin, await create_verified_payment(admin, member, 100_00, paidAt="2026-03-20T10:00:00Z"))

    assert (await admin.read("transactions/totals", **MARCH))["receivedPaise"] == 100_00
    assert (await admin.read("transactions/totals"))["receivedPaise"] == 0


async def test_member_cannot_read_the_history_of_another(member, other_member):
    assert read_error(await member.get("transactions", memberUserId=other_member.user_id)) == (404, "not_found")


async def test_inverted_date_range_is_refused(member):
    response = await member.get("transactions", **{"from": "2026-04-01", "to": "2026-03-01"})

    assert read_error(response) == (422, "invalid_input")


async def test_payment_after_local_midnight_belongs_to_april(admin, member):
    await create_verified_payment(admin, member, paidAt="2026-04-01T00:30:00+05:30")

    assert await read_csv(admin, **MARCH) == []
    assert [(row["Date"], row["Time"]) for row in await read_csv(admin, **{"from": "2026-04-01"})] == [
        ("2026-04-01", "00:30")
    ]


async def test_csv_is_utf8_with_a_byte_order_mark(admin, member):
    await create_verified_payment(admin, member, note="बचत ₹200")

    content = (await admin.get("transactions.csv")).content

    assert content.startswith(b"\xef\xbb\xbf")
    assert "बचत ₹200".encode() in content


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", '=A1,"b"\nc'])
async def test_csv_keeps_formulas_as_text(admin, member, text):
    await create_verified_payment(admin, member, note=text, referenceId=text)

    [row] = await read_csv(admin)

    assert (row["Note"], row["Reference"]) == (f"'{text}", f"'{text}")


@pytest.mark.parametrize(
    ("reference_id", "expected"), [("618784452726", "'618784452726"), ("004512", "'004512"), ("4512", "4512")]
)
async def test_csv_keeps_every_digit_of_a_reference(admin, member, reference_id, expected):
    await create_verified_payment(admin, member, referenceId=reference_id)

    assert [row["Reference"] for row in await read_csv(admin)] == [expected]


async def test_csv_amounts_are_numeric_and_a_reversal_is_negative(admin, member):
    await reverse_payment(admin, await create_verified_payment(admin, member, 1_50_000_05))

    assert [row["Amount"] for row in await read_csv(admin)] == ["150000.05", "-150000.05"]


async def test_csv_has_only_its_own_organization(factory, admin, member):
    await create_verified_payment(admin, member)

    assert await read_csv(await factory.create_admin()) == []
