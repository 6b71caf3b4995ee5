"""The per-file summaries that reports read in place of the product rows."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, DateTime, cast, func, insert, select
from sqlalchemy.orm import QueryableAttribute, Session

from parakh.files.models import DailySales, MonthlyProductSales, Product, SalesSummary

PRODUCT_TOTALS = (
    func.sum(Product.price * Product.units_sold).label("sales_value"),
    func.sum(Product.units_sold).label("units_sold"),
    func.count().label("row_count"),
)


def write_summaries(session: Session, *, file_id: UUID) -> None:
    month = cast(func.date_trunc("month", cast(Product.sale_date, DateTime)), Date).label("month")
    daily_keys = [Product.sale_date, Product.category_key, Product.category]
    _write_summary(session, DailySales, file_id, *daily_keys)
    _write_summary(session, MonthlyProductSales, file_id, month, Product.sku, Product.name)


def _write_summary(
    session: Session,
    model: type[SalesSummary],
    file_id: UUID,
    *model_keys: ColumnElement[Any] | QueryableAttribute[Any],
) -> None:
    keys = (*model_keys, Product.zone, Product.brand_id, Product.file_id)
    totals = select(*keys, *PRODUCT_TOTALS).where(Product.file_id == file_id).group_by(*keys)
    session.execute(insert(model).from_select(totals.selected_columns.keys(), totals))
