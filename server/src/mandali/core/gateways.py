"""Interfaces of the outside services. An entry point chooses their implementations."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Protocol


class DeliveryError(Exception):
    """The gateway did not accept a message; a later attempt may succeed."""


class SmsGateway(Protocol):
    def send_sms(self, phone: str, template_id: str, variables: dict[str, str]) -> None: ...


@dataclass(frozen=True)
class Mail:
    subject: str
    text: str
    attachments: tuple[Path, ...] = ()


class MailSender(Protocol):
    async def send_to_operator(self, mail: Mail) -> None: ...


@dataclass(frozen=True)
class Purchase:
    """`id` is the store's identifier of the subscription, which a renewal keeps."""

    id: str
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Purchase | None:
        """Return None unless the store confirms `receipt`."""


@dataclass(frozen=True)
class Gateways:
    """`receipts` is None where no store is configured."""

    sms: SmsGateway
    mail: MailSender
    receipts: ReceiptVerifier | None
