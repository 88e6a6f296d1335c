"""An admin's status changes. Repeating one changes nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError
from mandali.events.changes import lock_event, publish_event_change, require_status
from mandali.events.limits import enforce_event_limit
from mandali.events.models import Event, EventStatus
from mandali.events.queries import get_event_detail
from mandali.events.schemas import EventDetail
from mandali.organizations.access import Actor

ACTIONS_BY_STATUS = {
    EventStatus.SCHEDULED: "event.approved",
    EventStatus.REJECTED: "event.rejected",
    EventStatus.CANCELLED: "event.cancelled",
}


async def approve_event(session: AsyncSession, actor: Actor, event_id: UUID) -> EventDetail:
    event = await lock_event(session, actor, event_id)
    if event.status is not EventStatus.SCHEDULED:
        require_status(event, EventStatus.REQUESTED)
        if event.starts_at <= get_now():
            raise ConflictError("event_start_passed", f"startsAt of event {event_id} has passed; edit it first.")
        await enforce_event_limit(session, actor.organization, event.starts_at)
        await _change_status(session, actor, event, EventStatus.SCHEDULED, None)
    return await get_event_detail(session, actor, event_id)


async def reject_event(session: AsyncSession, actor: Actor, event_id: UUID, reason: str) -> EventDetail:
    event = await lock_event(session, actor, event_id)
    if event.status is not EventStatus.REJECTED:
        require_status(event, EventStatus.REQUESTED)
        await _change_status(session, actor, event, EventStatus.REJECTED, reason)
    return await get_event_detail(session, actor, event_id)


async def cancel_event(session: AsyncSession, actor: Actor, event_id: UUID, reason: str | None) -> EventDetail:
    event = await lock_event(session, actor, event_id)
    if event.status is not EventStatus.CANCELLED:
        require_status(event, EventStatus.SCHEDULED)
        if event.ends_at <= get_now():
            raise ConflictError("event_ended", f"Event {event_id} has ended and cannot be cancelled.")
        await _change_status(session, actor, event, EventStatus.CANCELLED, reason or None)
    return await get_event_detail(session, actor, event_id)


async def _change_status(
    session: AsyncSession, actor: Actor, event: Event, status: EventStatus, reason: str | None
) -> None:
    event.status, event.decided_by, event.reason = status, actor.user_id, reason
    record_action(session, actor.org_id, actor.user_id, ACTIONS_BY_STATUS[status], event.id, reason=reason)
    await publish_event_change(session, event)
