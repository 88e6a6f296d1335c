"""Registration and login. A session takes its connection at its first statement, so bcrypt runs before that."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.codes import RESEND_DELAY, consume_code, count_code_request, issue_code
from mandali.accounts.credentials import check_login_password, create_reset_token
from mandali.accounts.models import CodePurpose, User
from mandali.accounts.passwords import hash_password
from mandali.accounts.profile import to_profile
from mandali.accounts.schemas import CodeRequest, CodeSent, CodeVerification, SignedInUser
from mandali.accounts.sessions import start_session
from mandali.core.database import open_transaction
from mandali.core.errors import ConflictError
from mandali.core.resources import Resources
from mandali.core.settings import Settings


async def request_code(
    session: AsyncSession, resources: Resources, request: CodeRequest, client_address: str
) -> CodeSent:
    """Only login looks `phone` up, so no other response or duration reveals whether it is registered."""
    await count_code_request(resources, client_address)
    if request.purpose is CodePurpose.LOGIN:
        await check_login_password(resources, request.phone, request.password or "", client_address)
    await issue_code(session, resources.settings, request.phone, request.purpose)
    return CodeSent(resend_after_seconds=RESEND_DELAY.seconds)


async def verify_code(session: AsyncSession, resources: Resources, request: CodeVerification) -> SignedInUser:
    settings = resources.settings
    async with open_transaction(resources) as code_session:
        await consume_code(code_session, settings, request.phone, request.purpose, request.code)
    if request.purpose is CodePurpose.REGISTER and request.name and request.password:
        user = await create_user(session, settings, request.phone, request.name, request.password)
    else:
        user = await get_user_by_phone(session, request.phone)
    if request.purpose is CodePurpose.PASSWORD_RESET:
        token = create_reset_token(settings, user)
    else:
        token = await start_session(session, settings, user.id, request.device_id, request.app_version)
    return SignedInUser(token=token, user=to_profile(settings, user))


async def create_user(session: AsyncSession, settings: Settings, phone: str, name: str, password: str) -> User:
    statement = insert(User).values(phone=phone, name=name, password_hash=await hash_password(settings, password))
    user = await session.scalar(statement.on_conflict_do_nothing().returning(User))
    if user is None:
        raise ConflictError("phone_registered", "phone already has an account.")
    return user


async def get_user_by_phone(session: AsyncSession, phone: str) -> User:
    """Call only after a code of `phone` was verified, because the refusal reveals that it has no account."""
    user = await session.scalar(select(User).where(User.phone == phone))
    if user is None:
        raise ConflictError("phone_unregistered", "phone has no account.")
    return user
