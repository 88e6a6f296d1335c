"""Collections against dues. A due counts on the later of its date and the day on which it was created."""

from collections import Counter, defaultdict

from sqlalchemy import ARRAY, Date, DateTime, bindparam, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start
from mandali.ledger.aggregates import IS_OWED_TO_ORGANIZATION, sum_paise
from mandali.ledger.models import Due, DueCategory
from mandali.organizations.models import Organization
from mandali.reports.due_history import select_due_parts
from mandali.reports.entries import SETTLEMENTS, ZERO, is_of_due
from mandali.reports.periods import (
    END,
    START,
    choose_bucket_unit,
    force_custom_plans,
    get_period_parameters,
    split_period,
)
from mandali.reports.schemas import CategoryCollection, CollectionBucket, CollectionFigures, CollectionsReport, Period

BUCKET_DATES = bindparam("bucket_dates", type_=ARRAY(Date()))
BUCKET_STARTS = bindparam("bucket_starts", type_=ARRAY(DateTime(timezone=True)))
DUE_FIGURE_NAMES = ("due_paise", "settled_paise", "waived_paise", "open_paise")

DUE_PARTS = select_due_parts(
    Due.effective_date <= bindparam("to_date"),
    or_(Due.effective_date >= bindparam("from_date"), Due.created_at >= START),
)
SELECT_FIGURES = union_all(
    select(
        func.greatest(
            func.width_bucket(DUE_PARTS.c.effective_date, BUCKET_DATES),
            func.width_bucket(DUE_PARTS.c.created_at, BUCKET_STARTS),
        ).label("bucket_number"),
        DUE_PARTS.c.category,
        *(sum_paise(DUE_PARTS.c[name]).label(name) for name in DUE_FIGURE_NAMES),
        ZERO.label("collected_paise"),
    ).group_by("bucket_number", DUE_PARTS.c.category),
    select(
        func.width_bucket(SETTLEMENTS.c.occurred_at, BUCKET_STARTS).label("bucket_number"),
        Due.category,
        *(ZERO.label(name) for name in DUE_FIGURE_NAMES),
        sum_paise(SETTLEMENTS.c.amount_paise),
    )
    .where(IS_OWED_TO_ORGANIZATION, is_of_due(SETTLEMENTS.c))
    .where(SETTLEMENTS.c.occurred_at >= START, SETTLEMENTS.c.occurred_at < END)
    .group_by("bucket_number", Due.category),
)


async def get_collections(session: AsyncSession, organization: Organization, period: Period) -> CollectionsReport:
    unit = choose_bucket_unit(period)
    buckets = split_period(period, unit)
    await force_custom_plans(session)
    result = await session.execute(
        SELECT_FIGURES,
        {
            **get_period_parameters(organization, period),
            "bucket_dates": [bucket.from_date for bucket in buckets],
            "bucket_starts": [get_day_start(bucket.from_date, organization.time_zone) for bucket in buckets],
        },
    )
    totals: Counter[str] = Counter()
    by_category: defaultdict[DueCategory, Counter[str]] = defaultdict(Counter)
    by_bucket_number: defaultdict[int, Counter[str]] = defaultdict(Counter)
    for row in result.mappings():
        for figures in (totals, by_category[row["category"]], by_bucket_number[row["bucket_number"]]):
            figures.update({name: row[name] for name in CollectionFigures.model_fields})
    return CollectionsReport(
        totals=CollectionFigures(**totals),
        categories=[
            CategoryCollection(category=category, **by_category[category])
            for category in DueCategory
            if any(by_category[category].values())
        ],
        bucket_unit=unit,
        buckets=[
            CollectionBucket(start_date=bucket.from_date, end_date=bucket.to_date, **by_bucket_number[number])
            for number, bucket in enumerate(buckets, start=1)
        ],
    )
