"""An id that the caller may not use must get the same response as an id that does not exist."""

from uuid import uuid4

import pytest

from tests.access.calls import Access, Ref, prepare_call
from tests.access.document import OPERATIONS
from tests.access.records import create_records
from tests.access.samples import SAMPLES, parametrize_samples
from tests.helpers.ledger import create_due
from tests.helpers.responses import read_error

NON_ID_KINDS = {"new_id", "join_code", "receipt", "phone"}
# Every active member may use these.
SHARED_KINDS = {"org", "peer", "event", "schedule"}
PRIVATE_KINDS = ("chit", "payment", "advance", "payout_due", "due", "proof", "event_request", "ticket", "phone")
REFUSALS = {
    (403, "membership_inactive"),
    (403, "admin_required"),
    (404, "not_found"),
    (422, "image_key_unknown"),
    (422, "target_invalid"),
}
# These succeed with an unknown id: the first ignores it, and the others skip that item.
LENIENT_INPUTS = {
    ("check_duplicate_payment", ("body", "id")),
    ("verify_payments", ("body", "payments", 0, "id")),
    ("verify_matches", ("body", "payments", 0, "id")),
}


async def create_history(group):
    """Give a member a row in every list, so that a filter on their id has something to expose."""
    records = await create_records(group, PRIVATE_KINDS)
    await create_due(group.admin, records.owner)
    return records


@pytest.fixture(scope="module")
async def other_organization_records(other_group):
    return await create_history(other_group)


@pytest.fixture(scope="module")
async def other_member_records(group):
    return await create_history(group)


def find_id_refs(sample, excluded_kinds=frozenset()):
    return {
        location: ref for location, ref in sample.find_refs().items() if ref.kind not in NON_ID_KINDS | excluded_kinds
    }


def select_samples(excluded_kinds=frozenset()):
    return [sample for sample in SAMPLES if find_id_refs(sample, excluded_kinds)]


async def check_foreign_ids(group, sample, foreign_records, excluded_kinds=frozenset()):
    call, caller = await prepare_call(sample, group)
    for location, ref in find_id_refs(sample, excluded_kinds).items():
        foreign_id, unknown_id = await foreign_records.get_value(ref.kind), str(uuid4())

        response = await call.replace_input(location, foreign_id).send(caller)
        unknown_response = await call.replace_input(location, unknown_id).send(caller)

        assert response.status_code == unknown_response.status_code, location
        assert response.text == unknown_response.text.replace(unknown_id, foreign_id), location
        is_filter = location[0] == "query" and OPERATIONS[sample.operation_id].method == "GET"
        is_lenient = is_filter or (sample.operation_id, location) in LENIENT_INPUTS
        assert (is_lenient and response.is_success) or read_error(response) in REFUSALS, (location, response.text)


@parametrize_samples(Access.USER, Access.MEMBER, Access.ADMIN, samples=select_samples())
async def test_id_of_another_organization_is_unknown(group, other_organization_records, sample):
    await check_foreign_ids(group, sample, other_organization_records)


@parametrize_samples(Access.USER, Access.MEMBER, samples=select_samples(SHARED_KINDS))
async def test_id_of_another_member_is_unknown(group, other_member_records, sample):
    await check_foreign_ids(group, sample, other_member_records, SHARED_KINDS)


async def read_unfiltered_lists(user, *accesses):
    """Return the text of every read that takes no record id."""
    texts = []
    for sample in SAMPLES:
        operation = OPERATIONS[sample.operation_id]
        if operation.method == "GET" and sample.access in accesses and not sample.path:
            query = {name: value for name, value in sample.query.items() if not isinstance(value, Ref)}
            response = await user.get(operation.path.format(orgId=user.org_id), **query)
            assert response.is_success, response.text
            texts.append(response.text)
    return "".join(texts)


async def find_exposed_kinds(records, text):
    return {kind for kind in PRIVATE_KINDS if await records.get_value(kind) in text}


async def test_lists_show_a_member_their_own_records(other_member_records):
    text = await read_unfiltered_lists(other_member_records.owner, Access.USER, Access.MEMBER)

    assert await find_exposed_kinds(other_member_records, text) == set(PRIVATE_KINDS)


async def test_lists_hide_the_records_of_another_member(group, other_member_records):
    text = await read_unfiltered_lists(group.member, Access.USER, Access.MEMBER)

    assert await find_exposed_kinds(other_member_records, text) == set()


async def test_lists_of_an_admin_of_two_organizations_are_separate(group, other_group, other_organization_records):
    admin = await group.create_member(role="admin")
    await group.factory.add_membership(other_group.admin, admin, role="admin")

    text = await read_unfiltered_lists(admin, Access.MEMBER, Access.ADMIN)

    assert await find_exposed_kinds(other_organization_records, text) == set()
