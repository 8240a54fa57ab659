import hmac
import secrets

from sqlalchemy import Connection
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, delete

from journal_api.auth.hashing import compute_keyed_hash
from journal_api.auth.models import SignInCode
from journal_api.clock import MINUTE_MS
from journal_api.context import Context

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def store_code(context: Context, email: str, code: str) -> None:
    """Make code the only valid sign-in code for email."""
    values = {
        "code_hash": compute_keyed_hash(context.secret, "code", email, code),
        "remaining_attempts": MAX_CODE_ATTEMPTS,
        "expires_at": context.clock() + CODE_LIFETIME_MINUTES * MINUTE_MS,
    }
    email_hash = compute_keyed_hash(context.secret, "email", email)
    with context.database.connect() as connection:
        connection.execute(
            insert(SignInCode)
            .values(email_hash=email_hash, **values)
            .on_duplicate_key_update(values)
        )


def redeem_code(context: Context, transaction: Connection, email: str, code: str) -> bool:
    """Spend one attempt and return whether code is correct. The caller commits either way."""
    email_hash = compute_keyed_hash(context.secret, "email", email)
    code_hash = compute_keyed_hash(context.secret, "code", email, code)
    with Session(transaction) as session:
        stored = session.get(SignInCode, email_hash, with_for_update=True)
        if stored is None or stored.remaining_attempts == 0 or stored.expires_at <= context.clock():
            return False
        is_correct = hmac.compare_digest(stored.code_hash, code_hash)
        stored.remaining_attempts = 0 if is_correct else stored.remaining_attempts - 1
        session.flush()
        return is_correct


def delete_expired_codes(context: Context) -> None:
    with context.database.begin() as connection:
        connection.execute(delete(SignInCode).where(col(SignInCode.expires_at) <= context.clock()))
