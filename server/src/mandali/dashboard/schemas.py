from mandali.contracts.schemas import Contract
from mandali.events.schemas import EventSummary
from mandali.ledger.due_schemas import DueSummary
from mandali.ledger.group_totals import GroupTotals
from mandali.ledger.member_totals import MemberTotals
from mandali.ledger.payment_schemas import PaymentSummary


class AdminDashboard(GroupTotals):
    active_member_count: int
    pending_registration_count: int
    event_request_count: int
    loan_request_count: int
    undisbursed_loan_count: int
    has_dues: bool
    has_events: bool


class Dashboard(MemberTotals):
    """`coveredPaise` is the part of `owedByMePaise` that the submitted payments to the organization would settle."""

    covered_paise: int
    next_due: DueSummary | None
    recent_payments: list[PaymentSummary]
    today_events: list[EventSummary]
    contracts: list[Contract]
    loan_offer_count: int
    admin: AdminDashboard | None
