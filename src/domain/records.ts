import { v5 as createNameBasedUuid } from 'uuid';

import type { Language } from './language';
import type { LocalDate } from './localDate';
import type { Anchor, ChapterRef, VerseRef } from './scripture';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const MILESTONE_IDS = [
  'streak_7',
  'streak_30',
  'streak_100',
  'chapters_100',
  'bible_complete',
] as const;
export type MilestoneId = (typeof MILESTONE_IDS)[number];

export const PLAN_IDS = ['bible_year', 'new_testament_90', 'gospels_30', 'psalms_proverbs_60'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface GoalChange {
  localDate: LocalDate;
  dailyGoal: number;
}

/** The canonical verses that a printed chapter runs from and to, within one book. */
export interface CanonicalRange {
  firstChapter: number;
  firstVerse: number;
  lastChapter: number;
  lastVerse: number;
}

/** The fields of each record type. Timestamps are epoch milliseconds. */
export interface RecordContents {
  reflection: VerseRef & { localDate: LocalDate; question: string; answer: string; createdAt: number };
  favorite: VerseRef & { createdAt: number };
  highlight: VerseRef & { color: HighlightColor; createdAt: number };
  note: Anchor & { text: string; createdAt: number };
  /** `chapter` is the printed number in `editionId`. */
  chapterRead: ChapterRef & CanonicalRange & { editionId: string; localDate: LocalDate; readAt: number };
  readingPosition: VerseRef & { editionId: string };
  settings: {
    uiLanguage: Language;
    editionId: string;
    dailyGoal: number;
    /** Local `HH:MM`, or null when the reminder is off. */
    reminderTime: string | null;
    goalHistory: GoalChange[];
  };
  milestone: { milestoneId: MilestoneId; achievedAt: number };
  /** Repeats its record's anchor, date and question, so that it outlasts the purge of that record. */
  textVersion: Anchor & {
    recordId: string;
    recordType: 'reflection' | 'note';
    text: string;
    localDate: LocalDate | null;
    question: string | null;
    createdAt: number;
  };
  /** `startDate` is day 1 of the schedule. Chapters read since `startedAt` count toward the plan. */
  readingPlan: { planId: PlanId; startDate: LocalDate; startedAt: number };
}

export type RecordType = keyof RecordContents;

export type RecordOf<Type extends RecordType> = {
  [Member in Type]: {
    type: Member;
    id: string;
    updatedAt: number;
    deletedAt: number | null;
  } & RecordContents[Member];
}[Type];

export type Reflection = RecordOf<'reflection'>;
export type Favorite = RecordOf<'favorite'>;
export type Highlight = RecordOf<'highlight'>;
export type Note = RecordOf<'note'>;
export type ChapterRead = RecordOf<'chapterRead'>;
export type ReadingPosition = RecordOf<'readingPosition'>;
export type Milestone = RecordOf<'milestone'>;
export type TextVersion = RecordOf<'textVersion'>;
export type ReadingPlan = RecordOf<'readingPlan'>;
export type Settings = RecordContents['settings'];

export type ContentRecord = RecordOf<RecordType>;

/** What remains of a deleted record after the retention period. */
export interface PurgedRecord {
  type: 'purged';
  recordType: RecordType;
  id: string;
  updatedAt: number;
  deletedAt: number;
}

export type SyncRecord = ContentRecord | PurgedRecord;

export function getRecordType(record: SyncRecord): RecordType {
  return record.type === 'purged' ? record.recordType : record.type;
}

/** Part of the stored format: another value would give every keyed record a second id. */
const RECORD_ID_NAMESPACE = '6f1d3c52-8b0e-4f6a-9a47-2d5e7c91b3a8';

/** Gives every device the same id for one logical record. */
export function createKeyedId(type: RecordType, key: string): string {
  return createNameBasedUuid(`${type}:${key}`, RECORD_ID_NAMESPACE);
}

export function getSettingsId(): string {
  return createKeyedId('settings', 'settings');
}

/** An edit is always later than the version that it replaces, even under a wrong clock. */
export function getNextUpdatedAt(now: number, previous: { updatedAt: number } | undefined): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}
