"""Development commands: `python -m dev --help`."""

import json
import signal
import sys
import time
from contextlib import suppress

import typer
from alembic import command

from dev.databases import open_disposable_settings, prepare_database
from dev.gateways import create_dev_gateways
from dev.processes import SERVER_DIRECTORY, Process, run_api, run_worker
from dev.seed.accounts import load_test_accounts
from dev.seed.main import seed_once
from dev.settings import DATA_DIRECTORY, DevSettings
from mandali.app import create_app
from mandali.migrations.runner import create_config

cli = typer.Typer(pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_development() -> None:
    """Create, migrate and seed the development database."""
    settings = DevSettings()
    prepare_database(settings)
    seed_once(settings)


@cli.command("serve")
def serve_development() -> None:
    """Run the API and the worker with beat on the development database."""
    settings = DevSettings()
    DATA_DIRECTORY.mkdir(exist_ok=True)
    with (
        run_worker(settings, "--beat", f"--schedule={DATA_DIRECTORY / 'beat-schedule'}") as worker,
        run_api(settings, settings.api_port, "--reload", "--reload-dir=src", "--reload-dir=dev") as api,
    ):
        print(f"API: http://localhost:{settings.api_port} (codes arrive at /dev/sms)")
        for account in load_test_accounts():
            print(f"Test login: {account.phone}  {account.password}  {account.name}, {account.description}")
        sys.stdout.flush()
        _wait_for_exit(api, worker)


@cli.command("serve-disposable")
def serve_disposable(port: int, seed: bool = False) -> None:
    """Run the API and the worker on a database that is dropped on exit."""
    with open_disposable_settings("e2e") as settings:
        if seed:
            seed_once(settings)
        with run_worker(settings) as worker, run_api(settings, port) as api:
            _wait_for_exit(api, worker)


@cli.command("openapi")
def write_openapi() -> None:
    """Write openapi.json."""
    settings = DevSettings()
    document = create_app(settings, create_dev_gateways(settings)).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


@cli.command("check-migrations")
def check_migrations() -> None:
    """Migrate an empty database and run `alembic check` on it."""
    with open_disposable_settings("check") as settings:
        command.check(create_config(settings.database_url))


@cli.command("revision")
def generate_revision(revision_id: str, message: str) -> None:
    """Draft a migration from the difference between the models and the existing migrations."""
    with open_disposable_settings("revision") as settings:
        command.revision(create_config(settings.database_url), message, autogenerate=True, rev_id=revision_id)


def _wait_for_exit(*processes: Process) -> None:
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        while all(process.poll() is None for process in processes):
            time.sleep(0.5)
        raise SystemExit("The API or the worker exited.")


cli()
