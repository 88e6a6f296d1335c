"""Opening savings in bulk, for an import."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.ledger.cash_models import CashEntry, CashEntryKind
from mandali.ledger.entry_time import get_entry_time
from mandali.organizations.access import Actor


async def insert_opening_savings(
    session: AsyncSession, actor: Actor, paise_by_user_id: Mapping[UUID, int], entry_date: date
) -> None:
    """Requires the organization lock. The caller records the audit action and publishes a `cash_entry` change."""
    shared_values = {
        "org_id": actor.org_id,
        "request_hash": b"",
        "kind": CashEntryKind.OPENING_SAVINGS,
        "occurred_at": get_entry_time(entry_date, actor.organization.time_zone),
        "created_by": actor.user_id,
    }
    rows = [
        {**shared_values, "id": uuid4(), "member_user_id": user_id, "amount_paise": amount_paise}
        for user_id, amount_paise in paise_by_user_id.items()
        if amount_paise
    ]
    if rows:
        await session.execute(insert(CashEntry), rows)
