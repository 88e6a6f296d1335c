"""Who is told of a change on `/live`."""

from dataclasses import replace

import pytest
from websockets import ConnectionClosed

from tests.access.records import INACTIVE_STATUSES, create_records
from tests.helpers.live import open_socket, receive_message
from tests.helpers.members import post_action
from tests.helpers.responses import read_body
from tests.helpers.support import create_ticket

PRIVATE_KINDS = ("payment", "due", "event_request", "ticket")


async def receive_change_ids(socket, user):
    """Return the ids of the changes so far. Messages keep their order, so a new ticket of `user` marks the end."""
    last_id, record_ids = (await create_ticket(user, "operator"))["id"], set()
    while (record_id := (await receive_message(socket))["id"]) != last_id:
        record_ids.add(record_id)
    return record_ids


async def find_announced_kinds(server_address, group, listener):
    kinds = (*PRIVATE_KINDS, "event")
    async with open_socket(server_address, listener) as socket:
        records = await create_records(group, kinds)
        record_ids = await receive_change_ids(socket, listener)
    return {kind for kind in kinds if await records.get_value(kind) in record_ids}


async def test_anonymous_socket_is_closed(server_address, group):
    with pytest.raises(ConnectionClosed, match="4401"):
        async with open_socket(server_address, replace(group.admin, token="")):
            pass


async def test_admin_is_notified_of_every_record(server_address, group):
    assert await find_announced_kinds(server_address, group, group.admin) == {*PRIVATE_KINDS, "event"}


async def test_member_is_notified_of_no_record_of_another_member(server_address, group):
    assert await find_announced_kinds(server_address, group, group.member) == {"event"}


async def test_admin_of_another_organization_is_not_notified(server_address, group, other_group):
    assert await find_announced_kinds(server_address, group, other_group.admin) == set()


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_admin_is_not_notified(server_address, group, status):
    listener = await group.create_member(role="admin", status=status)

    assert await find_announced_kinds(server_address, group, listener) == set()


async def test_deactivation_applies_to_an_open_socket(server_address, group):
    listener = await group.create_member(role="admin")
    async with open_socket(server_address, listener) as socket:
        read_body(await post_action(group.admin, listener, "deactivate"))
        await create_records(group, PRIVATE_KINDS)

        assert await receive_change_ids(socket, listener) == {listener.user_id}
