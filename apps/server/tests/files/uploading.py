"""Shortcuts for the tests of the file routes."""

from decimal import Decimal

from sqlalchemy import func, select

from harness.jobs import run_queued_jobs
from parakh.files.catalog import select_included_file_ids
from parakh.files.models import (
    DailySales,
    DailyZoneSales,
    MonthlyProductSales,
    MonthlySales,
    Product,
    RowError,
)


def upload_file(client, content, name="Sales.xlsx", **fields):
    return client.post("/files", files={"file": (name, content)}, data=fields)


def import_file(client, content, name="Sales.xlsx", **fields):
    """Upload `content`, run its job, and return the file as the API then shows it."""
    file_id = upload_file(client, content, name, **fields).json()["id"]
    run_queued_jobs()
    return client.get(f"/files/{file_id}").json()


def list_items(client, path, **query):
    return client.get(path, params={"limit": 200, **query}).json()["items"]


def list_file_ids(client):
    return [file["id"] for file in list_items(client, "/files")]


def get_reported_total(session, brand):
    """Return the sales value that a report of all time would show."""
    is_included = DailySales.file_id.in_(select_included_file_ids(brand.id))
    return session.scalar(select(func.sum(DailySales.sales_value)).where(is_included)) or Decimal(0)


def count_imported_rows(session):
    models = (Product, DailySales, DailyZoneSales, MonthlySales, MonthlyProductSales, RowError)
    return sum(session.scalar(select(func.count()).select_from(model)) for model in models)


def list_stored_files(stack):
    return [path for path in stack.storage_directory.rglob("*") if path.is_file()]
