import logging
from uuid import UUID

from parakh.core.database import begin_session
from parakh.core.jobs import celery_app, enqueue_job_for_each, schedule_job
from parakh.core.mail import MailError
from parakh.members import invitations

logger = logging.getLogger(__name__)


@celery_app.task
def send_invitation(invitation_id: str) -> None:
    try:
        with begin_session() as session:
            invitations.send_invitation(session, invitation_id=UUID(invitation_id))
    except MailError as error:
        logger.warning("Invitation %s was not sent: %s", invitation_id, error)


@celery_app.task
def enqueue_unsent_invitations() -> None:
    enqueue_job_for_each(send_invitation, invitations.list_unsent_invitation_ids)


schedule_job(enqueue_unsent_invitations, interval_seconds=60)
