import asyncio
from uuid import uuid4

import pytest

from tests.helpers.members import post_action
from tests.helpers.responses import read_body, read_error


@pytest.fixture
def body():
    return {"id": str(uuid4()), "name": "Sakhi Bachat Gat"}


@pytest.fixture
async def creator(factory, body):
    user = await factory.create_user()
    return user.switch_to(read_body(await user.post("/orgs", body))["id"])


async def test_concurrent_repeats_create_one_organization(factory, body):
    user = await factory.create_user()

    responses = await asyncio.gather(*(user.post("/orgs", body) for _ in range(3)))

    assert len({read_body(response)["joinCode"] for response in responses}) == 1
    assert [item["orgId"] for item in (await user.read("/me/memberships"))["items"]] == [body["id"]]


async def test_same_id_with_other_values_is_refused(creator, body):
    assert read_error(await creator.post("/orgs", body | {"name": "Sahyadri Chit Fund"})) == (409, "id_conflict")


async def test_repeat_by_another_user_is_refused(factory, creator, body):
    for user in (await factory.create_user(), await factory.create_member(creator)):
        assert read_error(await user.post("/orgs", body)) == (409, "id_conflict")


async def test_repeat_after_demotion_omits_the_join_code(factory, creator, body):
    read_body(await post_action(await factory.create_member(creator, role="admin"), creator, "demote"))

    assert read_body(await creator.post("/orgs", body))["joinCode"] is None
