from datetime import date

from mandali.chits.arithmetic import Terms, check_terms, compute_outcome
from mandali.chits.schemas import ChitPreview
from mandali.core.clock import add_months


def preview_terms(terms: Terms, first_due_date: date) -> ChitPreview:
    check_terms(terms)
    lowest = compute_outcome(terms, 1, terms.ceiling_paise, carried_paise=0)
    return ChitPreview(
        gross_paise=terms.gross_paise,
        commission_paise=terms.commission_paise,
        total_commission_paise=terms.commission_paise * terms.ticket_count,
        ceiling_paise=terms.ceiling_paise,
        min_prize_paise=lowest.prize_paise,
        max_prize_paise=terms.gross_paise - terms.commission_paise,
        min_installment_paise=terms.base_installment_paise - lowest.dividend_paise,
        last_due_date=add_months(first_due_date, terms.ticket_count - 1),
    )
