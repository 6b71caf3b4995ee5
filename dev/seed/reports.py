"""A few past exports, for the history and the recent recipients."""

from datetime import timedelta

from sqlalchemy.orm import Session

from parakh.core.clock import get_india_midnight, get_india_today
from parakh.core.date_range import DateRange
from parakh.reports.criteria import ReportType
from parakh.reports.exports.schemas import ExportInput
from parakh.reports.exports.service import create_export
from parakh.reports.models import ExportFormat, ExportScope
from parakh.reports.periods import get_previous_period
from seed.demo import Demo


def seed_reports(session: Session, demo: Demo) -> None:
    last_day = get_india_today().replace(day=1) - timedelta(days=1)
    last_month = DateRange(last_day.replace(day=1), last_day)
    exports = [
        (
            _build_request(ReportType.SALES, get_previous_period(last_month)),
            ["board@example.com", "finance@example.com"],
        ),
        (_build_request(ReportType.SALES, last_month, ExportScope.RECORDS), []),
        (_build_request(ReportType.COUNTERFEIT, last_month), ["legal@example.com"]),
    ]
    for age_days, (request, recipients) in zip([6, 3, 2], exports, strict=True):
        export = create_export(session, brand_id=demo.brand.id, request=request)
        midnight = get_india_midnight(get_india_today() - timedelta(days=age_days))
        export.created_at = midnight + timedelta(hours=demo.random.uniform(10, 18))
        if recipients:
            export.sent_to = recipients
            export.last_sent_at = export.created_at


def _build_request(
    report_type: ReportType, date_range: DateRange, scope: ExportScope = ExportScope.SUMMARY
) -> ExportInput:
    return ExportInput(
        type=report_type,
        first_day=date_range.first_day,
        last_day=date_range.last_day,
        format=ExportFormat.CSV if scope is ExportScope.RECORDS else ExportFormat.PDF,
        export_scope=scope,
    )
