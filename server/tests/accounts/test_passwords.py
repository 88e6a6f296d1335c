import asyncio

import pytest

from mandali.accounts import passwords
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD, generate_phone
from tests.helpers.login import get_wrong_code
from tests.helpers.responses import read_body, read_error

NEW_PASSWORD = "नया पासवर्ड 2027"


@pytest.fixture
async def reset_client(login, user):
    return await login.authenticate(user.phone, "password_reset")


async def post_password(client, new_password=NEW_PASSWORD, **fields):
    return await client.post("/auth/password", {"newPassword": new_password, **fields})


async def test_reset_replaces_the_password(login, user, reset_client):
    read_body(await post_password(reset_client))

    assert read_error(await login.post_code_request(user.phone)) == (422, "credentials_wrong")
    assert (await login.post_code_request(user.phone, password=NEW_PASSWORD)).is_success


async def test_reset_ends_every_session(user, reset_client):
    await post_password(reset_client)

    assert read_error(await user.get("/me")) == (401, "session_expired")


async def test_reset_clears_the_attempt_limit(login, user, reset_client):
    for _ in range(11):
        await login.post_code_request(user.phone, password="wrong password")

    await post_password(reset_client)

    assert (await login.post_code_request(user.phone, password=NEW_PASSWORD)).is_success


async def test_reset_token_works_once_even_if_the_password_stays_the_same(reset_client):
    read_body(await post_password(reset_client, PASSWORD))

    assert read_error(await post_password(reset_client)) == (401, "reset_token_invalid")


async def test_reset_token_works_once_under_concurrency(reset_client):
    responses = await asyncio.gather(*(post_password(reset_client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [204] + [401] * 4


async def test_reset_token_expires(reset_client):
    with advance_clock(minutes=16):
        assert read_error(await post_password(reset_client)) == (401, "reset_token_invalid")


async def test_reset_token_is_not_a_session_token(reset_client):
    assert read_error(await reset_client.get("/me")) == (401, "session_expired")


async def test_session_token_is_not_a_reset_token(user):
    assert read_error(await post_password(user)) == (401, "reset_token_invalid")


@pytest.mark.parametrize("password", ["7 chars", "x" * 129])
async def test_password_of_invalid_length_keeps_the_reset_token(reset_client, password):
    assert read_error(await post_password(reset_client, password)) == (422, "invalid_input")
    assert (await post_password(reset_client)).is_success


async def test_reset_responses_do_not_reveal_a_registered_phone(login, user):
    async def collect_responses(phone):
        code = await login.receive_code(phone, "password_reset")
        wrong_guess = await login.post_code(phone, get_wrong_code(code), "password_reset")
        return wrong_guess.json(), read_error(await login.post_code_request(phone, "password_reset"))

    assert await collect_responses(generate_phone()) == await collect_responses(user.phone)


async def test_unregistered_phone_is_refused_after_its_code(login):
    phone = generate_phone()
    code = await login.receive_code(phone, "password_reset")

    assert read_error(await login.post_code(phone, code, "password_reset")) == (409, "phone_unregistered")


async def test_change_replaces_the_password(login, user):
    read_body(await post_password(user, currentPassword=PASSWORD))

    assert (await login.post_code_request(user.phone, password=NEW_PASSWORD)).is_success


async def test_change_ends_only_the_other_sessions(login, user):
    other_device = await login.authenticate(user.phone)

    await post_password(user, currentPassword=PASSWORD)

    assert [(await device.get("/me")).status_code for device in (user, other_device)] == [200, 401]


async def test_change_needs_the_current_password(user):
    assert read_error(await post_password(user, currentPassword="wrong password")) == (422, "password_wrong")


async def test_eleventh_attempt_of_the_current_password_is_rate_limited(user):
    for _ in range(10):
        await post_password(user, currentPassword="wrong password")

    assert read_error(await post_password(user, currentPassword=PASSWORD)) == (429, "rate_limited")


async def test_no_connection_is_held_during_bcrypt(login, resources, monkeypatch):
    connection_counts = []
    get_context = passwords._get_context

    def record_connection_count(rounds):
        connection_counts.append(resources.engine.pool.checkedout())
        return get_context(rounds)

    monkeypatch.setattr(passwords, "_get_context", record_connection_count)

    user = await login.authenticate(generate_phone(), "register", name="Sarala", password=PASSWORD)
    await login.authenticate(user.phone)
    await post_password(user, currentPassword=PASSWORD)
    await post_password(await login.authenticate(user.phone, "password_reset"))

    assert connection_counts == [0] * 5
