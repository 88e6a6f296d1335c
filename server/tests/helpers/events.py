from datetime import timedelta
from uuid import uuid4

from mandali.core.clock import get_now
from tests.helpers.responses import read_body


def format_time(**offset):
    """Return the instant that is `offset` from now."""
    return (get_now() + timedelta(**offset)).isoformat()


def build_period(starts_at=None, hours=2):
    starts_at = starts_at or get_now() + timedelta(days=2)
    return {"startsAt": starts_at.isoformat(), "endsAt": (starts_at + timedelta(hours=hours)).isoformat()}


def build_event(starts_at=None, hours=2, **fields):
    return {"id": str(uuid4()), "title": "Monthly meeting", **build_period(starts_at, hours), **fields}


async def create_event(user, starts_at=None, hours=2, **fields):
    return read_body(await user.post("events", build_event(starts_at, hours, **fields)))


async def create_past_event(admin, days_ago=3):
    return await create_event(admin, get_now() - timedelta(days=days_ago))


async def put_event(user, event, **fields):
    """Edit `event` as the user last saw it."""
    body = {name: event[name] for name in ("title", "startsAt", "endsAt", "status")}
    return await user.request("PUT", f"events/{event['id']}", json={**body, "updatedAt": format_time(), **fields})


async def post_action(user, event, action, **body):
    return await user.post(f"events/{event['id']}/{action}", body or None)


async def post_marks(admin, event, attended_by_user_id, updated_at=None):
    marks = [{"userId": user_id, "attended": attended} for user_id, attended in attended_by_user_id.items()]
    return await post_action(admin, event, "attendance", updatedAt=updated_at or format_time(), marks=marks)


async def read_event(user, event):
    return await user.read(f"events/{event['id']}")


async def list_event_ids(user, **params):
    return [item["id"] for item in (await user.read("events", **params))["items"]]
