"""Reads the running loans and chit tickets as one list."""

from uuid import UUID

from sqlalchemy import select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.models import Chit, ChitStatus, ChitTicket
from mandali.contracts.labels import SELECT_LOAN_LABELS, SELECT_TICKET_LABELS
from mandali.contracts.schemas import Contract
from mandali.core.queries import parse_rows, to_literal
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due
from mandali.ledger.parameters import ORG_ID, USER_ID
from mandali.loans import queries as loans
from mandali.loans.models import Loan
from mandali.organizations.access import Actor

TICKET_OPEN_PAISE = (
    select(sum_paise(OPEN_PAISE))
    .where(Due.org_id == ORG_ID, Due.contract_id == ChitTicket.id, IS_OPEN)
    .where(Due.debtor_user_id == ChitTicket.holder_user_id)
    .scalar_subquery()
)
CONTRACTS = union_all(
    SELECT_LOAN_LABELS.add_columns(
        Loan.borrower_user_id.label("member_user_id"),
        loans.DUE_TOTALS.c.open_paise,
        loans.OUTSTANDING_PAISE.label("outstanding_paise"),
    )
    .join_from(Loan, loans.DUE_TOTALS, true())
    .where(loans.IS_RUNNING),
    SELECT_TICKET_LABELS.add_columns(ChitTicket.holder_user_id, TICKET_OPEN_PAISE, to_literal(0)).where(
        Chit.status == ChitStatus.RUNNING
    ),
).subquery()
SELECT_RUNNING = select(CONTRACTS).order_by(
    CONTRACTS.c.chit_id.is_not(None), CONTRACTS.c.name, CONTRACTS.c.number, CONTRACTS.c.id
)
SELECT_RUNNING_OF_MEMBER = SELECT_RUNNING.where(CONTRACTS.c.member_user_id == USER_ID)
SELECT_UNBILLED_PRINCIPAL = loans.select_from_loans(sum_paise(loans.UNBILLED_PAISE)).where(
    Loan.borrower_user_id == USER_ID
)


async def list_running_contracts(session: AsyncSession, actor: Actor, member_user_id: UUID | None) -> list[Contract]:
    """Loans come first. A `member_user_id` of None selects every member's."""
    statement = SELECT_RUNNING_OF_MEMBER if member_user_id else SELECT_RUNNING
    parameters = {**loans.get_parameters(actor), "user_id": member_user_id}
    return parse_rows(await session.execute(statement, parameters), Contract)


async def get_unbilled_principal(session: AsyncSession, actor: Actor, user_id: UUID) -> int:
    result = await session.scalars(SELECT_UNBILLED_PRINCIPAL, {**loans.get_parameters(actor), "user_id": user_id})
    return int(result.one())
