from celery import Celery

from mandali.accounts.codes import SEND_CODE_TASK
from mandali.core.gateways import DeliveryError, Gateways
from mandali.core.settings import Settings


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    # The retries wait at most 2 + 4 + ... + 64 seconds, which is within the code's lifetime.
    @celery.task(name=SEND_CODE_TASK, shared=False, autoretry_for=(DeliveryError,), retry_backoff=2, max_retries=6)
    def send_code(phone: str, purpose: str, code: str) -> None:
        gateways.sms.send_sms(phone, f"{purpose}_code", {"code": code})
