"""One parser per source format. A parser takes an entry's source files in catalog order."""

from collections.abc import Callable, Sequence
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from journal_api.editions.catalog import SourceFormat
from journal_api.editions.errors import CorruptSourceError
from journal_api.editions.parsers.aionian_tsv import parse_aionian_tsv
from journal_api.editions.parsers.kjv_json import parse_kjv_json
from journal_api.editions.parsers.midvash_json import parse_midvash_json
from journal_api.editions.parsers.usfx import parse_usfx, parse_usfx_zip
from journal_api.editions.scripture import Scripture

PARSERS: dict[SourceFormat, Callable[..., Scripture]] = {
    "aionian-tsv": parse_aionian_tsv,
    "kjv-json": parse_kjv_json,
    "midvash-json": parse_midvash_json,
    "usfx": parse_usfx,
    "usfx-zip": parse_usfx_zip,
}


def parse_source(source_format: SourceFormat, source_paths: Sequence[Path]) -> Scripture:
    file_name = source_paths[0].name
    try:
        scripture = PARSERS[source_format](*source_paths)
    except (BadZipFile, KeyError, ParseError, TypeError, ValueError) as error:
        raise CorruptSourceError(f"{file_name} is not valid {source_format}: {error!r}") from error
    if not scripture.verses:
        raise CorruptSourceError(f"{file_name} contains no verses")
    return scripture
