import type { LocalDate } from './localDate';
import type { TextVersion } from './records';
import { type Anchor, toVerseRef, type VerseRef } from './scripture';
import type { TextRecord } from './text';

export type ReflectionSubject = VerseRef & { type: 'reflection'; localDate: LocalDate; question: string };
export type NoteSubject = Anchor & { type: 'note' };

/** What a text was written about. A text never moves between records without it. */
export type TextSubject = ReflectionSubject | NoteSubject;

export function getTextSubject(source: TextRecord | TextVersion): TextSubject {
  const { bookId, chapter, verse } = source;
  if (source.type === 'reflection') {
    return {
      type: 'reflection',
      ...toVerseRef(source),
      localDate: source.localDate,
      question: source.question,
    };
  }
  if (source.type === 'note' || source.recordType === 'note') return { type: 'note', bookId, chapter, verse };

  const { localDate, question } = source;
  if (verse === null || localDate === null || question === null) {
    throw new Error(`TextVersion ${source.id} of a reflection lacks its verse, localDate or question`);
  }
  return { type: 'reflection', bookId, chapter, verse, localDate, question };
}
