"""Values that PostgreSQL or Python cannot take, in every input of an otherwise valid request."""

import base64
import json
from uuid import uuid4

import pytest

from tests.access.calls import Access, prepare_call
from tests.access.document import iterate_inputs
from tests.access.samples import FIRST_SAMPLES, parametrize_samples
from tests.access.samples.values import PAST
from tests.helpers.responses import read_error

NUL_TEXT = "a\0b"
HUGE_INTEGER = 10**30
EXTREME_INSTANTS = ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+14:00"]
# A wrong value gets 403 from the signature check, or belongs to the cursor test.
SEPARATELY_TESTED_LOCATIONS = {("query", "expires"), ("query", "signature"), ("query", "cursor")}


def select_samples(location):
    return [sample for name, sample in FIRST_SAMPLES.items() if location in dict(iterate_inputs(name))]


def list_invalid_values(location, schema):
    match schema.get("type"), schema.get("format"):
        case "string", "binary":
            return []
        case "string", "date":
            return ["9999-12-31", "0001-01-01"]
        case "string", "date-time":
            return EXTREME_INSTANTS
        case "string", _ if "maxLength" in schema:
            return [NUL_TEXT, "a" * (schema["maxLength"] + 1), *(["a\ud800"] if location[0] == "body" else [])]
        case "string", _:
            return [NUL_TEXT]
        case "integer", _:
            return [HUGE_INTEGER, -HUGE_INTEGER]
        case "array", _:
            return [[None] * (schema["maxItems"] + 1)]
        case _:
            return []


def is_refusal_of(response, location):
    """A union's error is named after its variant, as in `counterparty.uuid`."""
    if read_error(response) != (422, "invalid_input"):
        return False
    name = ".".join(map(str, location[1:]))
    return any(field == name or field.startswith(f"{name}.") for field in response.json()["details"]["fields"])


@parametrize_samples(*Access, samples=[sample for name, sample in FIRST_SAMPLES.items() if any(iterate_inputs(name))])
async def test_invalid_value_is_refused_by_name(group, sample):
    call, caller = await prepare_call(sample, group)
    failures = []
    for location, schema in iterate_inputs(sample.operation_id):
        for value in [] if location in SEPARATELY_TESTED_LOCATIONS else list_invalid_values(location, schema):
            response = await call.replace_input(location, value).send(caller)
            if response.is_success or not is_refusal_of(response, location):
                failures.append((location, repr(value)[:40], response.status_code, response.text[:200]))

    assert failures == []


def encode_cursor(*values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


@parametrize_samples(*Access, samples=select_samples(("query", "cursor")))
async def test_invalid_cursor_is_refused(group, sample):
    call, caller = await prepare_call(sample, group)
    first_values = [NUL_TEXT, HUGE_INTEGER]
    # Any text is a valid position in a list that is sorted by name.
    if sample.operation_id not in {"list_members", "list_member_savings", "list_member_attendance"}:
        first_values += [*EXTREME_INSTANTS, "9999-12-31"]
    cursors = [encode_cursor(value, last_value) for value in first_values for last_value in (str(uuid4()), 1)]

    for cursor in [*cursors, encode_cursor(PAST, HUGE_INTEGER), NUL_TEXT, "बचत", "a" * 1001]:
        response = await call.replace_input(("query", "cursor"), cursor).send(caller)

        assert read_error(response) == (422, "invalid_input"), cursor


@pytest.mark.parametrize("search", ["\x1c", "%_\\", "9" * 80, "²", "१२३४"])
@parametrize_samples(*Access, samples=select_samples(("query", "search")))
async def test_unusual_search_text_is_accepted(group, sample, search):
    call, caller = await prepare_call(sample, group)

    assert (await call.replace_input(("query", "search"), search).send(caller)).status_code == 200
