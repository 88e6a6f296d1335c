"""What the submitted payments to the organization would settle if they were verified, oldest first."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.ledger.aggregates import IS_PAYER, IS_TO_ORGANIZATION
from mandali.ledger.allocation import SELECT_DUES_OF_DEBTORS, matches_targets
from mandali.ledger.models import IS_SUBMITTED, Due, Payment
from mandali.ledger.parameters import ORG_ID
from mandali.organizations.models import Organization

SELECT_SUBMISSIONS = (
    select(Payment.member_user_id, Payment.allocation_targets, Payment.amount_paise)
    .where(Payment.org_id == ORG_ID, IS_SUBMITTED, IS_TO_ORGANIZATION)
    .order_by(Payment.member_user_id, Payment.paid_at, Payment.id)
)
SELECT_SUBMISSIONS_OF_PAYER = SELECT_SUBMISSIONS.where(IS_PAYER)
SELECT_DUES_TO_ORGANIZATION = SELECT_DUES_OF_DEBTORS.where(Due.creditor_user_id.is_(None))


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
    rows = await session.execute(statement, {"org_id": organization.id, "user_id": payer_user_id})
    # A payer's consecutive payments with the same targets settle what their sum would, so the dues are walked once.
    submissions = [
        (payer_id, targets, sum(row.amount_paise for row in group))
        for (payer_id, targets), group in groupby(rows, lambda row: (row.member_user_id, row.allocation_targets))
    ]
    dues = await _load_dues_by_debtor(session, organization.id, {payer_id for payer_id, _, _ in submissions})
    today = get_today(organization.time_zone)
    coverages: defaultdict[UUID, Coverage] = defaultdict(Coverage)
    covered_paise_by_due: Counter[UUID] = Counter()
    for payer_id, targets, amount_paise in submissions:
        coverage, available_paise = coverages[payer_id], amount_paise
        coverage.submitted_paise += amount_paise
        for due in dues[payer_id]:
            if matches_targets(targets, due):
                share_paise = min(available_paise, due.open_paise - covered_paise_by_due[due.id])
                available_paise -= share_paise
                covered_paise_by_due[due.id] += share_paise
                coverage.covered_paise += share_paise
                if due.due_date and due.due_date < today:
                    coverage.covered_overdue_paise += share_paise
    return coverages


async def _load_dues_by_debtor(
    session: AsyncSession, org_id: UUID, debtor_ids: set[UUID]
) -> defaultdict[UUID | None, list[Due]]:
    dues_by_debtor: defaultdict[UUID | None, list[Due]] = defaultdict(list)
    if debtor_ids:
        for due in await session.scalars(SELECT_DUES_TO_ORGANIZATION, {"org_id": org_id, "ids": list(debtor_ids)}):
            dues_by_debtor[due.debtor_user_id].append(due)
    return dues_by_debtor
