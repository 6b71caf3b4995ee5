"""The sales report, computed from the files' summaries."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import groupby

from sqlalchemy import desc, func, select
from sqlalchemy.orm import Session

from parakh.core.clock import get_india_today
from parakh.core.formatting import round_to_paisa
from parakh.files import catalog
from parakh.files.models import DailySales
from parakh.files.totals import select_category_sales, select_product_sales
from parakh.reports.comparison import compare_with_previous_period, compute_share
from parakh.reports.criteria import ReportCriteria
from parakh.reports.schemas import LeftOutFile, SalesSlice, SalesSummary

MAX_CHART_SLICE_COUNT = 6
TOP_PRODUCT_COUNT = 10


@dataclass(frozen=True)
class CategoryTotal:
    key: str
    label: str
    value: Decimal
    units_sold: int
    row_count: int


@dataclass(frozen=True)
class ProductTotal:
    sku: str
    name: str
    value: Decimal
    units_sold: int


def summarize_sales(session: Session, criteria: ReportCriteria) -> SalesSummary:
    categories = list_category_totals(session, criteria)
    total = _sum_values(categories)
    ungrouped_count = _count_ungrouped_slices(len(categories))
    left_out_files = catalog.list_left_out_files(session, brand_id=criteria.brand_id)
    return SalesSummary(
        first_day=criteria.date_range.first_day,
        last_day=criteria.date_range.last_day,
        total=total,
        units_sold=sum(category.units_sold for category in categories),
        slices=[
            SalesSlice(
                label=category.label,
                value=category.value,
                share=compute_share(category.value, total),
                record_count=category.row_count,
                is_grouped=index >= ungrouped_count,
            )
            for index, category in enumerate(categories)
        ],
        comparison=compare_with_previous_period(
            criteria,
            total=total,
            compute_total=lambda previous: _sum_values(list_category_totals(session, previous)),
        ),
        latest_data_date=None if total else _find_latest_sale_date(session, criteria),
        left_out_files=[LeftOutFile.model_validate(file) for file in left_out_files],
    )


def list_grouped_category_keys(session: Session, criteria: ReportCriteria) -> list[str]:
    """List the keys of the categories that the chart draws as "Other"."""
    categories = list_category_totals(session, criteria)
    return [category.key for category in categories[_count_ungrouped_slices(len(categories)) :]]


def _count_ungrouped_slices(category_count: int) -> int:
    """Return how many categories get their own slice; "Other" takes the last one if needed."""
    return category_count if category_count <= MAX_CHART_SLICE_COUNT else MAX_CHART_SLICE_COUNT - 1


def list_category_totals(session: Session, criteria: ReportCriteria) -> list[CategoryTotal]:
    """List the categories, largest first, each labelled with its most frequent spelling."""
    sales = select_category_sales(criteria.brand_id, criteria.date_range).columns
    rows = session.execute(
        select(
            sales.category_key,
            sales.category,
            func.sum(sales.sales_value).label("value"),
            func.sum(sales.units_sold).label("units_sold"),
            func.sum(sales.row_count).label("row_count"),
        )
        .group_by(sales.category_key, sales.category)
        .order_by(sales.category_key, desc("row_count"), sales.category)
    )
    categories = []
    for key, group in groupby(rows, key=lambda row: row.category_key):
        spellings = list(group)
        categories.append(
            CategoryTotal(
                key=key,
                label=spellings[0].category,
                value=round_to_paisa(sum((row.value for row in spellings), Decimal(0))),
                units_sold=sum(int(row.units_sold) for row in spellings),
                row_count=sum(int(row.row_count) for row in spellings),
            )
        )
    return sorted(categories, key=lambda category: category.value, reverse=True)


def list_top_products(session: Session, criteria: ReportCriteria) -> list[ProductTotal]:
    sales = select_product_sales(criteria.brand_id, criteria.date_range).columns
    rows = session.execute(
        select(
            func.min(sales.sku),
            func.mode().within_group(sales.name),
            func.sum(sales.sales_value),
            func.sum(sales.units_sold),
        )
        .group_by(func.lower(sales.sku))
        .order_by(func.sum(sales.sales_value).desc(), func.min(sales.sku))
        .limit(TOP_PRODUCT_COUNT)
    )
    return [ProductTotal(sku, name, value, int(units)) for sku, name, value, units in rows]


def _sum_values(categories: list[CategoryTotal]) -> Decimal:
    return sum((category.value for category in categories), Decimal("0.00"))


def _find_latest_sale_date(session: Session, criteria: ReportCriteria) -> date | None:
    return session.scalar(
        select(DailySales.sale_date)
        .where(
            DailySales.brand_id == criteria.brand_id,
            DailySales.file_id.in_(catalog.select_included_file_ids(criteria.brand_id)),
            DailySales.sale_date <= get_india_today(),
            DailySales.sales_value > 0,
        )
        .order_by(DailySales.sale_date.desc())
        .limit(1)
    )
