from sqlmodel import col, select, update

from journal_api.clock import DAY_MS
from journal_api.context import Context
from journal_api.sync.models import SyncRecord
from journal_api.sync.payload import create_purged_payload
from journal_api.sync.records import PushedRecord

RETENTION_MS = 30 * DAY_MS
PURGE_BATCH_SIZE = 500


def get_purge_time(record: PushedRecord, received_at: int) -> int | None:
    """Count from received_at and not from deletedAt, since a device's clock can be wrong."""
    if record.deleted_at is None or record.type == "purged":
        return None
    return received_at + RETENTION_MS


def purge_deleted_records(context: Context) -> None:
    """Erase the content of records whose retention has ended.

    A purged row keeps its sequence: a device that has not pulled the delete receives the purged
    form in its position, and a device that has pulled it purges its own copy.
    """
    select_due_rows = (
        select(SyncRecord.account_id, SyncRecord.id, SyncRecord.sequence, SyncRecord.payload)
        .where(col(SyncRecord.purge_at) <= context.clock())
        .limit(PURGE_BATCH_SIZE)
    )
    with context.database.connect() as connection:
        while rows := connection.execute(select_due_rows).all():
            # Each update commits alone and locks one row, so it cannot deadlock with a push.
            for account_id, record_id, sequence, payload in rows:
                connection.execute(
                    update(SyncRecord)
                    .where(col(SyncRecord.account_id) == account_id)
                    .where(col(SyncRecord.id) == record_id)
                    # A push may have restored the record since it was selected.
                    .where(col(SyncRecord.sequence) == sequence)
                    .values(payload=create_purged_payload(payload), purge_at=None)
                )
