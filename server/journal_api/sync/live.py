import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlmodel import col, select

from journal_api.auth.models import Account, AccountSession
from journal_api.auth.sessions import AuthenticatedSession, decode_session_id, load_session
from journal_api.context import Context
from journal_api.database import OUTAGE_ERRORS, Database, describe_outage
from journal_api.errors import ApiError
from journal_api.sync.schemas import LiveRequest

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
OUTAGE_RETRY_SECONDS = 5
AUTHENTICATION_TIMEOUT_SECONDS = 10


class CloseCode(IntEnum):
    UNAVAILABLE = 1013
    INVALID_REQUEST = 4400
    UNAUTHORIZED = 4401
    TIMEOUT = 4408


@dataclass(eq=False)
class Subscription:
    session_id: str
    # None once the session is revoked.
    sequence: int | None
    changed: asyncio.Event = field(default_factory=asyncio.Event)


class SequenceWatcher:
    """Polls the database for this worker's sockets, since any worker may have stored a push."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions: set[Subscription] = set()

    @contextmanager
    def subscribe(self, session: AuthenticatedSession) -> Iterator[Subscription]:
        subscription = Subscription(session.id, session.account_sequence)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def run(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            try:
                await self._refresh_subscriptions()
            # Any error that ended this loop would silence every socket of the worker.
            except Exception as error:
                logger.error("Live signal poll failed: %s", describe_outage(error))
                await asyncio.sleep(OUTAGE_RETRY_SECONDS)

    async def _refresh_subscriptions(self) -> None:
        # A session that subscribes during the query is not in its result and is not revoked.
        subscriptions = list(self._subscriptions)
        if not subscriptions:
            return
        session_ids = {subscription.session_id for subscription in subscriptions}
        sequences = await self._database.run_in_thread(self._load_sequences, session_ids)
        for subscription in subscriptions:
            sequence = sequences.get(subscription.session_id)
            if sequence != subscription.sequence:
                subscription.sequence = sequence
                subscription.changed.set()

    def _load_sequences(self, session_ids: set[str]) -> dict[str, int]:
        statement = (
            select(AccountSession.id, Account.sequence)
            .join_from(AccountSession, Account)
            .where(col(AccountSession.id).in_(session_ids))
        )
        with self._database.connect() as connection:
            return {row.id: row.sequence for row in connection.execute(statement)}


async def authenticate_socket(
    context: Context, websocket: WebSocket
) -> AuthenticatedSession | CloseCode:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        request = LiveRequest.model_validate_json(message.get("text") or "")
        session_id = decode_session_id(context.secret, request.token)
        return await context.database.run_in_thread(load_session, context, session_id)
    except TimeoutError:
        return CloseCode.TIMEOUT
    except ValidationError:
        return CloseCode.INVALID_REQUEST
    except ApiError:
        return CloseCode.UNAUTHORIZED
    except OUTAGE_ERRORS:
        return CloseCode.UNAVAILABLE


async def send_sequences(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while subscription.sequence is not None:
            await websocket.send_json({"sequence": subscription.sequence})
            await subscription.changed.wait()
            subscription.changed.clear()
        await websocket.close(CloseCode.UNAUTHORIZED)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue


async def serve_socket(context: Context, watcher: SequenceWatcher, websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        result = await authenticate_socket(context, websocket)
        if isinstance(result, CloseCode):
            await websocket.close(result)
            return
        with watcher.subscribe(result) as subscription:
            async with asyncio.TaskGroup() as tasks:
                sender = tasks.create_task(send_sequences(websocket, subscription))
                await wait_for_disconnect(websocket)
                sender.cancel()
