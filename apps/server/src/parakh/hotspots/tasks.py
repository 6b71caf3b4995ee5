from uuid import UUID

from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job_for_each, schedule_job
from parakh.hotspots import notices


@celery_app.task
def notify_rising_hotspots(brand_id: str) -> None:
    with begin_session() as session:
        notices.notify_rising_hotspots(session, brand_id=UUID(brand_id))


@celery_app.task
def enqueue_hotspot_scans() -> None:
    enqueue_job_for_each(notify_rising_hotspots, notices.list_active_brand_ids)


schedule_job(enqueue_hotspot_scans, interval_seconds=60)
