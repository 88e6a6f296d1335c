from fastapi import APIRouter, Request

from mandali.core.dependencies import Session
from mandali.imports.matching import report, service, upload
from mandali.imports.matching.schemas import (
    CreditConfirmation,
    CreditRecording,
    MatchOutcome,
    MatchReport,
    MatchVerification,
    MatchVerificationResult,
    ParsedStatement,
    Statement,
)
from mandali.organizations.dependencies import Admin

# Holds the most credits that `Statement` accepts, with the longest references.
MAX_BODY_BYTES = 8 * 1024 * 1024

router = APIRouter(prefix="/orgs/{orgId}/bank-statement", tags=["imports"])


@router.post("/parse", max_body_size=upload.MAX_UPLOAD_BYTES, openapi_extra=upload.UPLOAD_DOCUMENTATION)
async def parse_statement(session: Session, _actor: Admin, request: Request) -> ParsedStatement:
    # Returns the connection to the pool: receiving and parsing a file can take seconds.
    await session.commit()
    return await upload.read_statement(request)


@router.post("/match", max_body_size=MAX_BODY_BYTES)
async def match_statement(session: Session, actor: Admin, body: Statement) -> MatchReport:
    return await report.build_report(session, actor, body)


@router.post("/verify", max_body_size=MAX_BODY_BYTES)
async def verify_matches(session: Session, actor: Admin, body: MatchVerification) -> MatchVerificationResult:
    return await service.verify_matches(session, actor, body)


@router.post("/record", max_body_size=MAX_BODY_BYTES)
async def record_credit(session: Session, actor: Admin, body: CreditRecording) -> MatchOutcome:
    return await service.record_credit(session, actor, body)


@router.post("/confirm", max_body_size=MAX_BODY_BYTES)
async def confirm_credit(session: Session, actor: Admin, body: CreditConfirmation) -> MatchOutcome:
    return await service.confirm_credit(session, actor, body)
