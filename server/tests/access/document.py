"""Reads the OpenAPI document, which decides what the access and schema tests cover."""

from dataclasses import dataclass

from dev.gateways import create_dev_gateways
from dev.settings import DevSettings
from mandali.app import create_app

# Never started, so it opens no connection.
DOCUMENTED_APP = create_app(DevSettings(), create_dev_gateways(DevSettings()))
DOCUMENT = DOCUMENTED_APP.openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


def iterate_inputs(operation_id):
    """Yield `(location, schema)` for every input at any depth. A location is like `("body", "marks", 0, "userId")`."""
    definition = OPERATIONS[operation_id].definition
    for parameter in definition.get("parameters", []):
        yield from _iterate_schemas((parameter["in"], parameter["name"]), parameter["schema"])
    for media_type in definition.get("requestBody", {}).get("content", {}).values():
        yield from _iterate_schemas(("body",), media_type["schema"])


def _iterate_schemas(location, schema):
    if "$ref" in schema:
        yield from _iterate_schemas(location, DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    elif variants := schema.get("anyOf") or schema.get("oneOf"):
        for variant in variants:
            yield from _iterate_schemas(location, variant)
    else:
        yield location, schema
        for name, property_schema in schema.get("properties", {}).items():
            yield from _iterate_schemas((*location, name), property_schema)
        if "items" in schema:
            yield from _iterate_schemas((*location, 0), schema["items"])
