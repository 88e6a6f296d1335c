"""A token names a session row, so deleting the row revokes the token at once."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import LoginSession
from mandali.core.clock import get_now
from mandali.core.errors import UnauthorizedError
from mandali.core.settings import Settings
from mandali.realtime.service import publish_session_end

IDLE_TIMEOUT = timedelta(days=30)
LAST_USE_PRECISION = timedelta(hours=1)
ALGORITHM = "HS256"
AUDIENCE = "session"
MAX_CACHED_TOKEN_COUNT = 4096

SELECT_SESSION = select(LoginSession.user_id, LoginSession.last_used_at).where(LoginSession.id == bindparam("id"))


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def load_token_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


async def start_session(
    session: AsyncSession, settings: Settings, user_id: UUID, device_id: str, app_version: str
) -> str:
    login_session = LoginSession(user_id=user_id, device_id=device_id, app_version=app_version)
    session.add(login_session)
    await session.flush()
    claims = {"sid": str(login_session.id), "aud": AUDIENCE}
    return jwt.encode(claims, load_token_key(settings), ALGORITHM)


@lru_cache(MAX_CACHED_TOKEN_COUNT)
def _decode_session_id(secret_key: str, token: str) -> UUID:
    """A session token has no expiry claim, so its check never changes. A refusal is not cached."""
    claims = jwt.decode(token, jwt.Key.load(secret_key, ALGORITHM), [ALGORITHM], audience=AUDIENCE)
    return UUID(claims["sid"])


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Caller:
    try:
        session_id = _decode_session_id(settings.secret_key.get_secret_value(), token)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_expired", "The bearer token is missing or invalid.") from error
    now = get_now()
    row = (await session.execute(SELECT_SESSION, {"id": session_id})).first()
    if row is None or now - row.last_used_at > IDLE_TIMEOUT:
        raise UnauthorizedError("session_expired", "The session of the bearer token has ended.")
    if now - row.last_used_at > LAST_USE_PRECISION:
        await session.execute(update(LoginSession).where(LoginSession.id == session_id).values(last_used_at=now))
    return Caller(row.user_id, session_id)


async def end_session(session: AsyncSession, caller: Caller) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.id == caller.session_id))
    publish_session_end(session, caller.user_id)


async def end_user_sessions(session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None) -> None:
    statement = delete(LoginSession).where(LoginSession.user_id == user_id)
    await session.execute(statement.where(LoginSession.id != kept_session_id) if kept_session_id else statement)
    publish_session_end(session, user_id)


async def delete_idle_sessions(session: AsyncSession) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.last_used_at < get_now() - IDLE_TIMEOUT))
