from datetime import datetime, timedelta

import pytest
import time_machine
from sqlalchemy import update

from mandali.accounts import sessions
from mandali.core.database import open_transaction
from mandali.loans.billing import bill_organizations
from mandali.loans.models import Loan
from tests.helpers.reports import to_instant


@pytest.fixture
def set_date(monkeypatch):
    """Start the clock on 5 March 2026, and return a function that moves it to 11:00 on another date."""
    monkeypatch.setattr(sessions, "IDLE_TIMEOUT", timedelta.max)
    with time_machine.travel(datetime.fromisoformat(to_instant("2026-03-05")).timestamp()) as traveller:
        yield lambda day: traveller.move_to(datetime.fromisoformat(to_instant(day)).timestamp())


@pytest.fixture
async def bill_loans(resources, set_date):
    """Return a function that moves the clock to a date and runs the loan job, which skips earlier tests' loans."""
    async with open_transaction(resources) as session:
        await session.execute(update(Loan).values(next_billing_date=None))

    async def run_job(day):
        set_date(day)
        await bill_organizations(resources)

    return run_job
