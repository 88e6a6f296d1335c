import pytest

from mandali.deletion.page.texts import TEXTS
from tests.helpers.factory import generate_phone
from tests.helpers.login import get_wrong_code
from tests.helpers.responses import read_body, read_error


async def post_form(client, phone, action="send", code="", language="en"):
    form = {"action": action, "phone": phone, "code": code}
    return await client.post("/delete-account", params={"lang": language}, data=form)


async def receive_code(login, phone):
    return await login.capture_code(phone, post_form(login.client, phone))


async def confirm_deletion(login, phone):
    return await post_form(login.client, phone, "confirm", await receive_code(login, phone))


@pytest.mark.parametrize(("language", "expected_title"), [("en", "Delete your account"), ("hi", "अपना खाता हटाएँ")])
async def test_page_is_translated(client, language, expected_title):
    assert f"<h1>{expected_title}</h1>" in (await client.get("/delete-account", params={"lang": language})).text


def test_languages_have_the_same_texts():
    assert TEXTS["hi"].keys() == TEXTS["en"].keys()


async def test_phone_and_code_schedule_the_deletion(login, member):
    response = await confirm_deletion(login, member.phone)

    assert "Your account will be deleted on" in response.text
    assert (await member.read("/me"))["deletionScheduledAt"] is not None


async def test_code_is_accepted_in_devanagari_digits(login, client, member):
    code = (await receive_code(login, member.phone)).translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert (await post_form(client, member.phone, "confirm", code, "hi")).is_success


async def test_code_step_does_not_reveal_a_registered_phone(client, member):
    phones = [member.phone, generate_phone()]

    pages = {(await post_form(client, phone)).text.replace(phone, "") for phone in phones}

    assert len(pages) == 1


async def test_unregistered_phone_is_refused_after_its_code(login):
    assert "No Mandali account has this number." in (await confirm_deletion(login, generate_phone())).text


async def test_wrong_codes_lock_the_phone(login, client, member):
    wrong_code = get_wrong_code(await receive_code(login, member.phone))

    responses = [await post_form(client, member.phone, "confirm", wrong_code) for _ in range(5)]

    assert "Tries left: 1." in responses[3].text
    assert "Try again in 10 min." in responses[4].text


async def test_login_code_does_not_delete(login, client, member):
    await post_form(client, member.phone, "confirm", await login.receive_code(member.phone))

    assert (await member.read("/me"))["deletionScheduledAt"] is None


async def test_deletion_code_does_not_log_in(login, member):
    assert read_error(await login.post_code(member.phone, await receive_code(login, member.phone))) == (
        422,
        "code_wrong",
    )


async def test_invalid_phone_is_shown_again_as_text(client):
    response = await post_form(client, '"><b>$title')

    assert "Enter a valid mobile number" in response.text
    assert 'value="&quot;&gt;&lt;b&gt;$title"' in response.text


async def test_last_admin_sees_the_organization_name_as_text(login, factory):
    user = await factory.create_user()
    admin = user.switch_to(read_body(await user.post("/orgs", {"name": "<b>{Jyoti}</b>"}))["id"])
    await factory.create_member(admin)

    assert "only admin of &lt;b&gt;{Jyoti}&lt;/b&gt;." in (await confirm_deletion(login, admin.phone)).text
