import pytest

from journal_api.sync.schemas import PullResponse
from tests.factories import FIELDS_BY_TYPE, create_note, create_notes, create_record
from tests.support import get_error, get_ids


def test_returns_each_record_type_as_it_was_pushed(phone, tablet):
    records = [create_record(record_type) for record_type in FIELDS_BY_TYPE]
    phone.push(*records)
    assert tablet.pull_all() == [
        record | {"sequence": sequence, "deviceId": phone.id}
        for sequence, record in enumerate(records, start=1)
    ]


def test_renders_a_page_that_matches_the_published_schema(phone):
    phone.push(*(create_record(record_type) for record_type in FIELDS_BY_TYPE))
    response = phone.send_pull()
    page = PullResponse.model_validate_json(response.content)
    assert page.model_dump(by_alias=True) == response.json()


def test_forbids_caching_a_page(phone):
    assert phone.send_pull().headers["Cache-Control"] == "no-store"


def test_keeps_the_cursor_when_nothing_changed(phone):
    phone.push(create_note())
    assert phone.pull(since=1) == {"records": [], "nextCursor": 1, "hasMore": False}


def test_returns_an_edited_record_after_the_cursor(phone):
    first, second = create_notes(2)
    phone.push(first, second)
    phone.push(first | {"text": "Edited", "baseSequence": 1})
    assert get_ids(phone.pull_all(since=2)) == [first["id"]]


def test_reports_no_more_records_after_an_exactly_full_page(phone):
    phone.push(*create_notes(500))
    assert phone.pull()["hasMore"] is False


def test_pages_by_record_count(phone):
    notes = create_notes(501)
    phone.push(*notes[:500])
    phone.push(notes[500])
    assert len(phone.pull()["records"]) == 500
    assert get_ids(phone.pull_all()) == get_ids(notes)


def test_pages_long_texts_by_size(phone):
    notes = create_notes(250, text="a" * 5_000)
    phone.push(*notes)
    assert phone.pull()["hasMore"] is True
    assert get_ids(phone.pull_all()) == get_ids(notes)


@pytest.mark.parametrize("since", ["-1", "soon", "1.5", "9" * 30])
def test_refuses_an_invalid_cursor(phone, since):
    assert get_error(phone.send_pull(since)) == (422, "invalid_request")
