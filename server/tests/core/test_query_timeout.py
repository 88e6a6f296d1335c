import asyncio
from uuid import UUID

import pytest

from dev.gateways import create_dev_gateways
from mandali.app import create_app
from mandali.core.database import open_transaction
from mandali.ledger.export import stream_transactions
from mandali.organizations.access import lock_organization
from tests.helpers.ledger import build_payment, create_verified_payment, list_ids
from tests.helpers.responses import read_body, read_error

TIMEOUT_SECONDS = 1


@pytest.fixture
async def short_timeout(monkeypatch, app, settings):
    monkeypatch.setattr("mandali.app.QUERY_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    other_app = create_app(settings, create_dev_gateways(settings))
    async with other_app.router.lifespan_context(other_app):
        monkeypatch.setattr(app, "state", other_app.state)
        yield


async def test_blocked_write_gets_503_and_its_retry_is_stored_once(resources, member, short_timeout):
    payment = build_payment()
    async with open_transaction(resources) as session:
        await lock_organization(session, UUID(member.org_id))
        assert read_error(await member.post("payments", payment)) == (503, "server")

    read_body(await member.post("payments", payment))

    assert await list_ids(member, "payments") == [payment["id"]]


async def test_export_to_a_slow_client_may_exceed_the_timeout(monkeypatch, admin, member, short_timeout):
    monkeypatch.setattr("mandali.ledger.export.CHUNK_ROW_COUNT", 1)
    for _ in range(3):
        await create_verified_payment(admin, member)

    async def stream_slowly(*arguments):
        async for chunk in stream_transactions(*arguments):
            yield chunk
            await asyncio.sleep(TIMEOUT_SECONDS * 0.4)

    monkeypatch.setattr("mandali.ledger.export.stream_transactions", stream_slowly)

    assert len((await admin.get("transactions.csv")).text.splitlines()) == 4
