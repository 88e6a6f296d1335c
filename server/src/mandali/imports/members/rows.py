"""A member's row in a register, and the keys by which rows are compared."""

import unicodedata
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from mandali.imports.members.schemas import MemberField, RowError, RowWarning


class RowValues(NamedTuple):
    """None is an empty cell, or a value that the deletion of an account has erased."""

    member_number: int | None
    name_key: str | None
    phone: str | None
    joined_on: date | None
    savings_paise: int | None
    arrears_paise: int | None

    @property
    def identity(self) -> tuple[int | None, str | None, str | None]:
        return self.member_number, self.name_key, self.phone

    def erase_person(self) -> "RowValues":
        """Return what remains of an imported row after the member has deleted their account."""
        return self._replace(name_key=None, phone=None)


@dataclass(frozen=True, slots=True)
class MemberRow:
    number: int
    name: str
    values: RowValues


@dataclass
class Register:
    """`rows` excludes those that have `errors`."""

    headers: dict[MemberField, str]
    ignored_columns: list[str]
    ignored_sheet_count: int
    rows: list[MemberRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    warnings: list[RowWarning] = field(default_factory=list)


def get_name_key(name: str) -> str:
    """Ignore letter case, punctuation, invisible characters and word order, as registers often put surnames first."""
    characters = (
        character if category[0] in "LMN" else " "
        for character in unicodedata.normalize("NFKC", name).casefold()
        if (category := unicodedata.category(character)) != "Cf"
    )
    return " ".join(sorted("".join(characters).split()))
