from uuid import UUID

from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job, schedule_job
from parakh.evidence import builds, service


@celery_app.task(time_limit=600)
def build_evidence_export(export_id: str) -> None:
    with begin_session() as session:
        is_started = builds.start_attempt(session, export_id=UUID(export_id))
    if is_started:
        with begin_session() as session:
            builds.build_export(session, export_id=UUID(export_id))


@celery_app.task
def enqueue_stalled_evidence_exports() -> None:
    with begin_session() as session:
        for export_id in builds.requeue_stalled_exports(session):
            enqueue_job(session, build_evidence_export, export_id)


@celery_app.task
def delete_obsolete_evidence_exports() -> None:
    with begin_session() as session:
        service.delete_obsolete_exports(session)


schedule_job(enqueue_stalled_evidence_exports, interval_seconds=10)
schedule_job(delete_obsolete_evidence_exports, interval_seconds=60)
