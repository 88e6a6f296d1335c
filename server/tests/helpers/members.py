from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from mandali.audit.models import AuditEntry
from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from tests.helpers.responses import read_body


def build_placeholder(name="Tara Bai", **fields):
    return {"id": str(uuid4()), "name": name, **fields}


async def add_placeholder(admin, name="Tara Bai", **fields):
    return read_body(await admin.post("members", build_placeholder(name, **fields)))


async def count_active_members(admin):
    return len((await admin.read("members", status="active"))["items"])


async def fill_organization(admin, active_count):
    for _ in range(active_count - await count_active_members(admin)):
        await add_placeholder(admin)


async def post_action(admin, member, action, **body):
    return await admin.post(f"members/{member.user_id}/{action}", body or None)


async def get_own_membership(user):
    memberships = (await user.read("/me/memberships"))["items"]
    return next(membership for membership in memberships if membership["orgId"] == user.org_id)


def build_receipt(days=30, purchase_id=None):
    return {"receipt": f"fake:{purchase_id or uuid4()}:{int((get_now() + timedelta(days=days)).timestamp())}"}


async def get_last_audit_entry(resources, admin):
    entries = select(AuditEntry).where(AuditEntry.org_id == UUID(admin.org_id))
    async with open_transaction(resources) as session:
        return await session.scalar(entries.order_by(AuditEntry.id.desc()).limit(1))
