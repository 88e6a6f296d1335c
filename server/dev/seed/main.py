from datetime import timedelta

from sqlalchemy import exists, select

from dev.seed.cashbook import seed_cashbook
from dev.seed.chits import seed_chits
from dev.seed.clock import travel_to
from dev.seed.events import seed_jyoti_events, seed_sahyadri_events
from dev.seed.groups import APPLICANT_NAMES, JYOTI_NAMES, SAHYADRI_NAMES, apply_to_group, create_group, create_users
from dev.seed.ledger import seed_jyoti_ledger, seed_monthly_savings
from dev.seed.loans import seed_loans
from dev.seed.members import seed_members
from dev.seed.schedules import seed_schedules
from dev.seed.support import seed_support
from mandali.accounts.models import User
from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.core.jobs import run_job
from mandali.core.resources import Resources
from mandali.core.settings import Settings


def seed_once(settings: Settings) -> None:
    """Fill a database that has no user yet."""
    run_job(settings, _seed_database)


async def _seed_database(resources: Resources) -> None:
    async with open_transaction(resources) as session:
        if await session.scalar(select(exists(User))):
            return
    print("Seeding the sample groups...", flush=True)
    with travel_to(get_now() - timedelta(days=200)):
        user_ids = await create_users(resources)
        jyoti = await create_group(
            resources, "Jyoti Self-Help Group", "Nashik", {name: user_ids[name] for name in JYOTI_NAMES}
        )
        sahyadri = await create_group(
            resources, "Sahyadri Chit Fund", "Pune", {name: user_ids[name] for name in SAHYADRI_NAMES}
        )
    for name in APPLICANT_NAMES:
        await apply_to_group(jyoti, user_ids[name])

    await seed_jyoti_ledger(jyoti)
    await seed_monthly_savings(sahyadri, 5000_00, {"Asha Jadhav": 1, "Imran Pathan": 1})
    await seed_jyoti_events(jyoti)
    await seed_sahyadri_events(sahyadri)
    await seed_support(jyoti)
    await seed_members(jyoti, sahyadri)
    await seed_cashbook(jyoti)
    await seed_schedules(jyoti, sahyadri)
    await seed_loans(jyoti, sahyadri)
    await seed_chits(sahyadri)
