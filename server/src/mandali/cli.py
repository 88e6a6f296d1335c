"""The operator's commands."""

import asyncio

import typer

from mandali.core.connectivity import check_database, exit_if_unreachable
from mandali.core.settings import DatabaseSettings
from mandali.ledger.commands import commands as ledger_commands
from mandali.migrations.runner import upgrade_database
from mandali.production.commands import commands as process_commands
from mandali.settings.commands import commands as plan_commands
from mandali.support.commands import commands as ticket_commands

cli = typer.Typer(help="Operate a Mandali server.", no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(process_commands)
cli.add_typer(ledger_commands, name="ledger")
cli.add_typer(plan_commands, name="plans")
cli.add_typer(ticket_commands, name="tickets")


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    database_url = DatabaseSettings().database_url
    with exit_if_unreachable():
        asyncio.run(check_database(database_url))
    upgrade_database(database_url)
