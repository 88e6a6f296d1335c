from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import (
    ADMIN,
    NEW_ID,
    ORG,
    USER,
)
from tests.helpers import support

TICKET = {"id": NEW_ID, "recipient": "admins", "orgId": ORG, "subject": "Receipt", "message": "It is missing."}
REPLY = {"id": NEW_ID, "message": "It is there now."}
TICKET_PATH = {"ticketId": Ref("ticket")}

SAMPLES = [
    Sample("create_ticket", USER, TICKET | {"imageKey": Ref("photo")}),
    Sample("list_own_tickets", USER),
    Sample("get_own_ticket", USER, path=TICKET_PATH),
    Sample("reply_to_own_ticket", USER, REPLY, TICKET_PATH),
    Sample("close_own_ticket", USER, path=TICKET_PATH),
    Sample("list_inbox_tickets", ADMIN),
    Sample("get_inbox_ticket", ADMIN, path=TICKET_PATH),
    Sample("reply_to_inbox_ticket", ADMIN, REPLY, TICKET_PATH),
    Sample("close_inbox_ticket", ADMIN, path=TICKET_PATH),
]


@register_record
async def create_ticket(records):
    return (await support.create_ticket(records.owner))["id"]
