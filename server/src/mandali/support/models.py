import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, restrict_to_enum


class TicketRecipient(enum.StrEnum):
    ADMINS = "admins"
    OPERATOR = "operator"


class TicketStatus(enum.StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class TicketParty(enum.StrEnum):
    REQUESTER = "requester"
    ADMIN = "admin"
    OPERATOR = "operator"


class Ticket(Base):
    """`org_id` is optional for the operator. Row-level security hides the operator's tickets from the organization."""

    __tablename__ = "support_tickets"
    __table_args__ = (
        restrict_to_enum("recipient", TicketRecipient),
        restrict_to_enum("status", TicketStatus),
        restrict_to_enum("last_author", TicketParty),
        CheckConstraint("recipient = 'operator' OR org_id IS NOT NULL", name="organization_for_admins"),
        Index(None, "org_id", "updated_at", "id"),
        Index(None, "user_id", "updated_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient: Mapped[TicketRecipient]
    subject: Mapped[str]
    message: Mapped[str]
    image_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"), index=True)
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    last_author: Mapped[TicketParty] = mapped_column(default=TicketParty.REQUESTER)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)


class Reply(Base):
    """Under row-level security, a reply is visible when its ticket is."""

    __tablename__ = "support_replies"
    __table_args__ = (
        restrict_to_enum("author", TicketParty),
        CheckConstraint("(author = 'operator') = (author_user_id IS NULL)", name="user_unless_operator"),
    )

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    author: Mapped[TicketParty]
    author_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    message: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class PendingMail(Base):
    """A ticket, or with `reply_id` a reply, that is not yet mailed to the operator. The tenant role has no access."""

    __tablename__ = "pending_mail"
    __table_args__ = (
        ForeignKeyConstraint(
            ["ticket_id", "reply_id"], ["support_replies.ticket_id", "support_replies.id"], ondelete="CASCADE"
        ),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"))
    reply_id: Mapped[UUID | None]
    failure_count: Mapped[int] = mapped_column(server_default="0")
