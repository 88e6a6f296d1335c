"""Creates signed-in users and memberships directly, so that a test exercises only its own subject."""

from dataclasses import dataclass, replace
from itertools import count
from uuid import UUID

from httpx2 import AsyncClient
from sqlalchemy import func, select

from mandali.accounts.service import create_user
from mandali.accounts.sessions import start_session
from mandali.core.database import open_transaction
from mandali.organizations.models import Membership
from tests.helpers.responses import read_body

PASSWORD = "correct horse"
_phone_numbers = count(9_100_000_000)


def generate_phone():
    return f"+91{next(_phone_numbers)}"


@dataclass(frozen=True)
class UserClient:
    """Calls the API as one user. A path without a leading slash is relative to `/orgs/{org_id}/`."""

    http: AsyncClient
    user_id: str
    phone: str
    token: str
    org_id: str | None = None

    async def request(self, method, path, **options):
        url = path if path.startswith("/") else f"/orgs/{self.org_id}/{path}".rstrip("/")
        return await self.http.request(method, url, headers={"Authorization": f"Bearer {self.token}"}, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def post(self, path, body=None):
        return await self.request("POST", path, json=body)

    async def patch(self, path, body):
        return await self.request("PATCH", path, json=body)

    async def read(self, path, **params):
        return read_body(await self.get(path, **params))

    def switch_to(self, org_id):
        return replace(self, org_id=org_id)


class Factory:
    def __init__(self, resources, http):
        self.resources = resources
        self.http = http

    async def create_user(self, name="Meena Patil", password=PASSWORD):
        settings = self.resources.settings
        async with open_transaction(self.resources) as session:
            user = await create_user(session, settings, generate_phone(), name, password)
            token = await start_session(session, settings, user.id, "test-device", "1.0.0")
        return UserClient(self.http, str(user.id), user.phone, token)

    async def create_admin(self, name="Asha Jadhav"):
        """Create a user and an organization of which they are the only admin."""
        user = await self.create_user(name)
        organization = read_body(await user.post("/orgs", {"name": "Jyoti Self-Help Group", "branch": "Nashik"}))
        return user.switch_to(organization["id"])

    async def create_member(self, admin, name="Meena Patil", role="member", status="active"):
        return await self.add_membership(admin, await self.create_user(name), role, status)

    async def add_membership(self, admin, user, role="member", status="active"):
        org_id = UUID(admin.org_id)
        last_number = select(func.max(Membership.member_number)).where(Membership.org_id == org_id)
        async with open_transaction(self.resources) as session:
            number = None if status in ("pending", "rejected") else await session.scalar(last_number) + 1
            session.add(
                Membership(org_id=org_id, user_id=UUID(user.user_id), role=role, status=status, member_number=number)
            )
        return user.switch_to(admin.org_id)
