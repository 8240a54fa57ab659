import json
from zipfile import ZipFile

import pytest

from journal_api.editions.cleaning import clean_scripture
from journal_api.editions.errors import CorruptSourceError
from journal_api.editions.parsers import parse_source
from tests.editions.factories import create_entry, get_texts


@pytest.fixture
def parse(tmp_path):
    def parse_contents(source_format, *contents):
        paths = [tmp_path / f"source-{index}" for index in range(len(contents))]
        for path, content in zip(paths, contents, strict=True):
            path.write_text(content, encoding="utf-8")
        return clean_scripture(parse_source(source_format, paths), create_entry())

    return parse_contents


def create_usfx(chapter_content, book_id="PSA"):
    return f'<usfx><book id="{book_id}"><h>Psalms</h><c id="3"/>{chapter_content}</book></usfx>'


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param('<w s="H1">one</w> <add>two</add>', id="word tags"),
        pytest.param("one<f><ft>Or: <fq>first</fq></ft></f> two", id="footnote"),
        pytest.param("one\n<x><xo>3.1</xo><xt>Gen 1:1</xt></x>two", id="cross-reference"),
        pytest.param("one two<rq><ref>Isaiah 7:14</ref></rq>", id="quotation reference"),
        pytest.param("one</p><q>two</q><p>", id="paragraph break"),
        pytest.param('one</p><s>Heading</s><p sfm="r">Ps 4</p><p>two', id="heading in a verse"),
    ],
)
def test_usfx_keeps_only_the_verse_words(parse, markup):
    scripture = parse("usfx", create_usfx(f'<p><v id="1"/>{markup}<ve/></p>'))

    assert get_texts(scripture) == {"PSA 3:1": "one two"}


def test_usfx_ends_a_verse_at_the_next_milestone_when_it_has_no_end_tag(parse):
    document = create_usfx('<v id="1"/>one<v id="2"/>two<c id="4"/>label<v id="1"/>three')

    texts = get_texts(parse("usfx", document))

    assert texts == {"PSA 3:1": "one", "PSA 3:2": "two", "PSA 4:1": "three"}


def test_usfx_ignores_text_outside_verses(parse):
    document = create_usfx('<p>Introduction</p><p><v id="1"/>one<ve/>Afterword</p>')

    assert get_texts(parse("usfx", document)) == {"PSA 3:1": "one"}


def test_usfx_reads_a_descriptive_title_as_the_chapter_title(parse):
    document = create_usfx('<d>Of <add>David</add><f>note</f></d><v id="1"/>one<ve/>')

    assert parse("usfx", document).titles == {("PSA", 3): "Of David"}


def test_usfx_keeps_a_title_that_is_numbered_as_a_verse(parse):
    document = create_usfx('<d><v id="1"/>Of David<ve/></d>')

    assert get_texts(parse("usfx", document)) == {"PSA 3:1": "Of David"}


def test_usfx_accepts_a_byte_order_mark(parse):
    assert get_texts(parse("usfx", "\ufeff" + create_usfx('<v id="1"/>one'))) == {"PSA 3:1": "one"}


def test_usfx_zip_reads_the_usfx_member(tmp_path):
    archive_path = tmp_path / "source.zip"
    with ZipFile(archive_path, "w") as archive:
        archive.writestr("BookNames.xml", "<BookNames/>")
        archive.writestr("test_usfx.xml", create_usfx('<v id="1"/>one'))

    assert get_texts(parse_source("usfx-zip", [archive_path])) == {"PSA 3:1": "one"}


def test_aionian_tsv_identifies_books_by_number_and_skips_headers(parse):
    content = "# Bible Name: Test\nINDEX\tBOOK\tCHAPTER\tVERSE\tTEXT\n041\tMAR\t001\t002\tone\n"

    assert get_texts(parse("aionian-tsv", content)) == {"MRK 1:2": "one"}


def test_midvash_json_identifies_books_by_number(parse):
    chapter = {"chapter": 3, "verses": [{"number": 2, "text": "one"}]}
    content = json.dumps({"books": [{"book": "Ps", "bookId": 19, "chapters": [chapter]}]})

    assert get_texts(parse("midvash-json", content)) == {"PSA 3:2": "one"}


def parse_kjv_psalm(parse, chapter):
    verse_name = f"Psalms {chapter}:1"
    layout = [["TXT", "Preface"], *[["BOOK", "Name"]] * 19, ["CHAPTER", chapter]]
    layout += [["TXT", "Heading"], ["VERSE", verse_name], ["TXT", "Subscription"]]
    return parse("kjv-json", json.dumps({verse_name: "one"}), json.dumps(layout))


def test_kjv_json_reads_the_verses_that_the_layout_names(parse):
    assert get_texts(parse_kjv_psalm(parse, 3)) == {"PSA 3:1": "one"}


def test_kjv_json_reads_only_the_text_before_a_first_verse_as_a_title(parse):
    assert parse_kjv_psalm(parse, 3).titles == {("PSA", 3): "Heading"}


def test_kjv_json_does_not_read_an_acrostic_heading_as_a_title(parse):
    assert parse_kjv_psalm(parse, 119).titles == {}


@pytest.mark.parametrize(
    ("source_format", "content", "message"),
    [
        ("usfx", "<usfx><book", "source-0 is not valid usfx"),
        ("usfx", create_usfx('<v id="1-2"/>one'), "source-0 is not valid usfx"),
        ("usfx", create_usfx('<v id="1"/>one<v id="1"/>two'), "duplicate verse PSA 3:1"),
        ("usfx", create_usfx('<v id="1"/>one', book_id="XYZ"), "unsupported book id 'XYZ'"),
        ("usfx", "<usfx/>", "source-0 contains no verses"),
        ("usfx-zip", "not a zip", "source-0 is not valid usfx-zip"),
        ("midvash-json", "[]", "source-0 is not valid midvash-json"),
        ("aionian-tsv", "099\tXYZ\t001\t001\tone", "source-0 is not valid aionian-tsv"),
    ],
)
def test_refuses_a_malformed_source(parse, source_format, content, message):
    with pytest.raises(CorruptSourceError, match=message):
        parse(source_format, content)
