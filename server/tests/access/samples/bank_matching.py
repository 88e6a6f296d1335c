from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import ADMIN, NEW_ID, OWNER, PAST, TARGETS
from tests.helpers import ledger
from tests.helpers.responses import read_body

STATEMENT_FILE = ("statement.csv", b"Date,Narration,Debit,Credit\n08/11/2024,CASH DEPOSIT,,100.00\n")
PROOF = {"id": Ref("bank_payment"), "version": 1}


def build_statement(amount_paise):
    """Each call has a reference of its own, because a credit is used once."""
    return {"credits": [{"date": PAST[:10], "amountPaise": amount_paise, "referenceId": NEW_ID}]}


SAMPLES = [
    Sample("parse_statement", ADMIN, file=STATEMENT_FILE),
    Sample("match_statement", ADMIN, build_statement(100_00)),
    Sample("verify_matches", ADMIN, build_statement(100_00) | {"payments": [PROOF]}),
    Sample(
        "record_credit",
        ADMIN,
        build_statement(200_00) | TARGETS | {"id": NEW_ID, "creditIndex": 0, "memberUserId": OWNER},
    ),
    Sample("confirm_credit", ADMIN, build_statement(100_00) | {"creditIndex": 0, "payment": PROOF}),
]


@register_record
async def create_bank_payment(records):
    body = ledger.build_payment(100_00, method="upi", paidAt=PAST, memberUserId=records.owner.user_id)
    return read_body(await records.admin.post("payments", body))["id"]
