import type { DocumentKey } from '@/database/documents';
import type { Draft } from '@/domain/draft';
import type { LocalDate } from '@/domain/localDate';
import type { TextSubject } from '@/domain/textSubject';

import type { ActiveEdition } from '../activeEdition';
import { locateAnchors, type Located } from '../passages';
import type { Services } from '../Services';

export function getDraftKey(draftId: string): DocumentKey<Draft | null> {
  return { table: 'drafts', id: draftId, defaultValue: null };
}

export function putDraft({ store }: Services, draft: Draft): Promise<void> {
  return store.putDocument(getDraftKey(draft.id), draft);
}

export function deleteDraft({ store }: Services, draftId: string): Promise<void> {
  return store.transact((transaction) => transaction.deleteDocument(getDraftKey(draftId)));
}

export interface UnfinishedDraft {
  draft: Draft;
  reference: Located<TextSubject>['reference'];
}

/** Returns every draft except that of today's reflection. */
export async function listUnfinishedDrafts(
  services: Services,
  { installedEditions }: ActiveEdition,
  today: LocalDate,
): Promise<UnfinishedDraft[]> {
  const drafts = (await services.store.listDocuments<Draft>('drafts')).filter(
    ({ subject }) => subject.type === 'note' || subject.localDate !== today,
  );
  const subjects = drafts.map(({ subject }) => subject);
  const located = await locateAnchors(services, installedEditions, subjects);
  return drafts.map((draft, index) => ({ draft, reference: located[index]!.reference }));
}
