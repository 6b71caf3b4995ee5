from datetime import datetime
from uuid import UUID

from pydantic import Field

from parakh.auth.models import PushPlatform, UserSession
from parakh.auth.schemas import UserResponse
from parakh.brands.schemas import BrandResponse
from parakh.core.schemas import EmailAddress, RequestSchema, Schema
from parakh.members.models import Member, Role


class RoleInput(RequestSchema):
    role: Role


class OwnMemberInput(RequestSchema):
    push_token: str | None = Field(
        None,
        pattern=r"^[!-~]{1,1024}$",
        description="This session's APNs or FCM token. Null removes it.",
    )
    push_platform: PushPlatform = PushPlatform.ANDROID
    notifications_enabled: bool | None = None


class InvitationInput(RequestSchema):
    email: EmailAddress
    role: Role


class MemberResponse(Schema):
    id: UUID
    brand_id: UUID
    auth_user_id: UUID
    email: str
    role: Role
    notifications_enabled: bool
    push_token: str | None = Field(None, description="Only the caller's own, for this session.")
    created_at: datetime


class InvitationResponse(Schema):
    id: UUID
    email: str
    role: Role
    inviter_email: str
    created_at: datetime
    expires_at: datetime


class ReceivedInvitation(InvitationResponse):
    brand_name: str


class SessionResponse(Schema):
    user: UserResponse
    member: MemberResponse | None
    brand: BrandResponse | None
    invitations: list[ReceivedInvitation]
    is_current_password_required: bool = Field(
        description="Whether PUT /auth/password needs currentPassword now."
    )


def describe_own_member(member: Member, user_session: UserSession) -> MemberResponse:
    response = MemberResponse.model_validate(member)
    response.push_token = user_session.push_token
    return response
