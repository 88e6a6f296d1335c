import pytest
from typer.testing import CliRunner

from dev.processes import find_free_port
from mandali.cli import cli
from mandali.production.api import create_production_app


def read_failure(command, environment):
    result = CliRunner().invoke(cli, [command], env=environment)
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    return line


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "SMS_GATEWAY_TOKEN", "OPERATOR_EMAIL"])
def test_missing_setting_is_named(environment, name):
    assert read_failure("serve", environment | {name: None}) == f"Invalid environment. {name}: Field required"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "guessable"),
        ("MEDIA_DIRECTORY", "absent-directory"),
        ("SMS_TEMPLATE_IDS", "not json"),
        ("SMS_TEMPLATE_IDS", '{"login_code": "1107"}'),
    ],
)
def test_invalid_setting_is_named_without_its_value(environment, name, value):
    line = read_failure("worker", environment | {name: value})

    assert name in line
    assert value not in line


@pytest.mark.parametrize("command", ["serve", "worker", "beat"])
@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")])
def test_unreachable_service_is_named(environment, command, name, scheme):
    url = f"{scheme}://127.0.0.1:{find_free_port()}/0"

    assert f"{name}={url}" in read_failure(command, environment | {name: url})


@pytest.mark.usefixtures("process_environment")
def test_api_has_no_development_route():
    assert [path for path in create_production_app().app.openapi()["paths"] if path.startswith("/dev")] == []
