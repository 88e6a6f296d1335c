"""One member's balances. Only verified, unreversed payments count."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.schemas import ApiModel
from mandali.ledger.aggregates import (
    IS_CREDITOR,
    IS_DEBTOR,
    IS_PAYEE,
    IS_PAYER,
    SAVINGS_PAISE,
    join_single_rows,
    sum_paise,
)
from mandali.ledger.models import HAS_ADVANCE, IS_COUNTED, OPEN_PAISE, REMAINING_PAISE, Due, Payment, PaymentStatus
from mandali.ledger.parameters import ORG_ID


class MemberTotals(ApiModel):
    owed_by_me_paise: int
    owed_to_me_paise: int
    total_sent_paise: int
    total_received_paise: int
    advance_paise: int
    savings_paise: int
    pending_payment_count: int


SELECT_MEMBER_TOTALS = join_single_rows(
    select(
        sum_paise(OPEN_PAISE, IS_DEBTOR).label("owed_by_me_paise"),
        sum_paise(OPEN_PAISE, IS_CREDITOR).label("owed_to_me_paise"),
        SAVINGS_PAISE.label("savings_paise"),
    ).where(Due.org_id == ORG_ID, or_(IS_DEBTOR, IS_CREDITOR)),
    select(
        sum_paise(Payment.amount_paise, IS_COUNTED, IS_PAYER).label("total_sent_paise"),
        sum_paise(Payment.amount_paise, IS_COUNTED, IS_PAYEE).label("total_received_paise"),
        sum_paise(REMAINING_PAISE, HAS_ADVANCE, IS_PAYER).label("advance_paise"),
        func.count().filter(Payment.status == PaymentStatus.SUBMITTED).label("pending_payment_count"),
    ).where(Payment.org_id == ORG_ID, or_(IS_PAYER, IS_PAYEE)),
)


async def get_member_totals(session: AsyncSession, org_id: UUID, user_id: UUID) -> MemberTotals:
    result = await session.execute(SELECT_MEMBER_TOTALS, {"org_id": org_id, "user_id": user_id})
    return MemberTotals.model_validate(result.one()._asdict())
