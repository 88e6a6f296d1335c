from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.cashbook import entries, queries
from mandali.cashbook.schemas import (
    CashBookTotals,
    CashEntryCreate,
    CashEntryDetail,
    CashEntryReversal,
    MemberSavings,
    Movement,
    MovementQuery,
    OpeningSavingsQuery,
    SavingsQuery,
)
from mandali.core.dependencies import Session
from mandali.core.pagination import Page
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter(prefix="/orgs/{orgId}", tags=["cashbook"])


@router.get("/cash-book")
async def get_cash_book_totals(session: Session, actor: ActiveMember) -> CashBookTotals:
    return await queries.get_totals(session, actor)


@router.get("/cash-book/movements")
async def list_movements(session: Session, actor: Admin, query: Annotated[MovementQuery, Query()]) -> Page[Movement]:
    return await queries.list_movements(session, actor, query)


@router.post("/cash-entries", status_code=201)
async def create_cash_entry(session: Session, actor: Admin, body: CashEntryCreate) -> CashEntryDetail:
    return await entries.create_entry(session, actor, body)


@router.get("/cash-entries/{id}")
async def get_cash_entry(session: Session, actor: Admin, id: UUID) -> CashEntryDetail:
    return await queries.get_entry(session, actor, id)


@router.post("/cash-entries/{id}/reverse")
async def reverse_cash_entry(session: Session, actor: Admin, id: UUID, body: CashEntryReversal) -> CashEntryDetail:
    return await entries.reverse_entry(session, actor, id, body)


@router.get("/savings")
async def list_member_savings(
    session: Session, actor: Admin, query: Annotated[SavingsQuery, Query()]
) -> Page[MemberSavings]:
    return await queries.list_member_savings(session, actor, query)


@router.get("/savings/opening")
async def list_opening_savings(
    session: Session, actor: Admin, query: Annotated[OpeningSavingsQuery, Query()]
) -> Page[CashEntryDetail]:
    return await queries.list_opening_savings(session, actor, query)
