import { v4 as createUuid } from 'uuid';

import { type Draft, getNewNoteDraftId } from '@/domain/draft';
import type { Language } from '@/domain/language';
import type { LocalDate } from '@/domain/localDate';
import type { Anchor } from '@/domain/scripture';
import { getRecordText, type TextRecord } from '@/domain/text';
import { getTextSubject, type TextSubject } from '@/domain/textSubject';

import type { ActiveEdition } from '../activeEdition';
import { locateAnchors, type Located } from '../passages';
import { getToday, type Services } from '../Services';
import { getDailySubject } from './dailyPrompt';
import { getDraftKey } from './drafts';
import { getReflectionId } from './reflections';

/** What an editor captures when it opens. Later changes of date, edition or record do not affect it. */
export interface EditorSession {
  draft: Draft;
  /** The live record, if there is one. */
  record: TextRecord | null;
  anchor: Located<TextSubject>;
}

type SessionContent = Omit<EditorSession, 'anchor'>;

/** Reads in a transaction, in order to follow any queued write of the editor that has just closed. */
function findExistingContent(
  { store }: Services,
  type: TextRecord['type'],
  draftId: string,
): Promise<SessionContent | null> {
  return store.transact(async () => {
    const draft = await store.getDocument(getDraftKey(draftId));
    const record = await store.records.findLive(type, draftId);
    if (draft?.subject.type === type) return { draft, record };
    if (!record) return null;
    const { id, updatedAt } = record;
    const text = getRecordText(record);
    return {
      draft: { id, recordId: id, subject: getTextSubject(record), text, base: { updatedAt, text } },
      record,
    };
  });
}

function createEmptyContent(id: string, recordId: string, subject: TextSubject): SessionContent {
  return { draft: { id, recordId, subject, text: '', base: null }, record: null };
}

async function createSession(
  services: Services,
  { installedEditions }: ActiveEdition,
  content: SessionContent,
): Promise<EditorSession> {
  const [anchor] = await locateAnchors(services, installedEditions, [content.draft.subject]);
  return { ...content, anchor: anchor! };
}

/** Returns null for a date other than today that has neither a reflection nor a draft. */
export async function openReflectionSession(
  services: Services,
  active: ActiveEdition,
  language: Language,
  localDate: LocalDate,
): Promise<EditorSession | null> {
  const id = getReflectionId(localDate);
  const existing = await findExistingContent(services, 'reflection', id);
  if (existing) return createSession(services, active, existing);
  if (localDate !== getToday(services)) return null;
  const subject = await getDailySubject(services, active, language, localDate);
  return createSession(services, active, createEmptyContent(id, id, subject));
}

/** Returns null when `noteId` has neither a live note nor a draft, or no installed edition has a new note's anchor. */
export async function openNoteSession(
  services: Services,
  active: ActiveEdition,
  anchor: Anchor,
  noteId?: string,
): Promise<EditorSession | null> {
  const draftId = noteId ?? getNewNoteDraftId(anchor);
  const existing = await findExistingContent(services, 'note', draftId);
  if (existing) return createSession(services, active, existing);
  if (noteId !== undefined) return null;
  const content = createEmptyContent(draftId, createUuid(), { ...anchor, type: 'note' });
  const session = await createSession(services, active, content);
  // `locateAnchors` returns the item itself as the reference of an anchor that it cannot find.
  return session.anchor.reference === session.anchor.item ? null : session;
}
