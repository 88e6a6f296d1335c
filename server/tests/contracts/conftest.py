from uuid import uuid4

import pytest

from mandali.core.clock import get_today
from tests.helpers.chits import create_running_chit
from tests.helpers.responses import read_body


@pytest.fixture
def enter_loan(admin):
    """A running loan of ₹10,000, whose first installment of ₹1,000 and ₹100 of interest is due today."""

    async def enter_running_loan(borrower_user_id, purpose="Buffalo"):
        body = {
            "id": str(uuid4()),
            "borrowerUserId": borrower_user_id,
            "purpose": purpose,
            "isOpening": True,
            "method": "reducing_balance",
            "principalPaise": 10_000_00,
            "annualRateBasisPoints": 1200,
            "termMonths": 10,
            "firstDueDate": str(get_today("Asia/Kolkata")),
        }
        return read_body(await admin.post("loans", body))["id"]

    return enter_running_loan


@pytest.fixture
async def loan_id(enter_loan, member):
    return await enter_loan(member.user_id)


@pytest.fixture
async def chit(admin, member, other_member):
    """`member` holds tickets 1 and 2, and each ticket owes ₹1,000."""
    return await create_running_chit(admin, [member, member, other_member])


@pytest.fixture
def ticket_ids(chit):
    return [ticket["id"] for ticket in chit["tickets"]]
