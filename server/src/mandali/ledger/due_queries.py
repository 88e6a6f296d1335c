"""Reads dues as the caller may see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.schemas import CalendarDate
from mandali.ledger.due_schemas import DueQuery, DueSummary
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name

SELECT_DUE_SUMMARIES = select(
    *(column for column in Due.__table__.columns if column.name in DueSummary.model_fields),
    OPEN_PAISE.label("open_paise"),
    select_member_name(Due.org_id, Due.debtor_user_id).label("debtor_display_name"),
    select_member_name(Due.org_id, Due.creditor_user_id).label("creditor_display_name"),
)
BY_DATE = SortKey(tuple[CalendarDate, UUID], Due.effective_date, Due.id)


def is_due_party(user_id: UUID) -> ColumnElement[bool]:
    return or_(Due.debtor_user_id == user_id, Due.creditor_user_id == user_id)


def is_due_visible_to(actor: Actor) -> ColumnElement[bool]:
    is_in_organization = Due.org_id == actor.org_id
    return is_in_organization if actor.is_admin else and_(is_in_organization, is_due_party(actor.user_id))


async def summarize_due(session: AsyncSession, due: Due) -> DueSummary:
    result = await session.execute(SELECT_DUE_SUMMARIES.where(Due.org_id == due.org_id, Due.id == due.id))
    return DueSummary.model_validate(result.one())


async def list_dues(session: AsyncSession, actor: Actor, query: DueQuery) -> Page[DueSummary]:
    statement = SELECT_DUE_SUMMARIES.where(is_due_visible_to(actor))
    if query.state == "open":
        statement = statement.where(IS_OPEN)
    if query.debtor_user_id:
        statement = statement.where(Due.debtor_user_id == query.debtor_user_id)
    return await fetch_page(session, statement, DueSummary, BY_DATE, query)
