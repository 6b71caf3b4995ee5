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
from parakh.notifications.models import Delivery, EmailThrottle, NotificationKind

logger = logging.getLogger(__name__)

EMAIL_INTERVAL = timedelta(minutes=15)
# A refusal can be temporary, as with greylisting or a full mailbox.
REFUSAL_RETRY_PERIOD = timedelta(days=3)

_SCREEN_PATHS = {NotificationKind.ALERT: "alerts", NotificationKind.HOTSPOT: "hotspots"}
_BUTTON_LABELS = {
    NotificationKind.ALERT: "Open the report",
    NotificationKind.HOTSPOT: "Open the hotspot",
}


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
    if len(backlog.newest) == 1:
        [delivery] = backlog.newest
        heading, button_label = delivery.title, _BUTTON_LABELS[delivery.kind]
        screen_path = f"{_SCREEN_PATHS[delivery.kind]}/{delivery.target_id}"
    else:
        heading, button_label = backlog.summary, "Open Alerts"
        screen_path = _SCREEN_PATHS[NotificationKind.ALERT]
    send_email(
        recipients=[member.email],
        subject=f"{heading} · {member.brand.name}",
        template_name="notifications/templates/backlog",
        context={
            "heading": heading,
            "backlog": backlog,
            "brand_name": member.brand.name,
            "interval_minutes": EMAIL_INTERVAL // timedelta(minutes=1),
            "button_label": button_label,
            "url": build_public_url(f"{LANDING_PAGE_PATH}#screen={screen_path}"),
        },
    )
