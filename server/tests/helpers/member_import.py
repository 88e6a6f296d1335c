import json
from pathlib import Path
from uuid import UUID

from sqlalchemy import update

from mandali.core.database import open_transaction
from mandali.organizations.models import Organization, Plan
from tests.helpers.responses import read_body

SAMPLE = (Path(__file__).parents[3] / "cases/members.csv").read_text(encoding="utf-8")
HEADER = "Member No,Name,Phone,Joined On,Savings,Arrears"


def build_register(*rows, header=HEADER):
    return "\n".join([header, *rows])


async def post_register(admin, path, text, answers, **params):
    files = {"file": ("members.csv", text.encode())}
    return await admin.request("POST", path, files=files, data={"answers": json.dumps(answers or {})}, params=params)


async def preview_register(admin, text, answers=None):
    return read_body(await post_register(admin, "member-imports/preview", text, answers))


async def post_import(admin, text, answers=None, **params):
    return await post_register(admin, "member-imports", text, answers, **{"asOfDate": "2026-03-31", **params})


async def import_register(admin, text, answers=None, **params):
    return read_body(await post_import(admin, text, answers, **params))


async def list_members(admin):
    """Return the details of each member by member number."""
    members = (await admin.read("directory"))["items"]
    return {member["memberNumber"]: await admin.read(f"members/{member['userId']}") for member in members}


async def list_accounts(admin):
    """Return each member's name, savings and owed amount by member number."""
    return {
        number: (member["name"], member["totals"]["savingsPaise"], member["owedPaise"])
        for number, member in (await list_members(admin)).items()
    }


def list_codes(issues):
    return [(issue["rowNumber"], issue["code"]) for issue in issues]


async def grant_pro_plan(resources, admin):
    async with open_transaction(resources) as session:
        await session.execute(update(Organization).where(Organization.id == UUID(admin.org_id)).values(plan=Plan.PRO))
