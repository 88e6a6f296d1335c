import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from dev.gateways import create_dev_gateways
from mandali.core.clock import get_today
from mandali.core.database import open_transaction
from mandali.organizations.models import Organization
from mandali.schedules.billing import bill_organizations
from mandali.schedules.tasks import BILLING_TASK
from mandali.worker import create_worker
from tests.helpers.clock import advance_clock
from tests.helpers.ledger import create_verified_payment, find_violations, list_ids, record_statements
from tests.helpers.members import add_placeholder, fill_organization, post_action
from tests.helpers.responses import read_body
from tests.helpers.schedules import create_schedule


async def test_two_concurrent_runs_bill_twenty_members_once(resources, group):
    await fill_organization(group.admin, 20)
    await group.create_schedule(startDate="2027-04-01")
    await group.set_clock("2027-04-03")

    await asyncio.gather(bill_organizations(resources), bill_organizations(resources))

    dues = (await group.admin.read("dues"))["items"]
    assert (len(dues), sum(due["amountPaise"] for due in dues)) == (20, 4000_00)


async def test_day_31_is_the_last_day_of_shorter_months(group):
    await group.create_schedule(day=31, startDate="2027-01-31")

    await group.run_job("2028-02-22")

    due_dates = await group.list_due_values()
    assert due_dates[:4] == ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]
    assert due_dates[13:] == ["2028-02-29"]


@pytest.mark.parametrize(
    ("terms", "early_time", "billing_time", "due_date"),
    [
        ({"day": 10}, "2027-01-02T23:59", "2027-01-03T00:00", "2027-01-10"),
        ({"frequency": "weekly", "day": 4}, "2027-01-04T23:59", "2027-01-05T00:00", "2027-01-07"),
    ],
)
async def test_lead_time_starts_at_local_midnight(group, terms, early_time, billing_time, due_date):
    await group.create_schedule(**terms)

    await group.run_job(early_time)
    assert await group.list_due_values() == []
    await group.run_job(billing_time)
    assert await group.list_due_values() == [due_date]


async def test_catch_up_skips_periods_before_a_member_joined(group, factory):
    await group.create_schedule()
    await group.set_clock("2027-02-11")
    newcomer = await factory.create_member(group.admin)

    await group.run_job("2027-03-20")

    assert await group.list_due_values() == ["2027-01-10", "2027-02-10", "2027-03-10"]
    assert await group.list_due_values(debtor_id=newcomer.user_id) == ["2027-03-10"]


async def test_catch_up_skips_periods_during_a_deactivation(group, factory):
    member = await factory.create_member(group.admin)
    await group.create_schedule()
    await group.set_clock("2027-01-20")
    read_body(await post_action(group.admin, member, "deactivate"))
    await group.set_clock("2027-02-20")
    read_body(await post_action(group.admin, member, "reactivate"))

    await group.run_job("2027-03-20")

    assert await group.list_due_values(debtor_id=member.user_id) == ["2027-01-10", "2027-03-10"]


async def test_member_who_joins_by_the_due_date_is_billed(group, factory):
    await group.create_schedule(day=5)
    await group.set_clock("2027-01-05T20:00")
    newcomer = await factory.create_member(group.admin)

    await group.run_job("2027-01-06")

    assert await group.list_due_values(debtor_id=newcomer.user_id) == ["2027-01-05"]


async def test_linked_placeholder_is_not_billed_again(group, factory):
    placeholder = await add_placeholder(group.admin)
    await group.create_schedule(day=5)
    applicant = await factory.create_member(group.admin, status="pending")
    read_body(await post_action(group.admin, applicant, "approve", linkToUserId=placeholder["userId"]))

    await group.run_job("2027-01-02")

    assert await group.list_due_values(debtor_id=applicant.user_id) == ["2027-01-05"]


async def test_advance_settles_the_oldest_period(resources, group):
    await create_verified_payment(group.admin, group.admin, 300_00)
    await group.create_schedule()

    await group.run_job("2027-03-05")

    assert await group.list_due_values("openPaise") == [0, 100_00, 200_00]
    assert await find_violations(resources, group.admin.org_id) == []


async def test_failing_organization_does_not_stop_the_others(resources, group, factory):
    other_admin = await factory.create_admin()
    await create_schedule(other_admin)
    await group.create_schedule()
    async with open_transaction(resources) as session:
        other_organization = update(Organization).where(Organization.id == UUID(other_admin.org_id))
        await session.execute(other_organization.values(time_zone="Invalid/Zone"))

    await group.run_job("2027-01-05")

    assert await group.list_due_values() == ["2027-01-10"]


async def test_statement_count_does_not_depend_on_member_count(resources, group):
    await group.create_schedule()
    statement_counts = []
    for member_count, billing_date in ((2, "2027-01-20"), (20, "2027-02-20")):
        await fill_organization(group.admin, member_count)
        await group.set_clock(billing_date)
        with record_statements(resources) as statements:
            await bill_organizations(resources)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


async def test_celery_beat_entry_bills_a_schedule(resources, admin):
    due_date = get_today("Asia/Kolkata") + timedelta(days=4)
    await create_schedule(admin, frequency="weekly", day=due_date.isoweekday())
    assert await list_ids(admin, "dues") == []

    with advance_clock(days=2), create_worker(resources.settings, create_dev_gateways(resources.settings)) as celery:
        await asyncio.to_thread(celery.tasks[celery.conf.beat_schedule[BILLING_TASK]["task"]].apply)

    assert [due["dueDate"] for due in (await admin.read("dues"))["items"]] == [due_date.isoformat()]
