from fastapi import APIRouter

from journal_api.auth.dependencies import CurrentClient, CurrentSession
from journal_api.auth.schemas import CodeRequest, SessionRequest, SessionResponse
from journal_api.auth.service import erase_account, send_code, sign_in
from journal_api.auth.sessions import revoke_session
from journal_api.context import CurrentContext
from journal_api.errors import describe_errors

router = APIRouter(tags=["auth"], responses=describe_errors("unavailable"))


@router.post(
    "/auth/code", status_code=204, responses=describe_errors("invalid_request", "rate_limited")
)
async def request_code(body: CodeRequest, context: CurrentContext, client: CurrentClient) -> None:
    """Mail a six-digit sign-in code, which replaces any earlier code for the address."""
    await send_code(context, body.email, body.language, client)


@router.post(
    "/auth/session", responses=describe_errors("invalid_code", "invalid_request", "rate_limited")
)
async def create_session(
    body: SessionRequest, context: CurrentContext, client: CurrentClient
) -> SessionResponse:
    """Exchange a sign-in code for a token. The first sign-in creates the account."""
    return await context.database.run_in_thread(sign_in, context, body.email, body.code, client)


@router.delete("/auth/session", status_code=204, responses=describe_errors("unauthorized"))
async def delete_session(context: CurrentContext, session: CurrentSession) -> None:
    """Revoke the request's token."""
    await context.database.run_in_thread(revoke_session, context, session.id)


@router.delete("/account", status_code=204, responses=describe_errors("unauthorized"))
async def delete_account(context: CurrentContext, session: CurrentSession) -> None:
    """Erase the account and its records, and revoke all of its tokens."""
    await context.database.run_in_thread(erase_account, context, session.account_id)
