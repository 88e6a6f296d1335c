"""Collections against dues, and arrears by age."""

from datetime import date, timedelta

import pytest

from tests.helpers.ledger import create_due, create_verified_payment, post_waiver
from tests.helpers.reports import APRIL, MARCH
from tests.helpers.responses import read_body

pytestmark = pytest.mark.usefixtures("set_date")


def to_figures(item):
    return tuple(item[f"{name}Paise"] for name in ("due", "settled", "waived", "open", "collected"))


async def test_collections_split_by_category_and_week(admin, member, other_member, set_date):
    await create_due(admin, member, 200, dueDate="2026-03-10")
    await create_due(admin, member, 900, category="other", creditorUserId=other_member.user_id)
    read_body(await post_waiver(admin, await create_due(admin, other_member, 30, category="fine")))
    set_date("2026-03-16")
    await create_verified_payment(admin, member, 150)

    report = await admin.read("reports/collections", **MARCH)

    assert to_figures(report["totals"]) == (230, 150, 30, 50, 150)
    assert {item["category"]: to_figures(item) for item in report["categories"]} == {
        "savings": (200, 150, 0, 50, 150),
        "fine": (30, 0, 30, 0, 0),
    }
    assert [(item["startDate"], item["duePaise"], item["collectedPaise"]) for item in report["buckets"]] == [
        ("2026-03-01", 0, 0),
        ("2026-03-02", 30, 0),
        ("2026-03-09", 200, 0),
        ("2026-03-16", 0, 150),
        ("2026-03-23", 0, 0),
        ("2026-03-30", 0, 0),
    ]


async def test_due_paid_early_is_collected_in_march_and_settled_in_april(admin, member):
    await create_due(admin, member, 200, dueDate="2026-04-01")
    await create_verified_payment(admin, member, 200)

    assert to_figures((await admin.read("reports/collections", **MARCH))["totals"]) == (0, 0, 0, 0, 200)
    assert to_figures((await admin.read("reports/collections", **APRIL))["totals"]) == (200, 200, 0, 0, 0)


@pytest.mark.parametrize(
    ("from_date", "to_date", "unit", "bucket_count"),
    [
        ("2026-03-05", "2026-03-05", "day", 1),
        ("2026-03-01", "2026-03-14", "day", 14),
        ("2026-04-01", "2027-03-31", "month", 12),
        ("1990-01-01", "2099-12-31", "year", 111),
    ],
)
async def test_buckets_cover_the_period(admin, from_date, to_date, unit, bucket_count):
    report = await admin.read("reports/collections", **{"from": from_date, "to": to_date})

    buckets = report["buckets"]
    assert (report["bucketUnit"], len(buckets)) == (unit, bucket_count)
    assert (buckets[0]["startDate"], buckets[-1]["endDate"]) == (from_date, to_date)


async def test_period_that_ends_before_it_starts_is_refused(admin):
    response = await admin.get("reports/collections", **{"from": "2026-03-02", "to": "2026-03-01"})

    assert response.status_code == 422


async def test_arrears_are_aged_from_the_due_date(admin, member):
    for index, day_count in enumerate([0, 1, 30, 31, 60, 61, 90, 91]):
        await create_due(admin, member, 10**index, dueDate=str(date(2026, 3, 31) - timedelta(days=day_count)))
    await create_due(admin, member, 7)

    report = await admin.read("reports/arrears", date="2026-03-31")

    [item] = report["items"]
    expected_amounts = [110, 11_000, 1_100_000, 10_000_000]
    assert item["bucketPaise"] == [bucket["amountPaise"] for bucket in report["buckets"]] == expected_amounts
    assert (item["oldestDueDate"], item["overdueDays"]) == ("2025-12-30", 91)
    assert item["amountPaise"] == report["totalPaise"] == 11_111_110


async def test_arrears_page_has_the_totals_of_every_member(admin, member, other_member):
    await create_due(admin, member, 100, dueDate="2026-03-10")
    await create_due(admin, other_member, 300, dueDate="2025-03-10")

    first = await admin.read("reports/arrears", date="2026-03-31", limit=1)
    second = await admin.read("reports/arrears", date="2026-03-31", limit=1, cursor=first["nextCursor"])

    assert [item["displayName"] for item in first["items"] + second["items"]] == ["Rekha Kale", "Sunita Devi"]
    assert (first["totalPaise"], first["memberCount"], second["nextCursor"]) == (400, 2, None)
    assert [bucket["memberCount"] for bucket in first["buckets"]] == [1, 0, 0, 1]


async def test_arrears_last_until_the_day_of_payment(admin, member, set_date):
    await create_due(admin, member, 100, dueDate="2026-03-10")
    set_date("2026-03-20")
    await create_verified_payment(admin, member, 100)

    assert (await admin.read("reports/arrears", date="2026-03-19"))["totalPaise"] == 100
    assert (await admin.read("reports/arrears", date="2026-03-20"))["items"] == []
