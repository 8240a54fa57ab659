"""The JSON format of midvash/bible-data: nested books, chapters and verses."""

import json
from pathlib import Path

from journal_api.editions.books import BOOK_ID_BY_NUMBER
from journal_api.editions.scripture import Scripture, VerseReference


def parse_midvash_json(source_path: Path) -> Scripture:
    scripture = Scripture()
    for book in json.loads(source_path.read_bytes())["books"]:
        book_id = BOOK_ID_BY_NUMBER[book["bookId"]]
        for chapter in book["chapters"]:
            for verse in chapter["verses"]:
                reference = VerseReference(book_id, chapter["chapter"], verse["number"])
                scripture.add_verse(reference, verse["text"])
    return scripture
