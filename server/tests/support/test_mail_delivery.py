"""These tests have their own database, from which the shared worker takes no mail, and an unreachable broker."""

import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import delete

from dev.databases import open_disposable_settings
from dev.gateways import create_dev_gateways
from dev.processes import find_free_port
from mandali.accounts.models import User
from mandali.core.database import open_transaction
from mandali.core.gateways import DeliveryError
from mandali.core.resources import create_celery, open_resources
from mandali.support import service
from mandali.support.mail import SEND_MAIL_TASK, send_pending_mail
from mandali.support.models import Ticket
from mandali.support.queries import to_requester
from mandali.support.schemas import TicketCreate, TicketReplyCreate
from mandali.worker import create_worker


@pytest.fixture(scope="module")
def settings():
    with open_disposable_settings("mail") as disposable_settings:
        yield disposable_settings


@pytest.fixture
async def resources(settings):
    broker_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{find_free_port()}"})
    async with open_resources(settings) as opened_resources:
        with create_celery(broker_settings) as celery:
            yield replace(opened_resources, celery=celery)
        async with open_transaction(opened_resources) as session:
            await session.execute(delete(Ticket))


@pytest.fixture
def sender():
    return AsyncMock()


async def create_ticket(resources, subject):
    request = TicketCreate(id=uuid4(), recipient="operator", subject=subject, message="Help")
    async with open_transaction(resources) as session:
        user = User(id=uuid4(), name="Meena Patil")
        session.add(user)
        return await service.create_ticket(session, resources, user.id, request)


def list_attempted_subjects(sender):
    return [call.args[0].subject.replace("[Mandali] ", "") for call in sender.send_to_operator.await_args_list]


async def test_periodic_task_sends_mail_that_the_broker_refused(settings, resources, sender):
    ticket = await create_ticket(resources, "First")
    async with open_transaction(resources) as session:
        reply = TicketReplyCreate(id=uuid4(), message="Any news?")
        await service.add_reply(session, settings, to_requester(ticket.user_id), ticket.id, reply)

    with create_worker(settings, replace(create_dev_gateways(settings), mail=sender)) as celery:
        await asyncio.to_thread(celery.tasks[celery.conf.beat_schedule[SEND_MAIL_TASK]["task"]].apply)

    assert list_attempted_subjects(sender) == ["First", "Re: First"]


async def test_concurrent_runs_send_a_mail_once(resources, sender):
    await create_ticket(resources, "First")

    await asyncio.gather(*(send_pending_mail(resources, sender) for _ in range(3)))

    assert list_attempted_subjects(sender) == ["First"]


async def test_failed_mail_is_retried_after_the_others(resources, sender):
    await create_ticket(resources, "First")
    await create_ticket(resources, "Second")
    sender.send_to_operator.side_effect = [DeliveryError(), None, None]

    with pytest.raises(DeliveryError):
        await send_pending_mail(resources, sender)
    await send_pending_mail(resources, sender)

    assert list_attempted_subjects(sender) == ["First", "Second", "First"]


async def test_mail_of_a_deleted_ticket_is_not_sent(resources, sender):
    await create_ticket(resources, "First")
    async with open_transaction(resources) as session:
        await session.execute(delete(Ticket))

    await send_pending_mail(resources, sender)

    assert list_attempted_subjects(sender) == []
