"""Schedules that start next month, so that they leave the sample balances as they are."""

from uuid import uuid4

from dev.seed.clock import TIME_ZONE
from dev.seed.groups import SampleGroup
from dev.seed.ledger import JYOTI_SAVINGS_PAISE
from mandali.core.clock import get_month_start, get_today
from mandali.schedules.recurrence import Frequency
from mandali.schedules.schemas import ScheduleCreate
from mandali.schedules.service import create_schedule


async def seed_schedules(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    for group, amount_paise in ((jyoti, JYOTI_SAVINGS_PAISE), (sahyadri, 5000_00)):
        request = ScheduleCreate(
            id=uuid4(),
            frequency=Frequency.MONTHLY,
            day=15,
            amount_paise=amount_paise,
            start_date=get_month_start(get_today(TIME_ZONE), 1),
        )
        async with group.act_as(group.admin_name) as (session, admin):
            await create_schedule(session, admin, request)
