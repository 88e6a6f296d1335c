"""Presents an assignment as the lists that the admin sees."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.imports.matching.queries import load_assignment
from mandali.imports.matching.rules import BankPayment, Credit, has_comparable_reference
from mandali.imports.matching.schemas import (
    CreditWithoutProof,
    Match,
    MatchReport,
    MissingCreditReason,
    ProofWithCredit,
    ProofWithoutCredit,
    Statement,
    Tally,
)
from mandali.ledger.models import PaymentStatus
from mandali.ledger.verification import find_obstacles
from mandali.organizations.access import Actor


async def build_report(session: AsyncSession, actor: Actor, statement: Statement) -> MatchReport:
    assignment = await load_assignment(session, actor, statement)
    indexes = {credit: index for index, credit in enumerate(assignment.credits)}
    first_date, last_date = min(credit.date for credit in indexes), max(credit.date for credit in indexes)
    references = {credit.reference_key for credit in indexes if credit.reference_key}
    matches = {credit: owner for credit, owner in assignment.owners.items() if owner.status is PaymentStatus.SUBMITTED}
    obstacles = await find_obstacles(session, actor, [payment.id for payment in matches.values()])

    proofs_without_credit, outside_payments = [], []
    for payment in assignment.list_payments_without_credit():
        if first_date <= payment.paid_on <= last_date or payment.reference_key in references:
            proofs_without_credit.append(ProofWithoutCredit(proof=payment, reason=_get_reason(payment, references)))
        elif payment.status is PaymentStatus.SUBMITTED:
            outside_payments.append(payment)

    return MatchReport(
        first_date=first_date,
        last_date=last_date,
        matches=[
            Match(proof=payment, credit_index=indexes[credit], obstacle=obstacles.get(payment.id))
            for credit, payment in matches.items()
        ],
        amount_mismatches=[
            ProofWithCredit(proof=payment, credit_index=indexes[credit])
            for credit, payment in assignment.amount_mismatches.items()
        ],
        proofs_without_credit=proofs_without_credit,
        credits_without_proof=[
            CreditWithoutProof(credit_index=indexes[credit], likely_proof=assignment.likely_owners.get(credit))
            for credit in assignment.list_available_credits()
        ],
        accounted=_tally_amounts([*(assignment.owners.keys() - matches.keys()), *assignment.entered_credits]),
        outside=_tally_amounts(outside_payments),
    )


def _get_reason(payment: BankPayment, references: set[str]) -> MissingCreditReason:
    if payment.reference_key in references:
        return "credit_used"
    return "not_in_statement" if has_comparable_reference(payment) else "no_reference"


def _tally_amounts(items: Sequence[Credit | BankPayment]) -> Tally:
    return Tally(count=len(items), amount_paise=sum(item.amount_paise for item in items))
