"""The users and records that samples refer to."""

from dataclasses import dataclass, replace
from uuid import uuid4

from tests.helpers import events, ledger, members
from tests.helpers.factory import Factory, UserClient
from tests.helpers.images import upload_image
from tests.helpers.responses import read_body
from tests.helpers.support import create_ticket

INACTIVE_STATUSES = ("pending", "rejected", "deactivated")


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
            self._values[kind] = await getattr(self, f"_create_{kind}")()
        return self._values[kind]

    async def _create_new_id(self):
        return str(uuid4())

    async def _create_join_code(self):
        return (await (await self.group.factory.create_admin()).read(""))["joinCode"]

    async def _create_receipt(self):
        return members.build_receipt()["receipt"]

    async def _create_applicant(self):
        return (await self.group.create_member(status="pending")).user_id

    async def _create_active_member(self):
        return (await self.group.create_member()).user_id

    async def _create_deactivated_member(self):
        return (await self.group.create_member(status="deactivated")).user_id

    async def _create_other_admin(self):
        return (await self.group.create_member(role="admin")).user_id

    async def _create_placeholder(self):
        return (await members.add_placeholder(self.admin))["userId"]

    async def _create_linked_member(self):
        user_id, body = await self._create_applicant(), {"linkToUserId": await self._create_placeholder()}
        read_body(await self.admin.post(f"members/{user_id}/approve", body))
        return user_id

    async def _create_saver(self):
        saver = await self.group.create_member()
        await ledger.add_savings(self.admin, saver, 500_00)
        return saver.user_id

    async def _create_proof(self):
        return await upload_image(self.owner)

    async def _create_photo(self):
        return await upload_image(replace(self.owner, org_id=None))

    async def _create_payment(self):
        return (await ledger.submit_payment(self.owner, imageKey=await self.get_value("proof")))["id"]

    async def _create_admin_entry(self):
        return (await ledger.submit_payment(self.admin, memberUserId=self.owner.user_id))["id"]

    async def _create_advance(self):
        """No due is a fine, so the whole payment stays an advance."""
        return (await ledger.create_verified_payment(self.admin, self.owner, allocationTargets=["fine"]))["id"]

    async def _create_payout_due(self):
        advance = {"id": await self.get_value("advance")}
        return read_body(await ledger.post_refund(self.admin, advance, 100_00))["id"]

    async def _create_due(self):
        """`peer` owes it to `owner`, who can therefore waive it."""
        fields = {"creditorUserId": self.owner.user_id, "category": "other"}
        return (await ledger.create_due(self.admin, self.group.peer, **fields))["id"]

    async def _create_event(self):
        return (await events.create_event(self.admin))["id"]

    async def _create_past_event(self):
        return (await events.create_past_event(self.admin))["id"]

    async def _create_event_request(self):
        return (await events.create_event(self.owner))["id"]

    async def _create_ticket(self):
        return (await create_ticket(self.owner))["id"]


async def create_records(group, kinds):
    """Create the records of `kinds` for a new member of `group`."""
    records = Records(group, await group.create_member())
    for kind in kinds:
        await records.get_value(kind)
    return records
