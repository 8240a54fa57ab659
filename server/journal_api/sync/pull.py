from typing import NamedTuple

from sqlalchemy import bindparam, select

from journal_api.auth.sessions import load_session
from journal_api.context import Context
from journal_api.database import get_table
from journal_api.sync.models import SyncRecord
from journal_api.sync.payload import render_stored_record

MAX_PAGE_RECORDS = 500
MAX_PAGE_BYTES = 1024 * 1024

record_table = get_table(SyncRecord)

SELECT_PAGE = (
    select(record_table.c.payload, record_table.c.sequence, record_table.c.device_id)
    # For a large account the optimizer can choose the primary key and sort all of its rows.
    .with_hint(record_table, "FORCE INDEX (ix_sync_record_sequence)")
    .where(record_table.c.account_id == bindparam("account_id"))
    .where(record_table.c.sequence > bindparam("since"))
    .order_by(record_table.c.sequence)
    .limit(MAX_PAGE_RECORDS + 1)
)


class Page(NamedTuple):
    rendered_records: list[bytes]
    next_cursor: int
    has_more: bool


def load_page(context: Context, session_id: str, since: int) -> Page:
    session = load_session(context, session_id)
    if since >= session.account_sequence:
        return Page([], next_cursor=since, has_more=False)
    with context.database.connect() as connection:
        parameters = {"account_id": session.account_id, "since": since}
        rows = connection.execute(SELECT_PAGE, parameters).all()
    rendered_records = []
    byte_count = 0
    next_cursor = since
    for payload, sequence, device_id in rows[:MAX_PAGE_RECORDS]:
        rendered_records.append(render_stored_record(payload, sequence, device_id))
        next_cursor = sequence
        byte_count += len(payload)
        if byte_count >= MAX_PAGE_BYTES:
            break
    return Page(rendered_records, next_cursor, has_more=len(rows) > len(rendered_records))


def render_page(page: Page) -> bytes:
    """Return the JSON of a PullResponse."""
    records = b",".join(page.rendered_records)
    has_more = b"true" if page.has_more else b"false"
    return b'{"records":[%b],"nextCursor":%d,"hasMore":%b}' % (records, page.next_cursor, has_more)
