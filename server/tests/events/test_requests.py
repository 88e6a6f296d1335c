import asyncio
from datetime import timedelta

import pytest

from mandali.core.clock import get_now
from tests.helpers.clock import advance_clock
from tests.helpers.events import (
    build_event,
    build_period,
    create_event,
    create_past_event,
    list_event_ids,
    post_action,
    put_event,
)
from tests.helpers.responses import read_body, read_error


async def test_request_is_listed_for_the_admin(admin, member):
    event = await create_event(member)

    [row] = (await admin.read("events", view="requests"))["items"]

    assert (row["id"], row["status"], row["createdByName"]) == (event["id"], "requested", "Sunita Devi")
    assert await list_event_ids(member, view="upcoming") == []


async def test_approved_request_is_upcoming_for_every_member(admin, member, other_member):
    event = await create_event(member)

    await post_action(admin, event, "approve")

    assert await list_event_ids(other_member, view="upcoming") == [event["id"]]
    assert await list_event_ids(admin, view="requests") == []


async def test_request_and_rejection_are_hidden_from_other_members(admin, member, other_member):
    await create_event(member)
    rejected = await create_event(member)
    await post_action(admin, rejected, "reject", reason="The hall is booked")

    assert await list_event_ids(other_member) == []
    assert read_error(await other_member.get(f"events/{rejected['id']}")) == (404, "not_found")


async def test_author_sees_the_rejection_reason(admin, member):
    await post_action(admin, await create_event(member), "reject", reason="The hall is booked")

    [row] = (await member.read("events", view="requests"))["items"]

    assert (row["status"], row["reason"]) == ("rejected", "The hall is booked")


async def test_rejection_needs_a_reason(admin, member):
    response = await post_action(admin, await create_event(member), "reject", reason="  ")

    assert read_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("action", ["approve", "reject", "cancel", "attendance"])
async def test_member_cannot_use_an_admin_action(member, action):
    assert read_error(await post_action(member, await create_event(member), action)) == (403, "admin_required")


async def test_request_must_start_in_the_future(member):
    body = build_event(get_now() - timedelta(minutes=1))

    assert read_error(await member.post("events", body)) == (422, "event_start_passed")


@pytest.mark.parametrize("fields", [{"hours": 0}, {"title": " "}, {"title": "x" * 81}, {"place": "x" * 201}])
async def test_invalid_content_is_refused(admin, fields):
    assert read_error(await admin.post("events", build_event(**fields))) == (422, "invalid_input")


async def test_request_whose_start_has_passed_must_be_edited_before_approval(admin, member):
    event = await create_event(member)

    with advance_clock(days=3):
        assert read_error(await post_action(admin, event, "approve")) == (409, "event_start_passed")
        await put_event(admin, event, **build_period())
        assert read_body(await post_action(admin, event, "approve"))["status"] == "scheduled"


async def test_concurrent_approval_and_rejection_have_one_winner(admin, member):
    event = await create_event(member)

    responses = await asyncio.gather(
        post_action(admin, event, "approve"), post_action(admin, event, "reject", reason="No hall")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_repeated_create_stores_one_event(member):
    body = build_event()

    responses = await asyncio.gather(*(member.post("events", body) for _ in range(3)))

    assert [response.status_code for response in responses] == [201] * 3
    assert await list_event_ids(member) == [body["id"]]


async def test_request_repeated_after_its_start_gets_the_stored_event(member):
    body = build_event()
    await member.post("events", body)

    with advance_clock(days=3):
        assert read_body(await member.post("events", body))["id"] == body["id"]


async def test_id_of_another_creator_is_refused(member, other_member):
    body = build_event()
    await member.post("events", body)

    assert read_error(await other_member.post("events", body)) == (409, "id_conflict")


async def test_cancelled_event_stays_listed_with_its_reason(admin, member):
    await post_action(admin, await create_event(admin), "cancel", reason="Heavy rain")

    [row] = (await member.read("events", view="upcoming"))["items"]

    assert (row["status"], row["reason"]) == ("cancelled", "Heavy rain")


async def test_completed_event_cannot_be_cancelled(admin):
    assert read_error(await post_action(admin, await create_past_event(admin), "cancel")) == (409, "event_ended")
