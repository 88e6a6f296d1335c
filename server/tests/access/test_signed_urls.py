"""A signed URL is the only credential of an image, and only the owning record's route gives it out."""

import pytest
from httpx2 import URL

from tests.access.records import create_records
from tests.helpers.responses import read_error

REFUSAL = (403, "image_link_expired")


@pytest.fixture(scope="module")
async def records(group):
    return await create_records(group, ["payment"])


@pytest.fixture(scope="module")
async def image(records):
    return (await records.owner.read(f"payments/{await records.get_value('payment')}"))["image"]


@pytest.mark.parametrize("name", ["url", "thumbnailUrl"])
async def test_signed_url_needs_no_token(client, image, name):
    assert (await client.get(image[name])).headers["Content-Type"] == "image/jpeg"


async def test_signature_is_invalid_for_another_image(client, other_group, image):
    other_key = await (await create_records(other_group, [])).get_value("proof")

    assert read_error(await client.get(image["url"].replace(image["key"], other_key))) == REFUSAL


async def test_expiry_cannot_be_extended(client, image):
    url = URL(image["url"])

    response = await client.get(url.copy_set_param("expires", int(url.params["expires"]) + 1))

    assert read_error(response) == REFUSAL


@pytest.mark.parametrize("expires", [-1, 2**32, 10**100])
async def test_expiry_out_of_range_is_invalid(client, image, expires):
    assert read_error(await client.get(URL(image["url"]).copy_set_param("expires", expires))) == (422, "invalid_input")


async def test_admin_token_does_not_replace_the_signature(group, image):
    response = await group.admin.get(f"/media/{image['key']}/full", expires=2**31 - 1, signature="")

    assert read_error(response) == REFUSAL
