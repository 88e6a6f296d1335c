from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.models import AuditEntry
from mandali.cashbook.schemas import (
    CashBookTotals,
    CashEntryDetail,
    MemberSavings,
    Movement,
    MovementQuery,
    OpeningSavingsQuery,
    SavingsQuery,
)
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import list_field_columns, parse_rows, to_substring_pattern
from mandali.core.schemas import Instant
from mandali.ledger.access import resolve_member_id
from mandali.ledger.aggregates import SAVINGS_TERMS, SELECT_GROUP_SAVINGS, join_single_rows, sum_paise
from mandali.ledger.balances import SELECT_MEMBERS
from mandali.ledger.cash_models import CashAccount, CashEntry, CashEntryKind
from mandali.ledger.cash_movements import IS_MOVEMENT, MOVEMENTS, SELECT_ACCOUNT_BALANCES
from mandali.ledger.parameters import ORG_ID
from mandali.ledger.timeline import ACTOR_NAME
from mandali.organizations.access import Actor
from mandali.organizations.directory import BY_MEMBER_NAME, HAS_JOINED, MEMBER_NAME, select_member_name
from mandali.organizations.models import Membership

SELECT_TOTALS = join_single_rows(
    SELECT_ACCOUNT_BALANCES,
    SELECT_GROUP_SAVINGS,
    select(
        *(
            sum_paise(CashEntry.amount_paise, CashEntry.account == account).label(f"opening_{account}_paise")
            for account in CashAccount
        )
    ).where(
        CashEntry.org_id == ORG_ID, CashEntry.kind == CashEntryKind.OPENING_BALANCE, CashEntry.reversed_at.is_(None)
    ),
)
SELECT_MOVEMENTS = select(
    *list_field_columns(MOVEMENTS, Movement),
    select_member_name(MOVEMENTS.c.org_id, MOVEMENTS.c.member_user_id).label("member_name"),
).where(IS_MOVEMENT)
BY_MOVEMENT_TIME = SortKey(tuple[Instant, UUID], MOVEMENTS.c.occurred_at, MOVEMENTS.c.id)
SELECT_ENTRIES = select(
    *list_field_columns(CashEntry.__table__, CashEntryDetail),
    select_member_name(CashEntry.org_id, CashEntry.member_user_id).label("member_name"),
    select_member_name(CashEntry.org_id, CashEntry.created_by).label("creator_name"),
    select(ACTOR_NAME)
    .select_from(AuditEntry)
    .where(AuditEntry.org_id == CashEntry.org_id, AuditEntry.record_id == CashEntry.id)
    .where(AuditEntry.action == "cash_entry.reversed")
    .label("reverser_name"),
)
BY_ENTRY_TIME = SortKey(tuple[Instant, UUID], CashEntry.occurred_at, CashEntry.id)
SELECT_MEMBER_SAVINGS = SELECT_MEMBERS.add_columns(
    Membership.status,
    SELECT_GROUP_SAVINGS.where(SAVINGS_TERMS.c.user_id == Membership.user_id).label("savings_paise"),
).where(HAS_JOINED)


async def get_totals(session: AsyncSession, actor: Actor) -> CashBookTotals:
    return parse_rows(await session.execute(SELECT_TOTALS, {"org_id": actor.org_id}), CashBookTotals)[0]


async def list_movements(session: AsyncSession, actor: Actor, query: MovementQuery) -> Page[Movement]:
    statement = SELECT_MOVEMENTS.where(MOVEMENTS.c.org_id == actor.org_id)
    if query.account:
        statement = statement.where(MOVEMENTS.c[f"is_{query.account}"])
    return await fetch_page(session, statement, Movement, BY_MOVEMENT_TIME, query)


async def get_entry(session: AsyncSession, actor: Actor, entry_id: UUID) -> CashEntryDetail:
    result = await session.execute(SELECT_ENTRIES.where(CashEntry.org_id == actor.org_id, CashEntry.id == entry_id))
    if entries := parse_rows(result, CashEntryDetail):
        return entries[0]
    raise NotFoundError("Cash entry", entry_id)


async def list_member_savings(session: AsyncSession, actor: Actor, query: SavingsQuery) -> Page[MemberSavings]:
    statement = SELECT_MEMBER_SAVINGS
    if query.search:
        statement = statement.where(MEMBER_NAME.ilike(to_substring_pattern(query.search)))
    parameters = {"org_id": actor.org_id}
    return await fetch_page(
        session, statement, MemberSavings, BY_MEMBER_NAME, query, is_descending=False, parameters=parameters
    )


async def list_opening_savings(
    session: AsyncSession, actor: Actor, query: OpeningSavingsQuery
) -> Page[CashEntryDetail]:
    user_id = await resolve_member_id(session, actor, query.member_user_id)
    statement = SELECT_ENTRIES.where(CashEntry.org_id == actor.org_id, CashEntry.member_user_id == user_id)
    return await fetch_page(session, statement, CashEntryDetail, BY_ENTRY_TIME, query)
