from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mandali.accounts.schemas import Phone
from mandali.core.pagination import PageQuery
from mandali.core.schemas import ApiModel, Name, Reason, limit_text
from mandali.ledger.member_totals import MemberTotals
from mandali.organizations.models import MembershipStatus
from mandali.organizations.schemas import DirectoryEntry


class MemberQuery(PageQuery):
    """`search` matches part of a name, a member number, or at least 4 digits of a phone number."""

    search: Annotated[str, limit_text(80)] | None = None
    status: MembershipStatus | None = None


class MemberSummary(DirectoryEntry):
    """`phone` is the contact phone, or else the login's. `joinedAt` is the time of registration until approval."""

    phone: str | None
    joined_at: datetime
    owed_paise: int
    overdue_paise: int


class MemberDetail(MemberSummary):
    """`linkSuggestions` are the members without a login whose contact phone is this applicant's phone."""

    account_name: str | None
    login_phone: str | None
    display_name: str | None
    contact_phone: str | None
    reject_reason: str | None
    can_unlink: bool
    totals: MemberTotals
    unbilled_principal_paise: int
    link_suggestions: list[DirectoryEntry]


class MemberCreate(ApiModel):
    """`id` becomes the member's `userId`."""

    id: UUID
    name: Name
    contact_phone: Phone | None = None


class MemberUpdate(ApiModel):
    """An omitted field is unchanged. Null restores the account's own name or phone."""

    display_name: Name | None = None
    contact_phone: Phone | None = None


class MemberApproval(ApiModel):
    """`linkToUserId` names a member without a login, whose history then belongs to the applicant."""

    link_to_user_id: UUID | None = None


class BulkApproval(ApiModel):
    user_ids: Annotated[list[UUID], Field(min_length=1, max_length=200)]


class MemberRejection(ApiModel):
    reason: Reason
