from datetime import timedelta

from sqlalchemy import ColumnElement, and_, case, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start, to_local_date
from mandali.core.settings import Settings
from mandali.ledger.models import Payment, PaymentStatus
from mandali.ledger.payment_queries import SELECT_SUMMARIES
from mandali.ledger.payment_schemas import DuplicatePayment, DuplicateReason, PaymentSummary
from mandali.media.signed_urls import sign_image

MAX_LISTED_DUPLICATES = 5


def to_reference_key(reference_id: str | None) -> str | None:
    """References compare without case and spaces; an empty one has no key, so it never matches."""
    return "".join((reference_id or "").split()).upper() or None


async def has_duplicate(session: AsyncSession, payment: Payment, time_zone: str) -> bool:
    return bool(await session.scalar(select(exists().where(_is_duplicate_of(payment, time_zone)))))


async def list_duplicates(
    session: AsyncSession, settings: Settings, payment: Payment, time_zone: str
) -> list[DuplicatePayment]:
    """For admins only: the result shows other members' payments."""
    reason = case(*((match, name) for name, match in _get_matches(payment, time_zone).items()))
    rows = await session.execute(
        SELECT_SUMMARIES.add_columns(reason.label("duplicate_reason"))
        .where(_is_duplicate_of(payment, time_zone))
        .order_by(Payment.created_at)
        .limit(MAX_LISTED_DUPLICATES)
    )
    return [
        DuplicatePayment(
            reason=row.duplicate_reason,
            payment=PaymentSummary.model_validate(row),
            image=sign_image(settings, row.image_key) if row.image_key else None,
        )
        for row in rows
    ]


def _is_duplicate_of(payment: Payment, time_zone: str) -> ColumnElement[bool]:
    return and_(
        Payment.org_id == payment.org_id,
        Payment.id != payment.id,
        Payment.status != PaymentStatus.REJECTED,
        Payment.reversed_at.is_(None),
        or_(*_get_matches(payment, time_zone).values()),
    )


def _get_matches(payment: Payment, time_zone: str) -> dict[DuplicateReason, ColumnElement[bool]]:
    matches: dict[DuplicateReason, ColumnElement[bool]] = {}
    if payment.reference_key:
        matches["reference"] = Payment.reference_key == payment.reference_key
    if payment.image_hash:
        matches["image"] = Payment.image_hash == payment.image_hash
    if not payment.reference_key:
        day = to_local_date(payment.paid_at, time_zone)
        matches["details"] = and_(
            Payment.payer_user_id == payment.payer_user_id,
            Payment.payee_user_id == payment.payee_user_id,
            Payment.amount_paise == payment.amount_paise,
            Payment.paid_at >= get_day_start(day, time_zone),
            Payment.paid_at < get_day_start(day + timedelta(days=1), time_zone),
        )
    return matches
