import asyncio

import pytest

from tests.helpers.chits import build_chit, create_draft, post_auction, post_start, put_holders, read_chit
from tests.helpers.members import post_action
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def draft(admin, member, other_member):
    return await create_draft(admin, [member, member, other_member])


async def put_terms(admin, chit, **fields):
    return await admin.request("PUT", f"chits/{chit['id']}", json=build_chit(**fields))


async def test_preview_shows_the_range_of_prizes(admin):
    terms = build_chit(baseInstallmentPaise=3000_00, ticketCount=50, firstDueDate="2026-01-31")

    assert read_body(await admin.post("chits/preview", terms)) == {
        "grossPaise": 150_000_00,
        "commissionPaise": 7500_00,
        "totalCommissionPaise": 375_000_00,
        "ceilingPaise": 45_000_00,
        "minPrizePaise": 105_000_00,
        "maxPrizePaise": 142_500_00,
        "minInstallmentPaise": 2250_00,
        "lastDueDate": "2030-02-28",
    }


@pytest.mark.parametrize(
    ("fields", "code", "details"),
    [
        ({"ticketCount": 0}, "chit_term_invalid", {"minimum": 2, "maximum": 120}),
        ({"ticketCount": 121}, "chit_term_invalid", {"minimum": 2, "maximum": 120}),
        ({"commissionBasisPoints": 701}, "chit_commission_too_high", {"limitPercent": 7}),
        ({"ceilingBasisPoints": 4001}, "chit_ceiling_too_high", {"limitPercent": 40}),
        ({"ceilingBasisPoints": 499}, "chit_ceiling_too_low", {"limitPercent": 5}),
        ({"baseInstallmentPaise": 0}, "chit_installment_too_small", {"limitPaise": 100}),
        ({"baseInstallmentPaise": 4_000_000_00}, "chit_gross_too_large", {"limitPaise": 10_000_000_00}),
    ],
)
async def test_impossible_terms_name_the_limit(admin, draft, fields, code, details):
    responses = [await admin.post(path, build_chit(**fields)) for path in ("chits", "chits/preview")]

    for response in [*responses, await put_terms(admin, draft, **fields)]:
        assert (*read_error(response), response.json()["details"]) == (422, code, details)


async def test_repeated_creation_stores_one_chit(admin):
    body = build_chit()

    assert read_body(await admin.post("chits", body)) == read_body(await admin.post("chits", body))
    assert read_error(await admin.post("chits", body | {"ticketCount": 4})) == (409, "id_conflict")


async def test_unfinished_chits_are_limited(admin, draft, monkeypatch):
    monkeypatch.setattr("mandali.chits.drafts.MAX_UNFINISHED_CHIT_COUNT", 1)

    assert read_error(await admin.post("chits", build_chit())) == (409, "chit_limit")


async def test_edit_keeps_the_tickets(admin, draft):
    chit = read_body(await put_terms(admin, draft, ticketCount=5))

    assert (chit["grossPaise"], chit["tickets"]) == (5000_00, draft["tickets"])


async def test_tickets_cannot_exceed_the_term(admin, member, draft):
    assert read_error(await put_terms(admin, draft, ticketCount=2)) == (422, "chit_too_many_tickets")
    assert read_error(await put_holders(admin, draft, [member] * 4)) == (422, "chit_too_many_tickets")


async def test_discarded_draft_is_gone(admin, draft):
    read_body(await admin.request("DELETE", f"chits/{draft['id']}"))

    assert (await admin.read("chits"))["items"] == []


async def test_holder_cannot_read_a_draft(member, draft):
    assert (await member.read("chits"))["items"] == []
    assert read_error(await member.get(f"chit-tickets/{draft['tickets'][0]['id']}")) == (404, "not_found")


async def test_draft_has_no_auction(admin, draft):
    assert read_error(await post_auction(admin, draft, 1, 300_00)) == (409, "chit_not_running")


async def test_start_requires_every_ticket(admin, member, draft):
    response = await post_start(admin, read_body(await put_holders(admin, draft, [member])))

    assert read_error(response) == (409, "chit_tickets_unassigned")
    assert response.json()["details"] == {"limit": 3, "assignedCount": 1}


async def test_start_refuses_terms_that_the_admin_has_not_seen(admin, draft):
    read_body(await put_terms(admin, draft, baseInstallmentPaise=2000_00))

    assert read_error(await post_start(admin, draft)) == (409, "chit_changed")


async def test_start_refuses_a_deactivated_holder(admin, other_member, draft):
    read_body(await post_action(admin, other_member, "deactivate"))

    response = await post_start(admin, draft)

    assert (*read_error(response), response.json()["details"]) == (409, "chit_holder_inactive", {"ticketNumber": 3})


async def test_concurrent_starts_bill_each_ticket_once(admin, member, draft):
    responses = await asyncio.gather(post_start(admin, draft), post_start(admin, draft))

    assert [read_body(response)["openPaise"] for response in responses] == [3000_00] * 2
    assert (await read_chit(member, draft))["openPaise"] == 2000_00


async def test_started_chit_is_no_longer_editable(admin, member, chit):
    responses = [
        await put_terms(admin, chit),
        await put_holders(admin, chit, [member]),
        await admin.request("DELETE", f"chits/{chit['id']}"),
    ]

    assert [read_error(response) for response in responses] == [(409, "chit_not_draft")] * 3
