"""A year of monthly sales files, up to today."""

import io
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from random import Random

from openpyxl import Workbook
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time, get_india_midnight, get_india_today
from parakh.files import imports, service
from parakh.files.importer.columns import Column
from seed.catalog import PRODUCTS
from seed.demo import Demo

_MONTH_COUNT = 13
_SALES_PER_DAY = 24
_MONTHLY_GROWTH = 1.025
_STATE_WEIGHTS = {
    "Maharashtra": 14,
    "Uttar Pradesh": 11,
    "Karnataka": 10,
    "Delhi": 9,
    "Tamil Nadu": 9,
    "Gujarat": 8,
    "West Bengal": 7,
    "Telangana": 5,
    "Rajasthan": 5,
    "Madhya Pradesh": 5,
    "Punjab": 4,
    "Kerala": 4,
    "Bihar": 4,
    "Assam": 3,
    "Chhattisgarh": 2,
}
_MISTAKES = {17: (Column.PRICE, None), 142: (Column.UNITS_SOLD, -12), 388: (Column.PRICE, "TBD")}

Row = dict[Column, object]


def seed_files(session: Session, demo: Demo) -> None:
    today = get_india_today()
    month_start = today.replace(day=1)
    last_day = today
    for months_ago in range(_MONTH_COUNT):
        rows = list(_create_sales(demo.random, month_start, last_day, _MONTHLY_GROWTH**-months_ago))
        if months_ago == 1:
            for row_index, (column, value) in _MISTAKES.items():
                rows[row_index][column] = value
        name = f"{month_start:%B %Y} sales.xlsx"
        _import_workbook(session, demo, name, rows, list(Column), last_day + timedelta(days=1))
        if months_ago == 2:
            columns = [column for column in Column if column != Column.PRICE]
            _import_workbook(session, demo, "Distributor stock.xlsx", rows[:40], columns, last_day)
        last_day = month_start - timedelta(days=1)
        month_start = last_day.replace(day=1)


def _create_sales(random: Random, first_day: date, last_day: date, scale: float) -> Iterator[Row]:
    product_weights = [product.sales_weight for product in PRODUCTS]
    for day in range(first_day.day, last_day.day + 1):
        for product in random.choices(PRODUCTS, product_weights, k=_SALES_PER_DAY):
            yield {
                Column.SKU: product.sku,
                Column.NAME: product.name,
                Column.CATEGORY: product.category,
                Column.PRICE: product.price,
                Column.UNITS_SOLD: round(random.triangular(12, 330, 70) * scale),
                Column.SALE_DATE: first_day.replace(day=day),
                Column.BATCH: random.choice(product.batches),
                Column.STATE: random.choices(*zip(*_STATE_WEIGHTS.items(), strict=True))[0],
            }


def _import_workbook(
    session: Session,
    demo: Demo,
    file_name: str,
    rows: Sequence[Row],
    columns: Sequence[Column],
    upload_day: date,
) -> None:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Sales")
    sheet.append([column.value for column in columns])
    for row in rows:
        sheet.append([row[column] for column in columns])
    output = io.BytesIO()
    workbook.save(output)

    file = service.create_file(
        session, member=demo.admin, file_name=file_name, content=output.getvalue()
    )
    file.uploaded_at = min(get_india_midnight(upload_day) + timedelta(hours=11), get_current_time())
    imports.import_file(session, file=file)
    session.flush()
