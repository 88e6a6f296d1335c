"""Builds parts of a statement, and parses its rows."""

import re
from collections.abc import Sequence
from typing import Any, NamedTuple, TypeVar

from sqlalchemy import ColumnElement, FromClause, Integer, Result, literal_column

from mandali.core.schemas import ApiModel

Item = TypeVar("Item", bound=ApiModel)


def to_constant(row_count: int) -> ColumnElement[int]:
    """Write a LIMIT into the SQL text. With a parameter, PostgreSQL plans the statement again on every execution."""
    return literal_column(f"{row_count:d}", Integer)


def to_literal(value: str | int) -> ColumnElement[Any]:
    """Write a constant of the source code into the SQL text: a parameter cannot match a partial index."""
    return literal_column(f"'{value}'" if isinstance(value, str) else f"{value:d}")


def to_substring_pattern(text: str) -> str:
    """Build a LIKE pattern. With `contains(autoescape=True)`, a cached plan builds it again for every row."""
    return "%" + re.sub(r"[\\%_]", r"\\\g<0>", text) + "%"


def to_array_parameters(rows: Sequence[NamedTuple]) -> dict[str, list[Any]]:
    """Return a `<field>_array` parameter for `unnest` per field of `rows`, which must not be empty."""
    columns = zip(*rows, strict=True)
    return {f"{name}_array": list(values) for name, values in zip(rows[0]._fields, columns, strict=True)}


def list_field_columns(table: FromClause, item_type: type[ApiModel]) -> list[ColumnElement[Any]]:
    """Return the columns of `table` that have the name of a field of `item_type`."""
    return [column for column in table.columns if column.name in item_type.model_fields]


def parse_rows(result: Result[*tuple[Any, ...]], item_type: type[Item]) -> list[Item]:
    """Validate dictionaries: on a `Row`, the lookup of each camelCase alias raises and catches an exception."""
    names = list(result.keys())
    return [item_type.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]
