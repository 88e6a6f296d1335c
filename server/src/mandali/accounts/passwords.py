"""bcrypt_sha256 hashes the whole password; plain bcrypt takes 72 bytes, which is 24 Devanagari letters."""

import asyncio
from functools import cache

from passlib.context import CryptContext

from mandali.core.settings import Settings


@cache
def _get_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


async def hash_password(settings: Settings, password: str) -> str:
    return str(await asyncio.to_thread(_get_context(settings.password_hash_rounds).hash, password))


async def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Without `password_hash`, passlib verifies a dummy hash, so the duration does not reveal who is registered."""
    return bool(await asyncio.to_thread(_get_context(settings.password_hash_rounds).verify, password, password_hash))
