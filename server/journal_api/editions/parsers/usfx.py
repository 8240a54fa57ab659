"""USFX, eBible.org's XML format. Chapters and verses are milestones, not containers."""

from collections.abc import Iterator
from pathlib import Path
from typing import IO
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from journal_api.editions.scripture import ChapterReference, Scripture, VerseReference

# Footnotes, cross-references, quotation references, section headings and figures.
EDITORIAL_TAGS = frozenset({"f", "fe", "x", "rq", "s", "fig"})
# Paragraph styles of parallel references and major section headings.
EDITORIAL_PARAGRAPH_STYLES = frozenset({"r", "mr", "ms", "sr", "qa"})
MILESTONE_TAGS = frozenset({"c", "v", "ve"})
BLOCK_TAGS = frozenset({"p", "q", "b", "d", "tr", "tc", "th"})


def parse_usfx(source_path: Path) -> Scripture:
    with source_path.open("rb") as source_file:
        return _parse_document(source_file)


def parse_usfx_zip(source_path: Path) -> Scripture:
    with ZipFile(source_path) as archive:
        (member_name,) = (name for name in archive.namelist() if name.endswith("_usfx.xml"))
        with archive.open(member_name) as source_file:
            return _parse_document(source_file)


def _parse_document(source_file: IO[bytes]) -> Scripture:
    scripture = Scripture()
    for _, element in iterparse(source_file):
        if element.tag == "book":
            _add_book(scripture, element)
            # Word-level markup makes a whole document's tree several hundred megabytes.
            element.clear()
    return scripture


def _add_book(scripture: Scripture, book: Element) -> None:
    chapter_reference = ChapterReference(book.attrib["id"], 0)
    open_verse: VerseReference | None = None
    for token in _iterate_tokens(book):
        if isinstance(token, str):
            if open_verse is not None:
                scripture.verses[open_verse] += token
        elif token.tag == "v":
            open_verse = VerseReference(*chapter_reference, int(token.attrib["id"]))
            scripture.add_verse(open_verse, "")
        elif token.tag == "d":
            if VerseReference(*chapter_reference, 1) not in scripture.verses:
                parts = (part for part in _iterate_tokens(token) if isinstance(part, str))
                scripture.titles[chapter_reference] = "".join(parts)
        else:
            open_verse = None
            if token.tag == "c":
                chapter_reference = chapter_reference._replace(chapter=int(token.attrib["id"]))


def _iterate_tokens(element: Element) -> Iterator[str | Element]:
    """Yield text, milestones and titles in document order, without editorial content."""
    yield element.text or ""
    for child in element:
        if child.tag in MILESTONE_TAGS or (child.tag == "d" and child.find("v") is None):
            yield child
        elif child.tag not in EDITORIAL_TAGS and child.get("sfm") not in EDITORIAL_PARAGRAPH_STYLES:
            yield from _iterate_tokens(child)
        if child.tag in BLOCK_TAGS:
            yield " "
        yield child.tail or ""
