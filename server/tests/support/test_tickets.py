import asyncio
from uuid import UUID

import pytest
from sqlalchemy import select

from mandali.core.database import enter_organization_scope, open_transaction
from mandali.support.models import Reply, Ticket
from tests.helpers.images import upload_image
from tests.helpers.live import open_socket, receive_message
from tests.helpers.responses import read_body, read_error
from tests.helpers.support import build_reply, build_ticket, create_ticket


@pytest.fixture
async def ticket(member):
    return await create_ticket(member)


async def list_ids(user, path, **params):
    return [item["id"] for item in (await user.read(path, **params))["items"]]


@pytest.mark.parametrize("status", ["active", "pending", "rejected", "deactivated"])
async def test_ticket_reaches_the_inbox_whatever_the_membership_status(factory, admin, status):
    requester = await factory.create_member(admin, status=status)

    ticket = await create_ticket(requester)

    assert await list_ids(admin, "tickets") == await list_ids(requester, "/me/tickets") == [ticket["id"]]


async def test_user_without_an_organization_writes_to_the_operator(factory):
    ticket = await create_ticket(await factory.create_user(), "operator")

    assert (ticket["orgId"], ticket["requesterName"]) == (None, "Meena Patil")


async def test_ticket_for_admins_needs_an_organization(member):
    assert read_error(await member.post("/me/tickets", build_ticket(member, orgId=None))) == (422, "invalid_input")


async def test_non_member_cannot_write_to_an_organization(factory, admin):
    outsider = await factory.create_user()

    assert read_error(await outsider.post("/me/tickets", build_ticket(admin))) == (404, "not_found")


async def test_concurrent_repeats_create_one_ticket(member):
    body = build_ticket(member)

    responses = await asyncio.gather(*(member.post("/me/tickets", body) for _ in range(3)))

    assert [read_body(response)["id"] for response in responses] == [body["id"]] * 3
    assert await list_ids(member, "/me/tickets") == [body["id"]]


async def test_id_of_another_users_ticket_is_a_conflict(other_member, ticket):
    response = await other_member.post("/me/tickets", build_ticket(other_member, id=ticket["id"]))

    assert read_error(response) == (409, "id_conflict")


async def test_same_id_with_another_message_is_a_conflict(member, ticket):
    response = await member.post("/me/tickets", build_ticket(member, id=ticket["id"], message="Something else"))

    assert read_error(response) == (409, "id_conflict")


async def test_twenty_first_ticket_in_an_hour_is_rate_limited(member):
    await asyncio.gather(*(create_ticket(member) for _ in range(20)))

    assert read_error(await member.post("/me/tickets", build_ticket(member))) == (429, "rate_limited")


async def test_admin_sees_the_screenshot(client, admin, member):
    ticket = await create_ticket(member, imageKey=await upload_image(member.switch_to(None)))

    image = (await admin.read(f"tickets/{ticket['id']}"))["image"]

    assert (await client.get(image["url"])).status_code == 200


async def test_screenshot_of_another_user_is_refused(member, other_member):
    body = build_ticket(member, imageKey=await upload_image(other_member.switch_to(None)))

    assert read_error(await member.post("/me/tickets", body)) == (422, "image_key_unknown")


async def test_requester_reads_the_conversation_in_order(admin, member, ticket):
    await admin.post(f"tickets/{ticket['id']}/replies", build_reply("Which Monday?"))
    await member.post(f"/me/tickets/{ticket['id']}/replies", build_reply("The last one."))

    replies = (await member.read(f"/me/tickets/{ticket['id']}"))["replies"]

    assert [(reply["author"], reply["authorName"], reply["message"]) for reply in replies] == [
        ("admin", "Asha Jadhav", "Which Monday?"),
        ("requester", "Sunita Devi", "The last one."),
    ]


async def test_reply_marks_the_ticket_as_answered(admin, ticket):
    answered_ticket = read_body(await admin.post(f"tickets/{ticket['id']}/replies", build_reply()))

    assert (ticket["lastAuthor"], answered_ticket["lastAuthor"]) == ("requester", "admin")


async def test_repeated_reply_is_stored_once_even_after_closing(admin, ticket):
    reply = build_reply()
    await admin.post(f"tickets/{ticket['id']}/replies", reply)
    await admin.post(f"tickets/{ticket['id']}/close")

    assert len(read_body(await admin.post(f"tickets/{ticket['id']}/replies", reply))["replies"]) == 1


async def test_closed_ticket_takes_no_reply(admin, member, ticket):
    await member.post(f"/me/tickets/{ticket['id']}/close")

    assert read_error(await admin.post(f"tickets/{ticket['id']}/replies", build_reply())) == (409, "ticket_closed")


async def test_replies_are_limited(admin, ticket, monkeypatch):
    monkeypatch.setattr("mandali.support.service.MAX_REPLY_COUNT", 1)
    await admin.post(f"tickets/{ticket['id']}/replies", build_reply())

    response = await admin.post(f"tickets/{ticket['id']}/replies", build_reply())

    assert read_error(response) == (409, "reply_limit_reached")


async def test_inbox_filters_by_status(admin, member, ticket):
    await create_ticket(member)
    await admin.post(f"tickets/{ticket['id']}/close")

    assert await list_ids(admin, "tickets", status="closed") == [ticket["id"]]


async def test_member_cannot_open_the_inbox(member):
    assert read_error(await member.get("tickets")) == (403, "admin_required")


async def test_ticket_of_another_member_is_not_found(other_member, ticket):
    assert read_error(await other_member.get(f"/me/tickets/{ticket['id']}")) == (404, "not_found")


async def test_ticket_of_another_organization_is_not_found(factory, ticket):
    other_admin = await factory.create_admin()

    assert read_error(await other_admin.post(f"tickets/{ticket['id']}/close")) == (404, "not_found")


async def test_operator_ticket_is_hidden_from_admins(admin, member):
    ticket = await create_ticket(member, "operator")

    assert await list_ids(admin, "tickets") == []
    assert read_error(await admin.get(f"tickets/{ticket['id']}")) == (404, "not_found")


async def test_row_level_security_hides_operator_tickets_and_their_replies(resources, member):
    ticket = await create_ticket(member, "operator")
    read_body(await member.post(f"/me/tickets/{ticket['id']}/replies", build_reply()))

    async with open_transaction(resources) as session:
        await enter_organization_scope(session, UUID(member.org_id))
        assert [await session.scalar(select(model.id)) for model in (Ticket, Reply)] == [None, None]


async def test_admin_is_notified_only_of_tickets_for_admins(server_address, admin, member):
    async with open_socket(server_address, admin) as socket:
        await create_ticket(member, "operator")
        ticket = await create_ticket(member)

        message = await receive_message(socket)

    assert message == {"type": "change", "orgId": admin.org_id, "resource": "ticket", "id": ticket["id"]}


async def test_pending_requester_is_notified_of_a_reply(server_address, factory, admin):
    applicant = await factory.create_member(admin, status="pending")
    ticket = await create_ticket(applicant)

    async with open_socket(server_address, applicant) as socket:
        await admin.post(f"tickets/{ticket['id']}/replies", build_reply())

        assert (await receive_message(socket))["id"] == ticket["id"]
