from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket

from journal_api.auth.dependencies import ClaimedSessionId
from journal_api.context import CurrentContext
from journal_api.errors import describe_errors
from journal_api.sync.fields import MAX_SAFE_INTEGER
from journal_api.sync.live import serve_socket
from journal_api.sync.pull import load_page, render_page
from journal_api.sync.push import render_outcomes, store_records
from journal_api.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(
    prefix="/sync",
    tags=["sync"],
    responses=describe_errors("unauthorized", "invalid_request", "unavailable"),
)


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    context: CurrentContext,
    session_id: ClaimedSessionId,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> Response:
    """Return the next page of records whose sequence is greater than `since`, in order."""
    page = await context.database.run_in_thread(load_page, context, session_id, since)
    # Both phone systems have an HTTP disk cache, which would keep the text after a sign-out.
    headers = {"Cache-Control": "no-store"}
    return Response(render_page(page), media_type="application/json", headers=headers)


@router.post(
    "/push",
    response_model=PushResponse,
    responses=describe_errors("account_full", "payload_too_large"),
)
async def push_records(
    body: PushRequest, context: CurrentContext, session_id: ClaimedSessionId
) -> Response:
    """Store changed records. Each record is accepted, stale or invalid on its own."""
    outcomes = await context.database.run_in_thread(
        store_records, context, session_id, body.device_id, body.records
    )
    return Response(render_outcomes(outcomes), media_type="application/json")


@router.websocket("/live")
async def watch_sequence(websocket: WebSocket, context: CurrentContext) -> None:
    await serve_socket(context, websocket.app.state.sequence_watcher, websocket)
