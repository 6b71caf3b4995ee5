"""Account deletion."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from parakh.auth.models import User
from parakh.brands.service import delete_brand, lock_brand
from parakh.core.errors import InvalidInputError
from parakh.members import service
from parakh.members.models import Member


def delete_account(session: Session, *, user: User, confirmed_brand_name: str | None) -> None:
    if member := service.find_member(session, user_id=user.id):
        _leave_brand(session, member, confirmed_brand_name)
    session.execute(delete(User).where(User.id == user.id))


def _leave_brand(session: Session, member: Member, confirmed_brand_name: str | None) -> None:
    lock_brand(session, brand_id=member.brand_id)
    if service.has_other_member(session, member=member):
        service.require_other_admin(session, member=member)
    elif confirmed_brand_name == member.brand.name:
        delete_brand(session, brand_id=member.brand_id)
    else:
        message = "brandName must equal the name of the brand, which is deleted with the account."
        raise InvalidInputError("brand_name_mismatch", message, field="brandName")
    service.publish_member_event(session, member)
