from uuid import UUID

import pytest
from sqlalchemy import delete, select, text, update
from sqlalchemy.exc import DBAPIError, IntegrityError

from mandali.audit.models import AuditEntry
from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.models import Base
from mandali.ledger.models import Due, Payment
from tests.helpers.ledger import build_payment, create_due, submit_payment
from tests.helpers.responses import read_error


@pytest.fixture
async def other_admin(factory):
    return await factory.create_admin("Vikram Deshmukh")


async def test_non_member_is_refused(admin, other_admin):
    assert read_error(await other_admin.switch_to(admin.org_id).get("payments")) == (403, "membership_inactive")


@pytest.mark.parametrize("status", ["pending", "rejected", "deactivated"])
async def test_inactive_member_is_refused(factory, admin, status):
    inactive_member = await factory.create_member(admin, status=status)

    assert read_error(await inactive_member.get("dashboard")) == (403, "membership_inactive")


async def test_payments_stay_in_their_organization(factory, member, other_admin):
    await submit_payment(member)

    member_of_other = await factory.add_membership(other_admin, member)

    assert (await member_of_other.read("payments"))["items"] == []


async def test_payment_of_another_member_is_not_found(member, other_member):
    payment = await submit_payment(member)

    assert read_error(await other_member.get(f"payments/{payment['id']}")) == (404, "not_found")


async def test_counterparty_of_another_organization_is_not_found(member, other_admin):
    body = build_payment(direction="to_member", counterpartyUserId=other_admin.user_id)

    assert read_error(await member.post("payments", body)) == (404, "not_found")


async def test_join_code_is_hidden_from_members(member):
    assert (await member.read(""))["joinCode"] is None


async def test_row_level_security_stops_an_unfiltered_query(resources, member, other_admin):
    await submit_payment(member)
    own_payment = await submit_payment(other_admin)

    async with open_transaction(resources) as session:
        await enter_organization_scope(session, UUID(other_admin.org_id))
        visible_ids = (await session.scalars(select(Payment.id))).all()

    assert visible_ids == [UUID(own_payment["id"])]


async def test_every_organization_table_has_row_level_security(resources):
    async with open_transaction(resources) as session:
        secured_names = set(await session.scalars(text("SELECT tablename FROM pg_tables WHERE rowsecurity")))

    assert {name for name, table in Base.metadata.tables.items() if "org_id" in table.columns} <= secured_names


async def test_foreign_key_refuses_a_member_of_another_organization(resources, admin, member, other_admin):
    due = await create_due(admin, member)
    statement = update(Due).where(Due.id == UUID(due["id"])).values(debtor_user_id=UUID(other_admin.user_id))

    with pytest.raises(IntegrityError, match="fk_dues_org_id_debtor_user_id"):
        async with open_transaction(resources) as session:
            await session.execute(statement)


async def test_audit_log_is_append_only(resources):
    with pytest.raises(DBAPIError, match="append-only"):
        async with open_transaction(resources) as session:
            await session.execute(delete(AuditEntry))
