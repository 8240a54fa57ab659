"""Restores ordinary case where a source prints each chapter's opening words in capitals."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping

from journal_api.editions.scripture import VerseReference

WORD = re.compile(r"\w+")
MID_SENTENCE_WORD = re.compile(r"(?<=[\w,] )\w+")
SENTENCE_START = re.compile(r"(^|[.:?!] )[¿¡(]*$")


def recase_openings(verses: Mapping[VerseReference, str]) -> dict[VerseReference, str]:
    proper_nouns = _find_proper_nouns(verses.values())
    return {
        reference: _recase_opening(text, proper_nouns) if reference.verse == 1 else text
        for reference, text in verses.items()
    }


def _find_proper_nouns(texts: Iterable[str]) -> set[str]:
    """Return the words that the edition usually capitalizes inside a sentence."""
    word_counts = Counter(word for text in texts for word in MID_SENTENCE_WORD.findall(text))
    return {
        word
        for word, count in word_counts.items()
        if word.istitle() and count > word_counts[word.lower()]
    }


def _recase_opening(text: str, proper_nouns: set[str]) -> str:
    """Recase the first run of uppercase words. Later ones (JAH, inscriptions) are deliberate."""
    has_run_started = False
    for match in WORD.finditer(text):
        word = match[0]
        if word.isupper() and len(word) > 1:
            has_run_started = True
            prefix = text[: match.start()]
            is_capitalized = SENTENCE_START.search(prefix) or word.capitalize() in proper_nouns
            recased_word = word.capitalize() if is_capitalized else word.lower()
            text = prefix + recased_word + text[match.end() :]
        elif has_run_started:
            break
    return text
