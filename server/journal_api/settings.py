from pathlib import Path
from typing import Annotated, Self

from pydantic import AfterValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_PACK_DIRECTORY = SERVER_DIRECTORY / "packs"
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def normalize_database_url(database_url: str) -> str:
    """Return database_url with PyMySQL as its driver."""
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.get_backend_name() not in {"mysql", "mariadb"}:
        raise ValueError("expected a URL of the form mysql://user:password@host:3306/database")
    return url.set(drivername="mysql+pymysql").render_as_string(hide_password=False)


DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url), Field(repr=False)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    pack_directory: Path = DEFAULT_PACK_DIRECTORY
    codes_per_address_per_hour: int = Field(default=5, ge=1)
    codes_per_client_per_hour: int = Field(default=30, ge=1)
    sign_in_attempts_per_client_per_hour: int = Field(default=100, ge=1)

    @field_validator("jwt_secret")
    @classmethod
    def require_strong_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(pattern=r"^[^\r\n]+@[^\r\n]+$")

    @model_validator(mode="after")
    def require_complete_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self
