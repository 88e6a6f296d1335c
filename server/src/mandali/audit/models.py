from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base


class AuditEntry(Base):
    """Append-only. It outlives account deletion, so it never holds a name, a phone number or recognized text."""

    __tablename__ = "audit_log"
    __table_args__ = (Index(None, "org_id", "record_id"), Index(None, "org_id", "created_at", "id"))

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    actor_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    record_id: Mapped[UUID]
    old_values: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    new_values: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
