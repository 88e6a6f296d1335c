from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from mandali.accounts.dependencies import SignedIn
from mandali.core.dependencies import AppResources, AppSettings, Session
from mandali.core.pagination import Page
from mandali.organizations.dependencies import Admin
from mandali.support import queries, service
from mandali.support.queries import to_admin, to_requester
from mandali.support.schemas import TicketCreate, TicketDetail, TicketQuery, TicketReplyCreate, TicketSummary

router = APIRouter(tags=["support"])

TicketId = Annotated[UUID, Path(alias="ticketId")]
Filters = Annotated[TicketQuery, Query()]


@router.post("/me/tickets", status_code=201)
async def create_ticket(
    session: Session, resources: AppResources, caller: SignedIn, body: TicketCreate
) -> TicketDetail:
    return await service.create_ticket(session, resources, caller.user_id, body)


@router.get("/me/tickets")
async def list_own_tickets(session: Session, caller: SignedIn, query: Filters) -> Page[TicketSummary]:
    return await queries.list_tickets(session, to_requester(caller.user_id), query)


@router.get("/me/tickets/{ticketId}")
async def get_own_ticket(
    session: Session, settings: AppSettings, caller: SignedIn, ticket_id: TicketId
) -> TicketDetail:
    return await queries.get_ticket(session, settings, to_requester(caller.user_id), ticket_id)


@router.post("/me/tickets/{ticketId}/replies", status_code=201)
async def reply_to_own_ticket(
    session: Session, settings: AppSettings, caller: SignedIn, ticket_id: TicketId, body: TicketReplyCreate
) -> TicketDetail:
    return await service.add_reply(session, settings, to_requester(caller.user_id), ticket_id, body)


@router.post("/me/tickets/{ticketId}/close")
async def close_own_ticket(
    session: Session, settings: AppSettings, caller: SignedIn, ticket_id: TicketId
) -> TicketDetail:
    return await service.close_ticket(session, settings, to_requester(caller.user_id), ticket_id)


@router.get("/orgs/{orgId}/tickets")
async def list_inbox_tickets(session: Session, actor: Admin, query: Filters) -> Page[TicketSummary]:
    return await queries.list_tickets(session, to_admin(actor), query)


@router.get("/orgs/{orgId}/tickets/{ticketId}")
async def get_inbox_ticket(session: Session, settings: AppSettings, actor: Admin, ticket_id: TicketId) -> TicketDetail:
    return await queries.get_ticket(session, settings, to_admin(actor), ticket_id)


@router.post("/orgs/{orgId}/tickets/{ticketId}/replies", status_code=201)
async def reply_to_inbox_ticket(
    session: Session, settings: AppSettings, actor: Admin, ticket_id: TicketId, body: TicketReplyCreate
) -> TicketDetail:
    return await service.add_reply(session, settings, to_admin(actor), ticket_id, body)


@router.post("/orgs/{orgId}/tickets/{ticketId}/close")
async def close_inbox_ticket(
    session: Session, settings: AppSettings, actor: Admin, ticket_id: TicketId
) -> TicketDetail:
    return await service.close_ticket(session, settings, to_admin(actor), ticket_id)
