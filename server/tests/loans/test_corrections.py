"""Interest follows the repayments that stand, whenever they were verified or reversed."""

import asyncio
from uuid import uuid4

import pytest

from mandali.loans.arithmetic import LoanMethod
from mandali.loans.billing import bill_organizations
from tests.helpers.ledger import create_verified_payout, post_refund, post_waiver, reverse_payment
from tests.helpers.reports import read_balances
from tests.helpers.responses import read_body


async def submit_first_principal(lender):
    """The second installment is billed with ₹10 of interest, of which the returned payment saves ₹2."""
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    payment = await lender.submit_repayment(loan, 100_00, ["loan_principal"])
    await lender.run_job("2027-10-15")
    return loan, payment


async def test_late_verification_waives_overcharged_interest(lender):
    loan, payment = await submit_first_principal(lender)
    await lender.verify_payment(payment)
    assert await lender.list_billed(loan, "waivedPaise") == [0, 2_00]


async def test_only_the_overcharged_part_of_an_allocation_is_released(lender):
    loan, payment = await submit_first_principal(lender)
    await lender.repay_loan(loan, 10_00, ["loan_interest"])
    interest_payment = await lender.repay_loan(loan, 11_00, ["loan_interest"])
    targets = {"allocationTargets": ["savings"]}
    read_body(await lender.admin.request("PUT", f"advances/{interest_payment['id']}/targets", json=targets))
    await lender.verify_payment(payment)
    detail = await lender.read_loan(loan)
    assert (detail["interestPaidPaise"], detail["openPaise"], detail["writtenOffPaise"]) == (18_00, 100_00, 0)
    assert [advance["advancePaise"] for advance in (await lender.admin.read("advances"))["items"]] == [3_00]


async def test_passbook_lists_a_partial_release_without_a_negative_advance(lender):
    loan, payment = await submit_first_principal(lender)
    await lender.repay_loan(loan, 20_00, ["loan_interest"])
    await lender.verify_payment(payment)
    passbook = await lender.admin.read("passbook", memberUserId=lender.member.user_id)
    assert [line["advancePaise"] for line in passbook["items"][:2]] == [2_00, 10_00]


async def test_order_of_verification_does_not_change_the_interest(lender):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    payment = await lender.submit_repayment(loan, 110_00)
    await lender.run_job("2027-10-15")
    await lender.repay_loan(loan, 110_00)
    await lender.verify_payment(payment)
    detail = await lender.read_loan(loan)
    assert (detail["interestPaidPaise"], detail["repaidPaise"]) == (18_00, 200_00)
    assert [advance["advancePaise"] for advance in (await lender.admin.read("advances"))["items"]] == [2_00]


async def test_paid_overcharge_of_a_closed_loan_is_a_refundable_advance(lender):
    loan = await lender.start_loan(termMonths=1)
    await lender.run_job("2027-09-15")
    late_payment = await lender.submit_repayment(loan, 500_00, ["loan_principal"])
    await lender.run_job("2027-10-15")
    interest_payment = await lender.repay_loan(loan, 20_00, ["loan_interest"])
    await lender.set_date("2027-10-20")
    await lender.verify_payment(late_payment)
    assert await read_balances(lender.admin, "2027-10-20") == {"cash": 20_00, "advances": 10_00, "surplus": 10_00}

    await create_verified_payout(lender.admin, read_body(await post_refund(lender.admin, interest_payment, 10_00)))
    assert await read_balances(lender.admin, "2027-10-20") == {"cash": 10_00, "surplus": 10_00}
    assert (await lender.read_loan(loan))["state"] == "closed"


async def test_forgiven_interest_is_neither_returned_nor_billed_again(lender):
    loan, payment = await submit_first_principal(lender)
    await lender.repay_loan(loan, 14_00, ["loan_interest"])
    read_body(await post_waiver(lender.admin, {"id": (await lender.list_billed(loan, "interestDueId"))[1]}))
    await reverse_payment(lender.admin, await lender.verify_payment(payment))
    detail = await lender.read_loan(loan)
    assert (detail["interestPaidPaise"], detail["openPaise"]) == (14_00, 200_00)


async def test_reversal_restores_waived_interest(lender):
    loan, payment = await submit_first_principal(lender)
    await reverse_payment(lender.admin, await lender.verify_payment(payment))
    assert await lender.list_billed(loan, "kind") == ["scheduled", "scheduled", "adjustment"]
    assert await lender.list_billed(loan, "openPaise") == [110_00, 108_00, 2_00]


async def test_reentered_repayment_waives_the_adjustment_of_its_reversal(lender):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    payment, replacement = await lender.repay_loan(loan, 110_00), await lender.submit_repayment(loan, 110_00)
    await lender.run_job("2027-10-15")
    await reverse_payment(lender.admin, payment)
    assert await lender.list_billed(loan, "openPaise") == [110_00, 108_00, 2_00]
    await lender.verify_payment(replacement)
    assert await lender.list_billed(loan, "openPaise") == [0, 108_00, 0]


@pytest.mark.parametrize("amount_paise", [210_00, 500_00])
@pytest.mark.parametrize("method", LoanMethod)
async def test_reversed_prepayment_costs_the_same_interest_as_an_unpaid_one(lender, method, amount_paise):
    loans = [await lender.start_loan(method=method) for _ in range(2)]
    for loan in loans:
        read_body(await lender.post_prepayment(loan, amount_paise))
    payment = await lender.repay_loan(loans[0], amount_paise)
    await lender.run_job("2027-09-15")
    await reverse_payment(lender.admin, payment)
    assert [sum(await lender.list_billed(loan, "interestPaise")) for loan in loans] == [10_00, 10_00]


@pytest.mark.parametrize("method", LoanMethod)
async def test_cancelled_prepayment_saves_no_interest(lender, method):
    loan, prepayment_id = await lender.start_loan(method=method), str(uuid4())
    read_body(await lender.post_prepayment(loan, 210_00, id=prepayment_id))
    await lender.run_job("2027-09-15")
    response = await lender.admin.post(f"loans/{loan['id']}/prepayments/cancel", {"prepaymentId": prepayment_id})
    assert read_body(response)["totalInterestPaise"] == loan["totalInterestPaise"]


@pytest.mark.parametrize("method", LoanMethod)
async def test_early_closure_that_is_verified_late_costs_no_interest(lender, method):
    loan = await lender.start_loan(method=method)
    read_body(await lender.post_prepayment(loan, 500_00))
    payment = await lender.submit_repayment(loan, 500_00)
    await lender.run_job("2027-10-15")
    await lender.verify_payment(payment)
    detail = await lender.read_loan(loan)
    assert (detail["state"], detail["totalInterestPaise"], detail["nextDueDate"]) == ("closed", 0, None)


async def test_concurrent_job_and_verification_bill_the_same_interest(lender, resources):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    payment = await lender.submit_repayment(loan, 110_00)
    await lender.set_date("2027-10-10")
    await asyncio.gather(bill_organizations(resources), lender.verify_payment(payment))
    assert await lender.list_billed(loan, "openPaise") == [0, 108_00]
