"""The Aionian Bible's tab-separated format: book number, book code, chapter, verse, text."""

from pathlib import Path

from journal_api.editions.books import BOOK_ID_BY_NUMBER
from journal_api.editions.scripture import Scripture, VerseReference


def parse_aionian_tsv(source_path: Path) -> Scripture:
    scripture = Scripture()
    for line in source_path.read_text(encoding="utf-8-sig").splitlines():
        if not line or line.startswith(("#", "INDEX\t")):
            continue
        # The book code column is not USFM (MAR, JOH), so the book number identifies the book.
        book_number, _, chapter, verse, text = line.split("\t")
        book_id = BOOK_ID_BY_NUMBER[int(book_number)]
        scripture.add_verse(VerseReference(book_id, int(chapter), int(verse)), text)
    return scripture
