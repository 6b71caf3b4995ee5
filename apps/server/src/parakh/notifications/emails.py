"""Delivery by email, for what push could not deliver."""

import logging
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from parakh.auth.links import LANDING_PAGE_PATH
from parakh.core.clock import get_current_time
from parakh.core.config import build_public_url
from parakh.core.mail import MailError, RecipientsRefusedError, send_email
from parakh.members.models import Member
from parakh.notifications.backlog import Backlog, clear_backlog, find_backlog
from parakh.notifications.models import Delivery, EmailThrottle

logger = logging.getLogger(__name__)

EMAIL_INTERVAL = timedelta(minutes=15)
# A refusal can be temporary, as with greylisting or a full mailbox.
REFUSAL_RETRY_PERIOD = timedelta(days=3)


def email_backlog(session: Session, *, member: Member) -> None:
    """Send the member's backlog as one email, unless the last was within `EMAIL_INTERVAL`."""
    now = get_current_time()
    throttle = session.get(EmailThrottle, member.id)
    if throttle and now < throttle.next_email_at:
        return
    backlog = find_backlog(session, member_id=member.id)
    if backlog is None:
        return

    try:
        _send_backlog_email(member, backlog)
    except RecipientsRefusedError:
        logger.warning("The SMTP server refused the address of member %s", member.id)
        session.execute(
            delete(Delivery).where(
                Delivery.member_id == member.id, Delivery.created_at < now - REFUSAL_RETRY_PERIOD
            )
        )
    except MailError as error:
        logger.warning("Member %s was not emailed: %s", member.id, error)
        return
    else:
        clear_backlog(session, member_id=member.id)
    session.merge(EmailThrottle(member_id=member.id, next_email_at=now + EMAIL_INTERVAL))


def _send_backlog_email(member: Member, backlog: Backlog) -> None:
    heading = backlog.newest[0].title if len(backlog.newest) == 1 else backlog.summary
    send_email(
        recipients=[member.email],
        subject=f"{heading} · {member.brand.name}",
        template_name="notifications/templates/backlog",
        context={
            "heading": heading,
            "backlog": backlog,
            "brand_name": member.brand.name,
            "interval_minutes": EMAIL_INTERVAL // timedelta(minutes=1),
            "url": build_public_url(LANDING_PAGE_PATH),
        },
    )
