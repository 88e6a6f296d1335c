from uuid import uuid4

from tests.helpers.responses import read_body


def build_ticket(user, recipient="admins", **fields):
    return {
        "id": str(uuid4()),
        "recipient": recipient,
        "orgId": user.org_id,
        "subject": "Payment is missing",
        "message": "I paid on Monday.",
        **fields,
    }


def build_reply(message="It is verified now."):
    return {"id": str(uuid4()), "message": message}


async def create_ticket(user, recipient="admins", **fields):
    return read_body(await user.post("/me/tickets", build_ticket(user, recipient, **fields)))
