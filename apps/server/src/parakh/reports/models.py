from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from parakh.core.csv_export import CSV_MEDIA_TYPE
from parakh.core.date_range import DateRange
from parakh.core.exports import ExportRecord
from parakh.core.models import CreationTime
from parakh.core.pdf import PDF_MEDIA_TYPE
from parakh.core.storage import build_storage_path
from parakh.reports.criteria import ReportCriteria, ReportType


class ExportFormat(StrEnum):
    PDF = "pdf"
    CSV = "csv"


class ExportScope(StrEnum):
    SUMMARY = "summary"
    RECORDS = "records"


class ReportExport(ExportRecord):
    """A snapshot of a report. The stored object is the CSV, or the HTML that lays out the PDF."""

    __tablename__ = "report_exports"
    __table_args__ = (
        Index(None, "brand_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
    )

    type: Mapped[ReportType]
    first_day: Mapped[date]
    last_day: Mapped[date]
    hide_dismissed: Mapped[bool]
    format: Mapped[ExportFormat]
    export_scope: Mapped[ExportScope]
    stored_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    sent_to: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    unsent_to: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    last_sent_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def criteria(self) -> ReportCriteria:
        date_range = DateRange(self.first_day, self.last_day)
        return ReportCriteria(self.brand_id, self.type, date_range, self.hide_dismissed)

    @property
    def storage_path(self) -> str:
        return build_storage_path(self.brand_id, "report-exports", self.id)

    @property
    def media_type(self) -> str:
        return PDF_MEDIA_TYPE if self.format is ExportFormat.PDF else CSV_MEDIA_TYPE

    @property
    def file_name(self) -> str:
        content = "records" if self.export_scope is ExportScope.RECORDS else "report"
        suffix = "-without-dismissed" if self.hide_dismissed else ""
        return f"{self.type}-{content}-{self.first_day}-to-{self.last_day}{suffix}.{self.format}"
