from dataclasses import replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import AlertFilter, build_alert_condition, count_alerts_by_zone
from parakh.alerts.models import CounterfeitReport
from parakh.reports.map.clustering import ReportGroup, Viewport, cluster_groups, get_marker_spacing
from parakh.reports.map.schemas import MapMarker, MarkerBounds, ZoneMapResponse
from parakh.zones.schemas import describe_zone_risks

# Five decimal places are about a metre.
COORDINATE_DIGITS = 5
GRID_CELLS_PER_SPACING = 4


def get_zone_map(
    session: Session, *, alert_filter: AlertFilter, viewport: Viewport
) -> ZoneMapResponse:
    report_counts = count_alerts_by_zone(session, alert_filter)
    spacing = get_marker_spacing(viewport)
    viewport_filter = replace(alert_filter, bounding_box=viewport.bounds)
    groups = _group_reports(session, viewport_filter, spacing / GRID_CELLS_PER_SPACING)
    clusters = cluster_groups(groups, spacing=spacing)
    return ZoneMapResponse(
        zones=describe_zone_risks(report_counts),
        markers=_describe_markers(session, alert_filter.brand_id, clusters),
        outside_india_count=report_counts[None],
    )


def _group_reports(
    session: Session, alert_filter: AlertFilter, cell_size: float
) -> list[ReportGroup]:
    """Aggregate by grid cell, so that the row count does not grow with the number of reports."""
    lat, lng = CounterfeitReport.lat, CounterfeitReport.lng
    rows = session.execute(
        select(
            func.min(CounterfeitReport.sequence_number),
            func.count(),
            func.avg(lat),
            func.avg(lng),
            func.min(lat),
            func.min(lng),
            func.max(lat),
            func.max(lng),
        )
        .where(build_alert_condition(alert_filter), CounterfeitReport.zone.is_not(None))
        .group_by(func.floor(lat / cell_size), func.floor(lng / cell_size))
    )
    return [ReportGroup._make(row) for row in rows]


def _describe_markers(
    session: Session, brand_id: UUID, clusters: list[ReportGroup]
) -> list[MapMarker]:
    # A second query, because aggregating ids and cities makes PostgreSQL sort every report.
    clusters_by_number = {cluster.first_sequence_number: cluster for cluster in clusters}
    first_reports = session.execute(
        select(CounterfeitReport.sequence_number, CounterfeitReport.id, CounterfeitReport.city)
        .where(CounterfeitReport.brand_id == brand_id)
        .where(CounterfeitReport.sequence_number.in_(clusters_by_number))
        .order_by(CounterfeitReport.sequence_number)
    )
    return [
        _describe_marker(clusters_by_number[number], report_id, city or "")
        for number, report_id, city in first_reports
    ]


def _describe_marker(cluster: ReportGroup, report_id: UUID, city: str) -> MapMarker:
    return MapMarker(
        id=report_id,
        lat=round(cluster.lat, COORDINATE_DIGITS),
        lng=round(cluster.lng, COORDINATE_DIGITS),
        city=city,
        report_count=cluster.report_count,
        bounds=_describe_bounds(cluster) if cluster.report_count > 1 else None,
    )


def _describe_bounds(cluster: ReportGroup) -> MarkerBounds:
    # The margin keeps every report inside the rounded box, which the app uses as a list filter.
    margin = 10**-COORDINATE_DIGITS
    return MarkerBounds(
        south=round(cluster.south - margin, COORDINATE_DIGITS),
        west=round(cluster.west - margin, COORDINATE_DIGITS),
        north=round(cluster.north + margin, COORDINATE_DIGITS),
        east=round(cluster.east + margin, COORDINATE_DIGITS),
    )
