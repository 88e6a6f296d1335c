from typing import ClassVar

from pydantic import JsonValue


class DomainError(Exception):
    """A refusal. The app translates `code`; `message` is technical English for developers."""

    status_code: ClassVar[int]

    def __init__(
        self, code: str, message: str, details: dict[str, JsonValue] | None = None, *, should_commit: bool = False
    ) -> None:
        """Set `should_commit` when the transaction must persist despite the refusal, as a failure count must."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
        self.should_commit = should_commit


class UnauthorizedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, resource: str, record_id: object) -> None:
        super().__init__("not_found", f"{resource} {record_id} was not found.")


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class LockedError(DomainError):
    status_code = 423


class RateLimitError(DomainError):
    status_code = 429
