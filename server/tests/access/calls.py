"""Turns a sample into a request, and sends it."""

import json
from copy import deepcopy
from dataclasses import dataclass, field
from enum import Enum, auto
from urllib.parse import quote

from tests.access.document import OPERATIONS
from tests.access.records import Records
from tests.helpers.images import create_image


class Access(Enum):
    PUBLIC = auto()
    USER = auto()
    MEMBER = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class Ref:
    """Stands for the value that `Records` has for `kind`."""

    kind: str


@dataclass(frozen=True)
class Sample:
    """A request that succeeds for a caller with `access`. The path parameter `orgId` is implied."""

    operation_id: str
    access: Access
    body: dict | None = None
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    # The name and content of a multipart request's `file`. Without it, that is an image.
    file: tuple | None = None

    def build_template(self):
        org_path = {"orgId": Ref("org")} if "{orgId}" in OPERATIONS[self.operation_id].path else {}
        return {"path": org_path | self.path, "query": self.query, "body": self.body}

    def find_refs(self):
        return {location: value for location, value in iterate_values(self.build_template()) if isinstance(value, Ref)}


@dataclass(frozen=True)
class Call:
    """`inputs` has the keys `path`, `query` and `body`."""

    operation_id: str
    inputs: dict
    file: tuple | None = None

    def replace_input(self, location, value):
        inputs = container = deepcopy(self.inputs)
        for key in location[:-1]:
            if isinstance(container, dict) and not container.get(key):
                container[key] = [None] if location[location.index(key) + 1] == 0 else {}
            container = container[key]
        container[location[-1]] = value
        return Call(self.operation_id, inputs, self.file)

    async def send(self, user):
        operation = OPERATIONS[self.operation_id]
        path = operation.path.format(**{name: quote(str(value)) for name, value in self.inputs["path"].items()})
        headers = {"Authorization": f"Bearer {user.token}"} if user.token else {}
        options = {}
        if "multipart/form-data" in operation.definition.get("requestBody", {}).get("content", {}):
            options["files"] = {"file": self.file or ("proof.png", create_image(), "image/png")}
            fields = self.inputs["body"] or {}
            options["data"] = {name: value.encode(errors="surrogatepass") for name, value in fields.items()}
        elif self.inputs["body"] is not None:
            # The ASCII output of `json.dumps` can carry a lone surrogate.
            options["content"] = json.dumps(self.inputs["body"])
            headers["Content-Type"] = "application/json"
        return await user.http.request(operation.method, path, params=self.inputs["query"], headers=headers, **options)


async def build_call(sample, records):
    call = Call(sample.operation_id, sample.build_template(), sample.file)
    for location, ref in sample.find_refs().items():
        call = call.replace_input(location, await records.get_value(ref.kind))
    return call


def iterate_values(value, location=()):
    if isinstance(value, dict | list):
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            yield from iterate_values(item, (*location, key))
    else:
        yield location, value


async def prepare_call(sample, group):
    """Return the call, and a caller who may send it. A user's own routes get a new user, since some end the session."""
    owner = group.member if sample.access in (Access.MEMBER, Access.ADMIN) else await group.create_member()
    return await build_call(sample, Records(group, owner)), group.admin if sample.access is Access.ADMIN else owner
