"""What admins read about members."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import ColumnExpressionArgument

from mandali.accounts.models import User
from mandali.contracts.queries import get_unbilled_principal
from mandali.core.clock import get_today
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, fetch_page
from mandali.core.queries import to_substring_pattern
from mandali.core.settings import Settings
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.member_totals import get_member_totals
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due
from mandali.members.schemas import MemberDetail, MemberQuery, MemberSummary
from mandali.organizations.access import Actor
from mandali.organizations.directory import (
    BY_MEMBER_NAME,
    HAS_LOGIN,
    MEMBER_PHONE,
    SELECT_DIRECTORY_ENTRIES,
    sign_photos,
)
from mandali.organizations.models import Membership, MembershipStatus
from mandali.organizations.schemas import DirectoryEntry

MIN_PHONE_DIGIT_COUNT = 4


async def list_members(
    session: AsyncSession, settings: Settings, actor: Actor, query: MemberQuery
) -> Page[MemberSummary]:
    statement = _select_summaries(actor)
    if query.status:
        statement = statement.where(Membership.status == query.status)
    if query.search:
        statement = statement.where(_match_search(query.search))
    page = await fetch_page(session, statement, MemberSummary, BY_MEMBER_NAME, query, is_descending=False)
    sign_photos(settings, page.items)
    return page


async def get_member_detail(session: AsyncSession, settings: Settings, actor: Actor, user_id: UUID) -> MemberDetail:
    statement = _select_summaries(actor).add_columns(
        case((HAS_LOGIN, User.name)).label("account_name"),
        User.phone.label("login_phone"),
        Membership.display_name,
        Membership.contact_phone,
        Membership.reject_reason,
        and_(HAS_LOGIN, Membership.placeholder_user_id.is_not(None)).label("can_unlink"),
    )
    row = (await session.execute(statement.where(Membership.user_id == user_id))).mappings().first()
    if row is None:
        raise NotFoundError("Member", user_id)
    is_applicant = row["status"] is MembershipStatus.PENDING and row["has_login"]
    detail = MemberDetail(
        **row,
        totals=await get_member_totals(session, actor.org_id, user_id),
        unbilled_principal_paise=await get_unbilled_principal(session, actor, user_id),
        link_suggestions=await _list_placeholders(session, actor.org_id, row["login_phone"]) if is_applicant else [],
    )
    sign_photos(settings, [detail])
    return detail


def _select_summaries(actor: Actor) -> Select[*tuple[Any, ...]]:
    return SELECT_DIRECTORY_ENTRIES.add_columns(
        MEMBER_PHONE.label("phone"),
        Membership.joined_at,
        _sum_open_dues().label("owed_paise"),
        _sum_open_dues(Due.due_date < get_today(actor.organization.time_zone)).label("overdue_paise"),
    ).where(Membership.org_id == actor.org_id)


def _sum_open_dues(*conditions: ColumnExpressionArgument[bool]) -> ColumnElement[int]:
    return (
        select(sum_paise(OPEN_PAISE, *conditions))
        .where(Due.org_id == Membership.org_id, Due.debtor_user_id == Membership.user_id, IS_OPEN)
        .scalar_subquery()
    )


def _match_search(search: str) -> ColumnElement[bool]:
    pattern = to_substring_pattern(search)
    conditions: list[ColumnElement[bool]] = [name.ilike(pattern) for name in (Membership.display_name, User.name)]
    digits = re.sub(r"[\s#+()-]", "", search)
    if re.fullmatch(r"\d{1,15}", digits):
        # int() reads Devanagari digits too, and drops a trunk prefix of 0.
        number = int(digits)
        conditions.append(Membership.member_number == number)
        if len(digits) >= MIN_PHONE_DIGIT_COUNT:
            phone_part = str(number).zfill(MIN_PHONE_DIGIT_COUNT)
            conditions += [phone.contains(phone_part) for phone in (Membership.contact_phone, User.phone)]
    return or_(*conditions)


async def _list_placeholders(session: AsyncSession, org_id: UUID, contact_phone: str) -> list[DirectoryEntry]:
    rows = await session.execute(
        SELECT_DIRECTORY_ENTRIES.where(Membership.org_id == org_id, Membership.contact_phone == contact_phone)
        .where(Membership.placeholder_user_id == Membership.user_id)
        .order_by(Membership.member_number)
    )
    return [DirectoryEntry.model_validate(row) for row in rows]
