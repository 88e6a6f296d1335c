import asyncio
from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse
from limits import RateLimitItemPerHour
from redis import RedisError

from mandali.accounts.dependencies import SignedIn
from mandali.core.dependencies import AppResources, AppSettings, Session
from mandali.core.errors import NotFoundError
from mandali.core.rate_limits import enforce_rate_limit
from mandali.media import service
from mandali.media.images import MAX_IMAGE_BYTES
from mandali.media.schemas import UploadedImage
from mandali.media.signed_urls import WINDOW_SECONDS, check_signature
from mandali.media.storage import Variant, get_image_path
from mandali.organizations.access import authorize_member

UPLOAD_LIMIT = RateLimitItemPerHour(120)
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UNIX_SECONDS = 2**32 - 1
# The other uploads wait in their temporary files, not in memory.
UPLOAD_SEMAPHORE = asyncio.Semaphore(2)

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201, max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_media(
    session: Session,
    resources: AppResources,
    caller: SignedIn,
    file: UploadFile,
    org_id: Annotated[UUID | None, Query(alias="orgId")] = None,
) -> UploadedImage:
    if org_id:
        await authorize_member(session, org_id, caller.user_id)
    # Returns the connection to the pool: decoding an image can take seconds.
    await session.commit()
    # A payment's proof must not depend on Redis. The limits on login attempts fail closed.
    with suppress(RedisError):
        await enforce_rate_limit(resources, UPLOAD_LIMIT, "upload", str(caller.user_id))
    async with UPLOAD_SEMAPHORE:
        key = await service.store_image(resources, caller.user_id, org_id, await file.read())
    return UploadedImage(image_key=key)


@router.get("/{key}/{variant}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}})
async def download_media(
    settings: AppSettings,
    key: UUID,
    variant: Variant,
    expires: Annotated[int, Query(ge=0, le=MAX_UNIX_SECONDS)],
    signature: Annotated[str, Query(max_length=64)],
) -> FileResponse:
    check_signature(settings, key, expires, signature)
    path = get_image_path(settings, key, variant)
    if not path.is_file():
        raise NotFoundError("Image", key)
    return FileResponse(path, headers={"Cache-Control": f"private, max-age={WINDOW_SECONDS}"})
