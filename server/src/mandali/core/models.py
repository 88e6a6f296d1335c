import enum
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import BigInteger, CheckConstraint, DateTime, Enum, ForeignKeyConstraint, MetaData, Text
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    # Enums are stored as text: under row-level security, PostgreSQL uses an index only for leakproof operators,
    # and equality of native enums is not one.
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum, native_enum=False, length=32, values_callable=lambda members: [item.value for item in members]
        ),
    }


def restrict_to_enum(column_name: str, members: type[enum.StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in members)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def reference_member(column_name: str) -> ForeignKeyConstraint:
    """Require that `column_name` names a member of the row's own organization."""
    return ForeignKeyConstraint(
        ["org_id", column_name], ["memberships.org_id", "memberships.user_id"], onupdate="CASCADE"
    )
