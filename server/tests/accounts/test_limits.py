import asyncio

import pytest
from sqlalchemy import select

from mandali.accounts.codes import count_code_request
from mandali.accounts.models import LoginSession, VerificationCode
from mandali.accounts.tasks import delete_expired_credentials
from mandali.core.database import open_transaction
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD, generate_phone
from tests.helpers.login import get_wrong_code
from tests.helpers.responses import read_error


async def send_four_codes(login, phone):
    for index in range(4):
        with advance_clock(minutes=2 * index):
            code = await login.receive_code(phone)
    return code


async def post_wrong_code(login, phone, guess_count):
    wrong_code = get_wrong_code(await login.receive_code(phone))
    return [await login.post_code(phone, wrong_code) for _ in range(guess_count)][-1]


async def test_fourth_resend_waits_until_the_first_code_is_an_hour_old(login, user):
    await send_four_codes(login, user.phone)

    with advance_clock(minutes=10):
        response = await login.post_code_request(user.phone)

    assert read_error(response) == (429, "resend_limit_reached")
    assert int(response.headers["Retry-After"]) == pytest.approx(50 * 60, abs=30)


async def test_resend_limit_ends_after_an_hour(login, user):
    await send_four_codes(login, user.phone)

    with advance_clock(minutes=60, seconds=1):
        assert (await login.post_code_request(user.phone)).is_success


async def test_correct_code_clears_the_resend_count(login, user):
    code = await send_four_codes(login, user.phone)

    with advance_clock(minutes=7):
        await login.post_code(user.phone, code)
        assert (await login.post_code_request(user.phone)).is_success


async def test_resend_keeps_the_failure_count(login, user):
    await post_wrong_code(login, user.phone, 3)

    with advance_clock(minutes=2):
        response = await post_wrong_code(login, user.phone, 1)

    assert response.json()["details"] == {"attemptsLeft": 1}


async def test_lockout_counts_down(login, user):
    fifth_guess = await post_wrong_code(login, user.phone, 5)

    with advance_clock(minutes=4):
        response = await login.post_code_request(user.phone)

    assert read_error(fifth_guess) == read_error(response) == (423, "code_locked")
    assert fifth_guess.json()["details"]["retryAfterSeconds"] == 600
    assert response.json()["details"]["retryAfterSeconds"] == pytest.approx(360, abs=30)


async def test_lockout_ends_after_ten_minutes(login, user):
    await post_wrong_code(login, user.phone, 5)

    with advance_clock(minutes=10, seconds=1):
        assert (await login.authenticate(user.phone)).user_id == user.user_id


async def test_resent_code_with_leading_zeros_works_once_and_the_expired_one_never(login, user, monkeypatch):
    random_values = iter([555555, 4217])
    monkeypatch.setattr("mandali.accounts.codes.secrets.randbelow", lambda _: next(random_values))
    old_code = await login.receive_code(user.phone)

    with advance_clock(minutes=6):
        new_code = await login.receive_code(user.phone)
        responses = [await login.post_code(user.phone, code) for code in (old_code, new_code, new_code, old_code)]

    assert new_code == "004217"
    assert [response.status_code for response in responses] == [422, 200, 422, 422]


async def test_fifty_members_on_one_address_register_together(login):
    members = await asyncio.gather(
        *(login.authenticate(generate_phone(), "register", name="Sarala", password=PASSWORD) for _ in range(50))
    )

    assert len({member.user_id for member in members}) == 50


async def test_password_attempts_across_phones_are_limited_per_address(login, user):
    guesses = await asyncio.gather(*(login.post_code_request(generate_phone()) for _ in range(200)))

    assert {read_error(response) for response in guesses} == {(422, "credentials_wrong")}
    assert read_error(await login.post_code_request(user.phone)) == (429, "rate_limited")


async def test_code_requests_are_limited_per_address(login, resources, request):
    for _ in range(600):
        await count_code_request(resources, request.node.nodeid)

    assert read_error(await login.post_code_request(generate_phone(), "register")) == (429, "rate_limited")


async def test_cleanup_deletes_the_code_state_after_a_day(login, resources):
    phone = generate_phone()
    await login.receive_code(phone, "register")

    with advance_clock(days=1, minutes=6):
        await delete_expired_credentials(resources)

    async with open_transaction(resources) as session:
        assert await session.get(VerificationCode, phone) is None


async def test_cleanup_deletes_only_idle_sessions(factory, resources):
    with advance_clock(days=-31):
        idle_user = await factory.create_user()
    active_user = await factory.create_user()

    await delete_expired_credentials(resources)

    async with open_transaction(resources) as session:
        user_ids = {str(user_id) for user_id in await session.scalars(select(LoginSession.user_id))}
    assert user_ids & {idle_user.user_id, active_user.user_id} == {active_user.user_id}
