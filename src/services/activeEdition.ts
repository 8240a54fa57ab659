import { defineLocalValue } from '@/database/documents';
import type { Outline } from '@/domain/outline';
import type { InstalledEdition } from '@/domain/scripture';

import type { Services } from './Services';

export const LAST_READY_EDITION_ID = defineLocalValue<string | null>('lastReadyEditionId', null);

export interface ActiveEdition {
  edition: InstalledEdition;
  outline: Outline;
  /** The active edition, then the others in the order that they substitute for a verse which it lacks. */
  installedEditions: InstalledEdition[];
}

/**
 * Returns the chosen edition, or the last ready one while the chosen one is not installed.
 * Returns null before the first install.
 */
export async function getActiveEdition({ store }: Services, chosenId: string): Promise<ActiveEdition | null> {
  const [editions, lastReadyId] = await Promise.all([
    store.scripture.listEditions(),
    store.getDocument(LAST_READY_EDITION_ID),
  ]);
  const edition =
    editions.find(({ id }) => id === chosenId) ??
    editions.find(({ id }) => id === lastReadyId) ??
    editions[0];
  if (!edition) return null;
  const others = editions.filter((other) => other !== edition);
  return {
    edition,
    outline: await store.scripture.getOutline(edition),
    installedEditions: [
      edition,
      ...others.filter(({ language }) => language === edition.language),
      ...others.filter(({ language }) => language !== edition.language),
    ],
  };
}
