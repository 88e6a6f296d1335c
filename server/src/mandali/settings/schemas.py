from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints

from mandali.core.schemas import ApiModel, Name, limit_text
from mandali.organizations.models import Plan
from mandali.organizations.schemas import BranchName, OrganizationDetail


@cache
def list_time_zones() -> frozenset[str]:
    """Omit names without an area, such as `localtime` and `Factory`, which phones do not know."""
    return frozenset(name for name in available_timezones() if "/" in name or name == "UTC")


def check_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("not an IANA time zone")
    return name


# Amounts are stored in hundredths, so only currencies with two decimals belong here.
Currency = Literal[
    "INR", "AED", "AUD", "BDT", "BTN", "CAD", "EUR", "GBP", "KES", "LKR", "MUR",
    "MVR", "MYR", "NPR", "NZD", "PKR", "QAR", "SAR", "SGD", "USD", "ZAR",
]  # fmt: skip
TimeZone = Annotated[str, limit_text(64), AfterValidator(check_time_zone)]
UpiId = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=100, pattern=r"^[A-Za-z0-9._-]{2,}@[A-Za-z][A-Za-z0-9.]+$"),
]


class SettingsUpdate(ApiModel):
    """An omitted field is unchanged. Null clears `branch` or `upiId`, and leaves the other fields unchanged."""

    name: Name | None = None
    branch: BranchName | None = None
    currency: Currency | None = None
    time_zone: TimeZone | None = None
    upi_id: UpiId | None = None


class OrganizationSettings(OrganizationDetail):
    is_currency_locked: bool


class PlanLimits(ApiModel):
    member_count: int
    monthly_event_count: int


class PlanStatus(ApiModel):
    """`plan` is the plan in effect, so it is `free` once `planExpiresAt` has passed. `limits` is null on `pro`."""

    plan: Plan
    plan_expires_at: datetime | None
    has_expired: bool
    limits: PlanLimits | None
    free_limits: PlanLimits
    usage: PlanLimits
    can_purchase: bool


class PlanReceipt(ApiModel):
    receipt: Annotated[str, limit_text(100_000, min_length=1)]
