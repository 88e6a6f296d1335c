"""An organization's settings."""

from uuid import UUID

from pydantic import JsonValue
from pydantic.alias_generators import to_camel
from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.chits.models import Chit
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError
from mandali.ledger.cash_models import CashEntry
from mandali.ledger.models import Due, Payment
from mandali.loans.models import Loan
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.changes import publish_organization_change
from mandali.organizations.joining import generate_join_code
from mandali.organizations.service import describe_organization
from mandali.schedules.models import Schedule
from mandali.settings.schemas import OrganizationSettings, SettingsUpdate

CLEARABLE_FIELDS = {"branch", "upi_id"}
MODELS_WITH_AMOUNTS = (Due, Payment, CashEntry, Schedule, Loan, Chit)


async def get_settings(session: AsyncSession, actor: Actor) -> OrganizationSettings:
    is_currency_locked = await _has_amounts(session, actor.org_id)
    return OrganizationSettings(**dict(describe_organization(actor)), is_currency_locked=is_currency_locked)


async def update_settings(session: AsyncSession, actor: Actor, request: SettingsUpdate) -> OrganizationSettings:
    organization = await lock_organization(session, actor.org_id)
    requested_values = {
        name: value or None
        for name, value in request.model_dump(exclude_unset=True, by_alias=False).items()
        if value or name in CLEARABLE_FIELDS
    }
    changes = {name: value for name, value in requested_values.items() if value != getattr(organization, name)}
    if "currency" in changes and await _has_amounts(session, actor.org_id):
        raise ConflictError("currency_locked", f"currency stays {organization.currency}: an amount is recorded.")
    # The first id replaces none, so members are not warned. A removal counts as a change, and so does each later id.
    if "upi_id" in changes and (organization.upi_id or organization.upi_id_changed_at):
        organization.upi_id_changed_at = get_now()
    if changes:
        old_values = _to_audit_values({name: getattr(organization, name) for name in changes})
        for name, value in changes.items():
            setattr(organization, name, value)
        record_action(
            session,
            actor.org_id,
            actor.user_id,
            "organization.edited",
            actor.org_id,
            old_values=old_values,
            new_values=_to_audit_values(changes),
        )
        await publish_organization_change(session, actor.org_id)
    return await get_settings(session, actor)


async def regenerate_join_code(session: AsyncSession, actor: Actor) -> OrganizationSettings:
    organization = await lock_organization(session, actor.org_id)
    organization.join_code = generate_join_code()
    record_action(session, actor.org_id, actor.user_id, "organization.join_code_regenerated", actor.org_id)
    await publish_organization_change(session, actor.org_id)
    return await get_settings(session, actor)


async def _has_amounts(session: AsyncSession, org_id: UUID) -> bool:
    has_rows = or_(*(exists().where(model.org_id == org_id) for model in MODELS_WITH_AMOUNTS))
    return (await session.scalars(select(has_rows))).one()


def _to_audit_values(values: dict[str, str | None]) -> dict[str, JsonValue]:
    return {
        to_camel(name): _mask_upi_id(value) if name == "upi_id" and value else value for name, value in values.items()
    }


def _mask_upi_id(upi_id: str) -> str:
    """A UPI id often holds a person's name or phone number, which the audit log must not keep."""
    account, _, provider = upi_id.partition("@")
    visible_count = min(4, len(account) // 2)
    return f"***{account[-visible_count:]}@{provider}"
