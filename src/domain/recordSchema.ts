import * as v from 'valibot';

import { MAX_DAILY_GOAL, MAX_TEXT_LENGTH, MIN_DAILY_GOAL } from '@/constants/limits';

import { LANGUAGES } from './language';
import { type ContentRecord, HIGHLIGHT_COLORS, MILESTONE_IDS, PLAN_IDS } from './records';

// The limits are those of server/journal_api/sync/fields.py, so that the server accepts a restored record.
const MAX_QUESTION_LENGTH = 500;
const MAX_GOAL_HISTORY_LENGTH = 5000;
const MAX_CHAPTER_OR_VERSE = 999;
/** Stricter than the server, because a screen cannot format a later time. */
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);
/**
 * The years 2001 to 2286 in epoch seconds. Smaller values stay valid, because a phone whose clock was reset
 * writes them, and its backup must still restore.
 */
const EPOCH_SECONDS_RANGE = { minimum: 1e9, maximum: 1e10 };
/** With the `u` flag a surrogate pair is one code point, so only a lone surrogate matches. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

function defineInteger(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

function definePattern(pattern: RegExp): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern));
}

/** The lengths are in Unicode code points. */
function defineText(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    v.check((text) => text.length <= maxLength || Array.from(text).length <= maxLength),
    v.check((text) => !LONE_SURROGATE_PATTERN.test(text)),
  );
}

/** `Date` moves a day that the month lacks into the next month. */
function isCalendarDate(value: string): boolean {
  return new Date(value).getUTCDate() === Number(value.slice(-2)) && !value.startsWith('0000');
}

export const TimestampSchema = v.pipe(
  defineInteger(0, MAX_TIMESTAMP),
  v.check((timestamp) => timestamp < EPOCH_SECONDS_RANGE.minimum || timestamp > EPOCH_SECONDS_RANGE.maximum),
);
const RecordIdSchema = definePattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const LocalDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));
const ChapterSchema = defineInteger(1, MAX_CHAPTER_OR_VERSE);
const VerseSchema = defineInteger(0, MAX_CHAPTER_OR_VERSE);
const EditionIdSchema = definePattern(/^[a-z0-9-]{1,64}$/);
const DailyGoalSchema = defineInteger(MIN_DAILY_GOAL, MAX_DAILY_GOAL);
const TextSchema = defineText(1, MAX_TEXT_LENGTH);
const QuestionSchema = defineText(0, MAX_QUESTION_LENGTH);

const RECORD_FIELDS = {
  id: RecordIdSchema,
  updatedAt: TimestampSchema,
  deletedAt: v.nullable(TimestampSchema),
};
const CHAPTER_FIELDS = {
  ...RECORD_FIELDS,
  bookId: definePattern(/^[1-4A-Z][A-Z0-9]{2}$/),
  chapter: ChapterSchema,
};
const VERSE_FIELDS = { ...CHAPTER_FIELDS, verse: VerseSchema };
const ANCHOR_FIELDS = { ...CHAPTER_FIELDS, verse: v.nullable(VerseSchema) };

/** An unknown field is invalid, because ignoring it would drop data without notice. */
export const ContentRecordSchema: v.GenericSchema<unknown, ContentRecord> = v.variant('type', [
  v.strictObject({
    type: v.literal('reflection'),
    ...VERSE_FIELDS,
    localDate: LocalDateSchema,
    question: QuestionSchema,
    answer: TextSchema,
    createdAt: TimestampSchema,
  }),
  v.strictObject({ type: v.literal('favorite'), ...VERSE_FIELDS, createdAt: TimestampSchema }),
  v.strictObject({
    type: v.literal('highlight'),
    ...VERSE_FIELDS,
    color: v.picklist(HIGHLIGHT_COLORS),
    createdAt: TimestampSchema,
  }),
  v.strictObject({ type: v.literal('note'), ...ANCHOR_FIELDS, text: TextSchema, createdAt: TimestampSchema }),
  v.strictObject({
    type: v.literal('chapterRead'),
    ...CHAPTER_FIELDS,
    editionId: EditionIdSchema,
    firstChapter: ChapterSchema,
    firstVerse: VerseSchema,
    lastChapter: ChapterSchema,
    lastVerse: VerseSchema,
    localDate: LocalDateSchema,
    readAt: TimestampSchema,
  }),
  v.strictObject({ type: v.literal('readingPosition'), ...VERSE_FIELDS, editionId: EditionIdSchema }),
  v.strictObject({
    type: v.literal('settings'),
    ...RECORD_FIELDS,
    uiLanguage: v.picklist(LANGUAGES),
    editionId: EditionIdSchema,
    dailyGoal: DailyGoalSchema,
    reminderTime: v.nullable(definePattern(/^([01]\d|2[0-3]):[0-5]\d$/)),
    goalHistory: v.pipe(
      v.array(v.strictObject({ localDate: LocalDateSchema, dailyGoal: DailyGoalSchema })),
      v.maxLength(MAX_GOAL_HISTORY_LENGTH),
    ),
  }),
  v.strictObject({
    type: v.literal('milestone'),
    ...RECORD_FIELDS,
    milestoneId: v.picklist(MILESTONE_IDS),
    achievedAt: TimestampSchema,
  }),
  v.strictObject({
    type: v.literal('textVersion'),
    ...ANCHOR_FIELDS,
    recordId: RecordIdSchema,
    recordType: v.picklist(['reflection', 'note']),
    text: TextSchema,
    localDate: v.nullable(LocalDateSchema),
    question: v.nullable(QuestionSchema),
    createdAt: TimestampSchema,
  }),
  v.strictObject({
    type: v.literal('readingPlan'),
    ...RECORD_FIELDS,
    planId: v.picklist(PLAN_IDS),
    startDate: LocalDateSchema,
    startedAt: TimestampSchema,
  }),
]);
