from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.events.models import Event


async def load_event_titles(session: AsyncSession, org_id: UUID, event_ids: Collection[UUID]) -> dict[UUID, str]:
    """For admins only: the result includes members' requests."""
    if not event_ids:
        return {}
    rows = await session.execute(select(Event.id, Event.title).where(Event.org_id == org_id, Event.id.in_(event_ids)))
    return {row.id: row.title for row in rows}
