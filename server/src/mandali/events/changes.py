"""The steps that every write to an event shares."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import ConflictError
from mandali.core.schemas import ApiModel, hash_request
from mandali.events.models import PRIVATE_STATUSES, Event, EventStatus
from mandali.events.queries import get_event_detail, get_readable_event
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_active_ids, list_reader_ids
from mandali.realtime.service import publish_change

MAX_APPLIED_HASH_COUNT = 50


async def lock_event(session: AsyncSession, actor: Actor, event_id: UUID) -> Event:
    await lock_organization(session, actor.org_id)
    return await get_readable_event(session, actor, event_id)


def require_status(event: Event, *statuses: EventStatus) -> None:
    if event.status not in statuses:
        message = f"Event {event.id} is {event.status}; expected {' or '.join(statuses)}."
        raise ConflictError("event_status_changed", message, {"status": event.status})


def is_applied(event: Event, request: ApiModel) -> bool:
    """Timestamps cannot detect a retry from a phone whose clock is fast: capped at server time, it would win again."""
    return hash_request(request) in event.applied_hashes


def mark_applied(event: Event, request: ApiModel) -> None:
    event.applied_hashes = [*event.applied_hashes, hash_request(request)][-MAX_APPLIED_HASH_COUNT:]


async def create_edit_conflict(session: AsyncSession, actor: Actor, event: Event, message: str) -> ConflictError:
    current = await get_event_detail(session, actor, event.id)
    return ConflictError("edit_conflict", message, {"current": current.model_dump(mode="json")})


async def publish_event_change(session: AsyncSession, event: Event) -> None:
    if event.status in PRIVATE_STATUSES:
        user_ids = await list_reader_ids(session, event.org_id, [event.created_by])
    else:
        user_ids = await list_active_ids(session, event.org_id)
    publish_change(session, event.org_id, "event", event.id, user_ids)
