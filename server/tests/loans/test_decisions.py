from tests.helpers.events import create_past_event, post_marks
from tests.helpers.ledger import add_savings, build_payout, create_due, list_ids, record_statements
from tests.helpers.loans import TERMS, build_loan, create_approved_loan, create_loan, post_decision
from tests.helpers.responses import read_body, read_error


async def test_repeated_approval_creates_one_disbursement_less_the_fee(lender):
    loan = await create_loan(lender.member, feePaise=10_00)
    for _ in range(2):
        assert read_body(await post_decision(lender.admin, loan, "approve"))["state"] == "approved"
    dues = (await lender.member.read("dues"))["items"]
    assert [(due["category"], due["amountPaise"]) for due in dues] == [("loan_disbursement", 490_00)]


async def test_changed_terms_need_the_borrowers_acceptance(lender):
    request = await create_loan(lender.member)
    offer = read_body(await post_decision(lender.admin, request, "approve", terms=TERMS | {"principalPaise": 300_00}))
    assert (offer["state"], offer["disbursement"]) == ("offered", None)
    assert read_error(await post_decision(lender.member, request, "accept")) == (409, "loan_changed")
    loan = read_body(await post_decision(lender.member, offer, "accept"))
    assert (loan["state"], loan["disbursement"]["amountPaise"]) == ("approved", 300_00)


async def test_admin_records_an_acceptance_in_person(lender):
    offer = await create_loan(lender.admin, borrowerUserId=lender.member.user_id)
    loan = read_body(await post_decision(lender.admin, offer, "accept"))
    assert (offer["state"], loan["state"], loan["isAcceptedInPerson"]) == ("offered", "approved", True)


async def test_only_admin_self_approves_with_a_label(lender):
    loan = await create_loan(lender.admin)
    assert read_body(await post_decision(lender.admin, loan, "approve"))["isSelfApproved"]


async def test_admin_cannot_decide_on_their_own_loan_when_another_admin_exists(lender, factory):
    await factory.create_member(lender.admin, role="admin")
    loan = await create_loan(lender.admin, isAcceptedInPerson=True)
    assert (loan["state"], loan["actions"]) == ("requested", ["cancel"])
    responses = [
        await post_decision(lender.admin, loan, "approve"),
        await lender.post_write_off(loan, 0),
        await lender.admin.post("loans", build_loan(isOpening=True, firstDueDate="2027-09-01")),
    ]
    assert [read_error(response) for response in responses] == [(403, "other_admin_required")] * 3


async def test_member_cannot_enter_a_running_loan(lender):
    response = await lender.member.post("loans", build_loan(isOpening=True, firstDueDate="2027-09-01"))
    assert read_error(response) == (403, "admin_required")
    assert await list_ids(lender.admin, "loans") == []


async def test_rejection_shows_its_reason_and_is_final(lender):
    loan = await create_loan(lender.member)
    await post_decision(lender.admin, loan, "reject", reason="No funds")
    loan = await lender.member.read(f"loans/{loan['id']}")
    assert (loan["state"], loan["reason"]) == ("rejected", "No funds")
    assert read_error(await post_decision(lender.admin, loan, "approve")) == (409, "loan_changed")


async def test_cancellation_closes_the_disbursement(lender):
    loan = await create_approved_loan(lender.admin, lender.member)
    assert read_body(await post_decision(lender.member, loan, "cancel"))["state"] == "cancelled"
    assert await list_ids(lender.admin, "dues", state="open") == []


async def test_cancellation_is_refused_while_a_payout_is_submitted(lender):
    loan = await create_approved_loan(lender.admin, lender.member)
    due = await lender.admin.read(f"dues/{loan['disbursement']['dueId']}")
    read_body(await lender.admin.post("payments", build_payout(due)))
    assert read_error(await post_decision(lender.member, loan, "cancel")) == (409, "payout_pending")


async def test_creation_is_idempotent(lender):
    body = build_loan()
    assert read_body(await lender.member.post("loans", body)) == read_body(await lender.member.post("loans", body))
    assert read_error(await lender.member.post("loans", body | {"termMonths": 6})) == (409, "id_conflict")


async def test_undecided_requests_are_limited(lender):
    for _ in range(3):
        await create_loan(lender.member)
    assert read_error(await lender.member.post("loans", build_loan())) == (409, "loan_request_limit")


async def test_deactivated_member_gets_no_new_loan(lender, factory):
    member = await factory.create_member(lender.admin, status="deactivated")
    response = await lender.admin.post("loans", build_loan(borrowerUserId=member.user_id))
    assert read_error(response) == (409, "loan_borrower_inactive")


async def test_member_reads_only_their_own_loans(lender, factory):
    loan, other_member = await lender.start_loan(), await factory.create_member(lender.admin)
    assert await list_ids(other_member, "loans") == []
    assert (await other_member.read("loans/totals"))["outstandingPaise"] == 0
    assert read_error(await other_member.get(f"loans/{loan['id']}")) == (404, "not_found")


async def test_standing_has_savings_arrears_and_funds(lender):
    await add_savings(lender.admin, lender.member, 2000_00)
    await create_due(lender.admin, lender.member, 70_00, dueDate="2027-08-01")
    await lender.start_loan()
    await create_approved_loan(lender.admin, lender.member, principalPaise=300_00)
    standing = await lender.admin.read(f"loans/borrowers/{lender.member.user_id}")
    names = ("savings", "overdue", "loansOutstanding", "cash", "promised")
    assert [standing[f"{name}Paise"] for name in names] == [2000_00, 70_00, 500_00, 1500_00, 300_00]


async def test_state_filters_agree_with_totals(lender):
    late_loan, current_loan = await lender.start_loan(), await lender.start_loan(firstDueDate="2027-10-30")
    request, withdrawn = await create_loan(lender.member), await create_loan(lender.member)
    await post_decision(lender.member, withdrawn, "cancel")
    await lender.run_job("2027-09-16")
    totals = await lender.admin.read("loans/totals")
    expected = {"pending": [request], "active": [current_loan, late_loan], "overdue": [late_loan], "ended": [withdrawn]}
    for state, loans in expected.items():
        assert await list_ids(lender.admin, "loans", state=state) == [loan["id"] for loan in loans]
        assert totals[f"{state}Count"] == len(loans)
    assert (totals["outstandingPaise"], totals["overduePaise"]) == (1000_00, 110_00)


async def test_only_approved_loans_are_numbered(lender):
    await lender.start_loan()
    await create_loan(lender.member)
    await lender.start_loan()
    assert [loan["number"] for loan in (await lender.admin.read("loans"))["items"]] == [2, None, 1]


async def test_dashboard_counts_only_the_callers_offers(lender):
    await create_loan(lender.admin, borrowerUserId=lender.member.user_id)
    await create_loan(lender.member)
    assert [(await caller.read("dashboard"))["loanOfferCount"] for caller in (lender.member, lender.admin)] == [1, 0]


async def test_dashboard_counts_approved_loans_until_disbursement(lender):
    await lender.start_loan()
    await create_approved_loan(lender.admin, lender.member)
    assert (await lender.admin.read("dashboard"))["admin"]["undisbursedLoanCount"] == 1


async def test_list_statement_count_is_independent_of_the_row_count(lender, resources):
    statement_counts = []
    for _ in range(2):
        await lender.start_loan()
        with record_statements(resources) as statements:
            await lender.admin.read("loans")
        statement_counts.append(len(statements))
    assert statement_counts[0] == statement_counts[1]


async def test_standing_counts_the_marked_events_of_the_last_year(lender):
    for days_ago, has_attended in ((3, True), (30, False), (60, True), (400, True)):
        event = await create_past_event(lender.admin, days_ago)
        read_body(await post_marks(lender.admin, event, {lender.member.user_id: has_attended}))
    await post_marks(lender.admin, await create_past_event(lender.admin), {lender.admin.user_id: True})
    standing = await lender.admin.read(f"loans/borrowers/{lender.member.user_id}")
    assert (standing["attendedCount"], standing["eventCount"]) == (2, 3)


async def test_standing_leaves_out_other_members(lender):
    await add_savings(lender.admin, lender.member, 2000_00)
    await lender.start_loan()
    await lender.run_job("2027-09-20")
    standing = await lender.admin.read(f"loans/borrowers/{lender.admin.user_id}")
    assert [standing[f"{name}Paise"] for name in ("savings", "overdue", "loansOutstanding")] == [0, 0, 0]


async def test_repeated_approval_of_changed_terms_returns_the_offer(lender):
    request, terms = await create_loan(lender.member), TERMS | {"principalPaise": 300_00}
    offers = [read_body(await post_decision(lender.admin, request, "approve", terms=terms)) for _ in range(2)]
    assert offers[0] == offers[1]
