from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlmodel import Field, SQLModel

from journal_api.database import TABLE_OPTIONS


class SyncRecord(SQLModel, table=True):
    __tablename__ = "sync_record"
    __table_args__ = (Index("ix_sync_record_sequence", "account_id", "sequence"), TABLE_OPTIONS)

    account_id: int = Field(
        primary_key=True, foreign_key="account.id", ondelete="CASCADE", sa_type=BigInteger
    )
    id: str = Field(primary_key=True, max_length=36)
    sequence: int = Field(sa_type=BigInteger)
    device_id: str = Field(max_length=64)
    updated_at: int = Field(sa_type=BigInteger)
    # Set while the record is deleted and still has content.
    purge_at: int | None = Field(default=None, index=True, sa_type=BigInteger)
    # UTF-8 JSON. MySQL's JSON type rewrites its input, and a push compares payloads bytewise.
    # PyMySQL also escapes bytes much faster than text.
    payload: bytes = Field(sa_type=MEDIUMBLOB)
