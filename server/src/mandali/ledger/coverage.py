"""What the submitted payments to the organization would settle if they were verified, oldest first."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.ledger.aggregates import IS_PAYER, IS_TO_ORGANIZATION
from mandali.ledger.allocation import load_payable_dues, matches_targets
from mandali.ledger.models import IS_SUBMITTED, Payment
from mandali.ledger.parameters import ORG_ID
from mandali.organizations.models import Organization

SELECT_SUBMISSIONS = (
    select(Payment)
    .where(Payment.org_id == ORG_ID, IS_SUBMITTED, IS_TO_ORGANIZATION)
    .order_by(Payment.paid_at, Payment.id)
)
SELECT_SUBMISSIONS_OF_PAYER = SELECT_SUBMISSIONS.where(IS_PAYER)


@dataclass
class Coverage:
    """`submitted_paise` less `covered_paise` would become advances."""

    submitted_paise: int = 0
    covered_paise: int = 0
    covered_overdue_paise: int = 0


async def compute_coverage(
    session: AsyncSession, organization: Organization, payer_user_id: UUID | None = None
) -> defaultdict[UUID, Coverage]:
    """Map each payer to their coverage. A `payer_user_id` of None selects every payer. Changes nothing."""
    statement = SELECT_SUBMISSIONS_OF_PAYER if payer_user_id else SELECT_SUBMISSIONS
    payments = (await session.scalars(statement, {"org_id": organization.id, "user_id": payer_user_id})).all()
    dues = await load_payable_dues(session, organization.id, payments)
    today = get_today(organization.time_zone)
    coverages: defaultdict[UUID, Coverage] = defaultdict(Coverage)
    covered_paise_by_due: Counter[UUID] = Counter()
    for payment in payments:
        coverage, available_paise = coverages[payment.member_user_id], payment.amount_paise
        coverage.submitted_paise += payment.amount_paise
        for due in dues[payment.id]:
            if matches_targets(payment.allocation_targets, due):
                share_paise = min(available_paise, due.open_paise - covered_paise_by_due[due.id])
                available_paise -= share_paise
                covered_paise_by_due[due.id] += share_paise
                coverage.covered_paise += share_paise
                if due.due_date and due.due_date < today:
                    coverage.covered_overdue_paise += share_paise
    return coverages
