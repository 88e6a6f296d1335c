from mandali.ledger.due_schemas import DueSummary
from mandali.ledger.payment_schemas import PaymentSummary
from mandali.ledger.totals import GroupTotals, MemberTotals


class AdminDashboard(GroupTotals):
    active_member_count: int
    pending_registration_count: int


class Dashboard(MemberTotals):
    next_due: DueSummary | None
    recent_payments: list[PaymentSummary]
    admin: AdminDashboard | None
