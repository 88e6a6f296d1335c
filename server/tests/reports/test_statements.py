from uuid import UUID, uuid4

import pytest

from mandali.core.database import open_transaction
from mandali.ledger.cash_models import CashHead
from mandali.ledger.dues import insert_due
from mandali.ledger.models import Due, DueCategory
from mandali.organizations.access import authorize_member
from mandali.reports.labels import LABELS
from mandali.reports.schemas import Head
from tests.helpers.cashbook import create_entry, create_opening_savings
from tests.helpers.ledger import (
    add_savings,
    create_due,
    create_verified_payment,
    create_verified_payout,
    post_refund,
    post_waiver,
    post_withdrawal,
    reverse_payment,
    submit_payment,
)
from tests.helpers.reports import APRIL, read_balances, to_amounts
from tests.helpers.responses import read_body

pytestmark = pytest.mark.usefixtures("set_date")

YEAR_END = "2026-03-31"


@pytest.fixture
def insert_contract_due(resources, admin):
    """No route creates the dues of a loan or a chit."""

    async def insert(category, amount_paise, **party):
        party_ids = {f"{role}_user_id": UUID(user.user_id) for role, user in party.items()}
        due = Due(id=uuid4(), request_hash=b"", category=category, amount_paise=amount_paise, **party_ids)
        async with open_transaction(resources) as session:
            await insert_due(session, await authorize_member(session, UUID(admin.org_id), UUID(admin.user_id)), due)
        return await admin.read(f"dues/{due.id}")

    return insert


@pytest.fixture
async def refund_payout(admin, member):
    """The payout of a refund of ₹300, from a payment of ₹1,000 that was then reversed."""
    payment = await create_verified_payment(admin, member, 1000_00)
    payout = await create_verified_payout(admin, read_body(await post_refund(admin, payment, 300_00)))
    await reverse_payment(admin, payment)
    return payout


async def waive_open_dues(admin):
    for due in (await admin.read("dues", state="open"))["items"]:
        read_body(await post_waiver(admin, due))


def test_every_category_and_cash_head_is_a_labelled_head():
    assert {*DueCategory, *CashHead} <= set(Head) <= set(LABELS)


async def test_receipts_and_payments_lead_from_opening_to_closing(admin, member, set_date):
    await create_entry(admin, "opening_balance", 5000_00, account="bank")
    await add_savings(admin, member, 500_00)
    set_date("2026-04-03")
    await create_due(admin, member, 20_00, category="fine")
    await create_verified_payment(admin, member, 50_00)
    await create_verified_payout(admin, read_body(await post_withdrawal(admin, member, 100_00)))
    await create_entry(admin, "grant", 1000_00, account="bank")
    await create_entry(admin, "expense", 40_00, head="stationery")
    await create_entry(admin, "transfer", 300_00)

    report = await member.read("reports/receipts-and-payments", **APRIL)

    assert report["opening"] == {"cashPaise": 500_00, "bankPaise": 5000_00, "totalPaise": 5500_00}
    assert to_amounts(report["receipts"]) == {"fine": 20_00, "advance": 30_00, "grant": 1000_00}
    assert to_amounts(report["payments"]) == {"savings_withdrawal": 100_00, "stationery": 40_00}
    assert (report["receiptsPaise"], report["paymentsPaise"]) == (1050_00, 140_00)
    assert report["closing"] == {"cashPaise": 110_00, "bankPaise": 6300_00, "totalPaise": 6410_00}


async def test_surplus_is_income_received_less_expenses(admin, member, other_member):
    await create_due(admin, other_member, 70_00, category="fee")
    await create_due(admin, member, 20_00, category="fine")
    await create_verified_payment(admin, member, 20_00)
    await create_entry(admin, "income", 15_00, head="bank_interest")
    await create_entry(admin, "expense", 5_00)

    statement = (await member.read("reports/balance-sheet", date=YEAR_END))["incomeStatement"]

    assert to_amounts(statement["income"]) == {"fine": 20_00, "bank_interest": 15_00}
    assert to_amounts(statement["expenses"]) == {"expense": 5_00}
    assert await read_balances(member, YEAR_END) == {"cash": 30_00, "surplus": 30_00}


async def test_opening_reserve_is_opening_funds_less_opening_savings(admin, member):
    await create_entry(admin, "opening_balance", 1000_00)
    await create_opening_savings(admin, member, 800_00)

    assert await read_balances(admin, YEAR_END) == {"cash": 1000_00, "savings": 800_00, "openingReserve": 200_00}


async def test_only_the_groups_verified_money_counts(factory, admin, member, other_member):
    await submit_payment(member)
    await create_due(admin, member, category="other", creditorUserId=other_member.user_id)
    await create_verified_payment(admin, member, direction="to_member", counterpartyUserId=other_member.user_id)
    await create_entry(await factory.create_admin(), "grant")

    assert await read_balances(admin, YEAR_END) == {}


async def test_paid_refund_shortfall_is_no_income(admin, member, refund_payout):
    assert await read_balances(admin, YEAR_END) == {"cash": -300_00, "advances": -300_00}

    await create_verified_payment(admin, member, 300_00)

    assert await read_balances(admin, YEAR_END) == {}


async def test_waived_refund_shortfall_is_an_expense(admin, refund_payout):
    await waive_open_dues(admin)

    assert await read_balances(admin, YEAR_END) == {"cash": -300_00, "surplus": -300_00}


async def test_waiving_a_reopened_refund_offsets_its_waived_shortfall(admin, refund_payout):
    await reverse_payment(admin, refund_payout)

    await waive_open_dues(admin)

    assert await read_balances(admin, YEAR_END) == {}


async def test_loans_outstanding_are_disbursed_less_repaid_and_written_off(admin, member, insert_contract_due):
    await create_verified_payout(admin, await insert_contract_due(DueCategory.LOAN_DISBURSEMENT, 1000, creditor=member))
    await insert_contract_due(DueCategory.LOAN_INTEREST, 20, debtor=member)
    await insert_contract_due(DueCategory.LOAN_PRINCIPAL, 300, debtor=member)
    await create_verified_payment(admin, member, 220)

    await waive_open_dues(admin)

    assert await read_balances(admin, YEAR_END) == {"cash": -780, "loans": 700, "surplus": -80}


async def test_chit_funds_are_installments_less_prizes(admin, member, insert_contract_due):
    await insert_contract_due(DueCategory.CHIT_INSTALLMENT, 1000, debtor=member)
    await create_verified_payment(admin, member, 900)
    await create_verified_payout(admin, await insert_contract_due(DueCategory.CHIT_PRIZE, 600, creditor=member))

    await waive_open_dues(admin)

    assert await read_balances(admin, YEAR_END) == {"cash": 300, "chitFunds": 400, "surplus": -100}
