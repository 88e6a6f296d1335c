from uuid import uuid4

import pytest

from tests.helpers.ledger import post_rejection, post_verification
from tests.helpers.matching import (
    REFERENCE,
    build_credit,
    get_report,
    list_available_indexes,
    list_proof_ids,
    submit_proof,
)
from tests.helpers.responses import read_body


async def create_entry(admin, kind, account, day=10):
    body = {"id": str(uuid4()), "kind": kind, "account": account, "amountPaise": 500_00, "date": f"2024-12-{day}"}
    return read_body(await admin.post("cash-entries", body))


async def test_proofs_and_credits_are_sorted_into_four_lists(admin, member):
    matched = await submit_proof(admin, member, reference_id="utr 1")
    different = await submit_proof(admin, member, 5000_00, "UTR2")
    missing = await submit_proof(admin, member, reference_id="UTR3")

    report = await get_report(admin, *(build_credit(reference_id=text) for text in ("UTR4", "UTR2", "UTR1")))

    assert [(item["proof"]["id"], item["creditIndex"]) for item in report["matches"]] == [(matched["id"], 2)]
    assert [(item["proof"]["id"], item["creditIndex"]) for item in report["amountMismatches"]] == [(different["id"], 1)]
    assert list_proof_ids(report["proofsWithoutCredit"]) == [missing["id"]]
    assert report["creditsWithoutProof"] == [{"creditIndex": 0, "likelyProof": None}]


async def test_verified_proof_without_credit_is_listed(admin, member):
    read_body(await post_verification(admin, await submit_proof(admin, member, reference_id="FORGED")))

    [item] = (await get_report(admin, build_credit(reference_id=None)))["proofsWithoutCredit"]

    assert (item["proof"]["status"], item["reason"]) == ("verified", "not_in_statement")


async def test_credit_of_a_verified_payment_is_only_counted(admin, member):
    read_body(await post_verification(admin, await submit_proof(admin, member)))

    report = await get_report(admin, build_credit())

    assert report["accounted"] == {"count": 1, "amountPaise": 500_00}
    assert report["matches"] == report["creditsWithoutProof"] == report["proofsWithoutCredit"] == []


async def test_cash_rejected_and_member_to_member_payments_are_ignored(admin, member, other_member):
    await submit_proof(admin, member, method="cash")
    await submit_proof(admin, member, direction="to_member", counterpartyUserId=other_member.user_id)
    read_body(await post_rejection(admin, await submit_proof(admin, member)))

    report = await get_report(admin, build_credit())

    assert report["matches"] == report["proofsWithoutCredit"] == []
    assert list_available_indexes(report) == [0]


@pytest.mark.parametrize(
    ("time", "is_inside"),
    [("09T23:59", False), ("10T00:00", True), ("12T23:59", True), ("13T00:00", False), ("31T00:00", False)],
)
async def test_statement_dates_are_local_days(admin, member, time, is_inside):
    await submit_proof(admin, member, reference_id="OTHER", paidAt=f"2024-12-{time}:00+05:30")

    report = await get_report(admin, build_credit(day=12), build_credit(day=10))

    assert (len(report["proofsWithoutCredit"]), report["outside"]["count"]) == (is_inside, not is_inside)


async def test_reference_matches_a_proof_of_any_date(admin, member):
    proof = await submit_proof(admin, member, day=30)

    assert list_proof_ids((await get_report(admin, build_credit(day=1)))["matches"]) == [proof["id"]]


async def test_verified_payment_keeps_its_credit_against_an_earlier_proof(admin, member, other_member):
    copy = await submit_proof(admin, other_member)
    read_body(await post_verification(admin, await submit_proof(admin, member), confirmDuplicate=True))

    report = await get_report(admin, build_credit())

    assert [(item["proof"]["id"], item["reason"]) for item in report["proofsWithoutCredit"]] == [
        (copy["id"], "credit_used")
    ]


async def test_match_names_its_obstacle(admin, member):
    await submit_proof(admin, member, ocrRaw={"outcome": "failed"})

    assert (await get_report(admin, build_credit()))["matches"][0]["obstacle"] == "review_required"


@pytest.mark.parametrize("fields", [{"reference_id": None}, {"reference_id": "000123", "method": "cheque"}])
async def test_payment_without_comparable_reference_is_offered_for_the_nearest_credit(admin, member, fields):
    proof = await submit_proof(admin, member, **fields)

    report = await get_report(admin, build_credit(day=15), build_credit(reference_id=None, day=11))

    assert [item["likelyProof"] and item["likelyProof"]["id"] for item in report["creditsWithoutProof"]] == [
        None,
        proof["id"],
    ]


@pytest.mark.parametrize(
    ("kind", "account", "reference_id", "expected_indexes"),
    [
        ("income", "bank", None, [1]),
        ("grant", "bank", REFERENCE, [1]),
        ("transfer", "cash", None, [1]),
        ("transfer", "cash", REFERENCE, [0, 1]),
        ("transfer", "bank", None, [0, 1]),
        ("income", "cash", None, [0, 1]),
        ("opening_balance", "bank", None, [0, 1]),
    ],
)
async def test_entry_into_the_bank_accounts_for_one_credit(admin, kind, account, reference_id, expected_indexes):
    await create_entry(admin, kind, account)

    report = await get_report(admin, *[build_credit(reference_id=reference_id)] * 2)

    assert list_available_indexes(report) == expected_indexes


async def test_reversed_entry_frees_its_credit(admin):
    entry = await create_entry(admin, "income", "bank")
    read_body(await admin.post(f"cash-entries/{entry['id']}/reverse", {"reason": "Entered twice"}))

    assert list_available_indexes(await get_report(admin, build_credit())) == [0]


async def test_proof_of_another_organization_does_not_match(factory, admin, member):
    await submit_proof(admin, member)

    assert (await get_report(await factory.create_admin(), build_credit()))["matches"] == []
