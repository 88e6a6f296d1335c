"""A model of the ledger's rules that shares no code with it. It stores only facts and derives every amount."""

from copy import deepcopy
from dataclasses import dataclass, field

GROUP = None


@dataclass(eq=False)
class Due:
    debtor: str | None
    creditor: str | None
    category: str
    amount: int
    date: str
    sequence: int
    source: "Payment | None" = None
    waived: int = 0


@dataclass(eq=False)
class Payment:
    payer: str | None
    payee: str | None
    amount: int
    targets: list[str]
    due: Due | None = None
    state: str = "submitted"
    due_count_at_verification: int = 0


@dataclass
class ReferenceLedger:
    today: str
    dues: list[Due] = field(default_factory=list)
    counted: list[Payment] = field(default_factory=list)
    shares: list[tuple[Payment, Due, int]] = field(default_factory=list)

    def get_settled(self, due):
        return sum(amount for _, settled_due, amount in self.shares if settled_due is due)

    def get_open(self, due):
        return due.amount - due.waived - self.get_settled(due)

    def get_remainder(self, payment):
        spent = sum(amount for source, _, amount in self.shares if source is payment)
        return payment.amount - spent - sum(due.amount - due.waived for due in self.list_refunds(payment))

    def get_advance(self, payment):
        return self.get_remainder(payment) if payment.state == "verified" and payment.payee is GROUP else 0

    def list_refunds(self, payment):
        return [due for due in self.dues if due.source is payment and due.category == "advance_refund"]

    def list_dues(self, member, category):
        return [due for due in self.dues if member in (due.debtor, due.creditor) and due.category == category]

    def get_savings(self, member):
        saved = sum(map(self.get_settled, self.list_dues(member, "savings")))
        return saved - sum(map(self.get_settled, self.list_dues(member, "savings_withdrawal")))

    def get_withdrawable(self, member):
        return self.get_savings(member) - sum(map(self.get_open, self.list_dues(member, "savings_withdrawal")))

    def get_balances(self, member):
        return {
            "owedByMePaise": sum(self.get_open(due) for due in self.dues if due.debtor == member),
            "owedToMePaise": sum(self.get_open(due) for due in self.dues if due.creditor == member),
            "totalSentPaise": sum(payment.amount for payment in self.counted if payment.payer == member),
            "totalReceivedPaise": sum(payment.amount for payment in self.counted if payment.payee == member),
            "advancePaise": sum(self.get_advance(payment) for payment in self.counted if payment.payer == member),
            "savingsPaise": self.get_savings(member),
        }

    def add_due(self, debtor, creditor, category, amount, date=None, source=None):
        due = Due(debtor, creditor, category, amount, date or self.today, len(self.dues), source)
        self.dues.append(due)
        self.allocate_payments()
        return due

    def verify_payment(self, payment):
        if payment.state != "submitted" or (payment.due and payment.amount > self.get_open(payment.due)):
            return False
        payment.state, payment.due_count_at_verification = "verified", len(self.dues)
        self.counted.append(payment)
        self.allocate_payments()
        return True

    def apply_unless_payout_pending(self, change, record, payments):
        """Refuse `change(ledger, record)` if it would waive a due that a submitted one of `payments` pays."""
        trial, trial_record = deepcopy((self, record))
        change(trial, trial_record)
        pending_dues = [payment.due for payment in payments if payment.due and payment.state == "submitted"]
        return all(trial.dues[due.sequence].waived == due.waived for due in pending_dues) and change(self, record)

    def waive_due(self, due):
        open_amount = self.get_open(due)
        due.waived += open_amount
        self.allocate_payments()
        return open_amount > 0

    def reverse_payment(self, payment):
        if payment.state != "verified":
            return False
        payment.state = "reversed"
        self.counted.remove(payment)
        self.shares = [share for share in self.shares if share[0] is not payment]
        self.allocate_payments()
        if payment.payee is GROUP:
            self.recover_payouts(payment)
        return True

    def recover_payouts(self, payment):
        member = payment.payer
        for refund in self.list_refunds(payment):
            self.waive_due(refund)
        if refunded := sum(map(self.get_settled, self.list_refunds(payment))):
            self.add_due(member, GROUP, "other", refunded, source=payment)
        for withdrawal in reversed(self.list_dues(member, "savings_withdrawal")):
            withdrawal.waived += min(self.get_open(withdrawal), max(0, -self.get_withdrawable(member)))
        billed = sum(self.get_open(due) for due in self.list_dues(member, "savings") if due.source)
        if (shortfall := min(payment.amount, -self.get_savings(member) - billed)) > 0:
            self.add_due(member, GROUP, "savings", shortfall, source=payment)

    def allocate_payments(self):
        for payment in self.counted:
            for due in sorted(self.dues, key=lambda due: (due.date, due.category != "fine", due.sequence)):
                amount = min(self.get_remainder(payment), self.get_open(due))
                if amount > 0 and can_settle(payment, due):
                    self.shares.append((payment, due, amount))


def can_settle(payment, due):
    if payment.due:
        return due is payment.due
    has_same_parties = (payment.payer, payment.payee) == (due.debtor, due.creditor)
    is_in_time = payment.payee is GROUP or due.sequence < payment.due_count_at_verification
    return has_same_parties and is_in_time and (not payment.targets or due.category in payment.targets)
