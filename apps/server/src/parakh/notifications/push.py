"""Delivery by push, to each phone on which the member is signed in."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from parakh.auth.models import PushPlatform, UserSession
from parakh.auth.sessions import IDLE_TIMEOUT
from parakh.core.clock import get_current_time
from parakh.core.config import get_settings
from parakh.members.models import Member
from parakh.notifications.backlog import Backlog, clear_backlog, find_backlog
from parakh.notifications.gateway import PushMessage, PushResult, send_push_messages
from parakh.notifications.models import Delivery, NotificationKind

_TARGET_KEYS = {NotificationKind.ALERT: "reportId", NotificationKind.HOTSPOT: "hotspotId"}


def push_backlog(session: Session, *, member: Member) -> None:
    """Push the member's backlog, and delete each delivery that reached at least one phone."""
    gateway_url = get_settings().push_gateway_url
    backlog = find_backlog(session, member_id=member.id)
    if gateway_url is None or backlog is None:
        return

    # A backlog too long to list, as after an outage, becomes one summary, represented by None.
    subjects: Sequence[Delivery | None] = [None] if backlog.unlisted_count else backlog.newest[::-1]
    for platform in PushPlatform:
        tokens = _list_tokens(session, user_id=member.auth_user_id, platform=platform)
        pairs = [(subject, token) for subject in subjects for token in tokens]
        messages = [_build_message(token, subject, backlog) for subject, token in pairs]
        results = send_push_messages(str(gateway_url), platform=platform, messages=messages)
        for (subject, token), result in zip(pairs, results, strict=True):
            if result is PushResult.UNREGISTERED:
                _drop_token(session, token=token)
            elif result is PushResult.ACCEPTED and subject:
                session.execute(delete(Delivery).where(Delivery.id == subject.id))
            elif result is PushResult.ACCEPTED:
                clear_backlog(session, member_id=member.id)


def _build_message(token: str, delivery: Delivery | None, backlog: Backlog) -> PushMessage:
    if delivery is None:
        return PushMessage(token, backlog.summary, f"Latest: {backlog.newest[0].body}", data={})
    data = {_TARGET_KEYS[delivery.kind]: delivery.target_id}
    return PushMessage(token, delivery.title, delivery.body, data)


def _list_tokens(session: Session, *, user_id: UUID, platform: PushPlatform) -> list[str]:
    tokens = session.scalars(
        select(UserSession.push_token).where(
            UserSession.user_id == user_id,
            UserSession.push_platform == platform,
            UserSession.last_used_at >= get_current_time() - IDLE_TIMEOUT,
        )
    )
    return [token for token in tokens if token]


def _drop_token(session: Session, *, token: str) -> None:
    session.execute(
        update(UserSession)
        .where(UserSession.push_token == token)
        .values(push_token=None, push_platform=None)
    )
