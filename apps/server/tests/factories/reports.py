from datetime import date

from parakh.reports.exports.schemas import ExportInput
from parakh.reports.exports.service import create_export


def create_report_export(session, brand, **overrides):
    """Create a ready export, by default the PDF of the sales in Q1 of FY 2026–27."""
    values = {"type": "sales", "first_day": date(2026, 4, 1), "last_day": date(2026, 6, 30)}
    export = create_export(session, brand_id=brand.id, request=ExportInput(**values | overrides))
    session.commit()
    return export
