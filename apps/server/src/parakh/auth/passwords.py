"""Password sign-in and password changes."""

from datetime import timedelta

from limits import RateLimitItemPerMinute
from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.orm import Session

from parakh.auth.models import User, UserSession
from parakh.auth.sessions import end_user_sessions
from parakh.core.clock import get_current_time
from parakh.core.errors import InvalidInputError, UnauthenticatedError
from parakh.core.rate_limits import RateLimit

RECOVERY_WINDOW = timedelta(minutes=15)
FAILURES_PER_EMAIL = RateLimit("too_many_logins", RateLimitItemPerMinute(10, 15))
FAILURES_PER_CLIENT = RateLimit("too_many_client_logins", RateLimitItemPerMinute(100, 15))

# Plain bcrypt refuses more than 72 bytes, which is 24 Devanagari characters.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def authenticate_password(session: Session, *, email: str, password: str, client_ip: str) -> User:
    FAILURES_PER_CLIENT.check_capacity(client_ip)
    user = session.scalar(select(User).where(User.email == email))
    is_valid = _verify_password(email, password, user.password_hash if user else None)
    if user is None or not is_valid:
        FAILURES_PER_CLIENT.record_request(client_ip)
        raise UnauthenticatedError("invalid_credentials", "email or password is incorrect.")
    return user


def is_current_password_required(user_session: UserSession) -> bool:
    is_recovery = (
        user_session.is_opened_by_link
        and get_current_time() - user_session.created_at <= RECOVERY_WINDOW
    )
    return user_session.user.has_password and not is_recovery


def set_password(
    session: Session, *, user_session: UserSession, new_password: str, current_password: str | None
) -> None:
    """Set the password and end the user's other sessions."""
    user = user_session.user
    if is_current_password_required(user_session):
        if not current_password:
            raise InvalidInputError(
                "current_password_required", "currentPassword is required.", field="currentPassword"
            )
        if not _verify_password(user.email, current_password, user.password_hash):
            raise InvalidInputError(
                "current_password_incorrect",
                "currentPassword is incorrect.",
                field="currentPassword",
            )
    user.password_hash = password_context.hash(new_password)
    FAILURES_PER_EMAIL.clear_count(user.email)
    end_user_sessions(session, user_id=user.id, except_id=user_session.id)


def _verify_password(email: str, password: str, password_hash: str | None) -> bool:
    # Counted before the slow comparison, so that concurrent attempts cannot exceed the limit.
    FAILURES_PER_EMAIL.record_request(email)
    # With no hash, passlib runs a dummy comparison, so timing doesn't reveal which users exist.
    is_valid = password_context.verify(password, password_hash)
    if is_valid:
        FAILURES_PER_EMAIL.clear_count(email)
    return is_valid
