from celery import Celery

from mandali.core.gateways import Gateways
from mandali.core.settings import Settings


def register_tasks(celery: Celery, settings: Settings, gateways: Gateways) -> None:
    pass
