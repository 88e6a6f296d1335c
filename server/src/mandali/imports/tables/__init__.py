"""Reads an uploaded file as rows of text. The content decides the format, since banks name text files `.xls`."""

import re

from charset_normalizer import from_bytes

from mandali.core.errors import InvalidInputError, TooLargeError
from mandali.imports.tables.delimited import read_delimited
from mandali.imports.tables.markup import read_markup
from mandali.imports.tables.rows import Row, check_row_count, collect_sheets
from mandali.imports.tables.workbook import WORKBOOK_SIGNATURES, read_workbook

__all__ = ["MAX_FILE_BYTES", "Row", "check_row_count", "read_sheets"]

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252"]
MARKUP_START = re.compile(r"\s*<[a-z?!]", re.IGNORECASE)


def read_sheets(content: bytes, filename: str) -> list[list[Row]]:
    """Returns the non-blank rows of each visible, non-empty sheet. Blocks, so call it off the event loop."""
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError(
            "file_too_large", f"{filename!r} exceeds {MAX_FILE_BYTES} bytes.", {"maxMegabytes": MAX_FILE_MEGABYTES}
        )
    if content.startswith(b"%PDF-"):
        raise InvalidInputError("file_is_pdf", f"{filename!r} is a PDF, expected CSV or a workbook.")
    if content.startswith(WORKBOOK_SIGNATURES):
        sheets = collect_sheets(read_workbook(content, filename))
    else:
        text = _decode_text(content, filename)
        sheets = collect_sheets([read_markup(text) if MARKUP_START.match(text) else read_delimited(text)])
    if not sheets:
        raise InvalidInputError("file_empty", f"{filename!r} has no rows.")
    return sheets


def _decode_text(content: bytes, filename: str) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or "\0" in str(match):
        raise InvalidInputError("file_unsupported", f"{filename!r} is neither text nor a workbook.")
    return str(match)
