import asyncio
from uuid import uuid4

import pytest

from mandali.core.clock import get_now
from tests.helpers.ledger import (
    create_due,
    get_balance,
    get_open_amounts,
    list_ids,
    post_rejection,
    post_verification,
    reverse_payment,
)
from tests.helpers.matching import (
    REFERENCE,
    build_credit,
    get_report,
    list_available_indexes,
    list_proof_ids,
    post_confirmation,
    post_recording,
    submit_proof,
)
from tests.helpers.responses import read_body, read_error

UNREFERENCED = build_credit(reference_id=None)


async def test_recorded_credit_is_a_verified_payment_for_its_targets(admin, member):
    dues = [await create_due(admin, member, 500_00, category=category) for category in ("savings", "fee")]

    result = read_body(await post_recording(admin, member, [build_credit()], allocationTargets=["fee"]))

    payment = await member.read(f"payments/{result['id']}")
    assert (payment["status"], payment["referenceId"], payment["paidAt"][:10]) == ("verified", REFERENCE, "2024-12-10")
    assert await get_open_amounts(admin, *dues) == [500_00, 0]


@pytest.mark.parametrize("credit", [build_credit(), UNREFERENCED])
async def test_concurrent_recordings_use_a_credit_once(admin, member, other_member, credit):
    responses = await asyncio.gather(
        *(post_recording(admin, payer, [credit], confirmDuplicate=True) for payer in (member, other_member))
    )

    assert [read_error(item) for item in responses if not item.is_success] == [(409, "credit_unavailable")]
    assert len(await list_ids(admin, "payments")) == 1


async def test_repeated_recording_returns_the_same_payment(admin, member):
    payment_id = str(uuid4())

    results = [read_body(await post_recording(admin, member, [UNREFERENCED], id=payment_id)) for _ in range(2)]

    assert results == [{"id": payment_id, "outcome": "verified"}] * 2


async def test_id_of_a_recording_cannot_take_a_second_credit(admin, member):
    result = read_body(await post_recording(admin, member, [UNREFERENCED] * 2))

    response = await post_recording(admin, member, [UNREFERENCED] * 2, 1, id=result["id"])

    assert read_error(response) == (409, "id_conflict")


async def test_identical_credits_are_used_one_at_a_time_across_statements(admin, member, other_member):
    longer_statement = [build_credit(day=1), UNREFERENCED, UNREFERENCED]
    read_body(await post_recording(admin, member, [UNREFERENCED]))
    assert list_available_indexes(await get_report(admin, *longer_statement)) == [0, 2]

    read_body(await post_recording(admin, other_member, longer_statement, 2))

    assert list_available_indexes(await get_report(admin, *longer_statement)) == [0]


async def test_second_identical_credit_of_a_member_needs_confirmation(admin, member):
    rows = [UNREFERENCED] * 2
    read_body(await post_recording(admin, member, rows))
    assert read_error(await post_recording(admin, member, rows, 1)) == (409, "similar_payment_exists")

    read_body(await post_recording(admin, member, rows, 1, confirmDuplicate=True))

    assert await get_balance(member, "advance") == 1000_00


async def test_credit_of_a_reversed_recording_can_be_recorded_again(admin, member, other_member):
    await reverse_payment(admin, read_body(await post_recording(admin, member, [UNREFERENCED])))

    assert read_body(await post_recording(admin, other_member, [UNREFERENCED]))["outcome"] == "verified"


@pytest.mark.parametrize("amount_paise", [500_00, 5000_00])
async def test_credit_that_a_proof_names_cannot_be_recorded(admin, member, other_member, amount_paise):
    await submit_proof(admin, member, amount_paise)

    response = await post_recording(admin, other_member, [build_credit()], confirmDuplicate=True)

    assert read_error(response) == (409, "credit_unavailable")


@pytest.mark.parametrize("reference_id", [None, "MISTYPED"])
async def test_recording_offers_the_similar_payment_of_the_member(admin, member, reference_id):
    proof = await submit_proof(admin, member, reference_id=reference_id, day=8)

    response = await post_recording(admin, member, [build_credit()])

    assert read_error(response) == (409, "similar_payment_exists")
    assert response.json()["details"]["proof"]["id"] == proof["id"]


async def test_own_recording_waits_for_another_admin(factory, admin):
    other_admin = await factory.create_member(admin, role="admin")

    result = read_body(await post_recording(admin, admin, [UNREFERENCED]))

    assert result["outcome"] == "other_admin_required"
    assert list_proof_ids((await get_report(other_admin, UNREFERENCED))["matches"]) == [result["id"]]


async def test_rejection_frees_a_recorded_credit(factory, admin):
    other_admin = await factory.create_member(admin, role="admin")
    result = read_body(await post_recording(admin, admin, [UNREFERENCED]))

    read_body(await post_rejection(other_admin, result | {"version": 1}))

    assert list_available_indexes(await get_report(admin, UNREFERENCED)) == [0]


async def test_edit_of_the_amount_frees_a_recorded_credit(factory, admin):
    await factory.create_member(admin, role="admin")
    path = f"payments/{read_body(await post_recording(admin, admin, [UNREFERENCED]))['id']}"
    edit = await admin.read(path) | {"amountPaise": 5000_00, "updatedAt": get_now().isoformat()}

    read_body(await admin.request("PUT", path, json=edit))

    report = await get_report(admin, UNREFERENCED)
    assert (report["matches"], list_available_indexes(report)) == ([], [0])


@pytest.mark.parametrize(
    ("credit", "credit_index", "code"),
    [
        (build_credit(10**9 + 1), 0, "credit_too_large"),
        (build_credit() | {"date": "2099-01-01"}, 0, "entry_date_in_future"),
        (build_credit(), 1, "invalid_input"),
    ],
)
async def test_invalid_credit_is_refused(admin, member, credit, credit_index, code):
    assert read_error(await post_recording(admin, member, [credit], credit_index)) == (422, code)


@pytest.mark.parametrize("is_verified", [False, True])
async def test_confirmed_payment_counts_once(admin, member, is_verified):
    proof = await submit_proof(admin, member, reference_id=None)
    if is_verified:
        proof = read_body(await post_verification(admin, proof))

    results = [read_body(await post_confirmation(admin, proof, [build_credit()])) for _ in range(2)]

    assert [result["outcome"] for result in results] == ["verified"] * 2
    assert (await get_report(admin, build_credit()))["accounted"]["count"] == 1
    assert await get_balance(member, "advance") == 500_00


async def test_payment_cannot_take_a_credit_in_each_of_two_statements(admin, member):
    proof = read_body(await post_verification(admin, await submit_proof(admin, member, reference_id=None)))
    read_body(await post_confirmation(admin, proof, [UNREFERENCED]))

    response = await post_confirmation(admin, proof, [build_credit(day=11)])

    assert read_error(response) == (409, "payment_changed")


async def test_payment_of_another_amount_cannot_be_confirmed(admin, member):
    proof = await submit_proof(admin, member, 600_00, None)

    assert read_error(await post_confirmation(admin, proof, [UNREFERENCED])) == (409, "payment_changed")


async def test_admin_cannot_confirm_their_own_payment(factory, admin):
    await factory.create_member(admin, role="admin")
    proof = await submit_proof(admin, admin, reference_id=None)

    assert read_error(await post_confirmation(admin, proof, [UNREFERENCED])) == (403, "other_admin_required")
