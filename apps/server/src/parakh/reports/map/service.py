from dataclasses import replace

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import AlertFilter, build_alert_condition, count_alerts_by_zone
from parakh.alerts.models import CounterfeitReport
from parakh.reports.map.clustering import ReportGroup, Viewport, cluster_groups, get_marker_spacing
from parakh.reports.map.schemas import MapMarker, MarkerBounds, ZoneMapResponse
from parakh.zones.schemas import describe_zone_risks

# Five decimal places are about a metre.
COORDINATE_DIGITS = 5
GRID_CELLS_PER_SPACING = 2


def get_zone_map(
    session: Session, *, alert_filter: AlertFilter, viewport: Viewport
) -> ZoneMapResponse:
    report_counts = count_alerts_by_zone(session, alert_filter)
    spacing = get_marker_spacing(viewport)
    viewport_filter = replace(alert_filter, bounding_box=viewport.bounds)
    groups = _group_reports(session, viewport_filter, spacing / GRID_CELLS_PER_SPACING)
    return ZoneMapResponse(
        zones=describe_zone_risks(report_counts),
        markers=[_describe_marker(group) for group in cluster_groups(groups, spacing=spacing)],
        outside_india_count=report_counts[None],
    )


def _group_reports(
    session: Session, alert_filter: AlertFilter, cell_size: float
) -> list[ReportGroup]:
    """Aggregate by grid cell and city, so that the row count does not grow with the reports."""
    lat, lng = CounterfeitReport.lat, CounterfeitReport.lng
    rows = session.execute(
        select(
            func.array_agg(CounterfeitReport.id)[1],
            CounterfeitReport.city,
            func.count(),
            func.avg(lat),
            func.avg(lng),
            func.min(lat),
            func.min(lng),
            func.max(lat),
            func.max(lng),
        )
        .where(build_alert_condition(alert_filter), CounterfeitReport.zone.is_not(None))
        .group_by(func.floor(lat / cell_size), func.floor(lng / cell_size), CounterfeitReport.city)
    )
    return [ReportGroup._make(row) for row in rows]


def _describe_marker(group: ReportGroup) -> MapMarker:
    return MapMarker(
        id=group.report_id,
        lat=round(group.lat, COORDINATE_DIGITS),
        lng=round(group.lng, COORDINATE_DIGITS),
        city=group.city,
        report_count=group.report_count,
        bounds=_describe_bounds(group) if group.report_count > 1 else None,
    )


def _describe_bounds(group: ReportGroup) -> MarkerBounds:
    # The margin keeps every report inside the rounded box, which the app uses as a list filter.
    margin = 10**-COORDINATE_DIGITS
    return MarkerBounds(
        south=round(group.south - margin, COORDINATE_DIGITS),
        west=round(group.west - margin, COORDINATE_DIGITS),
        north=round(group.north + margin, COORDINATE_DIGITS),
        east=round(group.east + margin, COORDINATE_DIGITS),
    )
