"""Tells a failure of PostgreSQL, Redis or the media volume from a defect."""

from asyncpg import PostgresError
from redis import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# Connection exception, insufficient resources, operator intervention and system error.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57", "58")
OUTAGE_ERROR_TYPES = (OSError, RedisError, PoolTimeoutError, DBAPIError, PostgresError)


def is_outage(error: BaseException) -> bool:
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or _has_outage_sqlstate(error.orig)
    if isinstance(error, PostgresError):
        return _has_outage_sqlstate(error)
    return isinstance(error, OUTAGE_ERROR_TYPES)


def _has_outage_sqlstate(error: BaseException | None) -> bool:
    return str(getattr(error, "sqlstate", "")).startswith(OUTAGE_SQLSTATE_CLASSES)
