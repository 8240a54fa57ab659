import json

import pytest
from sqlmodel import update

from journal_api.auth.models import Account
from journal_api.sync.models import SyncRecord
from journal_api.sync.schemas import PushResponse
from tests.factories import create_note, create_notes
from tests.support import get_error


@pytest.fixture
def note(phone):
    """A note that the phone stored at sequence 1."""
    record = create_note()
    phone.push(record)
    return record


def get_texts(device):
    return [record["text"] for record in device.pull_all()]


def set_record_count(database, record_count):
    with database.begin() as transaction:
        transaction.execute(update(Account).values(record_count=record_count))


def test_numbers_new_records_in_request_order(phone):
    first, second = create_notes(2)
    assert phone.push(first, second) == [
        {"id": first["id"], "status": "accepted", "sequence": 1},
        {"id": second["id"], "status": "accepted", "sequence": 2},
    ]


def test_accepts_an_empty_push(phone):
    assert phone.push() == []


def test_accepts_an_edit_of_the_stored_sequence_whatever_its_clock(note, tablet):
    tablet.push(note | {"text": "Edited", "updatedAt": 1, "baseSequence": 1})
    assert get_texts(tablet) == ["Edited"]


def test_returns_the_stored_record_for_a_concurrent_edit(note, phone, tablet):
    [result] = tablet.push(note | {"text": "From tablet", "updatedAt": 2_000})
    stored_record = note | {"sequence": 1, "deviceId": phone.id}
    assert result == {"id": note["id"], "status": "stale", "storedRecord": stored_record}
    assert phone.pull_all() == [stored_record]


def test_returns_a_stored_record_that_current_validation_would_refuse(database, note, tablet):
    with database.begin() as transaction:
        payload = json.dumps(note | {"chapter": 0}).encode()
        transaction.execute(update(SyncRecord).values(payload=payload))
    [result] = tablet.push(note)
    assert (result["status"], result["storedRecord"]["chapter"]) == ("stale", 0)


def test_renders_results_that_match_the_published_schema(note, tablet):
    accepted, stale, invalid = create_note(), note | {"text": "Edited"}, create_note(text="")
    response = tablet.send_push(accepted, stale, invalid)
    parsed = PushResponse.model_validate_json(response.content)
    assert parsed.model_dump(by_alias=True) == response.json()


def test_accepts_a_newer_edit_from_the_same_device_after_a_lost_response(note, phone):
    phone.push(note | {"text": "Edited", "updatedAt": 2_000})
    assert get_texts(phone) == ["Edited"]


@pytest.mark.parametrize("updated_at", [999, 1_000])
def test_refuses_a_delayed_edit_from_the_same_device(note, phone, updated_at):
    [result] = phone.push(note | {"text": "Delayed", "updatedAt": updated_at})
    assert result["status"] == "stale"


def test_accepts_an_identical_record_without_a_new_sequence(note, tablet):
    reordered = dict(reversed(note.items()))
    assert tablet.push(reordered) == [{"id": note["id"], "status": "accepted", "sequence": 1}]
    assert tablet.pull_all(since=1) == []


def test_applies_two_versions_in_one_push_in_order(phone):
    record = create_note()
    phone.push(record, record | {"text": "Edited", "updatedAt": 2_000})
    assert get_texts(phone) == ["Edited"]


def test_keeps_accounts_apart_for_the_same_record_id(note, phone, other_account_device):
    other_account_device.id = phone.id
    other_account_device.push(note | {"text": "Other", "updatedAt": 2_000, "baseSequence": 1})
    assert get_texts(phone) == [note["text"]]
    assert get_texts(other_account_device) == ["Other"]


def test_does_not_return_another_accounts_record_as_stale(note, other_account_device):
    [result] = other_account_device.push(note | {"text": "Other"})
    assert result["status"] == "accepted"


def test_refuses_a_push_of_more_than_500_records(phone):
    assert get_error(phone.send_push(*create_notes(501))) == (422, "invalid_request")


def test_refuses_a_record_past_the_account_limit(database, phone):
    set_record_count(database, 499_999)
    phone.push(create_note())
    assert get_error(phone.send_push(create_note())) == (409, "account_full")
    assert len(phone.pull_all()) == 1


def test_accepts_edits_in_a_full_account(database, note, phone):
    set_record_count(database, 500_000)
    phone.push(note | {"text": "Edited", "baseSequence": 1})
    assert get_texts(phone) == ["Edited"]
