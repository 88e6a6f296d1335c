import json
import logging

import pytest
from celery import Celery
from sqlalchemy.exc import IntegrityError

from mandali.accounts.models import User
from mandali.core.database import open_transaction
from mandali.production.logs import JsonFormatter
from tests.helpers.factory import generate_phone


@pytest.fixture
def read_log(caplog):
    return lambda: "\n".join(map(JsonFormatter().format, caplog.records))


async def test_database_error_names_the_constraint_and_no_value(resources, read_log):
    phone = generate_phone()

    try:
        async with open_transaction(resources) as session:
            session.add_all([User(name="Meena Patil", phone=phone), User(name="Rekha Kale", phone=phone)])
    except IntegrityError:
        logging.getLogger(__name__).exception("The insert failed.")

    assert "uq_users_phone" in [error.get("constraint_name") for error in json.loads(read_log())["errors"]]
    assert phone not in read_log()


def test_failed_task_logs_the_exception_type_and_no_value(read_log):
    phone = generate_phone()

    with Celery(set_as_current=False) as celery:

        @celery.task(shared=False)
        def raise_error():
            raise KeyError(phone)

        raise_error.apply()

    assert "builtins.KeyError" in read_log()
    assert phone not in read_log()
