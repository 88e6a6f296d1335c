"""Registration and login."""

from uuid import UUID

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.codes import RESEND_DELAY, consume_code, issue_code
from mandali.accounts.models import CodePurpose, User
from mandali.accounts.passwords import hash_password, verify_password
from mandali.accounts.schemas import CodeRequest, CodeSent, CodeVerification, Profile, SignedInUser
from mandali.accounts.sessions import start_session
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.rate_limits import clear_rate_limit, enforce_rate_limit
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.media.signed_urls import sign_image

PASSWORD_GUESS_LIMIT = RateLimitItemPerMinute(10, 15)
# High enough for 50 members on one Wi-Fi to register together, resends included.
ADDRESS_CODE_LIMIT = RateLimitItemPerHour(600)


async def request_code(
    session: AsyncSession, resources: Resources, request: CodeRequest, client_address: str
) -> CodeSent:
    await enforce_rate_limit(resources, ADDRESS_CODE_LIMIT, "code", client_address)
    if request.purpose is CodePurpose.LOGIN:
        await check_password(session, resources, request.phone, request.password or "")
    await issue_code(session, resources.settings, request.phone, request.purpose)
    return CodeSent(resend_after_seconds=RESEND_DELAY.seconds)


async def check_password(session: AsyncSession, resources: Resources, phone: str, password: str) -> None:
    await enforce_rate_limit(resources, PASSWORD_GUESS_LIMIT, "password", phone)
    password_hash = await session.scalar(select(User.password_hash).where(User.phone == phone))
    if not await verify_password(resources.settings, password, password_hash):
        raise InvalidInputError("credentials_wrong", "phone and password do not match an account.")
    await clear_rate_limit(resources, PASSWORD_GUESS_LIMIT, "password", phone)


async def verify_code(session: AsyncSession, settings: Settings, request: CodeVerification) -> SignedInUser:
    await consume_code(session, settings, request.phone, request.purpose, request.code)
    if request.purpose is CodePurpose.REGISTER:
        if request.name is None or request.password is None:
            raise InvalidInputError("invalid_input", "name and password are required when purpose is register.")
        user = await create_user(session, settings, request.phone, request.name, request.password)
    else:
        user = (await session.scalars(select(User).where(User.phone == request.phone))).one()
    token = await start_session(session, settings, user.id, request.device_id, request.app_version)
    return SignedInUser(token=token, user=to_profile(settings, user))


async def create_user(session: AsyncSession, settings: Settings, phone: str, name: str, password: str) -> User:
    if await session.scalar(select(User.id).where(User.phone == phone)):
        raise ConflictError("phone_registered", "phone already has an account.", should_commit=True)
    user = User(phone=phone, name=name, password_hash=await hash_password(settings, password))
    session.add(user)
    await session.flush()
    return user


async def get_profile(session: AsyncSession, settings: Settings, user_id: UUID) -> Profile:
    return to_profile(settings, await session.get_one(User, user_id))


def to_profile(settings: Settings, user: User) -> Profile:
    profile = Profile.model_validate(user)
    profile.photo = sign_image(settings, user.photo_key) if user.photo_key else None
    return profile
