from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.csv_response import CSV_ROUTE_OPTIONS, CsvResponse
from mandali.core.dependencies import Session, get_session
from mandali.core.pagination import Page
from mandali.ledger import balances, export, transactions
from mandali.ledger.balance_schemas import Balances, BalancesQuery, CollectionSheet, Debtor, DebtorQuery
from mandali.ledger.transaction_schemas import Transaction, TransactionFilter, TransactionQuery, TransactionTotals
from mandali.organizations.dependencies import ActiveMember, Admin

router = APIRouter()

# A second transaction, which ends after the response is sent. It connects only once `Session` has ended.
StreamSession = Annotated[AsyncSession, Depends(get_session, scope="request")]


@router.get("/balances")
async def get_balances(session: Session, actor: ActiveMember, query: Annotated[BalancesQuery, Query()]) -> Balances:
    return await balances.get_balances(session, actor, query)


@router.get("/debtors")
async def list_debtors(session: Session, actor: Admin, query: Annotated[DebtorQuery, Query()]) -> Page[Debtor]:
    return await balances.list_debtors(session, actor, query)


@router.get("/collection-sheet")
async def get_collection_sheet(session: Session, actor: Admin) -> CollectionSheet:
    return await balances.get_collection_sheet(session, actor)


@router.get("/transactions")
async def list_transactions(
    session: Session, actor: ActiveMember, query: Annotated[TransactionQuery, Query()]
) -> Page[Transaction]:
    return await transactions.list_transactions(session, actor, query)


@router.get("/transactions/totals")
async def get_transaction_totals(
    session: Session, actor: ActiveMember, query: Annotated[TransactionFilter, Query()]
) -> TransactionTotals:
    return await transactions.get_transaction_totals(session, actor, query)


@router.get("/transactions.csv", **CSV_ROUTE_OPTIONS)
async def export_transactions(
    session: Session, stream_session: StreamSession, actor: Admin, query: Annotated[TransactionFilter, Query()]
) -> CsvResponse:
    statement = await transactions.select_transactions(session, actor, query)
    return CsvResponse("transactions", export.stream_transactions(stream_session, actor.organization, statement))
