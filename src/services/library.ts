import { Q } from '@nozbe/watermelondb';

import { PAGE_SIZE } from '@/constants/limits';
import { type CreationCursor, selectPageAfter } from '@/database/libraryQueries';
import type { Page } from '@/domain/page';
import type { Favorite, Highlight, HighlightColor, Note } from '@/domain/records';
import { toVerseKey } from '@/domain/scripture';

import type { ActiveEdition } from './activeEdition';
import { type Located, locateAnchors } from './passages';
import type { Services } from './Services';

type LibraryPage<Item> = Page<Item, CreationCursor>;

/** One printed verse. It has several `records` where the edition merges canonical verses. */
export interface SavedVerse extends Located<Favorite | Highlight> {
  records: (Favorite | Highlight)[];
}

async function locatePage<Item extends Favorite | Highlight | Note>(
  services: Services,
  { installedEditions }: ActiveEdition,
  records: Item[],
): Promise<LibraryPage<Located<Item>>> {
  const last = records[PAGE_SIZE - 1];
  return {
    items: await locateAnchors(services, installedEditions, records),
    nextCursor: last ? { createdAt: last.createdAt, id: last.id } : null,
  };
}

function groupByPrintedVerse(items: Located<Favorite | Highlight>[]): SavedVerse[] {
  const versesByKey = new Map<string, SavedVerse>();
  for (const located of items) {
    const { item, passage } = located;
    const color = item.type === 'highlight' ? item.color : '';
    const key = passage ? `${passage.edition.id} ${toVerseKey(passage)} ${color}` : item.id;
    const verse = versesByKey.get(key) ?? { ...located, records: [] };
    verse.records.push(item);
    versesByKey.set(key, verse);
  }
  return [...versesByKey.values()];
}

/** `color` filters highlights. */
export async function listSavedVerses(
  services: Services,
  active: ActiveEdition,
  { type, color }: { type: 'favorite' | 'highlight'; color?: HighlightColor },
  cursor: CreationCursor | null,
): Promise<LibraryPage<SavedVerse>> {
  const records = await services.store.records.listLive(
    type,
    ...(color ? [Q.where('color', color)] : []),
    ...selectPageAfter(cursor, PAGE_SIZE),
  );
  const { items, nextCursor } = await locatePage(services, active, records);
  return { items: groupByPrintedVerse(items), nextCursor };
}

export async function listLibraryNotes(
  services: Services,
  active: ActiveEdition,
  cursor: CreationCursor | null,
): Promise<LibraryPage<Located<Note>>> {
  const notes = await services.store.records.listLive('note', ...selectPageAfter(cursor, PAGE_SIZE));
  return locatePage(services, active, notes);
}
