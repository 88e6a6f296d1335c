from celery import Celery
from celery.schedules import crontab

from mandali.core.gateways import Gateways
from mandali.core.jobs import run_job
from mandali.core.settings import Settings
from mandali.loans.billing import bill_organizations

BILLING_TASK = "loans.bill_organizations"


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    @celery.task(name=BILLING_TASK, shared=False)
    def bill_loans() -> None:
        run_job(settings, bill_organizations)

    celery.add_periodic_task(crontab(minute="*/5"), bill_loans.s(), name=BILLING_TASK)
