from datetime import timedelta

from mandali.core.clock import get_now
from tests.helpers.images import upload_image
from tests.helpers.live import open_socket, receive_message
from tests.helpers.responses import read_body, read_error


async def patch_profile(user, edited_at=None, **fields):
    return await user.request("PATCH", "/me", json={"updatedAt": (edited_at or get_now()).isoformat(), **fields})


async def test_photo_is_served_from_the_profile(client, user):
    await patch_profile(user, photoKey=await upload_image(user))

    assert (await client.get((await user.read("/me"))["photo"]["url"])).status_code == 200


async def test_name_edit_keeps_the_photo(user):
    photo_key = await upload_image(user)
    await patch_profile(user, photoKey=photo_key)

    profile = read_body(await patch_profile(user, name="मीना पाटील"))

    assert (profile["name"], profile["photo"]["key"]) == ("मीना पाटील", photo_key)


async def test_null_removes_the_photo(user):
    await patch_profile(user, photoKey=await upload_image(user))

    assert read_body(await patch_profile(user, photoKey=None))["photo"] is None


async def test_upload_of_another_user_is_refused(factory, user):
    photo_key = await upload_image(await factory.create_user())

    assert read_error(await patch_profile(user, photoKey=photo_key)) == (422, "image_key_unknown")


async def test_repeated_edit_changes_nothing(user):
    edited_at = get_now() + timedelta(minutes=5)
    profile = read_body(await patch_profile(user, edited_at, name="Meena Kale"))

    assert read_body(await patch_profile(user, edited_at, name="Meena Kale")) == profile


async def test_older_edit_loses_and_gets_the_current_profile(user):
    offline_edit_time = get_now()
    await patch_profile(user, name="Newer Name")

    response = await patch_profile(user, offline_edit_time, name="Older Name")

    assert read_error(response) == (409, "edit_conflict")
    assert response.json()["details"]["current"]["name"] == "Newer Name"


async def test_edit_from_a_fast_clock_does_not_block_later_edits(user):
    await patch_profile(user, get_now() + timedelta(days=1), name="First Name")

    assert read_body(await patch_profile(user, name="Second Name"))["name"] == "Second Name"


async def test_admin_is_notified_of_a_new_name(server_address, admin, member):
    async with open_socket(server_address, admin) as socket:
        await patch_profile(member, name="Sunita Kale")

        message = await receive_message(socket)

    assert (message["resource"], message["id"]) == ("membership", member.user_id)
