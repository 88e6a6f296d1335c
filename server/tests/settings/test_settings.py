import pytest

from tests.helpers.clock import advance_clock
from tests.helpers.ledger import create_due, submit_payment
from tests.helpers.live import open_socket, receive_message
from tests.helpers.members import get_last_audit_entry
from tests.helpers.responses import read_body, read_error


async def test_members_read_the_new_settings(admin, member):
    settings = {"name": "ज्योति", "branch": None, "currency": "AED", "timeZone": "Asia/Dubai", "upiId": "jyoti@sbi"}

    read_body(await admin.patch("settings", settings))

    assert (await member.read("")).items() >= settings.items()


async def test_omitted_fields_are_unchanged(admin):
    assert read_body(await admin.patch("settings", {"name": "Jyoti"}))["branch"] == "Nashik"


@pytest.mark.parametrize(
    "body",
    [{"name": " "}, {"currency": "JPY"}, {"currency": "KWD"}, {"timeZone": "localtime"}, {"upiId": "a@sbi&am=1"}],
)
async def test_invalid_value_is_refused(admin, body):
    assert read_error(await admin.patch("settings", body)) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "settings"), ("PATCH", "settings"), ("POST", "join-code"), ("GET", "plan"), ("POST", "plan")],
)
async def test_route_needs_an_admin(member, method, path):
    assert read_error(await member.request(method, path, json={})) == (403, "admin_required")


async def test_due_locks_the_currency(admin, member):
    await create_due(admin, member)

    assert read_error(await admin.patch("settings", {"currency": "USD"})) == (409, "currency_locked")


async def test_payment_locks_the_currency(admin, member):
    await submit_payment(member)

    assert (await admin.read("settings"))["isCurrencyLocked"]


async def test_locked_currency_can_be_sent_unchanged(admin, member):
    await create_due(admin, member)

    assert read_body(await admin.patch("settings", {"currency": "INR", "name": "Jyoti"}))["name"] == "Jyoti"


async def test_first_upi_id_is_not_a_change(admin):
    assert read_body(await admin.patch("settings", {"upiId": "jyoti@sbi"}))["upiIdChangedAt"] is None


async def test_upi_id_after_a_removal_is_a_change(admin):
    await admin.patch("settings", {"upiId": "jyoti@sbi"})
    await admin.patch("settings", {"upiId": None})

    with advance_clock(days=8):
        assert read_body(await admin.patch("settings", {"upiId": "asha@sbi"}))["upiIdChangedAt"] is not None


async def test_upi_change_is_shown_for_7_days(admin, member):
    await admin.patch("settings", {"upiId": "asha@sbi"})
    await admin.patch("settings", {"upiId": "jyoti@sbi"})

    with advance_clock(days=6, hours=23):
        assert (await member.read(""))["upiIdChangedAt"] is not None
    with advance_clock(days=7, minutes=1):
        assert (await member.read(""))["upiIdChangedAt"] is None


async def test_unchanged_upi_id_is_not_announced_again(admin):
    settings = read_body(await admin.patch("settings", {"upiId": "jyoti@sbi"}))

    assert read_body(await admin.patch("settings", {"upiId": "jyoti@sbi"})) == settings


async def test_upi_change_is_audited_without_the_phone_number(resources, admin):
    await admin.patch("settings", {"upiId": "jyoti@sbi"})

    await admin.patch("settings", {"upiId": "9876543210@ybl"})

    entry = await get_last_audit_entry(resources, admin)
    assert (entry.old_values, entry.new_values) == ({"upiId": "***ti@sbi"}, {"upiId": "***3210@ybl"})


async def test_regenerated_join_code_replaces_the_old_one(factory, admin):
    user = await factory.create_user()
    old_code = (await admin.read(""))["joinCode"]

    new_code = read_body(await admin.post("join-code"))["joinCode"]

    assert read_error(await user.post("/memberships", {"joinCode": old_code})) == (422, "join_code_unknown")
    assert (await user.post("/memberships", {"joinCode": new_code})).status_code == 201


async def test_member_is_notified_of_a_change(server_address, admin, member):
    async with open_socket(server_address, member) as socket:
        await admin.patch("settings", {"name": "Jyoti"})

        message = await receive_message(socket)

    assert (message["resource"], message["id"]) == ("organization", admin.org_id)
