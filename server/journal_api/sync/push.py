from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import Connection, bindparam, select, update
from sqlalchemy.dialects.mysql import insert

from journal_api.auth.models import Account, AccountSession
from journal_api.auth.sessions import create_unauthorized_error
from journal_api.context import Context
from journal_api.database import get_table
from journal_api.errors import ApiError
from journal_api.sync.models import SyncRecord
from journal_api.sync.payload import render_stored_record, serialize_payload, validate_record
from journal_api.sync.purge import get_purge_time
from journal_api.sync.records import PushedRecord
from journal_api.sync.schemas import AcceptedResult, InvalidResult

MAX_ACCOUNT_RECORDS = 500_000


class RecordVersion(NamedTuple):
    sequence: int
    device_id: str
    updated_at: int
    purge_at: int | None
    payload: bytes


class Conflict(NamedTuple):
    record_id: str
    stored: RecordVersion


PushOutcome = AcceptedResult | InvalidResult | Conflict

account_table = get_table(Account)
session_table = get_table(AccountSession)
record_table = get_table(SyncRecord)

# A join would also lock the session, in the opposite order to an account deletion.
SESSION_ACCOUNT_ID = (
    select(session_table.c.account_id)
    .where(session_table.c.id == bindparam("session_id"))
    .scalar_subquery()
)
LOCK_ACCOUNT = (
    select(account_table.c.id, account_table.c.sequence, account_table.c.record_count)
    .where(account_table.c.id == SESSION_ACCOUNT_ID)
    .with_for_update()
)
UPDATE_ACCOUNT = update(account_table).where(account_table.c.id == bindparam("account_id"))
SELECT_VERSIONS = (
    select(record_table.c.id, *(record_table.c[name] for name in RecordVersion._fields))
    # With stale statistics the optimizer can scan the account through the sequence index.
    .with_hint(record_table, "FORCE INDEX (PRIMARY)")
    .where(record_table.c.account_id == bindparam("account_id"))
    .where(record_table.c.id.in_(bindparam("record_ids", expanding=True)))
)
INSERT_VERSION = insert(record_table)
UPSERT_VERSION = INSERT_VERSION.on_duplicate_key_update(
    {name: INSERT_VERSION.inserted[name] for name in RecordVersion._fields}
)


def can_replace_version(stored: RecordVersion, record: PushedRecord, device_id: str) -> bool:
    # A device that lost the response to its previous push does not know the stored sequence.
    is_own_newer_edit = stored.device_id == device_id and record.updated_at > stored.updated_at
    return record.base_sequence == stored.sequence or is_own_newer_edit


class PushBatch:
    """Decides each record's result in memory, so that one statement can write all changes."""

    def __init__(
        self, versions: dict[str, RecordVersion], sequence: int, device_id: str, now: int
    ) -> None:
        self._versions = versions
        self._device_id = device_id
        self._now = now
        self.sequence = sequence
        self.changes: dict[str, RecordVersion] = {}
        self.new_record_count = 0

    def apply_record(self, record: PushedRecord) -> AcceptedResult | Conflict:
        payload = serialize_payload(record)
        stored = self._versions.get(record.id)
        if stored is None:
            self.new_record_count += 1
        elif stored.payload == payload:
            return AcceptedResult(id=record.id, sequence=stored.sequence)
        elif not can_replace_version(stored, record, self._device_id):
            return Conflict(record.id, stored)
        self.sequence += 1
        purge_at = get_purge_time(record, self._now)
        version = RecordVersion(
            self.sequence, self._device_id, record.updated_at, purge_at, payload
        )
        self._versions[record.id] = self.changes[record.id] = version
        return AcceptedResult(id=record.id, sequence=self.sequence)


def load_versions(
    transaction: Connection, account_id: int, record_ids: list[str]
) -> dict[str, RecordVersion]:
    rows = transaction.execute(
        SELECT_VERSIONS, {"account_id": account_id, "record_ids": record_ids}
    )
    return {record_id: RecordVersion(*values) for record_id, *values in rows}


def save_changes(
    transaction: Connection, account_id: int, batch: PushBatch, record_count: int
) -> None:
    rows = [
        {"account_id": account_id, "id": record_id, **version._asdict()}
        for record_id, version in batch.changes.items()
    ]
    transaction.execute(UPSERT_VERSION, rows)
    transaction.execute(
        UPDATE_ACCOUNT,
        {"account_id": account_id, "sequence": batch.sequence, "record_count": record_count},
    )


def store_records(
    context: Context, session_id: str, device_id: str, raw_records: Sequence[object]
) -> list[PushOutcome]:
    validated = [validate_record(raw_record) for raw_record in raw_records]
    record_ids = [record.id for record in validated if not isinstance(record, InvalidResult)]
    with context.database.begin() as transaction:
        # Holding this lock until the commit makes sequences visible in order, so that a
        # concurrent pull can never advance its cursor past an uncommitted row.
        account = transaction.execute(LOCK_ACCOUNT, {"session_id": session_id}).first()
        if account is None:
            raise create_unauthorized_error()
        versions = load_versions(transaction, account.id, record_ids)
        batch = PushBatch(versions, account.sequence, device_id, context.clock())
        outcomes: list[PushOutcome] = [
            record if isinstance(record, InvalidResult) else batch.apply_record(record)
            for record in validated
        ]
        record_count = account.record_count + batch.new_record_count
        if record_count > MAX_ACCOUNT_RECORDS:
            raise ApiError("account_full")
        if batch.changes:
            save_changes(transaction, account.id, batch, record_count)
    return outcomes


def render_outcome(outcome: PushOutcome) -> bytes:
    """Return the JSON of a PushResult. As in a pull, a stored payload is not parsed."""
    if not isinstance(outcome, Conflict):
        return outcome.model_dump_json(by_alias=True).encode()
    record_id, stored = outcome
    stored_record = render_stored_record(stored.payload, stored.sequence, stored.device_id)
    return b'{"id":"%b","status":"stale","storedRecord":%b}' % (record_id.encode(), stored_record)


def render_outcomes(outcomes: list[PushOutcome]) -> bytes:
    """Return the JSON of a PushResponse."""
    return b'{"results":[%b]}' % b",".join(map(render_outcome, outcomes))
