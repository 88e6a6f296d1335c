from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import ADMIN, NEW_ID, REASON, build_user_path
from tests.helpers import members
from tests.helpers.responses import read_body

SAMPLES = [
    Sample("list_members", ADMIN),
    Sample("add_member", ADMIN, {"id": NEW_ID, "name": "Tara Bai"}),
    Sample("approve_members", ADMIN, {"userIds": [Ref("applicant")]}),
    Sample("get_member", ADMIN, path=build_user_path("owner")),
    Sample("update_member", ADMIN, {"displayName": "Meena Tai"}, build_user_path("owner")),
    Sample("approve_member", ADMIN, {"linkToUserId": Ref("placeholder")}, build_user_path("applicant")),
    Sample("unlink_member", ADMIN, path=build_user_path("linked_member")),
    Sample("reject_member", ADMIN, REASON, build_user_path("applicant")),
    Sample("deactivate_member", ADMIN, path=build_user_path("active_member")),
    Sample("reactivate_member", ADMIN, path=build_user_path("deactivated_member")),
    Sample("promote_member", ADMIN, path=build_user_path("active_member")),
    Sample("demote_member", ADMIN, path=build_user_path("other_admin")),
]


@register_record
async def create_applicant(records):
    return (await records.group.create_member(status="pending")).user_id


@register_record
async def create_active_member(records):
    return (await records.group.create_member()).user_id


@register_record
async def create_deactivated_member(records):
    return (await records.group.create_member(status="deactivated")).user_id


@register_record
async def create_other_admin(records):
    return (await records.group.create_member(role="admin")).user_id


@register_record
async def create_placeholder(records):
    return (await members.add_placeholder(records.admin))["userId"]


@register_record
async def create_linked_member(records):
    user_id, body = await create_applicant(records), {"linkToUserId": await create_placeholder(records)}
    read_body(await records.admin.post(f"members/{user_id}/approve", body))
    return user_id
