from mandali.deletion.anonymization import anonymize_due_accounts
from tests.helpers.chits import build_chit, post_correction, read_prize_due, record_auction
from tests.helpers.clock import advance_clock
from tests.helpers.ledger import create_due, create_verified_payment, list_ids, post_waiver, submit_payment
from tests.helpers.members import add_placeholder, post_action
from tests.helpers.responses import read_body


async def test_a_member_lists_only_own_contracts(admin, other_member, loan_id, ticket_ids):
    assert await list_ids(other_member, "contracts") == [ticket_ids[2]]
    assert await list_ids(admin, "contracts") == [loan_id, *ticket_ids]


async def test_a_due_names_its_chit_and_ticket(other_member, chit, ticket_ids):
    [due] = (await other_member.read("dues"))["items"]
    expected = {"id": ticket_ids[2], "kind": "chit", "chitId": chit["id"], "name": "Diwali chit", "number": 3}
    assert due["contract"] == (await other_member.read(f"dues/{due['id']}"))["contract"] == expected


async def test_the_preview_of_a_payment_names_its_loan(admin, member, loan_id):
    payment = await submit_payment(member, 100_00, allocationTargets=[loan_id])
    [share] = (await admin.read(f"payments/{payment['id']}"))["allocations"]
    assert (share["category"], share["contract"]["name"]) == ("loan_interest", "Buffalo")


async def test_a_prize_cannot_be_waived(admin, chit):
    due = await read_prize_due(admin, (await record_auction(admin, chit, 1, 300_00))["auctions"][0])
    assert not due["canWaive"]
    assert (await post_waiver(admin, due)).json()["code"] == "due_not_waivable"


async def test_a_due_of_a_corrected_auction_is_cancelled(admin, other_member, chit):
    read_body(await post_correction(admin, await record_auction(admin, chit, 1, 300_00), 1, 450_00))
    assert [due["isCancelled"] for due in (await other_member.read("dues", state="closed"))["items"]] == [True]


async def test_the_dashboard_has_the_principal_outstanding(admin, member, loan_id):
    await create_verified_payment(admin, member, 400_00, allocationTargets=[loan_id])
    [loan] = (await member.read("dashboard"))["contracts"]
    assert (loan["outstandingPaise"], loan["openPaise"]) == (9700_00, 700_00)
    assert (await admin.read("dashboard"))["contracts"] == []


async def test_the_collection_sheet_splits_the_open_amount(admin, member, loan_id, chit):
    await create_due(admin, member, 500_00)
    [row] = [row for row in (await admin.read("collection-sheet"))["items"] if row["userId"] == member.user_id]
    assert [row[f"{part}Paise"] for part in ("savings", "loan", "chit", "open")] == [500_00, 1100_00, 2000_00, 3600_00]


async def test_a_member_detail_has_the_unbilled_principal(admin, member, loan_id):
    assert (await admin.read(f"members/{member.user_id}"))["unbilledPrincipalPaise"] == 9000_00


async def test_the_activity_names_the_borrower_and_the_chit(admin, member, loan_id, chit):
    entries = {entry["action"]: entry for entry in (await admin.read("activity"))["items"]}
    assert entries["loan.entered"]["subjectName"] == (await admin.read(f"members/{member.user_id}"))["name"]
    assert entries["chit.started"]["chitName"] == "Diwali chit"


async def test_a_draft_chit_locks_the_currency(admin):
    read_body(await admin.post("chits", build_chit()))
    assert (await admin.read("settings"))["isCurrencyLocked"]


async def test_a_loan_follows_linking_and_unlinking(factory, admin, enter_loan):
    placeholder_id = (await add_placeholder(admin))["userId"]
    loan_id = await enter_loan(placeholder_id)
    applicant = await factory.create_member(admin, "Tara", status="pending")
    read_body(await post_action(admin, applicant, "approve", linkToUserId=placeholder_id))
    assert await list_ids(applicant, "contracts") == [loan_id]
    read_body(await post_action(admin, applicant, "unlink"))
    assert [loan["memberUserId"] for loan in (await admin.read("contracts"))["items"]] == [placeholder_id]


async def test_account_deletion_keeps_the_contracts_without_the_purpose(resources, admin, member, loan_id, ticket_ids):
    read_body(await member.post("/me/deletion"))
    with advance_clock(days=15):
        await anonymize_due_accounts(resources)
    loan, *tickets = (await admin.read("contracts"))["items"]
    assert (loan["name"], loan["outstandingPaise"], len(tickets)) == (None, 10_000_00, 3)
