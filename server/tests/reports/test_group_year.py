"""A self-help group's financial year, through the API."""

from datetime import date
from uuid import uuid4

from mandali.core.clock import get_month_start
from tests.helpers.cashbook import create_entry
from tests.helpers.ledger import create_due, create_verified_payment, submit_payment
from tests.helpers.loan_books import repay_loan
from tests.helpers.loans import create_active_loan
from tests.helpers.reports import read_balances, to_amounts
from tests.helpers.responses import read_body

YEAR = {"from": "2026-04-01", "to": "2027-03-31"}
MEETING_DATES = [get_month_start(date(2026, 4, 1), index).replace(day=10) for index in range(12)]
LOAN_DATE = date(2026, 7, 10)


async def collect_savings(admin, members, day):
    """Every member is billed each month. The first pays monthly, and the others half a year at a time."""
    batch = {"id": str(uuid4()), "amountPaise": 200_00, "category": "savings", "dueDate": str(day)}
    read_body(await admin.post("dues/batch", batch))
    amounts = [200_00, *([1200_00] * (len(members) - 1) if day.month in (4, 10) else [])]
    payments = [
        await submit_payment(member, amount_paise, allocationTargets=["savings"])
        for member, amount_paise in zip(members, amounts, strict=False)
    ]
    versions = [{"id": payment["id"], "version": payment["version"]} for payment in payments]
    read_body(await admin.post("payments/verify", {"payments": versions}))


async def test_year_ends_at_the_worked_figures(factory, admin, member, bill_loans):
    members = [member, admin, *[await factory.create_member(admin) for _ in range(18)]]
    await create_due(admin, member, 60_00, category="fine", dueDate="2026-04-10")
    for day in MEETING_DATES:
        await bill_loans(day)
        await collect_savings(admin, members, day)
        if day == LOAN_DATE:
            await create_entry(admin, "grant", 15_000_00, account="bank")
            loan = await create_active_loan(admin, member, principalPaise=10_000_00, termMonths=10)
        elif day > LOAN_DATE:
            await repay_loan(admin, member, loan, (await admin.read(f"loans/{loan['id']}"))["openPaise"])
    await create_verified_payment(admin, member, 60_00)
    await create_entry(admin, "income", 310_00, account="bank", head="bank_interest")
    await create_entry(admin, "expense", 450_00)
    await bill_loans(YEAR["to"])

    report = await member.read("reports/receipts-and-payments", **YEAR)
    assert to_amounts(report["receipts"]) == {
        "savings": 48_000_00,
        "grant": 15_000_00,
        "loan_principal": 8_000_00,
        "loan_interest": 1_040_00,
        "fine": 60_00,
        "bank_interest": 310_00,
    }
    assert to_amounts(report["payments"]) == {"loan_disbursement": 10_000_00, "expense": 450_00}
    assert (report["receiptsPaise"], report["paymentsPaise"]) == (72_410_00, 10_450_00)
    assert report["closing"]["totalPaise"] == 61_960_00
    assert (await member.read("reports/balance-sheet", date=YEAR["to"]))["assets"]["totalPaise"] == 63_960_00
    balances = await read_balances(member, YEAR["to"])
    assert balances.pop("cash") + balances.pop("bank") == 61_960_00
    assert balances == {"loans": 2_000_00, "savings": 48_000_00, "grants": 15_000_00, "surplus": 960_00}
