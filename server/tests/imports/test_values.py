from datetime import date

import pytest

from mandali.imports.values import Cell, CellError, detect_month_first, parse_amount, parse_date, parse_identifier


def create_cell(text):
    return Cell(text, 7, "Savings")


@pytest.mark.parametrize(
    ("texts", "expected_paise"),
    [
        (["100500.5", "1,00,500.50", "100,500.50", "1 00 500.50", "100.500,50", "100500,5", "100500.5000"], 10050050),
        (["₹1,500", "Rs. 1500/-", "INR 1,500.00", "१५००", "+1500", "1500.", "1500.000"], 150000),
        (["-1,500", "(1,500)", "1500-", "-₹1500"], -150000),
        ([".50", "0.5"], 50),
        (["", "-", "NA", "nil"], None),
    ],
)
def test_amount_spellings_agree(texts, expected_paise):
    assert {text: parse_amount(create_cell(text)) for text in texts} == dict.fromkeys(texts, expected_paise)


@pytest.mark.parametrize("text", ["1.234", "1.500", "10.555", "1,5,00", "500+200", "5OO", "#REF!", "--5", "9" * 65])
def test_unclear_amount_is_refused(text):
    with pytest.raises(CellError) as error:
        parse_amount(create_cell(text))

    assert error.value.code == "cell_amount_invalid"


def test_rounded_number_names_its_row_and_column():
    with pytest.raises(CellError) as error:
        parse_identifier(create_cell("9.88E+09"))

    assert error.value.details == {"row": 7, "column": "Savings", "value": "9.88E+09"}


def test_date_spellings_agree():
    texts = [
        *("02/12/2026", "2-12-26", "02.12.2026 08:43", "2026-12-02T23:59:00.000", "2 Dec 2026", "02-DEC-26", "46358"),
        *("December 2, 2026", "2nd Dec '26", "Wed, 2 Dec 2026", "02Dec2026", "20261202", "२ दिसंबर २०२६"),
    ]

    assert {text: parse_date(create_cell(text)) for text in texts} == dict.fromkeys(texts, date(2026, 12, 2))


@pytest.mark.parametrize("text", ["31/02/2026", "12/2026", "2 Dex 2026", "02/12/0026", "########"])
def test_invalid_date_is_refused(text):
    with pytest.raises(CellError) as error:
        parse_date(create_cell(text))

    assert error.value.code == "cell_date_invalid"


@pytest.mark.parametrize(
    ("texts", "expected"),
    [(["01/02/2026"], False), (["01/02/2026", "12/31/2026"], True), (["31/12/2026", "12/31/2026"], False)],
)
def test_month_first_needs_evidence(texts, expected):
    assert detect_month_first(map(create_cell, texts)) is expected
