"""The sample groups and their members. All people are invented."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import load_test_accounts
from mandali.accounts.service import create_user
from mandali.core.database import open_transaction
from mandali.core.resources import Resources
from mandali.members.service import approve_member
from mandali.organizations.access import Actor, authorize_member
from mandali.organizations.joining import join_organization
from mandali.organizations.schemas import OrganizationCreate
from mandali.organizations.service import create_organization

# The first name of a group is its admin.
JYOTI_NAMES = [
    *("Asha Jadhav", "Sunita Devi", "Meena Patil", "Rekha Kale", "Geeta More", "Kavita Shinde", "Lata Pawar"),
    *("Nanda Gaikwad", "Pooja Wagh", "Savita Bhosale", "Farida Shaikh", "Anita Chavan", "Mangal Sonawane"),
    *("Shobha Nikam", "Vandana Ahire", "Usha Thorat", "Jyotsna Borse", "Kalpana Gite", "Rani Salve", "Mary D'Souza"),
]
SAHYADRI_NAMES = ["Vikram Deshmukh", "Asha Jadhav", "Imran Pathan", "Prakash Joshi", "Neha Kulkarni", "Sanjay Mane"]
APPLICANT_NAMES = ["Deepa Khairnar", "Swati Bagul"]


@dataclass(frozen=True)
class SampleGroup:
    resources: Resources
    org_id: UUID
    name: str
    join_code: str
    admin_name: str
    user_ids: dict[str, UUID]

    @asynccontextmanager
    async def act_as(self, member_name: str) -> AsyncIterator[tuple[AsyncSession, Actor]]:
        async with open_transaction(self.resources) as session:
            yield session, await authorize_member(session, self.org_id, self.user_ids[member_name])


async def create_users(resources: Resources) -> dict[str, UUID]:
    accounts = load_test_accounts()
    phones = {account.name: account.phone for account in accounts}
    user_ids = {}
    async with open_transaction(resources) as session:
        for index, name in enumerate(dict.fromkeys(JYOTI_NAMES + SAHYADRI_NAMES + APPLICANT_NAMES)):
            phone = phones.get(name, f"+9190000001{index:02}")
            user_ids[name] = (await create_user(session, resources.settings, phone, name, accounts[0].password)).id
    return user_ids


async def create_group(resources: Resources, name: str, branch: str, user_ids: dict[str, UUID]) -> SampleGroup:
    admin_name, *member_names = user_ids
    async with open_transaction(resources) as session:
        request = OrganizationCreate(name=name, branch=branch)
        organization = await create_organization(session, user_ids[admin_name], request)
    group = SampleGroup(resources, organization.id, name, str(organization.join_code), admin_name, user_ids)
    for member_name in member_names:
        await apply_to_group(group, user_ids[member_name])
        async with group.act_as(admin_name) as (session, admin):
            await approve_member(session, admin, user_ids[member_name])
    return group


async def apply_to_group(group: SampleGroup, user_id: UUID) -> None:
    async with open_transaction(group.resources) as session:
        await join_organization(session, user_id, group.join_code)
