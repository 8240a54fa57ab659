import { type Anchor, toChapterKey } from './scripture';
import type { TextSubject } from './textSubject';

/** The unsaved content of an editor. It stays on this device. */
export interface Draft {
  /** Equal to `recordId`, except for a new note, which has one draft per anchor. */
  id: string;
  recordId: string;
  subject: TextSubject;
  text: string;
  /** The record when the editing began, or null when none was live. Two devices can stamp the same `updatedAt`. */
  base: { updatedAt: number; text: string } | null;
}

export function getNewNoteDraftId(anchor: Anchor): string {
  return `newNote:${toChapterKey(anchor)}:${anchor.verse ?? 'chapter'}`;
}

/** `savedText` is null when there is no live record. */
export function hasUnsavedText(text: string, savedText: string | null): boolean {
  return text.trim() !== '' && text.trim() !== savedText;
}
