from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine
from sqlalchemy import update

from mandali.accounts.sessions import start_session
from mandali.core.database import open_transaction
from mandali.loans.billing import bill_organizations
from mandali.loans.models import Loan
from tests.helpers import ledger, loans
from tests.helpers.responses import read_body


def parse_local_date(text):
    return datetime.fromisoformat(f"{text}T09:00").replace(tzinfo=ZoneInfo("Asia/Kolkata")).timestamp()


class Lender:
    """An organization with one borrower, on a controlled clock that starts on 15 August 2027."""

    def __init__(self, resources, traveller, admin, member):
        self.resources, self.traveller, self.admin, self.member = resources, traveller, admin, member

    async def set_date(self, local_date):
        """Renews the admin's session, which would otherwise reach its idle timeout."""
        self.traveller.move_to(parse_local_date(local_date))
        async with open_transaction(self.resources) as session:
            token = await start_session(session, self.resources.settings, UUID(self.admin.user_id), "test", "1.0.0")
        self.admin = replace(self.admin, token=token)

    async def run_job(self, local_date):
        await self.set_date(local_date)
        await bill_organizations(self.resources)

    async def start_loan(self, **fields):
        return await loans.create_active_loan(self.admin, self.member, **fields)

    async def read_loan(self, loan):
        return await self.admin.read(f"loans/{loan['id']}")

    async def list_billed(self, loan, field):
        return [row[field] for row in (await self.read_loan(loan))["schedule"] if row["state"] != "upcoming"]

    async def submit_repayment(self, loan, amount_paise, targets=None):
        fields = {"memberUserId": self.member.user_id, "allocationTargets": targets or [loan["id"]]}
        return await ledger.submit_payment(self.admin, amount_paise, **fields)

    async def verify_payment(self, payment):
        return read_body(await ledger.post_verification(self.admin, payment))

    async def repay_loan(self, loan, amount_paise, targets=None):
        return await self.verify_payment(await self.submit_repayment(loan, amount_paise, targets))

    async def post_prepayment(self, loan, amount_paise, **fields):
        body = {"id": str(uuid4()), "amountPaise": amount_paise, **fields}
        return await self.admin.post(f"loans/{loan['id']}/prepayments", body)

    async def post_write_off(self, loan, outstanding_paise):
        body = {"reason": "Left the village", "outstandingPaise": outstanding_paise}
        return await self.admin.post(f"loans/{loan['id']}/write-off", body)


@pytest.fixture
async def lender(resources, factory):
    # The job bills every organization, including those of earlier tests.
    async with open_transaction(resources) as session:
        await session.execute(update(Loan).values(next_billing_date=None))
    with time_machine.travel(parse_local_date("2027-08-15")) as traveller:
        admin = await factory.create_admin()
        yield Lender(resources, traveller, admin, await factory.create_member(admin))
    assert await ledger.find_violations(resources, admin.org_id) == []
