from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from journal_api.auth.rate_limits import get_client_network
from journal_api.auth.sessions import (
    AuthenticatedSession,
    authenticate_token,
    create_unauthorized_error,
)
from journal_api.context import CurrentContext

bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


def get_current_session(
    context: CurrentContext,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedSession:
    if credentials is None:
        raise create_unauthorized_error()
    return authenticate_token(context, credentials.credentials)


async def get_current_client(request: Request) -> str:
    """Identify the client. Uvicorn resolves X-Forwarded-For, from trusted proxies only."""
    return get_client_network(request.client.host if request.client else "unknown")


CurrentSession = Annotated[AuthenticatedSession, Depends(get_current_session)]
CurrentClient = Annotated[str, Depends(get_current_client)]
