from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import run_after_commit
from mandali.core.settings import Settings
from mandali.realtime.schemas import Change, Envelope, Resource


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}live"


def publish_change(
    session: AsyncSession, org_id: UUID, resource: Resource, record_id: UUID, user_ids: Iterable[UUID]
) -> None:
    """After the commit, notify `user_ids` that the record changed. Pass only users who may read it."""
    change = Change(org_id=org_id, resource=resource, id=record_id)
    _publish_envelope(session, Envelope(user_ids=list(set(user_ids)), change=change))


def publish_session_end(session: AsyncSession, user_id: UUID) -> None:
    """After the commit, close those sockets of `user_id` whose session has ended."""
    _publish_envelope(session, Envelope(user_ids=[user_id]))


def _publish_envelope(session: AsyncSession, envelope: Envelope) -> None:
    run_after_commit(
        session,
        lambda resources: resources.redis.publish(get_channel_name(resources.settings), envelope.model_dump_json()),
    )
