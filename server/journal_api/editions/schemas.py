"""The JSON shapes of a pack's manifest and of the edition routes."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Testament = Literal["OT", "NT"]


class EditionModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, frozen=True, extra="forbid"
    )


class EditionMetadata(EditionModel):
    """The fields that the catalog, the pack manifest and the API have in common."""

    id: str
    version: int
    name: str
    abbreviation: str
    language: str
    direction: Literal["ltr", "rtl"]
    license: str
    attribution: str

    def dump_metadata(self) -> dict[str, object]:
        return self.model_dump(include=set(EditionMetadata.model_fields))


class ManifestBook(EditionModel):
    id: str
    chapter_count: int


class PackManifest(EditionMetadata):
    format_version: Literal[1] = 1
    books: list[ManifestBook]


class Edition(EditionMetadata):
    """An edition whose pack can be downloaded."""

    testaments: list[Testament]
    size_bytes: int
    sha256: str
