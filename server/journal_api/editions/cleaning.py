"""Turns parsed source text into plain NFC text."""

import re
import unicodedata
from collections.abc import Sequence

from journal_api.editions.catalog import CatalogEntry, Replacement
from journal_api.editions.scripture import Scripture, VerseReference
from journal_api.editions.uppercase_openings import recase_openings


def clean_scripture(scripture: Scripture, entry: CatalogEntry) -> Scripture:
    cleaned = Scripture()
    for chapter_reference, title in scripture.titles.items():
        title_reference = VerseReference(*chapter_reference, 0)
        cleaned.titles[chapter_reference] = clean_text(title, title_reference, entry.replacements)

    for reference, source_text in scripture.verses.items():
        text = clean_text(source_text, reference, entry.replacements)
        if reference.verse == 1 and (title_match := _find_title(text, entry.title_pattern)):
            cleaned.titles[reference.chapter_reference] = title_match[1]
            text = text[title_match.end() :].lstrip()
        # A verse without letters ("[]", "...", "-") is a placeholder for an absent verse.
        if any(character.isalpha() for character in text):
            cleaned.add_verse(reference, text)

    if entry.has_uppercase_openings:
        cleaned.verses = recase_openings(cleaned.verses)
    return cleaned


def clean_text(text: str, reference: VerseReference, replacements: Sequence[Replacement]) -> str:
    scopes = (None, reference.book_id, str(reference.chapter_reference), str(reference))
    text = normalize_text(text)
    for rule in replacements:
        if rule.scope in scopes:
            text = rule.pattern.sub(rule.replacement, text)
    return normalize_text(text)


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _find_title(text: str, title_pattern: re.Pattern[str] | None) -> re.Match[str] | None:
    return title_pattern.match(text) if title_pattern else None
