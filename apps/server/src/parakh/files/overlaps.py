"""Keeps a corrected or cumulative export from doubling the sales."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.core.errors import ConflictError
from parakh.files import service
from parakh.files.importer.repeats import FingerprintSet
from parakh.files.models import FileOverlap, FileStatus, ProductFile
from parakh.files.schemas import OverlapDecision


def include_file(session: Session, *, file: ProductFile) -> None:
    """Delete the files that `file` replaces, then include it in reports unless it repeats another.

    The brand must be locked. Files that are left out are compared too, because the admin may yet
    include them. One that awaited a decision about a replaced file now awaits one about `file`.
    """
    undecided_file_ids = _delete_replaced_files(session, file)
    overlaps = []
    for other_id, repeated_row_count in _count_repeated_rows(session, file).items():
        if other_id in undecided_file_ids:
            other_file = service.lock_file(session, brand_id=file.brand_id, file_id=other_id)
            overlap = FileOverlap(earlier_file_id=file.id, repeated_row_count=repeated_row_count)
            _set_overlaps(other_file, [*other_file.overlaps, overlap])
        else:
            overlaps.append(
                FileOverlap(earlier_file_id=other_id, repeated_row_count=repeated_row_count)
            )
    _set_overlaps(file, overlaps)


def _delete_replaced_files(session: Session, file: ProductFile) -> set[UUID]:
    """Return the ids of the files that were left out for repeating a deleted one."""
    undecided_file_ids: set[UUID] = set()
    # Each deletion moves `replaces_file_id` to the previous file of the chain.
    while replaced_file_id := file.replaces_file_id:
        statement = select(FileOverlap.file_id).filter_by(earlier_file_id=replaced_file_id)
        undecided_file_ids.update(session.scalars(statement))
        service.delete_file(session, brand_id=file.brand_id, file_id=replaced_file_id)
    return undecided_file_ids


def _count_repeated_rows(session: Session, file: ProductFile) -> dict[UUID, int]:
    other_files = select(ProductFile.id, ProductFile.fingerprints).where(
        ProductFile.brand_id == file.brand_id,
        ProductFile.id != file.id,
        ProductFile.status == FileStatus.READY,
        ProductFile.first_sale_date <= file.last_sale_date,
        ProductFile.last_sale_date >= file.first_sale_date,
    )
    rows = FingerprintSet(file.fingerprints)
    return {
        other_id: repeated_row_count
        for other_id, fingerprints in session.execute(other_files)
        if (repeated_row_count := rows.count_overlap(fingerprints))
    }


def _set_overlaps(file: ProductFile, overlaps: list[FileOverlap]) -> None:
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
