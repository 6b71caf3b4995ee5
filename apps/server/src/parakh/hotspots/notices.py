"""Tells a brand's members when a hotspot is rising."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, cast, delete, insert, literal, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import match_alert_ids
from parakh.alerts.models import CounterfeitReport
from parakh.brands.models import Brand
from parakh.core.clock import get_current_time
from parakh.core.date_range import get_recent_days
from parakh.core.formatting import format_count
from parakh.core.locks import try_acquire_lock
from parakh.hotspots.detection import Hotspot
from parakh.hotspots.models import NotifiedReport
from parakh.hotspots.period import RECENT_PERIOD_DAY_COUNT, PeriodHotspots
from parakh.hotspots.rising import (
    BASELINE_WEEK_COUNT,
    RECENT_DAY_COUNT,
    Activity,
    measure_activity,
)
from parakh.notifications.models import NotificationKind
from parakh.notifications.service import queue_notification

SUPPRESSION_INTERVAL = timedelta(days=7)


def list_active_brand_ids(session: Session) -> list[UUID]:
    """List the brands with a recent report, since only they can have a rising hotspot."""
    recent_reports = select(CounterfeitReport.id).where(
        CounterfeitReport.brand_id == Brand.id,
        CounterfeitReport.reported_at >= get_recent_days(RECENT_DAY_COUNT).start_time,
    )
    return list(session.scalars(select(Brand.id).where(recent_reports.exists())))


def notify_rising_hotspots(session: Session, *, brand_id: UUID) -> None:
    # A second worker skips the brand. Otherwise neither would see the other's uncommitted notices.
    if not try_acquire_lock(session, f"rising-hotspots:{brand_id}"):
        return

    notified_ids = _load_notified_ids(session, brand_id)
    period = get_recent_days(RECENT_PERIOD_DAY_COUNT)
    period_hotspots = PeriodHotspots(session, brand_id=brand_id, period=period)
    for hotspot in period_hotspots.detection.hotspots:
        if notified_ids.isdisjoint(period_hotspots.reports.ids[hotspot.indexes]):
            activity = measure_activity(period_hotspots.get_ages(hotspot))
            if activity.is_increasing:
                _queue_notice(session, period_hotspots, hotspot, activity)


def _load_notified_ids(session: Session, brand_id: UUID) -> set[str]:
    """Delete the expired rows, and return the ids of the reports that still suppress a notice."""
    of_brand = (
        NotifiedReport.report_id == CounterfeitReport.id,
        CounterfeitReport.brand_id == brand_id,
    )
    is_expired = NotifiedReport.notified_at <= get_current_time() - SUPPRESSION_INTERVAL
    session.execute(delete(NotifiedReport).where(*of_brand, is_expired))
    return set(session.scalars(select(cast(NotifiedReport.report_id, Text)).where(*of_brand)))


def _queue_notice(
    session: Session, period_hotspots: PeriodHotspots, hotspot: Hotspot, activity: Activity
) -> None:
    rows = select(CounterfeitReport.id, literal(get_current_time())).where(
        match_alert_ids(period_hotspots.get_report_ids(hotspot))
    )
    session.execute(insert(NotifiedReport).from_select(["report_id", "notified_at"], rows))
    city, _, _ = period_hotspots.get_location(hotspot)
    baseline = f"{activity.weekly_mean:.2f}".rstrip("0").rstrip(".")
    queue_notification(
        session,
        brand_id=period_hotspots.brand_id,
        kind=NotificationKind.HOTSPOT,
        target_id=period_hotspots.get_id(hotspot),
        title=f"Counterfeit reports are rising in {city}" if city else "A hotspot is rising",
        body=(
            f"{format_count(activity.recent_count)} reports in the last {RECENT_DAY_COUNT} days, "
            f"against {f'{baseline} a week' if activity.baseline_count else 'none'} "
            f"in the {BASELINE_WEEK_COUNT} weeks before."
        ),
    )
