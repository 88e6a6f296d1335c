from mandali.app import MAX_BODY_BYTES
from tests.helpers.images import create_image, post_image


async def test_body_over_the_limit_is_refused(client):
    response = await client.post("/auth/code", json={"phone": "9" * MAX_BODY_BYTES})

    assert response.status_code == 413


async def test_body_without_a_declared_length_is_refused_at_the_limit(client):
    chunk_sizes = []

    async def generate_chunks():
        for _ in range(100):
            chunk_sizes.append(MAX_BODY_BYTES // 2)
            yield b" " * chunk_sizes[-1]

    response = await client.post("/auth/code", content=generate_chunks(), headers={"Content-Type": "application/json"})

    assert (response.status_code, len(chunk_sizes)) == (413, 3)


async def test_upload_over_its_own_limit_is_refused(member):
    assert (await post_image(member, bytes(9 * 1024 * 1024))).status_code == 413


async def test_upload_may_exceed_the_general_limit(member):
    assert (await post_image(member, create_image().ljust(2 * MAX_BODY_BYTES, b"\0"))).status_code == 201
