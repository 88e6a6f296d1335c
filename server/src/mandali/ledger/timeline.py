from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.models import AuditEntry
from mandali.core.queries import parse_rows, to_constant
from mandali.core.schemas import ApiModel
from mandali.ledger.parameters import ORG_ID, RECORD_ID
from mandali.organizations.directory import select_member_name

MAX_TIMELINE_LENGTH = 200

AUDITED_RESOURCE = func.split_part(AuditEntry.action, ".", 1)
ACTOR_NAME = select_member_name(AuditEntry.org_id, AuditEntry.actor_user_id).label("actor_name")
IS_SELF_DECIDED = func.coalesce(AuditEntry.new_values["isSelfDecided"].as_boolean(), False).label("is_self_decided")
SELECT_TIMELINE = (
    select(AuditEntry.action, AuditEntry.reason, AuditEntry.created_at, ACTOR_NAME, IS_SELF_DECIDED)
    .where(AuditEntry.org_id == ORG_ID, AuditEntry.record_id == RECORD_ID)
    # Clients choose ids, so a record of another kind can have the same one.
    .where(bindparam("resource") == AUDITED_RESOURCE)
    .order_by(AuditEntry.created_at.desc(), AuditEntry.id.desc())
    .limit(to_constant(MAX_TIMELINE_LENGTH))
)


class TimelineEntry(ApiModel):
    """`isSelfDecided` marks an admin's verification, reversal or waiver of their own money."""

    action: str
    actor_name: str | None
    reason: str | None
    is_self_decided: bool
    created_at: datetime


async def list_timeline(
    session: AsyncSession, org_id: UUID, resource: Literal["payment", "due", "due_batch"], record_id: UUID
) -> list[TimelineEntry]:
    rows = await session.execute(SELECT_TIMELINE, {"org_id": org_id, "resource": resource, "record_id": record_id})
    return parse_rows(rows, TimelineEntry)
