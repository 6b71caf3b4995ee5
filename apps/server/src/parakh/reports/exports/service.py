"""Stored snapshots of reports."""

from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.core import storage
from parakh.core.database import get_brand_record
from parakh.core.date_range import validate_date_range
from parakh.core.errors import ConflictError, InvalidInputError
from parakh.core.exports import ExportStatus
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.core.pdf import render_pdf
from parakh.reports.criteria import ReportType
from parakh.reports.exports.csv_files import write_records_csv, write_summary_csv
from parakh.reports.exports.document import render_report_html
from parakh.reports.exports.schemas import ExportInput, ReportExportResponse
from parakh.reports.models import ExportFormat, ExportScope, ReportExport
from parakh.reports.records import count_records
from parakh.reports.service import summarize_report

# The most records that a request writes itself; the worker writes a larger CSV.
# Either count takes a few seconds.
MAX_INLINE_RECORD_COUNTS = {ReportType.SALES: 100_000, ReportType.COUNTERFEIT: 25_000}


def create_export(session: Session, *, brand_id: UUID, request: ExportInput) -> ReportExport:
    """Return a ready export, or a pending one that the caller hands to the worker."""
    validate_date_range(request.first_day, request.last_day)
    has_records = request.export_scope is ExportScope.RECORDS
    if has_records and request.format is not ExportFormat.CSV:
        message = "exportScope=records requires format=csv."
        raise InvalidInputError("records_require_csv", message, field="exportScope")

    export = ReportExport(
        brand_id=brand_id, **request.model_dump(include=set(ExportInput.model_fields))
    )
    session.add(export)
    session.flush()
    record_count = count_records(session, export.criteria) if has_records else 0
    if record_count <= MAX_INLINE_RECORD_COUNTS[export.type]:
        write_snapshot(session, export)
    return export


def write_snapshot(session: Session, export: ReportExport) -> None:
    with storage.create_object(session, export.storage_path) as stream:
        if export.format is ExportFormat.PDF:
            stream.write(render_report_html(session, export).encode())
        elif export.export_scope is ExportScope.RECORDS:
            write_records_csv(session, stream, export.criteria)
        else:
            write_summary_csv(stream, summarize_report(session, export.criteria))
        export.stored_bytes = stream.tell()
    export.status = ExportStatus.READY


def list_exports(
    session: Session, *, brand_id: UUID, page: PageRequest
) -> Page[ReportExportResponse]:
    return fetch_page(
        session,
        select(ReportExport).where(ReportExport.brand_id == brand_id),
        page=page,
        order_by=[ReportExport.created_at, ReportExport.id],
        descending=True,
        create_item=ReportExportResponse.model_validate,
    )


def get_ready_export(session: Session, *, brand_id: UUID, export_id: UUID) -> ReportExport:
    export = get_brand_record(session, ReportExport, brand_id=brand_id, record_id=export_id)
    if export.status is not ExportStatus.READY:
        raise ConflictError("export_not_ready", f"Export {export.id} has status {export.status}.")
    return export


def open_export_html(export: ReportExport) -> BinaryIO:
    if export.format is not ExportFormat.PDF:
        raise ConflictError("export_has_no_html", f"Export {export.id} has format {export.format}.")
    return storage.open_object(export.storage_path)


def open_export_file(export: ReportExport) -> BinaryIO:
    if export.format is ExportFormat.PDF:
        return BytesIO(render_pdf(storage.read_object(export.storage_path).decode()))
    return storage.open_object(export.storage_path)
