"""The editions that can be built: their metadata, pinned sources and cleaning rules."""

import re
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, TypeAdapter

from journal_api.editions.schemas import EditionMetadata, EditionModel

CATALOG_PATH = Path(__file__).with_name("catalog.json")

SourceFormat = Literal["aionian-tsv", "kjv-json", "midvash-json", "usfx", "usfx-zip"]


class SourceFile(EditionModel):
    file_name: str
    url: HttpUrl
    sha256: Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class Replacement(EditionModel):
    """A substitution, limited by `scope` to a book ("PSA"), chapter ("PSA 3") or verse."""

    description: str
    pattern: re.Pattern[str]
    replacement: str
    scope: str | None = None


class CatalogEntry(EditionMetadata):
    id: Annotated[str, Field(pattern=r"^[a-z]+-[a-z0-9]+$")]
    format: SourceFormat
    sources: Annotated[list[SourceFile], Field(min_length=1)]
    replacements: tuple[Replacement, ...] = ()
    # Matches a chapter title inside verse 1; group 1 is the title.
    title_pattern: re.Pattern[str] | None = None
    has_uppercase_openings: bool = False


def load_catalog() -> list[CatalogEntry]:
    return TypeAdapter(list[CatalogEntry]).validate_json(CATALOG_PATH.read_bytes())
