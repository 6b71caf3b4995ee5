from textwrap import shorten
from uuid import UUID

from sqlalchemy.orm import Session

from parakh.core.jobs import enqueue_job
from parakh.notifications.models import Notification, NotificationKind
from parakh.notifications.tasks import deliver_new_notifications

# APNs and FCM refuse a payload above 4 KB, and a character can take 4 bytes.
MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 300


def queue_notification(
    session: Session,
    *,
    brand_id: UUID,
    kind: NotificationKind,
    target_id: UUID | str,
    title: str,
    body: str,
) -> None:
    """Notify the brand's members if, and only if, the caller's transaction commits."""
    session.add(
        Notification(
            brand_id=brand_id,
            kind=kind,
            target_id=str(target_id),
            title=shorten(title, MAX_TITLE_LENGTH, placeholder="…"),
            body=shorten(body, MAX_BODY_LENGTH, placeholder="…"),
        )
    )
    enqueue_job(session, deliver_new_notifications, brand_id)
