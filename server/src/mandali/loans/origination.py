"""Creates a loan: a member's request, an admin's offer, or a loan that is already running."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.core.errors import ConflictError
from mandali.core.idempotency import check_same_request
from mandali.core.schemas import hash_request
from mandali.ledger.access import resolve_member_id
from mandali.loans.billing import bill_loan
from mandali.loans.changes import authorize_decision, record_change
from mandali.loans.decisions import grant_loan, require_active_borrower, set_decision
from mandali.loans.detail import describe_loan
from mandali.loans.limits import check_draft
from mandali.loans.models import Loan, LoanStatus
from mandali.loans.previews import build_loan
from mandali.loans.schemas import LoanCreate, LoanDetail
from mandali.organizations.access import Actor, lock_organization

MAX_REQUEST_COUNT = 3


async def create_loan(session: AsyncSession, actor: Actor, request: LoanCreate) -> LoanDetail:
    """Idempotent: the same creator repeating the same request gets the stored loan."""
    await lock_organization(session, actor.org_id)
    if stored := await session.get(Loan, (actor.org_id, request.id)):
        check_same_request(request.id, stored, actor.user_id, hash_request(request))
        return await describe_loan(session, actor, stored)
    check_draft(request, get_today(actor.organization.time_zone))
    loan = build_loan(request)
    loan.org_id, loan.id, loan.request_hash = actor.org_id, request.id, hash_request(request)
    loan.borrower_user_id = await resolve_member_id(session, actor, request.borrower_user_id)
    loan.status, loan.purpose, loan.created_by = LoanStatus.REQUESTED, request.purpose or None, actor.user_id
    session.add(loan)
    await session.flush()
    if request.is_opening:
        await _enter_running_loan(session, actor, loan)
    elif loan.borrower_user_id == actor.user_id:
        await _check_request_count(session, loan)
        await record_change(session, actor, loan, "loan.requested")
    else:
        await require_active_borrower(session, loan)
        await grant_loan(session, actor, loan, needs_acceptance=True, is_in_person=request.is_accepted_in_person)
    return await describe_loan(session, actor, loan)


async def _enter_running_loan(session: AsyncSession, actor: Actor, loan: Loan) -> None:
    await authorize_decision(session, actor, loan)
    set_decision(actor, loan, LoanStatus.APPROVED)
    loan.start_date = get_today(actor.organization.time_zone)
    await record_change(session, actor, loan, "loan.entered")
    await bill_loan(session, actor.organization, loan)


async def _check_request_count(session: AsyncSession, loan: Loan) -> None:
    """The count includes `loan`."""
    statement = select(func.count()).where(
        Loan.org_id == loan.org_id, Loan.borrower_user_id == loan.borrower_user_id, Loan.status == LoanStatus.REQUESTED
    )
    if (await session.scalars(statement)).one() > MAX_REQUEST_COUNT:
        message = f"Member {loan.borrower_user_id} has {MAX_REQUEST_COUNT} undecided loan requests."
        raise ConflictError("loan_request_limit", message, {"limit": MAX_REQUEST_COUNT})
