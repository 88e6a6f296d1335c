from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.contracts.labels import label_dues
from mandali.core.dependencies import Session
from mandali.core.pagination import Page
from mandali.ledger import due_batches, due_detail, due_queries, dues, savings, waivers
from mandali.ledger.due_schemas import (
    DueBatch,
    DueBatchCreate,
    DueCreate,
    DueDetail,
    DueQuery,
    DueSummary,
    DueWaiver,
    WithdrawalCreate,
)
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter()


@router.get("/dues")
async def list_dues(session: Session, actor: ActiveMember, query: Annotated[DueQuery, Query()]) -> Page[DueSummary]:
    page = await due_queries.list_dues(session, actor, query)
    await label_dues(session, actor.org_id, page.items)
    return page


@router.post("/dues", status_code=201)
async def create_due(session: Session, actor: ActiveMember, body: DueCreate) -> DueSummary:
    return await dues.create_due(session, actor, body)


@router.post("/dues/batch", status_code=201)
async def create_due_batch(session: Session, actor: Admin, body: DueBatchCreate) -> DueBatch:
    return await due_batches.create_due_batch(session, actor, body)


@router.get("/dues/{id}")
async def get_due(session: Session, actor: ActiveMember, id: UUID) -> DueDetail:
    due = await due_detail.get_due_detail(session, actor, id)
    await label_dues(session, actor.org_id, [due])
    return due


@router.post("/dues/{id}/waive")
async def waive_due(session: Session, actor: ActiveMember, id: UUID, body: DueWaiver) -> DueSummary:
    due = await waivers.waive_due(session, actor, id, body)
    await label_dues(session, actor.org_id, [due])
    return due


@router.post("/withdrawals", status_code=201)
async def create_withdrawal(session: Session, actor: Admin, body: WithdrawalCreate) -> DueSummary:
    return await savings.create_withdrawal(session, actor, body)
