from mandali.media.images import MAX_IMAGE_BYTES
from tests.access.document import OPERATIONS, iterate_inputs

# `binary` is an upload, which has the body limit.
BOUNDED_FORMATS = {"uuid", "date", "date-time", "binary"}


def has_limit(schema):
    if "enum" in schema or "const" in schema:
        return True
    match schema.get("type"):
        case "string":
            return "maxLength" in schema or schema.get("format") in BOUNDED_FORMATS
        case "integer" | "number":
            return bool(
                schema.keys() & {"minimum", "exclusiveMinimum"} and schema.keys() & {"maximum", "exclusiveMaximum"}
            )
        case "array":
            return "maxItems" in schema
        case "object":
            return "properties" in schema and not schema.get("additionalProperties")
        case other_type:
            return other_type in ("boolean", "null")


def test_every_input_has_a_stated_limit():
    unlimited_inputs = {
        (operation_id, location)
        for operation_id in OPERATIONS
        for location, schema in iterate_inputs(operation_id)
        if not has_limit(schema)
    }

    assert unlimited_inputs == set()


async def test_every_body_has_a_size_limit(group):
    content, status_codes = bytes(2 * MAX_IMAGE_BYTES), {}
    for operation_id, operation in OPERATIONS.items():
        if "requestBody" in operation.definition:
            path = operation.path.format_map(dict.fromkeys(("orgId", "id", "userId", "ticketId"), group.admin.org_id))
            response = await group.admin.request(operation.method, path, content=content)
            status_codes[operation_id] = response.status_code

    assert status_codes == dict.fromkeys(status_codes, 413)


async def test_body_without_a_content_length_has_the_size_limit(client):
    async def generate_chunks():
        for _ in range(2):
            yield bytes(MAX_IMAGE_BYTES)

    assert (await client.post("/auth/code", content=generate_chunks())).status_code == 413
