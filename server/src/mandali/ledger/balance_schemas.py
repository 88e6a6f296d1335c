from datetime import date
from typing import Literal
from uuid import UUID

from mandali.core.pagination import PageQuery
from mandali.core.schemas import ApiModel
from mandali.ledger.member_totals import MemberTotals
from mandali.organizations.models import MembershipStatus


class BalancesQuery(ApiModel):
    """Only an admin can name another member."""

    member_user_id: UUID | None = None


class CounterpartyBalance(ApiModel):
    """A null `userId` is the organization. `netPaise` is positive when the counterparty owes more than it is owed."""

    user_id: UUID | None
    display_name: str | None
    owed_by_me_paise: int
    owed_to_me_paise: int
    net_paise: int
    overdue_by_me_paise: int
    overdue_to_me_paise: int
    open_due_count: int


class Balances(MemberTotals):
    """`counterparties` has those with an open due: the organization first, then the largest net amounts."""

    withdrawable_paise: int
    counterparties: list[CounterpartyBalance]


class DebtorQuery(PageQuery):
    sort: Literal["amount", "overdue", "name"] = "amount"


class Debtor(ApiModel):
    """A member, active or deactivated, with open dues to the organization."""

    user_id: UUID
    display_name: str
    member_number: int | None
    status: MembershipStatus
    phone: str | None
    open_paise: int
    overdue_paise: int
    oldest_date: date


class CollectionSheetRow(ApiModel):
    """`submittedPaise` is what the member has paid to the organization that still awaits verification.

    Within its targets, it would settle `coveredPaise` of `openPaise` and `coveredOverduePaise` of `overduePaise`.
    `savingsPaise`, `loanPaise` and `chitPaise` are parts of `openPaise`.
    """

    user_id: UUID
    display_name: str
    member_number: int | None
    open_paise: int
    overdue_paise: int
    savings_paise: int
    loan_paise: int
    chit_paise: int
    advance_paise: int
    submitted_paise: int
    covered_paise: int
    covered_overdue_paise: int


class CollectionSheet(ApiModel):
    items: list[CollectionSheetRow]
