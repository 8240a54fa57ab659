import io
import time

from journal_api.editions.pack import serialize_pack
from journal_api.editions.scripture import ChapterReference
from journal_api.editions.versification import parse_table
from tests.editions.factories import create_entry, create_scripture, read_member


def create_pack(scripture, table=""):
    return io.BytesIO(serialize_pack(create_entry(), scripture, parse_table(table)))


def test_manifest_describes_the_edition_and_its_books_in_source_order():
    scripture = create_scripture({"PSA 1:1": "one", "PSA 2:1": "two", "MAT 1:1": "three"})

    assert read_member(create_pack(scripture), "manifest.json") == {
        "formatVersion": 1,
        "id": "en-test",
        "version": 1,
        "name": "Test Edition",
        "abbreviation": "TST",
        "language": "en",
        "direction": "ltr",
        "license": "Public domain",
        "attribution": "Test Edition. Public domain.",
        "books": [{"id": "PSA", "chapterCount": 2}, {"id": "MAT", "chapterCount": 1}],
    }


def test_writes_a_title_only_for_a_chapter_that_has_one():
    scripture = create_scripture({"PSA 2:1": "one", "PSA 3:1": "two"})
    scripture.titles[ChapterReference("PSA", 3)] = "Of David"

    assert read_member(create_pack(scripture), "books/PSA.json")["chapters"] == [
        {"chapter": 2, "verses": [{"verse": 1, "text": "one"}]},
        {"chapter": 3, "title": "Of David", "verses": [{"verse": 1, "text": "two"}]},
    ]


def test_writes_canonical_references_only_where_they_differ():
    scripture = create_scripture({"3JN 1:14": "one", "3JN 1:15": "two"})

    book = read_member(create_pack(scripture, "3JN 1:14-15 = 3JN 1:14"), "books/3JN.json")

    assert book["chapters"][0]["verses"] == [
        {"verse": 14, "text": "one"},
        {"verse": 15, "text": "two", "canonicalRefs": ["3JN 1:14"]},
    ]


def test_orders_verses_by_printed_number():
    scripture = create_scripture({"PSA 1:10": "ten", "PSA 1:2": "two"})

    book = read_member(create_pack(scripture), "books/PSA.json")

    assert [verse["verse"] for verse in book["chapters"][0]["verses"]] == [2, 10]


def test_a_later_build_has_the_same_bytes(monkeypatch):
    scripture = create_scripture({"PSA 1:1": "one"})
    first_pack = create_pack(scripture)
    next_day = time.time() + 86_400
    monkeypatch.setattr(time, "time", lambda: next_day)

    assert create_pack(scripture).getvalue() == first_pack.getvalue()
