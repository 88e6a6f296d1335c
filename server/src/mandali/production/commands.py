"""The long-running processes. Each checks its settings and services first, and exits with one line if one is wrong."""

import asyncio
import logging.config
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from celery.signals import setup_logging

from mandali.core.connectivity import check_database, check_redis, exit_if_unreachable
from mandali.production.gateways import create_production_gateways
from mandali.production.logs import LOGGING_CONFIG
from mandali.production.settings import ProductionSettings
from mandali.worker import create_worker

# A client sends one message, which holds its token.
MAX_SOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual 60 seconds, so that the proxy never reuses a connection that is closing.
KEEP_ALIVE_SECONDS = 75
# uvicorn kills a process that does not answer in time, even while it is still importing modules.
PROCESS_PING_TIMEOUT_SECONDS = 60
SHUTDOWN_TIMEOUT_SECONDS = 20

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
        log_config=LOGGING_CONFIG,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=PROCESS_PING_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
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
    setup_logging.connect(lambda **_arguments: logging.config.dictConfig(LOGGING_CONFIG), weak=False)
    create_worker(settings, create_production_gateways(settings)).start(["--quiet", *arguments])


def _load_checked_settings() -> ProductionSettings:
    settings = ProductionSettings()
    with exit_if_unreachable():
        asyncio.run(check_database(settings.database_url))
        asyncio.run(check_redis(settings.redis_url))
    return settings
