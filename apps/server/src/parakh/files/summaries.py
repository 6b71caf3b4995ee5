"""The per-file summaries that reports read in place of the product rows."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Date, DateTime, Label, cast, func, insert, select
from sqlalchemy.orm import QueryableAttribute, Session

from parakh.files.models import (
    DailySales,
    DailyZoneSales,
    MonthlyProductSales,
    MonthlySales,
    Product,
    SalesSummary,
)

Expression = ColumnElement[Any] | QueryableAttribute[Any]

PRODUCT_TOTALS = (
    func.sum(Product.price * Product.units_sold).label("sales_value"),
    func.sum(Product.units_sold).label("units_sold"),
    func.count().label("row_count"),
)
DAILY_TOTALS = (
    func.sum(DailySales.sales_value).label("sales_value"),
    cast(func.sum(DailySales.units_sold), BigInteger).label("units_sold"),
    func.sum(DailySales.row_count).label("row_count"),
)


def write_summaries(session: Session, *, file_id: UUID) -> None:
    def write_summary(
        model: type[SalesSummary], source: type[Product | DailySales], *model_keys: Expression
    ) -> None:
        keys = (*model_keys, source.brand_id, source.file_id)
        totals = PRODUCT_TOTALS if source is Product else DAILY_TOTALS
        rows = select(*keys, *totals).where(source.file_id == file_id).group_by(*keys)
        session.execute(insert(model).from_select(rows.selected_columns.keys(), rows))

    write_summary(DailySales, Product, Product.sale_date, Product.category_key, Product.category)
    write_summary(DailyZoneSales, Product, Product.sale_date, Product.zone)
    write_summary(
        MonthlySales,
        DailySales,
        _get_month(DailySales.sale_date),
        DailySales.category_key,
        DailySales.category,
    )
    write_summary(
        MonthlyProductSales,
        Product,
        _get_month(Product.sale_date),
        Product.sku,
        Product.name,
        Product.zone,
    )


def _get_month(day: QueryableAttribute[date]) -> Label[date]:
    return cast(func.date_trunc("month", cast(day, DateTime)), Date).label("month")
