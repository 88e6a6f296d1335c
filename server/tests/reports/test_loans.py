"""Loans in the reports. A loan that is disbursed on 5 March has its first installment on 5 April."""

import pytest

from tests.helpers.ledger import create_due, create_verified_payment, reverse_payment
from tests.helpers.loan_books import post_write_off, repay_loan
from tests.helpers.loans import create_active_loan, create_approved_loan, disburse_loan, post_decision
from tests.helpers.reports import APRIL, MARCH, read_balances, read_csv_rows, read_money_reports, to_amounts
from tests.helpers.responses import read_body

pytestmark = pytest.mark.usefixtures("set_date")

TERMS = {"principalPaise": 10_000_00, "termMonths": 10}
TOTAL_NAMES = ("outstandingPaise", "latePaise", "atRiskPaise", "overduePaise")


async def read_totals(admin, day):
    report = await admin.read("reports/loans", date=day)
    return tuple(report[name] for name in TOTAL_NAMES)


async def test_fee_is_income_once_the_disbursement_is_complete(admin, member, set_date):
    loan = await create_approved_loan(admin, member, feePaise=400_00, **TERMS)
    await disburse_loan(admin, loan, 5000_00)
    set_date("2026-03-08")

    await disburse_loan(admin, loan, 4600_00)

    assert await read_balances(admin, "2026-03-07") == {"cash": -5000_00, "loans": 5000_00}
    assert await read_balances(admin, "2026-03-08") == {"cash": -9600_00, "loans": 10_000_00, "surplus": 400_00}
    sheet = await admin.read("reports/balance-sheet", date="2026-03-08")
    assert to_amounts(sheet["incomeStatement"]["income"]) == {"loan_fee": 400_00}


async def test_running_loan_adds_to_the_opening_reserve_on_its_entry_date(admin, member):
    await create_approved_loan(admin, member, principalPaise=4000_00, isOpening=True, firstDueDate="2026-04-05")

    assert await read_balances(admin, "2026-03-04") == {}
    assert await read_balances(admin, "2026-03-05") == {"loans": 4000_00, "openingReserve": 4000_00}


async def test_cancelled_running_loan_leaves_the_books_on_the_day_of_its_cancellation(admin, member, set_date):
    loan = await create_approved_loan(admin, member, isOpening=True, firstDueDate="2026-03-06")
    set_date("2026-03-08")

    read_body(await post_decision(admin, loan, "cancel"))

    assert await read_balances(admin, "2026-03-07") == {"loans": 500_00, "openingReserve": 500_00}
    assert await read_balances(admin, "2026-03-08") == {}
    assert await read_totals(admin, "2026-03-08") == (0, 0, 0, 0)
    assert [line["loanPaise"] for line in (await member.read("passbook"))["items"]] == [0, 500_00]


async def test_reversed_disbursement_undoes_the_fee_and_the_dues_in_april_only(admin, member, bill_loans, set_date):
    payout = await disburse_loan(admin, await create_approved_loan(admin, member, feePaise=400_00, **TERMS))
    await bill_loans("2026-03-30")
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-08")

    await reverse_payment(admin, payout)

    april = await read_money_reports(admin, APRIL)
    assert await read_money_reports(admin, MARCH) == march
    assert (april["balances"], april["arrears"]["totalPaise"], april["loans"]["items"]) == ({}, 0, [])
    assert not any(april["collections"]["totals"].values())
    assert (await admin.read("reports/arrears", date="2026-04-07"))["totalPaise"] == 1200_00


async def test_fee_is_income_once_after_a_second_disbursement(admin, member):
    loan = await create_approved_loan(admin, member, feePaise=400_00, **TERMS)
    await reverse_payment(admin, await disburse_loan(admin, loan))

    await disburse_loan(admin, loan)

    assert await read_balances(admin, "2026-03-05") == {"cash": -9600_00, "loans": 10_000_00, "surplus": 400_00}


async def test_reversed_repayment_counts_in_may_only(admin, member, bill_loans, set_date):
    loan = await create_active_loan(admin, member, **TERMS)
    await bill_loans("2026-04-05")
    repayment = await repay_loan(admin, member, loan, 1200_00)
    april = await read_money_reports(admin, APRIL)
    set_date("2026-05-02")

    await reverse_payment(admin, repayment)

    assert await read_money_reports(admin, APRIL) == april
    assert april["balances"] == {"cash": -8800_00, "loans": 9000_00, "surplus": 200_00}
    assert await read_balances(admin, "2026-05-02") == {"cash": -10_000_00, "loans": 10_000_00}
    assert await read_totals(admin, "2026-05-02") == (10_000_00, 10_000_00, 0, 1200_00)


async def test_write_off_is_an_expense_of_the_principal_alone(admin, member, bill_loans):
    loan = await create_active_loan(admin, member, **TERMS)
    await bill_loans("2026-04-20")

    read_body(await post_write_off(admin, loan))

    assert await read_balances(admin, "2026-04-20") == {"cash": -10_000_00, "surplus": -10_000_00}
    assert await read_totals(admin, "2026-04-20") == (0, 0, 0, 0)


async def test_whole_principal_is_at_risk_after_30_days(admin, member, other_member, bill_loans):
    await create_active_loan(admin, member, **TERMS)
    await create_active_loan(admin, other_member, principalPaise=3000_00, firstDueDate="2026-05-10")
    await bill_loans("2026-04-05")

    assert await read_totals(admin, "2026-04-05") == (13_000_00, 0, 0, 0)
    assert await read_totals(admin, "2026-05-05") == (13_000_00, 10_000_00, 0, 1200_00)
    assert await read_totals(admin, "2026-05-06") == (13_000_00, 0, 10_000_00, 1200_00)


async def test_other_arrears_do_not_put_a_loan_at_risk(admin, member):
    await create_active_loan(admin, member, **TERMS)
    await create_due(admin, member, dueDate="2025-01-10")

    assert await read_totals(admin, "2026-03-05") == (10_000_00, 0, 0, 0)


async def test_pages_list_the_longest_overdue_loan_first(admin, member, bill_loans):
    late_loan = await create_active_loan(admin, member, principalPaise=1000_00)
    current_loan = await create_active_loan(admin, member, firstDueDate="2026-04-25", **TERMS)
    await bill_loans("2026-04-10")

    first_page = await admin.read("reports/loans", date="2026-04-10", limit=1)
    second_page = await admin.read("reports/loans", date="2026-04-10", cursor=first_page["nextCursor"])

    items = [(item["loanId"], item["overdueDays"]) for item in first_page["items"] + second_page["items"]]
    assert items == [(late_loan["id"], 5), (current_loan["id"], 0)]


async def test_group_has_loans_from_its_first_one(admin, member):
    assert not (await admin.read("reports/loans", date="2026-03-05"))["hasLoans"]

    await create_approved_loan(admin, member, **TERMS)

    assert (await admin.read("reports/loans", date="2026-03-05"))["hasLoans"]


async def test_csv_lists_each_loan_and_the_totals(factory, admin, bill_loans):
    await create_active_loan(admin, await factory.create_member(admin, "=1+1"), **TERMS)
    await bill_loans("2026-04-05")

    assert (await read_csv_rows(admin, "loans", date="2026-05-06"))[-2:] == [
        ["2", "'=1+1", "31", "10000.00", "10000.00", "1200.00"],
        ["Total", "", "", "10000.00", "10000.00", "1200.00"],
    ]


async def test_passbook_follows_the_principal(admin, member, bill_loans):
    await create_approved_loan(admin, member, principalPaise=500_00, isOpening=True, firstDueDate="2026-04-25")
    await create_active_loan(admin, member, feePaise=400_00, **TERMS)
    await bill_loans("2026-04-05")
    await create_verified_payment(admin, member, 1200_00)

    passbook = await member.read("passbook")

    lines = [(line["kind"], to_amounts(line["purposes"]), line["loanPaise"]) for line in reversed(passbook["items"])]
    assert lines == [
        ("opening_loan", {"opening_loan": 500_00}, 500_00),
        ("payout", {"loan_disbursement": 9600_00, "loan_fee": 400_00}, 10_500_00),
        ("payment", {"loan_principal": 1000_00, "loan_interest": 200_00}, 9500_00),
    ]
    assert passbook["summary"]["closingLoanPaise"] == 9500_00
