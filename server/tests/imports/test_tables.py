from pathlib import Path

import pytest

from mandali.core.errors import DomainError
from mandali.imports.headers import find_header
from mandali.imports.tables import MAX_FILE_BYTES, Row, read_sheets
from tests.helpers.workbooks import build_archive, build_ods, build_xlsx

XLS_CONTENT = (Path(__file__).parents[3] / "cases/statements/hdfc.xls").read_bytes()
ODS_CELL = '<table:table-cell office:value-type="float" office:value="7" table:number-columns-repeated="{}"/>'
ODS_ROW = '<table:table-row table:number-rows-repeated="{}">{}</table:table-row>'


def read_cells(content):
    return [row.cells for row in read_sheets(content, "table.xls")[0]]


def encrypt_xls():
    """Replaces the record after the first BOF, keeping its length, with FILEPASS."""
    offset = XLS_CONTENT.index(b"\x09\x08\x10\x00\x00\x06\x05\x00") + 20
    return XLS_CONTENT[:offset] + b"\x2f\x00" + XLS_CONTENT[offset + 2 :]


@pytest.mark.parametrize("delimiter", ["\t", ";", "|"])
def test_separator_is_not_confused_with_digit_grouping(delimiter):
    text = f"Register, 2026\nName{delimiter}Savings\nAsha{delimiter}1,00,000\nRani{delimiter}2,00,000"

    assert read_cells(text.encode())[1:] == [["Name", "Savings"], ["Asha", "1,00,000"], ["Rani", "2,00,000"]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le"])
def test_devanagari_survives_each_encoding(encoding):
    assert read_cells("Name,Savings\r\nसरला,₹500".encode(encoding)) == [["Name", "Savings"], ["सरला", "₹500"]]


def test_windows_1252_is_read():
    assert read_cells("Name,Savings\nMaria D’Souza,500".encode("cp1252"))[1] == ["Maria D’Souza", "500"]


def test_row_numbers_count_blank_rows_but_not_wrapped_lines():
    assert read_sheets(b'a,b\n\n"c\nd",e\n,\nf,="1,500"', "a.csv")[0] == [
        Row(1, ["a", "b"]),
        Row(3, ["c d", "e"]),
        Row(5, ["f", "1,500"]),
    ]


def test_stray_quote_swallows_no_row():
    assert read_cells(b'a,b\n"c,1\nd,"2,000"\ne,3') == [["a", "b"], ["c", "1"], ["d", "2,000"], ["e", "3"]]


def test_workbook_numbers_have_no_binary_noise():
    content = build_xlsx({"B3": 919000041711, "C3": 0.1 + 0.2, "D3": "007"})

    assert read_sheets(content, "a.csv")[0] == [Row(3, ["", "919000041711", "0.3", "007"])]


def test_ods_is_read():
    assert read_cells(build_ods(ODS_ROW.format(1, ODS_CELL.format(2)))) == [["7", "7"]]


@pytest.mark.parametrize(
    "markup",
    [
        "<table><tr><td colspan=2>A &amp; B<td><b>5</b>00</table>",
        '<?xml version="1.0"?><Row><Cell><Data>A &amp; B</Data></Cell><Cell ss:Index="3"><Data>500</Data></Cell></Row>',
    ],
)
def test_markup_keeps_its_columns(markup):
    assert read_cells(markup.encode()) == [["A & B", "", "500"]]


REFUSALS = {
    "no bytes": (lambda: b"", "file_empty"),
    "blank rows": (lambda: b",,\n \n", "file_empty"),
    "empty sheet": (lambda: build_xlsx({}), "file_empty"),
    "PDF": (lambda: b"%PDF-1.7\n", "file_is_pdf"),
    "login page": (lambda: b"<html><p>Session expired</p></html>", "file_is_web_page"),
    "image": (lambda: b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR" + bytes(range(256)), "file_unsupported"),
    "archive": (lambda: build_archive({"a.csv": "a,b"}), "file_unsupported"),
    "encrypted XLS": (encrypt_xls, "file_password_protected"),
    "encrypted XLSX": (lambda: XLS_CONTENT[:512] + "EncryptedPackage".encode("utf-16-le"), "file_password_protected"),
    "encrypted ODS": (
        lambda: build_archive({"META-INF/manifest.xml": "<encryption-data/>"}),
        "file_password_protected",
    ),
    "truncated XLS": (lambda: XLS_CONTENT[:1500], "file_damaged"),
    "truncated XLSX": (lambda: build_xlsx({"A1": 1})[:-40], "file_damaged"),
    "size": (lambda: b"a" * (MAX_FILE_BYTES + 1), "file_too_large"),
    "CSV rows": (lambda: b"a,b\n" * 51_000, "file_too_many_rows"),
    "ODS rows": (lambda: build_ods(ODS_ROW.format(51_000, ODS_CELL.format(1))), "file_too_many_rows"),
    "columns": (lambda: b"a," * 300, "file_range_too_large"),
    "distant cell": (lambda: build_xlsx({"A1": 1, "XFD1048576": 1}), "file_range_too_large"),
    "large allocation": (lambda: build_xlsx({"A1": 1, "CA1000000": 1}), "file_range_too_large"),
    "repeated cells": (lambda: build_ods(ODS_ROW.format(5000, ODS_CELL.format(16_000))), "file_range_too_large"),
    "unpacked size": (lambda: build_archive({"xl/a.xml": bytes(101 * 1024 * 1024)}), "file_range_too_large"),
}


@pytest.mark.parametrize("name", REFUSALS)
def test_refusal_names_the_cause(name):
    build_content, expected_code = REFUSALS[name]

    with pytest.raises(DomainError) as error:
        read_sheets(build_content(), "table.xlsx")

    assert error.value.code == expected_code


def test_header_is_the_row_with_the_most_titles():
    rows = [Row(1, ["Name", "ZQ Group"]), Row(2, ["SAVINGS (Rs.)", "नाम / Name"])]

    header = find_header(rows, {"name": ["name"], "savings": ["savings"]}, ["name"])

    assert {key: column.index for key, column in header.columns.items()} == {"name": 1, "savings": 0}
