"""A database that an earlier release wrote opens whole after the migrations."""

import asyncio
from datetime import date
from pathlib import Path

import asyncpg
import pytest
from sqlalchemy import select, text

from dev.databases import open_disposable_settings
from mandali.core.database import open_transaction
from mandali.core.resources import open_resources
from mandali.ledger.invariants import list_violations
from mandali.migrations.runner import upgrade_database
from mandali.organizations.models import Organization
from mandali.reports.statements import get_balance_sheet

DUMP_PATH = Path(__file__).with_name("revision_0011.sql")


async def load_dump(database_url):
    connection = await asyncpg.connect(database_url)
    await connection.execute(DUMP_PATH.read_text(encoding="utf-8"))
    # The mail migration reads only recent tickets.
    await connection.execute("UPDATE support_tickets SET created_at = now()")
    await connection.close()


@pytest.fixture(scope="module")
def upgraded_settings():
    with open_disposable_settings("upgrade", "0011") as settings:
        with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
            runner.run(load_dump(settings.database_url))
        upgrade_database(settings.database_url)
        yield settings


@pytest.fixture
async def session(upgraded_settings):
    async with open_resources(upgraded_settings) as resources, open_transaction(resources) as upgraded_session:
        yield upgraded_session


@pytest.fixture
async def organization(session):
    return (await session.scalars(select(Organization))).one()


async def test_ledger_invariants_hold(session, organization):
    assert await list_violations(session, organization.id) == []


async def test_march_excludes_the_april_reversal(session, organization):
    liabilities = (await get_balance_sheet(session, organization, date(2026, 3, 31))).liabilities

    assert (liabilities.savings_paise, liabilities.advances_paise) == (1000_00, 600_00)


async def test_april_includes_the_reversal_and_the_withdrawal(session, organization):
    liabilities = (await get_balance_sheet(session, organization, date(2026, 4, 30))).liabilities

    assert (liabilities.savings_paise, liabilities.advances_paise) == (500_00, 0)


async def test_recent_operator_ticket_is_queued_for_mail(session):
    assert await session.scalar(text("SELECT count(*) FROM pending_mail")) == 1
