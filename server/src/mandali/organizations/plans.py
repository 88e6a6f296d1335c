from mandali.core.clock import get_now
from mandali.organizations.models import Organization, Plan

FREE_MEMBER_LIMIT = 25
FREE_MONTHLY_EVENT_LIMIT = 10


def get_effective_plan(organization: Organization) -> Plan:
    """An expired plan has the free plan's limits. A plan with no expiry never expires."""
    has_expired = organization.plan_expires_at is not None and organization.plan_expires_at <= get_now()
    return Plan.FREE if has_expired else organization.plan
