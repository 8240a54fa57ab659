from dataclasses import dataclass
from functools import lru_cache
from uuid import uuid4

import jwt
from sqlalchemy import Connection, bindparam
from sqlmodel import col, delete, insert, select, update

from journal_api.auth.models import Account, AccountSession
from journal_api.clock import DAY_MS
from journal_api.context import Context
from journal_api.errors import ApiError

TOKEN_ALGORITHM = "HS256"
MAX_IDLE_MS = 365 * DAY_MS
LAST_USED_RESOLUTION_MS = DAY_MS

SELECT_SESSION = (
    select(Account.id, Account.sequence, AccountSession.last_used_at)
    .join_from(AccountSession, Account)
    .where(AccountSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedSession:
    id: str
    account_id: int
    account_sequence: int


def create_unauthorized_error() -> ApiError:
    return ApiError("unauthorized", {"WWW-Authenticate": "Bearer"})


def create_token_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret, TOKEN_ALGORITHM)


def create_session_token(context: Context, transaction: Connection, account_id: int) -> str:
    """Store a session and return its token, which is valid for as long as the row exists."""
    session_id = str(uuid4())
    transaction.execute(
        insert(AccountSession).values(
            id=session_id, account_id=account_id, last_used_at=context.clock()
        )
    )
    return jwt.encode({"jti": session_id}, create_token_key(context.secret), TOKEN_ALGORITHM)


# A token carries no expiry, so a signature that was valid once stays valid.
@lru_cache(maxsize=4096)
def decode_session_id(secret: str, token: str) -> str:
    """Verify the signature of token. Only the database knows whether its session still exists."""
    try:
        claims = jwt.decode(
            token, create_token_key(secret), [TOKEN_ALGORITHM], {"require": ["jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise create_unauthorized_error() from error
    return str(claims["jti"])


def load_session(context: Context, session_id: str) -> AuthenticatedSession:
    """Return the session and record its use, or raise unauthorized if it was revoked."""
    now = context.clock()
    with context.database.connect() as connection:
        row = connection.execute(SELECT_SESSION, {"session_id": session_id}).first()
        if row is None:
            raise create_unauthorized_error()
        account_id, account_sequence, last_used_at = row
        if now - last_used_at >= LAST_USED_RESOLUTION_MS:
            connection.execute(
                update(AccountSession)
                .where(col(AccountSession.id) == session_id)
                .values(last_used_at=now)
            )
    return AuthenticatedSession(session_id, account_id, account_sequence)


def revoke_session(context: Context, session_id: str) -> None:
    with context.database.connect() as connection:
        connection.execute(delete(AccountSession).where(col(AccountSession.id) == session_id))


def delete_idle_sessions(context: Context) -> None:
    cutoff = context.clock() - MAX_IDLE_MS
    with context.database.begin() as connection:
        connection.execute(delete(AccountSession).where(col(AccountSession.last_used_at) < cutoff))
