"""Gives every refusal the body `{code, message, details}`."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import JsonValue
from starlette.exceptions import HTTPException

from mandali.core.errors import DomainError, InvalidInputError
from mandali.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, JsonValue]


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message, details=error.details)
        retry_after = error.details.get("retryAfterSeconds")
        headers = {"Retry-After": str(retry_after)} if retry_after else None
        return JSONResponse(body.model_dump(), error.status_code, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, item["loc"][1:] or item["loc"])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        return await handle_domain_error(request, InvalidInputError("invalid_input", message, {"fields": fields}))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code="http_error", message=error.detail, details={})
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
