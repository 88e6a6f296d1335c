"""Keyset pagination: a page costs the same however deep it is."""

import base64
from collections.abc import Mapping
from typing import Annotated, Any, Generic

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import SQLColumnExpression

from mandali.core.errors import InvalidInputError
from mandali.core.queries import Item, to_constant
from mandali.core.schemas import ApiModel

# Cursor values that PostgreSQL accepts.
BigInt = Annotated[int, Field(ge=-(2**63), lt=2**63)]
CursorText = Annotated[str, Field(pattern=r"^[^\x00]*$")]


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: int = Field(default=50, ge=1, le=200)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class SortKey:
    """A unique ordering. `value_type` is the tuple type of the values of `columns`, which validates a cursor."""

    def __init__(self, value_type: Any, *columns: SQLColumnExpression[Any]) -> None:
        self.adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(value_type)
        self.columns = columns
        self.labels: list[Label[Any]] = [column.label(f"sort_key_{index}") for index, column in enumerate(columns)]

    def decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self.adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("invalid_input", "cursor is not a nextCursor of this list.") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    item_type: type[Item],
    sort_key: SortKey,
    query: PageQuery,
    *,
    is_descending: bool = True,
    parameters: Mapping[str, object] | None = None,
) -> Page[Item]:
    """Run `statement`, whose column names are the field names of `item_type`."""
    if query.cursor:
        key, boundary = tuple_(*sort_key.columns), sort_key.decode_cursor(query.cursor)
        statement = statement.where(key < boundary if is_descending else key > boundary)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_key.columns]
    result = await session.execute(
        statement.add_columns(*sort_key.labels).order_by(*ordering).limit(to_constant(query.limit + 1)), parameters
    )
    names, rows = list(result.keys()), result.all()

    next_cursor = None
    if len(rows) > query.limit:
        last_key = rows[query.limit - 1][-len(sort_key.columns) :]
        next_cursor = base64.urlsafe_b64encode(to_json(last_key)).decode()
    items = [item_type.model_validate(dict(zip(names, row, strict=True))) for row in rows[: query.limit]]
    return Page[item_type](items=items, next_cursor=next_cursor)  # type: ignore[valid-type]
