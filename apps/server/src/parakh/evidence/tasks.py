from uuid import UUID

from parakh.core.database import begin_session
from parakh.core.exports import attempt_export, enqueue_idle_exports
from parakh.core.jobs import celery_app, schedule_job
from parakh.evidence import service
from parakh.evidence.archive import write_pack
from parakh.evidence.models import EvidenceExport


@celery_app.task(time_limit=600)
def build_evidence_export(export_id: str) -> None:
    attempt_export(EvidenceExport, UUID(export_id), write_export=write_pack)


@celery_app.task
def enqueue_pending_evidence_exports() -> None:
    enqueue_idle_exports(EvidenceExport, build_evidence_export)


@celery_app.task
def delete_obsolete_evidence_exports() -> None:
    with begin_session() as session:
        service.delete_obsolete_exports(session)


schedule_job(enqueue_pending_evidence_exports, interval_seconds=10)
schedule_job(delete_obsolete_evidence_exports, interval_seconds=60)
