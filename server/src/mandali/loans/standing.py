"""What an approver sees of the borrower and of the group's funds."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now
from mandali.events.models import Attendance, Event, EventStatus
from mandali.events.queries import IS_OF_EVENT
from mandali.ledger.aggregates import (
    IS_DEBTOR,
    IS_OWED_TO_ORGANIZATION,
    IS_PAST_DUE,
    SAVINGS_PAISE,
    join_single_rows,
    sum_paise,
)
from mandali.ledger.cash_movements import SELECT_ACCOUNT_BALANCES
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due
from mandali.ledger.parameters import ORG_ID, USER_ID
from mandali.loans.models import Loan
from mandali.loans.queries import OUTSTANDING_PAISE, get_parameters, select_from_loans
from mandali.loans.schemas import BorrowerStanding
from mandali.organizations.access import Actor
from mandali.organizations.directory import require_members

ATTENDANCE_PERIOD = timedelta(days=365)

SELECT_ATTENDANCE = (
    select(
        func.count().filter(Attendance.attended.is_(True)).label("attended_count"),
        func.count(Attendance.attended).label("event_count"),
    )
    .join_from(Event, Attendance, IS_OF_EVENT)
    .where(Event.org_id == ORG_ID, Event.status == EventStatus.SCHEDULED, Event.starts_at >= bindparam("since"))
    .where(Attendance.user_id == USER_ID)
)
SELECT_STANDING = join_single_rows(
    select(SAVINGS_PAISE.label("savings_paise")),
    select(sum_paise(OPEN_PAISE).label("overdue_paise")).where(
        IS_OWED_TO_ORGANIZATION, IS_DEBTOR, IS_OPEN, IS_PAST_DUE
    ),
    select_from_loans(sum_paise(OUTSTANDING_PAISE).label("loans_outstanding_paise")).where(
        Loan.borrower_user_id == USER_ID
    ),
    SELECT_ATTENDANCE,
    SELECT_ACCOUNT_BALANCES,
    select(sum_paise(OPEN_PAISE).label("promised_paise")).where(
        Due.org_id == ORG_ID, Due.debtor_user_id.is_(None), IS_OPEN
    ),
)


async def get_standing(session: AsyncSession, actor: Actor, user_id: UUID) -> BorrowerStanding:
    await require_members(session, actor.org_id, [user_id])
    parameters = get_parameters(actor) | {"user_id": user_id, "since": get_now() - ATTENDANCE_PERIOD}
    return BorrowerStanding.model_validate((await session.execute(SELECT_STANDING, parameters)).one())
