import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, restrict_to_enum


class CodePurpose(enum.StrEnum):
    LOGIN = "login"
    REGISTER = "register"
    PASSWORD_RESET = "password_reset"
    ACCOUNT_DELETION = "account_deletion"


class User(Base):
    """`phone` and `password_hash` are null for a member who has no login, and after `deleted_at`."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str | None]
    # `media` references `users` too, so this constraint is added after both tables exist.
    photo_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key", use_alter=True), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The time of the latest edit of `name` or `photo_key`.
    updated_at: Mapped[datetime] = mapped_column(default=get_now, server_default=func.now())
    deletion_scheduled_at: Mapped[datetime | None] = mapped_column(index=True)
    deleted_at: Mapped[datetime | None]


class LoginSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_id: Mapped[str]
    app_version: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)


class VerificationCode(Base):
    """A phone's latest code and its limits. One row serves every purpose, so a change of purpose resets nothing."""

    __tablename__ = "verification_codes"
    __table_args__ = (restrict_to_enum("purpose", CodePurpose),)

    phone: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose | None]
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    send_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)), default=list)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
