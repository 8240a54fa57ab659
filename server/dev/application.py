from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.mail import ConsoleMailer
from journal_api.application import create_app
from journal_api.settings import Settings

# Constant, so that a signed-in device stays signed in when the dev server restarts.
DEV_JWT_SECRET = SecretStr("development-only-secret-0123456789abcdef")
LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"
TEST_RATE_LIMIT = 1_000_000


def create_dev_settings(database_url: str) -> Settings:
    return Settings(database_url=database_url, jwt_secret=DEV_JWT_SECRET)


def create_test_settings(database_url: str) -> Settings:
    """Return settings whose rate limits a test suite on one client address cannot reach."""
    return Settings(
        database_url=database_url,
        jwt_secret=DEV_JWT_SECRET,
        codes_per_address_per_hour=TEST_RATE_LIMIT,
        codes_per_client_per_hour=TEST_RATE_LIMIT,
        sign_in_attempts_per_client_per_hour=TEST_RATE_LIMIT,
    )


def create_dev_app(settings: Settings) -> CORSMiddleware:
    app = create_app(settings, ConsoleMailer())
    # Wrapping the whole app also adds the headers to 413 and 500 responses.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["GET", "HEAD", "POST", "DELETE"],
        allow_headers=["Authorization", "Content-Type", "Range", "If-Range", "Cache-Control"],
        expose_headers=["ETag", "Content-Range", "Retry-After"],
    )
