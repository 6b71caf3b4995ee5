"""Writes the records exports that are too large to write within a request."""

from uuid import UUID

from sqlalchemy import Select, select

from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job, schedule_job
from parakh.reports.exports.service import write_snapshot
from parakh.reports.models import ExportStatus, ReportExport

MAX_ATTEMPT_COUNT = 3


@celery_app.task
def build_report_export(export_id: str) -> None:
    statement = _select_idle_exports().where(ReportExport.id == UUID(export_id))
    # The attempt is committed first, so that it counts even if this process is killed.
    with begin_session() as session:
        export = session.scalar(statement)
        if export is None:
            return
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            export.status = ExportStatus.FAILED
            return
        export.attempt_count += 1
    with begin_session() as session:
        if export := session.scalar(statement):
            write_snapshot(session, export)


@celery_app.task
def enqueue_pending_report_exports() -> None:
    with begin_session() as session:
        for export in session.scalars(_select_idle_exports()):
            enqueue_job(session, build_report_export, export.id)


def _select_idle_exports() -> Select[ReportExport]:
    """Lock the pending exports, except those that a worker is writing."""
    return (
        select(ReportExport)
        .where(ReportExport.status == ExportStatus.PENDING)
        .with_for_update(skip_locked=True)
    )


schedule_job(enqueue_pending_report_exports, interval_seconds=30)
