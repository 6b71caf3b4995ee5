"""Invitations, which the invitee accepts after signing in."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session, joinedload

from parakh.auth.links import LANDING_PAGE_PATH
from parakh.auth.models import User
from parakh.brands.service import lock_brand
from parakh.core.clock import get_current_time
from parakh.core.config import build_public_url
from parakh.core.database import get_brand_record
from parakh.core.errors import ConflictError, NotFoundError
from parakh.core.mail import RecipientsRefusedError, send_email
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.core.rate_limits import RateLimit
from parakh.members.models import Invitation, Member, Role
from parakh.members.schemas import InvitationResponse
from parakh.members.service import add_member

logger = logging.getLogger(__name__)

INVITATION_LIFETIME = timedelta(days=7)
INVITATIONS_PER_BRAND = RateLimit("too_many_invitations", RateLimitItemPerDay(50))


def create_invitation(session: Session, *, inviter: Member, email: str, role: Role) -> Invitation:
    """Invite `email`, replacing any earlier invitation of the brand to that address."""
    brand_id = inviter.brand_id
    lock_brand(session, brand_id=brand_id)
    member_id = session.scalar(
        select(Member.id).join(User).where(Member.brand_id == brand_id, User.email == email)
    )
    if member_id:
        message = "email belongs to a member of this brand."
        raise ConflictError("already_member", message, field="email", existing_id=member_id)
    INVITATIONS_PER_BRAND.record_request(brand_id)

    session.execute(
        delete(Invitation).where(Invitation.brand_id == brand_id, Invitation.email == email)
    )
    invitation = Invitation(
        brand_id=brand_id,
        email=email,
        role=role,
        inviter_email=inviter.email,
        expires_at=get_current_time() + INVITATION_LIFETIME,
    )
    session.add(invitation)
    session.flush()
    return invitation


def list_invitations(
    session: Session, *, brand_id: UUID, page: PageRequest
) -> Page[InvitationResponse]:
    return fetch_page(
        session,
        select(Invitation).where(Invitation.brand_id == brand_id, _is_unexpired()),
        page=page,
        order_by=[Invitation.created_at, Invitation.id],
        create_item=InvitationResponse.model_validate,
    )


def list_received_invitations(session: Session, *, email: str) -> Sequence[Invitation]:
    return session.scalars(
        select(Invitation)
        .where(Invitation.email == email, _is_unexpired())
        .options(joinedload(Invitation.brand))
        .order_by(Invitation.created_at.desc())
    ).all()


def accept_invitation(session: Session, *, invitation_id: UUID, user: User) -> Member:
    invitation = session.scalar(
        delete(Invitation)
        .where(Invitation.id == invitation_id, Invitation.email == user.email, _is_unexpired())
        .returning(Invitation)
    )
    if invitation is None:
        raise NotFoundError("Invitation", invitation_id)
    return add_member(session, brand_id=invitation.brand_id, user=user, role=invitation.role)


def revoke_invitation(session: Session, *, brand_id: UUID, invitation_id: UUID) -> None:
    session.delete(
        get_brand_record(
            session, Invitation, brand_id=brand_id, record_id=invitation_id, for_update=True
        )
    )


def list_unsent_invitation_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(
        select(Invitation.id).where(Invitation.is_email_pending, _is_unexpired())
    ).all()


def send_invitation(session: Session, *, invitation_id: UUID) -> None:
    invitation = session.scalar(
        select(Invitation)
        .where(Invitation.id == invitation_id, Invitation.is_email_pending)
        .with_for_update(skip_locked=True)
    )
    if invitation is None:
        return
    invitation.is_email_pending = False
    try:
        send_email(
            recipients=[invitation.email],
            subject=f"Join {invitation.brand_name} on Parakh",
            template_name="members/templates/invitation",
            context={"invitation": invitation, "url": build_public_url(LANDING_PAGE_PATH)},
        )
    except RecipientsRefusedError:
        # Not retried. The invitee still sees the invitation after signing in.
        logger.warning("The SMTP server refused the recipient of invitation %s", invitation.id)


def _is_unexpired() -> ColumnElement[bool]:
    return Invitation.expires_at > get_current_time()
