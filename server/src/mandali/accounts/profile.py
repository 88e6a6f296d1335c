from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.accounts.schemas import Profile, ProfileEdit
from mandali.core.conflicts import resolve_edit_time
from mandali.core.errors import ConflictError, UnauthorizedError
from mandali.core.settings import Settings
from mandali.media.service import get_own_upload
from mandali.media.signed_urls import sign_image


async def get_profile(session: AsyncSession, settings: Settings, user_id: UUID) -> Profile:
    return to_profile(settings, await session.get_one(User, user_id))


async def edit_profile(session: AsyncSession, settings: Settings, user_id: UUID, request: ProfileEdit) -> Profile:
    """Idempotent: an edit whose values are already stored changes nothing."""
    user = await lock_user(session, user_id)
    if user.deleted_at:
        raise UnauthorizedError("session_expired", f"User {user_id} was deleted during the request.")
    name = request.name or user.name
    photo_key = request.photo_key if "photo_key" in request.model_fields_set else user.photo_key
    if (name, photo_key) == (user.name, user.photo_key):
        return to_profile(settings, user)

    edit_time = resolve_edit_time(request.updated_at, user.updated_at)
    if edit_time is None:
        current = to_profile(settings, user).model_dump(mode="json")
        raise ConflictError("edit_conflict", "The profile was edited after updatedAt.", {"current": current})
    if photo_key:
        await get_own_upload(session, user_id, None, photo_key)
    user.name, user.photo_key, user.updated_at = name, photo_key, edit_time
    return to_profile(settings, user)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


def to_profile(settings: Settings, user: User) -> Profile:
    profile = Profile.model_validate(user)
    profile.photo = sign_image(settings, user.photo_key)
    return profile
