"""Reads payments as the caller may see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.schemas import Instant
from mandali.ledger.models import Payment
from mandali.ledger.payment_schemas import PaymentQuery, PaymentSummary
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name

SELECT_SUMMARIES = select(
    *(column for column in Payment.__table__.columns if column.name in PaymentSummary.model_fields),
    select_member_name(Payment.org_id, Payment.payer_user_id).label("payer_display_name"),
    select_member_name(Payment.org_id, Payment.payee_user_id).label("payee_display_name"),
)
BY_PAID_AT = SortKey(tuple[Instant, UUID], Payment.paid_at, Payment.id)


def is_party(user_id: UUID) -> ColumnElement[bool]:
    return or_(Payment.payer_user_id == user_id, Payment.payee_user_id == user_id)


def is_visible_to(actor: Actor) -> ColumnElement[bool]:
    is_in_organization = Payment.org_id == actor.org_id
    return is_in_organization if actor.is_admin else and_(is_in_organization, is_party(actor.user_id))


async def load_payment(session: AsyncSession, actor: Actor, payment_id: UUID) -> Payment:
    payment = await session.scalar(select(Payment).where(is_visible_to(actor), Payment.id == payment_id))
    if payment is None:
        raise NotFoundError("Payment", payment_id)
    return payment


async def summarize_payment(session: AsyncSession, payment: Payment) -> PaymentSummary:
    result = await session.execute(SELECT_SUMMARIES.where(Payment.org_id == payment.org_id, Payment.id == payment.id))
    return PaymentSummary.model_validate(result.one())


async def list_payments(session: AsyncSession, actor: Actor, query: PaymentQuery) -> Page[PaymentSummary]:
    statement = SELECT_SUMMARIES.where(is_visible_to(actor))
    if query.status:
        statement = statement.where(Payment.status == query.status)
    return await fetch_page(
        session, statement, PaymentSummary, BY_PAID_AT, query, is_descending=query.order == "newest"
    )
