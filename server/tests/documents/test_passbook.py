import csv
import io
from datetime import timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest

from mandali.core.clock import get_now, get_today
from mandali.reports.documents import passbook as passbook_service
from mandali.reports.documents import service
from tests.helpers import ledger
from tests.helpers.clock import advance_clock
from tests.helpers.loans import create_active_loan
from tests.helpers.responses import read_body

MARCH_END, APRIL_START = "2024-03-31T23:59:00+05:30", "2024-04-01T00:00:00+05:30"


def get_purposes(line):
    return {purpose["head"]: purpose["amountPaise"] for purpose in line["purposes"]}


def get_values(passbook, *names):
    return [tuple(line[name] for name in names) for line in reversed(passbook["items"])]


async def test_payment_is_one_line_with_its_purposes(admin, member):
    await ledger.create_due(admin, member, 500_00)
    await ledger.create_due(admin, member, 50_00, category="fine")
    payment = await ledger.create_verified_payment(admin, member, 600_00)

    [line] = (await member.read("passbook"))["items"]

    assert get_purposes(line) == {"savings": 500_00, "fine": 50_00, "advance": 50_00}
    assert (line["recordId"], line["receiptNumber"]) == (payment["id"], payment["receiptNumber"])
    assert (line["paidInPaise"], line["savingsPaise"], line["advancePaise"]) == (600_00, 500_00, 50_00)


async def test_advance_becomes_savings_when_its_due_is_created(admin, member):
    await ledger.create_verified_payment(admin, member, 800_00)
    await ledger.create_due(admin, member, 500_00)

    assert get_values(await member.read("passbook"), "kind", "paidInPaise", "savingsPaise", "advancePaise") == [
        ("payment", 800_00, 0, 800_00),
        ("advance_use", 0, 500_00, 300_00),
    ]


async def test_withdrawal_is_paid_out_of_savings(admin, member):
    await ledger.add_savings(admin, member, 500_00)
    await ledger.create_verified_payout(admin, read_body(await ledger.post_withdrawal(admin, member, 200_00)))

    passbook = await member.read("passbook")

    assert get_values(passbook, "kind", "paidOutPaise", "savingsPaise")[-1] == ("payout", 200_00, 300_00)
    assert passbook["summary"]["closingSavingsPaise"] == await ledger.get_balance(member, "savings")


async def test_reversal_is_a_line_with_opposite_amounts(admin, member):
    await ledger.reverse_payment(admin, await ledger.add_savings(admin, member, 500_00))

    passbook = await member.read("passbook")

    expected = [(False, 500_00, 500_00), (True, -500_00, 0)]
    assert get_values(passbook, "isReversal", "paidInPaise", "savingsPaise") == expected
    assert (passbook["summary"]["paidInPaise"], passbook["summary"]["openDuesPaise"]) == (0, 500_00)


async def test_later_reversal_leaves_an_earlier_period_unchanged(admin, member):
    with advance_clock(days=-3):
        period = {"to": str(get_today("Asia/Kolkata"))}
    with advance_clock(days=-4):
        await ledger.create_due(admin, member, 700_00)
        payment = await ledger.create_verified_payment(admin, member, 500_00)
    expected = await member.read("passbook", **period)

    await ledger.reverse_payment(admin, payment)

    assert await member.read("passbook", **period) == expected
    assert expected["summary"]["openDuesPaise"] == 200_00


async def test_opening_savings_are_a_line(admin, member):
    entry = {"id": str(uuid4()), "kind": "opening_savings", "memberUserId": member.user_id, "date": "2024-03-01"}
    read_body(await admin.post("cash-entries", entry | {"amountPaise": 9000_00}))

    expected = [("opening_savings", 0, 9000_00)]
    assert get_values(await member.read("passbook"), "kind", "paidInPaise", "savingsPaise") == expected


async def test_written_off_shortfall_restores_the_advance_to_zero(admin, member):
    payment = await ledger.create_verified_payment(admin, member, 300_00)
    await ledger.create_verified_payout(admin, read_body(await ledger.post_refund(admin, payment, 300_00)))
    await ledger.reverse_payment(admin, payment)
    [shortfall] = (await member.read("dues", state="open"))["items"]
    read_body(await ledger.post_waiver(admin, shortfall))

    assert get_values(await member.read("passbook"), "kind", "advancePaise")[-1] == ("write_off", 0)


async def test_period_starts_at_local_midnight_with_opening_figures(admin, member):
    await ledger.create_verified_payment(admin, member, 100_00, paidAt=MARCH_END)
    await ledger.create_verified_payment(admin, member, 20_00, paidAt=APRIL_START)

    passbook = await member.read("passbook", **{"from": "2024-04-01", "to": "2024-04-30"})

    assert get_values(passbook, "paidInPaise", "advancePaise") == [(20_00, 120_00)]
    assert (passbook["summary"]["openingAdvancePaise"], passbook["summary"]["paidInPaise"]) == (100_00, 20_00)


async def test_period_ends_no_later_than_today(member):
    passbook = await member.read("passbook", to=str((get_now() + timedelta(days=90)).date()))

    assert passbook["summary"]["toDate"] == str(get_today("Asia/Kolkata"))


async def test_pages_continue_the_running_balance_within_one_instant(admin, member):
    for amount_paise in (100, 200, 400):
        await ledger.create_verified_payment(admin, member, amount_paise, paidAt=MARCH_END)

    first_page = await member.read("passbook", limit=2)
    second_page = await member.read("passbook", limit=2, cursor=first_page["nextCursor"])

    assert [line["advancePaise"] for line in first_page["items"] + second_page["items"]] == [700, 300, 100]


async def test_only_the_members_verified_payments_to_the_group_are_listed(admin, member, other_member):
    await ledger.add_savings(admin, other_member, 500_00)
    await ledger.submit_payment(member)
    await ledger.create_verified_payment(admin, member, direction="to_member", counterpartyUserId=other_member.user_id)

    assert (await admin.read("passbook", memberUserId=member.user_id))["items"] == []


@pytest.mark.parametrize("path", ["passbook", "passbook.csv", "passbook.pdf"])
async def test_member_cannot_read_another_members_passbook(member, other_member, path):
    assert (await member.get(path, memberUserId=other_member.user_id)).status_code == 404


async def test_csv_has_opening_row_lines_and_totals(admin, member):
    await ledger.create_verified_payment(admin, member, 100_50, paidAt=APRIL_START)

    response = await member.get("passbook.csv", **{"from": "2024-04-01", "to": "2024-04-30"})

    assert list(csv.reader(io.StringIO(response.content.decode("utf-8-sig")))) == [
        ["Passbook"],
        ["Group", ANY],
        ["Member", "Sunita Devi"],
        ["Member number", "2"],
        ["Currency", "INR"],
        ["Dues to the group", "0.00"],
        [],
        ["Date", "Particulars", "Receipt", "Paid in", "Paid out", "Advance", "Savings balance"],
        ["2024-04-01", "Opening balance", "", "", "", "0.00", "0.00"],
        ["2024-04-01", "Advance", "1", "100.50", "", "100.50", "0.00"],
        ["2024-04-30", "Closing balance", "", "100.50", "0.00", "100.50", "0.00"],
    ]


async def test_csv_of_a_borrower_has_the_loan_balance(admin, member):
    await create_active_loan(admin, member, principalPaise=1000_00)

    rows = list(csv.reader(io.StringIO((await member.get("passbook.csv")).text)))

    assert [row[-1] for row in rows[-4:]] == ["Loan balance", "0.00", "1000.00", "1000.00"]


async def test_csv_escapes_a_name_that_is_a_formula(factory, admin):
    member = await factory.create_member(admin, "=1+1")

    assert "Member,'=1+1" in (await member.get("passbook.csv")).text


@pytest.mark.parametrize(("language", "title"), [("en", "Passbook"), ("hi", "पासबुक")])
async def test_pdf_names_the_member_and_the_savings(admin, member, drawn_lines, language, title):
    await ledger.add_savings(admin, member, 1_50_000_00)

    response = await member.get("passbook.pdf", language=language)

    assert (response.headers["Content-Type"], response.content[:5]) == ("application/pdf", b"%PDF-")
    assert {title, "Sunita Devi", "₹1,50,000.00"} <= set(drawn_lines)


async def test_file_with_too_many_lines_is_refused(admin, member, monkeypatch):
    monkeypatch.setattr(passbook_service, "MAX_FILE_LINE_COUNT", 1)
    for amount_paise in (100, 200):
        await ledger.create_verified_payment(admin, member, amount_paise)

    response = await member.get("passbook.pdf")

    assert (response.status_code, response.json()["code"]) == (422, "passbook_too_long")


async def test_files_are_rate_limited(member, monkeypatch):
    monkeypatch.setattr(service, "DOCUMENT_LIMIT", type(service.DOCUMENT_LIMIT)(1))

    assert [(await member.get("passbook.csv")).status_code for _ in range(2)] == [200, 429]
