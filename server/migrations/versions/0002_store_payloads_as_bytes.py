"""Store record payloads as UTF-8 bytes."""

from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.alter_column("sync_record", "payload", type_=mysql.MEDIUMBLOB(), existing_nullable=False)


def downgrade() -> None:
    op.alter_column("sync_record", "payload", type_=mysql.MEDIUMTEXT(), existing_nullable=False)
