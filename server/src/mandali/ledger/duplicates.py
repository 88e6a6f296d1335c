"""Finds the other payments that may record the same transfer."""

from datetime import timedelta

from sqlalchemy import ColumnElement, FromClause, and_, bindparam, case, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.queries import to_constant
from mandali.ledger.models import PAYMENTS, Payment, PaymentStatus
from mandali.ledger.parameters import ORG_ID, RECORD_ID
from mandali.ledger.payment_schemas import DuplicateReason
from mandali.organizations.models import Organization

MAX_LISTED_DUPLICATES = 5
# Longer than any local day, so that an index narrows the rows whose local dates are compared.
MAX_DAY_DURATION = timedelta(hours=26)
MATCHED_COLUMN_NAMES = (
    *("org_id", "id", "payer_user_id", "payee_user_id"),
    *("amount_paise", "paid_at", "reference_key", "image_hash"),
)

OTHER = PAYMENTS.alias("other")


def to_reference_key(reference_id: str | None) -> str | None:
    """References compare without case and spaces; an empty one has no key, so it never matches."""
    return "".join((reference_id or "").split()).upper() or None


def _list_matches(subject: FromClause) -> list[tuple[DuplicateReason, ColumnElement[bool]]]:
    """List the ways in which `OTHER` can duplicate `subject`. Each can be answered from one index."""
    this, other = subject.c, OTHER.c
    time_zone = (
        select(Organization.time_zone).where(Organization.id == this.org_id).correlate(subject).scalar_subquery()
    )
    is_candidate = and_(
        other.org_id == this.org_id,
        other.id.is_distinct_from(this.id),
        other.status != PaymentStatus.REJECTED,
        other.reversed_at.is_(None),
    )
    has_same_details = and_(
        this.reference_key.is_(None),
        other.amount_paise == this.amount_paise,
        other.paid_at.between(this.paid_at - MAX_DAY_DURATION, this.paid_at + MAX_DAY_DURATION),
        func.date(func.timezone(time_zone, other.paid_at)) == func.date(func.timezone(time_zone, this.paid_at)),
    )
    has_same_payer = and_(
        other.payer_user_id == this.payer_user_id, other.payee_user_id.is_not_distinct_from(this.payee_user_id)
    )
    is_same_payout = and_(
        this.payer_user_id.is_(None), other.payer_user_id.is_(None), other.payee_user_id == this.payee_user_id
    )
    return [
        ("reference", and_(is_candidate, other.reference_key == this.reference_key)),
        ("image", and_(is_candidate, other.image_hash == this.image_hash)),
        ("details", and_(is_candidate, has_same_details, has_same_payer)),
        ("details", and_(is_candidate, has_same_details, is_same_payout)),
    ]


def _has_duplicate(subject: FromClause) -> ColumnElement[bool]:
    # Scalar subqueries, since PostgreSQL may answer a correlated EXISTS by hashing the whole table.
    lookups = (
        select(true()).select_from(OTHER).where(match).limit(to_constant(1)).correlate(subject).scalar_subquery()
        for _, match in _list_matches(subject)
    )
    return func.coalesce(*lookups, False)


HAS_DUPLICATE = _has_duplicate(PAYMENTS)
DRAFT = select(*(bindparam(name, type_=PAYMENTS.c[name].type).label(name) for name in MATCHED_COLUMN_NAMES)).subquery()
SELECT_DRAFT_HAS_DUPLICATE = select(_has_duplicate(DRAFT)).select_from(DRAFT)
SELECT_DUPLICATES = (
    select(OTHER.c.id, case(*((match, reason) for reason, match in _list_matches(PAYMENTS))))
    .join_from(PAYMENTS, OTHER, or_(*(match for _, match in _list_matches(PAYMENTS))))
    .where(Payment.org_id == ORG_ID, Payment.id == RECORD_ID)
    .order_by(OTHER.c.created_at)
    .limit(MAX_LISTED_DUPLICATES)
)


async def has_duplicate(session: AsyncSession, draft: Payment) -> bool:
    """Check a payment that is not stored."""
    parameters = {name: getattr(draft, name) for name in MATCHED_COLUMN_NAMES}
    return bool(await session.scalar(SELECT_DRAFT_HAS_DUPLICATE, parameters))
