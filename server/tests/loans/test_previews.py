import random
from datetime import date
from itertools import product

import pytest

from mandali.core.schemas import MAX_AMOUNT_PAISE
from mandali.loans.arithmetic import LoanMethod, Terms, compute_apr, compute_due_date, project_installments
from tests.helpers.loans import TERMS, build_loan
from tests.helpers.responses import read_body, read_error

# The opening balance, principal and interest in rupees, by installment number.
RBI_ROWS = {
    1: (20000, 720, 250),
    2: (19280, 729, 241),
    3: (18552, 738, 232),
    12: (11569, 825, 145),
    23: (1904, 946, 24),
    24: (958, 958, 12),
}


async def test_rbi_emi_example(lender):
    terms = {"method": "emi", "principalPaise": 20000_00, "annualRateBasisPoints": 1500, "termMonths": 24}
    preview = read_body(await lender.member.post("loans/preview", terms | {"feePaise": 400_00}))
    rows = [
        (row["balancePaise"] + row["principalPaise"], row["principalPaise"], row["interestPaise"])
        for row in preview["installments"]
    ]
    assert [principal + interest for _, principal, interest in rows] == [96_973] * 23 + [96_979]
    assert {number: tuple((paise + 50) // 100 for paise in rows[number - 1]) for number in RBI_ROWS} == RBI_ROWS
    assert (preview["totalInterestPaise"], preview["aprBasisPoints"]) == (327_358, 1707)


async def test_frappe_flat_example(lender):
    terms = {"method": "flat", "principalPaise": 12000_00, "annualRateBasisPoints": 1000, "termMonths": 4}
    rows = read_body(await lender.member.post("loans/preview", terms))["installments"]
    assert [(row["principalPaise"], row["interestPaise"]) for row in rows] == [(3000_00, 100_00)] * 4


@pytest.mark.parametrize(
    ("fields", "code", "limit"),
    [
        ({"termMonths": 0}, "loan_term_invalid", {"minMonths": 1}),
        ({"termMonths": 361}, "loan_term_invalid", {"maxMonths": 360}),
        ({"principalPaise": 0}, "loan_principal_invalid", {"minPaise": 100}),
        ({"principalPaise": MAX_AMOUNT_PAISE + 1}, "loan_principal_invalid", {"maxPaise": MAX_AMOUNT_PAISE}),
        ({"annualRateBasisPoints": -1}, "loan_rate_invalid", {"maxBasisPoints": 12_000}),
        ({"feePaise": 500_00}, "loan_fee_invalid", {"maxPaise": 250_00}),
        ({"firstDueDate": "2030-01-01"}, "loan_first_date_invalid", {"maxFutureDays": 366}),
        ({"isOpening": True}, "loan_first_date_invalid", {"maxPastDays": 366}),
        ({"isOpening": True, "originalPrincipalPaise": 1}, "loan_original_principal_invalid", {"minPaise": 500_00}),
    ],
)
async def test_impossible_terms_name_the_limit(lender, fields, code, limit):
    for path, body in (("loans/preview", TERMS | fields), ("loans", build_loan(**fields))):
        response = await lender.admin.post(path, body)
        assert read_error(response) == (422, code)
        assert limit.items() <= response.json()["details"].items()


@pytest.mark.parametrize("method", LoanMethod)
async def test_preview_needs_only_four_fields_at_every_limit(lender, method):
    for principal_paise, rate, term_months in product([100, MAX_AMOUNT_PAISE], [0, 12_000], [1, 360]):
        terms = {"principalPaise": principal_paise, "annualRateBasisPoints": rate, "termMonths": term_months}
        preview = read_body(await lender.member.post("loans/preview", {"method": method, **terms}))
        assert sum(row["principalPaise"] for row in preview["installments"]) == principal_paise
        assert (preview["totalInterestPaise"] > 0, preview["aprBasisPoints"] > 0) == (rate > 0, rate > 0)


@pytest.mark.parametrize("method", LoanMethod)
def test_projected_principal_sums_to_the_loan_within_its_term(method):
    generator = random.Random(11)
    for _ in range(150):
        principal_paise = generator.choice([100, MAX_AMOUNT_PAISE, generator.randint(100, 10**8)])
        rate = generator.choice([0, 12_000, generator.randint(1, 6000)])
        terms = Terms(method, principal_paise, rate, generator.choice([1, 360, generator.randint(2, 60)]))
        installments = project_installments(terms, 1, principal_paise)
        assert sum(installment.principal_paise for installment in installments) == principal_paise
        assert min(min(installment) for installment in installments) >= 0
        assert len(installments) <= terms.term_months


def test_interest_rounds_half_up():
    assert Terms(LoanMethod.FLAT, 250, 1200, 1).compute_interest(1, 250) == 3


@pytest.mark.parametrize("rate", [0, 2400])
def test_apr_without_a_fee_is_the_reducing_balance_rate(rate):
    installments = project_installments(Terms(LoanMethod.REDUCING_BALANCE, 10000_00, rate, 10), 1, 10000_00)
    assert compute_apr(10000_00, installments) == rate


def test_due_dates_keep_the_31st_after_a_shorter_month():
    due_dates = [compute_due_date(None, date(2027, 1, 31), number) for number in (1, 2)]
    assert due_dates == [date(2027, 2, 28), date(2027, 3, 31)]


def test_first_due_date_moves_past_a_later_disbursement():
    assert compute_due_date(date(2027, 1, 10), date(2027, 2, 12), 1) == date(2027, 3, 10)
