"""Checks what a payment form sends, and derives the columns that follow from it."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.ledger.due_queries import load_due
from mandali.ledger.duplicates import to_reference_key
from mandali.ledger.models import Direction, Payment, PaymentMethod
from mandali.ledger.payment_schemas import MatchedFields, PaymentFields
from mandali.media.service import get_own_upload
from mandali.organizations.access import Actor, require_admin
from mandali.organizations.directory import require_members

CLOCK_SKEW_ALLOWANCE = timedelta(minutes=10)


async def resolve_fields(
    session: AsyncSession, actor: Actor, fields: PaymentFields, stored: Payment | None = None
) -> dict[str, Any]:
    """Return the column values of a new payment, or of `stored` after an edit."""
    if fields.paid_at > get_now() + CLOCK_SKEW_ALLOWANCE:
        raise InvalidInputError("paid_in_future", f"paidAt {fields.paid_at.isoformat()} is in the future.")
    if fields.image_key is None and fields.method is not PaymentMethod.CASH and not actor.is_admin:
        raise InvalidInputError("image_required", f"imageKey is required when method is {fields.method}.")
    values = fields.model_dump(by_alias=False, include=set(PaymentFields.model_fields))
    values |= await resolve_matched_fields(session, actor, fields, stored)
    values["allocation_targets"] = [str(target) for target in fields.allocation_targets]
    if (fields.direction is Direction.FROM_ORG) != (fields.due_id is not None):
        raise InvalidInputError("payout_due_invalid", "dueId is required for direction from_org, and only for it.")
    if fields.due_id:
        await _check_payout(session, actor, fields.due_id, values["payee_user_id"], fields.amount_paise)
        values["allocation_targets"] = []
    return values


async def resolve_matched_fields(
    session: AsyncSession, actor: Actor, fields: MatchedFields, stored: Payment | None
) -> dict[str, Any]:
    """Return the values of the columns by which payments are compared."""
    member_user_id = fields.member_user_id or (stored.member_user_id if stored else actor.user_id)
    if member_user_id != actor.user_id or fields.direction is Direction.FROM_ORG:
        require_admin(actor)
    payer_user_id, payee_user_id = _derive_parties(fields.direction, member_user_id, fields.counterparty_user_id)
    other_ids = [user_id for user_id in (payer_user_id, payee_user_id) if user_id and user_id != actor.user_id]
    await require_members(session, actor.org_id, other_ids)
    return {
        "member_user_id": member_user_id,
        "payer_user_id": payer_user_id,
        "payee_user_id": payee_user_id,
        "amount_paise": fields.amount_paise,
        "paid_at": fields.paid_at,
        "reference_key": to_reference_key(fields.reference_id),
        "image_hash": await _get_image_hash(session, actor, fields.image_key, stored),
    }


async def _get_image_hash(
    session: AsyncSession, actor: Actor, image_key: UUID | None, stored: Payment | None
) -> bytes | None:
    if image_key is None:
        return None
    if stored and stored.image_key == image_key:
        return stored.image_hash
    return (await get_own_upload(session, actor.user_id, actor.org_id, image_key)).content_hash


async def _check_payout(
    session: AsyncSession, actor: Actor, due_id: UUID, payee_user_id: UUID, amount_paise: int
) -> None:
    due = await load_due(session, actor, due_id)
    if due.party_ids != [None, payee_user_id]:
        raise InvalidInputError("payout_due_invalid", f"The organization does not owe due {due_id} to {payee_user_id}.")
    if amount_paise > due.open_paise:
        raise ConflictError(
            "payout_exceeds_due",
            f"amountPaise {amount_paise} exceeds the open {due.open_paise} of due {due_id}.",
            {"availablePaise": due.open_paise},
        )


def _derive_parties(
    direction: Direction, member_user_id: UUID, counterparty_user_id: UUID | None
) -> tuple[UUID | None, UUID | None]:
    """Return the payer and the payee."""
    has_counterparty = counterparty_user_id not in (None, member_user_id)
    if direction is Direction.TO_ORG and counterparty_user_id is None:
        return member_user_id, None
    if direction is Direction.FROM_ORG and counterparty_user_id is None:
        return None, member_user_id
    if direction is Direction.TO_MEMBER and has_counterparty:
        return member_user_id, counterparty_user_id
    if direction is Direction.FROM_MEMBER and has_counterparty:
        return counterparty_user_id, member_user_id
    raise InvalidInputError(
        "counterparty_invalid", f"counterpartyUserId {counterparty_user_id} is invalid for direction {direction}."
    )
