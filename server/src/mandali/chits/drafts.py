"""An admin's changes to a chit that has not started. None of them creates a due."""

from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.arithmetic import check_terms
from mandali.chits.models import Chit, ChitStatus, ChitTicket
from mandali.chits.queries import get_chit
from mandali.chits.records import list_tickets, lock_chit, record_change, require_active_holders, require_draft
from mandali.chits.schemas import ChitAssignment, ChitCreate, ChitDetail, ChitTerms, ChitUpdate
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.idempotency import check_same_request
from mandali.core.schemas import hash_request
from mandali.organizations.access import Actor, lock_organization

MAX_UNFINISHED_CHIT_COUNT = 50


async def create_chit(session: AsyncSession, actor: Actor, request: ChitCreate) -> ChitDetail:
    """Idempotent: the same creator repeating the same request gets the stored chit."""
    check_terms(request.to_terms())
    await lock_organization(session, actor.org_id)
    request_hash = hash_request(request)
    if stored := await session.get(Chit, (actor.org_id, request.id)):
        check_same_request(request.id, stored, actor.user_id, request_hash)
    else:
        await _require_capacity(session, actor.org_id)
        chit = Chit(
            **request.model_dump(by_alias=False),
            org_id=actor.org_id,
            request_hash=request_hash,
            status=ChitStatus.DRAFT,
            created_by=actor.user_id,
        )
        session.add(chit)
        await record_change(session, actor, chit, "chit.created", _to_audit_values(chit))
    return await get_chit(session, actor, request.id)


async def update_chit(session: AsyncSession, actor: Actor, chit_id: UUID, request: ChitUpdate) -> ChitDetail:
    chit = await lock_chit(session, actor, chit_id)
    require_draft(chit)
    check_terms(request.to_terms())
    _check_assigned_count(len(await list_tickets(session, chit)), request.ticket_count)
    if request != ChitUpdate.model_validate(chit):
        old_values = _to_audit_values(chit)
        for field_name, value in request:
            setattr(chit, field_name, value)
        chit.version += 1
        await record_change(session, actor, chit, "chit.edited", _to_audit_values(chit), old_values=old_values)
    return await get_chit(session, actor, chit_id)


async def assign_tickets(session: AsyncSession, actor: Actor, chit_id: UUID, request: ChitAssignment) -> ChitDetail:
    """Replace every ticket of the draft."""
    chit = await lock_chit(session, actor, chit_id)
    require_draft(chit)
    holder_ids = dict(enumerate(request.holder_user_ids, start=1))
    _check_assigned_count(len(holder_ids), chit.ticket_count)
    await require_active_holders(session, actor.org_id, holder_ids)
    if holder_ids != {ticket.number: ticket.holder_user_id for ticket in await list_tickets(session, chit)}:
        await _delete_tickets(session, chit)
        session.add_all(
            ChitTicket(org_id=chit.org_id, id=uuid4(), chit_id=chit.id, number=number, holder_user_id=user_id)
            for number, user_id in holder_ids.items()
        )
        chit.version += 1
        await record_change(session, actor, chit, "chit.tickets_assigned", {"assignedCount": len(holder_ids)})
    return await get_chit(session, actor, chit_id)


async def discard_chit(session: AsyncSession, actor: Actor, chit_id: UUID) -> None:
    chit = await lock_chit(session, actor, chit_id)
    require_draft(chit)
    await record_change(session, actor, chit, "chit.discarded")
    await _delete_tickets(session, chit)
    await session.delete(chit)


async def _delete_tickets(session: AsyncSession, chit: Chit) -> None:
    await session.execute(delete(ChitTicket).where(ChitTicket.org_id == chit.org_id, ChitTicket.chit_id == chit.id))


def _check_assigned_count(assigned_count: int, ticket_count: int) -> None:
    if assigned_count > ticket_count:
        raise InvalidInputError(
            "chit_too_many_tickets",
            f"{assigned_count} assigned tickets exceed ticketCount {ticket_count}.",
            {"limit": ticket_count, "assignedCount": assigned_count},
        )


async def _require_capacity(session: AsyncSession, org_id: UUID) -> None:
    statement = select(func.count()).where(Chit.org_id == org_id, Chit.status != ChitStatus.FINISHED)
    if (await session.scalars(statement)).one() >= MAX_UNFINISHED_CHIT_COUNT:
        message = f"Organization {org_id} has {MAX_UNFINISHED_CHIT_COUNT} chits that have not finished."
        raise ConflictError("chit_limit", message, {"limit": MAX_UNFINISHED_CHIT_COUNT})


def _to_audit_values(chit: Chit) -> dict[str, JsonValue]:
    return ChitTerms.model_validate(chit).model_dump(mode="json")
