from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from journal_api.database import TABLE_OPTIONS


class Account(SQLModel, table=True):
    __tablename__ = "account"
    __table_args__ = TABLE_OPTIONS

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    user_id: str = Field(max_length=36, unique=True)
    email: str = Field(max_length=320, unique=True)
    sequence: int = Field(default=0, sa_type=BigInteger)
    record_count: int = 0
    created_at: int = Field(sa_type=BigInteger)


class AccountSession(SQLModel, table=True):
    __tablename__ = "account_session"
    __table_args__ = TABLE_OPTIONS

    id: str = Field(primary_key=True, max_length=36)
    account_id: int = Field(
        foreign_key="account.id", ondelete="CASCADE", index=True, sa_type=BigInteger
    )
    last_used_at: int = Field(index=True, sa_type=BigInteger)


class SignInCode(SQLModel, table=True):
    __tablename__ = "sign_in_code"
    __table_args__ = TABLE_OPTIONS

    email_hash: str = Field(primary_key=True, max_length=64)
    code_hash: str = Field(max_length=64)
    remaining_attempts: int
    expires_at: int = Field(sa_type=BigInteger)


class RateLimit(SQLModel, table=True):
    __tablename__ = "rate_limit"
    __table_args__ = TABLE_OPTIONS

    key_hash: str = Field(primary_key=True, max_length=64)
    request_count: int
    expires_at: int = Field(sa_type=BigInteger)
