"""Statements about one report, from the brand's files and its other reports.

A check is returned only when it finds something, and when the files can support it.
"""

from datetime import timedelta

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.alerts.models import REPORTER_KEY, CounterfeitReport
from parakh.core.clock import to_india_date
from parakh.core.date_range import DateRange, get_recent_days
from parakh.files import catalog
from parakh.hotspots.clustering import LINK_DISTANCE_KM
from parakh.hotspots.detection import MIN_REPORTER_COUNT
from parakh.hotspots.geometry import LatitudeBand, get_distances, to_points
from parakh.hotspots.loading import build_candidate_condition
from parakh.hotspots.period import RECENT_PERIOD_DAY_COUNT
from parakh.hotspots.schemas import (
    AlertCheck,
    BatchSoldElsewhereCheck,
    NearbyReportsCheck,
    RepeatedPhotoCheck,
    UnknownBatchCheck,
    UnknownSkuCheck,
)
from parakh.zones.models import Zone


def run_checks(session: Session, *, report: CounterfeitReport) -> list[AlertCheck]:
    results = [
        _check_sku(session, report),
        _check_batch(session, report),
        _check_photo(session, report),
        _check_nearby_reports(session, report),
    ]
    return [result for result in results if result]


def _check_sku(session: Session, report: CounterfeitReport) -> UnknownSkuCheck | None:
    if not report.product_sku or not catalog.has_products(session, brand_id=report.brand_id):
        return None
    if catalog.has_sku(session, brand_id=report.brand_id, sku=report.product_sku):
        return None
    return UnknownSkuCheck(sku=report.product_sku)


def _check_batch(
    session: Session, report: CounterfeitReport
) -> UnknownBatchCheck | BatchSoldElsewhereCheck | None:
    if not report.batch:
        return None
    zones = catalog.find_batch_zones(session, brand_id=report.brand_id, batch=report.batch)
    if not zones:
        return UnknownBatchCheck(batch=report.batch) if _has_batches(session, report) else None
    # A sale with no state may have been in the report's zone.
    if None in zones or report.zone in zones:
        return None
    return BatchSoldElsewhereCheck(
        batch=report.batch, zones=[zone for zone in Zone if zone in zones]
    )


def _has_batches(session: Session, report: CounterfeitReport) -> bool:
    """Other products' batches say nothing of a product that is listed only without batches."""
    brand_id, sku = report.brand_id, report.product_sku
    is_known_sku = sku and catalog.has_sku(session, brand_id=brand_id, sku=sku)
    return catalog.has_batches(session, brand_id=brand_id, sku=sku if is_known_sku else None)


def _check_photo(session: Session, report: CounterfeitReport) -> RepeatedPhotoCheck | None:
    if not report.photo_sha256:
        return None
    earliest = session.execute(
        select(CounterfeitReport.id, func.count().over())
        .where(
            CounterfeitReport.brand_id == report.brand_id,
            CounterfeitReport.photo_sha256 == report.photo_sha256,
            CounterfeitReport.id != report.id,
        )
        .order_by(CounterfeitReport.reported_at, CounterfeitReport.id)
        .limit(1)
    ).first()
    if earliest is None:
        return None
    earliest_id, report_count = earliest
    return RepeatedPhotoCheck(report_count=report_count, earliest_alert_id=earliest_id)


def _check_nearby_reports(session: Session, report: CounterfeitReport) -> NearbyReportsCheck | None:
    period = _get_nearby_period(report)
    band = LatitudeBand(report.lat, LINK_DISTANCE_KM)
    rows = session.execute(
        select(
            CounterfeitReport.id,
            CounterfeitReport.lat,
            CounterfeitReport.lng,
            REPORTER_KEY.label("reporter_key"),
        ).where(build_candidate_condition(report.brand_id, period, band))
    ).all()
    points = to_points([row.lat for row in rows], [row.lng for row in rows])
    distances = get_distances(points, to_points(report.lat, report.lng))
    nearby = [
        rows[index] for index in np.argsort(distances) if distances[index] <= LINK_DISTANCE_KM
    ]
    other_ids = [row.id for row in nearby if row.id != report.id]
    if not other_ids:
        return None

    # The others are linked through this report, unless it is dismissed and so not among the rows.
    is_linked = len(other_ids) < len(nearby)
    return NearbyReportsCheck(
        report_count=len(other_ids),
        first_day=period.first_day,
        last_day=period.last_day,
        nearest_alert_id=other_ids[0],
        is_hotspot=is_linked and len({row.reporter_key for row in nearby}) >= MIN_REPORTER_COUNT,
    )


def _get_nearby_period(report: CounterfeitReport) -> DateRange:
    """Return the recent period, or for an older report a period of that length around it."""
    recent_period = get_recent_days(RECENT_PERIOD_DAY_COUNT)
    day = to_india_date(report.reported_at)
    if day >= recent_period.first_day:
        return recent_period
    first_day = day - timedelta(days=RECENT_PERIOD_DAY_COUNT // 2)
    return DateRange(first_day, first_day + timedelta(days=RECENT_PERIOD_DAY_COUNT - 1))
