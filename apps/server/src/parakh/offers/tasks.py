from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, schedule_job
from parakh.offers import images


@celery_app.task
def delete_unused_offer_images() -> None:
    with begin_session() as session:
        images.delete_unused_images(session)


schedule_job(delete_unused_offer_images, interval_seconds=3600)
