"""Streams the transaction history as a CSV file that spreadsheets open safely."""

import codecs
import csv
import io
import re
from collections.abc import AsyncIterator, Iterable, Sequence
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import enter_organization_scope
from mandali.ledger.models import PaymentMethod
from mandali.ledger.transactions import BY_TIME
from mandali.organizations.models import Organization

CHUNK_ROW_COUNT = 250
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "＝", "＋", "－", "＠")
# A spreadsheet drops a leading zero, and shows 12 or more digits in scientific notation.
LOSSY_NUMBER = re.compile(r"0[0-9]+|[0-9]{12,}")
HEADER = [
    *("Date", "Time", "Receipt number", "Type", "Status", "Paid by", "Paid to"),
    *("Amount", "Currency", "Method", "Reference", "Note", "Reversal reason"),
]
TYPE_LABELS = {"received": "Received", "sent": "Sent", "between_members": "Between members"}
METHOD_LABELS = {
    PaymentMethod.UPI: "UPI",
    PaymentMethod.BANK_TRANSFER: "Bank transfer",
    PaymentMethod.CHEQUE: "Cheque",
    PaymentMethod.CASH: "Cash",
}


def escape_cell(text: str | None) -> str:
    """Keep users' text from being run as a formula or altered as a number."""
    text = text or ""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) or LOSSY_NUMBER.fullmatch(text) else text


def format_amount(amount_paise: int) -> str:
    whole, fraction = divmod(abs(amount_paise), 100)
    return f"{'-' if amount_paise < 0 else ''}{whole}.{fraction:02}"


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


async def stream_transactions(
    session: AsyncSession, organization: Organization, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[bytes]:
    """Read `statement` through a server-side cursor, oldest first. `session` must outlive the response."""
    await enter_organization_scope(session, organization.id)
    result = await session.stream(statement.order_by(*BY_TIME.columns).execution_options(yield_per=CHUNK_ROW_COUNT))
    yield codecs.BOM_UTF8 + encode_rows([HEADER])
    time_zone, name, currency = ZoneInfo(organization.time_zone), organization.name, organization.currency
    async for rows in result.partitions():
        yield encode_rows(_to_cells(row, time_zone, name, currency) for row in rows)


def _to_cells(row: Row[*tuple[Any, ...]], time_zone: ZoneInfo, organization_name: str, currency: str) -> list[object]:
    local_time = row.occurred_at.astimezone(time_zone)
    return [
        local_time.date(),
        f"{local_time.hour:02}:{local_time.minute:02}",
        row.receipt_number,
        TYPE_LABELS[row.type],
        "Reversal" if row.is_reversal else "Reversed" if row.reversed_at else "Verified",
        escape_cell(row.payer_display_name or organization_name),
        escape_cell(row.payee_display_name or organization_name),
        format_amount(-row.amount_paise if row.is_reversal else row.amount_paise),
        currency,
        METHOD_LABELS[row.method],
        escape_cell(row.reference_id),
        escape_cell(row.note),
        escape_cell(row.reason),
    ]
