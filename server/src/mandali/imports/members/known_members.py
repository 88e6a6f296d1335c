"""Loads what an import must know about the organization's members."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.imports.members.rows import RowValues
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.cash_models import CashEntry
from mandali.ledger.models import OPEN_PAISE, Due, DueCategory
from mandali.organizations.directory import HAS_JOINED, IS_ACTIVE, MEMBER_NAME, MEMBER_PHONE
from mandali.organizations.models import ImportedRow, Membership


@dataclass(eq=False, slots=True)
class KnownMember:
    user_id: UUID
    member_number: int
    name: str
    account_name: str
    phone: str | None
    login_phone: str | None
    joined_at: datetime
    is_active: bool
    is_deleted: bool
    imported_rows: list[RowValues] = field(default_factory=list)
    opening_savings_paise: int = 0
    # Without what was waived.
    imported_arrears_paise: int = 0
    has_dues: bool = False
    paid_savings_paise: int = 0
    owed_paise: int = 0

    @property
    def imported_numbers(self) -> set[int]:
        return {row.member_number for row in self.imported_rows if row.member_number}

    @property
    def phones(self) -> set[str]:
        phones = (self.phone, self.login_phone, *(row.phone for row in self.imported_rows))
        return {phone for phone in phones if phone}


async def load_known_members(session: AsyncSession, org_id: UUID) -> list[KnownMember]:
    """Return the members who have joined, by member number."""
    member_rows = await session.execute(
        select(Membership.user_id, Membership.member_number, MEMBER_NAME, User.name, MEMBER_PHONE, User.phone)
        .add_columns(Membership.joined_at, IS_ACTIVE, User.deleted_at.is_not(None))
        .join(User, User.id == Membership.user_id)
        .where(Membership.org_id == org_id, HAS_JOINED)
        .order_by(Membership.member_number)
    )
    members = {row.user_id: KnownMember(*row) for row in member_rows}

    import_ids = set()
    value_columns = [ImportedRow.__table__.columns[name] for name in RowValues._fields]
    for user_id, import_id, *values in await session.execute(
        select(ImportedRow.user_id, ImportedRow.import_id, *value_columns).where(ImportedRow.org_id == org_id)
    ):
        members[user_id].imported_rows.append(RowValues(*values))
        import_ids.add(import_id)

    due_totals = await session.execute(
        select(
            Due.debtor_user_id,
            sum_paise(Due.amount_paise - Due.waived_paise, Due.batch_id.in_(import_ids)),
            sum_paise(Due.settled_paise, Due.category == DueCategory.SAVINGS),
            sum_paise(OPEN_PAISE),
        )
        .where(Due.org_id == org_id, Due.creditor_user_id.is_(None))
        .group_by(Due.debtor_user_id)
    )
    for user_id, *totals in due_totals:
        member = members[user_id]
        member.has_dues = True
        member.imported_arrears_paise, member.paid_savings_paise, member.owed_paise = totals

    opening_savings = await session.execute(
        select(CashEntry.member_user_id, sum_paise(CashEntry.amount_paise))
        .where(CashEntry.org_id == org_id, CashEntry.member_user_id.is_not(None), CashEntry.reversed_at.is_(None))
        .group_by(CashEntry.member_user_id)
    )
    for user_id, amount_paise in opening_savings:
        members[user_id].opening_savings_paise = amount_paise
    return list(members.values())
