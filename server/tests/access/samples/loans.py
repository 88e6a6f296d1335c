from uuid import uuid4

from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import ADMIN, AMOUNT, MEMBER, NEW_ID, OF_OWNER, OWNER, REASON, build_id_path
from tests.helpers import loans
from tests.helpers.responses import read_body

VERSION = {"version": 1}
REQUESTED, OFFERED, ACTIVE = (build_id_path(f"{state}_loan") for state in ("requested", "offered", "active"))

SAMPLES = [
    Sample("list_loans", MEMBER, query=OF_OWNER),
    Sample("get_loan_totals", MEMBER, query=OF_OWNER),
    Sample("preview_loan", MEMBER, loans.TERMS),
    Sample("create_loan", MEMBER, loans.TERMS | {"id": NEW_ID, "borrowerUserId": OWNER}),
    Sample("get_borrower_standing", ADMIN, path=build_id_path("owner")),
    Sample("get_loan", MEMBER, path=ACTIVE),
    Sample("approve_loan", ADMIN, VERSION | {"terms": loans.TERMS}, REQUESTED),
    Sample("reject_loan", ADMIN, VERSION | REASON, REQUESTED),
    Sample("accept_loan", MEMBER, VERSION, OFFERED),
    Sample("cancel_loan", MEMBER, VERSION, OFFERED),
    Sample("preview_loan_prepayment", MEMBER, {"amountPaise": 100_00}, ACTIVE),
    Sample("prepay_loan", ADMIN, AMOUNT, ACTIVE),
    Sample("cancel_loan_prepayment", ADMIN, {"prepaymentId": Ref("loan_prepayment")}, ACTIVE),
    Sample("write_off_loan", ADMIN, REASON | {"outstandingPaise": loans.TERMS["principalPaise"]}, ACTIVE),
]


def get_borrower(records):
    """An admin cannot offer a loan to themselves."""
    return records.group.peer if records.owner is records.admin else records.owner


@register_record
async def create_requested_loan(records):
    return (await loans.create_loan(records.owner))["id"]


@register_record
async def create_offered_loan(records):
    return (await loans.create_loan(records.admin, borrowerUserId=get_borrower(records).user_id))["id"]


@register_record
async def create_active_loan(records):
    return (await loans.create_active_loan(records.admin, get_borrower(records)))["id"]


@register_record
async def create_loan_prepayment(records):
    body = {"id": str(uuid4()), "amountPaise": 1_00}
    read_body(await records.admin.post(f"loans/{await records.get_value('active_loan')}/prepayments", body))
    return body["id"]
