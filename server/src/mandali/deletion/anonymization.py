"""Carries out the deletions whose grace period has ended. It leaves images to the clean-up of unreferenced media."""

import logging
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User, VerificationCode
from mandali.accounts.sessions import end_user_sessions
from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.core.resources import Resources
from mandali.deletion.service import is_deletion_due, list_blocking_organizations, lock_account
from mandali.ledger.models import Payment, PaymentStatus
from mandali.ledger.payment_queries import is_party
from mandali.loans.models import Loan
from mandali.media.models import Media
from mandali.organizations.changes import publish_membership_change
from mandali.organizations.models import ImportedRow, Membership, MembershipStatus, Role
from mandali.support.models import Reply, Ticket
from mandali.support.service import publish_ticket_change

logger = logging.getLogger(__name__)


async def anonymize_due_accounts(resources: Resources) -> None:
    """Each account has its own transaction, so a failure delays only that account, until the next run."""
    async with open_transaction(resources) as session:
        user_ids = list(await session.scalars(select(User.id).where(User.deletion_scheduled_at <= get_now())))
    for user_id in user_ids:
        try:
            async with open_transaction(resources) as session:
                await anonymize_account(session, user_id)
        except DBAPIError:
            logger.exception("The deletion of user %s failed.", user_id)


async def anonymize_account(session: AsyncSession, user_id: UUID) -> None:
    user = await lock_account(session, user_id)
    if not is_deletion_due(user):
        return
    if organizations := await list_blocking_organizations(session, user):
        # Appointing a successor here would give control of the group's money to someone whom nobody chose.
        org_ids = ", ".join(str(organization.id) for organization in organizations)
        logger.warning("The deletion of user %s is postponed: they are the last admin of %s.", user_id, org_ids)
        return

    for membership in await session.scalars(select(Membership).where(Membership.user_id == user_id)):
        await _anonymize_membership(session, membership)
        await _anonymize_payments(session, membership.org_id, user_id)
        # A purpose can tell of an illness or a family, and the books do not need it.
        await session.execute(
            update(Loan).where(Loan.org_id == membership.org_id, Loan.borrower_user_id == user_id).values(purpose=None)
        )
    await _delete_tickets(session, user_id)
    await end_user_sessions(session, user_id)
    await session.execute(delete(VerificationCode).where(VerificationCode.phone == user.phone))
    user.name = ""
    user.phone = user.password_hash = user.photo_key = user.deletion_scheduled_at = None
    user.deleted_at = get_now()


async def _anonymize_membership(session: AsyncSession, membership: Membership) -> None:
    if membership.member_number is None:
        # An application that was never approved has no financial rows to keep.
        await session.delete(membership)
    else:
        membership.status = MembershipStatus.DEACTIVATED
        membership.role = Role.MEMBER
        membership.display_name = f"#{membership.member_number}"
        membership.contact_phone = None
        await session.execute(
            update(ImportedRow)
            .where(ImportedRow.org_id == membership.org_id, ImportedRow.user_id == membership.user_id)
            .values(name_key=None, phone=None)
        )
    record_action(session, membership.org_id, None, "membership.anonymized", membership.user_id)
    await publish_membership_change(session, membership)


async def _anonymize_payments(session: AsyncSession, org_id: UUID, user_id: UUID) -> None:
    update_payments = update(Payment).where(
        Payment.org_id == org_id, or_(is_party(user_id), Payment.submitted_by == user_id)
    )
    await session.execute(update_payments.values(ocr_raw=None, payer_name=None, payee_name=None))
    is_own_upload = exists().where(Media.key == Payment.image_key, Media.uploaded_by == user_id)
    # The new version refuses a verification by an admin who still has the proof on screen.
    await session.execute(
        update_payments.where(Payment.status != PaymentStatus.VERIFIED, is_own_upload).values(
            image_key=None, image_hash=None, version=Payment.version + 1
        )
    )


async def _delete_tickets(session: AsyncSession, user_id: UUID) -> None:
    for ticket in await session.scalars(delete(Ticket).where(Ticket.user_id == user_id).returning(Ticket)):
        await publish_ticket_change(session, ticket)
    await session.execute(delete(Reply).where(Reply.author_user_id == user_id))
