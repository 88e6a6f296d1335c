"""These fail when a route or an id input is added without a sample."""

import pytest
from fastapi.routing import iter_route_contexts

from tests.access.calls import Access
from tests.access.document import DOCUMENT, DOCUMENTED_APP, OPERATIONS, iterate_inputs
from tests.access.samples import SAMPLES

# Each has tests of its own.
UNDOCUMENTED_PATHS = {"/openapi.json", "/live", "/delete-account", "/health", "/ready"}


def test_every_operation_has_a_sample():
    assert {sample.operation_id for sample in SAMPLES} == set(OPERATIONS)


def test_every_route_is_documented():
    paths = {route.path for route in iter_route_contexts(DOCUMENTED_APP.routes)}

    assert paths - UNDOCUMENTED_PATHS == set(DOCUMENT["paths"])


def test_only_public_operations_lack_a_security_requirement():
    unsecured_ids = {name for name, operation in OPERATIONS.items() if "security" not in operation.definition}

    assert unsecured_ids == {sample.operation_id for sample in SAMPLES if sample.access is Access.PUBLIC}


def test_organization_routes_require_a_membership():
    accesses = {sample.access for sample in SAMPLES if "{orgId}" in OPERATIONS[sample.operation_id].path}

    assert accesses == {Access.MEMBER, Access.ADMIN}


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_every_id_input_has_a_ref(operation_id):
    id_locations = {location for location, schema in iterate_inputs(operation_id) if schema.get("format") == "uuid"}
    samples = [sample for sample in SAMPLES if sample.operation_id == operation_id]

    assert id_locations <= {location for sample in samples for location in sample.find_refs()}
