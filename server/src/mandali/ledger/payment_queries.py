"""Reads payments as the caller may see them."""

from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnCollection, ColumnElement, Select, and_, any_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import list_field_columns, to_substring_pattern
from mandali.core.schemas import Instant
from mandali.core.settings import Settings
from mandali.ledger.access import can_read
from mandali.ledger.due_schemas import Counterparty
from mandali.ledger.duplicates import HAS_DUPLICATE, to_reference_key
from mandali.ledger.models import PAYMENTS, Payment, PaymentStatus
from mandali.ledger.parameters import IDS, ORG_ID
from mandali.ledger.parties import matches_party, select_party_name
from mandali.ledger.payment_schemas import PaymentListItem, PaymentQuery, PaymentSummary, SubmittedPayment
from mandali.ledger.review import load_review_flags
from mandali.media.signed_urls import sign_image
from mandali.organizations.access import Actor
from mandali.organizations.directory import MEMBER_NAME
from mandali.organizations.models import Membership

PaymentColumns = ColumnCollection[str, Any]
MAX_SEARCHED_DIGIT_COUNT = 9

SUMMARY_COLUMNS = list_field_columns(PAYMENTS, PaymentSummary)
DISPLAY_NAMES = (
    select_party_name(Payment.org_id, Payment.payer_user_id).label("payer_display_name"),
    select_party_name(Payment.org_id, Payment.payee_user_id).label("payee_display_name"),
)
SELECT_SUMMARIES = select(*SUMMARY_COLUMNS, *DISPLAY_NAMES)
SELECT_RECORDS = select(Payment, *DISPLAY_NAMES, HAS_DUPLICATE).where(Payment.org_id == ORG_ID, Payment.id == any_(IDS))
BY_PAID_AT = SortKey(tuple[Instant, UUID], Payment.paid_at, Payment.id)


class PaymentRecord(NamedTuple):
    """A payment with everything that its responses need, so that a write can answer without reading again."""

    payment: Payment
    payer_display_name: str | None
    payee_display_name: str | None
    has_duplicate: bool

    def to_summary(self) -> SubmittedPayment:
        return SubmittedPayment(
            **{column.name: getattr(self.payment, column.name) for column in SUMMARY_COLUMNS},
            payer_display_name=self.payer_display_name,
            payee_display_name=self.payee_display_name,
            has_duplicate=self.has_duplicate,
        )


def is_party(party: Counterparty, columns: PaymentColumns = PAYMENTS.c) -> ColumnElement[bool]:
    return matches_party(party, columns.payer_user_id, columns.payee_user_id)


def is_visible_to(actor: Actor) -> ColumnElement[bool]:
    is_in_organization = Payment.org_id == actor.org_id
    return is_in_organization if actor.is_admin else and_(is_in_organization, is_party(actor.user_id))


def matches_search(org_id: UUID, search: str, columns: PaymentColumns = PAYMENTS.c) -> ColumnElement[bool]:
    """Match part of a party's name, the note or the reference, or a whole receipt number or rupee amount."""
    pattern = to_substring_pattern(search)
    member_ids = (
        select(Membership.user_id)
        .join(User, User.id == Membership.user_id)
        .where(Membership.org_id == org_id, MEMBER_NAME.ilike(pattern))
    )
    matches = [
        columns.payer_user_id.in_(member_ids),
        columns.payee_user_id.in_(member_ids),
        columns.note.ilike(pattern),
        columns.reference_key.like(to_substring_pattern(to_reference_key(search) or search)),
    ]
    digits = search.replace(",", "")
    if digits.isdecimal() and len(digits) <= MAX_SEARCHED_DIGIT_COUNT:
        matches += [columns.receipt_number == int(digits), columns.amount_paise == int(digits) * 100]
    return or_(*matches)


async def load_records(session: AsyncSession, org_id: UUID, payment_ids: Collection[UUID]) -> dict[UUID, PaymentRecord]:
    """Does not check who may read them."""
    rows = await session.execute(SELECT_RECORDS, {"org_id": org_id, "ids": list(payment_ids)})
    return {row.Payment.id: PaymentRecord(*row) for row in rows}


async def load_record(session: AsyncSession, actor: Actor, payment_id: UUID) -> PaymentRecord:
    record = (await load_records(session, actor.org_id, [payment_id])).get(payment_id)
    if record is None or not can_read(actor, record.payment):
        raise NotFoundError("Payment", payment_id)
    return record


async def load_payment(session: AsyncSession, actor: Actor, payment_id: UUID) -> Payment:
    return (await load_record(session, actor, payment_id)).payment


async def list_payments(session: AsyncSession, actor: Actor, query: PaymentQuery) -> Page[PaymentSummary]:
    statement, is_descending = _select_payments(actor, query), query.order == "newest"
    return await fetch_page(session, statement, PaymentSummary, BY_PAID_AT, query, is_descending=is_descending)


async def list_payment_items(
    session: AsyncSession, settings: Settings, actor: Actor, query: PaymentQuery
) -> Page[PaymentListItem]:
    """List payments with their thumbnails and review flags."""
    statement, is_descending = _select_payments(actor, query), query.order == "newest"
    page = await fetch_page(session, statement, PaymentListItem, BY_PAID_AT, query, is_descending=is_descending)
    review_ids = [item.id for item in page.items if actor.is_admin and item.status is PaymentStatus.SUBMITTED]
    flags_by_id = await load_review_flags(session, actor.org_id, review_ids)
    for item in page.items:
        item.image = sign_image(settings, item.image_key)
        if flags := flags_by_id.get(item.id):
            item.review_flags = flags
    return page


def _select_payments(actor: Actor, query: PaymentQuery) -> Select[*tuple[Any, ...]]:
    conditions = [is_party(party) for party in (query.member_user_id, query.counterparty) if party]
    if query.status:
        conditions.append(Payment.status == query.status)
    if query.search:
        conditions.append(matches_search(actor.org_id, query.search))
    return SELECT_SUMMARIES.where(is_visible_to(actor), *conditions)
