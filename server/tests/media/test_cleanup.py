import asyncio
import errno
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from dev.gateways import create_dev_gateways
from mandali.core.database import enter_organization_scope, open_transaction
from mandali.core.models import Base
from mandali.media.cleanup import delete_unreferenced_uploads
from mandali.media.models import Media
from mandali.media.service import get_own_upload
from mandali.media.storage import write_image
from mandali.media.tasks import CLEANUP_TASK
from mandali.worker import create_worker
from tests.helpers.clock import advance_clock
from tests.helpers.images import create_image, post_image, upload_image
from tests.helpers.ledger import build_payment, submit_payment
from tests.helpers.polling import wait_until
from tests.helpers.responses import read_body, read_error


async def create_upload(resources, user, age_days=8):
    key = await upload_image(user)
    created_at = Media.created_at - timedelta(days=age_days)
    async with open_transaction(resources) as session:
        await session.execute(update(Media).where(Media.key == UUID(key)).values(created_at=created_at))
    return key


def count_files(resources, key):
    return len(list(resources.settings.media_directory.glob(f"*/{UUID(key).hex}-*")))


async def test_unreferenced_upload_is_deleted_with_its_files(resources, member):
    key = await create_upload(resources, member)

    await delete_unreferenced_uploads(resources)

    assert count_files(resources, key) == 0
    assert read_error(await member.post("payments", build_payment(imageKey=key))) == (422, "image_key_unknown")


async def test_files_of_a_failed_upload_are_deleted(monkeypatch, resources, member):
    keys = []

    def write_image_and_fail(settings, key, image):
        keys.append(str(key))
        write_image(settings, key, image)
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("mandali.media.service.write_image", write_image_and_fail)
    assert read_error(await post_image(member, create_image())) == (503, "server")

    with advance_clock(days=8):
        await delete_unreferenced_uploads(resources)

    assert count_files(resources, keys[0]) == 0


async def test_upload_within_the_grace_period_is_kept(resources, member):
    key = await create_upload(resources, member, age_days=6)

    await delete_unreferenced_uploads(resources)

    assert count_files(resources, key) == 2


async def test_proof_of_a_payment_is_kept(resources, member):
    key = await create_upload(resources, member)
    await submit_payment(member, imageKey=key)

    await delete_unreferenced_uploads(resources)

    assert count_files(resources, key) == 2


async def test_screenshot_of_a_ticket_is_kept(resources, factory):
    user = await factory.create_user()
    key = await create_upload(resources, user)
    ticket = {"id": str(uuid4()), "subject": "Login", "message": "No code", "recipient": "operator", "imageKey": key}
    read_body(await user.post("/me/tickets", ticket))

    await delete_unreferenced_uploads(resources)

    assert count_files(resources, key) == 2


async def test_upload_that_is_being_attached_is_kept(resources, member):
    key = await create_upload(resources, member)

    async with open_transaction(resources) as session:
        await enter_organization_scope(session, UUID(member.org_id))
        await get_own_upload(session, UUID(member.user_id), UUID(member.org_id), UUID(key))
        await asyncio.wait_for(delete_unreferenced_uploads(resources), 10)

    assert count_files(resources, key) == 2


async def test_worker_runs_the_scheduled_job(resources, worker, member):
    key = await create_upload(resources, member)

    with create_worker(resources.settings, create_dev_gateways(resources.settings)) as celery:
        celery.send_task(celery.conf.beat_schedule[CLEANUP_TASK]["task"])

    assert await wait_until(lambda: count_files(resources, key) == 0)


def test_every_image_column_has_a_foreign_key_to_media():
    columns = [column for table in Base.metadata.tables.values() for column in table.columns]
    image_columns = [column for column in columns if column.name.endswith(("image_key", "photo_key"))]

    assert [str(column) for column in image_columns if not column.references(Media.__table__.c.key)] == []
