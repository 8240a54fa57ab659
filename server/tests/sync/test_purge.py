from concurrent.futures import ThreadPoolExecutor

import pytest

from journal_api.clock import DAY_MS
from journal_api.maintenance import create_scheduler, run_maintenance
from journal_api.sync import purge
from tests.factories import create_note, create_notes


@pytest.fixture
def deleted_note(phone):
    """A note whose delete the server received at sequence 1, stamped decades earlier."""
    note = create_note(deletedAt=1_000)
    phone.push(note)
    return note


@pytest.fixture
def run_after(context, clock):
    def run(milliseconds):
        clock.advance(milliseconds)
        run_maintenance(context)

    return run


def restore_note(device, note):
    device.push(note | {"deletedAt": None, "updatedAt": 2_000, "baseSequence": 1})


def get_types(device):
    return [record["type"] for record in device.pull_all()]


def test_keeps_only_the_id_and_timestamps_after_30_days(phone, deleted_note, run_after):
    run_after(30 * DAY_MS)
    assert phone.pull_all() == [
        {
            "type": "purged",
            "recordType": "note",
            "id": deleted_note["id"],
            "updatedAt": 1_000,
            "deletedAt": 1_000,
            "sequence": 1,
            "deviceId": phone.id,
        }
    ]


def test_counts_30_days_from_the_receipt_of_the_delete(phone, deleted_note, run_after):
    run_after(30 * DAY_MS - 1)
    assert get_types(phone) == ["note"]


def test_keeps_a_restored_record(phone, deleted_note, run_after):
    restore_note(phone, deleted_note)
    run_after(45 * DAY_MS)
    assert get_types(phone) == ["note"]


def test_keeps_a_record_that_is_restored_during_the_purge(
    phone, deleted_note, run_after, monkeypatch
):
    create_purged_payload = purge.create_purged_payload

    def restore_before_update(payload):
        restore_note(phone, deleted_note)
        return create_purged_payload(payload)

    monkeypatch.setattr(purge, "create_purged_payload", restore_before_update)
    run_after(45 * DAY_MS)
    assert get_types(phone) == ["note"]


def test_answers_an_old_edit_with_the_purged_record(tablet, deleted_note, run_after):
    run_after(45 * DAY_MS)
    [result] = tablet.push(deleted_note | {"deletedAt": None})
    assert (result["status"], result["storedRecord"]["type"]) == ("stale", "purged")


def test_accepts_a_new_version_of_a_purged_record(tablet, deleted_note, run_after):
    run_after(45 * DAY_MS)
    restore_note(tablet, deleted_note)
    assert get_types(tablet) == ["note"]


def test_purges_every_batch_when_workers_run_together(context, clock, phone, monkeypatch):
    monkeypatch.setattr(purge, "PURGE_BATCH_SIZE", 4)
    phone.push(*create_notes(30, deletedAt=1_000))
    clock.advance(45 * DAY_MS)
    with ThreadPoolExecutor(3) as executor:
        list(executor.map(purge.purge_deleted_records, [context] * 3))
    assert get_types(phone) == ["purged"] * 30


def test_the_scheduled_job_purges(context, clock, phone, deleted_note):
    [job] = create_scheduler(context).get_jobs()
    clock.advance(45 * DAY_MS)
    job.func(*job.args)
    assert get_types(phone) == ["purged"]
