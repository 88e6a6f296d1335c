import logging
from collections.abc import Awaitable, Callable

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.resources import Resources
from mandali.organizations.access import lock_organization
from mandali.organizations.models import Organization

logger = logging.getLogger(__name__)


async def run_per_organization(
    resources: Resources, select_org_ids: Executable, job: Callable[[AsyncSession, Organization], Awaitable[None]]
) -> None:
    """Each organization has its own locked transaction, so a failure delays only that one, until the next run."""
    async with open_transaction(resources) as session:
        org_ids = list(await session.scalars(select_org_ids))
    for org_id in org_ids:
        try:
            async with open_transaction(resources) as session:
                await enter_organization_scope(session, org_id)
                await job(session, await lock_organization(session, org_id))
        except Exception:
            logger.exception("Job %s.%s failed for organization %s.", job.__module__, job.__name__, org_id)
