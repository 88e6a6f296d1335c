"""Creating and editing events. Both may have waited in a phone's Outbox, and may arrive more than once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.conflicts import resolve_edit_time
from mandali.core.errors import InvalidInputError
from mandali.core.idempotency import check_same_request
from mandali.core.schemas import hash_request
from mandali.events.changes import (
    create_edit_conflict,
    is_applied,
    lock_event,
    mark_applied,
    publish_event_change,
    require_status,
)
from mandali.events.limits import enforce_event_limit, get_local_month
from mandali.events.models import Event, EventStatus
from mandali.events.queries import get_event_detail
from mandali.events.schemas import EventContent, EventCreate, EventDetail, EventEdit
from mandali.organizations.access import Actor, lock_organization, require_admin


async def create_event(session: AsyncSession, actor: Actor, request: EventCreate) -> EventDetail:
    """Idempotent: the same creator repeating the same request gets the stored event."""
    await lock_organization(session, actor.org_id)
    event = await session.get(Event, (actor.org_id, request.id))
    if event is None:
        await _insert_event(session, actor, request)
    else:
        check_same_request(request.id, event, actor.user_id, hash_request(request))
    return await get_event_detail(session, actor, request.id)


async def edit_event(session: AsyncSession, actor: Actor, event_id: UUID, request: EventEdit) -> EventDetail:
    """An admin edits any request or scheduled event; a member edits their own request."""
    event = await lock_event(session, actor, event_id)
    if event.created_by != actor.user_id:
        require_admin(actor)
    if not is_applied(event, request):
        await _apply_edit(session, actor, event, request)
    return await get_event_detail(session, actor, event_id)


async def _insert_event(session: AsyncSession, actor: Actor, request: EventCreate) -> None:
    if actor.is_admin:
        await enforce_event_limit(session, actor.organization, request.starts_at)
    else:
        _require_future_start(request.starts_at)
    event = Event(
        org_id=actor.org_id,
        id=request.id,
        request_hash=hash_request(request),
        status=EventStatus.SCHEDULED if actor.is_admin else EventStatus.REQUESTED,
        created_by=actor.user_id,
    )
    _copy_content(event, request)
    session.add(event)
    action = "event.created" if actor.is_admin else "event.requested"
    record_action(session, actor.org_id, actor.user_id, action, event.id)
    await publish_event_change(session, event)


async def _apply_edit(session: AsyncSession, actor: Actor, event: Event, request: EventEdit) -> None:
    edit_time = await _resolve_conflicts(session, actor, event, request)
    require_status(event, EventStatus.REQUESTED, EventStatus.SCHEDULED)
    if event.status is EventStatus.REQUESTED:
        _require_future_start(request.starts_at)
    else:
        require_admin(actor)
        organization = actor.organization
        if get_local_month(organization, request.starts_at) != get_local_month(organization, event.starts_at):
            await enforce_event_limit(session, organization, request.starts_at)
    _copy_content(event, request)
    event.edited_at = edit_time
    mark_applied(event, request)
    record_action(session, actor.org_id, actor.user_id, "event.edited", event.id)
    await publish_event_change(session, event)


async def _resolve_conflicts(session: AsyncSession, actor: Actor, event: Event, request: EventEdit) -> datetime:
    """Return the time of the edit if it wins."""
    seen_status = EventStatus.SCHEDULED if request.status is EventStatus.COMPLETED else request.status
    if event.decided_by and event.status is not seen_status:
        message = f"An admin changed the status of event {event.id} from {request.status} to {event.status}."
        raise await create_edit_conflict(session, actor, event, message)
    edit_time = resolve_edit_time(request.updated_at, event.edited_at)
    if edit_time is None:
        raise await create_edit_conflict(session, actor, event, f"Event {event.id} has an edit newer than updatedAt.")
    return edit_time


def _require_future_start(starts_at: datetime) -> None:
    if starts_at <= get_now():
        raise InvalidInputError("event_start_passed", "startsAt of an event request must be in the future.")


def _copy_content(event: Event, content: EventContent) -> None:
    event.title = content.title
    event.description = content.description or None
    event.place = content.place or None
    event.starts_at = content.starts_at
    event.ends_at = content.ends_at
