"""The base class of request and response models, and the input types that several domains share."""

import hashlib
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_PAISE = 10_000_000 * 100


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def limit_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Trim the text, bound its length and refuse NUL, which PostgreSQL cannot store."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


def hash_request(request: ApiModel) -> bytes:
    """Fingerprint a write, so that a retry can be told from another write that uses the same id."""
    return hashlib.sha256(request.model_dump_json(exclude_defaults=True).encode()).digest()


Name = Annotated[str, limit_text(80, min_length=1)]
Note = Annotated[str, limit_text(500)]
Reason = Annotated[str, limit_text(500, min_length=1)]
AmountPaise = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_PAISE)]
Version = Annotated[int, Field(strict=True, ge=1, lt=2**31)]
CalendarDate = Annotated[date, Field(ge=date(1990, 1, 1), lt=date(2100, 1, 1))]
Instant = Annotated[AwareDatetime, Field(ge=datetime(1990, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))]
