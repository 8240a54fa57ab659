"""Create accounts, sign-in state and synced records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def create_table(name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name, *items, mysql_engine="InnoDB", mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin"
    )


def upgrade() -> None:
    create_table(
        "account",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("user_id", sa.String(36), nullable=False, unique=True),
        sa.Column("email", sa.String(320), nullable=False, unique=True),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("record_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
    )
    create_table(
        "account_session",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("account_id", sa.BigInteger, nullable=False, index=True),
        sa.Column("last_used_at", sa.BigInteger, nullable=False, index=True),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
    )
    create_table(
        "sign_in_code",
        sa.Column("email_hash", sa.String(64), primary_key=True),
        sa.Column("code_hash", sa.String(64), nullable=False),
        sa.Column("remaining_attempts", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
    )
    create_table(
        "rate_limit",
        sa.Column("key_hash", sa.String(64), primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
    )
    create_table(
        "sync_record",
        sa.Column("account_id", sa.BigInteger, primary_key=True),
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("device_id", sa.String(64), nullable=False),
        sa.Column("updated_at", sa.BigInteger, nullable=False),
        sa.Column("purge_at", sa.BigInteger, index=True),
        sa.Column("payload", mysql.MEDIUMTEXT, nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
        sa.Index("ix_sync_record_sequence", "account_id", "sequence"),
    )


def downgrade() -> None:
    for name in ("sync_record", "rate_limit", "sign_in_code", "account_session", "account"):
        op.drop_table(name)
