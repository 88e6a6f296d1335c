"""What an admin should look at before verifying a payment."""

from collections.abc import Collection, Mapping
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import any_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.ledger.duplicates import HAS_DUPLICATE
from mandali.ledger.models import Payment
from mandali.ledger.parameters import IDS, ORG_ID
from mandali.ledger.payment_schemas import ReviewFlag

OUTCOME_FLAGS: dict[object, ReviewFlag] = {"failed": "receipt_failed", "pending": "receipt_pending"}
SELECT_REVIEWED_VALUES = select(Payment.id, Payment.amount_paise, Payment.ocr_raw, HAS_DUPLICATE).where(
    Payment.org_id == ORG_ID, Payment.id == any_(IDS)
)


def list_review_flags(
    amount_paise: int, ocr_raw: Mapping[str, JsonValue] | None, has_duplicate: bool
) -> list[ReviewFlag]:
    """Recognized text comes from the submitter's phone, so it can add a flag but is never evidence of a payment."""
    recognized = ocr_raw or {}
    flags: list[ReviewFlag] = ["duplicate"] if has_duplicate else []
    if recognized.get("amount_paise") not in (None, amount_paise):
        flags.append("amount_mismatch")
    if outcome_flag := OUTCOME_FLAGS.get(recognized.get("outcome")):
        flags.append(outcome_flag)
    return flags


async def load_review_flags(
    session: AsyncSession, org_id: UUID, payment_ids: Collection[UUID]
) -> dict[UUID, list[ReviewFlag]]:
    if not payment_ids:
        return {}
    rows = await session.execute(SELECT_REVIEWED_VALUES, {"org_id": org_id, "ids": list(payment_ids)})
    return {
        payment_id: list_review_flags(amount_paise, ocr_raw, has_duplicate)
        for payment_id, amount_paise, ocr_raw, has_duplicate in rows
    }
