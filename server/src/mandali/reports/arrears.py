"""Arrears by age: what was open at the end of a date, of the dues whose due date was before it."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Integer, Subquery, bindparam, func, select, type_coerce
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.pagination import BigInt, SortKey, fetch_page
from mandali.core.queries import parse_rows
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.balances import SELECT_MEMBERS
from mandali.ledger.models import Due
from mandali.organizations.models import Membership, Organization
from mandali.reports.due_history import select_due_parts
from mandali.reports.periods import force_custom_plans, get_cutoff_parameters
from mandali.reports.schemas import AgeBucket, ArrearsReport, CutoffPageQuery, MemberArrears

AGE_RANGES = ((1, 30), (31, 60), (61, 90), (91, None))

TO_DATE = bindparam("to_date", type_=Date())


def select_overdue(key_name: str, *conditions: ColumnElement[bool]) -> Subquery:
    """Select the overdue `open_paise` for each `due_date` and each value of the due's column `key_name`."""
    # `effective_date` equals `due_date` where that is set, and is indexed.
    parts = select_due_parts(Due.due_date.is_not(None), Due.effective_date < TO_DATE, *conditions, is_open_only=True).c
    return (
        select(parts[key_name], parts.due_date, sum_paise(parts.open_paise).label("open_paise"))
        .group_by(parts[key_name], parts.due_date)
        .having(func.sum(parts.open_paise) > 0)
        .subquery()
    )


OVERDUE = select_overdue("debtor_user_id")
AGE_DAYS = type_coerce(TO_DATE - OVERDUE.c.due_date, Integer)
DEBTS = (
    select(
        OVERDUE.c.debtor_user_id,
        sum_paise(OVERDUE.c.open_paise).label("amount_paise"),
        func.min(OVERDUE.c.due_date).label("oldest_due_date"),
        func.max(AGE_DAYS).label("overdue_days"),
        *(
            sum_paise(
                OVERDUE.c.open_paise, AGE_DAYS.between(min_days, max_days) if max_days else min_days <= AGE_DAYS
            ).label(f"from_day_{min_days}")
            for min_days, max_days in AGE_RANGES
        ),
    )
    .group_by(OVERDUE.c.debtor_user_id)
    .subquery()
)
BUCKET_AMOUNTS = [DEBTS.c[f"from_day_{min_days}"] for min_days, _ in AGE_RANGES]
SELECT_TOTALS = select(
    func.count().label("member_count"),
    array([sum_paise(amount) for amount in BUCKET_AMOUNTS]).label("amounts"),
    array([func.count().filter(amount > 0) for amount in BUCKET_AMOUNTS]).label("member_counts"),
).select_from(DEBTS)
SELECT_MEMBER_ARREARS = SELECT_MEMBERS.add_columns(
    DEBTS.c.amount_paise, DEBTS.c.oldest_due_date, DEBTS.c.overdue_days, array(BUCKET_AMOUNTS).label("bucket_paise")
).join(DEBTS, DEBTS.c.debtor_user_id == Membership.user_id)
BY_AMOUNT = SortKey(tuple[BigInt, UUID], DEBTS.c.amount_paise, Membership.user_id)


async def get_arrears(session: AsyncSession, organization: Organization, query: CutoffPageQuery) -> ArrearsReport:
    parameters = get_cutoff_parameters(organization, query.date)
    await force_custom_plans(session)
    page = await fetch_page(session, SELECT_MEMBER_ARREARS, MemberArrears, BY_AMOUNT, query, parameters=parameters)
    totals = (await session.execute(SELECT_TOTALS, parameters)).one()
    buckets = [
        AgeBucket(min_days=min_days, max_days=max_days, amount_paise=amount_paise, member_count=member_count)
        for (min_days, max_days), amount_paise, member_count in zip(
            AGE_RANGES, totals.amounts, totals.member_counts, strict=True
        )
    ]
    return ArrearsReport(
        **dict(page), total_paise=sum(totals.amounts), member_count=totals.member_count, buckets=buckets
    )


async def list_all_arrears(session: AsyncSession, organization: Organization, day: date) -> list[MemberArrears]:
    await force_custom_plans(session)
    statement = SELECT_MEMBER_ARREARS.order_by(DEBTS.c.amount_paise.desc(), Membership.member_number)
    return parse_rows(await session.execute(statement, get_cutoff_parameters(organization, day)), MemberArrears)
