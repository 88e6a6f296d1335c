"""Decides which dues a payment settles. Functions that write require the organization lock."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.ledger.models import HAS_ADVANCE, IS_OPEN, Allocation, Due, DueCategory, Payment

CATEGORY_RANK = case(
    (Due.category == DueCategory.FINE, 0),
    (Due.category == DueCategory.LOAN_INTEREST, 1),
    (Due.category == DueCategory.LOAN_PRINCIPAL, 2),
    else_=3,
)
SETTLEMENT_ORDER = (Due.effective_date, CATEGORY_RANK, Due.created_at, Due.id)


async def list_open_dues(
    session: AsyncSession, org_id: UUID, debtor_user_id: UUID | None, creditor_user_id: UUID | None
) -> Sequence[Due]:
    dues = await session.scalars(
        select(Due)
        .where(Due.org_id == org_id, IS_OPEN)
        .where(Due.debtor_user_id == debtor_user_id, Due.creditor_user_id == creditor_user_id)
        .order_by(*SETTLEMENT_ORDER)
    )
    return dues.all()


def plan_allocations(available_paise: int, targets: Sequence[str], dues: Iterable[Due]) -> list[tuple[Due, int]]:
    """Fill `dues` in the given order, skipping those outside `targets`. Changes nothing."""
    shares = []
    for due in dues:
        share_paise = min(available_paise, due.open_paise)
        if share_paise > 0 and (not targets or due.category in targets):
            shares.append((due, share_paise))
            available_paise -= share_paise
    return shares


async def allocate_payment(session: AsyncSession, payment: Payment) -> None:
    dues = await list_open_dues(session, payment.org_id, payment.payer_user_id, payment.payee_user_id)
    _settle_dues(session, payment, dues)


async def allocate_advances(session: AsyncSession, org_id: UUID, member_user_id: UUID) -> None:
    """Spend the member's advances, oldest first, on their open dues to the organization."""
    advances = await session.scalars(
        select(Payment)
        .where(Payment.org_id == org_id, Payment.payer_user_id == member_user_id, HAS_ADVANCE)
        .order_by(Payment.receipt_number)
    )
    if payments := advances.all():
        dues = await list_open_dues(session, org_id, member_user_id, None)
        for payment in payments:
            _settle_dues(session, payment, dues)


def _settle_dues(session: AsyncSession, payment: Payment, dues: Iterable[Due]) -> None:
    available_paise = payment.amount_paise - payment.allocated_paise
    for due, share_paise in plan_allocations(available_paise, payment.allocation_targets, dues):
        due.settled_paise += share_paise
        payment.allocated_paise += share_paise
        session.add(
            Allocation(
                org_id=payment.org_id, id=uuid4(), payment_id=payment.id, due_id=due.id, amount_paise=share_paise
            )
        )
