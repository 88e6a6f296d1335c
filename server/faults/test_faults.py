"""Each test causes one fault under load. A killed process is started again, as its process manager would do."""

import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets.asyncio.client import connect

from faults.deployment import run_deployment
from faults.services import run_postgres
from faults.workload import CONNECTION_FAILURE, UNAVAILABLE, run_workload
from tests.helpers.factory import generate_phone
from tests.helpers.ledger import submit_payment
from tests.helpers.production import complete_registration, register_user, request_registration
from tests.helpers.responses import read_error


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    with run_postgres() as postgres:
        async with run_deployment(postgres, tmp_path_factory.mktemp("deployment")) as deployment:
            yield deployment


@asynccontextmanager
async def interrupt_service(service):
    await asyncio.to_thread(service.kill)
    try:
        yield
    finally:
        await asyncio.to_thread(service.start)


def replace_link(path, target):
    """Atomic, so that an upload cannot create a directory at `path` in between."""
    new_link = path.with_name("new-link")
    new_link.symlink_to(target)
    new_link.replace(path)


async def test_killed_api_loses_and_doubles_nothing(deployment):
    async with run_workload(deployment) as workload, interrupt_service(deployment.api):
        await workload.wait_for_failures()

    assert set(workload.failures) == {CONNECTION_FAILURE}


async def test_postgres_crash_gives_503_until_it_returns(deployment):
    async with run_workload(deployment) as workload, interrupt_service(deployment.postgres):
        await workload.wait_for_failures()
        assert await deployment.read_readiness() == (503, ["database"])
        assert (await deployment.http.get("/health")).status_code == 200

    assert set(workload.failures) == {UNAVAILABLE}


async def test_first_request_after_a_postgres_restart_succeeds(deployment):
    user = await register_user(deployment.http, deployment.sms_server)

    await asyncio.to_thread(deployment.postgres.kill)
    await asyncio.to_thread(deployment.postgres.start)

    assert (await user.get("/me")).status_code == 200


async def test_payments_continue_without_redis(deployment):
    async with run_workload(deployment) as workload, interrupt_service(deployment.redis):
        await workload.wait_for_progress()
        assert await deployment.read_readiness() == (200, ["redis"])

    assert not workload.failures


async def test_codes_are_refused_without_redis_and_sent_after_it_returns(deployment):
    async with interrupt_service(deployment.redis):
        response = await deployment.http.post("/auth/code", json={"phone": generate_phone(), "purpose": "register"})

    assert read_error(response) == UNAVAILABLE
    assert (await register_user(deployment.http, deployment.sms_server)).token


async def test_live_updates_resume_after_a_redis_restart(deployment):
    admin, member = await deployment.create_group()
    async with interrupt_service(deployment.redis):
        await submit_payment(member)

    async with asyncio.timeout(30), connect(f"ws://127.0.0.1:{deployment.api.port}/live") as socket:
        await socket.send(json.dumps({"token": admin.token}))
        assert json.loads(await socket.recv()) == {"type": "ready"}
        payment = await submit_payment(member)
        assert json.loads(await socket.recv())["id"] == payment["id"]


async def test_code_requested_while_the_worker_is_killed_arrives_after_it_returns(deployment):
    async with run_workload(deployment) as workload, interrupt_service(deployment.worker):
        request = await request_registration(deployment.http)
        await workload.wait_for_progress()

    assert not workload.failures
    assert (await complete_registration(deployment.http, deployment.sms_server, request)).token


async def test_unwritable_media_directory_gives_503_until_it_returns(deployment):
    directory = deployment.media_directory
    volume = directory.rename(directory.with_name("volume"))
    replace_link(directory, volume)
    async with run_workload(deployment) as workload:
        # Root ignores permissions, but nobody can write below a regular file.
        replace_link(directory, deployment.api.log_path)
        await workload.wait_for_failures()
        readiness = await deployment.read_readiness()
        replace_link(directory, volume)

    assert readiness == (200, ["media"])
    assert set(workload.failures) == {UNAVAILABLE}
