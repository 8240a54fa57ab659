import json
import math
import re

import pytest

from tests.editions.corpus import CATALOG, REPOSITORY_DIRECTORY, load_edition

CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "src" / "data"
# Psalm titles, the deuterocanonical books, and the Greek additions to Daniel and Esther.
OUTSIDE_KJV = re.compile(r"PSA \d+:0$|(TOB|JDT|WIS|SIR|BAR|[12]MA|S3Y) |DAN 1[34]:|EST 1\d:")
WINDOW_VERSE_COUNT = 10
ABSENT_VERSES = {
    "en-dra": "GEN 49:32, SNG 1:1",
    "de-luther1912": "NUM 20:29",
    "de-elberfelder1905": "MAT 23:14, ACT 8:37, ACT 15:34",
    "fr-lsg1910": "MRK 9:44, MRK 9:46",
    "hr-kok": "MAT 17:21, MAT 23:14, MRK 15:28, LUK 23:17, ACT 8:37, ACT 15:34, ACT 24:7, "
    "ACT 28:29, ROM 16:24",
    "en-bbe": "1SA 13:1, 1KI 15:6, 2KI 11:6, JOB 34:29, JOB 34:30, JOB 34:31, JOB 34:32, "
    "JOB 34:33, JOB 36:16, JOB 36:17, JOB 36:18, JOB 36:19, JOB 36:20, JOB 40:1, PSA 90:5, "
    "ISA 23:13, JER 15:11, EZK 21:13, EZK 40:30, EZK 41:21, MAT 17:21, MAT 18:11, MAT 23:14, "
    "MRK 7:16, MRK 9:44, MRK 9:46, MRK 11:26, MRK 15:28, LUK 17:36, LUK 23:17, JHN 5:4, "
    "ACT 8:37, ACT 15:34, ACT 24:7, ACT 28:29, ROM 16:24",
}


@pytest.mark.parametrize(
    ("edition_id", "canonical", "expected_printed", "expected_words"),
    [
        ("en-dra", "PSA 23:1", ["PSA 22:1"], "The Lord ruleth me"),
        ("en-dra", "PSA 51:0", ["PSA 50:1", "PSA 50:2"], "Nathan the prophet"),
        ("en-dra", "PSA 51:10", ["PSA 50:12"], "Create a clean heart"),
        ("en-dra", "PSA 13:5", ["PSA 12:6"], "I have trusted in thy mercy"),
        ("en-dra", "PSA 4:8", ["PSA 4:9", "PSA 4:10"], "I will sleep"),
        ("en-dra", "PSA 100:1", ["PSA 99:2"], "Sing joyfully"),
        ("en-dra", "PSA 116:1", ["PSA 114:1"], "I have loved"),
        ("en-dra", "PSA 116:15", ["PSA 115:6"], "Precious in the sight"),
        ("en-dra", "PSA 119:105", ["PSA 118:105"], "a lamp to my feet"),
        ("en-dra", "PSA 147:12", ["PSA 147:1"], "O Jerusalem"),
        ("en-dra", "DAN 3:25", ["DAN 3:92"], "I see four men"),
        ("en-dra", "DAN 4:1", ["DAN 3:98"], "Nabuchodonosor the king"),
        ("en-dra", "PSA 115:1", ["PSA 113:9"], "Not to us"),
        ("en-dra", "MRK 9:1", ["MRK 8:39"], "shall not taste death"),
        ("en-dra", "S3Y 1:1", ["DAN 3:24"], "midst of the flame"),
        ("en-dra", "MAT 5:4", ["MAT 5:5"], "they that mourn"),
        ("en-dra", "ROM 5:8", ["ROM 5:8", "ROM 5:9"], "Christ died for us"),
        ("en-dra", "EXO 40:14", ["EXO 40:13"], "the holy vestments"),
        ("en-dra", "EXO 40:16", ["EXO 40:14"], "And Moses did all"),
        ("en-dra", "ACT 8:8", ["ACT 8:9"], "great joy in that city"),
        ("en-dra", "1TH 4:16", ["1TH 4:15"], "the Lord himself"),
        ("en-bbe", "PHP 1:17", ["PHP 1:16"], "from love"),
        ("ar-svd", "1TI 6:21", ["1TI 6:21", "1TI 6:22"], "مَعَكَ"),
        ("de-elberfelder1905", "LUK 1:46", ["LUK 1:46", "LUK 1:47"], "Meine Seele erhebt"),
        ("de-luther1912", "1KI 22:43", ["1KI 22:42", "1KI 22:43"], "in allem Wege"),
        ("es-rv1909", "1CH 21:17", ["1CH 21:18"], "dijo David á Dios"),
        ("es-rv1909", "JDG 14:19", ["JDG 14:20"], "el espíritu de Jehová"),
        ("es-rv1909", "JOB 40:4", ["JOB 39:30"], "yo soy vil"),
        ("es-rv1909", "JON 1:17", ["JON 2:1"], "un gran pez"),
        ("fr-lsg1910", "PSA 23:1", ["PSA 23:1"], "mon berger"),
        ("fr-lsg1910", "PSA 51:10", ["PSA 51:12"], "un cœur pur"),
        ("fr-lsg1910", "ISA 9:6", ["ISA 9:5"], "un enfant nous est né"),
        ("fr-lsg1910", "LEV 6:8", ["LEV 6:1"], "parla à Moïse"),
        ("fr-lsg1910", "MRK 9:43", ["MRK 9:43", "MRK 9:44"], "les deux mains"),
        ("pt-blivre", "LUK 4:18", ["LUK 4:18", "LUK 4:19"], "liberdade aos cativos"),
        ("hr-kok", "2CO 1:14", ["2CO 1:13"], "biti na ponos"),
    ],
)
def test_maps_a_difficult_verse(edition_id, canonical, expected_printed, expected_words):
    edition = load_edition(edition_id)

    assert edition.printed_by_canonical[canonical] == expected_printed
    assert expected_words in " ".join(edition.texts[printed] for printed in expected_printed)


def list_missing_references(edition, references):
    """List the references that the edition lacks, apart from testaments that it lacks."""
    return [
        reference
        for reference in references
        if reference not in edition.printed_by_canonical and reference[:3] in edition.books
    ]


@pytest.mark.parametrize("edition_id", CATALOG)
def test_has_every_kjv_verse_except_the_known_omissions(edition_id):
    missing = list_missing_references(load_edition(edition_id), load_edition("en-kjv").texts)

    assert ", ".join(missing) == ABSENT_VERSES.get(edition_id, "")


@pytest.mark.parametrize("edition_id", CATALOG)
def test_maps_only_known_additions_outside_the_kjv(edition_id):
    additions = load_edition(edition_id).printed_by_canonical.keys() - load_edition("en-kjv").texts

    assert [reference for reference in additions if not OUTSIDE_KJV.match(reference)] == []


def find_shifted_references(edition, printed_by_canonical):
    """Find runs of verses whose lengths fit the KJV's much better one verse earlier or later."""
    kjv_texts = load_edition("en-kjv").texts
    references = [
        reference
        for reference in kjv_texts
        if (printed := printed_by_canonical.get(reference))
        and len(printed) == len(edition.canonical_by_printed[printed[0]]) == 1
    ]
    kjv_lengths = [math.log(len(kjv_texts[key])) for key in references]
    lengths = [math.log(len(edition.texts[printed_by_canonical[key][0]])) for key in references]
    length_bias = (sum(lengths) - sum(kjv_lengths)) / len(references)
    errors = {
        offset: [
            abs(lengths[index] - length_bias - kjv_lengths[index + offset])
            for index in range(1, len(references) - 1)
        ]
        for offset in (-1, 0, 1)
    }

    def sum_errors(offset, start):
        return sum(errors[offset][start : start + WINDOW_VERSE_COUNT])

    return [
        references[start + 1]
        for start in range(len(errors[0]) - WINDOW_VERSE_COUNT)
        if sum_errors(0, start) > 2 * min(sum_errors(-1, start), sum_errors(1, start)) + 0.5
    ]


@pytest.mark.parametrize("edition_id", CATALOG)
def test_verse_lengths_follow_the_kjv(edition_id):
    edition = load_edition(edition_id)

    assert find_shifted_references(edition, edition.printed_by_canonical) == []


def test_verse_lengths_reveal_an_unmapped_shift_inside_a_chapter():
    edition = load_edition("es-rv1909")
    printed_numbering = {printed: [printed] for printed in edition.texts}

    assert "1CH 21:17" in find_shifted_references(edition, printed_numbering)


def read_content(file_name):
    return json.loads((CONTENT_DIRECTORY / file_name).read_bytes())


def format_references(items):
    return [f"{item['bookId']} {item['chapter']}:{item['verse']}" for item in items]


@pytest.mark.parametrize("edition_id", sorted(CATALOG.keys() - {"hr-kok"}))
def test_a_full_edition_has_all_365_daily_verses(edition_id):
    references = set(format_references(read_content("dailyEntries.json")))

    assert len(references & load_edition(edition_id).printed_by_canonical.keys()) == 365


@pytest.mark.parametrize("edition_id", CATALOG)
def test_has_every_curated_verse_of_its_testaments(edition_id):
    theme_items = [item for theme in read_content("themes.json") for item in theme["refs"]]
    references = format_references(read_content("dailyEntries.json") + theme_items)

    assert list_missing_references(load_edition(edition_id), references) == []
