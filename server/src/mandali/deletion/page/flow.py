"""The steps of the web page on which a user without the app requests deletion."""

from dataclasses import dataclass, field
from typing import Annotated, Literal

from pydantic import BaseModel, Field, JsonValue
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.codes import consume_code, count_code_request, issue_code
from mandali.accounts.models import CodePurpose
from mandali.accounts.schemas import normalize_phone
from mandali.accounts.service import get_user_by_phone
from mandali.core.errors import DomainError, InvalidInputError
from mandali.core.resources import Resources
from mandali.deletion.schemas import AccountDeletion
from mandali.deletion.service import request_deletion

Step = Literal["phone", "code"]

# These refusals are shown at the code step; the others return to the phone step.
CODE_STEP_REFUSALS = {"code_malformed", "code_wrong", "code_expired", "resend_too_soon", "resend_limit_reached"}


class DeletionForm(BaseModel):
    action: Literal["send", "confirm"] = "send"
    phone: Annotated[str, Field(max_length=32)] = ""
    code: Annotated[str, Field(max_length=32)] = ""


@dataclass(frozen=True)
class PageState:
    step: Step = "phone"
    phone: str = ""
    deletion: AccountDeletion | None = None
    status_code: int = 200
    error_code: str | None = None
    error_details: dict[str, JsonValue] = field(default_factory=dict)


async def submit_form(
    session: AsyncSession, resources: Resources, form: DeletionForm, client_address: str
) -> PageState:
    """A refusal becomes part of the page, so the transaction commits and a wrong code is counted."""
    try:
        phone = _parse_phone(form.phone)
        if form.action == "send":
            await count_code_request(resources, client_address)
            await issue_code(session, resources.settings, phone, CodePurpose.ACCOUNT_DELETION)
            return PageState("code", phone)
        await consume_code(session, resources.settings, phone, CodePurpose.ACCOUNT_DELETION, _parse_code(form.code))
        user = await get_user_by_phone(session, phone)
        return PageState(deletion=await request_deletion(session, user.id))
    except DomainError as error:
        step: Step = "code" if error.code in CODE_STEP_REFUSALS else "phone"
        return PageState(step, form.phone, None, error.status_code, error.code, error.details)


def _parse_phone(text: str) -> str:
    try:
        return normalize_phone(text)
    except ValueError as error:
        raise InvalidInputError("phone_malformed", "phone is not a valid phone number.") from error


def _parse_code(text: str) -> str:
    """Accept spaces and the digits of any script."""
    digits = "".join(str(int(character)) for character in text if character.isdecimal())
    if len(digits) != 6:
        raise InvalidInputError("code_malformed", "code does not have 6 digits.")
    return digits
