import hmac


def compute_keyed_hash(secret: str, *parts: str) -> str:
    """Return the HMAC of parts, so that a database dump cannot be searched for their values."""
    return hmac.new(secret.encode(), "\0".join(parts).encode(), "sha256").hexdigest()
