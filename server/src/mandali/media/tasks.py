from celery import Celery
from celery.schedules import crontab

from mandali.core.gateways import Gateways
from mandali.core.jobs import run_job
from mandali.core.settings import Settings
from mandali.media.cleanup import delete_unreferenced_uploads

CLEANUP_TASK = "media.delete_unreferenced_uploads"


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    @celery.task(name=CLEANUP_TASK, shared=False)
    def run_upload_cleanup() -> None:
        run_job(settings, delete_unreferenced_uploads)

    celery.add_periodic_task(crontab(minute=10, hour=22), run_upload_cleanup.s(), name=CLEANUP_TASK)
