"""Mails the operator. A mailbox outlives account deletion, so a mail names the requester by id only."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import open_transaction
from mandali.core.gateways import Mail, MailSender
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.media.storage import get_image_path
from mandali.support.models import Reply, Ticket

SEND_MAIL_TASK = "support.send_mail"


async def send_ticket_mail(resources: Resources, sender: MailSender, ticket_id: UUID, reply_id: UUID | None) -> None:
    async with open_transaction(resources) as session:
        mail = await _compose_mail(session, resources.settings, ticket_id, reply_id)
    if mail:
        await sender.send_to_operator(mail)


async def _compose_mail(
    session: AsyncSession, settings: Settings, ticket_id: UUID, reply_id: UUID | None
) -> Mail | None:
    """Return None if the ticket was deleted with its requester's account."""
    ticket = await session.get(Ticket, ticket_id)
    if ticket is None:
        return None
    # A header is one line.
    subject = f"[Mandali] {' '.join(ticket.subject.split())}"
    footer = (
        f"\n\n-- \nUser: {ticket.user_id}\nOrganization: {ticket.org_id or 'none'}\n"
        f"Read: mandali tickets show {ticket.id}\nAnswer: mandali tickets reply {ticket.id} MESSAGE\n"
    )
    if reply_id:
        reply = await session.get_one(Reply, (ticket_id, reply_id))
        return Mail(f"Re: {subject}", reply.message + footer)
    attachments = (get_image_path(settings, ticket.image_key, "full"),) if ticket.image_key else ()
    return Mail(subject, ticket.message + footer, attachments)
