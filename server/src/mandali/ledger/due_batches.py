"""Creates the dues of several members in a fixed number of statements."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import any_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import InvalidInputError, NotFoundError
from mandali.core.schemas import hash_request
from mandali.ledger.allocation import allocate_advances
from mandali.ledger.due_schemas import DueBatch, DueBatchCreate
from mandali.ledger.dues import check_category, check_same_request, get_effective_date
from mandali.ledger.models import Due
from mandali.ledger.parameters import IDS, ORG_ID
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import HAS_JOINED, IS_ACTIVE, list_reader_ids
from mandali.organizations.models import Membership
from mandali.realtime.service import publish_change

SELECT_MEMBER_IDS = select(Membership.user_id).where(Membership.org_id == ORG_ID).order_by(Membership.member_number)
SELECT_ACTIVE_IDS = SELECT_MEMBER_IDS.where(IS_ACTIVE)
SELECT_NAMED_IDS = SELECT_MEMBER_IDS.where(HAS_JOINED, Membership.user_id == any_(IDS))


def split_amount(total_paise: int, share_count: int) -> list[int]:
    """The shares add up to `total_paise` and differ by one paisa at most, the larger ones first."""
    share_paise, remainder_paise = divmod(total_paise, share_count)
    return [share_paise + (index < remainder_paise) for index in range(share_count)]


async def create_due_batch(session: AsyncSession, actor: Actor, request: DueBatchCreate) -> DueBatch:
    """Idempotent: a repeat creates nothing, also for a member who has joined since."""
    check_category(request.category, None)
    await lock_organization(session, actor.org_id)
    dues = (await session.scalars(select(Due).where(Due.org_id == actor.org_id, Due.batch_id == request.id))).all()
    if dues:
        check_same_request(actor, dues[0], hash_request(request))
    else:
        dues = await _insert_dues(session, actor, request)
    return DueBatch(
        id=request.id,
        due_count=len(dues),
        total_paise=sum(due.amount_paise for due in dues),
        settled_paise=sum(due.settled_paise for due in dues),
    )


async def _insert_dues(session: AsyncSession, actor: Actor, request: DueBatchCreate) -> list[Due]:
    debtor_ids = await _list_debtor_ids(session, actor.org_id, request.debtor_user_ids)
    amounts = _get_amounts(request, len(debtor_ids))
    shared_values = {
        **request.model_dump(by_alias=False, include={"category", "due_date", "note"}),
        "org_id": actor.org_id,
        "batch_id": request.id,
        "request_hash": hash_request(request),
        "effective_date": get_effective_date(actor, request.due_date),
        "created_by": actor.user_id,
    }
    dues = [
        Due(id=uuid4(), debtor_user_id=debtor_id, amount_paise=amount_paise, **shared_values)
        for debtor_id, amount_paise in zip(debtor_ids, amounts, strict=True)
    ]
    session.add_all(dues)
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "due_batch.created",
        request.id,
        new_values={"amountPaise": sum(amounts), "category": request.category, "dueCount": len(dues)},
    )
    await allocate_advances(session, actor.org_id, debtor_ids)
    publish_change(session, actor.org_id, "due", request.id, await list_reader_ids(session, actor.org_id, debtor_ids))
    return dues


async def _list_debtor_ids(session: AsyncSession, org_id: UUID, named_ids: list[UUID] | None) -> Sequence[UUID]:
    statement = SELECT_NAMED_IDS if named_ids else SELECT_ACTIVE_IDS
    debtor_ids = (await session.scalars(statement, {"org_id": org_id, "ids": named_ids})).all()
    if missing_ids := set(named_ids or ()) - set(debtor_ids):
        raise NotFoundError("Member", min(missing_ids))
    return debtor_ids


def _get_amounts(request: DueBatchCreate, debtor_count: int) -> list[int]:
    if request.split == "each":
        return [request.amount_paise] * debtor_count
    if request.amount_paise < debtor_count:
        raise InvalidInputError(
            "split_too_small", f"amountPaise {request.amount_paise} is less than the debtor count {debtor_count}."
        )
    return split_amount(request.amount_paise, debtor_count)
