"""Writes the records exports that are too large to write within a request."""

from uuid import UUID

from parakh.core.exports import attempt_export, enqueue_idle_exports
from parakh.core.jobs import celery_app, schedule_job
from parakh.reports.exports.service import write_snapshot
from parakh.reports.models import ReportExport


@celery_app.task
def build_report_export(export_id: str) -> None:
    attempt_export(ReportExport, UUID(export_id), write_export=write_snapshot)


@celery_app.task
def enqueue_pending_report_exports() -> None:
    enqueue_idle_exports(ReportExport, build_report_export)


schedule_job(enqueue_pending_report_exports, interval_seconds=30)
