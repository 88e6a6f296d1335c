"""The production processes on services of their own."""

from contextlib import asynccontextmanager
from dataclasses import dataclass
from http.server import HTTPServer
from pathlib import Path

from httpx2 import AsyncClient

from dev.processes import find_free_port
from faults.services import Postgres, Service, create_redis, run_command
from tests.helpers.production import (
    CLI_COMMAND,
    build_gateway_environment,
    register_admin,
    register_user,
    run_sms_server,
)
from tests.helpers.responses import read_body

REQUEST_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Deployment:
    cli_command: tuple
    environment: dict[str, str]
    media_directory: Path
    postgres: Postgres
    redis: Service
    api: Service
    worker: Service
    sms_server: HTTPServer
    http: AsyncClient

    def check_ledger(self):
        return run_command(*self.cli_command, "ledger", "check", env=self.environment, cwd=self.media_directory.parent)

    async def create_group(self):
        """Return an admin and an approved member, who both registered by SMS."""
        admin = await register_admin(self.http, self.sms_server)
        member = await register_user(self.http, self.sms_server)
        read_body(await member.post("/memberships", {"joinCode": (await admin.read(""))["joinCode"]}))
        read_body(await admin.post(f"members/{member.user_id}/approve"))
        return admin, member.switch_to(admin.org_id)

    async def read_readiness(self):
        response = await self.http.get("/ready")
        return response.status_code, [name for name, is_available in response.json().items() if not is_available]


@asynccontextmanager
async def run_deployment(postgres, directory, cli_command=CLI_COMMAND):
    media_directory, port = directory / "media", find_free_port()
    media_directory.mkdir(parents=True, exist_ok=True)
    with create_redis(directory) as redis, run_sms_server() as sms_server:
        environment = build_gateway_environment(sms_server) | {
            "DATABASE_URL": postgres.get_url(),
            "REDIS_URL": f"redis://127.0.0.1:{redis.port}/0",
            "MEDIA_DIRECTORY": str(media_directory),
            "PASSWORD_HASH_ROUNDS": "4",
        }
        run_command(*cli_command, "migrate", env=environment, cwd=directory)
        with (
            Service([*cli_command, "worker", "--concurrency=1"], directory / "worker.log", env=environment) as worker,
            Service([*cli_command, "serve", f"--port={port}"], directory / "api.log", port, env=environment) as api,
        ):
            async with AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=REQUEST_TIMEOUT_SECONDS) as http:
                yield Deployment(
                    cli_command, environment, media_directory, postgres, redis, api, worker, sms_server, http
                )
