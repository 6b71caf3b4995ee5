"""The worker's side of an export. A build holds its row's lock, which a crash releases."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from parakh.core.clock import get_current_time
from parakh.core.storage import create_object, delete_objects_after_commit, get_object_size
from parakh.evidence.archive import write_pack
from parakh.evidence.exhibits import load_exhibits
from parakh.evidence.models import EvidenceExport, EvidenceStatus

MAX_ATTEMPT_COUNT = 3
RETRY_INTERVAL = timedelta(seconds=15)


def start_attempt(session: Session, *, export_id: UUID) -> bool:
    """Count an attempt. The caller commits this first, so that a crashed build counts too."""
    export = session.scalar(_select_pending().where(EvidenceExport.id == export_id))
    if export is None or export.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    export.attempt_count += 1
    export.queued_at = get_current_time()
    return True


def build_export(session: Session, *, export_id: UUID) -> None:
    export = session.scalar(_select_pending().where(EvidenceExport.id == export_id))
    if export is None:
        return
    exhibits = load_exhibits(session, export=export)
    with create_object(session, export.storage_path) as stream:
        write_pack(stream, export=export, exhibits=exhibits)
    export.size_bytes = get_object_size(export.storage_path)
    export.consumer_ids = list({exhibit.consumer.id for exhibit in exhibits if exhibit.consumer})
    export.status = EvidenceStatus.READY


def requeue_stalled_exports(session: Session) -> list[UUID]:
    """Fail the stalled exports that have no attempt left, and return the ids of the others."""
    now = get_current_time()
    export_ids = []
    statement = _select_pending().where(EvidenceExport.queued_at <= now - RETRY_INTERVAL)
    for export in session.scalars(statement):
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            export.status = EvidenceStatus.FAILED
            delete_objects_after_commit(session, export.storage_path)
        else:
            export.queued_at = now
            export_ids.append(export.id)
    return export_ids


def _select_pending() -> Select[EvidenceExport]:
    return (
        select(EvidenceExport)
        .where(EvidenceExport.status == EvidenceStatus.PENDING)
        .with_for_update(skip_locked=True)
    )
