from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader

from parakh.api_keys.models import ApiKey
from parakh.api_keys.service import authenticate_api_key
from parakh.core.database import DatabaseSession
from parakh.core.errors import UnauthenticatedError

_api_key_scheme = APIKeyHeader(name="X-API-Key", scheme_name="ApiKey", auto_error=False)


def _get_current_api_key(
    key: Annotated[str | None, Depends(_api_key_scheme)], session: DatabaseSession
) -> ApiKey:
    if key is None:
        raise UnauthenticatedError("invalid_api_key", "The X-API-Key header is missing.")
    return authenticate_api_key(session, key=key)


CurrentApiKey = Annotated[ApiKey, Depends(_get_current_api_key)]
