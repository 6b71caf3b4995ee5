from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from parakh.auth.models import UserSession
from parakh.auth.sessions import authenticate_token
from parakh.core.database import DatabaseSession
from parakh.core.errors import UnauthenticatedError

_bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def _get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthenticatedError("unauthenticated", "The Authorization header is missing.")
    return credentials.credentials


BearerToken = Annotated[str, Depends(_get_bearer_token)]


def _get_user_session(token: BearerToken, session: DatabaseSession) -> UserSession:
    return authenticate_token(session, token=token)


async def _get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentUserSession = Annotated[UserSession, Depends(_get_user_session)]
ClientIp = Annotated[str, Depends(_get_client_ip)]
