"""The admin's view of the audit log. Names are looked up on read, because the log holds none."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import BigInteger, ScalarSelect, SQLColumnExpression, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.models import AuditEntry
from mandali.core.pagination import BigInt, Page, PageQuery, SortKey, fetch_page
from mandali.core.queries import list_field_columns
from mandali.core.schemas import ApiModel, Instant, limit_text
from mandali.ledger.cash_models import CashEntry
from mandali.ledger.models import Due, Payment
from mandali.ledger.timeline import ACTOR_NAME, AUDITED_RESOURCE, IS_SELF_DECIDED
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name


class ActivityQuery(PageQuery):
    """`resource` is the part of an action before its dot, such as `payment`; `due` includes `due_batch`."""

    resource: Annotated[str, limit_text(40)] | None = None
    actor_user_id: UUID | None = None


class ActivityEntry(ApiModel):
    """`subjectName` is the member whom the record concerns. A null actor is a job or the operator."""

    id: int
    action: str
    record_id: UUID
    actor_user_id: UUID | None
    actor_name: str | None
    subject_name: str | None
    event_title: str | None = None
    chit_name: str | None = None
    amount_paise: int | None
    old_values: dict[str, JsonValue] | None
    new_values: dict[str, JsonValue] | None
    reason: str | None
    is_self_decided: bool
    created_at: datetime


def _select_from_record(model: type[Payment | Due | CashEntry], column: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    return (
        select(column)
        .where(model.org_id == AuditEntry.org_id, model.id == AuditEntry.record_id)
        .correlate(AuditEntry)
        .scalar_subquery()
    )


DUE_MEMBER_ID = func.coalesce(Due.debtor_user_id, Due.creditor_user_id)
SUBJECT_NAME = case(
    {
        "payment": _select_from_record(Payment, select_member_name(Payment.org_id, Payment.member_user_id)),
        "due": _select_from_record(Due, select_member_name(Due.org_id, DUE_MEMBER_ID)),
        "cash_entry": _select_from_record(CashEntry, select_member_name(CashEntry.org_id, CashEntry.member_user_id)),
        "membership": select_member_name(AuditEntry.org_id, AuditEntry.record_id),
    },
    value=AUDITED_RESOURCE,
)
SELECT_ACTIVITY = select(
    *list_field_columns(AuditEntry.__table__, ActivityEntry),
    ACTOR_NAME,
    IS_SELF_DECIDED,
    SUBJECT_NAME.label("subject_name"),
    cast(AuditEntry.new_values["amountPaise"].astext, BigInteger).label("amount_paise"),
)
BY_TIME = SortKey(tuple[Instant, BigInt], AuditEntry.created_at, AuditEntry.id)


async def list_activity(session: AsyncSession, actor: Actor, query: ActivityQuery) -> Page[ActivityEntry]:
    statement = SELECT_ACTIVITY.where(AuditEntry.org_id == actor.org_id)
    if query.resource:
        statement = statement.where(AuditEntry.action.startswith(query.resource, autoescape=True))
    if query.actor_user_id:
        statement = statement.where(AuditEntry.actor_user_id == query.actor_user_id)
    return await fetch_page(session, statement, ActivityEntry, BY_TIME, query)
