"""Counterfeit reports per lakh units sold."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from parakh.alerts.filters import build_alert_condition
from parakh.alerts.models import SKU_KEY, CounterfeitReport
from parakh.core.clock import get_india_today
from parakh.files import catalog
from parakh.files.models import DailyZoneSales
from parakh.files.totals import select_product_sales
from parakh.reports import sales
from parakh.reports.criteria import ReportCriteria
from parakh.reports.schemas import DatedSchema, ProductFigures
from parakh.zones.models import Zone

LAKH = 100_000
# Below this, one report moves the rate by more than 10.
MINIMUM_UNITS = 10_000


@dataclass(frozen=True)
class ZoneSales:
    units_by_zone: dict[Zone | None, int]
    state_coverage: float | None
    partial_dates: DatedSchema | None


def compute_rate(report_count: int, units_sold: int) -> float | None:
    return report_count * LAKH / units_sold if units_sold >= MINIMUM_UNITS else None


def summarize_zone_sales(session: Session, criteria: ReportCriteria) -> ZoneSales:
    date_range = criteria.date_range
    rows = session.execute(
        select(
            DailyZoneSales.zone,
            func.sum(DailyZoneSales.units_sold).label("units_sold"),
            func.sum(DailyZoneSales.row_count).label("row_count"),
            func.min(DailyZoneSales.sale_date).label("first_day"),
            func.max(DailyZoneSales.sale_date).label("last_day"),
        )
        .where(
            DailyZoneSales.brand_id == criteria.brand_id,
            DailyZoneSales.sale_date.between(date_range.first_day, date_range.last_day),
            DailyZoneSales.file_id.in_(catalog.select_included_file_ids(criteria.brand_id)),
        )
        .group_by(DailyZoneSales.zone)
    ).all()
    if not rows:
        return ZoneSales(units_by_zone={}, state_coverage=None, partial_dates=None)
    located_row_count = sum(row.row_count for row in rows if row.zone)
    dates = DatedSchema(
        first_day=min(row.first_day for row in rows), last_day=max(row.last_day for row in rows)
    )
    last_elapsed_day = min(date_range.last_day, get_india_today())
    is_partial = dates.first_day > date_range.first_day or dates.last_day < last_elapsed_day
    return ZoneSales(
        units_by_zone={row.zone: int(row.units_sold) for row in rows},
        state_coverage=located_row_count / sum(row.row_count for row in rows),
        partial_dates=dates if is_partial else None,
    )


def list_reported_products(session: Session, criteria: ReportCriteria) -> list[ProductFigures]:
    """List the SKUs with the most reports inside India."""
    rows = session.execute(
        select(SKU_KEY, func.min(CounterfeitReport.product_sku.collate("C")), func.count())
        .where(
            build_alert_condition(criteria.alert_filter),
            CounterfeitReport.zone.is_not(None),
            CounterfeitReport.product_sku.is_not(None),
        )
        .group_by(SKU_KEY)
        .order_by(func.count().desc(), SKU_KEY)
        .limit(sales.TOP_PRODUCT_COUNT)
    ).all()
    if not rows:
        return []
    units_by_key = _count_units_by_sku_key(session, criteria, [key for key, _, _ in rows])
    skus = [sku for _, sku, _ in rows]
    names = catalog.find_product_names(session, brand_id=criteria.brand_id, skus=skus)
    return [
        ProductFigures(
            sku=sku,
            name=names.get(sku),
            report_count=report_count,
            units_sold=units_by_key[key],
            rate=compute_rate(report_count, units_by_key[key]),
        )
        for key, sku, report_count in rows
    ]


def _count_units_by_sku_key(
    session: Session, criteria: ReportCriteria, sku_keys: list[str]
) -> dict[str, int]:
    product_sales = select_product_sales(criteria.brand_id, criteria.date_range).columns
    sku_key = func.lower(product_sales.sku)
    rows = session.execute(
        select(sku_key, func.sum(product_sales.units_sold))
        .where(sku_key.in_(sku_keys))
        .group_by(sku_key)
    )
    return dict.fromkeys(sku_keys, 0) | {key: int(units_sold) for key, units_sold in rows}
