from datetime import timedelta

from mandali.core.clock import get_today
from tests.access.calls import Sample
from tests.access.records import register_record
from tests.access.samples.values import ADMIN, MEMBER, NEW_ID, build_id_path
from tests.helpers import schedules

TERMS = {"frequency": "monthly", "day": 3, "amountPaise": 200_00}
SCHEDULE = build_id_path("schedule")

SAMPLES = [
    Sample("list_schedules", MEMBER),
    Sample("create_schedule", ADMIN, TERMS | {"id": NEW_ID}),
    Sample("preview_schedule", ADMIN, TERMS),
    Sample("get_schedule", MEMBER, path=SCHEDULE),
    Sample("update_schedule", ADMIN, TERMS, SCHEDULE),
    Sample("preview_schedule_update", ADMIN, TERMS, SCHEDULE),
    Sample("list_schedule_periods", MEMBER, path=SCHEDULE),
    Sample("pause_schedule", ADMIN, path=SCHEDULE),
    Sample("resume_schedule", ADMIN, path=SCHEDULE),
    Sample("end_schedule", ADMIN, path=SCHEDULE),
]


@register_record
async def create_schedule(records):
    start_date = get_today("Asia/Kolkata") - timedelta(days=7)
    return (await schedules.create_schedule(records.admin, frequency="weekly", day=1, startDate=str(start_date)))["id"]
