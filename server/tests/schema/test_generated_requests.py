"""Schemathesis generates valid and invalid requests, which go to the in-process API."""

import json

import hypothesis
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.calls import Access, prepare_call
from tests.access.document import DOCUMENT, OPERATIONS
from tests.access.samples import FIRST_SAMPLES, parametrize_samples

SEED = 2027
EXAMPLE_COUNT = 5
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
MAX_GENERATED_ITEM_COUNT = 20


def cap_item_count(schema):
    """Thousands of generated items take seconds and exceed the body limit. `test_invalid_input` covers `maxItems`."""
    return schema | {"maxItems": min(schema["maxItems"], MAX_GENERATED_ITEM_COUNT)} if "maxItems" in schema else schema


SCHEMA = schemathesis.openapi.from_dict(json.loads(json.dumps(DOCUMENT), object_hook=cap_item_count))
SCHEMA.config.generation.update(with_security_parameters=False)


def get_operation(sample):
    operation = OPERATIONS[sample.operation_id]
    return SCHEMA[operation.path][operation.method]


def generate_cases(strategy):
    """Hypothesis cannot await a request on the API's event loop, so it only generates and does not shrink."""
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


async def check_case(case, caller):
    """`requests` only serializes the case; the caller's ASGI transport sends it."""
    options = case.as_transport_kwargs(str(caller.http.base_url), {"Authorization": f"Bearer {caller.token}"})
    request = requests.Request(**options).prepare()
    response = await caller.http.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )
    case.validate_response(response, checks=CHECKS)


def has_generated_inputs(sample):
    definition = OPERATIONS[sample.operation_id].definition
    return "requestBody" in definition or any(item["in"] == "query" for item in definition.get("parameters", []))


FUZZED_SAMPLES = [sample for sample in FIRST_SAMPLES.values() if has_generated_inputs(sample)]


@parametrize_samples(*Access, samples=FIRST_SAMPLES.values())
async def test_response_to_the_sample_matches_the_schema(group, sample):
    call, caller = await prepare_call(sample, group)

    response = await call.send(caller)

    # Schemathesis reads the request's content, which an upload streams.
    await response.request.aread()
    get_operation(sample).Case(path_parameters=call.inputs["path"]).validate_response(response, checks=CHECKS)


@parametrize_samples(*Access, samples=FUZZED_SAMPLES)
async def test_generated_requests_get_documented_responses(group, sample):
    call, caller = await prepare_call(sample, group)
    # Generated ids name nothing. With the sample's ids, a valid body reaches the service's rules.
    id_names = {
        location[1] for location, ref in sample.find_refs().items() if location[0] == "body" and ref.kind != "new_id"
    }
    for mode in GenerationMode:
        for case in generate_cases(
            get_operation(sample).as_strategy(mode, path_parameters=call.inputs["path"] or None)
        ):
            if mode is GenerationMode.POSITIVE and isinstance(case.body, dict):
                case.body = case.body | {name: call.inputs["body"][name] for name in id_names}
            await check_case(case, caller)
