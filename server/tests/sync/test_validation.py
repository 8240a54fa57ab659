import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import ValidationError

from journal_api.sync.payload import PUSHED_RECORD_ADAPTER
from tests.factories import FIELDS_BY_TYPE, create_note, create_record

any_text = st.text(st.characters(exclude_categories=()), max_size=12)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(any_text, children),
    max_leaves=4,
)


@st.composite
def corrupted_records(draw):
    record = create_record(draw(st.sampled_from(sorted(FIELDS_BY_TYPE))))
    field_name = draw(st.sampled_from([*record, "baseSequence"]) | any_text)
    return record | {field_name: draw(json_values)}


@pytest.mark.parametrize(
    ("record_type", "overrides", "expected_reason"),
    [
        ("note", {"text": ""}, "text: string_too_short"),
        ("note", {"text": "a" * 5_001}, "text: string_too_long"),
        ("note", {"text": "Half \ud83d"}, "text: string_unicode"),
        ("note", {"chapter": "3"}, "chapter: int_type"),
        ("note", {"chapter": 0}, "chapter: greater_than_equal"),
        ("note", {"updatedAt": 2**63}, "updatedAt: less_than_equal"),
        ("note", {"bookId": "PSA\n"}, "bookId: string_pattern_mismatch"),
        ("note", {"id": "note-1"}, "id: string_pattern_mismatch"),
        ("note", {"type": "Private text"}, "record: union_tag_invalid"),
        ("note", {"Private text": 1}, "record: extra_forbidden"),
        ("reflection", {"localDate": "2027-02-29"}, "localDate: value_error"),
        ("reflection", {"localDate": "٢٠٢٧-٠٣-١٠"}, "localDate: string_pattern_mismatch"),
        ("reflection", {"question": "a" * 501}, "question: string_too_long"),
        ("settings", {"dailyGoal": 11}, "dailyGoal: less_than_equal"),
        ("settings", {"reminderTime": "24:00"}, "reminderTime: string_pattern_mismatch"),
        ("purged", {"deletedAt": None}, "deletedAt: int_type"),
        ("purged", {"text": "Content"}, "record: extra_forbidden"),
    ],
)
def test_refuses_an_invalid_record_alone(phone, record_type, overrides, expected_reason):
    invalid, favorite = create_record(record_type, **overrides), create_record("favorite")
    results = phone.push(invalid, favorite)
    assert results[0] == {"id": invalid["id"], "status": "invalid", "reason": expected_reason}
    assert [record["id"] for record in phone.pull_all()] == [favorite["id"]]


def test_stops_validating_a_goal_history_at_its_first_invalid_entry():
    with pytest.raises(ValidationError) as error:
        PUSHED_RECORD_ADAPTER.validate_python(create_record("settings", goalHistory=[0] * 5_000))
    assert error.value.error_count() == 1


def test_does_not_echo_an_unencodable_id(phone):
    [result] = phone.push(create_note(id="\ud83d"))
    assert (result["status"], result["id"]) == ("invalid", "")


@pytest.mark.parametrize(
    "text",
    ["🙏" * 5_000, "\0" * 5_000, ' One, "two"\n\n\\ %s \' سلام e\u0301 \u2028 '],
    ids=["emoji", "null", "punctuation"],
)
def test_stores_text_unchanged(phone, text):
    phone.push(create_note(text=text))
    assert phone.pull_all()[0]["text"] == text


@settings(max_examples=25)
@given(texts=st.lists(st.text(min_size=1), min_size=1, max_size=10))
def test_stores_any_unicode_text_unchanged(phone, texts):
    results = phone.push(*(create_note(text=text) for text in texts))
    records = phone.pull_all(since=results[0]["sequence"] - 1)
    assert [record["text"] for record in records] == texts


@settings(max_examples=50)
@given(records=st.lists(corrupted_records() | json_values, max_size=10))
def test_returns_one_result_for_each_record_whatever_it_holds(phone, records):
    assert len(phone.push(*records)) == len(records)
