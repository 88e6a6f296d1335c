from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from mandali.core.schemas import ApiModel, Name, limit_text
from mandali.media.schemas import SignedImage
from mandali.organizations.models import MembershipStatus, Plan, Role

BranchName = Annotated[str, limit_text(80)]


class OrganizationCreate(ApiModel):
    """`parentOrgId` makes it a branch of an organization that the caller administers.

    With `id`, repeating the request returns the stored organization and creates nothing.
    """

    id: UUID | None = None
    name: Name
    branch: BranchName | None = None
    parent_org_id: UUID | None = None


class OrganizationSummary(ApiModel):
    """What a user sees of an organization, whatever the status of their membership."""

    id: UUID
    name: str
    branch: str | None
    parent_org_id: UUID | None
    currency: str
    time_zone: str


class OrganizationDetail(OrganizationSummary):
    """`joinCode` is null unless the caller is an admin. `upiIdChangedAt` is null 7 days after the change."""

    join_code: str | None
    upi_id: str | None
    upi_id_changed_at: datetime | None
    plan: Plan
    plan_expires_at: datetime | None
    created_at: datetime


class MembershipCreate(ApiModel):
    join_code: Annotated[str, limit_text(32)]


class OwnMembership(ApiModel):
    id: UUID
    org_id: UUID
    role: Role
    status: MembershipStatus
    reject_reason: str | None
    member_number: int | None
    joined_at: datetime
    organization: OrganizationSummary


class OwnMemberships(ApiModel):
    items: list[OwnMembership]


class DirectoryEntry(ApiModel):
    """What members see of each other."""

    user_id: UUID
    name: str
    photo_key: UUID | None = Field(default=None, exclude=True)
    photo: SignedImage | None = None
    member_number: int | None
    role: Role
    status: MembershipStatus
    has_login: bool


class Directory(ApiModel):
    items: list[DirectoryEntry]
