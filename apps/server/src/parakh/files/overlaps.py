"""Keeps a corrected or cumulative export from doubling the sales."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.core.errors import ConflictError
from parakh.files import service
from parakh.files.importer.repeats import FingerprintSet
from parakh.files.models import FileOverlap, FileStatus, ProductFile
from parakh.files.schemas import OverlapDecision


def record_overlaps(session: Session, *, file: ProductFile) -> None:
    """Include `file` in reports, unless it repeats another. The brand must be locked.

    Files that are left out are compared too, because the admin may yet include them.
    """
    other_files = select(ProductFile.id, ProductFile.fingerprints).where(
        ProductFile.brand_id == file.brand_id,
        ProductFile.id != file.id,
        ProductFile.status == FileStatus.READY,
        ProductFile.first_sale_date <= file.last_sale_date,
        ProductFile.last_sale_date >= file.first_sale_date,
    )
    rows = FingerprintSet(file.fingerprints)
    overlaps = [
        FileOverlap(earlier_file_id=other_id, repeated_row_count=repeated_row_count)
        for other_id, fingerprints in session.execute(other_files)
        if (repeated_row_count := rows.count_overlap(fingerprints))
    ]
    repeated_total = sum(overlap.repeated_row_count for overlap in overlaps)
    file.overlaps = overlaps
    file.duplicate_row_count = min(repeated_total, file.row_count)
    file.is_included_in_reports = not overlaps


def resolve_overlaps(
    session: Session, *, brand_id: UUID, file_id: UUID, decision: OverlapDecision
) -> ProductFile:
    file = service.lock_file(session, brand_id=brand_id, file_id=file_id)
    earlier_file_ids = [overlap.earlier_file_id for overlap in file.overlaps]
    if not earlier_file_ids:
        raise ConflictError("file_has_no_overlap", f"File {file_id} awaits no decision.")
    file.overlaps = []
    file.is_included_in_reports = True
    if decision == OverlapDecision.REPLACE_EARLIER:
        for earlier_file_id in earlier_file_ids:
            service.delete_file(session, brand_id=brand_id, file_id=earlier_file_id)
    service.publish_file_event(session, file)
    return file
