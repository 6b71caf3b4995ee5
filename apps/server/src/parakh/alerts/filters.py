"""The one definition of which reports a list, a chart, a map or an export covers."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, any_, func, literal, or_, select
from sqlalchemy.orm import Session

from parakh.alerts.models import AlertStatus, CounterfeitReport
from parakh.core.date_range import DateRange
from parakh.zones.models import Zone


@dataclass(frozen=True, kw_only=True)
class BoundingBox:
    """Includes its edges."""

    south: float
    west: float
    north: float
    east: float


@dataclass(frozen=True, kw_only=True)
class AlertFilter:
    """Selects a brand's reports. A field at its default does not restrict them."""

    brand_id: UUID
    date_range: DateRange | None = None
    hide_dismissed: bool = False
    statuses: Sequence[AlertStatus] = ()
    zones: Sequence[Zone | None] = ()
    """The member None selects the reports outside India."""
    bounding_box: BoundingBox | None = None
    consumer_id: UUID | None = None


def build_alert_condition(alert_filter: AlertFilter) -> ColumnElement[bool]:
    conditions = [CounterfeitReport.brand_id == alert_filter.brand_id]
    if date_range := alert_filter.date_range:
        conditions.append(CounterfeitReport.reported_at >= date_range.start_time)
        conditions.append(CounterfeitReport.reported_at < date_range.end_time)
    if alert_filter.hide_dismissed:
        conditions.append(CounterfeitReport.status != AlertStatus.DISMISSED)
    if alert_filter.statuses:
        conditions.append(CounterfeitReport.status.in_(alert_filter.statuses))
    if alert_filter.zones:
        conditions.append(or_(*(CounterfeitReport.zone == zone for zone in alert_filter.zones)))
    if box := alert_filter.bounding_box:
        conditions.append(CounterfeitReport.lat.between(box.south, box.north))
        conditions.append(CounterfeitReport.lng.between(box.west, box.east))
    if alert_filter.consumer_id:
        conditions.append(CounterfeitReport.consumer_id == alert_filter.consumer_id)
    return and_(*conditions)


def match_alert_ids(alert_ids: Iterable[UUID]) -> ColumnElement[bool]:
    # One array parameter, since a statement takes at most 65,535 parameters.
    return CounterfeitReport.id == any_(literal(list(alert_ids), ARRAY(Uuid)))


def select_alerts(alert_filter: AlertFilter) -> Select[CounterfeitReport]:
    return select(CounterfeitReport).where(build_alert_condition(alert_filter))


def count_alerts_by_zone(session: Session, alert_filter: AlertFilter) -> dict[Zone | None, int]:
    """Return a count for each of the six zones, and under None the count outside India."""
    rows = session.execute(
        select(CounterfeitReport.zone, func.count())
        .where(build_alert_condition(alert_filter))
        .group_by(CounterfeitReport.zone)
    )
    return dict.fromkeys([*Zone, None], 0) | dict(rows.all())
