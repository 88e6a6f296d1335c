"""Removes the uploads that no record references."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.core.models import Base
from mandali.core.resources import Resources
from mandali.media.models import Media
from mandali.media.storage import delete_image

# A phone may lose its connection between an upload and the write that attaches it.
GRACE_PERIOD = timedelta(days=7)
BATCH_SIZE = 200


async def delete_unreferenced_uploads(resources: Resources) -> None:
    while True:
        async with open_transaction(resources) as session:
            keys = await _delete_batch(session)
        if not keys:
            return
        # After the commit, so that a row never outlives its files.
        for key in keys:
            await asyncio.to_thread(delete_image, resources.settings, key)


async def _delete_batch(session: AsyncSession) -> list[UUID]:
    """Skip a row that an attach has locked. The DELETE checks again, to see an attach that has committed since."""
    is_unreferenced = _filter_unreferenced()
    locked_keys = await session.scalars(
        select(Media.key)
        .where(Media.created_at < get_now() - GRACE_PERIOD, is_unreferenced)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    statement = delete(Media).where(Media.key.in_(locked_keys.all()), is_unreferenced).returning(Media.key)
    return list(await session.scalars(statement))


def _filter_unreferenced() -> ColumnElement[bool]:
    """Follow every foreign key to `media`, so that a new table needs no change here."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == Media.key)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column is Media.__table__.c.key
        )
    )
