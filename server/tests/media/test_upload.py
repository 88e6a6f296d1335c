from io import BytesIO

import pytest
from limits import RateLimitItemPerHour
from PIL import Image

from mandali.media.images import process_image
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


async def test_uploads_are_rate_limited_per_user(monkeypatch, member, other_member):
    monkeypatch.setattr("mandali.media.router.UPLOAD_LIMIT", RateLimitItemPerHour(1))
    await upload_image(member)

    assert read_error(await post_image(member, create_image())) == (429, "rate_limited")
    assert (await post_image(other_member, create_image())).status_code == 201


async def test_upload_holds_no_connection_during_image_work(monkeypatch, resources, member):
    connection_counts = []

    def record_connection_count(content):
        connection_counts.append(resources.engine.pool.checkedout())
        return process_image(content)

    monkeypatch.setattr("mandali.media.service.process_image", record_connection_count)

    await upload_image(member)

    assert connection_counts == [0]
