import asyncio

import pytest

from tests.helpers.ledger import create_verified_payment, list_ids
from tests.helpers.member_import import import_register, list_accounts
from tests.helpers.responses import read_body, read_error
from tests.helpers.schedules import build_schedule


async def test_concurrent_repeats_create_one_schedule(group):
    body = build_schedule(day=5)

    await asyncio.gather(*(group.admin.post("schedules", body) for _ in range(3)))

    assert await list_ids(group.admin, "schedules") == [body["id"]]
    assert await group.list_due_values() == ["2027-01-05"]


async def test_id_of_another_request_is_refused(group):
    schedule = await group.create_schedule()

    response = await group.admin.post("schedules", build_schedule(id=schedule["id"], day=11))

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"startDate": "2026-11-30"}, "schedule_start_invalid"),
        ({"startDate": "2028-01-03"}, "schedule_start_invalid"),
        ({"frequency": "weekly", "day": 8}, "invalid_input"),
        ({"category": "loan_principal"}, "invalid_input"),
    ],
)
async def test_invalid_terms_are_refused(group, fields, code):
    assert read_error(await group.admin.post("schedules", build_schedule(**fields))) == (422, code)


async def test_limit_counts_schedules_that_have_not_ended(group):
    schedules = [await group.create_schedule() for _ in range(20)]

    assert read_error(await group.admin.post("schedules", build_schedule())) == (409, "schedule_limit")
    await group.post_action(schedules[0], "end")
    assert (await group.admin.post("schedules", build_schedule())).status_code == 201


async def test_schedule_locks_the_currency(group):
    await group.create_schedule()

    assert (await group.admin.read("settings"))["isCurrencyLocked"]


async def test_paused_periods_are_not_billed(group):
    schedule = await group.create_schedule()
    await group.set_clock("2027-01-20")
    await group.post_action(schedule, "pause")
    await group.run_job("2027-04-05")

    await group.post_action(schedule, "resume")

    assert await group.list_due_values() == ["2027-01-10", "2027-04-10"]


async def test_resuming_does_not_repeat_a_billed_period(group):
    schedule = await group.create_schedule(day=5)
    await group.post_action(schedule, "pause")

    resumed = await group.post_action(schedule, "resume")

    assert (await group.list_due_values(), resumed["nextDueDate"]) == (["2027-01-05"], "2027-02-05")


async def test_member_who_joins_after_a_resumption_is_billed_for_the_current_period(group, factory):
    schedule = await group.create_schedule(day=5)
    await group.post_action(schedule, "pause")
    await group.post_action(schedule, "resume")
    member = await factory.create_member(group.admin)

    await group.run_job("2027-01-02")

    assert await group.list_due_values(debtor_id=member.user_id) == ["2027-01-05"]


async def test_imported_member_is_not_billed_for_a_period_that_the_job_missed(group):
    await group.create_schedule()
    await group.set_clock("2027-01-12")

    await import_register(group.admin, "Member No,Name,Joined On,Arrears\n7,Tara,01/01/2025,200")
    await group.run_job("2027-01-13")

    assert (await list_accounts(group.admin))[7] == ("Tara", 0, 200_00)


async def test_ended_schedule_bills_nothing_more(group):
    schedule = await group.create_schedule(day=5)
    await group.post_action(schedule, "end")

    await group.run_job("2027-03-01")

    assert await group.list_due_values() == ["2027-01-05"]


async def test_ended_schedule_cannot_be_changed_or_resumed(group):
    schedule = await group.create_schedule()
    await group.post_action(schedule, "end")

    assert read_error(await group.put_terms(schedule, day=3)) == (409, "schedule_ended")
    assert read_error(await group.admin.post(f"schedules/{schedule['id']}/resume")) == (409, "schedule_ended")


async def test_new_amount_skips_the_periods_that_the_job_missed(group):
    schedule = await group.create_schedule()
    await group.set_clock("2027-02-05")

    read_body(await group.put_terms(schedule, amountPaise=300_00))
    await group.run_job("2027-03-05")

    assert await group.list_due_values("amountPaise") == [200_00, 200_00, 300_00]


@pytest.mark.parametrize(
    ("old_day", "new_day", "expected_dates"),
    [
        (5, 25, ["2027-01-05", "2027-02-25"]),
        (15, 28, ["2027-01-15", "2027-02-28"]),
        (25, 14, ["2027-01-14", "2027-02-14"]),
        (25, 5, ["2027-01-12", "2027-02-05"]),
    ],
)
async def test_moving_the_day_leaves_one_due_in_each_month(group, old_day, new_day, expected_dates):
    schedule = await group.create_schedule(day=old_day)
    await group.set_clock("2027-01-12")

    read_body(await group.put_terms(schedule, day=new_day))
    await group.run_job("2027-02-21")

    assert await group.list_due_values() == expected_dates


async def test_moving_the_weekday_leaves_one_due_in_each_week(group):
    schedule = await group.create_schedule(frequency="weekly", day=1)
    await group.set_clock("2027-01-03")

    read_body(await group.put_terms(schedule, day=7))
    await group.run_job("2027-01-22")

    assert await group.list_due_values() == ["2027-01-04", "2027-01-17", "2027-01-24"]


async def test_preview_equals_what_a_backdated_schedule_bills(group, factory):
    member = await factory.create_member(group.admin)
    await create_verified_payment(group.admin, member, 500_00)
    await create_verified_payment(group.admin, group.admin, 50_00, allocationTargets=["fine"])
    body = build_schedule(day=5, startDate="2026-12-01")

    preview = read_body(await group.admin.post("schedules/preview", body))
    schedule = read_body(await group.admin.post("schedules", body))

    periods = (await group.admin.read(f"schedules/{body['id']}/periods"))["items"][::-1]
    assert preview["billedDueDates"] == [period["dueDate"] for period in periods] == ["2026-12-05", "2027-01-05"]
    assert preview["totalPaise"] == sum(period["totalPaise"] for period in periods) == 800_00
    assert preview["advancePaise"] == sum(period["settledPaise"] for period in periods) == 400_00
    assert preview["upcomingPeriods"] == schedule["upcomingPeriods"]


async def test_preview_of_a_paused_schedule_shows_what_resuming_bills(group):
    schedule = await group.create_schedule()
    await group.post_action(schedule, "pause")
    await group.set_clock("2027-03-05")

    preview = await group.post_action(schedule, "preview", schedule)

    assert (preview["billedDueDates"], await group.list_due_values()) == (["2027-03-10"], [])


async def test_member_reads_period_totals_and_only_their_own_due(group, factory):
    member = await factory.create_member(group.admin)
    schedule = await group.create_schedule(day=5)
    await group.create_schedule(day=6)
    await create_verified_payment(group.admin, member, 200_00)

    [period] = (await member.read(f"schedules/{schedule['id']}/periods"))["items"]
    dues = (await member.read("dues", batchId=period["id"]))["items"]

    assert (period["dueCount"], period["openCount"], period["settledPaise"]) == (2, 1, 200_00)
    assert [due["debtorUserId"] for due in dues] == [member.user_id]
