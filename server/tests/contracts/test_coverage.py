from tests.helpers.ledger import create_due, submit_payment


async def read_sheet_figures(admin, member):
    [row] = [row for row in (await admin.read("collection-sheet"))["items"] if row["userId"] == member.user_id]
    return row["submittedPaise"], row["coveredPaise"], row["coveredOverduePaise"]


async def test_a_submission_for_a_loan_covers_no_other_due(admin, member, loan_id):
    await create_due(admin, member, 500_00, dueDate="2020-01-01")
    await submit_payment(member, 2000_00, allocationTargets=[loan_id])
    assert await read_sheet_figures(admin, member) == (2000_00, 1100_00, 0)


async def test_two_submissions_cover_a_due_once(admin, member, ticket_ids):
    for _ in range(2):
        await submit_payment(member, 700_00, allocationTargets=[ticket_ids[0]])
    assert await read_sheet_figures(admin, member) == (1400_00, 1000_00, 0)


async def test_a_submission_without_targets_covers_the_oldest_due_first(admin, member, loan_id):
    await create_due(admin, member, 500_00, dueDate="2020-01-01")
    await submit_payment(member, 600_00)
    assert await read_sheet_figures(admin, member) == (600_00, 600_00, 500_00)


async def test_the_dashboard_counts_a_submission_against_its_ticket_only(member, ticket_ids):
    await submit_payment(member, 2000_00, allocationTargets=[ticket_ids[0]])
    dashboard = await member.read("dashboard")
    assert (dashboard["owedByMePaise"], dashboard["coveredPaise"]) == (2000_00, 1000_00)
