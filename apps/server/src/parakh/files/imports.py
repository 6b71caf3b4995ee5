"""Takes a file from uploaded through parsing to ready or failed, exactly once."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, text, update
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time
from parakh.core.locks import try_acquire_lock
from parakh.core.storage import read_object
from parakh.files import loading, service
from parakh.files.importer.errors import SAVE_AS_ADVICE, WorkbookError
from parakh.files.importer.reader import WorkbookReader
from parakh.files.models import UNFINISHED_STATUSES, FileStatus, ProductFile, SkippedSheetEntry
from parakh.files.overlaps import include_file

MAX_ATTEMPT_COUNT = 3
REQUEUE_DELAY = timedelta(seconds=20)

_NO_VALID_ROWS = (
    "This file has no valid rows. Correct the rows listed as errors, then upload it again."
)
_NO_ROWS = "This file has no valid rows: there is nothing under the column names."
_ATTEMPTS_EXHAUSTED = (
    f"We tried {MAX_ATTEMPT_COUNT} times and could not read this file. {SAVE_AS_ADVICE}"
)


def acquire_import_lock(session: Session, *, file_id: UUID) -> bool:
    """Claim the file until the transaction ends; return False if another worker has it.

    PostgreSQL releases the lock when the worker dies. The keepalive settings make it notice within
    a minute when the worker's whole machine is gone.
    """
    session.execute(
        text(
            "SET LOCAL tcp_keepalives_idle = 30; SET LOCAL tcp_keepalives_interval = 10;"
            "SET LOCAL tcp_keepalives_count = 3"
        )
    )
    return try_acquire_lock(session, f"import:{file_id}")


def start_attempt(session: Session, *, file_id: UUID) -> ProductFile | None:
    """Mark the file as parsing and return it, or return None if nothing is left to do.

    Commit this before the import starts, so that the attempt counts even if the worker crashes.
    """
    file = session.get(ProductFile, file_id, with_for_update=True)
    if file is None or file.status not in UNFINISHED_STATUSES:
        return None
    service.publish_file_event(session, file)
    if file.attempt_count >= MAX_ATTEMPT_COUNT:
        _mark_failed(file, _ATTEMPTS_EXHAUSTED)
        return None
    file.status = FileStatus.PARSING
    file.attempt_count += 1
    return file


def import_file(session: Session, *, file: ProductFile) -> None:
    """Load the file's rows and set its final status, in the caller's one transaction.

    Raises `NotFoundError` if the file was deleted meanwhile, so that the rows are rolled back.
    """
    reader = WorkbookReader(read_object(file.storage_path))
    failure_reason = None
    try:
        with session.begin_nested(), _pause_garbage_collection():
            loading.load_sales(session, file=file, sales=reader.read_sales())
    except WorkbookError as error:
        failure_reason = str(error)

    file = service.lock_file(session, brand_id=file.brand_id, file_id=file.id)
    if failure_reason:
        _mark_failed(file, failure_reason)
    else:
        _finish_import(session, file, reader)
    service.publish_file_event(session, file)


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """Parsing makes no reference cycles, yet triggers collections that cost a fifth of its time."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def _finish_import(session: Session, file: ProductFile, reader: WorkbookReader) -> None:
    loading.load_invalid_rows(session, file=file, rows=reader.invalid_rows)
    loading.update_totals(session, file=file)
    file.has_batch_column = reader.has_batch_column
    file.has_month_first_dates = reader.is_month_first
    file.skipped_sheets = [
        SkippedSheetEntry(name=sheet.name, missing_columns=list(sheet.missing_columns))
        for sheet in reader.skipped_sheets
    ]
    if file.row_count == 0:
        _mark_failed(file, _NO_VALID_ROWS if file.error_count else _NO_ROWS)
        return
    file.fingerprints = b"".join(reader.fingerprints_by_sheet.values())
    include_file(session, file=file)
    file.status = FileStatus.READY


def _mark_failed(file: ProductFile, reason: str) -> None:
    file.status = FileStatus.FAILED
    file.failure_reason = reason


def requeue_unfinished_files(session: Session) -> list[UUID]:
    """Return the files whose job may have been lost, and restart their delay."""
    now = get_current_time()
    overdue_ids = (
        select(ProductFile.id)
        .where(
            ProductFile.status.in_(UNFINISHED_STATUSES), ProductFile.queued_at < now - REQUEUE_DELAY
        )
        .with_for_update(skip_locked=True)
    )
    statement = update(ProductFile).where(ProductFile.id.in_(overdue_ids)).values(queued_at=now)
    return list(session.scalars(statement.returning(ProductFile.id)))
