import asyncio

import pytest

from tests.helpers.chits import build_auction, create_running_chit, post_auction, read_chit, read_ticket, record_auction
from tests.helpers.responses import read_body, read_error


async def test_published_auction_is_previewed_and_billed(admin, member):
    chit = await create_running_chit(admin, [member] * 50, baseInstallmentPaise=3000_00)
    bid = {"monthNumber": 1, "discountPaise": 45_000_00}
    expected = bid | {
        "prizePaise": 105_000_00,
        "commissionPaise": 7500_00,
        "dividendPaise": 750_00,
        "remainderPaise": 0,
        "nextInstallmentPaise": 2250_00,
    }

    assert read_body(await admin.post(f"chits/{chit['id']}/auctions/preview", bid)) == expected
    await record_auction(admin, chit, 7, 45_000_00)

    ticket = await read_ticket(member, chit["tickets"][6])
    assert ticket["auction"].items() >= expected.items()
    assert ticket["auction"]["prize"]["openPaise"] == 105_000_00
    assert [item["openPaise"] for item in ticket["installments"]] == [2250_00, 3000_00]


@pytest.mark.parametrize(
    ("discount_paise", "code", "limit_paise"),
    [(900_01, "chit_discount_too_high", 900_00), (149_99, "chit_discount_too_low", 150_00)],
)
async def test_impossible_discount_names_the_limit(admin, chit, discount_paise, code, limit_paise):
    response = await post_auction(admin, chit, 1, discount_paise)

    assert (*read_error(response), response.json()["details"]) == (422, code, {"limitPaise": limit_paise})


async def test_ticket_wins_once(admin, chit):
    response = await post_auction(admin, await record_auction(admin, chit, 2, 600_00), 2, 300_00)

    assert read_error(response) == (409, "chit_ticket_already_won")
    assert response.json()["details"] == {"ticketNumber": 2, "monthNumber": 1}


async def test_last_discount_is_the_commission(admin, chit):
    chit = await record_auction(admin, await record_auction(admin, chit, 1, 600_00), 2, 300_00)

    assert read_error(await post_auction(admin, chit, 3, 150_01)) == (422, "chit_last_discount_fixed")


async def test_ticket_of_another_chit_cannot_win(admin, member, chit):
    foreign_ticket = (await create_running_chit(admin, [member] * 2))["tickets"][0]

    assert read_error(await post_auction(admin, chit, 1, 300_00, ticketId=foreign_ticket["id"])) == (404, "not_found")


@pytest.mark.parametrize(
    ("auction_date", "code"), [("2099-01-01", "chit_auction_in_future"), ("2024-03-09", "chit_auction_too_early")]
)
async def test_auction_date_lies_between_the_previous_auction_and_today(admin, chit, auction_date, code):
    chit = await record_auction(admin, chit, 1, 600_00, auctionDate="2024-03-10")

    assert read_error(await post_auction(admin, chit, 2, 300_00, auctionDate=auction_date)) == (422, code)


async def test_installment_is_due_monthly_but_not_before_its_auction(admin, member):
    chit = await create_running_chit(admin, [member] * 3, firstDueDate="2024-01-31")
    chit = await record_auction(admin, chit, 1, 600_00, auctionDate="2024-02-02")
    chit = await record_auction(admin, chit, 2, 600_00, auctionDate="2024-04-05")

    ticket = await read_ticket(member, chit["tickets"][0])

    assert [item["dueDate"] for item in ticket["installments"]] == ["2024-04-05", "2024-02-29", "2024-01-31"]
    assert (chit["installmentDueDate"], ticket["overduePaise"]) == ("2024-04-05", 2700_00)


async def test_one_of_two_concurrent_auctions_is_recorded(admin, factory, chit):
    other_admin = await factory.create_member(admin, role="admin")

    responses = await asyncio.gather(post_auction(admin, chit, 1, 600_00), post_auction(other_admin, chit, 3, 600_00))

    assert sorted(read_error(response) for response in responses) == [(201, None), (409, "chit_changed")]
    detail = await read_chit(admin, chit)
    assert (detail["auctionCount"], detail["openPaise"]) == (1, 3 * (1000_00 + 850_00))


async def test_repeated_auction_bills_once(admin, chit):
    path, body = f"chits/{chit['id']}/auctions", build_auction(chit, 1, 600_00)

    assert read_body(await admin.post(path, body)) == read_body(await admin.post(path, body))
    assert read_error(await admin.post(path, body | {"discountPaise": 500_00})) == (409, "id_conflict")
