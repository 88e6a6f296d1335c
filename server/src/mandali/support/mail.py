"""Mails the operator. A mailbox outlives account deletion, so a mail names the requester by id only."""

from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import enqueue_task, open_transaction
from mandali.core.gateways import Mail, MailSender
from mandali.core.resources import Resources
from mandali.core.settings import Settings
from mandali.media.storage import get_image_path
from mandali.support.models import PendingMail, Reply, Ticket

SEND_MAIL_TASK = "support.send_pending_mail"

# A mail that always fails sorts last, so it delays no other. The lock keeps two workers from sending the same one.
LOCK_NEXT_MAIL = (
    select(PendingMail).order_by(PendingMail.failure_count, PendingMail.id).limit(1).with_for_update(skip_locked=True)
)


async def enqueue_mail(session: AsyncSession, ticket_id: UUID, reply_id: UUID | None = None) -> None:
    """The row commits with the message, so the periodic run sends the mail if Redis refuses or loses the task."""
    await session.execute(insert(PendingMail).values(ticket_id=ticket_id, reply_id=reply_id))
    enqueue_task(session, SEND_MAIL_TASK)


async def send_pending_mail(resources: Resources, sender: MailSender) -> None:
    """Stop at the first failure, so that an unresponsive mail server occupies the worker for one timeout only."""
    while True:
        async with open_transaction(resources) as session:
            pending_mail = await session.scalar(LOCK_NEXT_MAIL)
            if pending_mail is None:
                return
            mail = await _compose_mail(session, resources.settings, pending_mail)
            try:
                await sender.send_to_operator(mail)
            except Exception:
                pending_mail.failure_count += 1
                await session.commit()
                raise
            await session.delete(pending_mail)


async def _compose_mail(session: AsyncSession, settings: Settings, pending_mail: PendingMail) -> Mail:
    ticket = await session.get_one(Ticket, pending_mail.ticket_id)
    # A header is one line.
    subject = f"[Mandali] {' '.join(ticket.subject.split())}"
    footer = (
        f"\n\n-- \nUser: {ticket.user_id}\nOrganization: {ticket.org_id or 'none'}\n"
        f"Read: mandali tickets show {ticket.id}\nAnswer: mandali tickets reply {ticket.id} MESSAGE\n"
    )
    if pending_mail.reply_id:
        reply = await session.get_one(Reply, (ticket.id, pending_mail.reply_id))
        return Mail(f"Re: {subject}", reply.message + footer)
    attachments = (get_image_path(settings, ticket.image_key, "full"),) if ticket.image_key else ()
    return Mail(subject, ticket.message + footer, attachments)
