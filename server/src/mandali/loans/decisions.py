"""Approves, accepts, rejects and cancels a loan. Repeating a decision changes nothing."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now, get_today
from mandali.core.errors import ConflictError
from mandali.ledger.contract_dues import ContractDue, cancel_dues, insert_contract_dues
from mandali.ledger.models import Due, DueCategory
from mandali.loans.changes import authorize_decision, lock_loan, record_change
from mandali.loans.detail import describe_loan
from mandali.loans.lifecycle import undo_start
from mandali.loans.limits import check_draft
from mandali.loans.models import Loan, LoanStatus
from mandali.loans.schemas import (
    LoanApproval,
    LoanCancellation,
    LoanDecision,
    LoanDetail,
    LoanDraft,
    LoanRejection,
    LoanTerms,
)
from mandali.organizations.access import Actor
from mandali.organizations.directory import find_membership
from mandali.organizations.models import MembershipStatus

GRANTED_STATUSES = {LoanStatus.OFFERED, LoanStatus.APPROVED}


async def approve_loan(session: AsyncSession, actor: Actor, loan_id: UUID, request: LoanApproval) -> LoanDetail:
    loan = await lock_loan(session, actor, loan_id)
    has_new_terms = request.terms is not None and request.terms != LoanTerms.model_validate(loan)
    # An approval of other terms is not a repetition.
    if _claim_version(loan, request, {LoanStatus.REQUESTED}, () if has_new_terms else GRANTED_STATUSES):
        await authorize_decision(session, actor, loan)
        await require_active_borrower(session, loan)
        if request.terms and has_new_terms:
            check_draft(LoanDraft(**dict(request.terms)), get_today(actor.organization.time_zone))
            for field_name, value in request.terms:
                setattr(loan, field_name, value)
            loan.original_principal_paise = None
        needs_acceptance = has_new_terms and actor.user_id != loan.borrower_user_id
        await grant_loan(
            session, actor, loan, needs_acceptance=needs_acceptance, is_in_person=request.is_accepted_in_person
        )
    return await describe_loan(session, actor, loan)


async def accept_loan(session: AsyncSession, actor: Actor, loan_id: UUID, request: LoanDecision) -> LoanDetail:
    """An admin's call records that the borrower accepted in person."""
    loan = await lock_loan(session, actor, loan_id)
    if _claim_version(loan, request, {LoanStatus.OFFERED}, {LoanStatus.APPROVED}):
        await require_active_borrower(session, loan)
        loan.status = LoanStatus.APPROVED
        loan.is_accepted_in_person = actor.user_id != loan.borrower_user_id
        await _create_disbursement(session, actor, loan)
        await record_change(session, actor, loan, "loan.accepted")
    return await describe_loan(session, actor, loan)


async def reject_loan(session: AsyncSession, actor: Actor, loan_id: UUID, request: LoanRejection) -> LoanDetail:
    loan = await lock_loan(session, actor, loan_id)
    if _claim_version(loan, request, {LoanStatus.REQUESTED}, {LoanStatus.REJECTED}):
        set_decision(actor, loan, LoanStatus.REJECTED)
        loan.reason = request.reason
        await record_change(session, actor, loan, "loan.rejected")
    return await describe_loan(session, actor, loan)


async def cancel_loan(session: AsyncSession, actor: Actor, loan_id: UUID, request: LoanCancellation) -> LoanDetail:
    """Possible until money is paid out. An admin can also cancel a running loan that was entered by mistake."""
    loan = await lock_loan(session, actor, loan_id)
    if _claim_version(loan, request, {LoanStatus.REQUESTED, *GRANTED_STATUSES}, {LoanStatus.CANCELLED}):
        loan.reason = request.reason or None
        if loan.is_opening:
            await authorize_decision(session, actor, loan)
            await undo_start(session, actor, loan)
        elif loan.disbursement_due_id:
            due = await session.get_one(Due, (loan.org_id, loan.disbursement_due_id))
            if due.settled_paise:
                raise ConflictError("loan_disbursed", f"Loan {loan.id} has a verified payout; reverse that first.")
            await cancel_dues(session, [due], actor_user_id=actor.user_id, reason=loan.reason)
        set_decision(actor, loan, LoanStatus.CANCELLED)
        await record_change(session, actor, loan, "loan.cancelled")
    return await describe_loan(session, actor, loan)


async def grant_loan(
    session: AsyncSession, actor: Actor, loan: Loan, *, needs_acceptance: bool, is_in_person: bool
) -> None:
    """Set `needs_acceptance` when the borrower did not propose the terms."""
    loan.is_accepted_in_person = needs_acceptance and is_in_person
    if needs_acceptance and not is_in_person:
        set_decision(actor, loan, LoanStatus.OFFERED)
    else:
        set_decision(actor, loan, LoanStatus.APPROVED)
        await _create_disbursement(session, actor, loan)
    await record_change(session, actor, loan, f"loan.{loan.status}")


def set_decision(actor: Actor, loan: Loan, status: LoanStatus) -> None:
    loan.status, loan.decided_by, loan.decided_at = status, actor.user_id, get_now()
    loan.is_self_approved = status is LoanStatus.APPROVED and actor.user_id == loan.borrower_user_id


async def require_active_borrower(session: AsyncSession, loan: Loan) -> None:
    membership = await find_membership(session, loan.org_id, loan.borrower_user_id)
    if membership is None or membership.status is not MembershipStatus.ACTIVE:
        raise ConflictError("loan_borrower_inactive", f"Member {loan.borrower_user_id} is not active.")


async def _create_disbursement(session: AsyncSession, actor: Actor, loan: Loan) -> None:
    amount_paise = loan.principal_paise - loan.fee_paise
    due = ContractDue(loan.id, loan.borrower_user_id, amount_paise, DueCategory.LOAN_DISBURSEMENT)
    (loan.disbursement_due_id,) = await insert_contract_dues(
        session, actor.organization, [due], record_id=loan.id, created_by=loan.decided_by or actor.user_id
    )


def _claim_version(
    loan: Loan, request: LoanDecision, source_statuses: Collection[LoanStatus], target_statuses: Collection[LoanStatus]
) -> bool:
    """Increment the version and return True, or return False if `request` repeats the last decision."""
    if loan.status in target_statuses and loan.version == request.version + 1:
        return False
    if loan.status not in source_statuses or loan.version != request.version:
        message = f"Loan {loan.id} is {loan.status} at version {loan.version}; version {request.version} was sent."
        raise ConflictError("loan_changed", message)
    loan.version += 1
    return True
