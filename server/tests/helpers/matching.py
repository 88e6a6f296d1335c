from uuid import uuid4

from tests.helpers.ledger import build_payment
from tests.helpers.responses import read_body

REFERENCE = "433682165901"


def build_credit(amount_paise=500_00, reference_id=REFERENCE, day=10):
    return {"date": f"2024-12-{day:02}", "amountPaise": amount_paise, "referenceId": reference_id}


async def submit_proof(admin, member, amount_paise=500_00, reference_id=REFERENCE, day=10, **fields):
    """An admin's entry for `member`, which needs no image."""
    defaults = {"method": "upi", "paidAt": f"2024-12-{day:02}T11:00:00+05:30", "memberUserId": member.user_id}
    body = build_payment(amount_paise, referenceId=reference_id, **defaults | fields)
    return read_body(await admin.post("payments", body))


async def get_report(admin, *rows):
    return read_body(await admin.post("bank-statement/match", {"credits": rows}))


def to_version(payment):
    return {"id": payment["id"], "version": payment["version"]}


async def verify_matches(admin, rows, *payments):
    body = {"credits": rows, "payments": [to_version(payment) for payment in payments]}
    return [item["outcome"] for item in read_body(await admin.post("bank-statement/verify", body))["items"]]


async def post_recording(admin, member, rows, credit_index=0, **fields):
    body = {"credits": rows, "creditIndex": credit_index, "id": str(uuid4()), "memberUserId": member.user_id}
    return await admin.post("bank-statement/record", body | fields)


async def post_confirmation(admin, payment, rows, credit_index=0):
    body = {"credits": rows, "creditIndex": credit_index, "payment": to_version(payment)}
    return await admin.post("bank-statement/confirm", body)


def list_proof_ids(items):
    return [item["proof"]["id"] for item in items]


def list_available_indexes(report):
    return [item["creditIndex"] for item in report["creditsWithoutProof"]]
