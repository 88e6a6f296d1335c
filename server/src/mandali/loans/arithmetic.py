"""Pure loan arithmetic. Previews and billing share `plan_installment`, so they cannot disagree."""

import enum
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from fractions import Fraction
from functools import cached_property
from math import floor
from typing import NamedTuple

from mandali.core.clock import add_months

# Divides an annual rate in basis points into a monthly fraction.
RATE_DIVISOR = 12 * 10_000
BISECTION_STEP_COUNT = 80


class LoanMethod(enum.StrEnum):
    REDUCING_BALANCE = "reducing_balance"
    EMI = "emi"
    FLAT = "flat"


class Amounts(NamedTuple):
    principal_paise: int
    interest_paise: int


@dataclass(frozen=True)
class Terms:
    """`original_principal_paise` is the interest base of a `flat` loan that was partly repaid before its entry."""

    method: LoanMethod
    principal_paise: int
    annual_rate_basis_points: int
    term_months: int
    original_principal_paise: int | None = None

    @property
    def monthly_rate(self) -> Fraction:
        return Fraction(self.annual_rate_basis_points, RATE_DIVISOR)

    @cached_property
    def emi_paise(self) -> int:
        if not self.monthly_rate:
            return self.principal_paise // self.term_months
        discount_factor = (1 + self.monthly_rate) ** -self.term_months
        return round_half_up(self.principal_paise * self.monthly_rate / (1 - discount_factor))

    def compute_interest(self, number: int, balance_paise: int) -> int:
        """Return the interest of installment `number`. Only `reducing_balance` charges any past the term."""
        if balance_paise == 0 or (number > self.term_months and self.method is not LoanMethod.REDUCING_BALANCE):
            return 0
        if self.method is LoanMethod.FLAT:
            balance_paise = self.original_principal_paise or self.principal_paise
        return round_half_up(balance_paise * self.monthly_rate)


def round_half_up(value: Fraction) -> int:
    return floor(value + Fraction(1, 2))


def plan_installment(terms: Terms, number: int, unbilled_paise: int, balance_paise: int) -> Amounts:
    """`number` starts at 1. `balance_paise` is `unbilled_paise` plus the billed principal that still bears interest."""
    interest_paise = terms.compute_interest(number, balance_paise)
    if number >= terms.term_months:
        return Amounts(unbilled_paise, interest_paise)
    if terms.method is LoanMethod.EMI:
        return Amounts(min(terms.emi_paise - interest_paise, unbilled_paise), interest_paise)
    return Amounts(min(terms.principal_paise // terms.term_months, unbilled_paise), interest_paise)


def project_installments(terms: Terms, first_number: int, unbilled_paise: int) -> list[Amounts]:
    """Return the installments that bill `unbilled_paise`, if every due is paid on time."""
    installments: list[Amounts] = []
    while unbilled_paise > 0:
        installments.append(plan_installment(terms, first_number + len(installments), unbilled_paise, unbilled_paise))
        unbilled_paise -= installments[-1].principal_paise
    return installments


def compute_apr(received_paise: int, installments: Sequence[Amounts]) -> int:
    """Return 12 times the monthly internal rate of return, in basis points."""
    payments = [sum(installment) for installment in installments]
    low_rate, high_rate = 0.0, sum(payments) / received_paise
    for _ in range(BISECTION_STEP_COUNT):
        rate, present_value = (low_rate + high_rate) / 2, 0.0
        for payment_paise in reversed(payments):
            present_value = (present_value + payment_paise) / (1 + rate)
        low_rate, high_rate = (rate, high_rate) if present_value > received_paise else (low_rate, rate)
    return round(low_rate * RATE_DIVISOR)


def compute_due_date(first_due_date: date | None, disbursement_date: date | None, number: int) -> date:
    """Installments fall on the day of `first_due_date`, or else of `disbursement_date`, and after the latter."""
    anchor_date = first_due_date or disbursement_date
    if anchor_date is None:
        raise ValueError("first_due_date or disbursement_date is required.")
    skipped_count = 0
    while disbursement_date and add_months(anchor_date, skipped_count) <= disbursement_date:
        skipped_count += 1
    return add_months(anchor_date, skipped_count + number - 1)
