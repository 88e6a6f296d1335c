from typing import Any

from sqlalchemy import ColumnElement, case
from sqlalchemy.sql.expression import SQLColumnExpression

from mandali.organizations.directory import select_member_name


def select_party_name(org_id: SQLColumnExpression[Any], user_id: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Null for the organization. That is one party of most rows, so it skips the lookup."""
    return case((user_id.is_not(None), select_member_name(org_id, user_id)))
