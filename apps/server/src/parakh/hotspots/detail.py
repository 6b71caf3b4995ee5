"""What a hotspot's screen shows."""

from collections import Counter
from math import ceil
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import match_alert_ids
from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.core.date_range import DateRange
from parakh.files import catalog
from parakh.hotspots.detection import Hotspot
from parakh.hotspots.lookup import find_hotspot
from parakh.hotspots.period import PeriodHotspots
from parakh.hotspots.rising import measure_activity
from parakh.hotspots.schemas import (
    HotspotDetailResponse,
    HotspotPoint,
    HotspotTrend,
    ProductCount,
    StatusCount,
)
from parakh.hotspots.service import describe_hotspots
from parakh.hotspots.value_counts import count_top_values

TOP_VALUE_COUNT = 5
MAX_POINT_COUNT = 200


def get_hotspot_detail(
    session: Session, *, brand_id: UUID, hotspot_id: UUID, period: DateRange
) -> HotspotDetailResponse:
    period_hotspots, hotspot = find_hotspot(
        session, brand_id=brand_id, hotspot_id=hotspot_id, period=period
    )
    [summary] = describe_hotspots(session, period_hotspots, [hotspot])
    # One row of arrays, in chronological order so that equal counts keep their rank.
    columns = (CounterfeitReport.status, CounterfeitReport.batch, CounterfeitReport.shop_name)
    arrays = (
        func.json_agg(column).aggregate_order_by(CounterfeitReport.reported_at)
        for column in columns
    )
    statuses, batches, shop_names = session.execute(
        select(*arrays).where(match_alert_ids(period_hotspots.get_report_ids(hotspot)))
    ).one()
    status_counts = Counter(statuses)
    return HotspotDetailResponse(
        **dict(summary),
        trend=_get_trend(period_hotspots, hotspot),
        top_products=_count_top_products(session, period_hotspots, hotspot),
        top_batches=count_top_values(batches, limit=TOP_VALUE_COUNT),
        top_shops=count_top_values(shop_names, limit=TOP_VALUE_COUNT),
        status_counts=[
            StatusCount(status=status, report_count=status_counts[status])
            for status in AlertStatus
            if status in status_counts
        ],
        points=_sample_points(period_hotspots, hotspot),
    )


def _get_trend(period_hotspots: PeriodHotspots, hotspot: Hotspot) -> HotspotTrend:
    ages = period_hotspots.get_ages(hotspot)
    counts_by_age, activity = Counter(ages), measure_activity(ages)
    return HotspotTrend(
        first_day=period_hotspots.trend_range.first_day,
        last_day=period_hotspots.trend_range.last_day,
        daily_counts=[
            counts_by_age[age] for age in reversed(range(period_hotspots.trend_range.day_count))
        ],
        recent_count=activity.recent_count,
        weekly_mean=activity.weekly_mean,
    )


def _count_top_products(
    session: Session, period_hotspots: PeriodHotspots, hotspot: Hotspot
) -> list[ProductCount]:
    counts = count_top_values(period_hotspots.reports.skus[hotspot.indexes], limit=TOP_VALUE_COUNT)
    skus = [count.value for count in counts]
    names = catalog.find_product_names(session, brand_id=period_hotspots.brand_id, skus=skus)
    return [ProductCount(**dict(count), name=names.get(count.value)) for count in counts]


def _sample_points(period_hotspots: PeriodHotspots, hotspot: Hotspot) -> list[HotspotPoint]:
    latitudes = period_hotspots.reports.latitudes[hotspot.indexes].tolist()
    longitudes = period_hotspots.reports.longitudes[hotspot.indexes].tolist()
    coordinates = sorted(set(zip(latitudes, longitudes, strict=True)))
    step = ceil(len(coordinates) / MAX_POINT_COUNT)
    return [HotspotPoint(lat=lat, lng=lng) for lat, lng in coordinates[::step]]
