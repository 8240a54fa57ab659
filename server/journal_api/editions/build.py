"""Builds the edition packs that are missing or stale into PACK_DIRECTORY."""

import argparse
import os
import sys
from collections.abc import Sequence
from pathlib import Path

from journal_api.editions.builder import build_pack, is_pack_current, remove_pack
from journal_api.editions.catalog import CatalogEntry, load_catalog
from journal_api.editions.errors import EditionBuildError, SourceUnavailableError
from journal_api.editions.sources import SourceResolver
from journal_api.settings import DEFAULT_PACK_DIRECTORY


def get_pack_directory() -> Path:
    return Path(os.environ.get("PACK_DIRECTORY") or DEFAULT_PACK_DIRECTORY)


def create_resolver(source_directories: Sequence[Path]) -> SourceResolver:
    """Search `source_directories`, then EDITION_SOURCE_DIRECTORY, then earlier downloads."""
    if environment_directory := os.environ.get("EDITION_SOURCE_DIRECTORY"):
        source_directories = [*source_directories, Path(environment_directory)]
    return SourceResolver(source_directories, cache_directory=get_pack_directory() / "sources")


def build_packs(
    entries: Sequence[CatalogEntry], resolver: SourceResolver, pack_directory: Path
) -> int:
    """Build each entry, and return the exit code. An unavailable source is not a failure."""
    has_failure = False
    unbuilt_ids: list[str] = []
    for position, entry in enumerate(entries, start=1):
        print(f"[{position}/{len(entries)}] {entry.id}: ", end="", flush=True)
        if is_pack_current(entry, pack_directory):
            print("current")
            continue
        try:
            pack_path = build_pack(entry, resolver, pack_directory)
            print(f"built, {pack_path.stat().st_size / 1e6:.2f} MB")
        except (EditionBuildError, OSError) as error:
            print(f"not built: {error}")
            # A stale pack may map verses wrongly, so it must not stay available.
            remove_pack(entry, pack_directory)
            unbuilt_ids.append(entry.id)
            has_failure = has_failure or not isinstance(error, SourceUnavailableError)

    if unbuilt_ids:
        print(
            f"Not built: {', '.join(unbuilt_ids)}. To build without a download, set "
            "EDITION_SOURCE_DIRECTORY to a directory that contains the pinned source files.",
            file=sys.stderr,
        )
    return 1 if has_failure or not any(pack_directory.glob("*.zip")) else 0


def main(argv: Sequence[str] | None = None) -> int:
    parser = argparse.ArgumentParser(
        prog="python -m journal_api.editions.build", description=__doc__
    )
    parser.add_argument("edition_ids", nargs="*", help="editions to build (default: all)")
    parser.add_argument(
        "--source-directory",
        action="append",
        default=[],
        type=Path,
        help="directory with source files, searched before EDITION_SOURCE_DIRECTORY; repeatable",
    )
    arguments = parser.parse_args(argv)

    catalog = {entry.id: entry for entry in load_catalog()}
    if unknown_ids := sorted(set(arguments.edition_ids) - set(catalog)):
        parser.error(f"unknown edition {', '.join(unknown_ids)}; choose from {', '.join(catalog)}")

    resolver = create_resolver(arguments.source_directory)
    entries = [catalog[edition_id] for edition_id in arguments.edition_ids or catalog]
    return build_packs(entries, resolver, get_pack_directory())


if __name__ == "__main__":
    sys.exit(main())
