"""The writes that use a credit. Each assigns the statement's credits again under the organization lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.contracts.targets import check_targets
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.schemas import MAX_AMOUNT_PAISE
from mandali.imports.matching.queries import insert_links, load_assignment
from mandali.imports.matching.rules import Assignment, Credit, is_near
from mandali.imports.matching.schemas import (
    CreditConfirmation,
    CreditRecording,
    MatchOutcome,
    MatchVerification,
    MatchVerificationResult,
    Proof,
)
from mandali.ledger.access import authorize_decision, publish_record
from mandali.ledger.entry_time import get_entry_time
from mandali.ledger.models import Direction, Payment, PaymentMethod, PaymentStatus
from mandali.ledger.payment_queries import load_payment
from mandali.ledger.payment_schemas import PaymentCreate, PaymentVersion
from mandali.ledger.submission import submit_payment
from mandali.ledger.verification import verify_batch
from mandali.organizations.access import Actor, lock_organization


async def verify_matches(session: AsyncSession, actor: Actor, request: MatchVerification) -> MatchVerificationResult:
    """Verify those of `request.payments` that own a credit, and report why each other one was skipped."""
    await lock_organization(session, actor.org_id)
    owners = (await load_assignment(session, actor, request)).owners
    owner_ids = {payment.id for payment in owners.values()}
    items = await verify_batch(session, actor, [item for item in request.payments if item.id in owner_ids])
    verified_ids = {item.id for item in items if item.outcome == "verified"}
    new_links = {
        credit: payment.id
        for credit, payment in owners.items()
        if payment.id in verified_ids and payment.credit_key is None
    }
    await insert_links(session, actor.org_id, new_links)
    outcomes = (item.outcome for item in items)
    return MatchVerificationResult(
        items=[
            MatchOutcome(id=item.id, outcome=next(outcomes) if item.id in owner_ids else "credit_unavailable")
            for item in request.payments
        ]
    )


async def record_credit(session: AsyncSession, actor: Actor, request: CreditRecording) -> MatchOutcome:
    """Create the member's payment, and verify it unless a rule forbids that. Idempotent."""
    await lock_organization(session, actor.org_id)
    assignment = await load_assignment(session, actor, request)
    credit = _get_credit(assignment, request.credit_index)
    owner = assignment.owners.get(credit)
    if not (owner and owner.id == request.id and owner.member_user_id == request.member_user_id):
        _check_available(assignment, credit)
        await _create_payment(session, actor, assignment, credit, request)
        await insert_links(session, actor.org_id, {credit: request.id})
    return await _verify_owner(session, actor, PaymentVersion(id=request.id, version=1), request.confirm_duplicate)


async def confirm_credit(session: AsyncSession, actor: Actor, request: CreditConfirmation) -> MatchOutcome:
    """Link a credit to a payment that is already in the books, and verify that if it is submitted. Idempotent."""
    await lock_organization(session, actor.org_id)
    payment = await load_payment(session, actor, request.payment.id)
    await authorize_decision(session, actor, payment)
    assignment = await load_assignment(session, actor, request)
    credit = _get_credit(assignment, request.credit_index)
    owner = assignment.owners.get(credit)
    if not (owner and owner.id == payment.id):
        _check_available(assignment, credit)
        _check_linkable(assignment, credit, request.payment)
        await insert_links(session, actor.org_id, {credit: payment.id})
        record_action(
            session,
            actor.org_id,
            actor.user_id,
            "bank_statement.confirmed",
            payment.id,
            new_values={"amountPaise": payment.amount_paise},
        )
        await publish_record(session, payment)
    if payment.status is PaymentStatus.VERIFIED:
        return MatchOutcome(id=payment.id, outcome="verified")
    return await _verify_owner(session, actor, request.payment, confirm_duplicate=False)


def _get_credit(assignment: Assignment, credit_index: int) -> Credit:
    if credit_index >= len(assignment.credits):
        raise InvalidInputError("invalid_input", f"creditIndex {credit_index} is beyond the last of credits.")
    return assignment.credits[credit_index]


def _check_available(assignment: Assignment, credit: Credit) -> None:
    if not assignment.is_available(credit):
        raise ConflictError("credit_unavailable", "The credit at creditIndex belongs to another payment or entry.")


def _check_linkable(assignment: Assignment, credit: Credit, payment: PaymentVersion) -> None:
    if not any(
        (candidate.id, candidate.version, candidate.amount_paise) == (payment.id, payment.version, credit.amount_paise)
        for candidate in assignment.list_payments_without_credit()
    ):
        raise ConflictError(
            "payment_changed",
            f"Payment {payment.id} at version {payment.version} is no unlinked bank payment of the credit's amount.",
        )


def _check_no_similar_payment(assignment: Assignment, credit: Credit, request: CreditRecording) -> None:
    """References are not compared, since a mistyped one is the usual reason that a payment did not match."""
    for payment in assignment.list_payments_without_credit():
        is_same_member = payment.member_user_id == request.member_user_id
        if is_same_member and payment.amount_paise == credit.amount_paise and is_near(payment, credit):
            raise ConflictError(
                "similar_payment_exists",
                f"Payment {payment.id} may be this credit; confirm the credit for it, or set confirmDuplicate.",
                {"proof": Proof.model_validate(payment).model_dump(mode="json")},
            )


async def _create_payment(
    session: AsyncSession, actor: Actor, assignment: Assignment, credit: Credit, request: CreditRecording
) -> None:
    if credit.amount_paise > MAX_AMOUNT_PAISE:
        raise InvalidInputError("credit_too_large", f"The credit exceeds a payment's {MAX_AMOUNT_PAISE} paise.")
    if await session.get(Payment, (actor.org_id, request.id)):
        raise ConflictError("id_conflict", f"id {request.id} belongs to a payment that does not own this credit.")
    if not request.confirm_duplicate:
        _check_no_similar_payment(assignment, credit, request)
    fields = PaymentCreate(
        id=request.id,
        direction=Direction.TO_ORG,
        member_user_id=request.member_user_id,
        amount_paise=credit.amount_paise,
        method=PaymentMethod.BANK_TRANSFER,
        reference_id=request.credits[request.credit_index].reference_id,
        paid_at=get_entry_time(credit.date, actor.organization.time_zone),
        allocation_targets=request.allocation_targets,
    )
    if (await submit_payment(session, actor, fields)).has_duplicate and not request.confirm_duplicate:
        raise ConflictError("similar_payment_exists", f"Payment {request.id} has a duplicate; set confirmDuplicate.")
    await check_targets(session, actor.org_id, request.id, request.allocation_targets)


async def _verify_owner(
    session: AsyncSession, actor: Actor, payment: PaymentVersion, confirm_duplicate: bool
) -> MatchOutcome:
    [item] = await verify_batch(session, actor, [payment], confirm_duplicate=confirm_duplicate)
    return MatchOutcome(id=item.id, outcome=item.outcome)
