"""Undoes the dues of an auction: its prize and the next installments."""

from datetime import datetime

from sqlalchemy import and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.billing import IS_DUE_OF_LINK, IS_INSTALLMENT, SELECT_CHIT_DUES
from mandali.chits.models import ChitAuction, ChitDue
from mandali.ledger.access import load_recipients
from mandali.ledger.allocation import allocate_advances, release_allocation
from mandali.ledger.contract_dues import cancel_dues
from mandali.ledger.due_listeners import notify_due_listeners
from mandali.ledger.models import IS_IN_EFFECT, Allocation, Due, Payment, Waiver
from mandali.organizations.access import Actor

IS_PAYMENT_OF_ALLOCATION = and_(Payment.org_id == Allocation.org_id, Payment.id == Allocation.payment_id)
IS_ALLOCATION_OF_LINK = and_(Allocation.org_id == ChitDue.org_id, Allocation.due_id == ChitDue.due_id, IS_IN_EFFECT)


async def is_settled_against(session: AsyncSession, auction: ChitAuction) -> bool:
    """An advance that was verified before `auction` does not count: nobody paid it in view of the auction's result."""
    is_paid = exists().where(IS_ALLOCATION_OF_LINK, IS_PAYMENT_OF_ALLOCATION, Payment.verified_at >= auction.created_at)
    is_waived = exists().where(
        Waiver.org_id == ChitDue.org_id, Waiver.due_id == ChitDue.due_id, Waiver.is_cancellation.is_(False)
    )
    links = select(ChitDue.due_id).where(ChitDue.org_id == auction.org_id, ChitDue.auction_id == auction.id)
    return await session.scalar(links.where(or_(is_paid, is_waived)).limit(1)) is not None


async def cancel_auction_dues(
    session: AsyncSession, actor: Actor, auction: ChitAuction, corrected_at: datetime, reason: str
) -> None:
    """Call it after the replacement is billed: the advances released from `auction` are allocated again."""
    is_of_auction = and_(ChitDue.org_id == auction.org_id, ChitDue.auction_id == auction.id)
    rows = await session.execute(
        select(Payment, Allocation, Due)
        .select_from(ChitDue)
        .join(Due, IS_DUE_OF_LINK)
        .join(Allocation, IS_ALLOCATION_OF_LINK)
        .join(Payment, IS_PAYMENT_OF_ALLOCATION)
        .where(is_of_auction)
    )
    advances = set()
    for payment, allocation, due in rows:
        release_allocation(payment, allocation, due, corrected_at)
        advances.add(payment)
    # The prize is first, because its query for a submitted payout would split the flush of the installments in two.
    dues = await session.scalars(SELECT_CHIT_DUES.where(is_of_auction).order_by(IS_INSTALLMENT))
    await cancel_dues(session, dues, actor_user_id=actor.user_id, reason=reason)
    if advances:
        settled_dues = await allocate_advances(session, auction.org_id, {item.member_user_id for item in advances})
        # An advance can also name a loan.
        await notify_due_listeners(session, actor, settled_dues)
        recipients = await load_recipients(session, auction.org_id, advances)
        for advance in advances:
            recipients.publish_record(session, advance)
