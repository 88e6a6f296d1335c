"""Recomputes what the ledger stores from the rows behind it, for what a CHECK constraint cannot state."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, Subquery, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import ColumnExpressionArgument, SQLColumnExpression

from mandali.ledger.allocation import accepts_advance, load_payable_dues
from mandali.ledger.models import (
    HAS_ADVANCE,
    IS_COUNTED,
    IS_IN_EFFECT,
    OPEN_PAISE,
    Allocation,
    Due,
    DueCategory,
    Payment,
    Waiver,
)
from mandali.ledger.parameters import ORG_ID


class Violation(NamedTuple):
    rule: str
    record_id: UUID


def _sum_by(
    key: SQLColumnExpression[Any], amount: SQLColumnExpression[int], *conditions: ColumnExpressionArgument[bool]
) -> Subquery:
    return select(key.label("id"), func.sum(amount).label("paise")).where(*conditions).group_by(key).subquery()


def _select_mismatches(
    model: type[Payment] | type[Due], stored: SQLColumnExpression[int], sums: Subquery
) -> Select[UUID]:
    return (
        select(model.id)
        .outerjoin(sums, sums.c.id == model.id)
        .where(model.org_id == ORG_ID, stored != func.coalesce(sums.c.paise, 0))
    )


IS_ACTIVE_ALLOCATION = and_(Allocation.org_id == ORG_ID, IS_IN_EFFECT)
IS_REFUND = and_(Due.org_id == ORG_ID, Due.category == DueCategory.ADVANCE_REFUND)
RECEIPTS = (
    select(Payment.id, Payment.receipt_number, func.rank().over(order_by=Payment.receipt_number).label("rank"))
    .where(Payment.org_id == ORG_ID, Payment.receipt_number.is_not(None))
    .subquery()
)

RULES: dict[str, Select[UUID]] = {
    "due is settled or waived beyond its amount": select(Due.id).where(Due.org_id == ORG_ID, OPEN_PAISE < 0),
    "due's settled amount is not the sum of its allocations": _select_mismatches(
        Due, Due.settled_paise, _sum_by(Allocation.due_id, Allocation.amount_paise, IS_ACTIVE_ALLOCATION)
    ),
    "due's waived amount is not the sum of its waivers": _select_mismatches(
        Due, Due.waived_paise, _sum_by(Waiver.due_id, Waiver.amount_paise, Waiver.org_id == ORG_ID)
    ),
    "payment's allocated amount is not the sum of its allocations": _select_mismatches(
        Payment, Payment.allocated_paise, _sum_by(Allocation.payment_id, Allocation.amount_paise, IS_ACTIVE_ALLOCATION)
    ),
    "payment's refunded amount is not the sum of its refunds": _select_mismatches(
        Payment, Payment.refunded_paise, _sum_by(Due.source_payment_id, Due.amount_paise - Due.waived_paise, IS_REFUND)
    ).where(IS_COUNTED),
    "payment is allocated or refunded beyond its amount": select(Payment.id).where(
        Payment.org_id == ORG_ID, Payment.allocated_paise + Payment.refunded_paise > Payment.amount_paise
    ),
    "payout is not fully allocated": select(Payment.id).where(
        Payment.org_id == ORG_ID,
        IS_COUNTED,
        Payment.payer_user_id.is_(None),
        Payment.allocated_paise != Payment.amount_paise,
    ),
    "allocation joins a payment and a due of different parties": select(Allocation.id)
    .join(Payment, and_(Payment.org_id == Allocation.org_id, Payment.id == Allocation.payment_id))
    .join(Due, and_(Due.org_id == Allocation.org_id, Due.id == Allocation.due_id))
    .where(
        Allocation.org_id == ORG_ID,
        or_(
            Payment.payer_user_id.is_distinct_from(Due.debtor_user_id),
            Payment.payee_user_id.is_distinct_from(Due.creditor_user_id),
        ),
    ),
    "receipt number is out of sequence": select(RECEIPTS.c.id).where(RECEIPTS.c.receipt_number != RECEIPTS.c.rank),
}


async def list_violations(session: AsyncSession, org_id: UUID) -> list[Violation]:
    violations = [
        Violation(rule, record_id)
        for rule, statement in RULES.items()
        for record_id in await session.scalars(statement, {"org_id": org_id})
    ]
    advances = (await session.scalars(select(Payment).where(Payment.org_id == org_id, HAS_ADVANCE))).all()
    dues = await load_payable_dues(session, org_id, advances)
    return violations + [
        Violation("advance coexists with an open due that it matches", advance.id)
        for advance in advances
        if any(accepts_advance(advance.allocation_targets, due) for due in dues[advance.id])
    ]
