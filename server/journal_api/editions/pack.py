"""The pack format: a reproducible zip of a manifest and one JSON file per book."""

import io
import json
from collections import defaultdict
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from journal_api.editions.schemas import EditionMetadata, PackManifest
from journal_api.editions.scripture import ChapterReference, Scripture, VerseReference
from journal_api.editions.versification import Versification

MANIFEST_NAME = "manifest.json"
UNIX_SYSTEM_CODE = 3

JsonObject = dict[str, object]


def get_pack_path(pack_directory: Path, edition_id: str) -> Path:
    return pack_directory / f"{edition_id}.zip"


def read_manifest(pack_path: Path) -> PackManifest:
    with ZipFile(pack_path) as archive:
        return PackManifest.model_validate_json(archive.read(MANIFEST_NAME))


def serialize_pack(
    metadata: EditionMetadata, scripture: Scripture, versification: Versification
) -> bytes:
    chapters_by_book = _serialize_chapters(scripture, versification)
    books = [
        {"id": book_id, "chapter_count": len(chapters)}
        for book_id, chapters in chapters_by_book.items()
    ]
    manifest = PackManifest.model_validate({**metadata.dump_metadata(), "books": books})

    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        _write_member(archive, MANIFEST_NAME, manifest.model_dump(by_alias=True))
        for book_id, chapters in chapters_by_book.items():
            _write_member(archive, f"books/{book_id}.json", {"chapters": chapters})
    return buffer.getvalue()


def _serialize_chapters(
    scripture: Scripture, versification: Versification
) -> dict[str, list[JsonObject]]:
    verses_by_chapter: dict[ChapterReference, list[JsonObject]] = defaultdict(list)
    for reference, text in sorted(scripture.verses.items()):
        verse = _serialize_verse(reference, text, versification)
        verses_by_chapter[reference.chapter_reference].append(verse)

    # Books keep the source's order; chapters and verses ascend.
    chapters_by_book: dict[str, list[JsonObject]] = {
        reference.book_id: [] for reference in scripture.verses
    }
    for chapter_reference, verses in verses_by_chapter.items():
        chapter: JsonObject = {"chapter": chapter_reference.chapter}
        if title := scripture.titles.get(chapter_reference):
            chapter["title"] = title
        chapters_by_book[chapter_reference.book_id].append({**chapter, "verses": verses})
    return chapters_by_book


def _serialize_verse(
    reference: VerseReference, text: str, versification: Versification
) -> JsonObject:
    verse: JsonObject = {"verse": reference.verse, "text": text}
    canonical_references = versification.get(reference, [reference])
    if canonical_references != [reference]:
        verse["canonicalRefs"] = [str(canonical) for canonical in canonical_references]
    return verse


def _write_member(archive: ZipFile, member_name: str, content: JsonObject) -> None:
    # ZipInfo's fixed default date and a fixed system code keep the bytes reproducible.
    member = ZipInfo(member_name)
    member.create_system = UNIX_SYSTEM_CODE
    serialized = json.dumps(content, ensure_ascii=False, separators=(",", ":"))
    archive.writestr(member, serialized, compress_type=ZIP_DEFLATED)
