"""The Celery worker's composition root."""

from celery import Celery

import mandali.app  # noqa: F401  Imports every domain, which registers the tables that reference uploads.
from mandali.accounts import tasks as accounts_tasks
from mandali.core.gateways import Gateways
from mandali.core.resources import create_celery
from mandali.core.settings import Settings
from mandali.deletion import tasks as deletion_tasks
from mandali.loans import tasks as loans_tasks
from mandali.media import tasks as media_tasks
from mandali.schedules import tasks as schedules_tasks
from mandali.support import tasks as support_tasks

TASK_MODULES = [accounts_tasks, deletion_tasks, media_tasks, loans_tasks, schedules_tasks, support_tasks]


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    celery = create_celery(settings)
    for module in TASK_MODULES:
        module.register_tasks(celery, settings, gateways)
    return celery
