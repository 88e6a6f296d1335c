import asyncio
from uuid import UUID

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from dev.processes import build_environment
from mandali.cli import cli
from mandali.core.database import open_transaction
from mandali.ledger.models import Due, Payment
from tests.helpers.ledger import (
    add_savings,
    create_due,
    create_verified_payment,
    find_violations,
)


async def run_check(settings, admin):
    environment = build_environment(settings) | {"SECRET_KEY": settings.secret_key.get_secret_value()}
    arguments = ["ledger", "check", "--org-id", admin.org_id]
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


async def corrupt_rows(resources, admin, model, values):
    async with open_transaction(resources) as session:
        await session.execute(update(model).where(model.org_id == UUID(admin.org_id)).values(values))


async def test_consistent_ledger_passes(settings, admin, member):
    await add_savings(admin, member, 100_00)

    result = await run_check(settings, admin)

    assert (result.exit_code, result.output) == (0, "Organizations checked: 1. Violations: 0.\n")


async def test_violation_fails_and_names_the_record(settings, resources, admin, member):
    due = await create_due(admin, member)
    await corrupt_rows(resources, admin, Due, {"settled_paise": 1})

    result = await run_check(settings, admin)

    assert (result.exit_code, due["id"] in result.output) == (1, True)


@pytest.mark.parametrize(
    ("model", "values", "expected_rule"),
    [
        (Due, {"waived_paise": 1}, "due's waived amount is not the sum of its waivers"),
        (Payment, {"allocated_paise": 1}, "payment's allocated amount is not the sum of its allocations"),
        (Payment, {"refunded_paise": 1}, "payment's refunded amount is not the sum of its refunds"),
        (Payment, {"receipt_number": 2}, "receipt number is out of sequence"),
        (Payment, {"allocation_targets": []}, "advance coexists with an open due that it matches"),
    ],
)
async def test_each_corruption_is_found(resources, admin, member, model, values, expected_rule):
    await create_due(admin, member)
    await create_verified_payment(admin, member, allocationTargets=["fee"])

    await corrupt_rows(resources, admin, model, values)

    assert [violation.rule for violation in await find_violations(resources, admin.org_id)] == [expected_rule]
