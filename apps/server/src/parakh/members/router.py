from uuid import UUID

from fastapi import APIRouter

from parakh.auth.dependencies import CurrentUserSession
from parakh.auth.sessions import set_push_token
from parakh.core.database import DatabaseSession
from parakh.core.jobs import enqueue_job
from parakh.core.pagination import Page, PageQuery
from parakh.members import invitations, service
from parakh.members.dependencies import CurrentAdmin, CurrentMember
from parakh.members.schemas import (
    InvitationInput,
    InvitationResponse,
    MemberResponse,
    OwnMemberInput,
    RoleInput,
    describe_own_member,
)
from parakh.members.tasks import send_invitation

router = APIRouter(tags=["members"])


@router.get("/members")
def list_members(
    member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[MemberResponse]:
    return service.list_members(session, brand_id=member.brand_id, page=page)


@router.patch("/members/me")
def update_own_member(
    body: OwnMemberInput,
    member: CurrentMember,
    user_session: CurrentUserSession,
    session: DatabaseSession,
) -> MemberResponse:
    if "push_token" in body.model_fields_set:
        set_push_token(
            session,
            user_session=user_session,
            push_token=body.push_token,
            push_platform=body.push_platform,
        )
    if body.notifications_enabled is not None:
        member.notifications_enabled = body.notifications_enabled
    return describe_own_member(member, user_session)


@router.patch("/members/{member_id}")
def change_member_role(
    member_id: UUID, body: RoleInput, admin: CurrentAdmin, session: DatabaseSession
) -> MemberResponse:
    member = service.change_role(
        session, brand_id=admin.brand_id, member_id=member_id, role=body.role
    )
    return MemberResponse.model_validate(member)


@router.delete("/members/{member_id}", status_code=204)
def remove_member(member_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    service.remove_member(session, brand_id=admin.brand_id, member_id=member_id)


@router.get("/invitations")
def list_invitations(
    member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[InvitationResponse]:
    """List the brand's pending invitations."""
    return invitations.list_invitations(session, brand_id=member.brand_id, page=page)


@router.post("/invitations", status_code=201)
def create_invitation(
    body: InvitationInput, admin: CurrentAdmin, session: DatabaseSession
) -> InvitationResponse:
    invitation = invitations.create_invitation(
        session, inviter=admin, email=body.email, role=body.role
    )
    enqueue_job(session, send_invitation, invitation.id)
    return InvitationResponse.model_validate(invitation)


@router.post("/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID, user_session: CurrentUserSession, session: DatabaseSession
) -> MemberResponse:
    member = invitations.accept_invitation(
        session, invitation_id=invitation_id, user=user_session.user
    )
    return describe_own_member(member, user_session)


@router.delete("/invitations/{invitation_id}", status_code=204)
def revoke_invitation(invitation_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    invitations.revoke_invitation(session, brand_id=admin.brand_id, invitation_id=invitation_id)
