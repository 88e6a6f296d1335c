"""The SELECT statements of a chit's summaries. Their column names are the schemas' field names."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, and_, func, select, true

from mandali.chits.billing import IS_DUE_OF_LINK, IS_INSTALLMENT
from mandali.chits.models import IS_CURRENT, Chit, ChitAuction, ChitDue, ChitTicket
from mandali.chits.records import IS_TICKET_OF_CHIT, is_visible_to
from mandali.chits.schemas import ChitAuctionSummary, ChitSummary
from mandali.core.clock import get_today
from mandali.core.queries import list_field_columns
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.models import IS_SUBMITTED, OPEN_PAISE, Due, DueCategory, Payment, Waiver
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name

IS_AUCTION_OF_CHIT = and_(ChitAuction.org_id == Chit.org_id, ChitAuction.chit_id == Chit.id, IS_CURRENT)
IS_AUCTION_OF_TICKET = and_(ChitAuction.org_id == ChitTicket.org_id, ChitAuction.ticket_id == ChitTicket.id, IS_CURRENT)
IS_DUE_OF_TICKET = and_(Due.org_id == ChitTicket.org_id, Due.contract_id == ChitTicket.id)


def select_summaries(actor: Actor) -> Select[*tuple[Any, ...]]:
    latest_installment = (
        select(ChitAuction.next_installment_paise)
        .where(IS_AUCTION_OF_CHIT, ChitAuction.next_installment_paise.is_not(None))
        .order_by(ChitAuction.month_number.desc())
        .limit(1)
        .scalar_subquery()
    )
    return select(
        *list_field_columns(Chit.__table__, ChitSummary),
        (Chit.base_installment_paise * Chit.ticket_count).label("gross_paise"),
        _count_rows(IS_TICKET_OF_CHIT).label("assigned_ticket_count"),
        _count_rows(IS_TICKET_OF_CHIT, ChitTicket.holder_user_id == actor.user_id).label("own_ticket_count"),
        _count_rows(IS_AUCTION_OF_CHIT).label("auction_count"),
        func.coalesce(latest_installment, Chit.base_installment_paise).label("installment_paise"),
        select(sum_paise(ChitAuction.dividend_paise)).where(IS_AUCTION_OF_CHIT).label("dividend_paise"),
    ).where(is_visible_to(actor))


def select_tickets(actor: Actor) -> Select[*tuple[Any, ...]]:
    is_overdue = Due.due_date < get_today(actor.organization.time_zone)
    totals = (
        select(
            sum_paise(Due.settled_paise).label("paid_paise"),
            sum_paise(OPEN_PAISE).label("open_paise"),
            sum_paise(OPEN_PAISE, is_overdue).label("overdue_paise"),
            sum_paise(OPEN_PAISE, Due.debtor_user_id == ChitTicket.holder_user_id).label("transferable_paise"),
        )
        .where(IS_DUE_OF_TICKET, IS_INSTALLMENT, _is_readable(actor, Due.debtor_user_id))
        .lateral()
    )
    return (
        select(ChitTicket.id, ChitTicket.number, ChitTicket.holder_user_id, *totals.columns)
        .add_columns(
            select_member_name(ChitTicket.org_id, ChitTicket.holder_user_id).label("holder_display_name"),
            select(ChitAuction.month_number).where(IS_AUCTION_OF_TICKET).label("won_month_number"),
        )
        .join_from(ChitTicket, totals, true())
        .where(ChitTicket.org_id == actor.org_id, _is_readable(actor, ChitTicket.holder_user_id))
        .order_by(ChitTicket.number)
    )


def select_paid_total(actor: Actor, chit_id: UUID) -> Select[int]:
    """For a subscriber, includes what they paid on a ticket that was transferred since."""
    return (
        select(sum_paise(Due.settled_paise))
        .join_from(ChitTicket, Due, IS_DUE_OF_TICKET)
        .where(ChitTicket.org_id == actor.org_id, ChitTicket.chit_id == chit_id)
        .where(IS_INSTALLMENT, _is_readable(actor, Due.debtor_user_id))
    )


def select_auctions(actor: Actor) -> Select[*tuple[Any, ...]]:
    """`prize` is a JSON object, or null if the actor may not read the prize's due."""
    submitted_payout_id = (
        select(Payment.id)
        .where(Payment.org_id == Due.org_id, Payment.payee_user_id == Due.creditor_user_id)
        .where(Payment.due_id == Due.id, IS_SUBMITTED)
        .order_by(Payment.created_at)
        .limit(1)
        .scalar_subquery()
    )
    prize = (
        select(
            func.json_build_object("dueId", Due.id, "openPaise", OPEN_PAISE, "submittedPayoutId", submitted_payout_id)
        )
        .join_from(ChitDue, Due, IS_DUE_OF_LINK)
        .where(ChitDue.org_id == ChitAuction.org_id, ChitDue.auction_id == ChitAuction.id)
        .where(ChitDue.ticket_id == ChitAuction.ticket_id, Due.category == DueCategory.CHIT_PRIZE)
        .where(_is_readable(actor, Due.creditor_user_id))
    )
    return (
        select(
            *list_field_columns(ChitAuction.__table__, ChitAuctionSummary),
            ChitTicket.number.label("ticket_number"),
            select_member_name(ChitAuction.org_id, ChitAuction.winner_user_id).label("winner_display_name"),
            prize.label("prize"),
        )
        .join_from(ChitAuction, ChitTicket, IS_AUCTION_OF_TICKET)
        .where(ChitAuction.org_id == actor.org_id)
        .order_by(ChitAuction.month_number.desc())
    )


def select_installments(actor: Actor, ticket_id: UUID) -> Select[*tuple[Any, ...]]:
    """Omits a due that was cancelled in full."""
    cancelled_paise = select(sum_paise(Waiver.amount_paise)).where(
        Waiver.org_id == Due.org_id, Waiver.due_id == Due.id, Waiver.is_cancellation
    )
    amount_paise = Due.amount_paise - cancelled_paise.scalar_subquery()
    return (
        select(ChitDue.due_id, ChitDue.month_number, Due.debtor_user_id, Due.due_date, Due.settled_paise)
        .add_columns(
            amount_paise.label("amount_paise"),
            OPEN_PAISE.label("open_paise"),
            select_member_name(Due.org_id, Due.debtor_user_id).label("debtor_display_name"),
        )
        .join_from(ChitDue, Due, IS_DUE_OF_LINK)
        .where(ChitDue.org_id == actor.org_id, ChitDue.ticket_id == ticket_id, Due.contract_id == ticket_id)
        .where(IS_INSTALLMENT, amount_paise > 0)
        .where(_is_readable(actor, Due.debtor_user_id))
        .order_by(ChitDue.month_number.desc(), Due.created_at.desc())
    )


def _count_rows(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


def _is_readable(actor: Actor, user_id_column: Any) -> ColumnElement[bool]:
    return true() if actor.is_admin else user_id_column == actor.user_id
