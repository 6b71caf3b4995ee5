from uuid import UUID

from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job_for_each, schedule_job
from parakh.notifications import delivery


@celery_app.task
def deliver_new_notifications(brand_id: str) -> None:
    """In a burst the first job takes every notification, and the others find nothing to do."""
    if _fan_out_notifications(UUID(brand_id)):
        _deliver_backlogs(UUID(brand_id))


@celery_app.task
def deliver_pending_notifications(brand_id: str) -> None:
    _fan_out_notifications(UUID(brand_id))
    _deliver_backlogs(UUID(brand_id))


@celery_app.task
def enqueue_pending_notifications() -> None:
    """Covers lost jobs, outages of the gateway or SMTP, and summaries that have become due."""
    enqueue_job_for_each(deliver_pending_notifications, delivery.list_pending_brand_ids)


def _fan_out_notifications(brand_id: UUID) -> bool:
    with begin_session() as session:
        return delivery.fan_out_notifications(session, brand_id=brand_id)


def _deliver_backlogs(brand_id: UUID) -> None:
    with begin_session() as session:
        member_ids = delivery.list_pending_member_ids(session, brand_id=brand_id)
    # One transaction a member, so that a crash repeats at most one member's messages.
    for member_id in member_ids:
        with begin_session() as session:
            delivery.deliver_backlog(session, brand_id=brand_id, member_id=member_id)


schedule_job(enqueue_pending_notifications, interval_seconds=30)
