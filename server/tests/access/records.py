"""The users and records that samples refer to."""

from dataclasses import dataclass

from tests.helpers import members
from tests.helpers.factory import Factory, UserClient
from tests.helpers.responses import read_body

INACTIVE_STATUSES = ("pending", "rejected", "deactivated")
RECORD_FACTORIES = {}


def register_record(create):
    """Make `create_<kind>(records)` the source of `Ref("<kind>")`."""
    kind = create.__name__.removeprefix("create_")
    assert kind not in RECORD_FACTORIES, f"kind {kind} is registered twice."
    RECORD_FACTORIES[kind] = create
    return create


@dataclass(frozen=True)
class Group:
    """An organization on the pro plan. `peer` is the other party of every record between two members."""

    factory: Factory
    admin: UserClient
    member: UserClient
    peer: UserClient

    async def create_member(self, **options):
        return await self.factory.create_member(self.admin, **options)


async def create_group(factory):
    admin = await factory.create_admin()
    read_body(await admin.post("plan", members.build_receipt()))
    return Group(factory, admin, await factory.create_member(admin), await factory.create_member(admin))


class Records:
    """Creates each kind of record of `owner` on first use."""

    def __init__(self, group, owner):
        self.group, self.admin, self.owner = group, group.admin, owner
        self._values = {"org": owner.org_id, "owner": owner.user_id, "peer": group.peer.user_id, "phone": owner.phone}

    async def get_value(self, kind):
        if kind not in self._values:
            self._values[kind] = await RECORD_FACTORIES[kind](self)
        return self._values[kind]


async def create_records(group, kinds):
    """Create the records of `kinds` for a new member of `group`."""
    records = Records(group, await group.create_member())
    for kind in kinds:
        await records.get_value(kind)
    return records
