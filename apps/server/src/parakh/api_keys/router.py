from uuid import UUID

from fastapi import APIRouter

from parakh.api_keys import service
from parakh.api_keys.schemas import ApiKeyInput, ApiKeyResponse, CreatedApiKey
from parakh.core.database import DatabaseSession
from parakh.core.pagination import Page, PageQuery
from parakh.members.dependencies import CurrentAdmin, CurrentMember

router = APIRouter(prefix="/api-keys", tags=["api-keys"])


@router.get("")
def list_api_keys(
    member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[ApiKeyResponse]:
    return service.list_api_keys(session, brand_id=member.brand_id, page=page)


@router.post("", status_code=201)
def create_api_key(
    body: ApiKeyInput, admin: CurrentAdmin, session: DatabaseSession
) -> CreatedApiKey:
    return service.create_api_key(session, brand_id=admin.brand_id, name=body.name)


@router.delete("/{api_key_id}", status_code=204)
def revoke_api_key(api_key_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    service.revoke_api_key(session, brand_id=admin.brand_id, api_key_id=api_key_id)
