import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.gateways import MailInbox
from mandali.cli import cli
from mandali.core.settings import Settings
from tests.helpers.images import upload_image
from tests.helpers.polling import wait_until
from tests.helpers.support import build_reply, create_ticket


@pytest.fixture
def receive_mail(settings, worker):
    async def find_mail(text):
        inbox = MailInbox(settings)
        return await wait_until(lambda: next((mail for mail in inbox.list_messages() if text in mail.text), None))

    return find_mail


@pytest.fixture
def run_tickets(settings):
    environment = {name.upper(): str(getattr(settings, name)) for name in Settings.model_fields}
    environment["SECRET_KEY"] = settings.secret_key.get_secret_value()
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, ["tickets", *arguments], env=environment)


async def test_ticket_is_mailed_with_its_screenshot(receive_mail, member):
    ticket = await create_ticket(member, "operator", imageKey=await upload_image(member.switch_to(None)))

    mail = await receive_mail(ticket["id"])

    assert mail.text.startswith("I paid on Monday.")
    assert [path.is_file() for path in mail.attachments] == [True]


async def test_mail_subject_is_one_line(receive_mail, member):
    ticket = await create_ticket(member, "operator", subject="Help\r\nBcc: someone@example.com")

    assert (await receive_mail(ticket["id"])).subject == "[Mandali] Help Bcc: someone@example.com"


async def test_reply_of_the_requester_is_mailed(receive_mail, member):
    ticket, message = await create_ticket(member, "operator"), uuid4().hex

    await member.post(f"/me/tickets/{ticket['id']}/replies", build_reply(message))

    assert (await receive_mail(message)).subject == "Re: [Mandali] Payment is missing"


async def test_list_has_only_operator_tickets(run_tickets, member):
    tickets = [await create_ticket(member, recipient) for recipient in ("operator", "admins")]

    output = (await run_tickets("list")).output

    assert [ticket["id"] in output for ticket in tickets] == [True, False]


async def test_show_prints_the_requester_and_no_control_characters(run_tickets, member):
    ticket = await create_ticket(member, "operator", message="Before\x1b]0;title\x07after")

    output = (await run_tickets("show", ticket["id"])).output

    assert member.phone in output
    assert "Before\ufffd]0;title\ufffdafter" in output


async def test_reply_reaches_the_requester(run_tickets, member):
    ticket = await create_ticket(member, "operator")

    await run_tickets("reply", ticket["id"], "Please update the app.")

    [reply] = (await member.read(f"/me/tickets/{ticket['id']}"))["replies"]
    assert (reply["author"], reply["message"]) == ("operator", "Please update the app.")


async def test_empty_reply_is_refused(run_tickets, member):
    result = await run_tickets("reply", (await create_ticket(member, "operator"))["id"], " ")

    assert (result.exit_code, result.output) == (1, "message: String should have at least 1 character\n")


async def test_close_closes_the_ticket(run_tickets, member):
    ticket = await create_ticket(member, "operator")

    await run_tickets("close", ticket["id"])

    assert (await member.read(f"/me/tickets/{ticket['id']}"))["status"] == "closed"


async def test_ticket_for_admins_is_not_found(run_tickets, member):
    ticket = await create_ticket(member)

    result = await run_tickets("show", ticket["id"])

    assert (result.exit_code, result.output) == (1, f"Ticket {ticket['id']} was not found.\n")
