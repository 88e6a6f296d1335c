"""Checks, changes and resets passwords.

Each function opens short transactions of its own, so that no pooled connection or row lock waits for bcrypt.
"""

from datetime import timedelta
from uuid import UUID

import jwt
from limits import RateLimitItemPerMinute
from sqlalchemy import select, update

from mandali.accounts.models import User
from mandali.accounts.passwords import hash_password, verify_password
from mandali.accounts.schemas import PasswordUpdate
from mandali.accounts.sessions import ALGORITHM, authenticate_token, end_user_sessions, load_token_key
from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.core.errors import DomainError, InvalidInputError, UnauthorizedError
from mandali.core.rate_limits import clear_rate_limit, enforce_rate_limit
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.core.signing import sign_values

ACCOUNT_ATTEMPT_LIMIT = RateLimitItemPerMinute(10, 15)
# Four attempts each for 50 members on one Wi-Fi.
ADDRESS_ATTEMPT_LIMIT = RateLimitItemPerMinute(200, 15)
RESET_TOKEN_LIFETIME = timedelta(minutes=15)
RESET_AUDIENCE = "password_reset"


async def check_login_password(resources: Resources, phone: str, password: str, client_address: str) -> None:
    async with open_transaction(resources) as session:
        password_hash = await session.scalar(select(User.password_hash).where(User.phone == phone))
    if not await _verify_attempt(resources, phone, password, password_hash, client_address):
        raise InvalidInputError("credentials_wrong", "phone and password do not match an account.")


def create_reset_token(settings: Settings, user: User) -> str:
    """The token is bound to the current password hash, so it works once: every new hash has a new salt."""
    claims = {
        "sub": str(user.id),
        "aud": RESET_AUDIENCE,
        "exp": get_now() + RESET_TOKEN_LIFETIME,
        "fingerprint": _sign_password_hash(settings, user),
    }
    return jwt.encode(claims, load_token_key(settings), ALGORITHM)


async def update_password(resources: Resources, token: str, request: PasswordUpdate, client_address: str) -> None:
    if request.current_password is None:
        await _reset_password(resources, token, request.new_password)
    else:
        await _change_password(resources, token, request.current_password, request.new_password, client_address)


async def _reset_password(resources: Resources, token: str, new_password: str) -> None:
    settings = resources.settings
    refusal = UnauthorizedError("reset_token_invalid", "The bearer token is not an unused, unexpired reset token.")
    try:
        claims = jwt.decode(token, load_token_key(settings), [ALGORITHM], audience=RESET_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise refusal from error
    async with open_transaction(resources) as session:
        user = await session.get_one(User, UUID(claims["sub"]))
    if claims["fingerprint"] != _sign_password_hash(settings, user):
        raise refusal
    await _replace_password(resources, user, new_password, refusal)
    await clear_rate_limit(resources, ACCOUNT_ATTEMPT_LIMIT, "password", str(user.phone))


async def _change_password(
    resources: Resources, token: str, current_password: str, new_password: str, client_address: str
) -> None:
    async with open_transaction(resources) as session:
        caller = await authenticate_token(session, resources.settings, token)
        user = await session.get_one(User, caller.user_id)
    refusal = InvalidInputError("password_wrong", "currentPassword does not match.")
    if not await _verify_attempt(resources, str(user.phone), current_password, user.password_hash, client_address):
        raise refusal
    await _replace_password(resources, user, new_password, refusal, caller.session_id)


async def _replace_password(
    resources: Resources, user: User, new_password: str, refusal: DomainError, kept_session_id: UUID | None = None
) -> None:
    """Raise `refusal` if the password has changed since `user` was read."""
    password_hash = await hash_password(resources.settings, new_password)
    async with open_transaction(resources) as session:
        is_unchanged = User.id == user.id, User.password_hash == user.password_hash
        statement = update(User).where(*is_unchanged).values(password_hash=password_hash).returning(User.id)
        if await session.scalar(statement) is None:
            raise refusal
        await end_user_sessions(session, user.id, kept_session_id)


async def _verify_attempt(
    resources: Resources, phone: str, password: str, password_hash: str | None, client_address: str
) -> bool:
    await enforce_rate_limit(resources, ADDRESS_ATTEMPT_LIMIT, "password-address", client_address)
    await enforce_rate_limit(resources, ACCOUNT_ATTEMPT_LIMIT, "password", phone)
    is_correct = await verify_password(resources.settings, password, password_hash)
    if is_correct:
        await clear_rate_limit(resources, ACCOUNT_ATTEMPT_LIMIT, "password", phone)
    return is_correct


def _sign_password_hash(settings: Settings, user: User) -> str:
    return sign_values(settings, RESET_AUDIENCE, user.password_hash)
