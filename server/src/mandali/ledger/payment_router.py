from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.contracts.labels import label_dues, label_targets
from mandali.contracts.targets import check_targets
from mandali.core.dependencies import AppSettings, Session
from mandali.core.pagination import Page
from mandali.ledger import advances, editing, payment_detail, payment_queries, reversal, submission, verification
from mandali.ledger.advance_schemas import Advance, AdvanceQuery, AdvanceRefund, AdvanceTargetsUpdate
from mandali.ledger.due_schemas import DueSummary
from mandali.ledger.payment_schemas import (
    BatchVerification,
    BatchVerificationResult,
    DuplicateCheck,
    DuplicateCheckResult,
    PaymentCreate,
    PaymentDetail,
    PaymentListItem,
    PaymentQuery,
    PaymentRejection,
    PaymentReversal,
    PaymentSummary,
    PaymentUpdate,
    PaymentVerification,
    SubmittedPayment,
)
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter()


@router.get("/payments")
async def list_payments(
    session: Session, settings: AppSettings, actor: ActiveMember, query: Annotated[PaymentQuery, Query()]
) -> Page[PaymentListItem]:
    return await payment_queries.list_payment_items(session, settings, actor, query)


@router.post("/payments", status_code=201)
async def create_payment(session: Session, actor: ActiveMember, body: PaymentCreate) -> SubmittedPayment:
    payment = await submission.submit_payment(session, actor, body)
    await check_targets(session, actor.org_id, body.id, body.allocation_targets)
    return payment


@router.post("/payments/duplicate-check")
async def check_duplicate_payment(session: Session, actor: ActiveMember, body: DuplicateCheck) -> DuplicateCheckResult:
    return await submission.check_duplicate(session, actor, body)


@router.post("/payments/verify")
async def verify_payments(session: Session, actor: Admin, body: BatchVerification) -> BatchVerificationResult:
    return await verification.verify_payments(session, actor, body)


@router.get("/payments/{id}")
async def get_payment(session: Session, settings: AppSettings, actor: ActiveMember, id: UUID) -> PaymentDetail:
    payment = await payment_detail.get_payment_detail(session, settings, actor, id)
    await label_dues(session, actor.org_id, payment.allocations)
    await label_targets(session, actor.org_id, [payment])
    return payment


@router.put("/payments/{id}")
async def update_payment(session: Session, actor: ActiveMember, id: UUID, body: PaymentUpdate) -> SubmittedPayment:
    payment = await editing.update_payment(session, actor, id, body)
    await check_targets(session, actor.org_id, id, body.allocation_targets)
    return payment


@router.post("/payments/{id}/verify")
async def verify_payment(session: Session, actor: Admin, id: UUID, body: PaymentVerification) -> PaymentSummary:
    return await verification.verify_payment(session, actor, id, body)


@router.post("/payments/{id}/reject")
async def reject_payment(session: Session, actor: Admin, id: UUID, body: PaymentRejection) -> PaymentSummary:
    return await verification.reject_payment(session, actor, id, body)


@router.post("/payments/{id}/reverse")
async def reverse_payment(session: Session, actor: Admin, id: UUID, body: PaymentReversal) -> PaymentSummary:
    return await reversal.reverse_payment(session, actor, id, body)


@router.get("/advances")
async def list_advances(
    session: Session, actor: ActiveMember, query: Annotated[AdvanceQuery, Query()]
) -> Page[Advance]:
    page = await advances.list_advances(session, actor, query)
    await label_targets(session, actor.org_id, page.items)
    return page


@router.put("/advances/{id}/targets")
async def update_advance_targets(session: Session, actor: Admin, id: UUID, body: AdvanceTargetsUpdate) -> Advance:
    advance = await advances.update_advance_targets(session, actor, id, body)
    await check_targets(session, actor.org_id, id, body.allocation_targets)
    await label_targets(session, actor.org_id, [advance])
    return advance


@router.post("/advances/{id}/refund", status_code=201)
async def refund_advance(session: Session, actor: Admin, id: UUID, body: AdvanceRefund) -> DueSummary:
    return await advances.refund_advance(session, actor, id, body)
