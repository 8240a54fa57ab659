import pytest
from hypothesis import given
from hypothesis import strategies as st

from journal_api.editions.catalog import load_catalog
from journal_api.editions.cleaning import clean_scripture, normalize_text
from tests.editions.factories import create_entry, create_scripture, get_texts

CATALOG = {entry.id: entry for entry in load_catalog()}


def clean_texts(texts_by_reference, entry):
    return get_texts(clean_scripture(create_scripture(texts_by_reference), entry))


@given(st.text())
def test_normalizing_twice_changes_nothing(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@given(st.lists(st.text("abé", min_size=1)), st.text(" \n\t\u00a0", min_size=1))
def test_normalizing_keeps_every_word_separate(words, whitespace):
    assert normalize_text(whitespace + whitespace.join(words)) == " ".join(words)


def test_composes_accents():
    assert normalize_text("e\u0301") == "é"


@pytest.mark.parametrize("placeholder", ["[]", "...", "***", "-", ""])
def test_drops_a_placeholder_verse(placeholder):
    assert clean_texts({"MAT 17:21": placeholder}, create_entry()) == {}


@pytest.mark.parametrize(
    ("scope", "expected"),
    [(None, "bbbb"), ("PSA", "bbba"), ("PSA 1", "bbaa"), ("PSA 1:1", "baaa")],
)
def test_limits_a_replacement_to_its_scope(scope, expected):
    rule = {"description": "Test", "pattern": "a", "replacement": "b", "scope": scope}
    texts = dict.fromkeys(["PSA 1:1", "PSA 1:10", "PSA 10:1", "PRO 1:1"], "a")

    assert "".join(clean_texts(texts, create_entry(replacements=[rule])).values()) == expected


def test_moves_an_embedded_title_to_the_chapter():
    source = create_scripture({"PSA 3:1": "<A Psalm.> Lord, how"})

    cleaned = clean_scripture(source, CATALOG["en-bbe"])

    assert cleaned.titles == {("PSA", 3): "A Psalm."}
    assert get_texts(cleaned) == {"PSA 3:1": "Lord, how"}


@pytest.mark.parametrize(
    ("edition_id", "reference", "source_text", "expected"),
    [
        ("en-kjv", "GEN 1:4", "# that [it was] good", "that it was good"),
        ("en-bbe", "PSA 119:9", "<BETH> How may", "How may"),
        ("en-dra", "PSA 7:1", "of Jemini. [2 Kings 16]", "of Jemini."),
        ("en-dra", "LAM 3:22", "Heth. The mercies", "The mercies"),
        ("de-luther1912", "1SA 20:42", "ewiglich. [21:1] Und", "ewiglich. Und"),
        ("de-elberfelder1905", "LEV 6:1", "(05:20) Gehet [und] sehet", "Gehet [und] sehet"),
        ("es-rv1909", "HEB 13:25", "Amén. Fué escrita á los Hebreos.", "Amén."),
        ("pt-blivre", "PSA 20:9", "Salva\n-nos ,SENHOR!", "Salva-nos, SENHOR!"),
        ("pt-blivre", "PSA 22:10", "saí d\no útero", "saí do útero"),
        ("hr-kok", "MRK 16:9", "(note: Some manuscripts end here.) Isus", "Isus"),
    ],
)
def test_applies_the_rules_of_each_edition(edition_id, reference, source_text, expected):
    assert clean_texts({reference: source_text}, CATALOG[edition_id]) == {reference: expected}


@pytest.mark.parametrize(
    ("opening", "expected"),
    [
        ("EN el principio", "En el principio"),
        ("Y HABLÓ Jehová", "Y habló Jehová"),
        ("Y JEHOVÁ habló", "Y Jehová habló"),
        ("DE OCHO años", "De ocho años"),
        ("Salmo de David. ¡OH Jehová", "Salmo de David. ¡Oh Jehová"),
        ("ALABAD á JAH", "Alabad á JAH"),
    ],
)
def test_recases_an_uppercase_chapter_opening(opening, expected):
    texts = {"GEN 1:1": opening, "GEN 1:2": "Y dijo Jehová"}

    assert clean_texts(texts, create_entry(has_uppercase_openings=True))["GEN 1:1"] == expected


def test_keeps_uppercase_words_after_the_first_verse():
    texts = {"EXO 3:14": "YO SOY EL QUE SOY"}

    assert clean_texts(texts, create_entry(has_uppercase_openings=True)) == texts
