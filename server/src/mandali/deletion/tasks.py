from celery import Celery
from celery.schedules import crontab

from mandali.core.gateways import Gateways
from mandali.core.jobs import run_job
from mandali.core.settings import Settings
from mandali.deletion.anonymization import anonymize_due_accounts


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    @celery.task(name="deletion.anonymize_due_accounts", shared=False)
    def run_anonymization() -> None:
        run_job(settings, anonymize_due_accounts)

    celery.add_periodic_task(crontab(minute=20), run_anonymization.s(), name=run_anonymization.name)
