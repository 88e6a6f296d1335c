"""Who owes what to whom."""

from uuid import UUID

from sqlalchemy import case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.core.clock import get_today
from mandali.core.pagination import BigInt, Page, SortKey, fetch_page
from mandali.ledger.access import resolve_member_id
from mandali.ledger.aggregates import (
    IS_CREDITOR,
    IS_DEBTOR,
    IS_OWED_TO_ORGANIZATION,
    IS_PAST_DUE,
    sum_paise,
)
from mandali.ledger.balance_schemas import Balances, BalancesQuery, CollectionSheet, Debtor, DebtorQuery
from mandali.ledger.coverage import compute_coverage
from mandali.ledger.member_totals import get_member_totals
from mandali.ledger.models import (
    HAS_ADVANCE,
    IS_OPEN,
    LOAN_CATEGORIES,
    OPEN_PAISE,
    REMAINING_PAISE,
    Due,
    DueCategory,
    Payment,
)
from mandali.ledger.parameters import ORG_ID
from mandali.ledger.savings import get_savings
from mandali.organizations.access import Actor
from mandali.organizations.directory import BY_MEMBER_NAME, IS_ACTIVE, MEMBER_NAME, MEMBER_PHONE, select_member_name
from mandali.organizations.models import Membership

COUNTERPARTIES = (
    select(
        case((IS_DEBTOR, Due.creditor_user_id), else_=Due.debtor_user_id).label("user_id"),
        sum_paise(OPEN_PAISE, IS_DEBTOR).label("owed_by_me_paise"),
        sum_paise(OPEN_PAISE, IS_CREDITOR).label("owed_to_me_paise"),
        sum_paise(OPEN_PAISE, IS_DEBTOR, IS_PAST_DUE).label("overdue_by_me_paise"),
        sum_paise(OPEN_PAISE, IS_CREDITOR, IS_PAST_DUE).label("overdue_to_me_paise"),
        func.count().label("open_due_count"),
    )
    .where(Due.org_id == ORG_ID, IS_OPEN, or_(IS_DEBTOR, IS_CREDITOR))
    .group_by("user_id")
    .subquery()
)
NET_PAISE = COUNTERPARTIES.c.owed_to_me_paise - COUNTERPARTIES.c.owed_by_me_paise
SELECT_COUNTERPARTIES = select(
    COUNTERPARTIES,
    NET_PAISE.label("net_paise"),
    select_member_name(ORG_ID, COUNTERPARTIES.c.user_id).label("display_name"),
).order_by(COUNTERPARTIES.c.user_id.is_not(None), func.abs(NET_PAISE).desc(), "display_name")

DEBTS = (
    select(
        Due.debtor_user_id.label("user_id"),
        sum_paise(OPEN_PAISE).label("open_paise"),
        sum_paise(OPEN_PAISE, IS_PAST_DUE).label("overdue_paise"),
        sum_paise(OPEN_PAISE, Due.category == DueCategory.SAVINGS).label("savings_paise"),
        sum_paise(OPEN_PAISE, Due.category.in_(LOAN_CATEGORIES)).label("loan_paise"),
        sum_paise(OPEN_PAISE, Due.category == DueCategory.CHIT_INSTALLMENT).label("chit_paise"),
        func.min(Due.effective_date).label("oldest_date"),
    )
    .where(IS_OWED_TO_ORGANIZATION, IS_OPEN)
    .group_by(Due.debtor_user_id)
    .subquery()
)
ADVANCES = (
    select(Payment.payer_user_id.label("user_id"), sum_paise(REMAINING_PAISE).label("amount_paise"))
    .where(Payment.org_id == ORG_ID, HAS_ADVANCE)
    .group_by(Payment.payer_user_id)
    .subquery()
)
SELECT_MEMBERS = (
    select(Membership.user_id, MEMBER_NAME.label("display_name"), Membership.member_number)
    .join(User, User.id == Membership.user_id)
    .where(Membership.org_id == ORG_ID)
)
SELECT_DEBTORS = SELECT_MEMBERS.add_columns(
    Membership.status, MEMBER_PHONE.label("phone"), DEBTS.c.open_paise, DEBTS.c.overdue_paise, DEBTS.c.oldest_date
).join(DEBTS, DEBTS.c.user_id == Membership.user_id)
DEBTOR_SORT_KEYS = {
    "amount": SortKey(tuple[BigInt, UUID], DEBTS.c.open_paise, Membership.user_id),
    "overdue": SortKey(tuple[BigInt, BigInt, UUID], DEBTS.c.overdue_paise, DEBTS.c.open_paise, Membership.user_id),
    "name": BY_MEMBER_NAME,
}
SELECT_COLLECTION_SHEET = (
    SELECT_MEMBERS.add_columns(
        func.coalesce(DEBTS.c.open_paise, 0).label("open_paise"),
        func.coalesce(DEBTS.c.overdue_paise, 0).label("overdue_paise"),
        func.coalesce(DEBTS.c.savings_paise, 0).label("savings_paise"),
        func.coalesce(DEBTS.c.loan_paise, 0).label("loan_paise"),
        func.coalesce(DEBTS.c.chit_paise, 0).label("chit_paise"),
        func.coalesce(ADVANCES.c.amount_paise, 0).label("advance_paise"),
    )
    .outerjoin(DEBTS, DEBTS.c.user_id == Membership.user_id)
    .outerjoin(ADVANCES, ADVANCES.c.user_id == Membership.user_id)
    .where(IS_ACTIVE)
    .order_by(func.lower(MEMBER_NAME), Membership.member_number)
)


async def get_balances(session: AsyncSession, actor: Actor, query: BalancesQuery) -> Balances:
    user_id = await resolve_member_id(session, actor, query.member_user_id)
    counterparties = await session.execute(SELECT_COUNTERPARTIES, {**_get_parameters(actor), "user_id": user_id})
    return Balances(
        **dict(await get_member_totals(session, actor.org_id, user_id)),
        withdrawable_paise=(await get_savings(session, actor.org_id, user_id)).withdrawable_paise,
        counterparties=[row._asdict() for row in counterparties],
    )


async def list_debtors(session: AsyncSession, actor: Actor, query: DebtorQuery) -> Page[Debtor]:
    return await fetch_page(
        session,
        SELECT_DEBTORS,
        Debtor,
        DEBTOR_SORT_KEYS[query.sort],
        query,
        is_descending=query.sort != "name",
        parameters=_get_parameters(actor),
    )


async def get_collection_sheet(session: AsyncSession, actor: Actor) -> CollectionSheet:
    """Not paginated: the app keeps it whole, for a meeting without a connection."""
    rows = await session.execute(SELECT_COLLECTION_SHEET, _get_parameters(actor))
    coverages = await compute_coverage(session, actor.organization)
    return CollectionSheet(items=[row._asdict() | vars(coverages[row.user_id]) for row in rows])


def _get_parameters(actor: Actor) -> dict[str, object]:
    return {"org_id": actor.org_id, "today": get_today(actor.organization.time_zone)}
