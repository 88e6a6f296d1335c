from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

import phonenumbers
from pydantic import AfterValidator, Field, model_validator

from mandali.accounts.models import CodePurpose
from mandali.core.schemas import ApiModel, Instant, Name, limit_text
from mandali.media.schemas import SignedImage


def normalize_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(text, "IN")
    except phonenumbers.NumberParseException as error:
        raise ValueError("not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("not a valid phone number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, limit_text(32), AfterValidator(normalize_phone)]
PasswordAttempt = Annotated[str, Field(max_length=128, pattern=r"^[^\x00]*$")]
NewPassword = Annotated[PasswordAttempt, Field(min_length=8)]
Code = Annotated[str, Field(max_length=6, pattern=r"^[0-9]{6}$")]
# Only the deletion page uses the remaining purpose.
SignInPurpose = Literal[CodePurpose.LOGIN, CodePurpose.REGISTER, CodePurpose.PASSWORD_RESET]


class CodeRequest(ApiModel):
    phone: Phone
    purpose: SignInPurpose
    password: PasswordAttempt | None = None


class CodeSent(ApiModel):
    resend_after_seconds: int


class CodeVerification(ApiModel):
    phone: Phone
    purpose: SignInPurpose
    code: Code
    device_id: Annotated[str, limit_text(128)]
    app_version: Annotated[str, limit_text(32)]
    name: Name | None = None
    password: NewPassword | None = None

    @model_validator(mode="after")
    def require_registration_fields(self) -> Self:
        if self.purpose is CodePurpose.REGISTER and (self.name is None or self.password is None):
            raise ValueError("name and password are required when purpose is register")
        return self


class PasswordUpdate(ApiModel):
    """With `currentPassword`, the bearer token is a session's. Without it, the bearer token is a reset token."""

    new_password: NewPassword
    current_password: PasswordAttempt | None = None


class ProfileEdit(ApiModel):
    """An omitted field is kept. `photoKey` names an image uploaded without `orgId`; null removes the photo."""

    name: Name | None = None
    photo_key: UUID | None = None
    updated_at: Instant


class Profile(ApiModel):
    """`deletionScheduledAt` is set while a request to delete the account is pending."""

    id: UUID
    phone: str | None
    name: str
    photo: SignedImage | None = None
    created_at: datetime
    updated_at: datetime
    deletion_scheduled_at: datetime | None


class SignedInUser(ApiModel):
    """For the purpose `password_reset`, `token` is a reset token, which only `POST /auth/password` accepts."""

    token: str
    user: Profile
