"""The titles that banks give to a statement's columns."""

import re
from collections.abc import Sequence
from itertools import product, zip_longest

from mandali.imports.headers import MAX_TITLE_LENGTH, Column, Header, match_columns
from mandali.imports.tables import Row


def _combine_words(*word_lists: str) -> tuple[str, ...]:
    """Returns every title made of one word from each `|`-separated list."""
    return tuple(" ".join(words) for words in product(*(word_list.split("|") for word_list in word_lists)))


def _list_side_titles(names: str, marker: str) -> tuple[str, ...]:
    return (
        *_combine_words(names, "|amount|amt|राशि|रक्कम", f"|{marker}"),
        *_combine_words(f"amount|amt|{TRANSACTION}", names),
    )


TRANSACTION = "transaction|txn|tran|trans|trn|tr|tx|trxn"
NUMBER = "|no|number|num|id"
CHEQUE = "chq|cheque|instrument|inst"
CREDIT = "credit|credits|credited|cr|deposit|deposits|deposited|receipt|receipts|received|money in|paid in|inflow|जमा"
DEBIT = (
    "debit|debits|debited|dr|withdrawal|withdrawals|withdrawl|withdrawls|withdraw|withdraws|withdrawn"
    "|payment|payments|money out|paid out|outflow|नामे|नावे|निकासी|आहरण"
)
BOTH_SIDES = (
    "dr cr|cr dr|d c|c d|dr or cr|debit credit|credit debit|debit or credit|withdrawal deposit|deposit withdrawal"
    "|withdrawal dr deposit cr|deposit cr withdrawal dr"
)
TITLES = {
    "date": (
        *_combine_words(
            f"{TRANSACTION}||post|posting|posted|txn posted|entry|book|booking", "date|dt", "|time|and time"
        ),
        *_combine_words("date of", TRANSACTION),
        *_combine_words(f"{TRANSACTION}|", "date", "dd mm yyyy|dd mm yy|dd mmm yyyy|value date"),
        *_combine_words("|लेनदेन|लेनदेन की", "दिनांक|तारीख|तिथि"),
    ),
    "value_date": _combine_words("value|val|effective", "date|dt|dat"),
    "narration": (
        *_combine_words(
            f"{TRANSACTION}||account",
            "narration|narrative|description|particulars|particular|details|detail|desc|remarks",
        ),
        *_combine_words("description narration|narration description|details of transaction|remark|विवरण|तपशील"),
        *_combine_words("transaction information|memo|transaction"),
    ),
    "remarks": _combine_words(f"{TRANSACTION}|", "remarks|remark"),
    "utr": _combine_words("utr|rrn|utr rrn|rrn utr|upi ref|upi reference|utr ref|ref utr", NUMBER),
    "reference": (
        *_combine_words(f"|{TRANSACTION}|bank", "ref|reference", NUMBER),
        *_combine_words(CHEQUE, NUMBER, "ref|reference|utr", NUMBER),
        *_combine_words("ref|reference", NUMBER, CHEQUE, NUMBER),
        *_combine_words(CHEQUE, NUMBER),
        *_combine_words(TRANSACTION, "id"),
    ),
    "channel": _combine_words("mode|channel|payment mode|transaction mode"),
    "credit": _list_side_titles(CREDIT, "cr"),
    "debit": _list_side_titles(DEBIT, "dr"),
    "amount": (
        *_combine_words(f"{TRANSACTION}|", "amount|amt|राशि|रकम|रक्कम", f"|{BOTH_SIDES}"),
        *_combine_words(BOTH_SIDES, "amount|amt"),
        *_combine_words(TRANSACTION, "value"),
    ),
    "direction": _combine_words(f"|{TRANSACTION}", BOTH_SIDES, "|flag|indicator|ind|type"),
    "type": _combine_words(f"{TRANSACTION}||amount|entry", "type"),
    "balance": _combine_words(
        "|closing|running|available|account|total|ledger|net", "balance|bal|शेष|शिल्लक", "|amount|amt"
    ),
}
# For a title that `TITLES` lacks.
KEYWORDS = {
    "narration": re.compile(r"narrat|descri|particular|remark|detail", re.IGNORECASE),
    "date": re.compile(r"date", re.IGNORECASE),
    "credit": re.compile(r"credit|deposit|\bcr\b", re.IGNORECASE),
    "debit": re.compile(r"debit|withdr|\bdr\b", re.IGNORECASE),
}


def match_header(rows: Sequence[Row], index: int) -> Header | None:
    """Returns the header at `index`, if there is one. It may continue on the next row."""
    row = rows[index]
    if len(row.cells) < 2:
        return None
    candidates = [(index, row)]
    if index + 1 < len(rows) and not any(character.isdigit() for character in "".join(rows[index + 1].cells)):
        pairs = list(zip_longest(row.cells, rows[index + 1].cells, fillvalue=""))
        candidates.append((index + 1, Row(row.number, [f"{upper} {lower}".strip() for upper, lower in pairs])))
        candidates.append((index + 1, Row(row.number, [lower or upper for upper, lower in pairs])))
    headers = [Header(row_index, _match_statement_columns(candidate)) for row_index, candidate in candidates]
    return max(filter(_is_complete, headers), key=lambda header: len(header.columns), default=None)


def _match_statement_columns(row: Row) -> dict[str, Column]:
    columns = match_columns(row, TITLES)
    if "date" not in columns and "value_date" in columns:
        columns["date"] = columns["value_date"]
    extended_columns = columns | _match_keywords(row, columns)
    # A line of the account's summary can have some keywords, but not all.
    if extended_columns.keys() >= KEYWORDS.keys():
        columns = extended_columns
    elif "narration" in extended_columns:
        columns["narration"] = extended_columns["narration"]
    if columns.get("remarks") == columns.get("narration"):
        columns.pop("remarks", None)
    if "credit" in columns and ("debit" in columns or "amount" not in columns):
        columns.pop("amount", None)
    else:
        columns.pop("credit", None)
    if direction := columns.get("direction"):
        other_cells = [text if index != direction.index else "" for index, text in enumerate(row.cells)]
        columns |= match_columns(Row(row.number, other_cells), {"second_direction": TITLES["direction"]})
        # Alone, a "Debit/Credit" column holds signed amounts.
        if "credit" not in columns and "amount" not in columns:
            columns["amount"] = columns.pop("direction")
    return columns


def _match_keywords(row: Row, known_columns: dict[str, Column]) -> dict[str, Column]:
    """Returns the missing columns whose keyword is in exactly one of the other titles."""
    used_indexes = {column.index for column in known_columns.values()}
    other_columns = [
        Column(index, text)
        for index, text in enumerate(row.cells)
        if index not in used_indexes and 0 < len(text) <= MAX_TITLE_LENGTH
    ]
    columns = {}
    for key, keyword in KEYWORDS.items():
        matches = [column for column in other_columns if keyword.search(column.title)]
        if key not in known_columns and len(matches) == 1:
            columns[key] = matches[0]
            other_columns.remove(matches[0])
    return columns


def _is_complete(header: Header) -> bool:
    return "date" in header.columns and ("credit" in header.columns or "amount" in header.columns)
