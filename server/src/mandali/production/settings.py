from typing import Annotated, Literal

from pydantic import DirectoryPath, EmailStr, Field, HttpUrl, Json, SecretStr, field_validator
from pydantic_settings import NoDecode

from mandali.accounts.models import CodePurpose
from mandali.core.settings import Settings

SMS_TEMPLATE_NAMES = [f"{purpose}_code" for purpose in CodePurpose]


class ProductionSettings(Settings):
    # It must exist, so that a volume that is not mounted stops the start.
    media_directory: DirectoryPath
    sms_gateway_url: HttpUrl
    sms_gateway_token: SecretStr = Field(min_length=1)
    sms_template_ids: Annotated[Json[dict[str, str]], NoDecode]
    mail_server: str = Field(min_length=1)
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr
    operator_email: EmailStr

    @field_validator("sms_template_ids")
    @classmethod
    def check_template_names(cls, template_ids: dict[str, str]) -> dict[str, str]:
        if missing_names := [name for name in SMS_TEMPLATE_NAMES if not template_ids.get(name)]:
            raise ValueError(f"no id for {', '.join(missing_names)}")
        return template_ids
