"""Finds the reference that the payer's app also shows: the 12-digit RRN of UPI and IMPS, or the UTR of NEFT and RTGS.

A narration also holds account numbers, phone numbers and the payer's note. If no rule singles out one candidate, the
result is None.
"""

import re
from collections.abc import Callable
from datetime import date, timedelta

from mandali.imports.bank_statement.transactions import Transaction
from mandali.imports.values import parse_identifier

CHANNEL = re.compile(r"(?<![A-Z])(?:UPI|IMPS|NEFT|RTGS|RRN|UTR\b|P2[APM])|(?:UPI|IMPS|NEFT|RTGS)(?![A-Z])")
WITHOUT_REFERENCE = re.compile(r"\b(?:CASH|CSH|CDM|ATM|CHQ|CHEQUE|CLG|CLEARING|INT|INTEREST)\b")
RRN_LABEL = r"(?:UPI|IMPS|RRN|UTR|REF|REFNO|P2[APM])(?:AB|IN|CR|/CR/C)?"
# Not part of a longer token or of a UPI id.
RRN = re.compile(rf"(?:(?<![A-Z\d@])|{RRN_LABEL})(?!000)(\d{{12}})(?!\d|[A-F]+\d|(?:-\d|\.\w+)?@)")
UTR = re.compile(
    r"(?:NEFT|RTGS|UTR|(?<![A-Z\d])0*)(?!XX|NEFT|RTGS)([A-Z](?=[A-Z]{0,6}\d)[A-Z\d]{9,15}\d{6})(?![A-Z\d@])"
)
# Some banks mix letters into a UTR's serial number, so only its position identifies it.
ALPHANUMERIC_UTR = re.compile(r"NEFT(?: CR)?[-/*: ]+((?=[A-Z]{2,5}\d(?:[A-Z]?[A-Z]?\d){7})[A-Z\d]{16})(?![A-Z\d@])")
# "UPI-" or "IMPS-" and 12 digits in the reference column is the bank's own number.
COLUMN_RRN = re.compile(r"(?:(?:UPI|IMPS|RRN)[/: ]?)?(?!000)(\d{12})")
PRECEDING_LABEL = re.compile(rf"(?:{RRN_LABEL}|NEFT|RTGS)(?:\W+(?:CR|IN|NO))?\W*$")
BANK_UTR = re.compile(r"[A-Z]{4}[A-Z\d]\d{11}|[A-Z]{4}[NR][A-Z\d]\d{16}")
ACCOUNT_NUMBER = re.compile(r"\b(?:A/C|AC|ACC|ACCT|ACCOUNT|TRANSFER FROM|TRF FROM)(?: NO)?[ .:]*\d+")
PHONE_NUMBER = re.compile(r"91[6-9]\d{9}")
PADDING = re.compile(r"^0+(?=\d{12}$|[A-Z])|\.0+$")
MAX_POSTING_DELAY_DAYS = 4


def find_reference(transaction: Transaction, narration: str, day: date) -> str | None:
    utr_text = _remove_padding(transaction.get_cell("utr").text.upper())
    if match := RRN.fullmatch(utr_text) or UTR.fullmatch(utr_text):
        return match[1]
    text = ACCOUNT_NUMBER.sub("", narration.upper())
    column_text = _remove_padding(transaction.get_cell("reference").text.upper())
    labels = [text, transaction.get_cell("channel").text, transaction.get_cell("type").text, column_text]
    channel = CHANNEL.search(" ".join(labels).upper())
    if channel is None:
        if WITHOUT_REFERENCE.search(text):
            return None
        # A zero-padded number without a channel is that of a transfer within the bank.
        column_match = COLUMN_RRN.fullmatch(transaction.get_cell("reference").text.upper())
        return _find_unlabelled(f"{text} {column_text}", day) or (column_match[1] if column_match else None)
    if channel[0] == "UTR":
        reference = _find_utr(text, column_text) or _find_rrn(text, column_text, day)
    elif channel[0] in {"NEFT", "RTGS"}:
        reference = _find_utr(text, column_text)
    else:
        reference = _find_rrn(text, column_text, day)
    if reference is None:
        # Refuses a reference that a spreadsheet has rounded, since nothing else supplies it.
        parse_identifier(transaction.get_cell("utr"))
        parse_identifier(transaction.get_cell("reference"))
    return reference


def _find_rrn(text: str, column_text: str, day: date) -> str | None:
    candidates = [
        number
        for number in RRN.findall(text)
        if not PHONE_NUMBER.fullmatch(number) or _has_date_prefix(number, day) or f"UPI/CR/{number}" in text
    ]
    if not candidates:
        if column_match := COLUMN_RRN.fullmatch(column_text):
            return column_match[1]
        unwrapped_text = _unwrap_digits(text)
        wrapped = [number for number in RRN.findall(unwrapped_text) if not PHONE_NUMBER.fullmatch(number)]
        return _select_candidate(
            [number for number in wrapped if _has_date_prefix(number, day) or _is_labelled(number, unwrapped_text)]
        )
    return _select_candidate(
        candidates,
        lambda number: number == column_text,
        lambda number: _is_labelled(number, text),
        lambda number: _has_date_prefix(number, day),
        lambda number: number in re.split(r" ?[-/*:] ?", text),
    )


def _find_utr(text: str, column_text: str) -> str | None:
    wrapped = [token for token in UTR.findall(_unwrap_digits(text)) if BANK_UTR.fullmatch(token)]
    whole = UTR.findall(text)
    # The first part of a wrapped 22-character UTR can look like a whole one.
    completed = [token for token in wrapped if len(token) == 22 and token[6:8] == "20" and token not in whole]
    return _select_candidate(
        completed or whole or UTR.findall(column_text) or wrapped or ALPHANUMERIC_UTR.findall(text),
        lambda token: token == column_text,
        BANK_UTR.fullmatch,
        lambda token: _is_labelled(token, text),
    )


def _find_unlabelled(text: str, day: date) -> str | None:
    rrns = [number for number in RRN.findall(text) if _has_date_prefix(number, day)]
    return _select_candidate(rrns + [token for token in UTR.findall(text) if BANK_UTR.fullmatch(token)])


def _select_candidate(candidates: list[str], *preferences: Callable[[str], object]) -> str | None:
    """Narrows `candidates` by each preference that some of them meet."""
    remaining = set(candidates)
    for preference in preferences:
        if len(remaining) > 1:
            remaining = set(filter(preference, remaining)) or remaining
    return remaining.pop() if len(remaining) == 1 else None


def _is_labelled(candidate: str, text: str) -> bool:
    return PRECEDING_LABEL.search(text.partition(candidate)[0]) is not None


def _unwrap_digits(text: str) -> str:
    return re.sub(r"(?<=\d) (?=\d)", "", text)


def _has_date_prefix(number: str, day: date) -> bool:
    """Most RRNs start with the year's last digit and the day of the year."""
    days = (day - timedelta(days=delay) for delay in range(MAX_POSTING_DELAY_DAYS + 1))
    return any(number.startswith(f"{item.year % 10}{item.timetuple().tm_yday:03}") for item in days)


def _remove_padding(text: str) -> str:
    return PADDING.sub("", text)
