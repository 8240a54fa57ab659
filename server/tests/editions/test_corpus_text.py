import hashlib
import json
import re
import unicodedata

import pytest

from tests.editions.corpus import CATALOG, load_edition

MAX_PACK_BYTES = 3_000_000
MARKUP = re.compile(
    r"""
    [<>{}#*|_\\\ufeff] | &\w+;                  # tags, entities and marks
    | \d+[:.]\d+ | \[\] | \[\d                  # references and placeholders
    | \s\s | ^\s | \s$ | (?<!\.\.\.)\s[,;:?!]   # spacing, except after an ellipsis
    | [a-z][,;:!?]?[A-Z]                        # joined words
    | manuscript | Dieser\ Vers                 # editorial notes
    """,
    re.VERBOSE,
)
# Edition id: (book count, chapter count, verse count, title count).
EXPECTED_COUNTS = {
    "en-kjv": (66, 1189, 31102, 116),
    "en-bbe": (66, 1189, 31067, 116),
    "en-dra": (73, 1334, 35811, 0),
    "ar-svd": (66, 1189, 31104, 0),
    "de-luther1912": (66, 1189, 31102, 0),
    "de-elberfelder1905": (66, 1189, 31099, 0),
    "es-rv1909": (66, 1189, 31087, 0),
    "fr-lsg1910": (66, 1189, 31170, 0),
    "pt-blivre": (66, 1189, 31102, 115),
    "hr-kok": (27, 260, 7947, 0),
}
# Edition id: (catalog version, digest of its books). Installed apps update only when the version
# increases, so a change of digest needs a new version here and in the catalog.
RELEASED_CONTENT = {
    "en-kjv": (1, "fdce762b1a03"),
    "en-bbe": (2, "722b30f4e715"),
    "en-dra": (2, "8404b198070e"),
    "ar-svd": (1, "d9da8eee2f9f"),
    "de-luther1912": (2, "1e6030c178e0"),
    "de-elberfelder1905": (1, "0f136de2d777"),
    "es-rv1909": (1, "50caf5a4b8b3"),
    "fr-lsg1910": (1, "0eb094112740"),
    "pt-blivre": (1, "9e4ba388848e"),
    "hr-kok": (1, "94f54637b2e8"),
}


def list_texts(edition):
    return (edition.titles | edition.texts).items()


@pytest.mark.parametrize("edition_id", EXPECTED_COUNTS)
def test_has_every_book_chapter_verse_and_title(edition_id):
    edition = load_edition(edition_id)
    chapter_count = sum(len(book["chapters"]) for book in edition.books.values())

    counts = (len(edition.books), chapter_count, len(edition.texts), len(edition.titles))

    assert counts == EXPECTED_COUNTS[edition_id]


@pytest.mark.parametrize("edition_id", CATALOG)
def test_numbers_chapters_consecutively(edition_id):
    for book in load_edition(edition_id).books.values():
        numbers = [chapter["chapter"] for chapter in book["chapters"]]
        assert numbers == list(range(1, len(numbers) + 1))


@pytest.mark.parametrize("edition_id", CATALOG)
def test_pack_is_within_the_size_limit(edition_id):
    assert load_edition(edition_id).size_bytes <= MAX_PACK_BYTES


@pytest.mark.parametrize("edition_id", CATALOG)
def test_text_has_no_markup(edition_id):
    texts = list_texts(load_edition(edition_id))

    assert {reference: text for reference, text in texts if MARKUP.search(text)} == {}


@pytest.mark.parametrize("edition_id", CATALOG)
def test_text_is_nfc(edition_id):
    texts = list_texts(load_edition(edition_id))

    assert [key for key, text in texts if not unicodedata.is_normalized("NFC", text)] == []


@pytest.mark.parametrize("edition_id", RELEASED_CONTENT)
def test_content_changes_only_with_the_version(edition_id):
    digest = hashlib.sha256(json.dumps(load_edition(edition_id).books).encode()).hexdigest()

    assert (CATALOG[edition_id].version, digest[:12]) == RELEASED_CONTENT[edition_id]
