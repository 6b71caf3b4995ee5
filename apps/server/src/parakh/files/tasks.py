import logging
from uuid import UUID

from parakh.core.database import begin_session
from parakh.core.errors import NotFoundError
from parakh.core.jobs import celery_app, enqueue_job_for_each, schedule_job
from parakh.files import imports

logger = logging.getLogger(__name__)


@celery_app.task(time_limit=300)
def import_file(file_id: str) -> None:
    try:
        with begin_session() as session:
            if not imports.acquire_import_lock(session, file_id=UUID(file_id)):
                return
            with begin_session() as attempt_session:
                file = imports.start_attempt(attempt_session, file_id=UUID(file_id))
            if file:
                imports.import_file(session, file=file)
    except (NotFoundError, FileNotFoundError) as error:
        logger.warning("File %s was deleted during its import: %s", file_id, error)


@celery_app.task
def enqueue_unfinished_files() -> None:
    enqueue_job_for_each(import_file, imports.requeue_unfinished_files)


schedule_job(enqueue_unfinished_files, interval_seconds=10)
