from io import BytesIO

import pytest
from PIL import Image

from tests.helpers.clock import advance_clock
from tests.helpers.images import create_image, post_image, upload_image
from tests.helpers.ledger import submit_payment
from tests.helpers.responses import read_error


async def get_image_url(member, content=None):
    payment = await submit_payment(member, imageKey=await upload_image(member, content))
    return (await member.read(f"payments/{payment['id']}"))["image"]["url"]


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", create_image("GIF"), create_image("WEBP"), create_image("JPEG", (400, 400))[:-900]],
    ids=["empty", "pdf", "gif", "webp", "truncated jpeg"],
)
async def test_file_that_is_not_a_jpeg_or_png_is_refused(member, content):
    assert read_error(await post_image(member, content)) == (422, "image_unsupported")


async def test_file_over_eight_megabytes_is_refused(member):
    content = create_image().ljust(8 * 1024 * 1024 + 1, b"\0")

    assert read_error(await post_image(member, content)) == (413, "image_too_large")


async def test_image_with_too_many_pixels_is_refused(member):
    assert read_error(await post_image(member, create_image(size=(5100, 5000)))) == (422, "image_too_many_pixels")


async def test_stored_image_has_no_metadata(client, member):
    exif = Image.Exif()
    exif[0x010F] = "Phone maker"
    url = await get_image_url(member, create_image("JPEG", exif=exif))

    with Image.open(BytesIO((await client.get(url)).content)) as stored_image:
        assert dict(stored_image.getexif()) == {}


async def test_altered_signature_is_refused(client, member):
    url = await get_image_url(member)

    assert read_error(await client.get(url[:-4] + "zzzz")) == (403, "image_link_expired")


async def test_signed_url_expires_within_an_hour(client, member):
    url = await get_image_url(member)

    with advance_clock(hours=1):
        assert read_error(await client.get(url)) == (403, "image_link_expired")
