"""Runs generated loan and chit operations, and compares the reports with the loans' and the chit's own figures.

The loan and chit tests decide which operations are refused. Here, a refused one must only leave the books right.
"""

import asyncio
from datetime import date, timedelta

from hypothesis import Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.helpers import chits
from tests.helpers.ledger import create_verified_payout, post_reversal, post_waiver
from tests.helpers.loan_books import post_write_off, repay_loan
from tests.helpers.loans import create_approved_loan, disburse_loan, post_decision
from tests.helpers.reports import read_balances
from tests.ledger import test_state_machine as ledger_machine

SETTINGS = settings(ledger_machine.SETTINGS, max_examples=4, stateful_step_count=25, phases=[Phase.generate])
AMOUNTS = st.sampled_from([1, 333_33, 1000_00, 4000_00])
METHODS = st.sampled_from(["reducing_balance", "emi", "flat"])
TICKET_NUMBERS = st.integers(1, 3)
STEP_DAYS = 4


class ContractBooksMachine(RuleBasedStateMachine):
    def __init__(self, factory, loop, bill_loans):
        super().__init__()
        self.loop, self.bill_loans, self.today = loop, bill_loans, date(2026, 3, 5)
        self.run(bill_loans(self.today))
        self.admin = self.run(factory.create_admin())
        self.member = self.run(factory.create_member(self.admin))
        self.chit = self.run(chits.create_running_chit(self.admin, [self.member] * 3))
        self.loans, self.payments, self.reports_by_date = [], [], {}

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send_request(self, request):
        response = self.run(request)
        assert response.is_success or response.status_code in (409, 422), response.text
        return response.is_success

    def draw_loan(self, data):
        return self.run(self.admin.read(f"loans/{data.draw(st.sampled_from(self.loans))['id']}"))

    def read_reports(self, day):
        portfolio = self.run(self.admin.read("reports/loans", date=str(day)))
        return self.run(read_balances(self.admin, day)), portfolio["items"]

    @initialize(method=METHODS)
    def start_with_a_disbursed_loan(self, method):
        self.create_loan(method, 50_00)
        self.payments.append(self.run(disburse_loan(self.admin, self.loans[0])))

    @rule(method=METHODS, fee_paise=st.sampled_from([0, 50_00]))
    def create_loan(self, method, fee_paise):
        request = create_approved_loan(
            self.admin, self.member, principalPaise=3000_00, method=method, feePaise=fee_paise
        )
        self.loans.append(self.run(request))

    @rule()
    def enter_running_loan(self):
        terms = {"isOpening": True, "termMonths": 2, "firstDueDate": str(self.today + timedelta(days=3))}
        self.loans.append(self.run(create_approved_loan(self.admin, self.member, principalPaise=700_00, **terms)))

    @rule(data=st.data(), amount=AMOUNTS)
    def pay_loan(self, data, amount):
        """Disburse an approved loan, and repay any other."""
        loan = self.draw_loan(data)
        if loan["state"] == "approved":
            request = disburse_loan(self.admin, loan, min(amount, loan["disbursement"]["openPaise"]))
        else:
            request = repay_loan(self.admin, self.member, loan, amount)
        self.payments.append(self.run(request))

    @rule(data=st.data(), request_id=st.uuids(), amount=AMOUNTS)
    def prepay_loan(self, data, request_id, amount):
        body = {"id": str(request_id), "amountPaise": amount}
        self.send_request(self.admin.post(f"loans/{self.draw_loan(data)['id']}/prepayments", body))

    @rule(data=st.data())
    def write_off_loan(self, data):
        self.send_request(post_write_off(self.admin, self.draw_loan(data)))

    @rule(data=st.data())
    def cancel_loan(self, data):
        self.send_request(post_decision(self.admin, self.draw_loan(data), "cancel"))

    @precondition(lambda self: self.payments)
    @rule(data=st.data())
    def reverse_payment(self, data):
        payment = data.draw(st.sampled_from(self.payments))
        if self.send_request(post_reversal(self.admin, self.run(self.admin.read(f"payments/{payment['id']}")))):
            self.payments.remove(payment)

    @rule(category=st.sampled_from(["loan_principal", "loan_interest", "chit_installment"]))
    def waive_due(self, category):
        for due in self.run(self.admin.read("dues", state="open", category=category, limit=1))["items"]:
            self.send_request(post_waiver(self.admin, due))

    @rule(number=TICKET_NUMBERS, amount=AMOUNTS)
    def pay_installment(self, number, amount):
        self.payments.append(self.run(chits.pay_ticket(self.admin, self.chit["tickets"][number - 1], amount)))

    @rule(number=TICKET_NUMBERS, discount_paise=st.sampled_from([150_00, 500_02]), is_correction=st.booleans())
    def record_auction(self, number, discount_paise, is_correction):
        post_bid = chits.post_correction if is_correction and self.chit["auctions"] else chits.post_auction
        self.send_request(post_bid(self.admin, self.chit, number, discount_paise))

    @precondition(lambda self: self.chit["auctions"] and self.chit["auctions"][0]["prize"]["openPaise"])
    @rule()
    def pay_prize(self):
        due = self.run(chits.read_prize_due(self.admin, self.chit["auctions"][0]))
        self.payments.append(self.run(create_verified_payout(self.admin, due)))

    @invariant()
    def check_today_and_advance_date(self):
        balances, items = self.reports_by_date[self.today] = self.read_reports(self.today)
        loans = self.run(self.admin.read("loans"))["items"]
        expected = {loan["id"]: loan["outstandingPaise"] for loan in loans if loan["outstandingPaise"]}
        assert {item["loanId"]: item["outstandingPaise"] for item in items} == expected
        assert balances.get("loans", 0) == sum(expected.values())
        assert balances.get("chitFunds", 0) == self.compute_chit_funds()
        self.today += timedelta(days=STEP_DAYS)
        self.run(self.bill_loans(self.today))

    def compute_chit_funds(self):
        """What the chit has billed and no longer awaits, less what its auctions have taken."""
        self.chit = self.run(chits.read_chit(self.admin, self.chit))
        auctions = self.chit["auctions"]
        billed_paise = 3 * (1000_00 + sum(auction["nextInstallmentPaise"] or 0 for auction in auctions))
        taken_paise = sum(
            item["commissionPaise"] + item["prizePaise"] - item["prize"]["openPaise"] for item in auctions
        )
        return billed_paise - self.chit["openPaise"] - taken_paise

    def teardown(self):
        for day, reports in list(self.reports_by_date.items())[::3]:
            assert self.read_reports(day) == reports


async def test_books_match_the_loans_and_the_chit_and_the_past_stays(factory, bill_loans):
    loop = asyncio.get_running_loop()
    create_machine = seed(5)(lambda: ContractBooksMachine(factory, loop, bill_loans))

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
