"""Sales totals for any date range, from monthly summaries and the days around them."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    Subquery,
    select,
    union_all,
)

from parakh.core.date_range import DateRange
from parakh.files.catalog import select_included_file_ids
from parakh.files.models import (
    DailySales,
    MonthlyProductSales,
    MonthlySales,
    Product,
)
from parakh.files.summaries import DAILY_TOTALS, PRODUCT_TOTALS, Expression

_ONE_DAY = timedelta(days=1)


def select_product_sales(brand_id: UUID, date_range: DateRange) -> Subquery:
    """Select partial totals of `date_range`, for the caller to group.

    The columns are sku, name, zone, sales_value, units_sold and row_count.
    """
    months, day_ranges = _split_into_months(date_range)
    summary = MonthlyProductSales
    return union_all(
        _select_month_totals(summary, brand_id, months, summary.sku, summary.name, summary.zone),
        *(_select_row_totals(brand_id, days) for days in day_ranges),
    ).subquery("product_sales")


def select_category_sales(brand_id: UUID, date_range: DateRange) -> Subquery:
    """Like `select_product_sales`, with category_key and category for sku, name and zone."""
    months, day_ranges = _split_into_months(date_range)
    summary = MonthlySales
    return union_all(
        _select_month_totals(summary, brand_id, months, summary.category_key, summary.category),
        *(_select_day_totals(brand_id, days) for days in day_ranges),
    ).subquery("category_sales")


def _split_into_months(date_range: DateRange) -> tuple[DateRange, list[DateRange]]:
    """Return the range's whole months, which may be none, and the days before and after them."""
    first_day, last_day = date_range.first_day, date_range.last_day
    months_start = ((first_day - _ONE_DAY).replace(day=1) + timedelta(days=31)).replace(day=1)
    months_end = max(months_start, (last_day + _ONE_DAY).replace(day=1))
    day_ranges = [
        DateRange(first_day, min(last_day, months_start - _ONE_DAY)),
        DateRange(months_end, last_day),
    ]
    months = DateRange(months_start, months_end - _ONE_DAY)
    return months, [days for days in day_ranges if days.day_count > 0]


def _select_month_totals(
    summary: type[MonthlySales | MonthlyProductSales],
    brand_id: UUID,
    months: DateRange,
    *keys: Expression,
) -> Select[*tuple[Any, ...]]:
    return select(*keys, summary.sales_value, summary.units_sold, summary.row_count).where(
        summary.file_id.in_(select_included_file_ids(brand_id)),
        summary.month.between(months.first_day, months.last_day),
    )


def _select_day_totals(brand_id: UUID, days: DateRange) -> Select[*tuple[Any, ...]]:
    keys = (DailySales.category_key, DailySales.category)
    return (
        select(*keys, *DAILY_TOTALS)
        .where(
            DailySales.brand_id == brand_id,
            DailySales.sale_date.between(days.first_day, days.last_day),
            DailySales.file_id.in_(select_included_file_ids(brand_id)),
        )
        .group_by(*keys)
    )


def _select_row_totals(brand_id: UUID, days: DateRange) -> Select[*tuple[Any, ...]]:
    # Listing the categories lets the query use the index that has the date after the category.
    category_keys = select(DailySales.category_key).where(
        DailySales.brand_id == brand_id, DailySales.sale_date.between(days.first_day, days.last_day)
    )
    keys = (Product.sku, Product.name, Product.zone)
    return (
        select(*keys, *PRODUCT_TOTALS)
        .where(
            Product.brand_id == brand_id,
            Product.category_key.in_(category_keys),
            Product.sale_date.between(days.first_day, days.last_day),
            Product.file_id.in_(select_included_file_ids(brand_id)),
        )
        .group_by(*keys)
    )
