import asyncio

from tests.helpers.ledger import create_due, find_violations, get_balance, record_statements, reverse_payment
from tests.helpers.matching import build_credit, get_report, list_available_indexes, submit_proof, verify_matches


async def test_matches_are_verified_and_settle_dues(resources, admin, member):
    await create_due(admin, member, 1000_00)
    proofs = [await submit_proof(admin, member, reference_id=text) for text in "AB"]

    outcomes = await verify_matches(admin, [build_credit(reference_id=text) for text in "AB"], *proofs)

    assert outcomes == ["verified", "verified"]
    assert await get_balance(member, "savings") == 1000_00
    assert await find_violations(resources, admin.org_id) == []


async def test_each_skipped_proof_has_its_reason(factory, admin, member):
    await factory.create_member(admin, role="admin")
    proofs = [
        await submit_proof(admin, member, reference_id="A") | {"version": 7},
        await submit_proof(admin, member, 600_00, "B"),
        await submit_proof(admin, admin, reference_id="C"),
        await submit_proof(admin, member, reference_id="D", ocrRaw={"outcome": "pending"}),
        await submit_proof(admin, member, reference_id="E"),
    ]

    outcomes = await verify_matches(admin, [build_credit(reference_id=text) for text in "ABCDE"], *proofs)

    assert outcomes == ["payment_changed", "credit_unavailable", "other_admin_required", "review_required", "verified"]


async def test_two_proofs_with_one_reference_are_left_to_the_admin(admin, member, other_member):
    proofs = [await submit_proof(admin, payer) for payer in (member, other_member)]

    assert await verify_matches(admin, [build_credit()], *proofs) == ["duplicate_unconfirmed", "credit_unavailable"]


async def test_concurrent_requests_verify_once(admin, member):
    proof = await submit_proof(admin, member)

    outcomes = await asyncio.gather(*(verify_matches(admin, [build_credit()], proof) for _ in range(3)))

    assert outcomes == [["verified"]] * 3
    assert await get_balance(member, "advance") == 500_00


async def test_overlapping_statement_counts_a_used_credit_despite_its_value_date(admin, member):
    await verify_matches(admin, [build_credit()], await submit_proof(admin, member))

    report = await get_report(admin, build_credit(day=11), build_credit(reference_id="NEW", day=20))

    assert (report["accounted"]["count"], list_available_indexes(report)) == (1, [1])


async def test_reference_that_recurs_weeks_later_is_a_new_credit(admin, member):
    await verify_matches(admin, [build_credit()], await submit_proof(admin, member))

    assert list_available_indexes(await get_report(admin, build_credit(day=31))) == [0]


async def test_credit_of_a_reversed_payment_verifies_another_proof(admin, member, other_member):
    proof = await submit_proof(admin, member)
    await verify_matches(admin, [build_credit()], proof)
    await reverse_payment(admin, proof)

    assert await verify_matches(admin, [build_credit()], await submit_proof(admin, other_member)) == ["verified"]


async def test_statement_count_does_not_grow_with_the_matches(resources, admin, member):
    statement_counts = []
    for references in ("AB", "CDEFGH"):
        proofs = [await submit_proof(admin, member, reference_id=text) for text in references]
        with record_statements(resources) as statements:
            await verify_matches(admin, [build_credit(reference_id=text) for text in references], *proofs)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
