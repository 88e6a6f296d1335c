from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.models import AuditEntry


def record_action(
    session: AsyncSession,
    org_id: UUID,
    actor_user_id: UUID | None,
    action: str,
    record_id: UUID,
    *,
    old_values: dict[str, JsonValue] | None = None,
    new_values: dict[str, JsonValue] | None = None,
    reason: str | None = None,
) -> None:
    """`action` is `<resource>.<past participle>`. `actor_user_id` is None for a job or the operator."""
    session.add(
        AuditEntry(
            org_id=org_id,
            actor_user_id=actor_user_id,
            action=action,
            record_id=record_id,
            old_values=old_values,
            new_values=new_values,
            reason=reason,
        )
    )
