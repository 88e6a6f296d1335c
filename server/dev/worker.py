from dev.gateways import create_dev_gateways
from dev.settings import DevSettings
from mandali.worker import create_worker

settings = DevSettings()
celery = create_worker(settings, create_dev_gateways(settings))
