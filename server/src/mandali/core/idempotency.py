"""Tells a retry of a create from another request that uses the same id."""

from typing import Protocol
from uuid import UUID

from mandali.core.errors import ConflictError


class CreatedRecord(Protocol):
    @property
    def created_by(self) -> UUID: ...

    @property
    def request_hash(self) -> bytes: ...


def check_same_request(request_id: UUID, stored: CreatedRecord, user_id: UUID, request_hash: bytes) -> None:
    if stored.created_by != user_id or stored.request_hash != request_hash:
        raise ConflictError("id_conflict", f"id {request_id} belongs to a different request.")
