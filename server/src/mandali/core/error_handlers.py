"""Gives every refusal and failure the body `{code, message, details}`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from pydantic import JsonValue
from starlette.exceptions import HTTPException

from mandali.core.errors import DomainError, InvalidInputError, TooLargeError
from mandali.core.outages import OUTAGE_ERROR_TYPES, is_outage
from mandali.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, JsonValue]


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message, details={}).model_dump(), status_code, headers)


def build_domain_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    retry_after = error.details.get("retryAfterSeconds")
    headers = {"Retry-After": str(retry_after)} if retry_after else None
    return JSONResponse(body.model_dump(), error.status_code, headers)


def build_body_limit_response() -> JSONResponse:
    return build_domain_error_response(TooLargeError("body_too_large", "The body exceeds the route's size limit."))


async def handle_outage(connection: HTTPConnection, error: Exception) -> JSONResponse:
    if connection.scope["type"] != "http" or not is_outage(error):
        raise error
    logger.error("PostgreSQL, Redis or the media directory is unavailable.", exc_info=error)
    return build_error_response(503, "server", "A service is unavailable. Repeat the request.")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return build_domain_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, item["loc"][1:] or item["loc"])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        return build_domain_error_response(InvalidInputError("invalid_input", message, {"fields": fields}))

    @app.exception_handler(413)
    async def handle_body_limit(_request: Request, _error: HTTPException) -> JSONResponse:
        return build_body_limit_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, "http_error", error.detail, error.headers)

    # Starlette raises the exception again after this response, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_defect(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, "server", "The request raised an unhandled exception.")

    for error_type in OUTAGE_ERROR_TYPES:
        app.add_exception_handler(error_type, handle_outage)
