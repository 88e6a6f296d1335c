from celery import Celery
from celery.schedules import crontab

from mandali.core.gateways import Gateways
from mandali.core.jobs import run_job
from mandali.core.settings import Settings
from mandali.support.mail import SEND_MAIL_TASK, send_pending_mail


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    @celery.task(name=SEND_MAIL_TASK, shared=False)
    def run_mail_delivery() -> None:
        run_job(settings, lambda resources: send_pending_mail(resources, gateways.mail))

    celery.add_periodic_task(crontab(minute="*/5"), run_mail_delivery.s(), name=SEND_MAIL_TASK)
