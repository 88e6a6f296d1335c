from datetime import datetime
from uuid import UUID

from mandali.core.schemas import ApiModel


class BlockingOrganization(ApiModel):
    id: UUID
    name: str


class AccountDeletion(ApiModel):
    """`scheduledAt` is null without a pending request. Each blocking organization needs another admin first."""

    scheduled_at: datetime | None
    blocking_organizations: list[BlockingOrganization]
