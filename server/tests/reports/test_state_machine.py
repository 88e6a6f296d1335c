"""Runs the ledger's generated sequences over several months, and compares the reports with figures of the model.

The model takes its figures from the state of `ReferenceLedger`, not from postings, and records on which day each
change counts.
"""

import asyncio
from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import cycle

from hypothesis import Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, precondition, rule, run_state_machine_as_test

from tests.helpers.cashbook import create_entry, create_opening_savings, post_entry_reversal
from tests.helpers.reports import read_balances, to_instant
from tests.ledger import test_state_machine as ledger_machine
from tests.ledger.reference_ledger import GROUP, ReferenceLedger
from tests.ledger.test_state_machine import AMOUNTS, NAMES

# Shrinking a failure would take minutes.
SETTINGS = settings(ledger_machine.SETTINGS, max_examples=6, phases=[Phase.generate])
START_DATE = date(2026, 3, 20)
BACKDATING_DAYS = st.sampled_from([0, 2, 25])
LINES_BY_ENTRY_KIND = {"income": "surplus", "grant": "grants", "opening_balance": "openingReserve"}


@dataclass(eq=False)
class Entry:
    id: str
    changes: dict[str, int]
    member: str | None = None


class ReferenceBooks(ReferenceLedger):
    def __init__(self, today):
        super().__init__(today)
        self.entries, self.accounts_by_payment = [], {}
        self.waived_at_source_reversal = {}

    def get_savings(self, member):
        opening_savings = sum(entry.changes["savings"] for entry in self.entries if entry.member == member)
        return super().get_savings(member) + opening_savings

    def get_figures(self):
        figures = Counter(savings=sum(ReferenceLedger.get_savings(self, name) for name in NAMES))
        for entry in self.entries:
            figures.update(entry.changes)
        for payment in self.counted:
            sign = (payment.payee is GROUP) - (payment.payer is GROUP)
            figures[self.accounts_by_payment[payment]] += sign * payment.amount
            figures["advances"] += self.get_advance(payment)
        for due in self.dues:
            if due.category == "advance_refund":
                figures["advances"] += self.get_open(due)
                if due.source.state == "reversed":
                    figures["surplus"] += due.waived - self.waived_at_source_reversal.setdefault(due, due.waived)
            elif get_line(due) == "advances":
                figures["advances"] -= self.get_open(due)
                figures["surplus"] -= due.waived
            elif due.creditor is GROUP and get_line(due) == "surplus":
                figures["surplus"] += self.get_settled(due)
        return figures


def get_line(due):
    """Return the line of the balance sheet that a payment of `due` to the group increases."""
    if due.category == "savings":
        return "savings"
    return "advances" if due.source else "surplus"


class BooksMachine(ledger_machine.LedgerMachine):
    # The ledger's own test runs these.
    check_dues = check_balances = check_stored_amounts = None

    def __init__(self, factory, loop, set_date):
        self.set_date, self.today = set_date, START_DATE
        set_date(self.today)
        super().__init__(factory, loop)
        self.model = ReferenceBooks(str(self.today))
        self.backdating_days, self.methods = cycle([0, 3, 0, 25, 1]), cycle(["cash", "cheque", "upi"])
        self.paid_dates, self.open_dates, self.known_shares = {}, {}, []
        self.changes_by_date = defaultdict(Counter)

    def get_expected(self, day):
        figures = Counter()
        for change_date, changes in self.changes_by_date.items():
            if change_date <= day:
                figures.update(changes)
        return {line: amount for line, amount in figures.items() if amount}

    def record_changes(self, day):
        """Count on `day` whatever the model has changed since the last call."""
        changes = self.model.get_figures()
        changes.subtract(self.get_expected(date.max))
        self.changes_by_date[day].update(changes)
        released_dues = [share[1] for share in self.known_shares if share not in self.model.shares]
        for due in released_dues + [due for due in self.model.dues if due not in self.open_dates]:
            self.open_dates[due] = self.today
        self.known_shares = list(self.model.shares)

    def add_payment(self, payment, body):
        self.paid_dates[payment] = self.today - timedelta(days=next(self.backdating_days))
        method = next(self.methods)
        self.model.accounts_by_payment[payment] = "cash" if method == "cash" else "bank"
        super().add_payment(payment, body | {"method": method, "paidAt": to_instant(self.paid_dates[payment], "00:30")})

    def apply_verification(self, payment):
        self.record_changes(self.today)
        share_count, paid_date = len(self.model.shares), self.paid_dates[payment]
        super().apply_verification(payment)
        self.record_changes(paid_date)
        for _, due, amount in self.model.shares[share_count:]:
            if due.creditor is GROUP:
                for day, sign in [(paid_date, -1), (max(paid_date, self.open_dates[due]), 1)]:
                    self.changes_by_date[day][get_line(due)] += sign * amount
                    self.changes_by_date[day]["advances"] -= sign * amount

    def add_entry(self, request, day, changes, member=None):
        self.model.entries.append(Entry(self.run(request)["id"], changes, member))
        self.record_changes(day)

    def check_balance_sheet(self, day):
        assert self.run(read_balances(self.admin, day)) == self.get_expected(day)

    @initialize(amount=AMOUNTS)
    def add_opening_savings(self, amount):
        self.record_changes(self.today)
        request = create_opening_savings(self.admin, self.members["Rekha"], amount)
        self.add_entry(request, self.today, {"savings": amount, "openingReserve": -amount}, "Rekha")

    @rule(
        kind=st.sampled_from([*LINES_BY_ENTRY_KIND, "expense", "transfer"]),
        accounts=st.permutations(["cash", "bank"]),
        amount=AMOUNTS,
        day_count=BACKDATING_DAYS,
    )
    def create_cash_entry(self, kind, accounts, amount, day_count):
        (account, other_account), day = accounts, self.today - timedelta(days=day_count)
        if kind == "transfer":
            changes = {account: -amount, other_account: amount}
        elif kind == "expense":
            changes = {account: -amount, "surplus": -amount}
        else:
            changes = {account: amount, LINES_BY_ENTRY_KIND[kind]: amount}
        self.add_entry(create_entry(self.admin, kind, amount, account=account, date=str(day)), day, changes)

    @precondition(lambda self: self.model.entries)
    @rule(data=st.data())
    def reverse_cash_entry(self, data):
        entry = data.draw(st.sampled_from(self.model.entries))
        is_accepted = not entry.member or entry.changes["savings"] <= self.model.get_withdrawable(entry.member)
        self.check_outcome(post_entry_reversal(self.admin, {"id": entry.id}), is_accepted)
        if is_accepted:
            self.model.entries.remove(entry)

    @invariant()
    def check_today_and_advance_date(self):
        """Every step has its own date, so that a change which counts on the wrong one shows."""
        self.record_changes(self.today)
        self.check_balance_sheet(self.today)
        self.today += timedelta(days=1)
        self.model.today = str(self.today)
        self.set_date(self.today)

    def teardown(self):
        for day in sorted(self.changes_by_date):
            self.check_balance_sheet(day)
        self.check_ledger_totals()
        self.check_receipts_and_payments()

    def check_ledger_totals(self):
        balances = Counter(self.run(read_balances(self.admin, self.today)))
        cash_book = self.run(self.admin.read("cash-book"))
        assert all(balances[line] == cash_book[f"{line}Paise"] for line in ("cash", "bank", "savings"))
        advance_paise = sum(item["advancePaise"] for item in self.run(self.admin.read("advances"))["items"])
        for due, reference_due in zip(self.read_dues(), self.model.dues, strict=True):
            if reference_due.source:
                advance_paise += {"advance_refund": 1, "other": -1, "savings": 0}[due["category"]] * due["openPaise"]
        assert balances["advances"] == advance_paise
        arrears = self.run(self.admin.read("reports/arrears", date=str(self.today)))
        assert arrears["totalPaise"] == sum(
            item["overduePaise"] for item in self.run(self.admin.read("debtors"))["items"]
        )

    def check_receipts_and_payments(self):
        opening_date, closing_date = START_DATE + timedelta(days=5), START_DATE + timedelta(days=20)
        period = {"from": str(opening_date + timedelta(days=1)), "to": str(closing_date)}
        report = self.run(self.admin.read("reports/receipts-and-payments", **period))
        for funds, day in [(report["opening"], opening_date), (report["closing"], closing_date)]:
            expected = Counter(self.get_expected(day))
            assert (funds["cashPaise"], funds["bankPaise"]) == (expected["cash"], expected["bank"])
        net_receipts_paise = report["receiptsPaise"] - report["paymentsPaise"]
        assert report["opening"]["totalPaise"] + net_receipts_paise == report["closing"]["totalPaise"]


async def test_balance_sheet_balances_and_matches_the_reference_at_every_date(factory, set_date):
    loop = asyncio.get_running_loop()
    create_machine = seed(5)(lambda: BooksMachine(factory, loop, set_date))

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
