import pytest

from dev.databases import open_disposable_settings
from dev.processes import build_environment
from tests.helpers.production import build_gateway_environment, run_sms_server


@pytest.fixture
def sms_server():
    with run_sms_server() as server:
        yield server


@pytest.fixture(scope="package")
def data_environment():
    """A database and a queue of their own, so that the development worker takes none of these tasks."""
    with open_disposable_settings("production") as settings:
        yield build_environment(settings)


@pytest.fixture
def environment(data_environment, sms_server):
    return data_environment | build_gateway_environment(sms_server)


@pytest.fixture
def process_environment(monkeypatch, environment):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
