import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from mandali.core.clock import get_now
from mandali.core.dependencies import get_gateways
from tests.helpers.clock import advance_clock
from tests.helpers.events import create_event
from tests.helpers.members import build_receipt
from tests.helpers.responses import read_body, read_error


async def test_free_plan_reports_usage_against_its_limits(factory, admin, member):
    await factory.create_member(admin, status="deactivated")
    await create_event(admin, get_now())
    await create_event(admin, get_now() + timedelta(days=40))

    plan = await admin.read("plan")

    assert plan["limits"] == {"memberCount": 25, "monthlyEventCount": 10}
    assert plan["usage"] == {"memberCount": 2, "monthlyEventCount": 1}


async def test_receipt_removes_the_limits(admin):
    plan = read_body(await admin.post("plan", build_receipt()))

    assert (plan["plan"], plan["limits"]) == ("pro", None)


async def test_expired_plan_reads_as_free(admin):
    await admin.post("plan", build_receipt(days=1))

    with advance_clock(days=2):
        plan = await admin.read("plan")

    assert (plan["plan"], plan["hasExpired"]) == ("free", True)


async def test_renewal_extends_the_plan(admin):
    purchase_id = uuid4()
    plan = read_body(await admin.post("plan", build_receipt(30, purchase_id)))

    renewed_plan = read_body(await admin.post("plan", build_receipt(60, purchase_id)))

    assert renewed_plan["planExpiresAt"] > plan["planExpiresAt"]


async def test_older_receipt_does_not_shorten_the_plan(admin):
    plan = read_body(await admin.post("plan", build_receipt(days=60)))

    assert read_body(await admin.post("plan", build_receipt(days=30))) == plan


async def test_concurrent_uses_of_a_receipt_serve_one_organization(factory):
    admins = [await factory.create_admin() for _ in range(3)]
    receipt = build_receipt()

    responses = await asyncio.gather(*(admin.post("plan", receipt) for admin in admins))

    assert [read_error(response) for response in responses if response.is_error] == [(409, "receipt_used")] * 2


@pytest.mark.parametrize(("receipt", "code"), [("unknown", "receipt_invalid"), ("fake:old:1", "receipt_expired")])
async def test_unusable_receipt_is_refused(admin, receipt, code):
    assert read_error(await admin.post("plan", {"receipt": receipt})) == (422, code)


async def test_receipt_is_refused_without_a_store(app, monkeypatch, admin):
    monkeypatch.setitem(app.dependency_overrides, get_gateways, lambda: replace(app.state.gateways, receipts=None))

    assert read_error(await admin.post("plan", build_receipt())) == (409, "billing_unavailable")
    assert not (await admin.read("plan"))["canPurchase"]


async def test_store_is_called_without_the_organization_lock(app, monkeypatch, admin):
    verify_receipt = app.state.gateways.receipts.verify_receipt

    async def verify_during_a_write(receipt):
        read_body(await asyncio.wait_for(admin.post("join-code"), 10))
        return await verify_receipt(receipt)

    monkeypatch.setattr(app.state.gateways.receipts, "verify_receipt", verify_during_a_write)

    assert read_body(await admin.post("plan", build_receipt()))["plan"] == "pro"
