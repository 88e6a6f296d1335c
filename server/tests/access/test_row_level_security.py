"""Statements without any filter, under the tenant role, against every table."""

from contextlib import asynccontextmanager
from uuid import UUID

import pytest
from sqlalchemy import func, insert, select, text, update
from sqlalchemy.exc import DBAPIError

from mandali.core.database import TENANT_ROLE, enter_organization_scope, open_transaction
from mandali.core.models import Base
from tests.access.records import create_records
from tests.helpers import events, ledger, matching
from tests.helpers.member_import import import_register
from tests.helpers.responses import read_body
from tests.helpers.support import build_reply, create_ticket

TABLES = Base.metadata.tables
PRIVILEGED_TABLE_NAMES = ["users", "sessions", "verification_codes", "pending_mail"]
ORGANIZATION_TABLE_NAMES = sorted(set(TABLES) - set(PRIVILEGED_TABLE_NAMES))


async def fill_tables(group):
    records = await create_records(
        group, ["cash_entry", "chit_auction", "loan_prepayment", "payment", "saver", "schedule"]
    )
    ticket_id, due_id, event_id = [await records.get_value(kind) for kind in ("ticket", "due", "event")]
    read_body(await group.admin.post(f"tickets/{ticket_id}/replies", build_reply()))
    read_body(await ledger.post_waiver(group.admin, {"id": due_id}))
    read_body(await events.post_action(group.member, {"id": event_id}, "join"))
    read_body(await matching.post_recording(group.admin, group.member, [matching.build_credit()]))
    await import_register(group.admin, "Name\nImported Member")
    return UUID(group.admin.org_id)


@pytest.fixture(scope="module")
async def org_id(group):
    return await fill_tables(group)


@pytest.fixture(scope="module")
async def other_org_id(other_group):
    return await fill_tables(other_group)


@asynccontextmanager
async def open_scope(resources, org_id):
    async with open_transaction(resources) as session:
        await enter_organization_scope(session, org_id)
        yield session
        await session.rollback()


async def read_rows(resources, table, org_id):
    """Read as the owner of the tables, to whom row-level security does not apply."""
    tickets = TABLES["support_tickets"]
    if table.name == "support_replies":
        statement = select(table).join(tickets).where(tickets.c.org_id == org_id)
    else:
        statement = select(table).where(table.c["id" if table.name == "organizations" else "org_id"] == org_id)
    async with open_transaction(resources) as session:
        rows = (await session.execute(statement)).all()
    assert rows, f"fill_tables creates no row in {table.name}."
    return rows


@pytest.mark.parametrize("table_name", ORGANIZATION_TABLE_NAMES)
async def test_unfiltered_read_returns_only_own_rows(resources, org_id, other_org_id, table_name):
    table = TABLES[table_name]
    expected_rows = await read_rows(resources, table, org_id)

    async with open_scope(resources, org_id) as session:
        rows = (await session.execute(select(table))).all()

    assert sorted(map(repr, rows)) == sorted(map(repr, expected_rows))


@pytest.mark.parametrize("table_name", ORGANIZATION_TABLE_NAMES)
async def test_row_of_another_organization_cannot_be_inserted(resources, org_id, other_org_id, table_name):
    table = TABLES[table_name]
    row = (await read_rows(resources, table, other_org_id))[0]

    with pytest.raises(DBAPIError, match=r"row-level security|permission denied"):
        async with open_scope(resources, org_id) as session:
            await session.execute(insert(table).values(row._asdict()))


@pytest.mark.parametrize("table_name", ORGANIZATION_TABLE_NAMES)
async def test_tenant_role_without_a_scope_reads_nothing(resources, org_id, table_name):
    async with open_transaction(resources) as session:
        await session.execute(text(f"SET LOCAL ROLE {TENANT_ROLE}"))

        assert await session.scalar(select(func.count()).select_from(TABLES[table_name])) == 0


async def test_unfiltered_update_changes_only_own_rows(resources, org_id, other_org_id):
    payments = TABLES["payments"]

    async with open_scope(resources, org_id) as session:
        changed_org_ids = set(await session.scalars(update(payments).values(note="").returning(payments.c.org_id)))

    assert changed_org_ids == {org_id}


async def test_operator_ticket_is_hidden(resources, other_group, other_org_id):
    ticket = await create_ticket(other_group.member, "operator")

    async with open_scope(resources, other_org_id) as session:
        assert UUID(ticket["id"]) not in set(await session.scalars(select(TABLES["support_tickets"].c.id)))


@pytest.mark.parametrize("table_name", PRIVILEGED_TABLE_NAMES)
async def test_credentials_and_operator_mail_are_unreadable(resources, org_id, table_name):
    table = TABLES[table_name]

    with pytest.raises(DBAPIError, match="permission denied"):
        async with open_scope(resources, org_id) as session:
            await session.execute(select(table.c.password_hash if table_name == "users" else func.count(table.c[0])))
