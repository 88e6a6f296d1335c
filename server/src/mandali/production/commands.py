"""The long-running processes. Each checks its settings and services first, and exits with one line if one is wrong."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from mandali.core.connectivity import check_database, check_redis, exit_if_unreachable
from mandali.production.gateways import create_production_gateways
from mandali.production.settings import ProductionSettings
from mandali.worker import create_worker

# A client sends one message, which holds its token.
MAX_SOCKET_MESSAGE_BYTES = 4096

commands = typer.Typer()


@commands.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Run the API."""
    _load_checked_settings()
    uvicorn.run(
        "mandali.production.api:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
    )


@commands.command("worker")
def run_worker(concurrency: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 2) -> None:
    """Run the Celery worker, which sends SMS and mail and runs the periodic jobs."""
    _start_celery("worker", f"--concurrency={concurrency}", "--without-mingle")


@commands.command("beat")
def run_beat(schedule_file: Path = Path("celerybeat-schedule")) -> None:
    """Run the scheduler of the periodic jobs. Run exactly one."""
    _start_celery("beat", f"--schedule={schedule_file}")


def _start_celery(*arguments: str) -> None:
    settings = _load_checked_settings()
    create_worker(settings, create_production_gateways(settings)).start([*arguments, "--loglevel=INFO"])


def _load_checked_settings() -> ProductionSettings:
    settings = ProductionSettings()
    with exit_if_unreachable():
        asyncio.run(check_database(settings.database_url))
        asyncio.run(check_redis(settings.redis_url))
    return settings
