from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from parakh.auth.models import User
from parakh.auth.sessions import authenticate_token, end_user_sessions
from parakh.brands.service import lock_brand
from parakh.core.database import get_brand_record
from parakh.core.errors import ConflictError, ForbiddenError
from parakh.core.events import EventType, publish_event
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.members.models import Member, Role
from parakh.members.schemas import MemberResponse


def find_member(session: Session, *, user_id: UUID) -> Member | None:
    return session.scalar(select(Member).where(Member.auth_user_id == user_id))


def authenticate_member(session: Session, *, token: str) -> Member:
    member = find_member(session, user_id=authenticate_token(session, token=token).user_id)
    if member is None:
        raise ForbiddenError("brand_required", "The user is not a member of a brand.")
    return member


def list_members(session: Session, *, brand_id: UUID, page: PageRequest) -> Page[MemberResponse]:
    return fetch_page(
        session,
        select(Member).where(Member.brand_id == brand_id).options(joinedload(Member.user)),
        page=page,
        order_by=[Member.created_at, Member.id],
        create_item=MemberResponse.model_validate,
    )


def add_member(session: Session, *, brand_id: UUID, user: User, role: Role) -> Member:
    member = session.scalar(
        insert(Member)
        .values(brand_id=brand_id, auth_user_id=user.id, role=role)
        .on_conflict_do_nothing()
        .returning(Member)
    )
    if member is None:
        raise ConflictError("already_in_brand", "The user is already a member of a brand.")
    publish_member_event(session, member)
    return member


def change_role(session: Session, *, brand_id: UUID, member_id: UUID, role: Role) -> Member:
    lock_brand(session, brand_id=brand_id)
    member = get_brand_record(session, Member, brand_id=brand_id, record_id=member_id)
    if role != Role.ADMIN:
        require_other_admin(session, member=member)
    member.role = role
    publish_member_event(session, member)
    return member


def remove_member(session: Session, *, brand_id: UUID, member_id: UUID) -> None:
    """Remove the member and end their sessions, which erases the brand's data from their app."""
    lock_brand(session, brand_id=brand_id)
    member = get_brand_record(session, Member, brand_id=brand_id, record_id=member_id)
    require_other_admin(session, member=member)
    end_user_sessions(session, user_id=member.auth_user_id)
    session.delete(member)
    publish_member_event(session, member)


def has_other_member(session: Session, *, member: Member, role: Role | None = None) -> bool:
    other_member = exists().where(Member.brand_id == member.brand_id, Member.id != member.id)
    if role:
        other_member = other_member.where(Member.role == role)
    return session.scalars(select(other_member)).one()


def require_other_admin(session: Session, *, member: Member) -> None:
    """Raise unless the brand has an admin besides `member`. The caller holds the brand's lock."""
    if not has_other_member(session, member=member, role=Role.ADMIN):
        raise ConflictError("last_admin", f"Member {member.id} is the brand's last admin.")


def reauthorize_sockets(session: Session, *, user_id: UUID) -> None:
    """Make the user's open sockets check their session again."""
    if member := find_member(session, user_id=user_id):
        publish_member_event(session, member)


def publish_member_event(session: Session, member: Member) -> None:
    publish_event(session, EventType.MEMBER_UPDATED, brand_id=member.brand_id, record_id=member.id)
