from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.core.dependencies import AppSettings, Session
from mandali.core.pagination import Page
from mandali.ledger import due_queries, dues, payment_detail, payment_queries, submission, verification
from mandali.ledger.due_schemas import DueCreate, DueQuery, DueSummary
from mandali.ledger.payment_schemas import (
    PaymentCreate,
    PaymentDetail,
    PaymentQuery,
    PaymentRejection,
    PaymentSummary,
    PaymentVerification,
    SubmittedPayment,
)
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter(prefix="/orgs/{orgId}", tags=["ledger"])


@router.get("/payments")
async def list_payments(
    session: Session, actor: ActiveMember, query: Annotated[PaymentQuery, Query()]
) -> Page[PaymentSummary]:
    return await payment_queries.list_payments(session, actor, query)


@router.post("/payments", status_code=201)
async def create_payment(session: Session, actor: ActiveMember, body: PaymentCreate) -> SubmittedPayment:
    return await submission.submit_payment(session, actor, body)


@router.get("/payments/{id}")
async def get_payment(session: Session, settings: AppSettings, actor: ActiveMember, id: UUID) -> PaymentDetail:
    return await payment_detail.get_payment_detail(session, settings, actor, id)


@router.post("/payments/{id}/verify")
async def verify_payment(session: Session, actor: Admin, id: UUID, body: PaymentVerification) -> PaymentSummary:
    return await verification.verify_payment(session, actor, id, body)


@router.post("/payments/{id}/reject")
async def reject_payment(session: Session, actor: Admin, id: UUID, body: PaymentRejection) -> PaymentSummary:
    return await verification.reject_payment(session, actor, id, body)


@router.get("/dues")
async def list_dues(session: Session, actor: ActiveMember, query: Annotated[DueQuery, Query()]) -> Page[DueSummary]:
    return await due_queries.list_dues(session, actor, query)


@router.post("/dues", status_code=201)
async def create_due(session: Session, actor: ActiveMember, body: DueCreate) -> DueSummary:
    return await dues.create_due(session, actor, body)
