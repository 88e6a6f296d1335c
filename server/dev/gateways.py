"""Stand-ins for the outside services."""

import re
from datetime import UTC, datetime

from pydantic import TypeAdapter
from redis import Redis

from mandali.core.gateways import Gateways, Mail, Purchase
from mandali.core.schemas import ApiModel
from mandali.core.settings import Settings

INBOX_LIFETIME_SECONDS = 3600
MAIL_ADAPTER = TypeAdapter(Mail)


class SmsMessage(ApiModel):
    phone: str
    code: str
    text: str


class SmsInbox:
    """Keeps messages in Redis, where the API process can read what the worker sent."""

    def __init__(self, settings: Settings) -> None:
        self._redis_url = settings.redis_url
        self._key = f"{settings.redis_key_prefix}dev:sms"

    def send_sms(self, phone: str, template_id: str, variables: dict[str, str]) -> None:
        code = variables["code"]
        message = SmsMessage(phone=phone, code=code, text=f"{code} is your Mandali {template_id.replace('_', ' ')}.")
        with Redis.from_url(self._redis_url) as redis:
            redis.lpush(self._key, message.model_dump_json())
            redis.expire(self._key, INBOX_LIFETIME_SECONDS)

    def list_messages(self, phone: str | None = None) -> list[SmsMessage]:
        with Redis.from_url(self._redis_url) as redis:
            messages = [SmsMessage.model_validate_json(item) for item in redis.lrange(self._key, 0, 999)]
        return [message for message in messages if phone in (None, message.phone)]


class MailInbox:
    def __init__(self, settings: Settings) -> None:
        self._redis_url = settings.redis_url
        self._key = f"{settings.redis_key_prefix}dev:mail"

    async def send_to_operator(self, mail: Mail) -> None:
        with Redis.from_url(self._redis_url) as redis:
            redis.lpush(self._key, MAIL_ADAPTER.dump_json(mail))
            redis.expire(self._key, INBOX_LIFETIME_SECONDS)

    def list_messages(self) -> list[Mail]:
        with Redis.from_url(self._redis_url) as redis:
            return [MAIL_ADAPTER.validate_json(item) for item in redis.lrange(self._key, 0, 999)]


class FakeReceiptVerifier:
    """Accepts the receipts of the app's fake BillingService: `fake:<purchase id>:<expiry in Unix seconds>`."""

    async def verify_receipt(self, receipt: str) -> Purchase | None:
        match = re.fullmatch(r"fake:([\w-]+):([0-9]{1,10})", receipt)
        return Purchase(match[1], datetime.fromtimestamp(int(match[2]), UTC)) if match else None


def create_dev_gateways(settings: Settings) -> Gateways:
    return Gateways(sms=SmsInbox(settings), mail=MailInbox(settings), receipts=FakeReceiptVerifier())
