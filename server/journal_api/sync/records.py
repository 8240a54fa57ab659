"""Each record type in its two wire forms: as a device pushes it, and as the server returns it."""

from typing import Annotated

from pydantic import Field
from typing_extensions import TypeAliasType

from journal_api.schemas import RequestModel
from journal_api.sync import fields

SequenceNumber = Annotated[int, Field(ge=0, le=fields.MAX_SAFE_INTEGER)]
DeviceId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class PushMetadata(RequestModel):
    base_sequence: SequenceNumber = 0


class StorageMetadata(RequestModel):
    sequence: SequenceNumber
    device_id: DeviceId


class ReflectionRecord(fields.ReflectionFields, PushMetadata):
    pass


class FavoriteRecord(fields.FavoriteFields, PushMetadata):
    pass


class HighlightRecord(fields.HighlightFields, PushMetadata):
    pass


class NoteRecord(fields.NoteFields, PushMetadata):
    pass


class ChapterReadRecord(fields.ChapterReadFields, PushMetadata):
    pass


class ReadingPositionRecord(fields.ReadingPositionFields, PushMetadata):
    pass


class SettingsRecord(fields.SettingsFields, PushMetadata):
    pass


class MilestoneRecord(fields.MilestoneFields, PushMetadata):
    pass


class TextVersionRecord(fields.TextVersionFields, PushMetadata):
    pass


class ReadingPlanRecord(fields.ReadingPlanFields, PushMetadata):
    pass


class PurgedRecord(fields.PurgedFields, PushMetadata):
    pass


class StoredReflectionRecord(fields.ReflectionFields, StorageMetadata):
    pass


class StoredFavoriteRecord(fields.FavoriteFields, StorageMetadata):
    pass


class StoredHighlightRecord(fields.HighlightFields, StorageMetadata):
    pass


class StoredNoteRecord(fields.NoteFields, StorageMetadata):
    pass


class StoredChapterReadRecord(fields.ChapterReadFields, StorageMetadata):
    pass


class StoredReadingPositionRecord(fields.ReadingPositionFields, StorageMetadata):
    pass


class StoredSettingsRecord(fields.SettingsFields, StorageMetadata):
    pass


class StoredMilestoneRecord(fields.MilestoneFields, StorageMetadata):
    pass


class StoredTextVersionRecord(fields.TextVersionFields, StorageMetadata):
    pass


class StoredReadingPlanRecord(fields.ReadingPlanFields, StorageMetadata):
    pass


class StoredPurgedRecord(fields.PurgedFields, StorageMetadata):
    pass


PushedRecord = TypeAliasType(
    "PushedRecord",
    Annotated[
        ReflectionRecord
        | FavoriteRecord
        | HighlightRecord
        | NoteRecord
        | ChapterReadRecord
        | ReadingPositionRecord
        | SettingsRecord
        | MilestoneRecord
        | TextVersionRecord
        | ReadingPlanRecord
        | PurgedRecord,
        Field(discriminator="type"),
    ],
)


StoredRecord = TypeAliasType(
    "StoredRecord",
    Annotated[
        StoredReflectionRecord
        | StoredFavoriteRecord
        | StoredHighlightRecord
        | StoredNoteRecord
        | StoredChapterReadRecord
        | StoredReadingPositionRecord
        | StoredSettingsRecord
        | StoredMilestoneRecord
        | StoredTextVersionRecord
        | StoredReadingPlanRecord
        | StoredPurgedRecord,
        Field(discriminator="type"),
    ],
)
