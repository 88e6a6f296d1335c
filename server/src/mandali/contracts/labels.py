"""Names the loans and chit tickets in the ledger's responses. A response that has none costs no statement."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Uuid, any_, cast, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.models import Chit, ChitTicket
from mandali.core.queries import parse_rows, to_literal
from mandali.ledger.activity import ActivityEntry
from mandali.ledger.advance_schemas import Advance
from mandali.ledger.contract_schemas import ContractLabel
from mandali.ledger.due_schemas import DueShare, DueSummary
from mandali.ledger.parameters import IDS, ORG_ID
from mandali.ledger.payment_schemas import PaymentDetail
from mandali.loans.models import Loan
from mandali.loans.queries import LOAN_NUMBER
from mandali.organizations.directory import select_member_name

SELECT_LOAN_LABELS = select(
    Loan.id,
    to_literal("loan").label("kind"),
    cast(null(), Uuid).label("chit_id"),
    Loan.purpose.label("name"),
    LOAN_NUMBER.label("number"),
).where(Loan.org_id == ORG_ID)
SELECT_TICKET_LABELS = (
    select(ChitTicket.id, to_literal("chit").label("kind"), ChitTicket.chit_id, Chit.name, ChitTicket.number)
    .join_from(ChitTicket, Chit)
    .where(ChitTicket.org_id == ORG_ID)
)
SELECT_LABELS: CompoundSelect[*tuple[Any, ...]] = union_all(
    SELECT_LOAN_LABELS.where(Loan.id == any_(IDS)), SELECT_TICKET_LABELS.where(ChitTicket.id == any_(IDS))
)
SELECT_ACTIVITY_NAMES: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(Loan.id, select_member_name(Loan.org_id, Loan.borrower_user_id), null()).where(
        Loan.org_id == ORG_ID, Loan.id == any_(IDS)
    ),
    select(Chit.id, null(), Chit.name).where(Chit.org_id == ORG_ID, Chit.id == any_(IDS)),
)


async def label_activity(session: AsyncSession, org_id: UUID, entries: Sequence[ActivityEntry]) -> None:
    if contract_entries := [entry for entry in entries if entry.action.startswith(("loan.", "chit.", "contract."))]:
        parameters = {"org_id": org_id, "ids": [entry.record_id for entry in contract_entries]}
        rows = await session.execute(SELECT_ACTIVITY_NAMES, parameters)
        names = {record_id: (borrower_name, chit_name) for record_id, borrower_name, chit_name in rows}
        for entry in contract_entries:
            entry.subject_name, entry.chit_name = names.get(entry.record_id, (None, None))


async def label_dues(session: AsyncSession, org_id: UUID, dues: Sequence[DueSummary | DueShare]) -> None:
    labels = await _load_labels(session, org_id, {due.contract_id for due in dues if due.contract_id})
    for due in dues:
        due.contract = labels.get(due.contract_id) if due.contract_id else None


async def label_targets(session: AsyncSession, org_id: UUID, payments: Sequence[Advance | PaymentDetail]) -> None:
    targets = {target for payment in payments for target in payment.allocation_targets}
    labels = await _load_labels(session, org_id, [target for target in targets if isinstance(target, UUID)])
    for payment in payments:
        payment.target_contracts = [label for label in labels.values() if label.id in payment.allocation_targets]


async def _load_labels(session: AsyncSession, org_id: UUID, ids: Collection[UUID]) -> dict[UUID, ContractLabel]:
    if not ids:
        return {}
    result = await session.execute(SELECT_LABELS, {"org_id": org_id, "ids": list(ids)})
    return {label.id: label for label in parse_rows(result, ContractLabel)}
