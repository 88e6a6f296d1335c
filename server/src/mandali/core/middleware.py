from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mandali.core.error_handlers import build_body_limit_response


class BodyLimitMiddleware:
    """Starlette's limit. Its plain-text 413 for an excessive Content-Length bypasses the exception handlers."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_json_refusal(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and Headers(scope=message)["Content-Type"] != "application/json":
                is_replaced = True
                await build_body_limit_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_json_refusal)


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP disk cache, which logout does not clear."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_header)
