import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from mandali.core.resources import Resources, open_resources
from mandali.core.settings import Settings

Result = TypeVar("Result")


def run_job(settings: Settings, job: Callable[[Resources], Awaitable[Result]]) -> Result:
    """Run `job` from synchronous code, such as a Celery task or a command, on connections of its own."""

    async def run_with_resources() -> Result:
        async with open_resources(settings) as resources:
            return await job(resources)

    return asyncio.run(run_with_resources())
