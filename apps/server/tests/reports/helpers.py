import csv
from datetime import datetime
from io import BytesIO, StringIO

from pypdf import PdfReader

from parakh.core.clock import INDIA_TIME_ZONE
from tests.factories.alerts import create_alert
from tests.factories.files import build_sale

SALES_Q1 = {"type": "sales", "from": "2026-04-01", "to": "2026-06-30"}
COUNTERFEIT_Q1 = SALES_Q1 | {"type": "counterfeit"}
RECORDS_CSV = {"format": "csv", "exportScope": "records"}


def build_india_time(*fields):
    return datetime(*fields, tzinfo=INDIA_TIME_ZONE)


def build_category_sales(category_count):
    """One sale for each category. "Category 1" is the largest."""
    return [
        build_sale(category=f"Category {index + 1}", price=category_count - index)
        for index in range(category_count)
    ]


def create_q1_alerts(session, brand, count=1, **overrides):
    values = {"reported_at": build_india_time(2026, 5, 1, 12)} | overrides
    return [create_alert(session, brand, **values) for _ in range(count)]


def fetch_report(client, parameters):
    return client.get("/reports", params=parameters).raise_for_status().json()


def get_slice_values(report):
    return {item["label"]: item["value"] for item in report["slices"]}


def create_export(client, body):
    return client.post("/reports/exports", json=body).raise_for_status().json()


def download_export(client, export, resource="file"):
    return client.get(f"/reports/exports/{export['id']}/{resource}").raise_for_status()


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def export_csv_rows(client, body):
    return parse_csv(download_export(client, create_export(client, body)).content)


def export_pdf(client, body):
    return PdfReader(BytesIO(download_export(client, create_export(client, body)).content))


def extract_text(pdf):
    return " ".join(word for page in pdf.pages for word in page.extract_text().split())
