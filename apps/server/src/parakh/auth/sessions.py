"""Sessions, and the tokens that name them."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from parakh.auth.models import PushPlatform, User, UserSession
from parakh.core.clock import get_current_time
from parakh.core.config import get_settings
from parakh.core.errors import UnauthenticatedError

IDLE_TIMEOUT = timedelta(days=90)

_ALGORITHM = "HS256"
# The session row decides expiry. The token's own `exp` is only an upper bound.
_TOKEN_LIFETIME = timedelta(days=5 * 365)
# Recording every use would turn each read into a write.
_LAST_USE_RESOLUTION = timedelta(hours=1)


def open_session(session: Session, *, user: User, is_opened_by_link: bool = False) -> str:
    """Create a session for `user` and return its token."""
    user_session = UserSession(user=user, is_opened_by_link=is_opened_by_link)
    session.add(user_session)
    session.flush()
    claims = {"sub": str(user_session.id), "exp": get_current_time() + _TOKEN_LIFETIME}
    return jwt.encode(claims, _load_signing_key(), _ALGORITHM)


def authenticate_token(session: Session, *, token: str) -> UserSession:
    try:
        claims = jwt.decode(
            token, _load_signing_key(), [_ALGORITHM], options={"require": ["exp", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("unauthenticated", "The bearer token is invalid.") from error

    now = get_current_time()
    user_session = session.get(UserSession, UUID(claims["sub"]))
    if user_session is None or now - user_session.last_used_at > IDLE_TIMEOUT:
        raise UnauthenticatedError("unauthenticated", "The session has ended.")
    if now - user_session.last_used_at > _LAST_USE_RESOLUTION:
        session.execute(
            update(UserSession).where(UserSession.id == user_session.id).values(last_used_at=now)
        )
    return user_session


def end_session(session: Session, *, user_session: UserSession) -> None:
    session.execute(delete(UserSession).where(UserSession.id == user_session.id))


def end_user_sessions(session: Session, *, user_id: UUID, except_id: UUID | None = None) -> None:
    session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != except_id)
    )


def delete_idle_sessions(session: Session) -> None:
    session.execute(
        delete(UserSession).where(UserSession.last_used_at < get_current_time() - IDLE_TIMEOUT)
    )


def set_push_token(
    session: Session,
    *,
    user_session: UserSession,
    push_token: str | None,
    push_platform: PushPlatform | None,
) -> None:
    if push_token is not None:
        # A phone that signed out offline leaves its token on the previous user's session.
        session.execute(
            update(UserSession)
            .where(UserSession.push_token == push_token, UserSession.id != user_session.id)
            .values(push_token=None, push_platform=None)
        )
    # A statement, because flushing the object would raise if a sign-out had just deleted its row.
    session.execute(
        update(UserSession)
        .where(UserSession.id == user_session.id)
        .values(push_token=push_token, push_platform=push_platform if push_token else None)
    )


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), _ALGORITHM)
