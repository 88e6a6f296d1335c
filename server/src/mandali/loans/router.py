from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.core.dependencies import Session
from mandali.core.pagination import Page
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
    PrepaymentCreate,
    PrepaymentDraft,
    PrepaymentPreview,
)
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter(prefix="/orgs/{orgId}", tags=["loans"])


@router.get("/loans")
async def list_loans(session: Session, actor: ActiveMember, query: Annotated[LoanQuery, Query()]) -> Page[LoanSummary]:
    raise NotImplementedError


@router.post("/loans", status_code=201)
async def create_loan(session: Session, actor: ActiveMember, body: LoanCreate) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/preview")
async def preview_loan(actor: ActiveMember, body: LoanDraft) -> LoanPreview:
    raise NotImplementedError


@router.get("/loans/totals")
async def get_loan_totals(session: Session, actor: ActiveMember, query: Annotated[LoanScope, Query()]) -> LoanTotals:
    raise NotImplementedError


@router.get("/loans/borrowers/{id}")
async def get_borrower_standing(session: Session, actor: Admin, id: UUID) -> BorrowerStanding:
    raise NotImplementedError


@router.get("/loans/{id}")
async def get_loan(session: Session, actor: ActiveMember, id: UUID) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/{id}/approve")
async def approve_loan(session: Session, actor: Admin, id: UUID, body: LoanApproval) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/{id}/reject")
async def reject_loan(session: Session, actor: Admin, id: UUID, body: LoanRejection) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/{id}/accept")
async def accept_loan(session: Session, actor: ActiveMember, id: UUID, body: LoanDecision) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/{id}/cancel")
async def cancel_loan(session: Session, actor: ActiveMember, id: UUID, body: LoanCancellation) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/{id}/prepayments/preview")
async def preview_loan_prepayment(
    session: Session, actor: ActiveMember, id: UUID, body: PrepaymentDraft
) -> PrepaymentPreview:
    raise NotImplementedError


@router.post("/loans/{id}/prepayments", status_code=201)
async def prepay_loan(session: Session, actor: Admin, id: UUID, body: PrepaymentCreate) -> LoanDetail:
    raise NotImplementedError


@router.post("/loans/{id}/write-off")
async def write_off_loan(session: Session, actor: Admin, id: UUID, body: LoanWriteOff) -> LoanDetail:
    raise NotImplementedError
