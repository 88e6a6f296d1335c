from tests.access.calls import Sample
from tests.access.records import register_record
from tests.access.samples.values import (
    ADMIN,
    FUTURE,
    MEMBER,
    NEW_ID,
    OWNER,
    REASON,
    build_id_path,
    build_user_path,
)
from tests.helpers import events

EVENT = {"title": "Monthly meeting", "startsAt": FUTURE, "endsAt": "2090-11-08T12:00:00+05:30"}

SAMPLES = [
    Sample("list_events", MEMBER),
    Sample("create_event", MEMBER, EVENT | {"id": NEW_ID}),
    Sample("get_event", MEMBER, path=build_id_path("event_request")),
    Sample("edit_event", MEMBER, EVENT | {"updatedAt": FUTURE, "status": "requested"}, build_id_path("event_request")),
    Sample("approve_event", ADMIN, path=build_id_path("event_request")),
    Sample("reject_event", ADMIN, REASON, build_id_path("event_request")),
    Sample("cancel_event", ADMIN, REASON, build_id_path("event")),
    Sample("join_event", MEMBER, path=build_id_path("event")),
    Sample("leave_event", MEMBER, path=build_id_path("event")),
    Sample(
        "mark_attendance",
        ADMIN,
        {"updatedAt": FUTURE, "marks": [{"userId": OWNER, "attended": True}]},
        build_id_path("past_event"),
    ),
    Sample("get_participation", MEMBER, path=build_user_path("owner")),
]


@register_record
async def create_event(records):
    return (await events.create_event(records.admin))["id"]


@register_record
async def create_past_event(records):
    return (await events.create_past_event(records.admin))["id"]


@register_record
async def create_event_request(records):
    return (await events.create_event(records.owner))["id"]
