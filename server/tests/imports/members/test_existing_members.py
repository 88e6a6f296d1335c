import pytest

from tests.helpers.cashbook import create_opening_savings
from tests.helpers.ledger import add_savings, create_due
from tests.helpers.member_import import (
    build_register,
    import_register,
    list_accounts,
    list_codes,
    list_members,
    post_import,
    preview_register,
)
from tests.helpers.members import add_placeholder
from tests.helpers.responses import read_error


async def test_admin_in_the_register_gets_her_savings_and_number(admin):
    await import_register(admin, build_register("1,Tara Bai,,,100,", f"2,JADHAV ASHA,{admin.phone},05/04/2024,900,"))

    assert await list_accounts(admin) == {1: ("Tara Bai", 100_00, 0), 2: ("Asha Jadhav", 900_00, 0)}
    assert (await list_members(admin))[2]["joinedAt"] == "2024-04-04T18:30:00Z"


async def test_members_swap_numbers(admin, member):
    await import_register(
        admin, build_register(f"2,Asha Jadhav,{admin.phone},,1,", f"1,Sunita Devi,{member.phone},,2,")
    )

    assert await list_accounts(admin) == {1: ("Sunita Devi", 2_00, 0), 2: ("Asha Jadhav", 1_00, 0)}


async def test_absent_member_with_dues_keeps_her_number(admin, member):
    await create_due(admin, member, 50_00)
    register = build_register("2,Tara Bai,9000041711,,100,")

    assert list_codes((await preview_register(admin, register))["warnings"]) == [(2, "number_taken")]
    await import_register(admin, register)
    assert await list_accounts(admin) == {
        1: ("Asha Jadhav", 0, 0),
        2: ("Sunita Devi", 0, 50_00),
        3: ("Tara Bai", 100_00, 0),
    }


@pytest.mark.parametrize(
    "row",
    [
        "5,Asha Jadhav,,,900,",
        "5,Asha,,,900,",
        "5,Asha Ramesh Jadhav,,,900,",
        "5,आशा जाधव,{phone},,900,",
        "1,आशा जाधव,,,900,",
        "1,Asha Jadhav,9000041711,,900,",
    ],
)
async def test_uncertain_row_needs_an_answer(admin, row):
    register = build_register(row.format(phone=admin.phone))

    (undecided_row,) = (await preview_register(admin, register))["undecidedRows"]

    assert [member["userId"] for member in undecided_row["candidates"]] == [admin.user_id]
    assert read_error(await post_import(admin, register)) == (409, "import_undecided")


async def test_answer_gives_the_row_to_the_member_and_is_remembered(admin):
    register = build_register("5,आशा जाधव,,,900,")

    await import_register(admin, register, {2: admin.user_id})
    await import_register(admin, register)

    assert await list_accounts(admin) == {5: ("Asha Jadhav", 900_00, 0)}


async def test_two_rows_cannot_be_one_member(admin):
    register = build_register("5,Asha,,,900,", "6,आशा जाधव,,,900,")

    preview = await preview_register(admin, register, {2: admin.user_id, 3: admin.user_id})

    assert list_codes(preview["errors"]) == [(3, "member_repeated")]


async def test_answer_cannot_name_another_organizations_member(factory, admin):
    stranger = await factory.create_admin()

    response = await post_import(admin, build_register("5,Asha Jadhav,,,900,"), {2: stranger.user_id})

    assert read_error(response) == (404, "not_found")


async def test_namesakes_and_a_shared_phone_are_separate_members(admin):
    rows = ["2,Tara Bai,,,100,", "3,Tara Bai,,,200,", "4,Rekha Kale,9000041711,,300,", "5,Mina Kale,9000041711,,400,"]

    await import_register(admin, build_register(*rows))
    await import_register(admin, build_register(*reversed(rows)))

    savings = {number: account[1] for number, account in (await list_accounts(admin)).items()}
    assert savings == {1: 0, 2: 100_00, 3: 200_00, 4: 300_00, 5: 400_00}


async def test_relative_with_the_admins_phone_is_new_if_the_admin_has_a_row(admin):
    await import_register(
        admin, build_register(f"2,Mina Jadhav,{admin.phone},,100,", f"1,Asha Jadhav,{admin.phone},,900,")
    )

    assert await list_accounts(admin) == {1: ("Asha Jadhav", 900_00, 0), 2: ("Mina Jadhav", 100_00, 0)}


async def test_row_that_fits_two_members_needs_an_answer(admin):
    await add_placeholder(admin, "Tara Bai")
    await add_placeholder(admin, "Tara Bai", contactPhone="9000041711")

    (row,) = (await preview_register(admin, build_register("2,Tara Bai,9000041711,,100,")))["undecidedRows"]

    assert {member["memberNumber"] for member in row["candidates"]} == {2, 3}


async def test_number_from_the_app_does_not_choose_between_namesakes(admin):
    preview = await preview_register(admin, build_register("1,Asha Jadhav,,,100,", "2,Asha Jadhav,,,900,"))

    assert preview["undecidedCount"] == 2


async def test_opening_savings_of_the_cash_book_are_not_doubled(admin, member):
    await create_opening_savings(admin, member, 900_00)

    await import_register(admin, build_register("2,Sunita Devi,,,900,50"))

    assert (await list_accounts(admin))[2] == ("Sunita Devi", 900_00, 50_00)


async def test_amounts_on_top_of_the_ledger_are_reported(admin, member):
    await add_savings(admin, member, 300_00)
    await create_due(admin, member, 50_00)

    preview = await preview_register(admin, build_register("2,Sunita Devi,,,900,50"))

    assert list_codes(preview["warnings"]) == [(2, "adds_to_savings"), (2, "adds_to_dues")]


async def test_values_that_are_not_stored_are_reported(admin):
    await import_register(admin, build_register("2,Tara Bai,9000041711,05/04/2024,100,"))
    user_id = (await list_members(admin))[2]["userId"]

    preview = await preview_register(admin, build_register("8,Tara Bai,9000041722,06/04/2024,100,"), {2: user_id})

    assert {code for _, code in list_codes(preview["warnings"])} == {"number_kept", "phone_kept", "joined_on_kept"}


async def test_missing_phone_is_filled_in(admin):
    await add_placeholder(admin, "Tara Bai")

    await import_register(admin, build_register("2,Tara Bai,9000041711,,,"))

    assert (await list_members(admin))[2]["phone"] == "+919000041711"
