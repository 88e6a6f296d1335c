from typing import Annotated, Any

from fastapi import APIRouter, Query, Response

from mandali.core.dependencies import AppResources, Session
from mandali.organizations.dependencies import ActiveMember
from mandali.reports.documents import passbook, service
from mandali.reports.documents.passbook_files import render_passbook_csv, render_passbook_pdf
from mandali.reports.documents.responses import DeferredFileResponse
from mandali.reports.documents.schemas import Passbook, PassbookExportQuery, PassbookQuery
from mandali.reports.schemas import PeriodExportQuery

router = APIRouter(prefix="/orgs/{orgId}", tags=["documents"])

PDF, CSV = "application/pdf", "text/csv"


def describe_file_response(media_type: str) -> dict[str, Any]:
    content = {media_type: {"schema": {"type": "string", "format": "binary"}}}
    return {"response_class": Response, "responses": {200: {"content": content}}}


@router.get("/passbook")
async def get_passbook(session: Session, actor: ActiveMember, query: Annotated[PassbookQuery, Query()]) -> Passbook:
    return await passbook.get_passbook(session, actor, query)


@router.get("/passbook.csv", **describe_file_response(CSV))
async def export_passbook_csv(
    resources: AppResources, actor: ActiveMember, query: Annotated[PassbookExportQuery, Query()]
) -> Response:
    return DeferredFileResponse(
        lambda: service.build_passbook_file(resources, actor, query, render_passbook_csv), CSV, "passbook.csv"
    )


@router.get("/passbook.pdf", **describe_file_response(PDF))
async def export_passbook_pdf(
    resources: AppResources, actor: ActiveMember, query: Annotated[PassbookExportQuery, Query()]
) -> Response:
    return DeferredFileResponse(
        lambda: service.build_passbook_file(resources, actor, query, render_passbook_pdf), PDF, "passbook.pdf"
    )


@router.get("/reports/annual-statement.pdf", **describe_file_response(PDF))
async def export_annual_statement(
    resources: AppResources, actor: ActiveMember, query: Annotated[PeriodExportQuery, Query()]
) -> Response:
    filename = f"annual-statement_{query.from_date}_{query.to_date}.pdf"
    return DeferredFileResponse(lambda: service.build_annual_statement_pdf(resources, actor, query), PDF, filename)
