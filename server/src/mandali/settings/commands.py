from datetime import date, datetime, timedelta
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from mandali.core.clock import get_day_start, get_today
from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.jobs import run_job
from mandali.core.queries import to_substring_pattern
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.organizations.access import lock_organization
from mandali.organizations.models import Organization, Plan
from mandali.organizations.plans import get_effective_plan
from mandali.settings.plans import set_plan

commands = typer.Typer(help="List, grant and revoke plans.", no_args_is_help=True)

LATEST_EXPIRY_DATE = date(2099, 12, 31)


@commands.command("list")
def list_plans(search: Annotated[str, typer.Option(help="Part of an organization's name.")] = "") -> None:
    """Print each organization's id, plan in effect, expiry, name and branch."""

    async def list_organizations(resources: Resources) -> list[Organization]:
        matches = select(Organization).where(Organization.name.ilike(to_substring_pattern(search)))
        async with open_transaction(resources) as session:
            return list(await session.scalars(matches.order_by(Organization.name, Organization.id)))

    for organization in run_job(Settings(), list_organizations):
        _print_plan(organization)


@commands.command("grant")
def grant_plan(
    org_id: UUID,
    until: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], help="The last day, in the organization's time zone.")
    ] = None,
    no_expiry: Annotated[bool, typer.Option("--no-expiry", help="Grant a plan that never expires.")] = False,
) -> None:
    """Put an organization on the pro plan, replacing its current expiry."""
    if no_expiry == (until is not None):
        raise typer.BadParameter("Pass exactly one of --until and --no-expiry.")
    last_day = until.date() if until else None
    _print_plan(run_job(Settings(), lambda resources: _change_plan(resources, org_id, Plan.PRO, last_day)))


@commands.command("revoke")
def revoke_plan(org_id: UUID) -> None:
    """Put an organization on the free plan. Nothing is removed or locked."""
    _print_plan(run_job(Settings(), lambda resources: _change_plan(resources, org_id, Plan.FREE, None)))


async def _change_plan(resources: Resources, org_id: UUID, plan: Plan, last_day: date | None) -> Organization:
    async with open_transaction(resources) as session:
        await enter_organization_scope(session, org_id)
        if await session.get(Organization, org_id) is None:
            raise typer.BadParameter(f"Organization {org_id} was not found.")
        organization = await lock_organization(session, org_id)
        expires_at = _to_expiry(last_day, organization.time_zone) if last_day else None
        await set_plan(session, organization, None, plan, expires_at)
    return organization


def _to_expiry(last_day: date, time_zone: str) -> datetime:
    if not get_today(time_zone) <= last_day <= LATEST_EXPIRY_DATE:
        raise typer.BadParameter(f"--until {last_day} is not between today and {LATEST_EXPIRY_DATE}.")
    return get_day_start(last_day + timedelta(days=1), time_zone)


def _print_plan(organization: Organization) -> None:
    expiry = organization.plan_expires_at.isoformat(timespec="minutes") if organization.plan_expires_at else "-"
    # repr() escapes the control characters that a name could use to rewrite the operator's terminal.
    names = f"{organization.name!r}\t{organization.branch or ''!r}"
    typer.echo(f"{organization.id}\t{get_effective_plan(organization)}\t{expiry}\t{names}")
