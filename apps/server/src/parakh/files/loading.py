"""Writes a file's rows to the database."""

from collections.abc import Iterable
from typing import Any, cast

import psycopg
from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from parakh.files.categories import get_category_key
from parakh.files.importer.prefetch import prefetch_items
from parakh.files.importer.rows import InvalidRow, Sale
from parakh.files.models import DailySales, ProductFile, RowError
from parakh.files.summaries import write_summaries

_COPY_PRODUCTS = """
    COPY products (
        brand_id, file_id, position, category_key,
        sku, name, category, price, units_sold, sale_date, batch, state, zone
    ) FROM STDIN
"""
# Declared types spare psycopg a look-up for each value.
_COLUMN_TYPES = [
    *("text", "text", "int4", "text"),
    *("text", "text", "text", "numeric", "int4", "date", "text", "text", "text"),
]


def load_sales(session: Session, *, file: ProductFile, sales: Iterable[tuple[int, Sale]]) -> None:
    """Write the products, given with their positions, and their summaries.

    Rows are sent as `sales` yields them, so PostgreSQL indexes them while the workbook is read.
    """
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    brand_id, file_id = str(file.brand_id), str(file.id)
    with connection.cursor() as cursor, cursor.copy(_COPY_PRODUCTS) as copy:
        copy.set_types(_COLUMN_TYPES)
        for position, sale in prefetch_items(sales):
            copy.write_row((brand_id, file_id, position, get_category_key(sale.category), *sale))
    write_summaries(session, file_id=file.id)


def load_invalid_rows(session: Session, *, file: ProductFile, rows: list[InvalidRow]) -> None:
    file.error_count = len(rows)
    if rows:
        session.execute(insert(RowError), [{"file_id": file.id, **vars(row)} for row in rows])


def update_totals(session: Session, *, file: ProductFile) -> None:
    totals = select(
        func.coalesce(func.sum(DailySales.row_count), 0),
        func.coalesce(func.sum(DailySales.sales_value), 0),
        func.min(DailySales.sale_date),
        func.max(DailySales.sale_date),
    ).where(DailySales.file_id == file.id)
    file.row_count, file.sales_total, file.first_sale_date, file.last_sale_date = session.execute(
        totals
    ).one()
