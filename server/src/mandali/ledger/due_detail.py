from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.core.clock import get_today
from mandali.ledger.due_queries import load_due, summarize_due
from mandali.ledger.due_schemas import DueAllocation, DueDetail
from mandali.ledger.models import Allocation, Payment
from mandali.ledger.parameters import ORG_ID, RECORD_ID, USER_ID
from mandali.ledger.timeline import list_timeline
from mandali.ledger.waivers import can_waive, find_submitted_payout_id
from mandali.organizations.access import Actor
from mandali.organizations.directory import MEMBER_PHONE
from mandali.organizations.models import Membership

SELECT_ALLOCATIONS = (
    select(Allocation.payment_id, Allocation.amount_paise, Allocation.created_at, Allocation.released_at)
    .add_columns(Payment.method, Payment.paid_at, Payment.receipt_number)
    .join(Payment)
    .where(Allocation.org_id == ORG_ID, Allocation.due_id == RECORD_ID)
    .order_by(Allocation.created_at.desc())
)
SELECT_PHONE = (
    select(MEMBER_PHONE)
    .join_from(Membership, User, User.id == Membership.user_id)
    .where(Membership.org_id == ORG_ID, Membership.user_id == USER_ID)
)


async def get_due_detail(session: AsyncSession, actor: Actor, due_id: UUID) -> DueDetail:
    due = await load_due(session, actor, due_id)
    parameters = {"org_id": actor.org_id, "record_id": due.id, "user_id": due.debtor_user_id}
    timeline = await list_timeline(session, actor.org_id, "due", due.id)
    if due.batch_id:
        creation = await list_timeline(session, actor.org_id, "due_batch", due.batch_id)
        timeline += [entry.model_copy(update={"action": "due.created"}) for entry in creation]
    is_past = due.due_date is not None and due.due_date < get_today(actor.organization.time_zone)
    return DueDetail(
        **dict(await summarize_due(session, due)),
        is_overdue=is_past and due.open_paise > 0,
        source_payment_id=due.source_payment_id,
        submitted_payout_id=await find_submitted_payout_id(session, due),
        debtor_phone=await session.scalar(SELECT_PHONE, parameters) if actor.is_admin else None,
        allocations=[
            DueAllocation.model_validate(row) for row in await session.execute(SELECT_ALLOCATIONS, parameters)
        ],
        timeline=timeline,
        can_waive=await can_waive(session, actor, due),
    )
