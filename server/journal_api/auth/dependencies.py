from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from journal_api.auth.rate_limits import get_client_network
from journal_api.auth.sessions import (
    AuthenticatedSession,
    create_unauthorized_error,
    decode_session_id,
    load_session,
)
from journal_api.context import CurrentContext, get_context

bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


async def get_claimed_session_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise create_unauthorized_error()
    context = await get_context(request)
    return decode_session_id(context.secret, credentials.credentials)


# Correctly signed but possibly revoked. For the sync routes, which look the session up as part of
# their own database work to save a thread switch. Other routes use CurrentSession.
ClaimedSessionId = Annotated[str, Depends(get_claimed_session_id)]


async def get_current_session(
    context: CurrentContext, session_id: ClaimedSessionId
) -> AuthenticatedSession:
    return await context.database.run_in_thread(load_session, context, session_id)


async def get_current_client(request: Request) -> str:
    """Identify the client. Uvicorn resolves X-Forwarded-For, from trusted proxies only."""
    return get_client_network(request.client.host if request.client else "unknown")


CurrentSession = Annotated[AuthenticatedSession, Depends(get_current_session)]
CurrentClient = Annotated[str, Depends(get_current_client)]
