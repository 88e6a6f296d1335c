"""Settings and the less common kinds of membership. All people and UPI ids are invented."""

from datetime import timedelta
from uuid import uuid4

from dev.seed.clock import travel_to
from dev.seed.groups import SampleGroup, apply_to_group
from mandali.core.clock import get_now
from mandali.members.linking import add_member
from mandali.members.schemas import MemberCreate
from mandali.members.service import deactivate_member, reject_member
from mandali.organizations.models import Plan
from mandali.settings.plans import set_plan
from mandali.settings.schemas import SettingsUpdate
from mandali.settings.service import update_settings


async def seed_members(jyoti: SampleGroup, sahyadri: SampleGroup) -> None:
    with travel_to(get_now() - timedelta(days=190)):
        await _set_upi_id(jyoti, "jyotishg@examplebank")
        await _set_upi_id(sahyadri, "sahyadri@examplebank")
    # Recent, so that Sahyadri's members see the notice of the change.
    await _set_upi_id(sahyadri, "sahyadrichit@examplebank")

    await _add_member_without_login(jyoti, "Tarabai Raut", "+919000000201")
    await _add_member_without_login(sahyadri, "Dattatray Kadam", None)
    await apply_to_group(jyoti, sahyadri.user_ids["Sanjay Mane"])
    async with jyoti.act_as(jyoti.admin_name) as (session, admin):
        await deactivate_member(session, admin, jyoti.user_ids["Rani Salve"])
        await reject_member(session, admin, sahyadri.user_ids["Sanjay Mane"], "Our group is for women in Nashik.")

    async with sahyadri.act_as(sahyadri.admin_name) as (session, admin):
        await set_plan(session, admin.organization, None, Plan.PRO, get_now() + timedelta(days=200))


async def _set_upi_id(group: SampleGroup, upi_id: str) -> None:
    async with group.act_as(group.admin_name) as (session, admin):
        await update_settings(session, admin, SettingsUpdate(upi_id=upi_id))


async def _add_member_without_login(group: SampleGroup, name: str, contact_phone: str | None) -> None:
    async with group.act_as(group.admin_name) as (session, admin):
        await add_member(session, admin, MemberCreate(id=uuid4(), name=name, contact_phone=contact_phone))
