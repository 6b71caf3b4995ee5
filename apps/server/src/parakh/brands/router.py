from fastapi import APIRouter

from parakh.auth.dependencies import CurrentUserSession
from parakh.brands import service
from parakh.brands.schemas import BrandInput, BrandResponse
from parakh.core.database import DatabaseSession
from parakh.core.events import EventType, publish_event
from parakh.members import service as members
from parakh.members.dependencies import CurrentAdmin
from parakh.members.models import Role

router = APIRouter(prefix="/brands", tags=["brands"])


@router.post("", status_code=201)
def create_brand(
    body: BrandInput, user_session: CurrentUserSession, session: DatabaseSession
) -> BrandResponse:
    """Create a brand with the caller as its first admin."""
    brand = service.create_brand(session, name=body.name, category=body.category)
    members.add_member(session, brand_id=brand.id, user=user_session.user, role=Role.ADMIN)
    return BrandResponse.model_validate(brand)


@router.put("/current")
def update_brand(body: BrandInput, admin: CurrentAdmin, session: DatabaseSession) -> BrandResponse:
    admin.brand.name = body.name
    admin.brand.category = body.category
    publish_event(session, EventType.MEMBER_UPDATED, brand_id=admin.brand_id, record_id=admin.id)
    return BrandResponse.model_validate(admin.brand)
