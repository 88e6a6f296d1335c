from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.jobs import run_job
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.ledger.invariants import Violation, list_violations
from mandali.organizations.models import Organization

commands = typer.Typer(help="Check the ledger.", no_args_is_help=True)


@commands.command("check")
def check_ledger(org_id: Annotated[UUID | None, typer.Option(help="Check only this organization.")] = None) -> None:
    """Recompute the ledger's invariants. Print each violation, and exit with 1 if there is any."""
    violations_by_org_id = run_job(Settings(), lambda resources: _check_organizations(resources, org_id))
    for checked_id, violations in violations_by_org_id.items():
        for violation in violations:
            typer.echo(f"{checked_id}\t{violation.record_id}\t{violation.rule}")
    violation_count = sum(map(len, violations_by_org_id.values()))
    typer.echo(f"Organizations checked: {len(violations_by_org_id)}. Violations: {violation_count}.")
    if violation_count:
        raise typer.Exit(1)


async def _check_organizations(resources: Resources, org_id: UUID | None) -> dict[UUID, list[Violation]]:
    statement = select(Organization.id).where(Organization.id == org_id) if org_id else select(Organization.id)
    async with open_transaction(resources) as session:
        org_ids = list(await session.scalars(statement))
    if org_id and not org_ids:
        raise typer.BadParameter(f"Organization {org_id} was not found.")
    return {checked_id: await _check_organization(resources, checked_id) for checked_id in org_ids}


async def _check_organization(resources: Resources, org_id: UUID) -> list[Violation]:
    async with open_transaction(resources) as session:
        # One snapshot, so that a write during the check neither waits nor shows as a violation.
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        await enter_organization_scope(session, org_id)
        return await list_violations(session, org_id)
