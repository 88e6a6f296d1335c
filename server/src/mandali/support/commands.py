"""`mandali tickets`: the tickets that are addressed to the operator."""

import re
from collections.abc import Awaitable, Callable
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.core.database import open_transaction
from mandali.core.errors import DomainError
from mandali.core.jobs import run_job
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.media.storage import get_image_path
from mandali.support import queries, service
from mandali.support.models import TicketStatus
from mandali.support.queries import OPERATOR
from mandali.support.schemas import TicketQuery, TicketReplyCreate

commands = typer.Typer(help="Answer the tickets that are addressed to the operator.", no_args_is_help=True)

Result = TypeVar("Result")

TIME_FORMAT = "%Y-%m-%d %H:%M UTC"
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")


@commands.command("list")
def list_tickets(
    status: TicketStatus = TicketStatus.OPEN,
    limit: Annotated[int, typer.Option(min=1, max=200)] = 50,
    cursor: Annotated[str | None, typer.Option(help="Continue a previous listing.")] = None,
) -> None:
    """List tickets, most recently changed first: id, time, author of the last message, subject."""
    page = _run_command(
        lambda session, _: queries.list_tickets(
            session, OPERATOR, TicketQuery(status=status, limit=limit, cursor=cursor)
        )
    )
    for ticket in page.items:
        subject = " ".join(ticket.subject.split())
        _print_text(f"{ticket.id}  {ticket.updated_at:{TIME_FORMAT}}  {ticket.last_author:<9}  {subject}")
    if not page.items:
        _print_text(f"No {status} tickets.")
    if page.next_cursor:
        _print_text(f"Next page: --cursor {page.next_cursor}")


@commands.command("show")
def show_ticket(ticket_id: UUID) -> None:
    """Print a ticket and its replies."""
    _print_text(_run_command(lambda session, settings: _describe_ticket(session, settings, ticket_id)))


@commands.command("reply")
def reply_to_ticket(ticket_id: UUID, message: str) -> None:
    """Add a reply, which the requester reads in the app."""
    _run_command(
        lambda session, settings: service.add_reply(
            session, settings, OPERATOR, ticket_id, TicketReplyCreate(id=uuid4(), message=message)
        )
    )
    _print_text(f"Replied to ticket {ticket_id}.")


@commands.command("close")
def close_ticket(ticket_id: UUID) -> None:
    """Close a ticket."""
    _run_command(lambda session, settings: service.close_ticket(session, settings, OPERATOR, ticket_id))
    _print_text(f"Closed ticket {ticket_id}.")


async def _describe_ticket(session: AsyncSession, settings: Settings, ticket_id: UUID) -> str:
    ticket = await queries.get_ticket(session, settings, OPERATOR, ticket_id)
    user = await session.get_one(User, ticket.user_id)
    lines = [f"Subject: {ticket.subject}", f"Status: {ticket.status}", f"From: {user.name}, {user.phone} ({user.id})"]
    if ticket.org_id:
        lines.append(f"Organization: {ticket.organization_name} ({ticket.org_id})")
    if ticket.image:
        lines.append(f"Screenshot: {get_image_path(settings, ticket.image.key, 'full')}")
    lines.append(f"\n[{ticket.created_at:{TIME_FORMAT}}] requester\n{ticket.message}")
    lines += [f"\n[{reply.created_at:{TIME_FORMAT}}] {reply.author}\n{reply.message}" for reply in ticket.replies]
    return "\n".join(lines)


def _run_command(action: Callable[[AsyncSession, Settings], Awaitable[Result]]) -> Result:
    async def run_in_transaction(resources: Resources) -> Result:
        async with open_transaction(resources) as session:
            return await action(session, resources.settings)

    try:
        return run_job(Settings(), run_in_transaction)
    except DomainError as error:
        raise SystemExit(error.message) from error
    except ValidationError as error:
        raise SystemExit("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())) from error


def _print_text(text: str) -> None:
    """Users write most of this text, so the characters that a terminal would execute are replaced."""
    typer.echo(CONTROL_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", text))
