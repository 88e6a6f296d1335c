import random
from datetime import date, timedelta
from uuid import uuid4

import pytest

from mandali.loans.arithmetic import LoanMethod
from tests.helpers.ledger import get_balance, reverse_payment
from tests.helpers.reports import read_balances
from tests.helpers.responses import read_body, read_error


async def post_prepayment_cancellation(lender, loan, prepayment_id):
    return await lender.admin.post(f"loans/{loan['id']}/prepayments/cancel", {"prepaymentId": prepayment_id})


@pytest.mark.parametrize("method", LoanMethod)
async def test_prepayment_shortens_the_term_as_previewed(lender, method):
    loan = await lender.start_loan(method=method)
    preview = read_body(await lender.member.post(f"loans/{loan['id']}/prepayments/preview", {"amountPaise": 210_00}))
    read_body(await lender.post_prepayment(loan, 210_00))
    await lender.repay_loan(loan, 210_00)
    for row in preview["installments"]:
        await lender.run_job(row["dueDate"])
        await lender.repay_loan(loan, row["principalPaise"] + row["interestPaise"])
    detail = await lender.read_loan(loan)
    assert (detail["state"], preview["removedInstallmentCount"]) == ("closed", 2)
    assert detail["interestPaidPaise"] == loan["totalInterestPaise"] - preview["interestSavedPaise"]


async def test_early_closure_charges_no_further_interest(lender):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    preview = read_body(await lender.admin.post(f"loans/{loan['id']}/prepayments/preview", {}))
    read_body(await lender.post_prepayment(loan, preview["amountPaise"]))
    await lender.repay_loan(loan, preview["payablePaise"])
    await lender.run_job("2028-01-15")
    detail = await lender.read_loan(loan)
    assert (preview["payablePaise"], detail["state"], detail["totalInterestPaise"]) == (510_00, "closed", 10_00)


async def test_repeated_prepayment_is_billed_once(lender):
    loan, prepayment_id = await lender.start_loan(), str(uuid4())
    for _ in range(2):
        assert read_body(await lender.post_prepayment(loan, 50_00, id=prepayment_id))["openPaise"] == 50_00
    assert read_error(await lender.post_prepayment(loan, 60_00, id=prepayment_id)) == (409, "id_conflict")


async def test_excessive_prepayment_names_the_limit(lender):
    error = (await lender.post_prepayment(await lender.start_loan(), 500_01)).json()
    assert (error["code"], error["details"]) == ("loan_prepayment_too_large", {"maxPaise": 500_00})


async def test_cancelled_prepayment_restores_the_schedule(lender):
    loan, prepayment_id = await lender.start_loan(method="emi"), str(uuid4())
    read_body(await lender.post_prepayment(loan, 500_00, id=prepayment_id))
    for _ in range(2):
        assert (
            read_body(await post_prepayment_cancellation(lender, loan, prepayment_id))["schedule"] == loan["schedule"]
        )
    await lender.run_job("2027-09-15")
    assert await lender.list_billed(loan, "number") == [1]


async def test_partly_paid_prepayment_cannot_be_cancelled(lender):
    loan, prepayment_id = await lender.start_loan(), str(uuid4())
    read_body(await lender.post_prepayment(loan, 200_00, id=prepayment_id))
    await lender.repay_loan(loan, 1_00)
    assert read_error(await post_prepayment_cancellation(lender, loan, prepayment_id)) == (409, "loan_changed")


async def test_write_off_waives_everything_open_and_stops_billing(lender):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    await lender.repay_loan(loan, 110_00)
    await lender.run_job("2027-10-15")
    assert read_error(await lender.post_write_off(loan, 500_00)) == (409, "loan_changed")
    read_body(await lender.post_write_off(loan, 400_00))
    await lender.run_job("2028-01-15")
    detail = await lender.read_loan(loan)
    assert (detail["state"], detail["writtenOffPaise"], detail["openPaise"]) == ("written_off", 400_00, 0)
    assert [row["state"] for row in detail["schedule"]] == ["paid", "waived", "waived"]


async def test_repayment_reversed_after_a_write_off_is_written_off_too(lender):
    loan = await lender.start_loan()
    await lender.run_job("2027-09-15")
    payment = await lender.repay_loan(loan, 110_00)
    read_body(await lender.post_write_off(loan, 400_00))
    await reverse_payment(lender.admin, payment)
    detail = await lender.read_loan(loan)
    assert (detail["state"], detail["writtenOffPaise"]) == ("written_off", 500_00)


async def test_write_off_is_refused_while_a_repayment_is_submitted(lender):
    loan = await lender.start_loan()
    await lender.submit_repayment(loan, 110_00)
    assert read_error(await lender.post_write_off(loan, 500_00)) == (409, "loan_repayment_pending")


async def test_payment_after_a_write_off_stays_an_advance(lender):
    loan = await lender.start_loan()
    read_body(await lender.post_write_off(loan, 500_00))
    await lender.repay_loan(loan, 110_00)
    assert (await get_balance(lender.member, "advance"), (await lender.read_loan(loan))["repaidPaise"]) == (110_00, 0)


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.parametrize("method", LoanMethod)
async def test_principal_dues_sum_to_the_loan(lender, method, seed):
    generator = random.Random(f"{method}-{seed}")
    principal_paise, today = generator.randint(1000_00, 50000_00), date(2027, 8, 15)
    terms = {"annualRateBasisPoints": generator.randint(0, 4800), "termMonths": generator.randint(2, 12)}
    loan = await lender.start_loan(method=method, principalPaise=principal_paise, **terms)
    submitted, verified = [], []
    for _ in range(16):
        today += timedelta(days=generator.choice([0, 9, 30, 65]))
        await lender.run_job(today)
        detail = await lender.read_loan(loan)
        assert sum(row["principalPaise"] for row in detail["schedule"]) == principal_paise
        action = generator.choice(["repay", "repay", "submit", "verify", "prepay", "reverse"])
        amount_paise = generator.randint(1, detail["openPaise"] + 100_00)
        if action == "repay":
            verified.append(await lender.repay_loan(loan, amount_paise))
        elif action == "submit":
            submitted.append(await lender.submit_repayment(loan, amount_paise))
        elif action == "verify" and submitted:
            verified.append(await lender.verify_payment(submitted.pop()))
        elif action == "prepay" and detail["unbilledPaise"]:
            read_body(await lender.post_prepayment(loan, generator.randint(1, detail["unbilledPaise"])))
        elif action == "reverse" and verified:
            await reverse_payment(lender.admin, verified.pop(generator.randrange(len(verified))))
    await lender.run_job(today + timedelta(days=400))
    dues = (await lender.admin.read("dues", category="loan_principal", limit=200))["items"]
    assert sum(due["amountPaise"] for due in dues) == principal_paise
    assert sum(due["openPaise"] for due in dues) == (await lender.read_loan(loan))["outstandingPaise"]
    balances = await read_balances(lender.admin, str(today + timedelta(days=400)))
    detail = await lender.read_loan(loan)
    assert balances.get("loans", 0) == detail["outstandingPaise"]
    assert balances.get("surplus", 0) == detail["interestPaidPaise"]
