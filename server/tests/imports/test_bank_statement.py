from datetime import date

import pytest

from mandali.core.errors import DomainError
from mandali.imports.bank_statement import Credit, parse_bank_statement
from tests.helpers.workbooks import build_xlsx

HEADER = "Date,Narration,Ref No,Debit,Credit,Balance"


def parse_lines(*lines):
    return parse_bank_statement("\n".join(lines).encode(), "statement.csv")


def list_amounts(*lines):
    return [credit.amount_paise for credit in parse_lines(*lines)]


def test_credit_has_its_row_and_whole_narration():
    assert parse_lines("Title", HEADER, "", "02/12/2026,UPI/633612045871/ASHA,,,500,500", ",savings") == [
        Credit(date(2026, 12, 2), 50000, "633612045871", "UPI/633612045871/ASHA savings", 4)
    ]


@pytest.mark.parametrize(
    ("narration", "expected_reference"),
    [
        ("UPI/ASHA/111122223333/444455556666", None),
        ("UPI/919000041722/ASHA", None),
        ("UPI/ASHA/110900063158@CNRB0009944.ifsc.npci", None),
        ("IMPS FROM A/C 110900063158", None),
        ("UPI/ASHA/SBIa123456789012bc4d", None),
        ("UPI/CR/111122223333/ASHA/633612045871", "111122223333"),
        ("UPI/CR/11112222 3333/ASHA", "111122223333"),
        ("NEFT-SUNITA9000041722-SBIN526346907215", "SBIN526346907215"),
        ("NEFT-UBINN52026121604 719358-ASHA", "UBINN52026121604719358"),
        ("UTR NO: SBIN526346907215-ASHA", "SBIN526346907215"),
        ("UPI/CR/916612345678/ASHA", "916612345678"),
        ("NEFT-IN1ON261204012AB-ASHA", "IN1ON261204012AB"),
        ("CHQ DEP RUPINDER 633612045871", None),
    ],
)
def test_reference_is_never_another_number(narration, expected_reference):
    assert parse_lines(HEADER, f"02/12/2026,{narration},,,500,500")[0].reference_id == expected_reference


@pytest.mark.parametrize(
    ("line", "expected_code", "expected_column"),
    [
        ("32/12/2026,balance,,,500,500", "cell_date_invalid", "Date"),
        ("########,UPI,,,500,500", "cell_date_invalid", "Date"),
        (",UPI,,,500,500", "cell_date_missing", "Date"),
        ("02/12/2026,UPI,,,1.234,500", "cell_amount_invalid", "Credit"),
        ("02/12/2026,UPI,6.33612E+11,,500,500", "cell_number_rounded", "Ref No"),
        ("02/12/2026,UPI,,200,500,500", "statement_direction_unknown", "Credit"),
        ("02/12/2026,pens, paper,,200,,500", "statement_row_misaligned", "7"),
    ],
)
def test_unclear_row_is_refused(line, expected_code, expected_column):
    with pytest.raises(DomainError) as error:
        parse_lines(HEADER, "01/12/2026,Opening Balance,,,,0", line)

    details = error.value.details
    assert (error.value.code, details["row"], details["column"]) == (expected_code, 3, expected_column)


@pytest.mark.parametrize(
    "lines",
    [
        ["Date,Amount", "01/12/2026,500", "02/12/2026,200"],
        ["Date,Amount,Balance,Dr/Cr", "01/12/2026,500,500,Cr", "02/12/2026,200,300,Cr"],
        ["Date,Amount,Balance", "01/12/2026,200,500", "02/12/2026,200,300"],
    ],
)
def test_amounts_without_a_direction_are_refused(lines):
    with pytest.raises(DomainError) as error:
        parse_lines(*lines)

    assert error.value.code == "statement_direction_unknown"


def test_balances_prove_unsigned_amounts_to_be_credits():
    assert list_amounts("Date,Amount,Balance", "01/12/2026,500,500", "02/12/2026,200,700") == [50000, 20000]


def test_sign_of_the_balance_is_not_the_sign_of_the_amount():
    lines = ["Dr/Cr,Balance,Dr/Cr,Amount,Date", "CR,500,CR,500,01/12/2026", "CR,300,DR,200,02/12/2026"]

    assert list_amounts(*lines) == [50000]


@pytest.mark.parametrize(
    ("narration", "column_text", "expected_reference"),
    [
        ("Asha savings", "412345678901", "412345678901"),
        ("FT ASHA", "0000412345678901", None),
        ("IMPS-CR-ASHA", "IMPS633712045871", "633712045871"),
        ("UPI/ASHA", "UPI-633712045871", None),
    ],
)
def test_reference_column_supplies_a_missing_reference(narration, column_text, expected_reference):
    assert parse_lines(HEADER, f"02/12/2026,{narration},{column_text},,500,500")[0].reference_id == expected_reference


def test_opening_deposit_is_a_credit():
    assert list_amounts(HEADER, "01/12/2026,Opening balance,,,0,0", "01/12/2026,Opening deposit,,,5,5") == [500]


@pytest.mark.parametrize(
    "footer",
    [
        ["Generated on: 08/01/2027,,,Page,1,", "Lien Amount,,,,100.00,"],
        [",CLOSING BALANCE,,,,5", "Sr. No.,Period,Recover Date,Charge Type,Charges", "1,11-2026,10/12/2026,SMS,118"],
    ],
)
def test_footer_is_not_a_transaction(footer):
    assert list_amounts(HEADER, "02/12/2026,CASH,,,5,5", *footer) == [500]


def test_row_split_by_an_unquoted_line_break_is_refused():
    with pytest.raises(DomainError):
        parse_lines(HEADER, "02/12/2026,UPI/633612045871", "ASHA,,,500,500")


def test_unknown_amount_title_is_refused():
    with pytest.raises(DomainError) as error:
        parse_lines("Date,Narration,Sum,Cr/Dr", "02/12/2026,CASH,500,Cr")

    assert error.value.code == "cell_amount_invalid"


def test_reversed_debit_is_a_credit():
    assert list_amounts(HEADER, "01/12/2026,ATM,,200,,300", "02/12/2026,REVERSAL,,-200,,500") == [20000]


def test_unlisted_titles_match_by_keyword():
    assert list_amounts("Date of entry,Our remarks,Sum withdrawn,Sum deposited", "01/12/2026,CASH,,5") == [500]


def test_every_sheet_is_read():
    content = build_xlsx(
        {"A1": "Summary"}, {"A1": "Date", "B1": "Credit", "A2": 46358, "B2": 5}, {"A1": 46359, "B1": 6}
    )

    assert [credit.amount_paise for credit in parse_bank_statement(content, "a.xlsx")] == [500, 600]


def test_sheet_with_other_columns_is_not_skipped():
    content = build_xlsx({"A1": "Date", "B1": "Credit"}, {"A1": "02/12/2026", "B1": "UPI", "C1": 5, "D1": 105})

    with pytest.raises(DomainError) as error:
        parse_bank_statement(content, "a.xlsx")

    assert error.value.code == "statement_row_misaligned"


def test_file_without_a_header_is_refused():
    with pytest.raises(DomainError) as error:
        parse_lines("Name,Phone", "Asha,9000041711")

    assert error.value.code == "statement_header_missing"


def test_row_past_the_limit_is_refused():
    with pytest.raises(DomainError) as error:
        parse_lines("Date,Credit", *["01/12/2026,5"] * 50_001)

    assert error.value.code == "file_too_many_rows"
