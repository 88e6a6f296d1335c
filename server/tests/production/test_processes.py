"""Runs `mandali serve` and `mandali worker` as an operator does."""

import asyncio
import json
import time
from contextlib import asynccontextmanager, contextmanager

from httpx2 import AsyncClient
from redis import Redis

from dev.processes import find_free_port, stop_process, wait_for_port
from tests.helpers.factory import PASSWORD, generate_phone
from tests.helpers.images import upload_image
from tests.helpers.ledger import submit_payment
from tests.helpers.polling import wait_until
from tests.helpers.production import CLI_COMMAND, register_admin, start_command
from tests.helpers.responses import read_body, read_error


@contextmanager
def run_command(environment, log_path, *arguments):
    with start_command([*CLI_COMMAND, *arguments], log_path, env=environment) as process:
        try:
            yield process
        finally:
            stop_process(process)


@asynccontextmanager
async def run_production(environment, log_path):
    port = find_free_port()
    with (
        run_command(environment, log_path, "worker", "--concurrency=1"),
        run_command(environment, log_path, "serve", f"--port={port}") as api,
    ):
        await asyncio.to_thread(wait_for_port, api, port)
        async with AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as http:
            yield http


async def test_logs_hold_no_secret_after_a_retried_sms_and_an_image_download(environment, sms_server, tmp_path):
    sms_server.statuses += [503, 200]
    async with run_production(environment, tmp_path / "log") as http:
        admin = await register_admin(http, sms_server)
        payment = await submit_payment(admin, imageKey=await upload_image(admin))
        image_url = (await admin.read(f"payments/{payment['id']}"))["image"]["url"]
        download = (await http.get(image_url)).raise_for_status()

    log = (tmp_path / "log").read_text()
    code, signature = sms_server.requests[0]["variables"]["code"], image_url.split("signature=")[1]
    secrets = [code, signature, PASSWORD, admin.token, environment["SECRET_KEY"], environment["SMS_GATEWAY_TOKEN"]]
    [entry] = [json.loads(line) for line in log.splitlines() if download.headers["X-Request-ID"] in line]
    assert (entry["route"], entry["status"]) == ("download_media", 200)
    assert admin.phone not in log
    assert "status 503" in log
    assert [secret for secret in secrets if secret in log] == []


async def test_fake_receipt_is_refused(environment, sms_server, tmp_path):
    async with run_production(environment, tmp_path / "log") as http:
        admin = await register_admin(http, sms_server)

        response = await admin.post("plan", {"receipt": f"fake:purchase:{int(time.time()) + 3600}"})

        assert read_error(response) == (409, "billing_unavailable")
        assert (await admin.read(""))["plan"] == "free"


async def test_rate_limit_counts_the_address_that_the_proxy_appended(environment, tmp_path):
    port = find_free_port()
    with run_command(environment, tmp_path / "log", "serve", f"--port={port}") as api:
        await asyncio.to_thread(wait_for_port, api, port)
        async with AsyncClient(headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"}, timeout=30) as http:
            body = {"phone": generate_phone(), "purpose": "register"}
            read_body(await http.post(f"http://127.0.0.1:{port}/auth/code", json=body))

    with Redis.from_url(environment["REDIS_URL"]) as redis:
        [key] = redis.scan_iter(f"{environment['REDIS_KEY_PREFIX']}limits*192.0.2.*")
    assert b"192.0.2.2" in key


async def test_beat_starts(environment, tmp_path):
    log_path = tmp_path / "log"

    with run_command(environment, log_path, "beat"):
        assert await wait_until(lambda: "beat: Starting" in log_path.read_text())
