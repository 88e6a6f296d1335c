from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import (
    ADMIN,
    MEMBER,
    NEW_ID,
    ORG,
    USER,
)
from tests.helpers import members

SAMPLES = [
    Sample("list_own_memberships", USER),
    Sample("join_organization", USER, {"joinCode": Ref("join_code")}),
    Sample("create_organization", USER, {"id": NEW_ID, "name": "Sakhi Bachat Gat"}),
    Sample("create_organization", ADMIN, {"name": "Sakhi Bachat Gat", "parentOrgId": ORG}),
    Sample("get_organization", MEMBER),
    Sample("get_directory", MEMBER),
    Sample("get_dashboard", MEMBER),
    Sample("get_organization_settings", ADMIN),
    Sample("update_organization_settings", ADMIN, {"branch": "Sinnar"}),
    Sample("regenerate_join_code", ADMIN),
    Sample("get_plan", ADMIN),
    Sample("redeem_plan_receipt", ADMIN, {"receipt": Ref("receipt")}),
]


@register_record
async def create_join_code(records):
    return (await (await records.group.factory.create_admin()).read(""))["joinCode"]


@register_record
async def create_receipt(records):
    return members.build_receipt()["receipt"]
