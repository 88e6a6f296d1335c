import math
import time

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter

from mandali.core.errors import RateLimitError
from mandali.core.resources import Resources


def create_limiter(resources: Resources) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        f"async+{resources.settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{resources.settings.redis_key_prefix}limits",
        connection_pool=resources.redis.connection_pool,  # type: ignore[arg-type]
    )
    return FixedWindowRateLimiter(storage)


async def enforce_rate_limit(resources: Resources, limit: RateLimitItem, *identifiers: str) -> None:
    """Count one attempt by `identifiers`, and refuse it when it exceeds `limit`."""
    limiter = create_limiter(resources)
    if not await limiter.hit(limit, *identifiers):
        window = await limiter.get_window_stats(limit, *identifiers)
        retry_after = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitError("rate_limited", f"The limit of {limit} was reached.", {"retryAfterSeconds": retry_after})


async def clear_rate_limit(resources: Resources, limit: RateLimitItem, *identifiers: str) -> None:
    await create_limiter(resources).clear(limit, *identifiers)
