"""Reads dues as the caller may see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import list_field_columns
from mandali.core.schemas import CalendarDate
from mandali.ledger.access import can_read
from mandali.ledger.due_schemas import Counterparty, DueQuery, DueSummary
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due, Waiver
from mandali.ledger.parameters import ORG_ID, RECORD_ID
from mandali.ledger.parties import matches_party, select_party_name
from mandali.organizations.access import Actor

HAS_CANCELLATION = exists().where(Waiver.org_id == Due.org_id, Waiver.due_id == Due.id, Waiver.is_cancellation)
SELECT_DUE_SUMMARIES = select(
    *list_field_columns(Due.__table__, DueSummary),
    OPEN_PAISE.label("open_paise"),
    case((Due.waived_paise > 0, HAS_CANCELLATION), else_=false()).label("is_cancelled"),
    select_party_name(Due.org_id, Due.debtor_user_id).label("debtor_display_name"),
    select_party_name(Due.org_id, Due.creditor_user_id).label("creditor_display_name"),
)
SELECT_DUE_SUMMARY = SELECT_DUE_SUMMARIES.where(Due.org_id == ORG_ID, Due.id == RECORD_ID)
BY_DATE = SortKey(tuple[CalendarDate, UUID], Due.effective_date, Due.id)


def is_due_party(party: Counterparty) -> ColumnElement[bool]:
    return matches_party(party, Due.debtor_user_id, Due.creditor_user_id)


def is_due_visible_to(actor: Actor) -> ColumnElement[bool]:
    is_in_organization = Due.org_id == actor.org_id
    return is_in_organization if actor.is_admin else and_(is_in_organization, is_due_party(actor.user_id))


async def load_due(session: AsyncSession, actor: Actor, due_id: UUID) -> Due:
    due = await session.get(Due, (actor.org_id, due_id))
    if due is None or not can_read(actor, due):
        raise NotFoundError("Due", due_id)
    return due


async def summarize_due(session: AsyncSession, due: Due) -> DueSummary:
    result = await session.execute(SELECT_DUE_SUMMARY, {"org_id": due.org_id, "record_id": due.id})
    return DueSummary.model_validate(result.one()._asdict())


async def list_dues(session: AsyncSession, actor: Actor, query: DueQuery) -> Page[DueSummary]:
    conditions = [is_due_party(party) for party in (query.member_user_id, query.counterparty) if party]
    if query.debtor_user_id:
        conditions.append(Due.debtor_user_id == query.debtor_user_id)
    if query.creditor_user_id:
        conditions.append(Due.creditor_user_id == query.creditor_user_id)
    if query.category:
        conditions.append(Due.category == query.category)
    if query.batch_id:
        conditions.append(Due.batch_id == query.batch_id)
    if query.state == "closed":
        conditions.append(OPEN_PAISE == 0)
    if query.state == "overdue":
        conditions.append(Due.due_date < get_today(actor.organization.time_zone))
    statement = SELECT_DUE_SUMMARIES.where(is_due_visible_to(actor), *conditions)
    if query.state in ("open", "overdue"):
        statement = statement.where(IS_OPEN)
    return await fetch_page(session, statement, DueSummary, BY_DATE, query, is_descending=query.order == "newest")
