from datetime import datetime
from typing import Annotated
from uuid import UUID

import phonenumbers
from pydantic import AfterValidator, Field

from mandali.accounts.models import CodePurpose
from mandali.core.schemas import ApiModel, Name, limit_text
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


class CodeRequest(ApiModel):
    phone: Phone
    purpose: CodePurpose
    password: PasswordAttempt | None = None


class CodeSent(ApiModel):
    resend_after_seconds: int


class CodeVerification(ApiModel):
    phone: Phone
    purpose: CodePurpose
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]
    device_id: Annotated[str, limit_text(128)]
    app_version: Annotated[str, limit_text(32)]
    name: Name | None = None
    password: NewPassword | None = None


class Profile(ApiModel):
    id: UUID
    phone: str | None
    name: str
    photo: SignedImage | None = None
    created_at: datetime


class SignedInUser(ApiModel):
    token: str
    user: Profile
