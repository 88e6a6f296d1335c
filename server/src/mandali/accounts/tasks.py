from celery import Celery
from celery.schedules import crontab

from mandali.accounts.codes import SEND_CODE_TASK, delete_stale_codes
from mandali.accounts.sessions import delete_idle_sessions
from mandali.core.database import open_transaction
from mandali.core.gateways import DeliveryError, Gateways
from mandali.core.jobs import run_job
from mandali.core.resources import Resources
from mandali.core.settings import Settings


async def delete_expired_credentials(resources: Resources) -> None:
    async with open_transaction(resources) as session:
        await delete_stale_codes(session)
        await delete_idle_sessions(session)


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    # The retries wait at most 2 + 4 + ... + 64 seconds, which is within the code's lifetime.
    @celery.task(name=SEND_CODE_TASK, shared=False, autoretry_for=(DeliveryError,), retry_backoff=2, max_retries=6)
    def send_code(phone: str, purpose: str, code: str) -> None:
        gateways.sms.send_sms(phone, f"{purpose}_code", {"code": code})

    @celery.task(name="accounts.delete_expired_credentials", shared=False)
    def run_credential_cleanup() -> None:
        run_job(settings, delete_expired_credentials)

    celery.add_periodic_task(crontab(minute=40, hour=21), run_credential_cleanup.s(), name=run_credential_cleanup.name)
