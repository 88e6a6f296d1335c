import random

import pytest

from mandali.chits.arithmetic import Outcome, Terms, check_terms, compute_outcome
from mandali.core.errors import InvalidInputError
from mandali.core.schemas import MAX_AMOUNT_PAISE


def generate_terms(generator):
    ticket_count, commission_basis_points = generator.randint(2, 120), generator.randint(0, 700)
    base_paise = generator.randint(100, generator.choice([101, 1000_00, MAX_AMOUNT_PAISE // ticket_count - 1]))
    return Terms(base_paise, ticket_count, commission_basis_points, generator.randint(commission_basis_points, 4000))


def generate_outcomes(generator, terms):
    carried_paise, limits = 0, (terms.commission_paise, terms.ceiling_paise)
    for month_number in range(1, terms.ticket_count):
        discount_paise = generator.choice([*limits, generator.randint(*limits)])
        outcome = compute_outcome(terms, month_number, discount_paise, carried_paise)
        carried_paise = outcome.remainder_paise
        yield outcome
    yield compute_outcome(terms, terms.ticket_count, terms.commission_paise, carried_paise)


def test_published_auction():
    outcome = compute_outcome(Terms(3000_00, 50, 500, 3000), 1, 45_000_00, carried_paise=0)

    assert outcome == Outcome(45_000_00, 105_000_00, 7500_00, 750_00, 0, 2250_00)


def test_remainder_joins_the_next_dividend():
    terms = Terms(1000_00, 3, 500, 3000)

    first = compute_outcome(terms, 1, 150_02, carried_paise=0)
    second = compute_outcome(terms, 2, 150_02, first.remainder_paise)

    assert [(item.dividend_paise, item.remainder_paise) for item in (first, second)] == [(0, 2), (1, 1)]


def test_last_prize_includes_the_remainder():
    assert compute_outcome(Terms(1000_00, 3, 500, 3000), 3, 150_00, 2) == Outcome(150_00, 2850_02, 150_00, 0, 0, None)


def test_gross_amount_leaves_room_for_the_last_remainder():
    check_terms(Terms(MAX_AMOUNT_PAISE // 10, 10, 1, 3000))
    with pytest.raises(InvalidInputError, match="exceeds 999999991 paise"):
        check_terms(Terms(MAX_AMOUNT_PAISE // 10, 10, 0, 3000))


def test_installments_equal_prizes_plus_commission_for_any_chit():
    generator = random.Random(20)
    for _ in range(1000):
        terms = generate_terms(generator)
        check_terms(terms)
        outcomes = list(generate_outcomes(generator, terms))
        installments = [terms.base_installment_paise, *(item.next_installment_paise for item in outcomes[:-1])]

        outflow_paise = sum(item.prize_paise + item.commission_paise for item in outcomes)
        assert sum(installments) * terms.ticket_count == outflow_paise, terms
        assert min(installments) > 0, terms
        assert all(0 < item.prize_paise <= MAX_AMOUNT_PAISE for item in outcomes), terms
