import { MAX_TEXT_LENGTH } from '@/constants/limits';

import {
  createKeyedId,
  type Note,
  type RecordContents,
  type Reflection,
  type SyncRecord,
  type TextVersion,
} from './records';

export type TextRecord = Reflection | Note;

export function isTextRecord(record: SyncRecord): record is TextRecord {
  return record.type === 'reflection' || record.type === 'note';
}

export function getRecordText(record: TextRecord | TextVersion): string {
  return record.type === 'reflection' ? record.answer : record.text;
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function findTextProblem(text: string): 'empty' | 'tooLong' | null {
  const characterCount = countCharacters(text);
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_TEXT_LENGTH ? 'tooLong' : null;
}

/**
 * Describes the TextVersion that keeps the text of `record` when other text replaces it.
 * A live version is an "Other version"; a deleted one is listed in Recently deleted.
 */
export function describeTextVersion(record: TextRecord): {
  id: string;
  content: RecordContents['textVersion'];
} {
  const text = getRecordText(record);
  const isReflection = record.type === 'reflection';
  return {
    id: createKeyedId('textVersion', `${record.id}:${text}`),
    content: {
      recordId: record.id,
      recordType: record.type,
      text,
      bookId: record.bookId,
      chapter: record.chapter,
      verse: record.verse,
      localDate: isReflection ? record.localDate : null,
      question: isReflection ? record.question : null,
      createdAt: record.updatedAt,
    },
  };
}
