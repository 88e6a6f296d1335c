from tests.helpers.events import create_event, post_action
from tests.helpers.live import open_socket, receive_message


async def test_admin_is_notified_of_a_request(server_address, admin, member):
    async with open_socket(server_address, admin) as socket:
        event = await create_event(member)

        message = await receive_message(socket)

    assert message == {"type": "change", "orgId": admin.org_id, "resource": "event", "id": event["id"]}


async def test_author_is_notified_of_a_rejection(server_address, admin, member):
    async with open_socket(server_address, member) as socket:
        event = await create_event(member)
        await post_action(admin, event, "reject", reason="No hall")

        assert [(await receive_message(socket))["id"] for _ in range(2)] == [event["id"]] * 2


async def test_other_member_is_notified_only_of_the_approved_request(server_address, admin, member, other_member):
    async with open_socket(server_address, other_member) as socket:
        await post_action(admin, await create_event(member), "reject", reason="No hall")
        approved = await create_event(member)
        await post_action(admin, approved, "approve")

        assert (await receive_message(socket))["id"] == approved["id"]


async def test_deactivated_member_is_not_notified_of_an_event(server_address, factory, admin):
    other_admin = await factory.create_admin("Vikram Deshmukh")
    await factory.add_membership(admin, other_admin, status="deactivated")

    async with open_socket(server_address, other_admin) as socket:
        await create_event(admin)
        own_event = await create_event(other_admin)

        assert (await receive_message(socket))["id"] == own_event["id"]
