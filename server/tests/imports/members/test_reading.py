from datetime import date

import pytest

from mandali.core.errors import DomainError
from mandali.imports.members.reading import read_register
from tests.helpers.member_import import HEADER, SAMPLE, build_register
from tests.helpers.workbooks import build_xlsx

SAMPLE_ROWS = SAMPLE.splitlines()[1:]


def read_text(text):
    return read_register(text.encode(), "members.csv", date(2026, 12, 31))


def list_values(text):
    register = read_text(text)
    assert register.errors == []
    return [row.values for row in register.rows]


def test_sample_gives_its_values():
    values = list_values(SAMPLE)

    assert values[4] == (5, "lalita sonkamble", None, date(2025, 8, 2), 8500_00, 0)
    assert values[5] == (6, "dhavale meenal", "+919000041766", date(2026, 3, 11), 4750_50, 249_50)


@pytest.mark.parametrize(
    "text",
    [
        build_register(*SAMPLE_ROWS, header="सदस्य संख्या,सदस्य का नाम,मोबाइल नं.,जुड़ने की तारीख,कुल बचत (₹),बकाया राशि"),
        build_register(*SAMPLE_ROWS, header="MEMBERSHIP NO.,Name of Member,Mobile,DOJ,Savings (Rs),Dues"),
        "\n".join(",".join(reversed(line.split(","))) for line in SAMPLE.splitlines()),
        f"Name,Jyoti SHG\n\n{SAMPLE}",
        build_register(*SAMPLE_ROWS[:3], HEADER, *SAMPLE_ROWS[3:]),
        build_register(*SAMPLE_ROWS, ",Total,,,72250.50,1749.50"),
        build_register(*SAMPLE_ROWS, "Grand Total (6 members),,,,72250.50,1749.50"),
        build_register(*SAMPLE_ROWS, ",कुल योग,,,72250.50,1749.50"),
        build_register(*SAMPLE_ROWS, ",,,,72250.50,1749.50"),
        build_register(*SAMPLE_ROWS, "7,,,,,", "Signature of the treasurer"),
        build_register(*SAMPLE_ROWS, ",Cash in hand,,,2250.50,", ",Bank balance,,,70000,", ",सचिव"),
        build_register("1,2,3,4,5,6", *SAMPLE_ROWS[:3], HEADER.upper(), *SAMPLE_ROWS[3:]),
    ],
)
def test_other_layouts_give_the_same_values(text):
    assert list_values(text) == list_values(SAMPLE)


def test_name_that_begins_like_a_total_is_a_member():
    assert len(list_values("नाम,बचत\nकुल बहादुर,500")) == 1


def test_total_that_differs_from_the_rows_is_reported():
    (warning,) = read_text(build_register(*SAMPLE_ROWS, ",Total,,,80000,1749.50")).warnings

    assert (warning.code, warning.column, warning.amount_paise) == ("total_differs", "Savings", 72250_50)


def test_total_above_a_signature_is_checked():
    warnings = read_text(build_register(*SAMPLE_ROWS, ",Total,,,80000,1749.50", "Signature")).warnings

    assert [warning.code for warning in warnings] == ["total_differs", "row_skipped"]


def test_workbook_with_numeric_cells_gives_its_values():
    titles = dict(zip(("B3", "C3", "D3", "E3", "F3", "G3"), HEADER.split(","), strict=True))
    values = {"B4": 5, "C4": "Tara", "D4": 9000041711, "E4": 45871, "F4": 8500.5, "G4": 0.1 + 0.2}
    content = build_xlsx({"A1": "Notes"}, {"A1": "Jyoti SHG", **titles, **values})

    (row,) = read_register(content, "members.xlsx", date(2026, 12, 31)).rows

    assert row.values == (5, "tara", "+919000041711", date(2025, 8, 2), 8500_50, 30)


def test_unrecognized_columns_are_named():
    register = read_text("S. No.,Name,Savings,Loan,Total savings\n1,Tara,100,5000,900,left in May")

    assert register.ignored_columns == ["S. No.", "Savings", "Loan", "F"]
    assert register.rows[0].values.savings_paise == 900_00


@pytest.mark.parametrize(
    ("row", "column", "code"),
    [
        ("2,Tara,9.88E+09,,,", "Phone", "cell_number_rounded"),
        ("2,Tara,98765,,,", "Phone", "phone_invalid"),
        ("A-2,Tara,,,,", "Member No", "number_invalid"),
        ("0,Tara,,,,", "Member No", "number_invalid"),
        ("2,???? ?????,,,,", "Name", "name_invalid"),
        (f"2,{'a' * 81},,,,", "Name", "name_invalid"),
        ("2,,,,500,", "Name", "name_missing"),
        ("2,Tara,,31/02/2024,,", "Joined On", "cell_date_invalid"),
        ("2,Tara,,01/01/2027,,", "Joined On", "date_out_of_range"),
        ("2,Tara,,,five,", "Savings", "cell_amount_invalid"),
        ("2,Tara,,,10000000.01,", "Savings", "amount_out_of_range"),
        ("2,Tara,,,,-500", "Arrears", "amount_out_of_range"),
        ("2,Tara,,,16,500,0", None, "extra_cells"),
        ("1,Tara,,,,", "Member No", "number_repeated"),
        ("2,KALE REKHA,9000041722,,,", "Name", "member_repeated"),
        (",Rekha Kale,,,,", "Name", "member_repeated"),
    ],
)
def test_error_names_row_and_column(row, column, code):
    errors = read_text(build_register("1,Rekha Kale,9000041722,,100,", "", row)).errors

    assert [(error.row_number, error.column, error.code) for error in errors] == [(4, column, code)]


def test_file_without_a_name_column_is_refused():
    with pytest.raises(DomainError) as refusal:
        read_text("Date,Credit\n01/01/2026,500")

    assert refusal.value.code == "import_header_missing"


def test_row_past_the_limit_is_refused():
    with pytest.raises(DomainError) as refusal:
        read_text(build_register(*["Tara"] * 50_001, header="Name"))

    assert refusal.value.code == "file_too_many_rows"
