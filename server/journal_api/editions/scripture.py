"""The in-memory form of an edition's text, shared by all build stages."""

from dataclasses import dataclass, field
from typing import NamedTuple

from journal_api.editions.books import SUPPORTED_BOOK_IDS
from journal_api.editions.errors import CorruptSourceError


class ChapterReference(NamedTuple):
    book_id: str
    chapter: int

    def __str__(self) -> str:
        return f"{self.book_id} {self.chapter}"


class VerseReference(NamedTuple):
    book_id: str
    chapter: int
    verse: int

    @property
    def chapter_reference(self) -> ChapterReference:
        return ChapterReference(self.book_id, self.chapter)

    def __str__(self) -> str:
        return f"{self.book_id} {self.chapter}:{self.verse}"


@dataclass
class Scripture:
    """Verses and chapter titles by printed reference, in the source's order."""

    verses: dict[VerseReference, str] = field(default_factory=dict)
    titles: dict[ChapterReference, str] = field(default_factory=dict)

    def add_verse(self, reference: VerseReference, text: str) -> None:
        if reference.book_id not in SUPPORTED_BOOK_IDS:
            raise CorruptSourceError(f"unsupported book id {reference.book_id!r}")
        if reference in self.verses:
            raise CorruptSourceError(f"duplicate verse {reference}")
        self.verses[reference] = text
