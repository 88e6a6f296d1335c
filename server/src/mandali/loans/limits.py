"""Validates a loan's terms. Each error has the limit in its details."""

from datetime import date

from mandali.core.errors import InvalidInputError
from mandali.core.schemas import MAX_AMOUNT_PAISE
from mandali.loans.schemas import LoanDraft

MIN_PRINCIPAL_PAISE = 100
MAX_RATE_BASIS_POINTS = 12_000
MAX_TERM_MONTHS = 360
MAX_FIRST_DATE_OFFSET_DAYS = 366


def check_draft(draft: LoanDraft, today: date) -> None:
    _check_paise("loan_principal_invalid", "principalPaise", draft.principal_paise, MIN_PRINCIPAL_PAISE)
    if not 0 <= draft.annual_rate_basis_points <= MAX_RATE_BASIS_POINTS:
        message = f"annualRateBasisPoints {draft.annual_rate_basis_points} is outside 0 to {MAX_RATE_BASIS_POINTS}."
        raise InvalidInputError("loan_rate_invalid", message, {"maxBasisPoints": MAX_RATE_BASIS_POINTS})
    if not 1 <= draft.term_months <= MAX_TERM_MONTHS:
        message = f"termMonths {draft.term_months} is outside 1 to {MAX_TERM_MONTHS}."
        raise InvalidInputError("loan_term_invalid", message, {"minMonths": 1, "maxMonths": MAX_TERM_MONTHS})
    max_fee_paise = 0 if draft.is_opening else draft.principal_paise // 2
    _check_paise("loan_fee_invalid", "feePaise", draft.fee_paise, 0, max_fee_paise)
    if (original_paise := draft.original_principal_paise) is not None:
        max_paise = MAX_AMOUNT_PAISE if draft.is_opening else draft.principal_paise
        code = "loan_original_principal_invalid"
        _check_paise(code, "originalPrincipalPaise", original_paise, draft.principal_paise, max_paise)
    _check_first_due_date(draft, today)


def _check_paise(code: str, field_name: str, paise: int, min_paise: int, max_paise: int = MAX_AMOUNT_PAISE) -> None:
    if not min_paise <= paise <= max_paise:
        message = f"{field_name} {paise} is outside {min_paise} to {max_paise}."
        raise InvalidInputError(code, message, {"minPaise": min_paise, "maxPaise": max_paise})


def _check_first_due_date(draft: LoanDraft, today: date) -> None:
    """A loan that is already running has no disbursement date, so it requires `first_due_date`."""
    due_date = draft.first_due_date
    if abs((due_date - today).days) > MAX_FIRST_DATE_OFFSET_DAYS if due_date else draft.is_opening:
        raise InvalidInputError(
            "loan_first_date_invalid",
            f"firstDueDate {due_date} is not within {MAX_FIRST_DATE_OFFSET_DAYS} days of {today}.",
            {"maxPastDays": MAX_FIRST_DATE_OFFSET_DAYS, "maxFutureDays": MAX_FIRST_DATE_OFFSET_DAYS},
        )
