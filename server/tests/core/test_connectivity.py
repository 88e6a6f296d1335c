import pytest

from dev.processes import find_free_port
from mandali.core.connectivity import UnreachableServiceError, check_database, check_redis


@pytest.mark.parametrize(
    ("check_service", "scheme", "variable_name"),
    [(check_database, "postgresql", "DATABASE_URL"), (check_redis, "redis", "REDIS_URL")],
)
async def test_unreachable_service_gives_one_line_without_the_password(check_service, scheme, variable_name):
    address = f"127.0.0.1:{find_free_port()}/0"

    with pytest.raises(UnreachableServiceError) as raised:
        await check_service(f"{scheme}://user:secret@{address}")

    [line] = str(raised.value).splitlines()
    assert f"{variable_name}={scheme}://user@{address}" in line
    assert "secret" not in line
