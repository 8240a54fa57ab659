from uuid import uuid4

VERSE = {"bookId": "PSA", "chapter": 23, "verse": 1}

FIELDS_BY_TYPE = {
    "reflection": {
        **VERSE,
        "localDate": "2028-02-29",
        "question": "Where did you find rest?",
        "answer": "By the river.",
        "createdAt": 1,
    },
    "favorite": {**VERSE, "bookId": "S3Y", "createdAt": 1},
    "highlight": {**VERSE, "verse": 0, "color": "yellow", "createdAt": 1},
    "note": {**VERSE, "verse": None, "text": "First draft", "createdAt": 1},
    "chapterRead": {
        "editionId": "en-dra",
        "bookId": "PSA",
        "chapter": 22,
        "firstChapter": 23,
        "firstVerse": 1,
        "lastChapter": 23,
        "lastVerse": 6,
        "localDate": "2027-03-10",
        "readAt": 1,
    },
    "readingPosition": {**VERSE, "bookId": "1JN", "editionId": "en-kjv"},
    "settings": {
        "uiLanguage": "hr",
        "editionId": "en-kjv",
        "dailyGoal": 3,
        "reminderTime": "07:30",
        "goalHistory": [{"localDate": "2027-03-10", "dailyGoal": 3}],
    },
    "milestone": {"milestoneId": "streak_7", "achievedAt": 1},
    "textVersion": {
        **VERSE,
        "recordId": "00000000-0000-4000-8000-000000000000",
        "recordType": "note",
        "text": "From tablet",
        "localDate": None,
        "question": None,
        "createdAt": 1,
    },
    "readingPlan": {"planId": "gospels_30", "startDate": "2027-03-10", "startedAt": 1},
    "purged": {"recordType": "note", "deletedAt": 1},
}


def create_record(record_type, **overrides):
    common = {"type": record_type, "id": str(uuid4()), "updatedAt": 1_000, "deletedAt": None}
    return common | FIELDS_BY_TYPE[record_type] | overrides


def create_note(**overrides):
    return create_record("note", **overrides)


def create_notes(count, **overrides):
    return [create_note(**overrides) for _ in range(count)]
