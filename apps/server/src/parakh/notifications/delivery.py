"""Empties the outbox: by push where it reaches the member, else by email."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, func, insert, select, union
from sqlalchemy.orm import Session

from parakh.core.locks import acquire_lock
from parakh.members.models import Member
from parakh.notifications.backlog import clear_backlog
from parakh.notifications.emails import email_backlog
from parakh.notifications.models import Delivery, Notification
from parakh.notifications.push import push_backlog

_CONTENT_COLUMNS = ["kind", "target_id", "title", "body", "created_at"]


def fan_out_notifications(session: Session, *, brand_id: UUID) -> bool:
    """Replace the brand's notifications with one delivery a member. Return whether any existed."""
    _lock_outbox(session, brand_id=brand_id)
    is_for_brand = Notification.brand_id == brand_id
    if not session.scalar(select(exists().where(is_for_brand))):
        return False
    # One statement, so that a notification committed meanwhile is neither deleted nor copied.
    removed = delete(Notification).where(is_for_brand).returning(Notification).cte()
    rows = (
        select(func.gen_random_uuid(), Member.id, *(removed.c[name] for name in _CONTENT_COLUMNS))
        .join(removed, removed.c.brand_id == Member.brand_id)
        .where(Member.notifications_enabled)
        .with_for_update(read=True, key_share=True, of=Member)
    )
    session.execute(insert(Delivery).from_select(["id", "member_id", *_CONTENT_COLUMNS], rows))
    return True


def deliver_backlog(session: Session, *, brand_id: UUID, member_id: UUID) -> None:
    _lock_outbox(session, brand_id=brand_id)
    member = session.get(Member, member_id)
    if member is None or not member.notifications_enabled:
        clear_backlog(session, member_id=member_id)
        return
    push_backlog(session, member=member)
    email_backlog(session, member=member)


def list_pending_member_ids(session: Session, *, brand_id: UUID) -> Sequence[UUID]:
    return session.scalars(
        select(Member.id).where(
            Member.brand_id == brand_id, exists().where(Delivery.member_id == Member.id)
        )
    ).all()


def list_pending_brand_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(
        union(select(Notification.brand_id), select(Member.brand_id).join(Delivery))
    ).all()


def _lock_outbox(session: Session, *, brand_id: UUID) -> None:
    # Held across network calls, so it is advisory: a row lock would block the brand's requests.
    acquire_lock(session, f"notifications:{brand_id}")
