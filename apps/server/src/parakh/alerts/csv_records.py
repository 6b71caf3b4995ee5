"""A counterfeit report as a CSV row. The row holds nothing that identifies the reporter."""

from parakh.alerts.models import CounterfeitReport
from parakh.core.clock import INDIA_TIME_ZONE
from parakh.zones.models import format_zone

ALERT_CSV_HEADER = (
    "Report ID",
    "Reported at (IST)",
    "Status",
    "Product",
    "SKU",
    "Batch",
    "Shop",
    "City",
    "State",
    "Zone",
    "Latitude",
    "Longitude",
    "Description",
    "Latest note",
)


def format_alert_row(report: CounterfeitReport, *, product_name: str | None) -> list[object]:
    return [
        report.id,
        f"{report.reported_at.astimezone(INDIA_TIME_ZONE):%Y-%m-%d %H:%M:%S}",
        report.status.capitalize(),
        product_name,
        report.product_sku,
        report.batch,
        report.shop_name,
        report.city,
        report.state,
        format_zone(report.zone),
        report.lat,
        report.lng,
        report.description,
        report.note,
    ]
