"""Describes the packs in the pack directory."""

import logging
import zlib
from functools import lru_cache
from pathlib import Path
from zipfile import BadZipFile

from pydantic import ValidationError

from journal_api.editions.books import NEW_TESTAMENT_BOOK_IDS
from journal_api.editions.files import compute_file_sha256
from journal_api.editions.pack import read_manifest
from journal_api.editions.schemas import Edition

logger = logging.getLogger(__name__)


def find_edition(pack_path: Path) -> Edition | None:
    """Return the pack's edition, or None if the pack is absent or unreadable."""
    try:
        status = pack_path.stat()
        return _read_edition(pack_path, status.st_size, status.st_mtime_ns)
    except FileNotFoundError:
        return None
    except (BadZipFile, KeyError, OSError, ValidationError, zlib.error) as error:
        logger.warning("Ignoring unreadable pack %s: %s", pack_path, error)
        return None


@lru_cache(maxsize=64)
def _read_edition(pack_path: Path, size_bytes: int, _modified_at_ns: int) -> Edition:
    """Read and hash a pack once. The modification time is in the key to detect a rebuild."""
    manifest = read_manifest(pack_path)
    testaments = ("NT" if book.id in NEW_TESTAMENT_BOOK_IDS else "OT" for book in manifest.books)
    return Edition.model_validate(
        {
            **manifest.dump_metadata(),
            "testaments": list(dict.fromkeys(testaments)),
            "size_bytes": size_bytes,
            "sha256": compute_file_sha256(pack_path),
        }
    )
