"""The summary and the records of a report as CSV."""

from collections.abc import Iterator, Sequence
from typing import BinaryIO

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from parakh.alerts.csv_records import ALERT_CSV_HEADER, format_alert_row
from parakh.alerts.filters import select_alerts
from parakh.alerts.models import CounterfeitReport
from parakh.core.csv_export import write_csv
from parakh.files import catalog
from parakh.files.models import Product
from parakh.reports.criteria import ReportCriteria, ReportType
from parakh.reports.records import build_product_condition
from parakh.reports.schemas import CounterfeitSummary, ReportSummary, SalesSummary
from parakh.zones.models import Zone

_BATCH_SIZE = 2000
_SALE_COLUMNS = {
    "Sale date": Product.sale_date,
    "SKU": Product.sku,
    "Name": Product.name,
    "Category": Product.category,
    "Batch": Product.batch,
    "State": Product.state,
    "Zone": case({zone.value: zone.label for zone in Zone}, value=Product.zone),
    "Price (INR)": func.trim_scale(Product.price),
    "Units sold": Product.units_sold,
    "Sales (INR)": func.trim_scale(Product.price * Product.units_sold),
}


def write_summary_csv(stream: BinaryIO, summary: ReportSummary) -> None:
    if isinstance(summary, SalesSummary):
        header = ["Category", "Sales (INR)", "Share (%)"]
        write_csv(stream, header=header, rows=_generate_category_rows(summary))
    else:
        header = ["Zone", "Reports", "Share (%)", "Risk", "Units sold", "Reports per lakh units"]
        write_csv(stream, header=header, rows=_generate_zone_rows(summary))


def write_records_csv(session: Session, stream: BinaryIO, criteria: ReportCriteria) -> None:
    """Write the records oldest first, holding one batch in memory."""
    if criteria.type is ReportType.SALES:
        write_csv(stream, header=list(_SALE_COLUMNS), rows=_read_sale_rows(session, criteria))
    else:
        write_csv(stream, header=ALERT_CSV_HEADER, rows=_read_alert_rows(session, criteria))


def _generate_category_rows(summary: SalesSummary) -> Iterator[Sequence[object]]:
    for category in summary.slices:
        yield category.label, category.value, round(category.share * 100, 2)
    yield "Total", summary.total, None


def _generate_zone_rows(summary: CounterfeitSummary) -> Iterator[Sequence[object]]:
    for figures in summary.zones:
        yield (
            figures.zone.label,
            figures.report_count,
            round(figures.share * 100, 2),
            figures.risk_level.capitalize(),
            figures.units_sold,
            figures.rate and round(figures.rate, 2),
        )
    yield "Total", summary.total, None, None, None, None
    if summary.outside_india_count:
        yield "Outside India (not in total)", summary.outside_india_count, None, None, None, None


def _read_sale_rows(session: Session, criteria: ReportCriteria) -> Iterator[Sequence[object]]:
    yield from session.connection().execute(
        select(*_SALE_COLUMNS.values())
        .where(build_product_condition(criteria))
        .order_by(Product.sale_date, Product.file_id, Product.position)
        .execution_options(yield_per=_BATCH_SIZE)
    )


def _read_alert_rows(session: Session, criteria: ReportCriteria) -> Iterator[Sequence[object]]:
    result = session.scalars(
        select_alerts(criteria.alert_filter)
        .order_by(CounterfeitReport.reported_at, CounterfeitReport.id)
        .execution_options(yield_per=_BATCH_SIZE)
    )
    for reports in result.partitions():
        skus = {report.product_sku for report in reports if report.product_sku}
        names = catalog.find_product_names(session, brand_id=criteria.brand_id, skus=skus)
        for report in reports:
            yield format_alert_row(report, product_name=names.get(report.product_sku or ""))
