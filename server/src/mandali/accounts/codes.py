"""One-time codes and their limits."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from limits import RateLimitItemPerHour
from pydantic import JsonValue
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import CodePurpose, VerificationCode
from mandali.core.clock import get_now
from mandali.core.database import enqueue_task
from mandali.core.errors import InvalidInputError, LockedError, RateLimitError
from mandali.core.rate_limits import enforce_rate_limit
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.core.signing import sign_values

CODE_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=60)
SEND_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_WINDOW = 4
MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=10)
STATE_RETENTION = timedelta(days=1)
# High enough for 50 members on one Wi-Fi to register together, resends included.
ADDRESS_CODE_LIMIT = RateLimitItemPerHour(600)
SEND_CODE_TASK = "accounts.send_code"


async def count_code_request(resources: Resources, client_address: str) -> None:
    await enforce_rate_limit(resources, ADDRESS_CODE_LIMIT, "code", client_address)


async def issue_code(session: AsyncSession, settings: Settings, phone: str, purpose: CodePurpose) -> None:
    """Replace the code of `phone`, and send the new one after the commit."""
    now = get_now()
    await session.execute(insert(VerificationCode).values(phone=phone).on_conflict_do_nothing())
    state = await session.get_one(VerificationCode, phone, with_for_update=True)
    _check_not_locked(state)
    send_times = [time for time in state.send_times if now - time < SEND_WINDOW]
    if len(send_times) >= MAX_SENDS_PER_WINDOW:
        message = f"At most {MAX_SENDS_PER_WINDOW} codes are sent per hour."
        raise RateLimitError("resend_limit_reached", message, _describe_delay(send_times[0] + SEND_WINDOW))
    if send_times and now - send_times[-1] < RESEND_DELAY:
        message = f"The previous code was sent less than {RESEND_DELAY.seconds} seconds ago."
        raise RateLimitError("resend_too_soon", message, _describe_delay(send_times[-1] + RESEND_DELAY))

    code = f"{secrets.randbelow(1_000_000):06}"
    state.purpose = purpose
    state.code_hash = sign_values(settings, "code", phone, purpose, code)
    state.expires_at = now + CODE_LIFETIME
    state.send_times = [*send_times, now]
    enqueue_task(session, SEND_CODE_TASK, phone=phone, purpose=purpose, code=code)


async def consume_code(session: AsyncSession, settings: Settings, phone: str, purpose: CodePurpose, code: str) -> None:
    """The row lock serializes concurrent attempts, so each increments `failure_count`."""
    state = await session.get(VerificationCode, phone, with_for_update=True)
    if state:
        _check_not_locked(state)
    if not (state and state.code_hash and state.expires_at) or state.expires_at <= get_now():
        raise InvalidInputError("code_expired", "phone has no current code.")
    if not hmac.compare_digest(state.code_hash, sign_values(settings, "code", phone, purpose, code)):
        _refuse_wrong_code(state)
    state.code_hash = None
    state.failure_count = 0
    state.send_times = []


async def delete_stale_codes(session: AsyncSession) -> None:
    await session.execute(delete(VerificationCode).where(VerificationCode.expires_at < get_now() - STATE_RETENTION))


def _refuse_wrong_code(state: VerificationCode) -> None:
    state.failure_count += 1
    if state.failure_count >= MAX_FAILURE_COUNT:
        state.failure_count = 0
        state.code_hash = None
        state.locked_until = get_now() + LOCKOUT_DURATION
        _check_not_locked(state)
    details: dict[str, JsonValue] = {"attemptsLeft": MAX_FAILURE_COUNT - state.failure_count}
    raise InvalidInputError("code_wrong", "code does not match.", details, should_commit=True)


def _check_not_locked(state: VerificationCode) -> None:
    if state.locked_until and state.locked_until > get_now():
        message = f"phone is locked after {MAX_FAILURE_COUNT} wrong codes."
        raise LockedError("code_locked", message, _describe_delay(state.locked_until), should_commit=True)


def _describe_delay(end: datetime) -> dict[str, JsonValue]:
    return {"retryAfterSeconds": math.ceil((end - get_now()).total_seconds())}
