"""The reports of a pack, with only what the pack may reveal about their reporters."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from parakh.alerts.filters import match_alert_ids
from parakh.alerts.models import REPORTER_KEY, AlertStatus, CounterfeitReport
from parakh.consumers.models import Consumer
from parakh.evidence.models import EvidenceExport
from parakh.evidence.redaction import Redactor
from parakh.files import catalog
from parakh.zones.models import OUTSIDE_INDIA_LABEL


@dataclass(frozen=True)
class HistoryEntry:
    created_at: datetime
    author_email: str | None
    status: AlertStatus | None
    note: str | None


@dataclass(frozen=True)
class Exhibit:
    """A numbered report. Its free text and its consumer are read from here, not from `report`."""

    number: int
    report: CounterfeitReport
    product_name: str | None
    reporter_number: int
    consumer: Consumer | None
    shop_name: str | None
    description: str | None
    note: str | None
    history: list[HistoryEntry]
    photo_file_name: str | None

    @property
    def product_label(self) -> str | None:
        return self.product_name or self.report.product_sku

    @property
    def location_name(self) -> str:
        distinct_names = dict.fromkeys(filter(None, [self.report.city, self.report.state]))
        return ", ".join(distinct_names) or OUTSIDE_INDIA_LABEL


def load_exhibits(session: Session, *, export: EvidenceExport) -> list[Exhibit]:
    """Return the export's reports in chronological order."""
    rows = session.execute(
        select(CounterfeitReport, REPORTER_KEY)
        .where(CounterfeitReport.brand_id == export.brand_id, match_alert_ids(export.alert_ids))
        .order_by(CounterfeitReport.reported_at, CounterfeitReport.id)
        .options(selectinload(CounterfeitReport.consumer), selectinload(CounterfeitReport.history))
    ).all()
    reports = [report for report, _ in rows]
    reporter_keys = list(dict.fromkeys(key for _, key in rows))
    skus = [report.product_sku for report in reports if report.product_sku]
    product_names = catalog.find_product_names(session, brand_id=export.brand_id, skus=skus)
    redactor = Redactor(report.consumer.name for report in reports if report.consumer)

    def redact_text(
        text: str | None, rule: Callable[[str], str] = redactor.redact_prose
    ) -> str | None:
        return rule(text) if text and not export.include_reporter_details else text

    return [
        Exhibit(
            number=number,
            report=report,
            product_name=product_names.get(report.product_sku or ""),
            reporter_number=reporter_keys.index(reporter_key) + 1,
            consumer=report.consumer if export.include_reporter_details else None,
            shop_name=redact_text(report.shop_name, redactor.redact_label),
            description=redact_text(report.description),
            note=redact_text(report.note),
            history=[
                HistoryEntry(
                    entry.created_at, entry.author_email, entry.status, redact_text(entry.note)
                )
                for entry in report.history
            ],
            photo_file_name=_get_photo_file_name(export, report, number),
        )
        for number, (report, reporter_key) in enumerate(rows, start=1)
    ]


def _get_photo_file_name(
    export: EvidenceExport, report: CounterfeitReport, number: int
) -> str | None:
    if not report.photo_sha256:
        return None
    extension = report.photo_extension if export.include_reporter_details else "jpg"
    return f"photos/{number:03}.{extension}"
