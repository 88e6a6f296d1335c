import codecs

from mandali.imports.members import service, writing
from tests.helpers.ledger import create_verified_payment, find_violations, record_statements
from tests.helpers.member_import import (
    SAMPLE,
    build_register,
    grant_pro_plan,
    import_register,
    list_accounts,
    list_members,
    post_import,
    preview_register,
)
from tests.helpers.members import add_placeholder, get_last_audit_entry
from tests.helpers.responses import read_error

ADMIN_ONLY = {1: ("Asha Jadhav", 0, 0)}


def build_large_register(row_count, first_number=2):
    return build_register(
        *(f"{number},Member {number},,,500,100" for number in range(first_number, first_number + row_count))
    )


async def test_preview_has_the_totals_and_saves_nothing(admin):
    preview = await preview_register(admin, SAMPLE)

    assert preview["totals"] == {
        "newCount": 6,
        "updatedCount": 0,
        "unchangedCount": 0,
        "savingsPaise": 72250_50,
        "arrearsPaise": 1749_50,
    }
    assert [member["name"] for member in preview["absentMembers"]] == ["Asha Jadhav"]
    assert await list_accounts(admin) == ADMIN_ONLY


async def test_sample_creates_members_with_savings_and_arrears(admin, resources):
    await import_register(admin, SAMPLE)

    assert await list_accounts(admin) == {
        1: ("Sunanda Korgaonkar", 16500_00, 0),
        2: ("Rekha Vitkar", 16000_00, 500_00),
        3: ("सरला भोंडवे", 15500_00, 0),
        4: ("Farzana Mulani", 11000_00, 1000_00),
        5: ("Lalita Sonkamble", 8500_00, 0),
        6: ("Meenal Dhavale", 4750_50, 249_50),
        7: ("Asha Jadhav", 0, 0),
    }
    assert await find_violations(resources, admin.org_id) == []


async def test_new_member_has_the_phone_and_joining_date_and_no_login(admin):
    await import_register(admin, SAMPLE)

    member = (await list_members(admin))[2]
    assert (member["phone"], member["joinedAt"], member["hasLogin"]) == ("+919000041722", "2024-04-04T18:30:00Z", False)


async def test_arrears_have_the_category_and_the_due_date(admin):
    await import_register(admin, SAMPLE, arrearsCategory="fee", asOfDate="2025-12-31")

    dues = (await admin.read("dues"))["items"]
    assert {(due["category"], due["dueDate"]) for due in dues} == {("fee", "2025-12-31")}


async def test_advance_settles_imported_arrears(admin, member):
    await create_verified_payment(admin, member, 300_00)

    await import_register(admin, build_register("2,Sunita Devi,,,1000,500"))

    assert (await list_accounts(admin))[2] == ("Sunita Devi", 1300_00, 200_00)


async def test_import_is_audited(admin, resources):
    await import_register(admin, SAMPLE)

    entry = await get_last_audit_entry(resources, admin)
    assert (entry.action, entry.new_values["memberCount"]) == ("import.committed", 6)


async def test_one_bad_cell_saves_nothing(admin):
    response = await post_import(admin, SAMPLE.replace("9000041766", "9.88E+09"))

    assert read_error(response) == (422, "import_has_errors")
    assert "Row 7, column 'Phone'" in response.json()["message"]
    assert await list_accounts(admin) == ADMIN_ONLY


async def test_failure_in_a_later_batch_saves_nothing(admin, monkeypatch):
    async def fail_second_batch(resources, org_id, progress):
        if progress.saved_count:
            raise TimeoutError

    monkeypatch.setattr(writing, "BATCH_SIZE", 3)
    monkeypatch.setattr(service, "store_progress", fail_second_batch)

    assert (await post_import(admin, SAMPLE)).status_code == 503
    assert await list_accounts(admin) == ADMIN_ONLY


async def test_progress_counts_the_saved_rows(admin, monkeypatch):
    reports, store_progress = [], service.store_progress

    async def read_stored_progress(*arguments):
        await store_progress(*arguments)
        reports.append(tuple((await admin.read("member-imports/progress")).values()))

    monkeypatch.setattr(writing, "BATCH_SIZE", 4)
    monkeypatch.setattr(service, "store_progress", read_stored_progress)
    await import_register(admin, SAMPLE)

    assert reports == [(0, 6), (4, 6), (0, 0)]


async def test_future_date_is_refused(admin):
    assert read_error(await post_import(admin, SAMPLE, asOfDate="2099-01-01")) == (422, "import_date_in_future")


async def test_loan_category_is_refused(admin):
    response = await post_import(admin, SAMPLE, arrearsCategory="loan_principal")

    assert read_error(response) == (422, "due_category_invalid")


async def test_change_since_the_preview_is_refused(admin):
    preview = await preview_register(admin, SAMPLE)
    await add_placeholder(admin, "Rekha Vitkar", contactPhone="9000041722")

    response = await post_import(admin, SAMPLE, fingerprint=preview["fingerprint"])

    assert read_error(response) == (409, "import_changed")


async def test_member_limit_is_previewed_and_enforced(admin):
    register = build_large_register(25)

    preview = await preview_register(admin, register)

    assert (preview["memberLimit"], preview["availableCount"]) == (25, 24)
    assert read_error(await post_import(admin, register)) == (409, "member_limit_reached")


async def test_existing_members_do_not_count_against_the_limit_again(admin):
    await import_register(admin, build_large_register(24))

    assert (await preview_register(admin, build_large_register(24)))["memberLimit"] is None


async def test_statement_count_does_not_grow_within_a_batch(admin, resources):
    await grant_pro_plan(resources, admin)

    with record_statements(resources) as few_statements:
        await import_register(admin, build_large_register(3))
    with record_statements(resources) as many_statements:
        await import_register(admin, build_large_register(300, first_number=10))

    assert len(many_statements) == len(few_statements)


async def test_template_imports_without_a_change(admin, member):
    await add_placeholder(admin, "=सरला, भोंडवे", contactPhone="+442079460958")

    for language in ("en", "hi"):
        content = (await admin.get("member-imports/template.csv", language=language)).content
        preview = await preview_register(admin, content.decode())

        assert content.startswith(codecs.BOM_UTF8)
        assert "'=सरला" in content.decode()
        assert (len(preview["columns"]), preview["totals"]["unchangedCount"], preview["warnings"]) == (6, 3, [])
