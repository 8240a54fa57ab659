import math
from ipaddress import IPv4Address, IPv6Network, ip_address

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, delete, update

from journal_api.auth.hashing import compute_keyed_hash
from journal_api.auth.models import RateLimit
from journal_api.clock import HOUR_MS
from journal_api.context import Context
from journal_api.errors import ApiError

WINDOW_MS = HOUR_MS


def get_client_network(host: str) -> str:
    """Return the rate limit identity of host. One IPv6 subscriber controls a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def consume_rate_limit(context: Context, key: str, limit: int) -> None:
    """Count one request for key, or raise rate_limited if its window already holds limit."""
    now = context.clock()
    key_hash = compute_keyed_hash(context.secret, "rate_limit", key)
    with context.database.begin() as connection, Session(connection) as session:
        # The upsert locks the row, whether or not it existed, until the transaction ends.
        connection.execute(
            insert(RateLimit)
            .values(key_hash=key_hash, request_count=0, expires_at=now)
            .on_duplicate_key_update(key_hash=key_hash)
        )
        window = session.get_one(RateLimit, key_hash)
        if window.expires_at <= now:
            window.request_count = 0
            window.expires_at = now + WINDOW_MS
        if window.request_count >= limit:
            retry_after_seconds = math.ceil((window.expires_at - now) / 1000)
            raise ApiError("rate_limited", {"Retry-After": str(retry_after_seconds)})
        window.request_count += 1
        session.flush()


def refund_rate_limit(context: Context, key: str) -> None:
    key_hash = compute_keyed_hash(context.secret, "rate_limit", key)
    with context.database.connect() as connection:
        connection.execute(
            update(RateLimit)
            .where(col(RateLimit.key_hash) == key_hash, col(RateLimit.request_count) > 0)
            .values(request_count=RateLimit.request_count - 1)
        )


def delete_expired_rate_limits(context: Context) -> None:
    with context.database.begin() as connection:
        connection.execute(delete(RateLimit).where(col(RateLimit.expires_at) <= context.clock()))
