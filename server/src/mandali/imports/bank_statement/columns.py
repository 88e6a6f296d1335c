"""The titles that banks give to a statement's columns."""

from collections.abc import Sequence
from itertools import product, zip_longest

from mandali.imports.headers import Column, Header, match_columns, normalize_title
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
    ),
    "remarks": _combine_words(f"{TRANSACTION}|", "remarks|remark"),
    "utr": _combine_words("utr|rrn|utr rrn|rrn utr|upi ref|upi reference|utr ref|ref utr", NUMBER),
    "reference": (
        *_combine_words(f"|{TRANSACTION}|bank", "ref|reference", NUMBER),
        *_combine_words(CHEQUE, NUMBER, "ref|reference|utr", NUMBER),
        *_combine_words("ref|reference", NUMBER, CHEQUE, NUMBER),
        *_combine_words(CHEQUE, NUMBER),
    ),
    "channel": _combine_words("mode|channel|payment mode|transaction mode"),
    "credit": _list_side_titles(CREDIT, "cr"),
    "debit": _list_side_titles(DEBIT, "dr"),
    "amount": _combine_words(f"{TRANSACTION}|", "amount|amt|राशि|रकम|रक्कम", "|dr cr|cr dr"),
    "direction": (
        *_combine_words(
            f"|{TRANSACTION}",
            "dr cr|cr dr|debit credit|credit debit|d c|c d|dr or cr|debit or credit|withdrawal deposit",
            "|flag|indicator|ind|type",
        ),
        *_combine_words(f"{TRANSACTION}||amount|entry", "type"),
    ),
    "balance": _combine_words(
        "|closing|running|available|account|total|ledger|net", "balance|bal|शेष|शिल्लक", "|amount|amt"
    ),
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
    if columns.get("remarks") == columns.get("narration"):
        columns.pop("remarks", None)
    if "credit" in columns and ("debit" in columns or "amount" not in columns):
        columns.pop("amount", None)
    else:
        columns.pop("credit", None)
    direction, balance = columns.get("direction"), columns.get("balance")
    # A "Dr/Cr" directly after the balance is the balance's sign, if the amounts have signs of their own.
    if (
        direction
        and balance
        and direction.index == balance.index + 1
        and "type" not in normalize_title(direction.title)
    ):
        columns["trailing_direction"] = columns.pop("direction")
    return columns


def _is_complete(header: Header) -> bool:
    return "date" in header.columns and ("credit" in header.columns or "amount" in header.columns)
