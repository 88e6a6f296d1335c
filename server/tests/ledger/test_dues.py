from tests.helpers.ledger import build_due
from tests.helpers.responses import read_error


async def test_repeated_request_stores_one_due(admin, member):
    body = build_due(member, 1500_00)

    await admin.post("dues", body)
    await admin.post("dues", body)

    assert (await member.read("dashboard"))["owedByMePaise"] == 1500_00


async def test_member_cannot_name_another_debtor(member, other_member):
    body = build_due(other_member, creditorUserId=member.user_id, category="other")

    assert read_error(await member.post("dues", body)) == (403, "admin_required")


async def test_loan_category_is_refused(admin, member):
    body = build_due(member, category="loan_principal")

    assert read_error(await admin.post("dues", body)) == (422, "due_category_invalid")
