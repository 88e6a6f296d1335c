"""Runs `mandali serve` and `mandali worker` as an operator does."""

import asyncio
import subprocess
import sysconfig
import time
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

from httpx2 import AsyncClient

from dev.processes import find_free_port, stop_process, wait_for_port
from tests.helpers.factory import PASSWORD, UserClient, generate_phone
from tests.helpers.images import upload_image
from tests.helpers.ledger import submit_payment
from tests.helpers.polling import wait_until
from tests.helpers.responses import read_body, read_error

EXECUTABLE = Path(sysconfig.get_path("scripts")) / "mandali"


@contextmanager
def run_command(environment, log_path, *arguments):
    options = {"env": environment, "cwd": log_path.parent, "stderr": subprocess.STDOUT}
    with log_path.open("ab") as log, subprocess.Popen([EXECUTABLE, *arguments], stdout=log, **options) as process:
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


async def register_admin(http, sms_server):
    request = {"phone": generate_phone(), "purpose": "register"}
    read_body(await http.post("/auth/code", json=request))
    await wait_until(lambda: sms_server.requests and not sms_server.statuses)
    fields = {"name": "Asha Jadhav", "password": PASSWORD, "deviceId": "test-device", "appVersion": "1.0.0"}
    login = read_body(await http.post("/auth/verify", json=request | fields | sms_server.requests[0]["variables"]))
    user = UserClient(http, login["user"]["id"], request["phone"], login["token"])
    return user.switch_to(read_body(await user.post("/orgs", {"name": "Jyoti Self-Help Group"}))["id"])


async def test_logs_hold_no_secret_after_a_retried_sms_and_an_image_download(environment, sms_server, tmp_path):
    sms_server.statuses += [503, 200]
    async with run_production(environment, tmp_path / "log") as http:
        admin = await register_admin(http, sms_server)
        payment = await submit_payment(admin, imageKey=await upload_image(admin))
        image_url = (await admin.read(f"payments/{payment['id']}"))["image"]["url"]
        (await http.get(image_url)).raise_for_status()

    log = (tmp_path / "log").read_text()
    image_path, image_query = image_url.split("?")
    code, signature = sms_server.requests[0]["variables"]["code"], image_query.split("signature=")[1]
    secrets = [code, signature, PASSWORD, admin.token, environment["SECRET_KEY"], environment["SMS_GATEWAY_TOKEN"]]
    assert image_path in log
    assert "status 503" in log
    assert [secret for secret in secrets if secret in log] == []


async def test_fake_receipt_is_refused(environment, sms_server, tmp_path):
    async with run_production(environment, tmp_path / "log") as http:
        admin = await register_admin(http, sms_server)

        response = await admin.post("plan", {"receipt": f"fake:purchase:{int(time.time()) + 3600}"})

        assert read_error(response) == (409, "billing_unavailable")
        assert (await admin.read(""))["plan"] == "free"


async def test_beat_starts(environment, tmp_path):
    log_path = tmp_path / "log"

    with run_command(environment, log_path, "beat"):
        assert await wait_until(lambda: "beat: Starting" in log_path.read_text())
