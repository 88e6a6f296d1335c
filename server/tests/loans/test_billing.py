import asyncio

from mandali.loans.billing import bill_organizations
from tests.helpers.ledger import create_due, get_open_amounts, post_reversal, reverse_payment
from tests.helpers.loans import create_approved_loan, create_loan, disburse_loan, post_decision
from tests.helpers.members import add_placeholder, post_action
from tests.helpers.responses import read_body, read_error


async def test_marathi_manual_example_with_missed_months(lender):
    loan = await lender.start_loan()
    months = ["2027-09", "2027-10", "2027-11", "2027-12", "2028-01", "2028-02"]
    balances = []
    for month, amount_paise in zip(months, [110_00, 108_00, 6_00, 206_00, 2_00, 102_00], strict=True):
        await lender.run_job(f"{month}-15")
        await lender.repay_loan(loan, amount_paise, ["loan_interest"] if amount_paise < 100_00 else None)
        balances.append((await lender.read_loan(loan))["outstandingPaise"])
    await lender.run_job("2028-05-15")

    detail = await lender.read_loan(loan)
    assert balances == [400_00, 300_00, 300_00, 100_00, 100_00, 0]
    assert [row["interestPaise"] for row in detail["schedule"]] == [10_00, 8_00, 6_00, 6_00, 2_00, 2_00]
    assert (detail["state"], detail["interestPaidPaise"], loan["totalInterestPaise"]) == ("closed", 34_00, 30_00)


async def test_installment_is_billed_seven_days_ahead(lender):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-07")
    assert await lender.list_billed(loan, "dueDate") == []
    await lender.run_job("2027-09-08")
    assert await lender.list_billed(loan, "dueDate") == ["2027-09-15"]


async def test_concurrent_jobs_catch_up_exactly_once(lender, resources):
    loan = await lender.start_loan()
    await lender.set_date("2027-11-10")
    await asyncio.gather(bill_organizations(resources), bill_organizations(resources))
    assert await lender.list_billed(loan, "state") == ["late", "late", "due"]
    assert (await lender.read_loan(loan))["openPaise"] == 330_00


async def test_payment_for_one_loan_settles_no_other_due(lender):
    first_loan, second_loan = await lender.start_loan(), await lender.start_loan()
    await lender.run_job("2027-09-15")
    savings_due = await create_due(lender.admin, lender.member)
    await lender.repay_loan(second_loan, 300_00)
    await lender.run_job("2027-10-15")
    assert await lender.list_billed(first_loan, "paidPaise") == [0, 0]
    assert await lender.list_billed(second_loan, "paidPaise") == [110_00, 108_00]
    assert await get_open_amounts(lender.admin, savings_due) == [1500_00]


async def test_reversed_repayment_reopens_a_closed_loan(lender):
    loan = await lender.start_loan(termMonths=1)
    await lender.run_job("2027-09-15")
    payment = await lender.repay_loan(loan, 510_00)
    await lender.run_job("2027-10-20")
    await reverse_payment(lender.admin, payment)
    detail = await lender.read_loan(loan)
    assert (detail["state"], detail["outstandingPaise"], detail["overduePaise"]) == ("active", 500_00, 520_00)


async def test_reversed_disbursement_cancels_installments_until_the_next_payout(lender):
    loan = await create_approved_loan(lender.admin, lender.member, feePaise=10_00)
    payout = await disburse_loan(lender.admin, loan)
    await lender.run_job("2027-09-20")
    await reverse_payment(lender.admin, payout)
    detail = await lender.read_loan(loan)
    assert detail["state"] == "approved"
    assert (detail["outstandingPaise"], detail["openPaise"], detail["writtenOffPaise"]) == (0, 0, 0)

    await disburse_loan(lender.admin, loan)
    await lender.run_job("2027-10-20")
    assert await lender.list_billed(loan, "dueDate") == ["2027-10-20"]
    assert (await lender.read_loan(loan))["outstandingPaise"] == 500_00


async def test_disbursement_reversal_is_refused_while_a_repayment_stands(lender):
    loan = await create_approved_loan(lender.admin, lender.member)
    payout = await disburse_loan(lender.admin, loan)
    await lender.run_job("2027-09-15")
    await lender.repay_loan(loan, 1_00)
    assert read_error(await post_reversal(lender.admin, payout)) == (409, "loan_has_repayments")


async def test_partial_disbursement_neither_starts_the_loan_nor_allows_cancellation(lender):
    loan = await create_approved_loan(lender.admin, lender.member)
    await disburse_loan(lender.admin, loan, 200_00)
    detail = await lender.read_loan(loan)
    assert (detail["state"], detail["outstandingPaise"], detail["actions"]) == ("approved", 200_00, ["disburse"])
    assert read_error(await post_decision(lender.member, loan, "cancel")) == (409, "loan_disbursed")


async def test_running_flat_loan_charges_interest_on_its_original_principal(lender):
    fields = {"method": "flat", "originalPrincipalPaise": 1000_00, "firstDueDate": "2027-08-15"}
    loan = await create_loan(lender.admin, borrowerUserId=lender.member.user_id, isOpening=True, **fields)
    assert (loan["state"], loan["disbursement"], loan["openPaise"]) == ("active", None, 120_00)


async def test_cancelled_running_loan_leaves_nothing_owed(lender):
    fields = {"borrowerUserId": lender.member.user_id, "isOpening": True, "firstDueDate": "2027-08-15"}
    loan = await create_loan(lender.admin, **fields)
    assert read_error(await post_decision(lender.member, loan, "cancel")) == (403, "admin_required")
    loan = read_body(await post_decision(lender.admin, loan, "cancel"))
    assert (loan["state"], loan["outstandingPaise"], loan["openPaise"]) == ("cancelled", 0, 0)


async def test_principal_smaller_than_the_term_is_billed_last(lender):
    loan = await lender.start_loan(principalPaise=100, annualRateBasisPoints=0, termMonths=120)
    await lender.run_job("2027-10-15")
    assert await lender.list_billed(loan, "principalPaise") == [0, 0]
    assert (await lender.read_loan(loan))["schedule"][-1]["principalPaise"] == 100


async def test_linked_borrower_keeps_the_loan_and_its_billing(lender, factory):
    placeholder = await add_placeholder(lender.admin)
    fields = {"borrowerUserId": placeholder["userId"], "isOpening": True, "firstDueDate": "2027-08-15"}
    loan = await create_loan(lender.admin, **fields)
    applicant = await factory.create_member(lender.admin, status="pending")
    read_body(await post_action(lender.admin, applicant, "approve", linkToUserId=placeholder["userId"]))
    await lender.run_job("2027-09-15")
    detail = await lender.read_loan(loan)
    assert (detail["borrowerUserId"], detail["openPaise"]) == (applicant.user_id, 220_00)


async def test_deactivated_borrower_is_billed_and_can_repay(lender):
    loan = await lender.start_loan(termMonths=1)
    read_body(await post_action(lender.admin, lender.member, "deactivate"))
    await lender.run_job("2027-09-15")
    await lender.repay_loan(loan, 510_00)
    assert (await lender.read_loan(loan))["state"] == "closed"
