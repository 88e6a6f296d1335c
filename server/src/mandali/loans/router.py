from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.core.dependencies import Session
from mandali.core.pagination import Page

# `decisions` imports `lifecycle`, which registers the due listener.
from mandali.loans import decisions, detail, origination, previews, queries, settlement, standing
from mandali.loans.schemas import (
    BorrowerStanding,
    LoanApproval,
    LoanCancellation,
    LoanCreate,
    LoanDecision,
    LoanDetail,
    LoanDraft,
    LoanPreview,
    LoanQuery,
    LoanRejection,
    LoanScope,
    LoanSummary,
    LoanTotals,
    LoanWriteOff,
    PrepaymentCancellation,
    PrepaymentCreate,
    PrepaymentDraft,
    PrepaymentPreview,
)
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter(prefix="/orgs/{orgId}", tags=["loans"])


@router.get("/loans")
async def list_loans(session: Session, actor: ActiveMember, query: Annotated[LoanQuery, Query()]) -> Page[LoanSummary]:
    return await queries.list_loans(session, actor, query)


@router.post("/loans", status_code=201)
async def create_loan(session: Session, actor: ActiveMember, body: LoanCreate) -> LoanDetail:
    return await origination.create_loan(session, actor, body)


@router.post("/loans/preview")
async def preview_loan(actor: ActiveMember, body: LoanDraft) -> LoanPreview:
    return previews.preview_loan(actor, body)


@router.get("/loans/totals")
async def get_loan_totals(session: Session, actor: ActiveMember, query: Annotated[LoanScope, Query()]) -> LoanTotals:
    return await queries.get_totals(session, actor, query)


@router.get("/loans/borrowers/{id}")
async def get_borrower_standing(session: Session, actor: Admin, id: UUID) -> BorrowerStanding:
    return await standing.get_standing(session, actor, id)


@router.get("/loans/{id}")
async def get_loan(session: Session, actor: ActiveMember, id: UUID) -> LoanDetail:
    return await detail.get_loan(session, actor, id)


@router.post("/loans/{id}/approve")
async def approve_loan(session: Session, actor: Admin, id: UUID, body: LoanApproval) -> LoanDetail:
    return await decisions.approve_loan(session, actor, id, body)


@router.post("/loans/{id}/reject")
async def reject_loan(session: Session, actor: Admin, id: UUID, body: LoanRejection) -> LoanDetail:
    return await decisions.reject_loan(session, actor, id, body)


@router.post("/loans/{id}/accept")
async def accept_loan(session: Session, actor: ActiveMember, id: UUID, body: LoanDecision) -> LoanDetail:
    return await decisions.accept_loan(session, actor, id, body)


@router.post("/loans/{id}/cancel")
async def cancel_loan(session: Session, actor: ActiveMember, id: UUID, body: LoanCancellation) -> LoanDetail:
    return await decisions.cancel_loan(session, actor, id, body)


@router.post("/loans/{id}/prepayments/preview")
async def preview_loan_prepayment(
    session: Session, actor: ActiveMember, id: UUID, body: PrepaymentDraft
) -> PrepaymentPreview:
    return await previews.preview_prepayment(session, actor, id, body)


@router.post("/loans/{id}/prepayments", status_code=201)
async def prepay_loan(session: Session, actor: Admin, id: UUID, body: PrepaymentCreate) -> LoanDetail:
    return await settlement.prepay_loan(session, actor, id, body)


@router.post("/loans/{id}/prepayments/cancel")
async def cancel_loan_prepayment(session: Session, actor: Admin, id: UUID, body: PrepaymentCancellation) -> LoanDetail:
    return await settlement.cancel_prepayment(session, actor, id, body)


@router.post("/loans/{id}/write-off")
async def write_off_loan(session: Session, actor: Admin, id: UUID, body: LoanWriteOff) -> LoanDetail:
    return await settlement.write_off_loan(session, actor, id, body)
