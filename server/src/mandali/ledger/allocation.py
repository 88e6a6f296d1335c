"""Decides which dues a payment settles. Functions that write require the organization lock."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from mandali.core.clock import get_now
from mandali.ledger.models import (
    CHIT_CATEGORIES,
    HAS_ADVANCE,
    IS_COUNTED,
    IS_IN_EFFECT,
    IS_OPEN,
    LOAN_CATEGORIES,
    REMAINING_PAISE,
    Allocation,
    Due,
    DueCategory,
    Payment,
)
from mandali.ledger.parameters import IDS, ORG_ID

CONTRACT_CATEGORIES = LOAN_CATEGORIES | CHIT_CATEGORIES
CATEGORY_VALUES = set(DueCategory)
CATEGORY_RANK = case(
    (Due.category == DueCategory.FINE, 0),
    (Due.category == DueCategory.LOAN_INTEREST, 1),
    (Due.category == DueCategory.LOAN_PRINCIPAL, 2),
    else_=3,
)
SETTLEMENT_ORDER = (Due.effective_date, CATEGORY_RANK, Due.created_at, Due.id)

SELECT_DUES_OF_DEBTORS = (
    select(Due).where(Due.org_id == ORG_ID, Due.debtor_user_id == any_(IDS), IS_OPEN).order_by(*SETTLEMENT_ORDER)
)
SELECT_DUES_BY_ID = select(Due).where(Due.org_id == ORG_ID, Due.id == any_(IDS))
SELECT_ADVANCES = (
    select(Payment)
    .where(Payment.org_id == ORG_ID, Payment.payer_user_id == any_(IDS), HAS_ADVANCE)
    .order_by(Payment.receipt_number)
)


async def load_payable_dues(
    session: AsyncSession, org_id: UUID, payments: Collection[Payment]
) -> dict[UUID, list[Due]]:
    """Map each payment's id to the dues between its parties, in settlement order. A payout has only its own due."""
    dues_by_parties = defaultdict(list)
    if payer_ids := [payment.payer_user_id for payment in payments if payment.payer_user_id]:
        for due in await session.scalars(SELECT_DUES_OF_DEBTORS, {"org_id": org_id, "ids": payer_ids}):
            dues_by_parties[due.debtor_user_id, due.creditor_user_id].append(due)
    named_dues = {}
    if due_ids := [payment.due_id for payment in payments if payment.due_id]:
        named_dues = {
            due.id: due for due in await session.scalars(SELECT_DUES_BY_ID, {"org_id": org_id, "ids": due_ids})
        }
    return {
        payment.id: [named_dues[payment.due_id]]
        if payment.due_id
        else dues_by_parties[payment.payer_user_id, payment.payee_user_id]
        for payment in payments
    }


def list_contract_ids(targets: Iterable[str]) -> list[UUID]:
    return [UUID(target) for target in targets if target not in CATEGORY_VALUES]


def matches_targets(targets: Sequence[str], due: Due) -> bool:
    """Naming a contract excludes every other contract. A loan category then narrows the named loans to itself."""
    if due.contract_id and (contract_ids := list_contract_ids(targets)):
        is_narrowed = due.category in LOAN_CATEGORIES and not LOAN_CATEGORIES.isdisjoint(targets)
        return due.contract_id in contract_ids and (due.category in targets or not is_narrowed)
    return not targets or due.category in targets


def accepts_advance(targets: Sequence[str], due: Due) -> bool:
    """A loan or chit due takes an advance only if the advance names that loan or chit ticket."""
    return matches_targets(targets, due) and (
        due.category not in CONTRACT_CATEGORIES or str(due.contract_id) in targets
    )


def plan_allocations(payment: Payment, dues: Iterable[Due]) -> list[tuple[Due, int]]:
    """Fill `dues` in the given order, skipping those outside the payment's targets. Changes nothing."""
    available_paise, shares = payment.remaining_paise, []
    for due in dues:
        share_paise = min(available_paise, due.open_paise)
        if share_paise > 0 and matches_targets(payment.allocation_targets, due):
            shares.append((due, share_paise))
            available_paise -= share_paise
    return shares


def settle_dues(session: AsyncSession, payment: Payment, dues: Iterable[Due], available_at: datetime) -> list[Due]:
    """Return the dues that got a share. From `available_at`, the remainder of `payment` could settle `dues`."""
    shares = plan_allocations(payment, dues)
    for due, share_paise in shares:
        _add_allocation(session, payment, due, share_paise, available_at)
    return [due for due, _ in shares]


def _add_allocation(
    session: AsyncSession, payment: Payment, due: Due, amount_paise: int, available_at: datetime
) -> None:
    due.settled_paise += amount_paise
    if due.open_paise == 0:
        due.settled_at = payment.paid_at
    # A flush batches consecutive updates only if they set the same columns.
    flag_modified(due, "settled_at")
    payment.allocated_paise += amount_paise
    session.add(
        Allocation(
            org_id=payment.org_id,
            id=uuid4(),
            payment_id=payment.id,
            due_id=due.id,
            amount_paise=amount_paise,
            effective_at=max(available_at, payment.paid_at, due.reopened_at or due.created_at),
        )
    )


async def allocate_advances(session: AsyncSession, org_id: UUID, member_user_ids: Collection[UUID]) -> list[Due]:
    """Spend the members' advances, oldest first, on their open dues to the organization; return those dues."""
    advances = (await session.scalars(SELECT_ADVANCES, {"org_id": org_id, "ids": list(member_user_ids)})).all()
    dues = await load_payable_dues(session, org_id, advances)
    settled_dues = []
    for advance in advances:
        accepting_dues = [due for due in dues[advance.id] if accepts_advance(advance.allocation_targets, due)]
        settled_dues += settle_dues(session, advance, accepting_dues, get_now())
    return settled_dues


async def allocate_between_members(session: AsyncSession, org_id: UUID, payer_id: UUID, payee_id: UUID) -> None:
    """Spend what remains of the payments between two members on the dues that existed when each was verified."""
    statement = (
        select(Payment)
        .where(Payment.org_id == org_id, Payment.payer_user_id == payer_id, Payment.payee_user_id == payee_id)
        .where(IS_COUNTED, REMAINING_PAISE > 0)
        .order_by(Payment.receipt_number)
    )
    payments = (await session.scalars(statement)).all()
    dues = await load_payable_dues(session, org_id, payments)
    for payment in payments:
        verified_at = payment.verified_at
        earlier_dues = [due for due in dues[payment.id] if verified_at and due.created_at < verified_at]
        settle_dues(session, payment, earlier_dues, get_now())


async def release_allocations(session: AsyncSession, payment: Payment, reversed_at: datetime) -> list[Due]:
    """Return the reopened dues."""
    released_dues = []
    rows = await session.execute(
        select(Allocation, Due)
        .join(Due)
        .where(Allocation.org_id == payment.org_id, Allocation.payment_id == payment.id, IS_IN_EFFECT)
    )
    for allocation, due in rows:
        release_allocation(payment, allocation, due, reversed_at)
        released_dues.append(due)
    return released_dues


async def reopen_due(session: AsyncSession, due: Due, open_paise: int) -> list[Payment]:
    """Release the latest allocations of `due` until at least `open_paise` is open; return their payments."""
    rows = await session.execute(
        select(Allocation, Payment)
        .join(Payment)
        .where(Allocation.org_id == due.org_id, Allocation.due_id == due.id, IS_IN_EFFECT)
        .order_by(Payment.receipt_number.desc())
    )
    payments, now = [], get_now()
    for allocation, payment in rows:
        if due.open_paise < open_paise:
            release_allocation(payment, allocation, due, now)
            if due.open_paise > open_paise:
                # The passbook must list the release before the part that stays allocated.
                _add_allocation(session, payment, due, due.open_paise - open_paise, now + timedelta(microseconds=1))
            payments.append(payment)
    return payments


def release_allocation(payment: Payment, allocation: Allocation, due: Due, released_at: datetime) -> None:
    allocation.released_at = max(released_at, allocation.effective_at)
    due.reopened_at = max(allocation.released_at, due.reopened_at or due.created_at)
    due.settled_paise -= allocation.amount_paise
    due.settled_at = None
    flag_modified(due, "settled_at")
    payment.allocated_paise -= allocation.amount_paise
