from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from mandali.accounts.models import User
from mandali.core.database import open_transaction
from mandali.media.models import Media
from tests.helpers.ledger import create_due, create_verified_payment
from tests.helpers.members import add_placeholder, get_last_audit_entry
from tests.helpers.responses import read_body, read_error


async def list_names(admin, **params):
    return [item["name"] for item in (await admin.read("members", **params))["items"]]


async def test_pages_follow_the_name_order(admin, member):
    await add_placeholder(admin, "bhima Raut")

    first_page = await admin.read("members", limit=2)

    assert [item["name"] for item in first_page["items"]] == ["Asha Jadhav", "bhima Raut"]
    assert await list_names(admin, cursor=first_page["nextCursor"]) == ["Sunita Devi"]


async def test_list_filters_by_status(admin, applicant):
    assert await list_names(admin, status="pending") == ["Deepa Khairnar"]


@pytest.mark.parametrize("search", ["tara", "ताई", "098765 43210", "+91-98765", "43210", "2", "#2", "२"])
async def test_search_matches_name_phone_or_number(admin, search):
    await add_placeholder(admin, "Tara ताई", contactPhone="9876543210")

    assert await list_names(admin, search=search) == ["Tara ताई"]


@pytest.mark.parametrize("search", ["%", "_", "9" * 40])
async def test_search_text_is_literal(admin, search):
    assert await list_names(admin, search=search) == []


async def test_list_shows_what_a_member_owes(admin, member):
    await create_due(admin, member, 1500_00, dueDate="2020-01-15")
    await create_due(admin, member, 200_00)
    await create_verified_payment(admin, member, 500_00)

    [item] = (await admin.read("members", search=member.phone))["items"]

    assert (item["owedPaise"], item["overduePaise"]) == (1200_00, 1000_00)


async def test_detail_has_the_totals_of_that_member(admin, member):
    await create_verified_payment(admin, member, 500_00)

    assert (await admin.read(f"members/{member.user_id}"))["totals"]["totalSentPaise"] == 500_00


async def test_only_admins_read_phone_numbers(admin, member):
    assert read_error(await member.get("members")) == (403, "admin_required")
    assert read_error(await member.get(f"members/{admin.user_id}")) == (403, "admin_required")
    assert admin.phone not in (await member.get("directory")).text


@pytest.mark.parametrize("path", ["directory", "members"])
async def test_photo_is_signed(resources, admin, path):
    photo_key = uuid4()
    async with open_transaction(resources) as session:
        session.add(Media(key=photo_key, uploaded_by=UUID(admin.user_id), content_hash=b""))
        await session.flush()
        await session.execute(update(User).where(User.id == UUID(admin.user_id)).values(photo_key=photo_key))

    [entry] = (await admin.read(path))["items"]

    assert entry["photo"]["thumbnailUrl"].startswith(f"/media/{photo_key}/thumbnail?expires=")


async def test_edit_changes_only_the_given_fields(admin):
    placeholder = await add_placeholder(admin, contactPhone="9876543210")

    edited = read_body(await admin.patch(f"members/{placeholder['userId']}", {"displayName": "Tara Raut"}))

    assert (edited["name"], edited["contactPhone"]) == ("Tara Raut", "+919876543210")


async def test_edit_is_invisible_to_another_organization(factory, admin, member):
    other_admin = await factory.create_admin()
    await factory.add_membership(other_admin, member)
    path = f"members/{member.user_id}"
    expected = await other_admin.read(path)

    read_body(await admin.patch(path, {"displayName": "Suni", "contactPhone": "9876543210"}))

    assert await other_admin.read(path) == expected
    assert (await member.read("/me"))["name"] == "Sunita Devi"


async def test_null_display_name_restores_the_account_name(admin, member):
    await admin.patch(f"members/{member.user_id}", {"displayName": "Suni"})

    assert read_body(await admin.patch(f"members/{member.user_id}", {"displayName": None}))["name"] == "Sunita Devi"


async def test_member_without_a_login_keeps_a_name(admin):
    placeholder = await add_placeholder(admin)

    response = await admin.patch(f"members/{placeholder['userId']}", {"displayName": None})

    assert read_error(response) == (422, "invalid_input")


async def test_edit_is_audited_without_its_values(resources, admin, member):
    await admin.patch(f"members/{member.user_id}", {"displayName": "Suni"})

    assert (await get_last_audit_entry(resources, admin)).new_values == {"fields": ["displayName"]}


async def test_deleted_account_cannot_be_named_again_or_reactivated(resources, factory, admin):
    member = await factory.create_member(admin, status="deactivated")
    async with open_transaction(resources) as session:
        await session.execute(update(User).where(User.id == UUID(member.user_id)).values(phone=None))

    assert read_error(await admin.patch(f"members/{member.user_id}", {"displayName": "A"})) == (409, "member_deleted")
    assert read_error(await admin.post(f"members/{member.user_id}/reactivate")) == (409, "member_deleted")
