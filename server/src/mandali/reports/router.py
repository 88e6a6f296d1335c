from typing import Annotated

from fastapi import APIRouter, Query

from mandali.core.csv_response import CSV_ROUTE_OPTIONS, CsvResponse
from mandali.core.dependencies import Session
from mandali.core.pagination import Page
from mandali.organizations.dependencies import ActiveMember, Admin
from mandali.reports import arrears, attendance, collections, export, loans, statements
from mandali.reports.schemas import (
    ArrearsReport,
    AttendanceReport,
    BalanceSheet,
    CollectionsReport,
    Cutoff,
    CutoffExportQuery,
    CutoffPageQuery,
    LoansReport,
    MemberAttendance,
    Period,
    PeriodExportQuery,
    PeriodPageQuery,
    ReceiptsAndPaymentsReport,
)

router = APIRouter(prefix="/orgs/{orgId}/reports", tags=["reports"])

PeriodExport = Annotated[PeriodExportQuery, Query()]
CutoffExport = Annotated[CutoffExportQuery, Query()]


@router.get("/collections")
async def get_collections_report(
    session: Session, actor: Admin, query: Annotated[Period, Query()]
) -> CollectionsReport:
    return await collections.get_collections(session, actor.organization, query)


@router.get("/arrears")
async def get_arrears_report(
    session: Session, actor: Admin, query: Annotated[CutoffPageQuery, Query()]
) -> ArrearsReport:
    return await arrears.get_arrears(session, actor.organization, query)


@router.get("/loans")
async def get_loans_report(session: Session, actor: Admin, query: Annotated[CutoffPageQuery, Query()]) -> LoansReport:
    return await loans.get_loans_report(session, actor.organization, query)


@router.get("/receipts-and-payments")
async def get_receipts_and_payments_report(
    session: Session, actor: ActiveMember, query: Annotated[Period, Query()]
) -> ReceiptsAndPaymentsReport:
    return await statements.get_receipts_and_payments(session, actor.organization, query)


@router.get("/balance-sheet")
async def get_balance_sheet(session: Session, actor: ActiveMember, query: Annotated[Cutoff, Query()]) -> BalanceSheet:
    return await statements.get_balance_sheet(session, actor.organization, query.date)


@router.get("/attendance")
async def get_attendance_report(
    session: Session, actor: Admin, query: Annotated[PeriodPageQuery, Query()]
) -> AttendanceReport:
    return await attendance.get_attendance(session, actor.organization, query)


@router.get("/attendance/members")
async def list_member_attendance(
    session: Session, actor: Admin, query: Annotated[PeriodPageQuery, Query()]
) -> Page[MemberAttendance]:
    return await attendance.list_member_attendance(session, actor.organization, query)


@router.get("/collections.csv", **CSV_ROUTE_OPTIONS)
async def export_collections_report(session: Session, actor: Admin, query: PeriodExport) -> CsvResponse:
    return CsvResponse("collections", [await export.export_collections(session, actor.organization, query)])


@router.get("/arrears.csv", **CSV_ROUTE_OPTIONS)
async def export_arrears_report(session: Session, actor: Admin, query: CutoffExport) -> CsvResponse:
    return CsvResponse("arrears", [await export.export_arrears(session, actor.organization, query)])


@router.get("/loans.csv", **CSV_ROUTE_OPTIONS)
async def export_loans_report(session: Session, actor: Admin, query: CutoffExport) -> CsvResponse:
    return CsvResponse("loans", [await export.export_loans(session, actor.organization, query)])


@router.get("/receipts-and-payments.csv", **CSV_ROUTE_OPTIONS)
async def export_receipts_and_payments_report(
    session: Session, actor: ActiveMember, query: PeriodExport
) -> CsvResponse:
    content = await export.export_receipts_and_payments(session, actor.organization, query)
    return CsvResponse("receipts-and-payments", [content])


@router.get("/balance-sheet.csv", **CSV_ROUTE_OPTIONS)
async def export_balance_sheet(session: Session, actor: ActiveMember, query: CutoffExport) -> CsvResponse:
    return CsvResponse("balance-sheet", [await export.export_balance_sheet(session, actor.organization, query)])


@router.get("/attendance.csv", **CSV_ROUTE_OPTIONS)
async def export_attendance_report(session: Session, actor: Admin, query: PeriodExport) -> CsvResponse:
    return CsvResponse("attendance", [await export.export_attendance(session, actor.organization, query)])
