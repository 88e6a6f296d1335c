"""The steps that every write to a loan shares."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import ForbiddenError
from mandali.ledger.access import needs_other_admin
from mandali.loans.models import Loan
from mandali.loans.queries import load_loan
from mandali.organizations.access import Actor, lock_organization, require_admin
from mandali.organizations.directory import list_reader_ids
from mandali.realtime.service import publish_change


async def lock_loan(session: AsyncSession, actor: Actor, loan_id: UUID) -> Loan:
    await lock_organization(session, actor.org_id)
    return await load_loan(session, actor, loan_id)


async def authorize_decision(session: AsyncSession, actor: Actor, loan: Loan) -> None:
    require_admin(actor)
    if await needs_other_admin(session, actor, [loan.borrower_user_id]):
        raise ForbiddenError("other_admin_required", f"The caller is the borrower of loan {loan.id}.")


async def record_change(
    session: AsyncSession, actor: Actor, loan: Loan, action: str, amount_paise: int | None = None
) -> None:
    """`amount_paise` defaults to the principal."""
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        action,
        loan.id,
        new_values={
            "amountPaise": loan.principal_paise if amount_paise is None else amount_paise,
            "method": loan.method,
            "annualRateBasisPoints": loan.annual_rate_basis_points,
            "termMonths": loan.term_months,
            "feePaise": loan.fee_paise,
        },
        reason=loan.reason,
    )
    reader_ids = await list_reader_ids(session, loan.org_id, [loan.borrower_user_id])
    publish_change(session, loan.org_id, "loan", loan.id, reader_ids)
