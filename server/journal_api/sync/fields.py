"""The fields of each record type, as they are stored in the payload."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field

from journal_api.schemas import Language, RequestModel

MAX_TEXT_LENGTH = 5_000
MAX_QUESTION_LENGTH = 500
MAX_GOAL_HISTORY_LENGTH = 5_000
MAX_SAFE_INTEGER = 2**53 - 1


def require_calendar_date(value: str) -> str:
    date.fromisoformat(value)
    return value


RecordId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Timestamp = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
LocalDate = Annotated[
    str, Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"), AfterValidator(require_calendar_date)
]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
BookId = Annotated[str, Field(pattern=r"^[1-4A-Z][A-Z0-9]{2}$")]
Chapter = Annotated[int, Field(ge=1, le=999)]
Verse = Annotated[int, Field(ge=0, le=999)]
EditionId = Annotated[str, Field(pattern=r"^[a-z0-9-]{1,64}$")]
DailyGoal = Annotated[int, Field(ge=1, le=10)]
Text = Annotated[str, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]
Question = Annotated[str, Field(max_length=MAX_QUESTION_LENGTH)]
ContentRecordType = Literal[
    "reflection",
    "favorite",
    "highlight",
    "note",
    "chapterRead",
    "readingPosition",
    "settings",
    "milestone",
    "textVersion",
    "readingPlan",
]


class ClosedModel(RequestModel):
    # Ignoring an unknown field would acknowledge data that was not stored.
    model_config = ConfigDict(extra="forbid")


class GoalChange(ClosedModel):
    local_date: LocalDate
    daily_goal: DailyGoal


class RecordFields(ClosedModel):
    id: RecordId
    updated_at: Timestamp
    deleted_at: Timestamp | None


class ChapterFields(RecordFields):
    book_id: BookId
    chapter: Chapter


class VerseFields(ChapterFields):
    verse: Verse


class ReflectionFields(VerseFields):
    type: Literal["reflection"]
    local_date: LocalDate
    question: Question
    answer: Text
    created_at: Timestamp


class FavoriteFields(VerseFields):
    type: Literal["favorite"]
    created_at: Timestamp


class HighlightFields(VerseFields):
    type: Literal["highlight"]
    color: Literal["yellow", "green", "blue", "pink"]
    created_at: Timestamp


class NoteFields(ChapterFields):
    type: Literal["note"]
    verse: Verse | None
    text: Text
    created_at: Timestamp


class ChapterReadFields(ChapterFields):
    type: Literal["chapterRead"]
    edition_id: EditionId
    first_chapter: Chapter
    first_verse: Verse
    last_chapter: Chapter
    last_verse: Verse
    local_date: LocalDate
    read_at: Timestamp


class ReadingPositionFields(VerseFields):
    type: Literal["readingPosition"]
    edition_id: EditionId


class SettingsFields(RecordFields):
    type: Literal["settings"]
    ui_language: Language
    edition_id: EditionId
    daily_goal: DailyGoal
    reminder_time: TimeOfDay | None
    goal_history: list[GoalChange] = Field(max_length=MAX_GOAL_HISTORY_LENGTH, fail_fast=True)


class MilestoneFields(RecordFields):
    type: Literal["milestone"]
    milestone_id: Literal["streak_7", "streak_30", "streak_100", "chapters_100", "bible_complete"]
    achieved_at: Timestamp


class TextVersionFields(ChapterFields):
    type: Literal["textVersion"]
    record_id: RecordId
    record_type: Literal["reflection", "note"]
    text: Text
    verse: Verse | None
    local_date: LocalDate | None
    question: Question | None
    created_at: Timestamp


class ReadingPlanFields(RecordFields):
    type: Literal["readingPlan"]
    plan_id: Literal["bible_year", "new_testament_90", "gospels_30", "psalms_proverbs_60"]
    start_date: LocalDate
    started_at: Timestamp


class PurgedFields(RecordFields):
    type: Literal["purged"]
    record_type: ContentRecordType
    deleted_at: Timestamp
