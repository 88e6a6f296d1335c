import asyncio
from datetime import timedelta

import pytest

from mandali.core.clock import get_today
from tests.helpers.cashbook import build_entry, create_entry, get_account_balances, post_entry_reversal
from tests.helpers.responses import read_body, read_error


@pytest.mark.parametrize(
    ("kind", "account", "expected_balances"),
    [
        ("income", "bank", (0, 700)),
        ("grant", "cash", (700, 0)),
        ("expense", "cash", (-700, 0)),
        ("expense", "bank", (0, -700)),
        ("transfer", "cash", (-700, 700)),
        ("transfer", "bank", (700, -700)),
        ("opening_balance", "cash", (700, 0)),
        ("opening_balance", "bank", (0, 700)),
    ],
)
async def test_entry_changes_its_accounts(admin, kind, account, expected_balances):
    await create_entry(admin, kind, 700, account=account)

    assert await get_account_balances(admin) == expected_balances


async def test_concurrent_repeats_create_one_entry(admin):
    body = build_entry("income", 700)

    responses = await asyncio.gather(*(admin.post("cash-entries", body) for _ in range(3)))

    assert {response.status_code for response in responses} == {201}
    assert await get_account_balances(admin) == (700, 0)


async def test_id_of_another_request_is_a_conflict(admin):
    entry = await create_entry(admin, "income", 700)

    response = await admin.post("cash-entries", build_entry("income", 800, id=entry["id"]))

    assert read_error(response) == (409, "id_conflict")


async def test_future_date_is_refused(admin):
    tomorrow = get_today("Asia/Kolkata") + timedelta(days=1)

    response = await admin.post("cash-entries", build_entry(date=tomorrow.isoformat()))

    assert read_error(response) == (422, "entry_date_in_future")


async def test_past_entry_occurs_at_local_noon(admin):
    assert (await create_entry(admin, date="2024-04-01"))["occurredAt"] == "2024-04-01T06:30:00Z"


@pytest.mark.parametrize(
    "fields",
    [{"account": None}, {"kind": "opening_savings"}, {"head": "bank_interest"}, {"kind": "grant", "head": "donation"}],
)
async def test_fields_of_another_kind_are_refused(admin, fields):
    assert read_error(await admin.post("cash-entries", build_entry(**fields))) == (422, "invalid_input")


async def test_reversal_restores_both_accounts(admin):
    await post_entry_reversal(admin, await create_entry(admin, "transfer"))

    assert await get_account_balances(admin) == (0, 0)


async def test_reversal_records_its_admin_and_reason(factory, admin):
    other_admin = await factory.create_member(admin, "Rekha Kale", role="admin")

    entry = read_body(await post_entry_reversal(other_admin, await create_entry(admin), "Wrong amount"))

    assert (entry["creatorName"], entry["reverserName"], entry["reason"]) == (
        "Asha Jadhav",
        "Rekha Kale",
        "Wrong amount",
    )


async def test_repeated_reversal_changes_nothing(admin):
    entry = await create_entry(admin)
    reversed_entry = read_body(await post_entry_reversal(admin, entry))

    assert read_body(await post_entry_reversal(admin, entry)) == reversed_entry


async def test_second_reversal_with_another_reason_is_a_conflict(admin):
    entry = await create_entry(admin)
    await post_entry_reversal(admin, entry)

    assert read_error(await post_entry_reversal(admin, entry, "Wrong date")) == (409, "entry_already_reversed")


async def test_entry_locks_the_currency(admin):
    await create_entry(admin)

    assert (await admin.read("settings"))["isCurrencyLocked"]
