import logging
from uuid import UUID

from parakh.auth import links, sessions
from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job, schedule_job
from parakh.core.mail import MailError

logger = logging.getLogger(__name__)


@celery_app.task
def send_sign_in_link(link_id: str) -> None:
    try:
        with begin_session() as session:
            links.send_link(session, link_id=UUID(link_id))
    except MailError as error:
        logger.warning("Sign-in link %s was not sent: %s", link_id, error)


@celery_app.task
def enqueue_unsent_sign_in_links() -> None:
    with begin_session() as session:
        for link_id in links.list_unsent_link_ids(session):
            enqueue_job(session, send_sign_in_link, link_id)


@celery_app.task
def delete_expired_credentials() -> None:
    with begin_session() as session:
        links.delete_expired_links(session)
        sessions.delete_idle_sessions(session)


schedule_job(enqueue_unsent_sign_in_links, interval_seconds=30)
schedule_job(delete_expired_credentials, interval_seconds=3600)
