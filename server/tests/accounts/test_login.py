import asyncio

from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD, generate_phone
from tests.helpers.login import get_wrong_code
from tests.helpers.responses import read_body, read_error


async def test_password_and_code_give_a_working_token(login, client, user):
    token = read_body(await login.post_code(user.phone, await login.receive_code(user.phone)))["token"]

    profile = read_body(await client.get("/me", headers={"Authorization": f"Bearer {token}"}))
    assert profile["id"] == user.user_id


async def test_wrong_password_and_unknown_phone_get_the_same_response(login, user):
    wrong_password = await login.post_code_request(user.phone, password="wrong password")
    unknown_phone = await login.post_code_request(generate_phone())

    assert read_error(wrong_password) == (422, "credentials_wrong")
    assert unknown_phone.json() == wrong_password.json()


async def test_long_hindi_password_is_compared_in_full(login, factory):
    user = await factory.create_user(password="क" * 40 + "ख")

    response = await login.post_code_request(user.phone, password="क" * 40 + "ग")

    assert read_error(response) == (422, "credentials_wrong")


async def test_eleventh_password_attempt_is_rate_limited(login, user):
    for _ in range(10):
        await login.post_code_request(user.phone, password="wrong password")

    assert read_error(await login.post_code_request(user.phone)) == (429, "rate_limited")


async def test_code_works_once(login, user):
    code = await login.receive_code(user.phone)
    await login.post_code(user.phone, code)

    assert read_error(await login.post_code(user.phone, code)) == (422, "code_expired")


async def test_code_expires_after_five_minutes(login, user):
    code = await login.receive_code(user.phone)

    with advance_clock(minutes=5, seconds=1):
        assert read_error(await login.post_code(user.phone, code)) == (422, "code_expired")


async def test_registration_code_does_not_log_in(login, user):
    code = await login.receive_code(user.phone, "register")

    assert read_error(await login.post_code(user.phone, code, "login")) == (422, "code_wrong")


async def test_concurrent_attempts_lock_the_phone_at_the_fifth(login, user):
    wrong_code = get_wrong_code(await login.receive_code(user.phone))

    responses = await asyncio.gather(*(login.post_code(user.phone, wrong_code) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [422] * 4 + [423] * 6


async def test_resend_within_a_minute_is_refused(login, user):
    await login.receive_code(user.phone)

    assert read_error(await login.post_code_request(user.phone)) == (429, "resend_too_soon")


async def test_registration_creates_the_user(login):
    phone = generate_phone()
    code = await login.receive_code(phone, "register")

    response = await login.post_code(phone, code, "register", name="सरला भोंडवे", password=PASSWORD)

    assert read_body(response)["user"]["name"] == "सरला भोंडवे"


async def test_logout_revokes_the_token(user):
    await user.post("/auth/logout")

    assert read_error(await user.get("/me")) == (401, "session_expired")


async def test_session_ends_after_thirty_idle_days(user):
    with advance_clock(days=30, minutes=1):
        assert read_error(await user.get("/me")) == (401, "session_expired")


async def test_registered_phone_is_refused_after_the_code_and_keeps_its_account(login, user):
    code = await login.receive_code(user.phone, "register")

    response = await login.post_code(user.phone, code, "register", name="Someone Else", password="another password")

    assert read_error(response) == (409, "phone_registered")
    assert (await (await login.authenticate(user.phone)).read("/me"))["name"] == "Meena Patil"


async def test_registration_without_a_password_keeps_the_code(login):
    phone = generate_phone()
    code = await login.receive_code(phone, "register")

    assert read_error(await login.post_code(phone, code, "register", name="Sarala")) == (422, "invalid_input")
    assert (await login.post_code(phone, code, "register", name="Sarala", password=PASSWORD)).is_success


async def test_registered_member_joins_with_the_join_code(login, admin):
    applicant = await login.authenticate(generate_phone(), "register", name="Sarala", password=PASSWORD)

    membership = read_body(await applicant.post("/memberships", {"joinCode": (await admin.read(""))["joinCode"]}))

    assert membership["status"] == "pending"


async def test_phone_is_accepted_in_national_format(login, user):
    code = await login.receive_code(user.phone)

    assert (await login.post_code(f"0{user.phone[3:8]} {user.phone[8:]}", code)).is_success


async def test_deletion_purpose_is_refused(login, user):
    assert read_error(await login.post_code_request(user.phone, "account_deletion")) == (422, "invalid_input")
