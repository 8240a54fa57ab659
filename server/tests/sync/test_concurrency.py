from concurrent.futures import ThreadPoolExecutor

from sqlmodel import select

from journal_api.auth.models import Account
from tests.factories import create_note, create_notes
from tests.support import Device, get_ids


def test_a_polling_reader_misses_no_record_of_concurrent_writers(start_worker, phone):
    writers = [Device(start_worker(), phone.token, phone.user_id) for _ in range(4)]

    def write_notes(writer):
        return [result for _ in range(25) for result in writer.push(*create_notes(4))]

    received, cursor, is_final_pull = [], 0, False
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(write_notes, writer) for writer in writers]
        while not is_final_pull:
            is_final_pull = all(future.done() for future in futures)
            page = phone.pull(cursor)
            received += page["records"]
            cursor = page["nextCursor"]

    written = [result for future in futures for result in future.result()]
    assert sorted(get_ids(received)) == sorted(get_ids(written))


def test_accepts_one_of_several_concurrent_edits(client, phone):
    note = create_note()
    phone.push(note)

    def push_edit(index):
        device = Device(client, phone.token, phone.user_id)
        return device.push(note | {"text": f"Edit {index}", "baseSequence": 1})[0]["status"]

    with ThreadPoolExecutor(8) as executor:
        assert sorted(executor.map(push_edit, range(8))) == ["accepted"] + ["stale"] * 7


def test_a_blocked_push_does_not_block_another_account(database, phone, other_account_device):
    with ThreadPoolExecutor(1) as executor:
        with database.begin() as transaction:
            transaction.execute(select(Account).filter_by(user_id=phone.user_id).with_for_update())
            blocked_push = executor.submit(phone.push, create_note())
            [result] = other_account_device.push(create_note())
            assert (result["status"], blocked_push.done()) == ("accepted", False)
        assert blocked_push.result()[0]["status"] == "accepted"
