"""Installs the server outside the checkout, from pip's configured index. The git URL installs the last commit."""

import sys

import pytest

from dev.processes import SERVER_DIRECTORY
from faults.deployment import run_deployment
from faults.services import run_command, run_postgres
from faults.workload import assert_stored_exactly_once, create_workload


def build_wheel(directory):
    run_command("poetry", "build", "--format=wheel", f"--output={directory}", cwd=SERVER_DIRECTORY)
    [wheel_path] = directory.glob("*.whl")
    return wheel_path


def build_git_url(_directory):
    commit = run_command("git", "rev-parse", "HEAD", cwd=SERVER_DIRECTORY)
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}@{commit}#subdirectory=server"


@pytest.mark.parametrize("build_requirement", [build_wheel, build_git_url], ids=["wheel", "git"])
async def test_installed_server_migrates_and_verifies_a_payment(tmp_path, build_requirement):
    run_command(sys.executable, "-m", "venv", tmp_path / "venv")
    scripts_directory = tmp_path / "venv" / "bin"
    run_command(scripts_directory / "pip", "install", "--no-compile", build_requirement(tmp_path), cwd=tmp_path)

    with run_postgres() as postgres:
        async with run_deployment(postgres, tmp_path, (scripts_directory / "mandali",)) as deployment:
            workload = await create_workload(deployment)
            await workload.record_payment()

            await assert_stored_exactly_once(deployment, workload.admin, workload.verified_ids)
