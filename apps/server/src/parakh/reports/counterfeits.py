"""The counterfeit report."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import build_alert_condition, count_alerts_by_zone
from parakh.alerts.models import CounterfeitReport
from parakh.core.clock import to_india_date
from parakh.reports import rates
from parakh.reports.comparison import compare_with_previous_period, compute_share
from parakh.reports.criteria import ReportCriteria
from parakh.reports.schemas import CounterfeitSummary, ZoneFigures, ZoneSlice
from parakh.zones.models import Zone
from parakh.zones.risk import get_risk_level


def summarize_counterfeits(session: Session, criteria: ReportCriteria) -> CounterfeitSummary:
    counts = count_alerts_by_zone(session, criteria.alert_filter)
    total = _sum_inside_india(counts)
    zone_sales = rates.summarize_zone_sales(session, criteria)
    zones = sorted(Zone, key=lambda zone: -counts[zone])
    return CounterfeitSummary(
        first_day=criteria.date_range.first_day,
        last_day=criteria.date_range.last_day,
        total=total,
        outside_india_count=counts[None],
        slices=[ZoneSlice(label=zone, value=counts[zone]) for zone in zones if counts[zone]],
        zones=[
            _describe_zone(zone, counts[zone], total, zone_sales.units_by_zone.get(zone, 0))
            for zone in zones
        ],
        products=rates.list_reported_products(session, criteria),
        state_coverage=zone_sales.state_coverage,
        partial_sales_dates=zone_sales.partial_dates,
        minimum_units=rates.MINIMUM_UNITS,
        comparison=compare_with_previous_period(
            criteria,
            total=total,
            compute_total=lambda previous: _sum_inside_india(
                count_alerts_by_zone(session, previous.alert_filter)
            ),
        ),
        latest_data_date=None if total else _find_latest_report_date(session, criteria),
    )


def _sum_inside_india(counts: Mapping[Zone | None, int]) -> int:
    return sum(counts[zone] for zone in Zone)


def _describe_zone(zone: Zone, report_count: int, total: int, units_sold: int) -> ZoneFigures:
    return ZoneFigures(
        zone=zone,
        report_count=report_count,
        share=compute_share(report_count, total),
        risk_level=get_risk_level(report_count),
        units_sold=units_sold,
        rate=rates.compute_rate(report_count, units_sold),
    )


def _find_latest_report_date(session: Session, criteria: ReportCriteria) -> date | None:
    latest_time = session.scalar(
        select(func.max(CounterfeitReport.reported_at)).where(
            build_alert_condition(replace(criteria.alert_filter, date_range=None)),
            CounterfeitReport.zone.is_not(None),
        )
    )
    return to_india_date(latest_time) if latest_time else None
