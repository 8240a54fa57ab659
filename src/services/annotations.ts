import { Q } from '@nozbe/watermelondb';

import { createKeyedId, type HighlightColor } from '@/domain/records';
import { toVerseKey, toVerseRef, type VerseRef } from '@/domain/scripture';

import type { Services } from './Services';

/** A null `color` removes the highlights. */
export function setHighlights(
  { store }: Services,
  refs: readonly VerseRef[],
  color: HighlightColor | null,
): Promise<void> {
  return store.transact(async (transaction) => {
    for (const ref of refs) {
      const id = createKeyedId('highlight', toVerseKey(ref));
      if (color)
        await transaction.saveRecord('highlight', id, {
          ...toVerseRef(ref),
          color,
          createdAt: transaction.now,
        });
      else await transaction.deleteRecord('highlight', id);
    }
  });
}

export function setFavorites(
  { store }: Services,
  refs: readonly VerseRef[],
  isSaved: boolean,
): Promise<void> {
  return store.transact(async (transaction) => {
    for (const ref of refs) {
      const id = createKeyedId('favorite', toVerseKey(ref));
      if (isSaved)
        await transaction.saveRecord('favorite', id, { ...toVerseRef(ref), createdAt: transaction.now });
      else await transaction.deleteRecord('favorite', id);
    }
  });
}

/** Returns the keys (`toVerseKey`) of those `refs` that are saved. */
export async function listSavedVerseKeys({ store }: Services, refs: readonly VerseRef[]): Promise<string[]> {
  const ids = refs.map((ref) => createKeyedId('favorite', toVerseKey(ref)));
  return (await store.records.listLive('favorite', Q.where('id', Q.oneOf(ids)))).map(toVerseKey);
}
