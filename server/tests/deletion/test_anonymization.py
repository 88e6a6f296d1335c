import asyncio
from uuid import UUID, uuid4

from sqlalchemy import Text, cast, func, select, update

from dev.gateways import create_dev_gateways
from mandali.accounts.models import User
from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.core.models import Base
from mandali.deletion.anonymization import anonymize_due_accounts
from mandali.media.cleanup import delete_unreferenced_uploads
from mandali.media.storage import get_image_path
from mandali.organizations.access import lock_organization
from mandali.organizations.models import Membership
from mandali.worker import create_worker
from tests.helpers.clock import advance_clock
from tests.helpers.factory import PASSWORD
from tests.helpers.images import upload_image
from tests.helpers.ledger import create_verified_payment, submit_payment
from tests.helpers.responses import read_body, read_error
from tests.helpers.support import build_reply, create_ticket


async def run_job_after(resources, days):
    with advance_clock(days=days, minutes=1):
        await anonymize_due_accounts(resources)


async def delete_account(resources, user):
    read_body(await user.post("/me/deletion"))
    await run_job_after(resources, days=14)


def build_membership_update(user, **values):
    return update(Membership).where(Membership.user_id == UUID(user.user_id)).values(**values)


async def list_tables_containing(resources, text):
    async with open_transaction(resources) as session:
        return [
            name
            for name, table in Base.metadata.tables.items()
            if await session.scalar(select(func.count()).where(cast(table.table_valued(), Text).contains(text)))
        ]


async def test_account_is_kept_during_the_grace_period(resources, member):
    await member.post("/me/deletion")

    await run_job_after(resources, days=13)

    assert (await member.read("/me"))["name"] == "Sunita Devi"


async def test_cancelled_request_is_not_executed(resources, member):
    await member.post("/me/deletion")
    await member.request("DELETE", "/me/deletion")

    await run_job_after(resources, days=14)

    assert (await member.read("/me"))["name"] == "Sunita Devi"


async def test_no_table_keeps_the_name_or_the_phone(resources, factory, login, admin, member):
    name = f"Name {uuid4().hex}"
    user = await factory.create_member(admin, name, role="admin")
    await login.receive_code(user.phone)
    await create_verified_payment(admin, user, payerName=name, ocrRaw={"text": name})
    await submit_payment(member, direction="to_member", counterpartyUserId=user.user_id, payeeName=name)
    await create_ticket(user, subject=name, message=user.phone)
    await user.post(f"tickets/{(await create_ticket(member))['id']}/replies", build_reply(name))
    async with open_transaction(resources) as session:
        await session.execute(build_membership_update(user, display_name=name, contact_phone=user.phone))
    assert len(await list_tables_containing(resources, name)) == 5

    await delete_account(resources, user)

    assert await list_tables_containing(resources, name) == []
    assert await list_tables_containing(resources, user.phone) == []


async def test_sessions_end(resources, member):
    await delete_account(resources, member)

    assert read_error(await member.get("/me")) == (401, "session_expired")


async def test_phone_can_register_a_new_account(resources, login, member):
    await delete_account(resources, member)

    user = await login.authenticate(member.phone, "register", name="Sunita Devi", password=PASSWORD)

    assert (await user.read("/me/memberships"))["items"] == []


async def test_photo_and_password_are_removed(resources, member):
    photo_key = await upload_image(member.switch_to(None))
    read_body(await member.request("PATCH", "/me", json={"photoKey": photo_key, "updatedAt": get_now().isoformat()}))

    await delete_account(resources, member)

    async with open_transaction(resources) as session:
        user = await session.get_one(User, UUID(member.user_id))
    assert (user.photo_key, user.password_hash) == (None, None)


async def test_verified_payment_and_its_proof_stay_under_the_member_number(resources, admin, member):
    image_key = await upload_image(member)
    payment = await create_verified_payment(admin, member, 1500_00, imageKey=image_key)

    await delete_account(resources, member)

    detail = await admin.read(f"payments/{payment['id']}")
    assert (detail["amountPaise"], detail["payerDisplayName"], detail["image"]["key"]) == (1500_00, "#2", image_key)


async def test_unverified_payment_stays_without_its_proof(resources, admin, member):
    payment = await submit_payment(member, imageKey=await upload_image(member))

    await delete_account(resources, member)

    detail = await admin.read(f"payments/{payment['id']}")
    assert (detail["status"], detail["image"]) == ("submitted", None)


async def test_proof_uploaded_by_the_other_party_stays(resources, member, other_member):
    image_key = await upload_image(other_member)
    payment = await submit_payment(
        other_member, direction="to_member", counterpartyUserId=member.user_id, imageKey=image_key
    )

    await delete_account(resources, member)

    assert (await other_member.read(f"payments/{payment['id']}"))["image"]["key"] == image_key


async def test_payments_of_others_keep_their_names(resources, member, other_member):
    payment = await submit_payment(other_member, payerName="Rekha Kale")

    await delete_account(resources, member)

    assert (await other_member.read(f"payments/{payment['id']}"))["payerName"] == "Rekha Kale"


async def test_admin_ends_as_a_deactivated_member(resources, factory, admin):
    second_admin = await factory.create_member(admin, role="admin")

    await delete_account(resources, second_admin)

    [entry] = [item for item in (await admin.read("directory"))["items"] if item["userId"] == second_admin.user_id]
    assert (entry["role"], entry["status"]) == ("member", "deactivated")


async def test_application_is_removed(resources, factory, admin):
    applicant = await factory.create_member(admin, status="pending")

    await delete_account(resources, applicant)

    assert read_error(await admin.post(f"members/{applicant.user_id}/approve")) == (404, "not_found")


async def test_deletion_of_a_new_last_admin_waits_for_another_admin(resources, factory, admin):
    await admin.post("/me/deletion")
    await factory.create_member(admin)

    await run_job_after(resources, days=14)
    assert [item["id"] for item in (await admin.read("/me/deletion"))["blockingOrganizations"]] == [admin.org_id]

    await factory.create_member(admin, role="admin")
    await run_job_after(resources, days=14)
    assert read_error(await admin.get("/me")) == (401, "session_expired")


async def test_job_sees_a_concurrent_demotion_of_the_other_admin(resources, factory, admin):
    second_admin = await factory.create_member(admin, role="admin")
    await admin.post("/me/deletion")

    async with open_transaction(resources) as session:
        await lock_organization(session, UUID(admin.org_id))
        await session.execute(build_membership_update(second_admin, role="member"))
        job = asyncio.create_task(run_job_after(resources, days=14))
        await asyncio.wait([job], timeout=1)
    await job

    assert (await admin.get("")).is_success


def test_job_is_scheduled(settings):
    with create_worker(settings, create_dev_gateways(settings)) as celery:
        assert "deletion.anonymize_due_accounts" in {entry["task"] for entry in celery.conf.beat_schedule.values()}


async def test_linked_member_keeps_no_name_that_an_admin_typed(resources, factory, admin):
    name, placeholder_id = f"Name {uuid4().hex}", str(uuid4())
    user = await factory.create_member(admin, status="pending")
    read_body(await admin.post("members", {"id": placeholder_id, "name": name, "contactPhone": user.phone}))
    read_body(await admin.post(f"members/{user.user_id}/approve", {"linkToUserId": placeholder_id}))

    await delete_account(resources, user)

    assert await list_tables_containing(resources, name) == []


async def test_cleanup_then_removes_the_screenshot_file(resources, member):
    image_key = await upload_image(member.switch_to(None))
    await create_ticket(member, imageKey=image_key)
    path = get_image_path(resources.settings, UUID(image_key), "full")
    with advance_clock(days=8):
        await delete_unreferenced_uploads(resources)
    assert path.is_file()

    await delete_account(resources, member)
    with advance_clock(days=15):
        await delete_unreferenced_uploads(resources)

    assert not path.exists()
