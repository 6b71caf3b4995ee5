"""One-time sign-in links, which also serve as sign-up and password recovery."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from parakh.auth.models import SignInLink, User
from parakh.core.clock import get_current_time
from parakh.core.config import build_public_url
from parakh.core.credentials import hash_secret
from parakh.core.errors import UnauthenticatedError
from parakh.core.mail import send_email
from parakh.core.rate_limits import RateLimit

LINK_LIFETIME_MINUTES = 15
LANDING_PAGE_PATH = "/auth/magic/open"
LINKS_PER_EMAIL = RateLimit("too_many_links", RateLimitItemPerMinute(5, 15))
LINKS_PER_CLIENT = RateLimit("too_many_client_links", RateLimitItemPerMinute(100, 15))


def create_link(session: Session, *, email: str, client_ip: str) -> SignInLink:
    LINKS_PER_CLIENT.record_request(client_ip)
    LINKS_PER_EMAIL.record_request(email)
    expires_at = get_current_time() + timedelta(minutes=LINK_LIFETIME_MINUTES)
    link = SignInLink(email=email, expires_at=expires_at)
    session.add(link)
    session.flush()
    return link


def claim_link(session: Session, *, link_id: UUID, token: str) -> str | None:
    """Give an unsent link its `token`. Return its address, or None if it already has a token."""
    return session.scalar(
        update(SignInLink)
        .where(SignInLink.id == link_id, SignInLink.token_hash.is_(None))
        .values(token_hash=hash_secret(token))
        .returning(SignInLink.email)
    )


def release_link(session: Session, *, link_id: UUID) -> None:
    """Make a claimed link unsent again."""
    session.execute(update(SignInLink).where(SignInLink.id == link_id).values(token_hash=None))


def send_link(*, email: str, token: str) -> None:
    send_email(
        recipients=[email],
        subject="Your Parakh sign-in link",
        template_name="auth/templates/sign_in_link",
        context={
            "url": build_public_url(f"{LANDING_PAGE_PATH}#token={token}"),
            "lifetime_minutes": LINK_LIFETIME_MINUTES,
        },
    )


def redeem_link(session: Session, *, token: str) -> User:
    """Spend the token and return its user, who is created on first use."""
    email = session.scalar(
        delete(SignInLink)
        .where(
            SignInLink.token_hash == hash_secret(token), SignInLink.expires_at > get_current_time()
        )
        .returning(SignInLink.email)
    )
    if email is None:
        raise UnauthenticatedError("invalid_link", "token is unknown, already used or expired.")
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()


def list_unsent_link_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(
        select(SignInLink.id).where(
            SignInLink.token_hash.is_(None), SignInLink.expires_at > get_current_time()
        )
    ).all()


def delete_expired_links(session: Session) -> None:
    session.execute(delete(SignInLink).where(SignInLink.expires_at <= get_current_time()))
