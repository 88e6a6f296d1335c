"""The operator's commands."""

import asyncio

import typer

from mandali.core.connectivity import UnreachableServiceError, check_database
from mandali.core.settings import DatabaseSettings
from mandali.migrations.runner import upgrade_database

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Operate a Mandali server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    database_url = DatabaseSettings().database_url
    try:
        asyncio.run(check_database(database_url))
    except UnreachableServiceError as error:
        raise SystemExit(str(error)) from error
    upgrade_database(database_url)
