"""The operator's own SMS gateway and mail server."""

from dataclasses import dataclass

import httpx2
from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors

from mandali.core.gateways import DeliveryError, Gateways, Mail
from mandali.production.settings import ProductionSettings

SMS_TIMEOUT_SECONDS = 10
MAIL_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class HttpSmsGateway:
    settings: ProductionSettings

    def send_sms(self, phone: str, template_id: str, variables: dict[str, str]) -> None:
        """`template_id` is a key of SMS_TEMPLATE_IDS. An error omits the response body, which may echo the code."""
        try:
            response = httpx2.post(
                str(self.settings.sms_gateway_url),
                headers={"Authorization": f"Bearer {self.settings.sms_gateway_token.get_secret_value()}"},
                json={"to": phone, "templateId": self.settings.sms_template_ids[template_id], "variables": variables},
                timeout=SMS_TIMEOUT_SECONDS,
            )
        except httpx2.HTTPError as error:
            raise DeliveryError(f"The request to SMS_GATEWAY_URL failed with {type(error).__name__}.") from None
        if not response.is_success:
            raise DeliveryError(f"SMS_GATEWAY_URL answered with status {response.status_code}.")


class SmtpMailSender:
    def __init__(self, settings: ProductionSettings) -> None:
        self._operator_email = settings.operator_email
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.mail_server,
                MAIL_PORT=settings.mail_port,
                MAIL_STARTTLS=settings.mail_security == "starttls",
                MAIL_SSL_TLS=settings.mail_security == "tls",
                MAIL_USERNAME=settings.mail_username,
                MAIL_PASSWORD=settings.mail_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Mandali",
                USE_CREDENTIALS=bool(settings.mail_username),
                TIMEOUT=MAIL_TIMEOUT_SECONDS,
            )
        )

    async def send_to_operator(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[self._operator_email],
            subject=mail.subject,
            body=mail.text,
            subtype=MessageType.plain,
            attachments=[str(path) for path in mail.attachments],
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            raise DeliveryError(f"MAIL_SERVER did not accept the message: {error}") from error


def create_production_gateways(settings: ProductionSettings) -> Gateways:
    """No store is configured, so purchases are refused and the operator grants plans with `mandali plans`."""
    return Gateways(sms=HttpSmsGateway(settings), mail=SmtpMailSender(settings), receipts=None)
