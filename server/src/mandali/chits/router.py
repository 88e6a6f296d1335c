from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.chits import auctions, drafts, lifecycle, previews, queries, transfers
from mandali.chits.schemas import (
    ChitAssignment,
    ChitAuctionCorrection,
    ChitAuctionCreate,
    ChitAuctionPreview,
    ChitBid,
    ChitCreate,
    ChitDetail,
    ChitPreview,
    ChitQuery,
    ChitStart,
    ChitSummary,
    ChitTerms,
    ChitTicketDetail,
    ChitTransfer,
    ChitUpdate,
)
from mandali.core.dependencies import Session
from mandali.core.pagination import Page
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter(prefix="/orgs/{orgId}", tags=["chits"])


@router.get("/chits")
async def list_chits(session: Session, actor: ActiveMember, query: Annotated[ChitQuery, Query()]) -> Page[ChitSummary]:
    return await queries.list_chits(session, actor, query)


@router.post("/chits", status_code=201)
async def create_chit(session: Session, actor: Admin, body: ChitCreate) -> ChitDetail:
    return await drafts.create_chit(session, actor, body)


@router.post("/chits/preview")
async def preview_chit(actor: Admin, body: ChitTerms) -> ChitPreview:
    return previews.preview_terms(body.to_terms(), body.first_due_date)


@router.get("/chits/{id}")
async def get_chit(session: Session, actor: ActiveMember, id: UUID) -> ChitDetail:
    return await queries.get_chit(session, actor, id)


@router.put("/chits/{id}")
async def update_chit(session: Session, actor: Admin, id: UUID, body: ChitUpdate) -> ChitDetail:
    return await drafts.update_chit(session, actor, id, body)


@router.delete("/chits/{id}", status_code=204)
async def discard_chit(session: Session, actor: Admin, id: UUID) -> None:
    await drafts.discard_chit(session, actor, id)


@router.put("/chits/{id}/tickets")
async def assign_chit_tickets(session: Session, actor: Admin, id: UUID, body: ChitAssignment) -> ChitDetail:
    return await drafts.assign_tickets(session, actor, id, body)


@router.post("/chits/{id}/start")
async def start_chit(session: Session, actor: Admin, id: UUID, body: ChitStart) -> ChitDetail:
    return await lifecycle.start_chit(session, actor, id, body)


@router.post("/chits/{id}/finish")
async def finish_chit(session: Session, actor: Admin, id: UUID) -> ChitDetail:
    return await lifecycle.finish_chit(session, actor, id)


@router.post("/chits/{id}/auctions/preview")
async def preview_chit_auction(session: Session, actor: Admin, id: UUID, body: ChitBid) -> ChitAuctionPreview:
    return await auctions.preview_auction(session, actor, id, body)


@router.post("/chits/{id}/auctions", status_code=201)
async def record_chit_auction(session: Session, actor: Admin, id: UUID, body: ChitAuctionCreate) -> ChitDetail:
    return await auctions.record_auction(session, actor, id, body)


@router.post("/chit-auctions/{id}/correct")
async def correct_chit_auction(session: Session, actor: Admin, id: UUID, body: ChitAuctionCorrection) -> ChitDetail:
    return await auctions.correct_auction(session, actor, id, body)


@router.get("/chit-tickets/{id}")
async def get_chit_ticket(session: Session, actor: ActiveMember, id: UUID) -> ChitTicketDetail:
    return await queries.get_ticket(session, actor, id)


@router.post("/chit-tickets/{id}/transfer")
async def transfer_chit_ticket(session: Session, actor: Admin, id: UUID, body: ChitTransfer) -> ChitTicketDetail:
    return await transfers.transfer_ticket(session, actor, id, body)
