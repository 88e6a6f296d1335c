from typing import Literal
from uuid import UUID

from mandali.core.schemas import ApiModel

Resource = Literal[
    "payment", "due", "membership", "organization", "event", "ticket", "loan", "chit", "schedule", "cash_entry"
]


class Handshake(ApiModel):
    """The client's first message. The token is never in the URL, which proxies log."""

    token: str


class Change(ApiModel):
    """Names a changed record and carries none of its data."""

    type: Literal["change"] = "change"
    org_id: UUID
    resource: Resource
    id: UUID


class Envelope(ApiModel):
    """What one API process tells the others. Without `change`, it asks them to recheck the users' sessions."""

    user_ids: list[UUID]
    change: Change | None = None
