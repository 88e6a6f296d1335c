"""One JSON object per line on standard error, without personal data."""

import json
import logging
import time
import traceback
from collections.abc import Mapping
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Attributes of an exception that name a cause without quoting a value.
SAFE_ERROR_ATTRIBUTES = ("sqlstate", "table_name", "constraint_name", "errno")

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)
request_logger = logging.getLogger("mandali.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": _format_error_message(record) if error else record.getMessage(),
            "requestId": request_id.get(),
            "errors": _describe_error_chain(error),
            **getattr(record, "fields", {}),
        }
        return json.dumps({name: value for name, value in entry.items() if value not in (None, [])})


def _format_error_message(record: logging.LogRecord) -> str:
    """Celery quotes the exception in the argument `exc`, and asyncio after the first line."""
    if isinstance(record.args, Mapping) and "exc" in record.args:
        return str(record.msg) % {**record.args, "exc": "see errors"}
    return record.getMessage().partition("\n")[0]


def _describe_error_chain(error: BaseException | None) -> list[dict[str, object]]:
    """Omit each exception's message, in which PostgreSQL and pydantic quote the offending row or input."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(item).__module__}.{type(item).__qualname__}",
            **{
                name: value
                for name in SAFE_ERROR_ATTRIBUTES
                if isinstance(value := getattr(item, name, None), str | int)
            },
            "frames": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(item.__traceback__)
            ],
        }
        for item in chain
    ]


def omit_socket_handshake(record: logging.LogRecord) -> bool:
    """uvicorn logs the client address and the query string of each WebSocket handshake."""
    return '"WebSocket ' not in str(record.msg)


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "loggers": {"uvicorn.error": {"filters": [omit_socket_handshake]}},
    "root": {"handlers": ["stderr"], "level": "INFO"},
}


class RequestLogMiddleware:
    """Gives each request an id, and logs its route's name, since a URL may hold a signature or a member's name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # uvicorn runs each request in a context of its own, and logs an unhandled exception in that context.
        identifier = uuid4().hex
        request_id.set(identifier)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time, status_code = time.perf_counter(), None

        async def send_with_header(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", identifier.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_header)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "name", None),
                "status": status_code,
                "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
            }
            request_logger.info("Request finished.", extra={"fields": fields})
