"""Finds a pinned source file locally or downloads it, and verifies its SHA-256."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass, field
from http.client import HTTPException
from pathlib import Path
from urllib.error import HTTPError
from urllib.request import urlopen

from journal_api.editions.catalog import SourceFile
from journal_api.editions.errors import CorruptSourceError, SourceUnavailableError
from journal_api.editions.files import compute_file_sha256, write_atomically

MAX_SOURCE_BYTES = 64 * 1024 * 1024


@dataclass
class SourceResolver:
    source_directories: Sequence[Path]
    cache_directory: Path
    timeout_seconds: float = 5
    # All sources share a host, so an offline machine waits for one timeout, not one per edition.
    _unreachable_hosts: set[str] = field(default_factory=set, init=False)

    def find_local_path(self, source: SourceFile) -> Path | None:
        paths = [directory / source.file_name for directory in self.source_directories]
        paths.append(self._get_cache_path(source))
        return next((path for path in paths if path.is_file()), None)

    def resolve_path(self, source: SourceFile) -> Path:
        if path := self.find_local_path(source):
            _verify_sha256(source, compute_file_sha256(path), origin=str(path))
            return path

        content = self._download_source(source)
        _verify_sha256(source, hashlib.sha256(content).hexdigest(), origin=str(source.url))
        cache_path = self._get_cache_path(source)
        write_atomically(cache_path, content)
        return cache_path

    def _get_cache_path(self, source: SourceFile) -> Path:
        return self.cache_directory / source.sha256 / source.file_name

    def _download_source(self, source: SourceFile) -> bytes:
        host = f"{source.url.host}:{source.url.port}"
        failure = f"{source.file_name} is in no source directory, and"
        if host in self._unreachable_hosts:
            raise SourceUnavailableError(f"{failure} {host} is unreachable")
        try:
            with urlopen(str(source.url), timeout=self.timeout_seconds) as response:
                content: bytes = response.read(MAX_SOURCE_BYTES)
                missing_byte_count = response.length
        except (HTTPError, HTTPException) as error:
            raise SourceUnavailableError(f"{failure} its download failed: {error}") from error
        except OSError as error:
            self._unreachable_hosts.add(host)
            raise SourceUnavailableError(f"{failure} {host} is unreachable: {error}") from error
        if len(content) == MAX_SOURCE_BYTES:
            raise CorruptSourceError(f"{source.url} reaches the {MAX_SOURCE_BYTES}-byte limit")
        if missing_byte_count:
            raise SourceUnavailableError(f"{failure} its download was truncated")
        return content


def _verify_sha256(source: SourceFile, actual_sha256: str, origin: str) -> None:
    if actual_sha256 != source.sha256:
        raise CorruptSourceError(f"{origin} has SHA-256 {actual_sha256}, expected {source.sha256}")
