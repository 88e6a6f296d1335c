import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.errors import InvalidInputError
from mandali.core.resources import Resources
from mandali.media.images import process_image
from mandali.media.models import Media
from mandali.media.storage import write_image

# One thread, because a decode takes up to 60 MB, and the allocator keeps freed memory per thread.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)


async def store_image(resources: Resources, user_id: UUID, org_id: UUID | None, content: bytes) -> UUID:
    """Commit the row before writing the files, so that the cleanup job finds every file, whichever step fails.

    Nobody can attach the row until this returns its key. No connection is held during the image work.
    """
    key = uuid4()
    image = await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, process_image, content)
    async with open_transaction(resources) as session:
        if org_id:
            await enter_organization_scope(session, org_id)
        session.add(Media(key=key, org_id=org_id, uploaded_by=user_id, content_hash=image.content_hash))
    await asyncio.to_thread(write_image, resources.settings, key, image)
    return key


async def get_own_upload(session: AsyncSession, user_id: UUID, org_id: UUID | None, key: UUID) -> Media:
    """Only its uploader can attach an image, and only in the organization that it was uploaded for.

    The row lock keeps the cleanup job from deleting the upload before the caller commits.
    """
    media = await session.scalar(
        select(Media)
        .where(Media.key == key, Media.uploaded_by == user_id, Media.org_id == org_id)
        .with_for_update(read=True, key_share=True)
    )
    if media is None:
        raise InvalidInputError("image_key_unknown", f"imageKey {key} is not an upload of the caller.")
    return media
