from mandali.app import MAX_BODY_BYTES
from tests.helpers.images import create_image, post_image
from tests.helpers.responses import read_error

REFUSAL = (413, "body_too_large")


async def test_body_over_the_limit_is_refused(client):
    response = await client.post("/auth/code", json={"phone": "9" * MAX_BODY_BYTES})

    assert read_error(response) == REFUSAL


async def test_body_without_a_declared_length_is_refused_at_the_limit(client):
    chunk_sizes = []

    async def generate_chunks():
        for _ in range(100):
            chunk_sizes.append(MAX_BODY_BYTES // 2)
            yield b" " * chunk_sizes[-1]

    response = await client.post("/auth/code", content=generate_chunks(), headers={"Content-Type": "application/json"})

    assert (read_error(response), len(chunk_sizes)) == (REFUSAL, 3)


async def test_upload_over_its_own_limit_is_refused(member):
    assert read_error(await post_image(member, bytes(9 * 1024 * 1024))) == REFUSAL


async def test_upload_may_exceed_the_general_limit(member):
    assert (await post_image(member, create_image().ljust(2 * MAX_BODY_BYTES, b"\0"))).status_code == 201
