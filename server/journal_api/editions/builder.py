"""Builds one edition's pack, and decides whether an existing pack is current."""

import hashlib
from pathlib import Path

from journal_api.editions.catalog import CatalogEntry
from journal_api.editions.cleaning import clean_scripture
from journal_api.editions.files import compute_file_sha256, write_atomically
from journal_api.editions.pack import get_pack_path, serialize_pack
from journal_api.editions.parsers import parse_source
from journal_api.editions.sources import SourceResolver
from journal_api.editions.versification import (
    check_versification,
    parse_table,
    read_table,
)

BUILDER_DIRECTORY = Path(__file__).parent


def build_pack(entry: CatalogEntry, resolver: SourceResolver, pack_directory: Path) -> Path:
    source_paths = [resolver.resolve_path(source) for source in entry.sources]
    scripture = clean_scripture(parse_source(entry.format, source_paths), entry)
    versification = parse_table(read_table(entry.id))
    check_versification(versification, scripture)

    pack_path = get_pack_path(pack_directory, entry.id)
    write_atomically(pack_path, serialize_pack(entry, scripture, versification))
    write_atomically(_get_fingerprint_path(pack_path), _compute_fingerprint(entry, pack_path))
    return pack_path


def is_pack_current(entry: CatalogEntry, pack_directory: Path) -> bool:
    pack_path = get_pack_path(pack_directory, entry.id)
    fingerprint_path = _get_fingerprint_path(pack_path)
    return (
        pack_path.is_file()
        and fingerprint_path.is_file()
        and fingerprint_path.read_bytes() == _compute_fingerprint(entry, pack_path)
    )


def remove_pack(entry: CatalogEntry, pack_directory: Path) -> None:
    pack_path = get_pack_path(pack_directory, entry.id)
    pack_path.unlink(missing_ok=True)
    _get_fingerprint_path(pack_path).unlink(missing_ok=True)


def _get_fingerprint_path(pack_path: Path) -> Path:
    # Outside the zip, so that a builder change with the same output keeps the pack's ETag.
    return pack_path.with_suffix(".fingerprint")


def _compute_fingerprint(entry: CatalogEntry, pack_path: Path) -> bytes:
    """Hash the pack with all its inputs. The catalog entry contains the sources' hashes."""
    file_paths = [pack_path, *sorted(BUILDER_DIRECTORY.rglob("*.py"))]
    parts = [
        entry.model_dump_json(),
        read_table(entry.id),
        *map(compute_file_sha256, file_paths),
    ]
    return hashlib.sha256("\0".join(parts).encode()).hexdigest().encode()
