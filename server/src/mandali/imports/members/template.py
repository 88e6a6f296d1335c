"""The template lists the active members, so that their rows match them without a question."""

import codecs
import re
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.ledger.export import encode_rows, escape_cell
from mandali.organizations.directory import IS_ACTIVE, MEMBER_NAME, MEMBER_PHONE
from mandali.organizations.models import Membership

Language = Literal["en", "hi"]

HEADERS: dict[Language, list[str]] = {
    "en": ["Member No", "Name", "Phone", "Joined On", "Savings", "Arrears"],
    "hi": ["सदस्य नंबर", "नाम", "मोबाइल नंबर", "जुड़ने की तारीख", "बचत", "बकाया"],
}


async def build_template(session: AsyncSession, org_id: UUID, language: Language) -> bytes:
    members = await session.execute(
        select(Membership.member_number, MEMBER_NAME, MEMBER_PHONE)
        .join(User, User.id == Membership.user_id)
        .where(Membership.org_id == org_id, IS_ACTIVE)
        .order_by(Membership.member_number)
    )
    rows = [[number, escape_cell(name), _format_phone(phone), "", "", ""] for number, name, phone in members]
    return codecs.BOM_UTF8 + encode_rows([HEADERS[language], *rows])


def _format_phone(phone: str | None) -> str:
    """The space keeps a spreadsheet from reading the phone as a number."""
    return escape_cell(re.sub(r"^\+91(\d{5})(\d{5})$", r"\1 \2", phone or ""))
