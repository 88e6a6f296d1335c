from datetime import date

from mandali.core.clock import get_today
from mandali.organizations.models import Organization
from mandali.reports.documents.formatting import format_long_date
from mandali.reports.documents.layout import Letterhead
from mandali.reports.documents.texts import get_text
from mandali.reports.schemas import Language


def build_letterhead(
    organization: Organization, title: str, from_date: date | None, to_date: date, language: Language
) -> Letterhead:
    start, end = from_date and format_long_date(from_date, language), format_long_date(to_date, language)
    return Letterhead(
        organization_name=organization.name,
        branch=organization.branch,
        title=title,
        period=get_text("period" if start else "until", language, start=start, end=end),
        footer=get_text("footer", language, today=format_long_date(get_today(organization.time_zone), language)),
        page_template=get_text("page", language),
        language=language,
    )


def limit_to_today(organization: Organization, from_date: date | None, to_date: date | None) -> date:
    """Return a document's last day: it states no balance for a future date, unless the whole period is future."""
    today = get_today(organization.time_zone)
    return max(from_date or date.min, min(to_date or today, today))
