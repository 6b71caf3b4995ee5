import logging
from uuid import UUID

from parakh.auth import links, sessions
from parakh.core.credentials import generate_secret
from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job_for_each, schedule_job
from parakh.core.mail import MailError, RecipientsRefusedError

logger = logging.getLogger(__name__)


@celery_app.task
def send_sign_in_link(link_id: str) -> None:
    # Generated here, so that the token is never in the job queue, and committed before it is sent.
    token = generate_secret()
    with begin_session() as session:
        email = links.claim_link(session, link_id=UUID(link_id), token=token)
    if email is None:
        return
    try:
        links.send_link(email=email, token=token)
    except RecipientsRefusedError:
        logger.warning("The SMTP server refused the recipient of sign-in link %s", link_id)
    except MailError as error:
        logger.warning("Sign-in link %s was not sent: %s", link_id, error)
        with begin_session() as session:
            links.release_link(session, link_id=UUID(link_id))


@celery_app.task
def enqueue_unsent_sign_in_links() -> None:
    enqueue_job_for_each(send_sign_in_link, links.list_unsent_link_ids)


@celery_app.task
def delete_expired_credentials() -> None:
    with begin_session() as session:
        links.delete_expired_links(session)
        sessions.delete_idle_sessions(session)


schedule_job(enqueue_unsent_sign_in_links, interval_seconds=30)
schedule_job(delete_expired_credentials, interval_seconds=3600)
