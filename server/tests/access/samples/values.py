"""Values that the samples of several domains share."""

from uuid import uuid4

from tests.access.calls import Access, Ref
from tests.access.records import register_record

PUBLIC, USER, MEMBER, ADMIN = Access

ORG, OWNER, PEER, NEW_ID = Ref("org"), Ref("owner"), Ref("peer"), Ref("new_id")
PAST, FUTURE = "2024-11-08T11:00:00+05:30", "2090-11-08T11:00:00+05:30"
TARGETS = {"allocationTargets": [Ref("contract")]}
REASON = {"reason": "Entered twice"}
AMOUNT = {"id": NEW_ID, "amountPaise": 100_00}
OF_OWNER = {"memberUserId": OWNER}


def build_id_path(kind):
    return {"id": Ref(kind)}


def build_user_path(kind):
    return {"userId": Ref(kind)}


@register_record
async def create_new_id(records):
    return str(uuid4())
