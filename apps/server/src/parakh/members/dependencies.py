"""Roles, as dependencies. A handler takes its brand from these, never from the request."""

from typing import Annotated

from fastapi import Depends

from parakh.auth.dependencies import BearerToken
from parakh.core.database import DatabaseSession
from parakh.core.errors import ForbiddenError
from parakh.members.models import Member, Role
from parakh.members.service import authenticate_member


def _get_current_member(token: BearerToken, session: DatabaseSession) -> Member:
    return authenticate_member(session, token=token)


CurrentMember = Annotated[Member, Depends(_get_current_member)]


def require_admin(member: Member) -> None:
    if member.role != Role.ADMIN:
        raise ForbiddenError("admin_required", f"The role {member.role} cannot make this change.")


async def _get_current_admin(member: CurrentMember) -> Member:
    require_admin(member)
    return member


CurrentAdmin = Annotated[Member, Depends(_get_current_admin)]
