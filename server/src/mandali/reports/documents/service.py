"""Reads a document's figures from one snapshot, then renders it off the event loop."""

from collections.abc import Callable

from limits import RateLimitItemPerMinute

from mandali.core.rate_limits import enforce_rate_limit
from mandali.core.resources import Resources
from mandali.organizations.access import Actor
from mandali.reports.documents.annual_statement import get_annual_statement
from mandali.reports.documents.annual_statement_pdf import render_annual_statement_pdf
from mandali.reports.documents.passbook import list_all_lines
from mandali.reports.documents.passbook_files import PassbookFile
from mandali.reports.documents.responses import open_snapshot, run_renderer
from mandali.reports.documents.schemas import PassbookExportQuery
from mandali.reports.schemas import PeriodExportQuery

DOCUMENT_LIMIT = RateLimitItemPerMinute(30)


async def build_passbook_file(
    resources: Resources, actor: Actor, query: PassbookExportQuery, render_file: Callable[[PassbookFile], bytes]
) -> bytes:
    await _limit_documents(resources, actor)
    async with open_snapshot(resources, actor.org_id) as session:
        summary, lines = await list_all_lines(session, actor, query)
    return await run_renderer(lambda: render_file(PassbookFile(actor.organization, summary, lines, query.language)))


async def build_annual_statement_pdf(resources: Resources, actor: Actor, query: PeriodExportQuery) -> bytes:
    await _limit_documents(resources, actor)
    async with open_snapshot(resources, actor.org_id) as session:
        statement = await get_annual_statement(session, actor, query)
    return await run_renderer(lambda: render_annual_statement_pdf(statement, query.language))


async def _limit_documents(resources: Resources, actor: Actor) -> None:
    await enforce_rate_limit(resources, DOCUMENT_LIMIT, "document", str(actor.user_id))
