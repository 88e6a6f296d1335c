"""An import's transaction is invisible until it commits, so its progress is in Redis. Losing it fails no import."""

from contextlib import suppress
from uuid import UUID

from redis import RedisError

from mandali.core.resources import Resources
from mandali.imports.members.schemas import ImportProgress

EXPIRY_SECONDS = 60


async def store_progress(resources: Resources, org_id: UUID, progress: ImportProgress) -> None:
    with suppress(RedisError):
        await resources.redis.set(_get_key(resources, org_id), progress.model_dump_json(), ex=EXPIRY_SECONDS)


async def get_progress(resources: Resources, org_id: UUID) -> ImportProgress:
    return ImportProgress.model_validate_json(await resources.redis.get(_get_key(resources, org_id)) or "{}")


def _get_key(resources: Resources, org_id: UUID) -> str:
    # The organization lock allows one import at a time.
    return f"{resources.settings.redis_key_prefix}member-import:{org_id}"
