"""Runs the development API and worker as child processes."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 180
SHUTDOWN_TIMEOUT_SECONDS = 10

Process = subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: DevSettings) -> dict[str, str]:
    """Return the variables that point a child process at the data of `settings`."""
    return {
        "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@contextmanager
def run_api(settings: DevSettings, port: int, *options: str) -> Iterator[Process]:
    arguments = ["uvicorn", "dev.api:create_dev_app", "--factory", f"--port={port}", "--log-level=warning", *options]
    with _run_module(settings, arguments) as process:
        wait_for_port(process, port)
        yield process


@contextmanager
def run_worker(settings: DevSettings, *options: str) -> Iterator[Process]:
    arguments = ["celery", "--quiet", "--app=dev.worker", "worker", "--pool=solo", "--without-mingle", *options]
    with _run_module(settings, arguments) as process:
        yield process


@contextmanager
def _run_module(settings: DevSettings, arguments: list[str]) -> Iterator[Process]:
    environment = os.environ | build_environment(settings)
    with subprocess.Popen([sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            stop_process(process)


def stop_process(process: Process) -> None:
    """Celery can lose a SIGTERM that arrives while it is starting."""
    process.terminate()
    try:
        process.wait(SHUTDOWN_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired:
        process.kill()


def wait_for_port(process: Process, port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as connection:
            if connection.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.1)
    raise SystemExit(f"The server process did not open port {port}.")
