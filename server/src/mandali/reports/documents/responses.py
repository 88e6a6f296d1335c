"""Builds a file after the request's transaction has ended, so that rendering holds no database connection."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from uuid import UUID

from fastapi import Response
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.types import Receive, Scope, Send

from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.resources import Resources

# Rendering holds the GIL: more threads would not be faster, and would slow every other request of the process.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="render")


class DeferredFileResponse(Response):
    """`filename` must not contain users' text."""

    def __init__(self, build_content: Callable[[], Awaitable[bytes]], media_type: str, filename: str) -> None:
        headers = {"Content-Disposition": f'attachment; filename="{filename}"', "Cache-Control": "no-store"}
        super().__init__(headers=headers, media_type=media_type)
        self._build_content = build_content

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        self.body = await self._build_content()
        self.headers["Content-Length"] = str(len(self.body))
        await super().__call__(scope, receive, send)


@asynccontextmanager
async def open_snapshot(resources: Resources, org_id: UUID) -> AsyncIterator[AsyncSession]:
    """Every query sees the same rows, so a document's parts agree even if a payment is verified meanwhile."""
    async with open_transaction(resources) as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        await enter_organization_scope(session, org_id)
        yield session


async def run_renderer(render_file: Callable[[], bytes]) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, render_file)
