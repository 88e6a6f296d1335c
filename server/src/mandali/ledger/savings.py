"""Withdrawals, which never exceed a member's savings."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import ConflictError
from mandali.core.schemas import ApiModel, hash_request
from mandali.ledger.aggregates import IS_CREDITOR, IS_DEBTOR, IS_SAVINGS, IS_WITHDRAWAL, SAVINGS_PAISE, sum_paise
from mandali.ledger.due_queries import summarize_due
from mandali.ledger.due_schemas import DueSummary, WithdrawalCreate
from mandali.ledger.dues import find_repeated_due, insert_due
from mandali.ledger.models import OPEN_PAISE, Due, DueCategory
from mandali.ledger.parameters import ORG_ID
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import require_members

SELECT_SAVINGS = select(
    SAVINGS_PAISE.label("savings_paise"),
    sum_paise(OPEN_PAISE, IS_WITHDRAWAL).label("open_withdrawal_paise"),
    sum_paise(OPEN_PAISE, IS_SAVINGS, Due.source_payment_id.is_not(None)).label("open_shortfall_paise"),
).where(Due.org_id == ORG_ID, or_(IS_DEBTOR, IS_CREDITOR))


class Savings(ApiModel):
    """`savings_paise` is negative after the reversal of money that was withdrawn, until the shortfall is paid."""

    savings_paise: int
    open_withdrawal_paise: int
    open_shortfall_paise: int

    @property
    def withdrawable_paise(self) -> int:
        return max(0, self.savings_paise - self.open_withdrawal_paise)


async def get_savings(session: AsyncSession, org_id: UUID, user_id: UUID) -> Savings:
    result = await session.execute(SELECT_SAVINGS, {"org_id": org_id, "user_id": user_id})
    return Savings.model_validate(result.one())


async def create_withdrawal(session: AsyncSession, actor: Actor, request: WithdrawalCreate) -> DueSummary:
    """Idempotent. The savings fall when a payout settles the returned due."""
    await lock_organization(session, actor.org_id)
    due = await find_repeated_due(session, actor, request.id, hash_request(request))
    if due is None:
        await require_members(session, actor.org_id, [request.member_user_id])
        available_paise = (await get_savings(session, actor.org_id, request.member_user_id)).withdrawable_paise
        if request.amount_paise > available_paise:
            raise ConflictError(
                "withdrawal_exceeds_savings",
                f"amountPaise {request.amount_paise} exceeds the withdrawable {available_paise}.",
                {"availablePaise": available_paise},
            )
        due = Due(
            id=request.id,
            request_hash=hash_request(request),
            creditor_user_id=request.member_user_id,
            category=DueCategory.SAVINGS_WITHDRAWAL,
            amount_paise=request.amount_paise,
            note=request.note,
        )
        await insert_due(session, actor, due)
    return await summarize_due(session, due)
