"""Drives the API with generated sequences, and compares it with the reference ledger after every step."""

import asyncio

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from mandali.core.clock import get_today
from tests.helpers import ledger as api
from tests.helpers.responses import read_body
from tests.ledger.reference_ledger import GROUP, Payment, ReferenceLedger

SETTINGS = settings(
    max_examples=10, stateful_step_count=30, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
NAMES = ["Sunita", "Rekha"]
PARTIES = st.sampled_from([("Sunita", GROUP), ("Sunita", GROUP), ("Rekha", GROUP), ("Sunita", "Rekha")])
AMOUNTS = st.sampled_from([1, 100, 250, 333, 1000])
CATEGORIES = st.sampled_from(["savings", "savings", "fine", "other"])
TARGETS = st.lists(CATEGORIES, max_size=1)
DATES = st.sampled_from([None, "2020-01-01", "2099-01-01"])


class LedgerMachine(RuleBasedStateMachine):
    """Runs in a thread, and sends each request to `loop`, which owns the app's connections."""

    def __init__(self, factory, loop):
        super().__init__()
        self.factory, self.loop = factory, loop
        self.model = ReferenceLedger(get_today("Asia/Kolkata").isoformat())
        self.admin = self.run(factory.create_admin())
        self.members = {name: self.run(factory.create_member(self.admin, name)) for name in NAMES}
        self.payment_ids = {}

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def read_payment(self, payment):
        return self.run(self.admin.read(f"payments/{self.payment_ids[payment]}"))

    def read_dues(self):
        """Return the server's dues in the order of `self.model.dues`."""
        return sorted(self.run(self.admin.read("dues", limit=200))["items"], key=lambda due: due["createdAt"])

    def draw_payment(self, data, preferred_state):
        preferred = [payment for payment in self.payment_ids if payment.state == preferred_state]
        return data.draw(st.sampled_from(preferred * 4 + list(self.payment_ids)))

    def add_payment(self, payment, body):
        self.payment_ids[payment] = read_body(self.run(self.admin.post("payments", body)))["id"]

    def check_outcome(self, request, is_accepted):
        response = self.run(request)
        assert response.is_success if is_accepted else response.status_code == 409, response.text

    def apply_verification(self, payment):
        request = api.post_verification(self.admin, self.read_payment(payment))
        self.check_outcome(request, self.model.verify_payment(payment))

    def apply_payout(self, due, amount, should_verify):
        payment = Payment(GROUP, due.creditor, min(amount, self.model.get_open(due)), [], due)
        self.add_payment(payment, api.build_payout(self.read_dues()[due.sequence], payment.amount))
        if should_verify:
            self.apply_verification(payment)

    def apply_refund(self, payment, amount):
        is_accepted = amount <= self.model.get_advance(payment)
        self.check_outcome(api.post_refund(self.admin, {"id": self.payment_ids[payment]}, amount), is_accepted)
        if is_accepted:
            self.model.add_due(GROUP, payment.payer, "advance_refund", amount, source=payment)

    @initialize()
    def pay_out_part_of_a_payment(self):
        """Start where a reversal leaves a shortfall, which short random sequences seldom reach."""
        self.create_due(("Sunita", GROUP), "savings", 1000, None)
        self.submit_payment(("Sunita", GROUP), 1333, ["savings"], should_verify=True)
        self.apply_refund(self.model.counted[0], 250)
        self.withdraw_savings("Sunita", 333)
        for due in self.list_open_payout_dues():
            self.apply_payout(due, 100, should_verify=True)

    @rule(parties=PARTIES, category=CATEGORIES, amount=AMOUNTS, date=DATES)
    def create_due(self, parties, category, amount, date):
        debtor, creditor = parties
        category, creditor_id = ("other", self.members[creditor].user_id) if creditor else (category, None)
        fields = {"category": category, "dueDate": date, "creditorUserId": creditor_id}
        self.run(api.create_due(self.admin, self.members[debtor], amount, **fields))
        self.model.add_due(debtor, creditor, category, amount, date)

    @rule(parties=PARTIES, amount=AMOUNTS, categories=TARGETS, should_verify=st.booleans())
    def submit_payment(self, parties, amount, categories, should_verify):
        payer, payee = parties
        body = api.build_payment(amount, memberUserId=self.members[payer].user_id, allocationTargets=categories)
        if payee:
            body |= {"direction": "to_member", "counterpartyUserId": self.members[payee].user_id}
        payment = Payment(payer, payee, amount, categories)
        self.add_payment(payment, body)
        if should_verify:
            self.apply_verification(payment)

    def list_open_payout_dues(self):
        return [due for due in self.model.dues if due.debtor is GROUP and self.model.get_open(due)]

    @precondition(list_open_payout_dues)
    @rule(data=st.data(), amount=AMOUNTS, should_verify=st.booleans())
    def submit_payout(self, data, amount, should_verify):
        self.apply_payout(data.draw(st.sampled_from(self.list_open_payout_dues())), amount, should_verify)

    @rule(data=st.data())
    def verify_payment(self, data):
        self.apply_verification(self.draw_payment(data, "submitted"))

    @rule(data=st.data())
    def reject_payment(self, data):
        payment = self.draw_payment(data, "submitted")
        self.check_outcome(api.post_rejection(self.admin, self.read_payment(payment)), payment.state == "submitted")
        if payment.state == "submitted":
            payment.state = "rejected"

    @rule(data=st.data())
    def reverse_payment(self, data):
        payment = self.draw_payment(data, "verified")
        request = api.post_reversal(self.admin, self.read_payment(payment))
        is_accepted = self.model.apply_unless_payout_pending(ReferenceLedger.reverse_payment, payment, self.payment_ids)
        self.check_outcome(request, is_accepted)

    @rule(data=st.data())
    def waive_due(self, data):
        due = data.draw(st.sampled_from(self.model.dues))
        request = api.post_waiver(self.admin, self.read_dues()[due.sequence])
        is_accepted = self.model.apply_unless_payout_pending(ReferenceLedger.waive_due, due, self.payment_ids)
        self.check_outcome(request, is_accepted)

    @rule(data=st.data(), amount=AMOUNTS)
    def refund_advance(self, data, amount):
        self.apply_refund(self.draw_payment(data, "verified"), amount)

    @rule(data=st.data(), categories=TARGETS)
    def change_targets(self, data, categories):
        payment = self.draw_payment(data, "verified")
        is_accepted = self.model.get_advance(payment) > 0
        path = f"advances/{self.payment_ids[payment]}/targets"
        self.check_outcome(self.admin.request("PUT", path, json={"allocationTargets": categories}), is_accepted)
        if is_accepted:
            payment.targets = categories
            self.model.allocate_payments()

    @rule(name=st.sampled_from(NAMES), amount=AMOUNTS)
    def withdraw_savings(self, name, amount):
        is_accepted = amount <= self.model.get_withdrawable(name)
        self.check_outcome(api.post_withdrawal(self.admin, self.members[name], amount), is_accepted)
        if is_accepted:
            self.model.add_due(GROUP, name, "savings_withdrawal", amount)

    @invariant()
    def check_dues(self):
        expected = [(due.category, due.amount, self.model.get_settled(due), due.waived) for due in self.model.dues]
        names = ("category", "amountPaise", "settledPaise", "waivedPaise")
        assert [tuple(due[name] for name in names) for due in self.read_dues()] == expected

    @invariant()
    def check_balances(self):
        for name, member in self.members.items():
            assert self.model.get_balances(name).items() <= self.run(member.read("balances")).items()

    @invariant()
    def check_stored_amounts(self):
        assert self.run(api.find_violations(self.factory.resources, self.admin.org_id)) == []


async def test_ledger_matches_the_reference(factory):
    loop = asyncio.get_running_loop()

    await asyncio.to_thread(run_state_machine_as_test, seed(5)(lambda: LedgerMachine(factory, loop)), settings=SETTINGS)
