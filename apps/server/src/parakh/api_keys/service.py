from datetime import timedelta
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from parakh.api_keys.models import ApiKey
from parakh.api_keys.schemas import ApiKeyResponse, CreatedApiKey
from parakh.core.clock import get_current_time
from parakh.core.credentials import generate_secret, hash_secret
from parakh.core.database import get_brand_record
from parakh.core.errors import UnauthenticatedError
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.core.rate_limits import RateLimit

REQUESTS_PER_KEY = RateLimit("too_many_requests", RateLimitItemPerMinute(6000))

# Recording every use would make the key's row a lock that all requests wait for.
_LAST_USE_RESOLUTION = timedelta(minutes=1)


def create_api_key(session: Session, *, brand_id: UUID, name: str) -> CreatedApiKey:
    key = f"parakh_{generate_secret()}"
    api_key = ApiKey(brand_id=brand_id, name=name, key_hash=hash_secret(key), key_suffix=key[-4:])
    session.add(api_key)
    session.flush()
    return CreatedApiKey(id=api_key.id, key=key)


def list_api_keys(session: Session, *, brand_id: UUID, page: PageRequest) -> Page[ApiKeyResponse]:
    return fetch_page(
        session,
        select(ApiKey).where(ApiKey.brand_id == brand_id),
        page=page,
        order_by=[ApiKey.created_at, ApiKey.id],
        descending=True,
        create_item=ApiKeyResponse.model_validate,
    )


def revoke_api_key(session: Session, *, brand_id: UUID, api_key_id: UUID) -> None:
    session.delete(
        get_brand_record(session, ApiKey, brand_id=brand_id, record_id=api_key_id, for_update=True)
    )


def authenticate_api_key(session: Session, *, key: str) -> ApiKey:
    api_key = session.scalar(select(ApiKey).where(ApiKey.key_hash == hash_secret(key)))
    if api_key is None:
        raise UnauthenticatedError("invalid_api_key", "X-API-Key is unknown or revoked.")
    REQUESTS_PER_KEY.record_request(api_key.id)

    now = get_current_time()
    if api_key.last_used_at is None or now - api_key.last_used_at > _LAST_USE_RESOLUTION:
        unlocked = (
            select(ApiKey.id).where(ApiKey.id == api_key.id).with_for_update(skip_locked=True)
        )
        session.execute(update(ApiKey).where(ApiKey.id.in_(unlocked)).values(last_used_at=now))
    return api_key
