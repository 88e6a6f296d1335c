import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from mandali.cli import cli
from tests.helpers.members import build_receipt


@pytest.fixture
def run_plans(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
    }
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, ["plans", *arguments], env=environment)


async def test_grant_lasts_to_the_end_of_the_local_day(run_plans, admin):
    await run_plans("grant", admin.org_id, "--until", "2090-03-31")

    plan = await admin.read("plan")
    assert (plan["plan"], plan["planExpiresAt"]) == ("pro", "2090-03-31T18:30:00Z")


async def test_receipt_does_not_add_an_expiry_to_an_unlimited_grant(run_plans, admin):
    await run_plans("grant", admin.org_id, "--no-expiry")

    await admin.post("plan", build_receipt())

    plan = await admin.read("plan")
    assert (plan["plan"], plan["planExpiresAt"]) == ("pro", None)


async def test_revoke_returns_to_the_free_plan(run_plans, admin):
    await admin.post("plan", build_receipt())

    await run_plans("revoke", admin.org_id)

    assert (await admin.read("plan"))["plan"] == "free"


async def test_list_finds_an_organization_by_name(run_plans, admin):
    await admin.patch("settings", {"name": f"Group {admin.org_id}"})

    result = await run_plans("list", "--search", admin.org_id)

    assert result.stdout == f"{admin.org_id}\tfree\t-\t'Group {admin.org_id}'\t'Nashik'\n"


@pytest.mark.parametrize("options", [[], ["--until", "2020-01-01"], ["--until", "2090-01-01", "--no-expiry"]])
async def test_grant_needs_one_future_expiry(run_plans, admin, options):
    assert (await run_plans("grant", admin.org_id, *options)).exit_code == 2


async def test_unknown_organization_is_a_usage_error(run_plans):
    assert (await run_plans("revoke", str(uuid4()))).exit_code == 2
