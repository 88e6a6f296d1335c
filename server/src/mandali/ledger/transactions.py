"""The history of verified payments and of their reversals."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, false, func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import list_field_columns
from mandali.core.schemas import Instant
from mandali.ledger.access import resolve_member_id
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.models import PAYMENTS, PaymentStatus
from mandali.ledger.parties import select_party_name
from mandali.ledger.payment_queries import is_party, matches_search
from mandali.ledger.transaction_schemas import Transaction, TransactionFilter, TransactionQuery, TransactionTotals
from mandali.organizations.access import Actor

COLUMNS = [
    column
    for column in PAYMENTS.columns
    if column.name in {*Transaction.model_fields, "org_id", "id", "status", "reference_key"}
]
# The branches have no conditions of their own: only then does PostgreSQL merge two index scans in order.
HISTORY = union_all(
    select(*COLUMNS, PAYMENTS.c.paid_at.label("occurred_at"), false().label("is_reversal")),
    select(*COLUMNS, PAYMENTS.c.reversed_at, true()),
).subquery("history")
SIGNED_PAISE = case((HISTORY.c.is_reversal, -HISTORY.c.amount_paise), else_=HISTORY.c.amount_paise)
SELECT_TRANSACTIONS = select(
    *list_field_columns(HISTORY, Transaction),
    HISTORY.c.id.label("payment_id"),
    select_party_name(HISTORY.c.org_id, HISTORY.c.payer_user_id).label("payer_display_name"),
    select_party_name(HISTORY.c.org_id, HISTORY.c.payee_user_id).label("payee_display_name"),
)
BY_TIME = SortKey(tuple[Instant, UUID], HISTORY.c.occurred_at, HISTORY.c.id)


async def list_transactions(session: AsyncSession, actor: Actor, query: TransactionQuery) -> Page[Transaction]:
    return await fetch_page(session, await select_transactions(session, actor, query), Transaction, BY_TIME, query)


async def select_transactions(
    session: AsyncSession, actor: Actor, query: TransactionFilter
) -> Select[*tuple[Any, ...]]:
    viewer_id = await _resolve_viewer_id(session, actor, query)
    return SELECT_TRANSACTIONS.add_columns(_get_type(viewer_id).label("type")).where(
        *_list_conditions(actor, viewer_id, query)
    )


async def get_transaction_totals(session: AsyncSession, actor: Actor, query: TransactionFilter) -> TransactionTotals:
    viewer_id = await _resolve_viewer_id(session, actor, query)
    result = await session.execute(
        select(
            *(sum_paise(SIGNED_PAISE, match).label(f"{name}_paise") for name, match in _get_types(viewer_id).items()),
            func.count().label("transaction_count"),
        ).where(*_list_conditions(actor, viewer_id, query))
    )
    return TransactionTotals.model_validate(result.one()._asdict())


async def _resolve_viewer_id(session: AsyncSession, actor: Actor, query: TransactionFilter) -> UUID | None:
    """Return the party relative to which `type` is computed; None is the organization."""
    if actor.is_admin and query.member_user_id is None:
        return None
    return await resolve_member_id(session, actor, query.member_user_id)


def _get_types(viewer_id: UUID | None) -> dict[str, ColumnElement[bool]]:
    payer_id, payee_id = HISTORY.c.payer_user_id, HISTORY.c.payee_user_id
    return {
        "received": payee_id == viewer_id,
        "sent": payer_id == viewer_id,
        "between_members": payer_id.is_distinct_from(viewer_id) & payee_id.is_distinct_from(viewer_id),
    }


def _get_type(viewer_id: UUID | None) -> ColumnElement[str]:
    return case(*((match, name) for name, match in _get_types(viewer_id).items()))


def _list_conditions(actor: Actor, viewer_id: UUID | None, query: TransactionFilter) -> list[ColumnElement[bool]]:
    history, time_zone = HISTORY.c, actor.organization.time_zone
    conditions = [
        history.org_id == actor.org_id,
        history.status == PaymentStatus.VERIFIED,
        history.occurred_at.is_not(None),
    ]
    if viewer_id:
        conditions.append(is_party(viewer_id, history))
    if query.from_date:
        conditions.append(history.occurred_at >= get_day_start(query.from_date, time_zone))
    if query.to_date:
        conditions.append(history.occurred_at < get_day_start(query.to_date + timedelta(days=1), time_zone))
    if query.type:
        conditions.append(history.is_reversal if query.type == "reversal" else _get_types(viewer_id)[query.type])
    if query.method:
        conditions.append(history.method == query.method)
    if query.search:
        conditions.append(matches_search(actor.org_id, query.search, history))
    return conditions
