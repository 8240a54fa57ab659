import pytest
from hypothesis import given
from hypothesis import strategies as st

from journal_api.editions.catalog import load_catalog
from journal_api.editions.errors import CorruptSourceError
from journal_api.editions.versification import TABLE_DIRECTORY, check_versification, parse_table
from tests.editions.factories import create_scripture


def parse_to_strings(table):
    return {
        str(printed): [str(reference) for reference in canonical]
        for printed, canonical in parse_table(table).items()
    }


@given(st.integers(1, 100), st.integers(0, 100), st.integers(1, 50))
def test_maps_ranges_of_equal_length_verse_by_verse(printed_start, canonical_start, verse_count):
    printed_end, canonical_end = printed_start + verse_count - 1, canonical_start + verse_count - 1
    table = f"PSA 22:{printed_start}-{printed_end} = PSA 23:{canonical_start}-{canonical_end}"

    assert parse_to_strings(table) == {
        f"PSA 22:{printed_start + offset}": [f"PSA 23:{canonical_start + offset}"]
        for offset in range(verse_count)
    }


def test_maps_each_part_of_a_split_verse():
    expected = {"PSA 4:9": ["PSA 4:8"], "PSA 4:10": ["PSA 4:8"]}

    assert parse_to_strings("PSA 4:9-10 = PSA 4:8") == expected


def test_maps_a_merged_verse_to_all_of_its_parts():
    expected = {"JOB 39:30": ["JOB 39:29", "JOB 39:30", "JOB 40:1"]}

    assert parse_to_strings("JOB 39:30 = JOB 39:29-30, JOB 40:1") == expected


def test_ignores_comments_and_blank_lines():
    assert parse_to_strings("# Titles\n\nPSA 3:1 = PSA 3:0  # title") == {"PSA 3:1": ["PSA 3:0"]}


@pytest.mark.parametrize(
    ("table", "message"),
    [
        ("PSA 3:1-3 = PSA 3:1-2", "line 1: 3 printed verses map to 2"),
        ("PSA 3:1 = PSA 3:0\nPSA 3:1 = PSA 3:2", "line 2: PSA 3:1 is already mapped"),
        ("PSA 3:2-1 = PSA 3:1", "line 1: descending verse range"),
        ("PSA 3:1", "line 1: invalid verse range"),
    ],
)
def test_refuses_an_invalid_rule_by_line_number(table, message):
    with pytest.raises(CorruptSourceError, match=message):
        parse_table(table)


def test_refuses_a_rule_for_a_verse_that_the_source_lacks():
    scripture = create_scripture({"PSA 3:1": "one"})

    with pytest.raises(CorruptSourceError, match="PSA 3:2"):
        check_versification(parse_table("PSA 3:2 = PSA 3:1"), scripture)


def test_every_table_belongs_to_a_catalog_entry():
    table_ids = {path.stem for path in TABLE_DIRECTORY.iterdir()}

    assert table_ids <= {entry.id for entry in load_catalog()}
