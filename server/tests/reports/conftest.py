from datetime import datetime

import pytest
import time_machine

from mandali.loans.billing import bill_organizations
from tests.helpers.reports import to_instant


@pytest.fixture
def set_date():
    """Start the clock on 5 March 2026, and return a function that moves it to 11:00 on another date."""
    with time_machine.travel(datetime.fromisoformat(to_instant("2026-03-05")).timestamp()) as traveller:
        yield lambda day: traveller.move_to(datetime.fromisoformat(to_instant(day)).timestamp())


@pytest.fixture
def bill_loans(resources, set_date):
    """Return a function that moves the clock to a date and runs the loan job."""

    async def run_job(day):
        set_date(day)
        await bill_organizations(resources)

    return run_job
