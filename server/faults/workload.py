"""Concurrent clients that upload, submit and verify, and repeat a failed request as the app's Outbox does."""

import asyncio
import time
from collections import Counter
from contextlib import asynccontextmanager

from httpx2 import NetworkError, RemoteProtocolError

from tests.helpers.images import create_image, post_image
from tests.helpers.ledger import build_payment, create_due, post_verification
from tests.helpers.polling import wait_until
from tests.helpers.responses import read_body, read_error

CLIENT_COUNT = 6
PAYMENT_PAISE = 200_00
DUE_PAISE = 1_000_000_00
RETRY_DELAY_SECONDS = 0.1
RECOVERY_TIMEOUT_SECONDS = 90
MAX_REFUSAL_SECONDS = 5
CONNECTION_FAILURE = "connection failure"
UNAVAILABLE = (503, "server")


class Workload:
    def __init__(self, admin, member):
        self.admin, self.member = admin, member
        self.verified_ids = []
        self.failures = Counter()
        self.max_refusal_seconds = 0
        self.is_running = True

    async def run_client(self):
        while self.is_running:
            await self.record_payment()

    async def record_payment(self):
        upload = read_body(await self._send_with_retries(post_image, self.member, create_image()))
        body = build_payment(PAYMENT_PAISE, imageKey=upload["imageKey"])
        payment = read_body(await self._send_with_retries(self.member.post, "payments", body))
        read_body(await self._send_with_retries(post_verification, self.admin, payment))
        self.verified_ids.append(payment["id"])

    async def wait_for_progress(self):
        expected_count = len(self.verified_ids) + CLIENT_COUNT + 1
        await wait_until(lambda: len(self.verified_ids) >= expected_count)

    async def wait_for_failures(self):
        await wait_until(lambda: self.failures.total() >= CLIENT_COUNT * 3)

    async def _send_with_retries(self, send_request, *arguments):
        async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
            while True:
                start_time = time.monotonic()
                try:
                    response = await send_request(*arguments)
                except (NetworkError, RemoteProtocolError):
                    self.failures[CONNECTION_FAILURE] += 1
                else:
                    if not response.is_server_error:
                        return response
                    self.failures[read_error(response)] += 1
                    self.max_refusal_seconds = max(self.max_refusal_seconds, time.monotonic() - start_time)
                await asyncio.sleep(RETRY_DELAY_SECONDS)


async def create_workload(deployment):
    admin, member = await deployment.create_group()
    await create_due(admin, member, DUE_PAISE)
    return Workload(admin, member)


@asynccontextmanager
async def run_workload(deployment):
    """Run the clients before, during and after the block. Then check that the service has recovered, and the ledger."""
    workload = await create_workload(deployment)
    async with asyncio.TaskGroup() as tasks:
        for _ in range(CLIENT_COUNT):
            tasks.create_task(workload.run_client())
        await workload.wait_for_progress()
        yield workload
        await workload.wait_for_progress()
        workload.is_running = False
    assert workload.max_refusal_seconds < MAX_REFUSAL_SECONDS
    assert await deployment.read_readiness() == (200, [])
    await assert_stored_exactly_once(deployment, workload.admin, workload.verified_ids)


async def assert_stored_exactly_once(deployment, admin, payment_ids):
    def select_rows(columns, table_name):
        return deployment.postgres.run_sql(f"SELECT {columns} FROM {table_name} WHERE org_id = '{admin.org_id}'")

    assert sorted(select_rows("id, status", "payments")) == sorted(f"{id}|verified" for id in payment_ids)
    actions = Counter(select_rows("action", "audit_log"))
    assert (actions["payment.submitted"], actions["payment.verified"]) == (len(payment_ids), len(payment_ids))
    [due] = (await admin.read("dues"))["items"]
    assert due["openPaise"] == DUE_PAISE - len(payment_ids) * PAYMENT_PAISE
    for payment_id in payment_ids:
        image = (await admin.read(f"payments/{payment_id}"))["image"]
        assert (await deployment.http.get(image["url"])).content.endswith(b"\xff\xd9"), "The JPEG is incomplete."
    assert (await asyncio.to_thread(deployment.check_ledger)).endswith("Violations: 0.")
