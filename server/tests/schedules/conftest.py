from dataclasses import replace
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import update

from mandali.accounts.sessions import start_session
from mandali.core.database import open_transaction
from mandali.schedules.billing import bill_organizations
from mandali.schedules.models import Schedule, SchedulePeriod
from tests.helpers.responses import read_body
from tests.helpers.schedules import create_schedule


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Asia/Kolkata")).timestamp()


class Group:
    """An organization on a controlled clock, which starts on Friday 1 January 2027."""

    def __init__(self, resources, traveller, admin):
        self.resources, self.traveller, self.admin = resources, traveller, admin

    async def set_clock(self, local_time):
        """Renews the admin's session, which would otherwise reach its idle timeout."""
        self.traveller.move_to(parse_local_time(local_time))
        async with open_transaction(self.resources) as session:
            token = await start_session(session, self.resources.settings, UUID(self.admin.user_id), "test", "1.0.0")
        self.admin = replace(self.admin, token=token)

    async def run_job(self, local_time):
        await self.set_clock(local_time)
        await bill_organizations(self.resources)

    async def create_schedule(self, **fields):
        return await create_schedule(self.admin, **fields)

    async def put_terms(self, schedule, **fields):
        return await self.admin.request("PUT", f"schedules/{schedule['id']}", json=schedule | fields)

    async def post_action(self, schedule, action, body=None):
        return read_body(await self.admin.post(f"schedules/{schedule['id']}/{action}", body))

    async def list_due_values(self, field="dueDate", debtor_id=None):
        dues = await self.admin.read("dues", debtorUserId=debtor_id or self.admin.user_id, order="oldest")
        return [due[field] for due in dues["items"]]


@pytest.fixture
async def group(resources, factory):
    # The job bills every organization, including those of earlier tests.
    async with open_transaction(resources) as session:
        await session.execute(update(Schedule).values(status="ended"))
        await session.execute(update(SchedulePeriod).values(is_open=False))
    with time_machine.travel(parse_local_time("2027-01-01T09:00")) as traveller:
        yield Group(resources, traveller, await factory.create_admin())
