from dataclasses import replace

import pytest
from websockets import ConnectionClosed

from tests.helpers.ledger import submit_payment
from tests.helpers.live import open_socket, receive_message


async def test_admin_is_notified_of_a_payment_submitted_to_another_instance(server_address, admin, member):
    async with open_socket(server_address, admin) as socket:
        payment = await submit_payment(member)

        message = await receive_message(socket)

    assert message == {"type": "change", "orgId": admin.org_id, "resource": "payment", "id": payment["id"]}


async def test_member_is_not_notified_of_the_payment_of_another(server_address, member, other_member):
    async with open_socket(server_address, member) as socket:
        await submit_payment(other_member)
        own_payment = await submit_payment(member)

        assert (await receive_message(socket))["id"] == own_payment["id"]


async def test_invalid_token_closes_the_socket(server_address, member):
    with pytest.raises(ConnectionClosed, match="4401"):
        async with open_socket(server_address, replace(member, token="invalid")):
            pass


async def test_logout_closes_the_socket(server_address, member):
    async with open_socket(server_address, member) as socket:
        await member.post("/auth/logout")

        with pytest.raises(ConnectionClosed, match="4401"):
            await receive_message(socket)
