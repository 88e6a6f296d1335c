import codecs
import re
from datetime import timedelta

import pytest

from mandali.core.clock import get_now
from tests.helpers.cashbook import create_entry
from tests.helpers.events import create_event, post_marks
from tests.helpers.ledger import create_due, create_verified_payment
from tests.helpers.reports import APRIL, MARCH, read_csv_rows, to_instant
from tests.helpers.responses import read_body

pytestmark = pytest.mark.usefixtures("set_date")

YEAR_END = {"date": "2026-03-31"}
QUERIES = {
    "collections": MARCH,
    "arrears": YEAR_END,
    "receipts-and-payments": MARCH,
    "balance-sheet": YEAR_END,
    "loans": YEAR_END,
    "attendance": MARCH,
}


@pytest.mark.parametrize("name", QUERIES)
async def test_hindi_file_has_a_byte_order_mark_and_no_english_label(admin, member, name):
    await create_due(admin, member, 200_00, dueDate="2026-03-10")
    await create_verified_payment(admin, member, 50_00)

    content = (await admin.get(f"reports/{name}.csv", **QUERIES[name], language="hi")).content

    assert content.startswith(codecs.BOM_UTF8)
    assert not re.search("[A-Za-z]", re.sub("Jyoti Self-Help Group|Sunita Devi|Asha Jadhav|INR", "", content.decode()))


async def test_arrears_keep_a_formula_as_text_and_amounts_numeric(factory, admin):
    await create_due(admin, await factory.create_member(admin, "=1+1"), 1_50_000_05, dueDate="2026-03-10")

    assert await read_csv_rows(admin, "arrears", **YEAR_END) == [
        ["Arrears by age"],
        ["Group", "Jyoti Self-Help Group"],
        ["Date", "2026-03-31"],
        ["Currency", "INR"],
        [],
        [
            *("Member number", "Member", "Oldest due date"),
            *("1 to 30 days", "31 to 60 days", "61 to 90 days", "91 days or more", "Total"),
        ],
        ["2", "'=1+1", "2026-03-10", "150000.05", "0.00", "0.00", "0.00", "150000.05"],
        ["Total", "", "", "150000.05", "0.00", "0.00", "0.00", "150000.05"],
    ]


@pytest.mark.parametrize(("text", "expected"), [("=1+1", "'=1+1"), ("बचत ₹200", "बचत ₹200")])
async def test_attendance_keeps_users_text(factory, admin, text, expected):
    member = await factory.create_member(admin, text)
    event = await create_event(admin, get_now() - timedelta(days=1), title=text)
    read_body(await post_marks(admin, event, {member.user_id: False}))

    rows = await read_csv_rows(admin, "attendance", **MARCH)

    assert ["2026-03-04", expected, "0", "1"] in rows
    assert ["2", expected, "0", "1"] in rows


async def test_group_name_stays_text(factory):
    user = await factory.create_user()
    admin = user.switch_to(read_body(await user.post("/orgs", {"name": "=1+1"}))["id"])

    assert ["Group", "'=1+1"] in await read_csv_rows(admin, "balance-sheet", **YEAR_END)


async def test_negative_amount_stays_numeric(admin):
    await create_entry(admin, "income", 10_00)
    await create_entry(admin, "expense", 10_05)

    assert ["Surplus", "-0.05"] in await read_csv_rows(admin, "balance-sheet", **YEAR_END)


async def test_payment_after_local_midnight_is_absent_from_march(admin, member, set_date):
    await create_due(admin, member, 200_00)
    set_date("2026-04-01")
    await create_verified_payment(admin, member, 200_00, paidAt=to_instant("2026-04-01", "00:30"))

    assert ["Savings", "200.00"] not in await read_csv_rows(admin, "receipts-and-payments", **MARCH)
    assert ["Savings", "200.00"] in await read_csv_rows(admin, "receipts-and-payments", **APRIL)
    assert ["Total", "200.00", "0.00", "0.00", "200.00", "0.00"] in await read_csv_rows(admin, "collections", **MARCH)
