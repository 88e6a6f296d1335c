"""Parses the text of a cell. A blank cell gives None; an ambiguous one is refused, never guessed."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from functools import lru_cache

from mandali.core.errors import InvalidInputError

MAX_VALUE_LENGTH = 64
BLANK = re.compile(r"(?:₹|rs\.?|inr)?[-–—_.\s]*|n\.?/?a\.?|nil|null|none|nan", re.IGNORECASE)
SCIENTIFIC_NOTATION = re.compile(r"\+?\d(?:[.,]\d+)?e\+?\d{1,2}", re.IGNORECASE)

# Excel writes "?" for the rupee sign in a Windows-1252 CSV.
CURRENCY = re.compile(r"₹|^\?|\brs\.?|\binr|rs\.?$|inr$|रु\.?|रू\.?|/-$", re.IGNORECASE)
SIGNED_NUMBER = re.compile(
    r"\+?(?P<positive>[\d.,' ]+)\+?|[-−–](?P<prefixed>.+)|(?P<suffixed>.+)-|\((?P<enclosed>.+)\)"
)
# Three digits after a lone point ("1.234") match no format, unless a grouping comma settles it.
NUMBER_FORMATS = [
    re.compile(r"(?P<whole>\d*)(?:\.(?P<fraction>\d{0,2}|\d\d00+))?"),
    re.compile(r"(?P<whole>[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(?P<fraction>\d{1,2})0*)?"),
    re.compile(r"(?P<whole>\d+|[1-9]\d{0,2}(?:[.' ]\d{2,3})*[.' ]\d{3}),(?P<fraction>\d{1,2})"),
]

MONTH_NAMES = [
    *("january जनवरी", "february फरवरी फ़रवरी", "march मार्च", "april अप्रैल", "may मई", "june जून", "july जुलाई"),
    *("august अगस्त", "september sept सितंबर सितम्बर", "october अक्टूबर अक्तूबर", "november नवंबर नवम्बर"),
    "december दिसंबर दिसम्बर",
]
MONTHS = {name: month for month, names in enumerate(MONTH_NAMES, 1) for name in [*names.split(), names[:3]]}
DATE_FORMATS = [
    re.compile(
        rf"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?{pattern}\.?(?:(?:,? |t| - | at )\d\d?[:.]\d\d.*| ?\(.*\))?"
    )
    for pattern in (
        r"(?P<day>\d\d?) ?[-/. ] ?(?P<month>\d\d?) ?[-/. ] ?(?P<year>\d{4}|\d\d)",
        r"(?P<year>\d{4})[-/.](?P<month>\d\d?|[a-z]+)[-/.](?P<day>\d\d?)",
        r"(?P<day>\d\d?)(?:st|nd|rd|th)?[-/., ]*(?P<month>[^-/.,'\d ]+)[-/.,' ]*(?P<year>\d{4}|\d\d)",
        r"(?P<month>[a-z]+)[-/. ]*(?P<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+(?P<year>\d{4}|\d\d)",
        r"(?P<year>(?:19|20)\d\d)(?P<month>0\d|1[0-2])(?P<day>\d\d)",
        r"(?P<day>\d\d)(?P<month>\d\d)(?P<year>(?:19|20)\d\d)",
    )
]
# A date cell that lost its format: days since Excel's epoch, from 1982 to 2064.
SERIAL_DATE = re.compile(r"([3-5]\d{4})(?:\.\d+)?")
EXCEL_EPOCH = date(1899, 12, 30)
MIN_YEAR = 1950
MAX_YEAR = 2099


# Not frozen: that makes construction, the largest cost of a long file, several times slower.
@dataclass(slots=True)
class Cell:
    text: str
    row_number: int
    column_title: str


class CellError(InvalidInputError):
    def __init__(self, code: str, cell: Cell, reason: str) -> None:
        value = cell.text[:MAX_VALUE_LENGTH]
        super().__init__(
            code,
            f"Row {cell.row_number}, column {cell.column_title!r}: {value!r} {reason}.",
            {"row": cell.row_number, "column": cell.column_title, "value": value},
        )


def is_blank(cell: Cell) -> bool:
    return not cell.text or BLANK.fullmatch(cell.text) is not None


def parse_identifier(cell: Cell) -> str | None:
    """Returns a phone number or reference as written, unless a spreadsheet has rounded it."""
    if SCIENTIFIC_NOTATION.fullmatch(cell.text):
        raise CellError("cell_number_rounded", cell, "is in scientific notation, so digits may be lost")
    return None if is_blank(cell) else re.sub(r"^(\d+)\.0+$", r"\1", cell.text)


def parse_amount(cell: Cell) -> int | None:
    """Converts rupees to signed paise."""
    text = parse_identifier(cell)
    if text is None:
        return None
    signed = SIGNED_NUMBER.fullmatch(CURRENCY.sub("", text).strip()) if len(text) <= MAX_VALUE_LENGTH else None
    if signed and signed.lastgroup:
        digits = signed[signed.lastgroup].strip()
        for number_format in NUMBER_FORMATS:
            if (number := number_format.fullmatch(digits)) and digits.strip("."):
                paise = int(re.sub(r"\D", "", number["whole"]) + (number["fraction"] or "").ljust(2, "0")[:2])
                return paise if signed.lastgroup == "positive" else -paise
    raise CellError("cell_amount_invalid", cell, "is not an unambiguous amount with at most 2 decimals")


def detect_month_first(cells: Iterable[Cell]) -> bool:
    """Dates are day-first, as in India, unless the column has one like 12/31 and none like 31/12."""
    matches = [match for text in {cell.text for cell in cells} if (match := DATE_FORMATS[0].fullmatch(text.lower()))]
    return any(int(match["month"]) > 12 for match in matches) and all(int(match["day"]) <= 12 for match in matches)


def parse_date(cell: Cell, is_month_first: bool = False) -> date | None:
    """Ignores a time or a value date after it. `is_month_first` applies to numeric dates that end with the year."""
    if is_blank(cell):
        return None
    value = match_date(cell.text, is_month_first)
    if value is None:
        raise CellError("cell_date_invalid", cell, "is not a date")
    return value


def match_date(text: str, is_month_first: bool = False) -> date | None:
    """Returns None if `text` is not a date."""
    return _convert_date(text, is_month_first) if len(text) <= MAX_VALUE_LENGTH else None


@lru_cache(maxsize=256)
def _convert_date(text: str, is_month_first: bool) -> date | None:
    if serial := SERIAL_DATE.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(serial[1]))
    match = next(filter(None, (date_format.fullmatch(text.lower()) for date_format in DATE_FORMATS)), None)
    if match is None:
        return None
    day, year = int(match["day"]), int(match["year"])
    month = int(match["month"]) if match["month"].isdecimal() else MONTHS.get(match["month"], 0)
    if is_month_first and match.re is DATE_FORMATS[0]:
        day, month = month, day
    if len(match["year"]) == 2:
        year += 2000 if year < 69 else 1900
    try:
        return date(year, month, day) if MIN_YEAR <= year <= MAX_YEAR else None
    except ValueError:
        return None
