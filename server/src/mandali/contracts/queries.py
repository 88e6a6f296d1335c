"""Reads the running loans and chit tickets as one list."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from mandali.chits.models import Chit, ChitStatus, ChitTicket
from mandali.contracts.labels import SELECT_LOAN_LABELS, SELECT_TICKET_LABELS
from mandali.contracts.schemas import Contract
from mandali.core.queries import parse_rows, to_literal
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due, DueCategory, Waiver
from mandali.ledger.parameters import ORG_ID, USER_ID
from mandali.loans.models import Loan


def _sum_open_dues(
    contract_id: InstrumentedAttribute[UUID], user_id: InstrumentedAttribute[UUID]
) -> ColumnElement[int]:
    return (
        select(sum_paise(OPEN_PAISE))
        .where(Due.org_id == ORG_ID, Due.contract_id == contract_id, Due.debtor_user_id == user_id, IS_OPEN)
        .scalar_subquery()
    )


def _sum_principal_dues(amount: ColumnElement[int]) -> ColumnElement[int]:
    return (
        select(sum_paise(amount))
        .where(Due.org_id == ORG_ID, Due.contract_id == Loan.id, Due.category == DueCategory.LOAN_PRINCIPAL)
        .scalar_subquery()
    )


CANCELLED_PAISE = (
    select(sum_paise(Waiver.amount_paise))
    .where(Waiver.org_id == Due.org_id, Waiver.due_id == Due.id, Waiver.is_cancellation)
    .scalar_subquery()
)
UNBILLED_PAISE = Loan.principal_paise - _sum_principal_dues(Due.amount_paise - CANCELLED_PAISE)
OUTSTANDING_PAISE = UNBILLED_PAISE + _sum_principal_dues(OPEN_PAISE)
HAS_STARTED = Loan.start_date.is_not(None)

CONTRACTS = union_all(
    SELECT_LOAN_LABELS.add_columns(
        Loan.borrower_user_id.label("member_user_id"),
        _sum_open_dues(Loan.id, Loan.borrower_user_id).label("open_paise"),
        OUTSTANDING_PAISE.label("outstanding_paise"),
    ).where(HAS_STARTED),
    SELECT_TICKET_LABELS.add_columns(
        ChitTicket.holder_user_id, _sum_open_dues(ChitTicket.id, ChitTicket.holder_user_id), to_literal(0)
    ).where(Chit.status == ChitStatus.RUNNING),
).subquery()
SELECT_RUNNING: Select[*tuple[Any, ...]] = (
    select(CONTRACTS)
    .where(or_(CONTRACTS.c.chit_id.is_not(None), CONTRACTS.c.outstanding_paise > 0, CONTRACTS.c.open_paise > 0))
    .order_by(CONTRACTS.c.chit_id.is_not(None), CONTRACTS.c.name, CONTRACTS.c.number, CONTRACTS.c.id)
)
SELECT_RUNNING_OF_MEMBER = SELECT_RUNNING.where(CONTRACTS.c.member_user_id == USER_ID)
SELECT_UNBILLED_PRINCIPAL = select(sum_paise(UNBILLED_PAISE)).where(
    Loan.org_id == ORG_ID, Loan.borrower_user_id == USER_ID, HAS_STARTED
)


async def list_running_contracts(session: AsyncSession, org_id: UUID, member_user_id: UUID | None) -> list[Contract]:
    """Loans come first. A `member_user_id` of None selects every member's."""
    statement = SELECT_RUNNING_OF_MEMBER if member_user_id else SELECT_RUNNING
    return parse_rows(await session.execute(statement, {"org_id": org_id, "user_id": member_user_id}), Contract)


async def get_unbilled_principal(session: AsyncSession, org_id: UUID, user_id: UUID) -> int:
    return (await session.scalars(SELECT_UNBILLED_PRINCIPAL, {"org_id": org_id, "user_id": user_id})).one()
