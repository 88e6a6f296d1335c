from uuid import UUID

from celery import Celery
from sqlalchemy.exc import DBAPIError

from mandali.core.gateways import DeliveryError, Gateways
from mandali.core.jobs import run_job
from mandali.core.settings import Settings
from mandali.support.mail import SEND_MAIL_TASK, send_ticket_mail


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    # Celery caps each delay at 10 minutes, so the retries span about 4 hours on average.
    @celery.task(
        name=SEND_MAIL_TASK,
        shared=False,
        autoretry_for=(DeliveryError, DBAPIError, OSError),
        retry_backoff=10,
        max_retries=50,
    )
    def send_mail(ticket_id: str, reply_id: str | None) -> None:
        reply_uuid = UUID(reply_id) if reply_id else None
        run_job(settings, lambda resources: send_ticket_mail(resources, gateways.mail, UUID(ticket_id), reply_uuid))
