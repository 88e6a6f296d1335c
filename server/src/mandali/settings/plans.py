"""Reading, purchasing and granting an organization's plan."""

from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_month_start, get_now, get_today
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.gateways import ReceiptVerifier
from mandali.events.limits import count_month_events
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.changes import publish_organization_change
from mandali.organizations.models import Organization, Plan, PlanPurchase
from mandali.organizations.plans import FREE_MEMBER_LIMIT, FREE_MONTHLY_EVENT_LIMIT, get_effective_plan
from mandali.organizations.roster import count_active_members
from mandali.settings.schemas import PlanLimits, PlanStatus

FREE_LIMITS = PlanLimits(member_count=FREE_MEMBER_LIMIT, monthly_event_count=FREE_MONTHLY_EVENT_LIMIT)


async def get_plan_status(
    session: AsyncSession, organization: Organization, verifier: ReceiptVerifier | None
) -> PlanStatus:
    plan = get_effective_plan(organization)
    month = get_month_start(get_today(organization.time_zone))
    return PlanStatus(
        plan=plan,
        plan_expires_at=organization.plan_expires_at,
        has_expired=plan is not organization.plan,
        limits=FREE_LIMITS if plan is Plan.FREE else None,
        free_limits=FREE_LIMITS,
        usage=PlanLimits(
            member_count=await count_active_members(session, organization.id),
            monthly_event_count=await count_month_events(session, organization, month),
        ),
        can_purchase=verifier is not None,
    )


async def redeem_receipt(
    session: AsyncSession, actor: Actor, verifier: ReceiptVerifier | None, receipt: str
) -> PlanStatus:
    """Serves a purchase, a renewal and a restore. A receipt never shortens the plan."""
    if verifier is None:
        raise ConflictError("billing_unavailable", "No store is configured; the operator grants plans.")
    purchase = await verifier.verify_receipt(receipt)
    if purchase is None:
        raise InvalidInputError("receipt_invalid", "The store did not confirm receipt.")
    if purchase.expires_at <= get_now():
        raise InvalidInputError("receipt_expired", f"receipt expired at {purchase.expires_at.isoformat()}.")
    organization = await lock_organization(session, actor.org_id)
    await _claim_purchase(session, actor.org_id, purchase.id)
    expires_at = organization.plan_expires_at
    if organization.plan is Plan.FREE or (expires_at and expires_at < purchase.expires_at):
        await set_plan(session, organization, actor.user_id, Plan.PRO, purchase.expires_at)
    return await get_plan_status(session, organization, verifier)


async def set_plan(
    session: AsyncSession,
    organization: Organization,
    actor_user_id: UUID | None,
    plan: Plan,
    expires_at: datetime | None,
) -> None:
    """Call under `lock_organization`. `actor_user_id` is None for the operator."""
    old_values = _to_audit_values(organization)
    organization.plan = plan
    organization.plan_expires_at = expires_at
    record_action(
        session,
        organization.id,
        actor_user_id,
        "organization.plan_changed",
        organization.id,
        old_values=old_values,
        new_values=_to_audit_values(organization),
    )
    await publish_organization_change(session, organization.id)


async def _claim_purchase(session: AsyncSession, org_id: UUID, purchase_id: str) -> None:
    await session.execute(insert(PlanPurchase).values(id=purchase_id, org_id=org_id).on_conflict_do_nothing())
    if await session.scalar(select(PlanPurchase.org_id).where(PlanPurchase.id == purchase_id)) != org_id:
        raise ConflictError("receipt_used", "receipt already serves another organization.")


def _to_audit_values(organization: Organization) -> dict[str, JsonValue]:
    expires_at = organization.plan_expires_at
    return {"plan": organization.plan, "planExpiresAt": expires_at.isoformat() if expires_at else None}
