from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from mandali.core.pagination import PageQuery
from mandali.core.schemas import ApiModel, limit_text
from mandali.media.schemas import SignedImage
from mandali.support.models import TicketParty, TicketRecipient, TicketStatus

Message = Annotated[str, limit_text(2000, min_length=1)]


class TicketCreate(ApiModel):
    """`imageKey` names an image that was uploaded without `orgId`."""

    id: UUID
    recipient: TicketRecipient
    org_id: UUID | None = None
    subject: Annotated[str, limit_text(120, min_length=1)]
    message: Message
    image_key: UUID | None = None

    @model_validator(mode="after")
    def require_organization(self) -> Self:
        if self.recipient is TicketRecipient.ADMINS and self.org_id is None:
            raise ValueError("orgId is required when recipient is admins")
        return self


class TicketReplyCreate(ApiModel):
    id: UUID
    message: Message


class TicketQuery(PageQuery):
    status: TicketStatus | None = None


class TicketSummary(ApiModel):
    """An open ticket awaits an answer while `lastAuthor` is `requester`."""

    id: UUID
    org_id: UUID | None
    organization_name: str | None
    user_id: UUID
    requester_name: str
    recipient: TicketRecipient
    subject: str
    message: str
    status: TicketStatus
    last_author: TicketParty
    created_at: datetime
    updated_at: datetime


class TicketReply(ApiModel):
    """`authorName` is the author's name in the ticket's organization; the operator has none."""

    id: UUID
    author: TicketParty
    author_user_id: UUID | None
    author_name: str | None
    message: str
    created_at: datetime


class TicketDetail(TicketSummary):
    image: SignedImage | None
    replies: list[TicketReply]
