"""A chit's terms and the outcome of an auction, as pure functions of integer paise."""

from dataclasses import dataclass
from typing import NamedTuple

from mandali.core.errors import InvalidInputError
from mandali.core.schemas import MAX_AMOUNT_PAISE

BASIS_POINTS = 10_000
MIN_TICKET_COUNT = 2
MAX_TICKET_COUNT = 120
# With a base of one paisa, a dividend could reduce an installment to zero.
MIN_INSTALLMENT_PAISE = 100
MAX_COMMISSION_BASIS_POINTS = 700
DEFAULT_CEILING_BASIS_POINTS = 3000
MAX_CEILING_BASIS_POINTS = 4000


@dataclass(frozen=True)
class Terms:
    """Both rates are shares of the gross amount, rounded down so that neither exceeds its limit."""

    base_installment_paise: int
    ticket_count: int
    commission_basis_points: int
    ceiling_basis_points: int

    @property
    def gross_paise(self) -> int:
        return self.base_installment_paise * self.ticket_count

    @property
    def commission_paise(self) -> int:
        return self.gross_paise * self.commission_basis_points // BASIS_POINTS

    @property
    def ceiling_paise(self) -> int:
        return self.gross_paise * self.ceiling_basis_points // BASIS_POINTS


class Outcome(NamedTuple):
    """`remainder_paise` is carried to the next auction. The last auction has no next installment."""

    discount_paise: int
    prize_paise: int
    commission_paise: int
    dividend_paise: int
    remainder_paise: int
    next_installment_paise: int | None


def check_terms(terms: Terms) -> None:
    if not MIN_TICKET_COUNT <= terms.ticket_count <= MAX_TICKET_COUNT:
        raise InvalidInputError(
            "chit_term_invalid",
            f"ticketCount {terms.ticket_count} is not between {MIN_TICKET_COUNT} and {MAX_TICKET_COUNT}.",
            {"minimum": MIN_TICKET_COUNT, "maximum": MAX_TICKET_COUNT},
        )
    if terms.base_installment_paise < MIN_INSTALLMENT_PAISE:
        raise InvalidInputError(
            "chit_installment_too_small",
            f"baseInstallmentPaise {terms.base_installment_paise} is less than {MIN_INSTALLMENT_PAISE}.",
            {"limitPaise": MIN_INSTALLMENT_PAISE},
        )
    _check_rates(terms.commission_basis_points, terms.ceiling_basis_points)
    # The last prize includes a remainder of up to `ticket_count - 1` paise, and must fit in one due.
    limit_paise = MAX_AMOUNT_PAISE - max(0, terms.ticket_count - 1 - terms.commission_paise)
    if terms.gross_paise > limit_paise:
        raise InvalidInputError(
            "chit_gross_too_large",
            f"The gross amount {terms.gross_paise} exceeds {limit_paise} paise.",
            {"limitPaise": limit_paise},
        )


def compute_outcome(terms: Terms, month_number: int, discount_paise: int, carried_paise: int) -> Outcome:
    """`carried_paise` is the remainder of the previous auction. The last prize includes it."""
    _check_discount(terms, month_number, discount_paise)
    prize_paise, commission_paise = terms.gross_paise - discount_paise, terms.commission_paise
    if month_number == terms.ticket_count:
        return Outcome(discount_paise, prize_paise + carried_paise, commission_paise, 0, 0, None)
    dividend_paise, remainder_paise = divmod(discount_paise - commission_paise + carried_paise, terms.ticket_count)
    next_installment_paise = terms.base_installment_paise - dividend_paise
    return Outcome(
        discount_paise, prize_paise, commission_paise, dividend_paise, remainder_paise, next_installment_paise
    )


def _check_rates(commission_basis_points: int, ceiling_basis_points: int) -> None:
    if commission_basis_points > MAX_COMMISSION_BASIS_POINTS:
        raise InvalidInputError(
            "chit_commission_too_high",
            f"commissionBasisPoints {commission_basis_points} exceeds {MAX_COMMISSION_BASIS_POINTS}.",
            {"limitPercent": MAX_COMMISSION_BASIS_POINTS / 100},
        )
    if ceiling_basis_points > MAX_CEILING_BASIS_POINTS:
        raise InvalidInputError(
            "chit_ceiling_too_high",
            f"ceilingBasisPoints {ceiling_basis_points} exceeds {MAX_CEILING_BASIS_POINTS}.",
            {"limitPercent": MAX_CEILING_BASIS_POINTS / 100},
        )
    if ceiling_basis_points < commission_basis_points:
        raise InvalidInputError(
            "chit_ceiling_too_low",
            f"ceilingBasisPoints {ceiling_basis_points} is less than commissionBasisPoints {commission_basis_points}.",
            {"limitPercent": commission_basis_points / 100},
        )


def _check_discount(terms: Terms, month_number: int, discount_paise: int) -> None:
    if month_number == terms.ticket_count and discount_paise != terms.commission_paise:
        raise InvalidInputError(
            "chit_last_discount_fixed",
            f"discountPaise {discount_paise} of the last auction is not the commission {terms.commission_paise}.",
            {"limitPaise": terms.commission_paise},
        )
    if discount_paise < terms.commission_paise:
        raise InvalidInputError(
            "chit_discount_too_low",
            f"discountPaise {discount_paise} is less than the commission {terms.commission_paise}.",
            {"limitPaise": terms.commission_paise},
        )
    if discount_paise > terms.ceiling_paise:
        raise InvalidInputError(
            "chit_discount_too_high",
            f"discountPaise {discount_paise} exceeds the ceiling {terms.ceiling_paise}.",
            {"limitPaise": terms.ceiling_paise},
        )
