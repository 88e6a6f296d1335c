"""A member's passbook: the journal's entries that name the member, one line for each record and instant."""

from datetime import date
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import BigInteger, and_, case, cast, func, select, tuple_
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import InvalidInputError
from mandali.core.pagination import BigInt, SortKey, fetch_page
from mandali.core.queries import parse_rows
from mandali.ledger.access import resolve_member_id
from mandali.ledger.aggregates import IS_DEBTOR, join_single_rows, sum_paise
from mandali.ledger.balances import SELECT_MEMBERS
from mandali.ledger.models import Payment
from mandali.ledger.parameters import ORG_ID, USER_ID
from mandali.organizations.access import Actor
from mandali.organizations.models import Membership
from mandali.reports.documents.letterhead import limit_to_today
from mandali.reports.documents.schemas import (
    Passbook,
    PassbookFilter,
    PassbookLine,
    PassbookLineKind,
    PassbookQuery,
    PassbookSummary,
)
from mandali.reports.due_history import select_due_parts
from mandali.reports.entries import Account, EntryKind
from mandali.reports.journal import IS_IN_PERIOD, JOURNAL
from mandali.reports.member_accounts import IS_PAID_IN, IS_PAID_OUT, sum_credit_balance, sum_debit_balance, sum_entries
from mandali.reports.periods import END, START, get_period_parameters
from mandali.reports.schemas import Head, Period

# In Hindi this many lines render in about 6 s; the app abandons a download after 15 s.
MAX_FILE_LINE_COUNT = 3000
# The lower bound of `CalendarDate`.
EARLIEST_DATE = date(1990, 1, 1)

IS_OF_MEMBER = and_(JOURNAL.c.member_user_id == USER_ID, JOURNAL.c.occurred_at < END)
RECORD_ID = func.coalesce(JOURNAL.c.payment_id, JOURNAL.c.cash_entry_id, JOURNAL.c.due_id, JOURNAL.c.contract_id).label(
    "record_id"
)
LINE_KEYS = (JOURNAL.c.occurred_at, RECORD_ID, JOURNAL.c.is_reversal)
# A payment is credited to advances in full. What it settled at the same instant is not an advance.
ALLOCATED_PAISE = func.sum(sum_entries(JOURNAL.c.kind == EntryKind.ALLOCATION)).over(partition_by=LINE_KEYS)
PURPOSES = (
    select(
        *LINE_KEYS,
        JOURNAL.c.head,
        (sum_entries() - case((func.bool_or(IS_PAID_IN), ALLOCATED_PAISE), else_=0)).label("amount_paise"),
        sum_entries(IS_PAID_IN).label("paid_in_paise"),
        sum_entries(IS_PAID_OUT).label("paid_out_paise"),
        sum_credit_balance(Account.SAVINGS).label("savings_change_paise"),
        sum_credit_balance(Account.ADVANCES).label("advance_change_paise"),
        sum_debit_balance(Account.LOANS).label("loan_change_paise"),
        func.bool_or(JOURNAL.c.kind == EntryKind.WAIVER).label("is_waiver"),
        func.bool_or(JOURNAL.c.cash_entry_id.is_not(None)).label("is_cash_entry"),
    )
    .where(IS_OF_MEMBER)
    .group_by(*LINE_KEYS, JOURNAL.c.head)
    .subquery("purposes")
)
PAID_IN_PAISE, PAID_OUT_PAISE = sum_paise(PURPOSES.c.paid_in_paise), sum_paise(PURPOSES.c.paid_out_paise)
RECEIPT_NUMBER = (
    select(Payment.receipt_number).where(Payment.org_id == ORG_ID, Payment.id == PURPOSES.c.record_id).scalar_subquery()
)
LINE_ORDER = (PURPOSES.c.occurred_at, func.coalesce(RECEIPT_NUMBER, 0), PURPOSES.c.record_id, PURPOSES.c.is_reversal)
LINES = (
    select(
        PURPOSES.c.occurred_at,
        PURPOSES.c.record_id,
        PURPOSES.c.is_reversal,
        RECEIPT_NUMBER.label("receipt_number"),
        case(
            (PAID_IN_PAISE != 0, PassbookLineKind.PAYMENT.value),
            (PAID_OUT_PAISE != 0, PassbookLineKind.PAYOUT.value),
            (func.bool_or(PURPOSES.c.is_cash_entry), PassbookLineKind.OPENING_SAVINGS.value),
            (func.bool_or(PURPOSES.c.head == Head.OPENING_LOAN), PassbookLineKind.OPENING_LOAN.value),
            (func.bool_or(PURPOSES.c.is_waiver), PassbookLineKind.WRITE_OFF.value),
            else_=PassbookLineKind.ADVANCE_USE.value,
        ).label("kind"),
        func.jsonb_agg(
            aggregate_order_by(
                func.jsonb_build_object("head", PURPOSES.c.head, "amountPaise", PURPOSES.c.amount_paise),
                PURPOSES.c.head == Head.ADVANCE,
                func.abs(PURPOSES.c.amount_paise).desc(),
                PURPOSES.c.head,
            ),
            type_=JSONB,
        )
        .filter(PURPOSES.c.amount_paise != 0)
        .label("purposes"),
        PAID_IN_PAISE.label("paid_in_paise"),
        PAID_OUT_PAISE.label("paid_out_paise"),
        sum_paise(PURPOSES.c.loan_change_paise).label("loan_change_paise"),
        *(
            cast(func.sum(func.sum(PURPOSES.c[f"{name}_change_paise"])).over(order_by=LINE_ORDER), BigInteger).label(
                f"{name}_paise"
            )
            for name in ("savings", "advance", "loan")
        ),
    )
    .group_by(PURPOSES.c.occurred_at, PURPOSES.c.record_id, PURPOSES.c.is_reversal)
    .subquery("lines")
)
SELECT_LINES = select(LINES).where(LINES.c.occurred_at >= START)
BY_TIME = SortKey(
    tuple[AwareDatetime, BigInt, UUID, bool],
    LINES.c.occurred_at,
    cast(func.coalesce(LINES.c.receipt_number, 0), BigInteger),
    LINES.c.record_id,
    LINES.c.is_reversal,
)

DUE_PARTS = select_due_parts(IS_DEBTOR, is_open_only=True)
SELECT_SUMMARY = join_single_rows(
    SELECT_MEMBERS.where(Membership.user_id == USER_ID),
    select(
        func.count(tuple_(*LINE_KEYS).distinct()).filter(IS_IN_PERIOD).label("line_count"),
        sum_credit_balance(Account.SAVINGS, ~IS_IN_PERIOD).label("opening_savings_paise"),
        sum_credit_balance(Account.ADVANCES, ~IS_IN_PERIOD).label("opening_advance_paise"),
        sum_debit_balance(Account.LOANS, ~IS_IN_PERIOD).label("opening_loan_paise"),
        sum_entries(IS_PAID_IN, IS_IN_PERIOD).label("paid_in_paise"),
        sum_entries(IS_PAID_OUT, IS_IN_PERIOD).label("paid_out_paise"),
        sum_credit_balance(Account.SAVINGS).label("closing_savings_paise"),
        sum_credit_balance(Account.ADVANCES).label("closing_advance_paise"),
        sum_debit_balance(Account.LOANS).label("closing_loan_paise"),
    ).where(IS_OF_MEMBER),
    select(sum_paise(DUE_PARTS.c.open_paise).label("open_dues_paise")),
)


async def get_passbook(session: AsyncSession, actor: Actor, query: PassbookQuery) -> Passbook:
    parameters = await _resolve_parameters(session, actor, query)
    page = await fetch_page(session, SELECT_LINES, PassbookLine, BY_TIME, query, parameters=parameters)
    return Passbook(**dict(page), summary=await _get_summary(session, query, parameters))


async def list_all_lines(
    session: AsyncSession, actor: Actor, query: PassbookFilter
) -> tuple[PassbookSummary, list[PassbookLine]]:
    """The lines are oldest first."""
    parameters = await _resolve_parameters(session, actor, query)
    summary = await _get_summary(session, query, parameters)
    if summary.line_count > MAX_FILE_LINE_COUNT:
        message = f"The period has {summary.line_count} passbook lines; a file holds {MAX_FILE_LINE_COUNT}."
        raise InvalidInputError("passbook_too_long", message, {"maxLineCount": MAX_FILE_LINE_COUNT})
    result = await session.execute(SELECT_LINES.order_by(*BY_TIME.columns), parameters)
    return summary, parse_rows(result, PassbookLine)


async def _resolve_parameters(session: AsyncSession, actor: Actor, query: PassbookFilter) -> dict[str, object]:
    user_id = await resolve_member_id(session, actor, query.member_user_id)
    to_date = limit_to_today(actor.organization, query.from_date, query.to_date)
    period = Period(from_date=query.from_date or EARLIEST_DATE, to_date=to_date)
    return get_period_parameters(actor.organization, period) | {"user_id": user_id}


async def _get_summary(session: AsyncSession, query: PassbookFilter, parameters: dict[str, object]) -> PassbookSummary:
    figures = (await session.execute(SELECT_SUMMARY, parameters)).one()._asdict()
    return PassbookSummary.model_validate(figures | {"from_date": query.from_date, "to_date": parameters["to_date"]})
