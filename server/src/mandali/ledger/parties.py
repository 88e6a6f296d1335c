"""SQL expressions over a party column, which is null for the organization."""

from typing import Any

from sqlalchemy import ColumnElement, case, or_
from sqlalchemy.sql.expression import SQLColumnExpression

from mandali.ledger.due_schemas import Counterparty
from mandali.organizations.directory import select_member_name


def matches_party(party: Counterparty, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    user_id = None if party == "organization" else party
    return or_(*(column == user_id for column in columns))


def select_party_name(org_id: SQLColumnExpression[Any], user_id: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Null for the organization. That is one party of most rows, so it skips the lookup."""
    return case((user_id.is_not(None), select_member_name(org_id, user_id)))
