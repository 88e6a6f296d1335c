from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base


class Media(Base):
    """An uploaded image. `org_id` is null for a profile photo or a support screenshot."""

    __tablename__ = "media"
    __table_args__ = (UniqueConstraint("org_id", "key"),)

    key: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id"))
    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    content_hash: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
