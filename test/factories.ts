import { randomUUID } from 'node:crypto';

import { parseLocalDate, toLocalDate } from '@/domain/localDate';
import { findChapterOutline } from '@/domain/outline';
import { getCanonicalRange } from '@/domain/readChapters';
import { createKeyedId } from '@/domain/records';
import { parseVerseKey } from '@/domain/scripture';
import { setFavorites, setHighlights } from '@/services/annotations';

export function saveRecord(device, type, id, content) {
  return device.services.store.transact((transaction) => transaction.saveRecord(type, id, content));
}

export function deleteRecord(device, { type, id }) {
  return device.services.store.transact((transaction) => transaction.deleteRecord(type, id));
}

export function addReflection(device, localDate, fields = {}) {
  return saveRecord(device, 'reflection', createKeyedId('reflection', localDate), {
    ...parseVerseKey('JHN 3:16'),
    localDate,
    question: 'What do you hear in this?',
    answer: `Written on ${localDate}`,
    createdAt: parseLocalDate(localDate).getTime(),
    ...fields,
  });
}

export async function addReflections(device, localDates) {
  for (const localDate of localDates) await addReflection(device, localDate);
}

export function addNote(device, fields = {}) {
  const content = { ...parseVerseKey('JHN 3:16'), text: 'A note', createdAt: device.time, ...fields };
  return saveRecord(device, 'note', randomUUID(), content);
}

/** `verseKey` is canonical, like `JHN 3:16`. */
export function addFavorite(device, verseKey) {
  return setFavorites(device.services, [parseVerseKey(verseKey)], true);
}

export function addHighlight(device, verseKey, color = 'yellow') {
  return setHighlights(device.services, [parseVerseKey(verseKey)], color);
}

/** `chapter` is the printed number in `editionId`, which defaults to the active edition. */
export async function addChapterRead(
  device,
  bookId,
  chapter,
  { editionId, localDate = toLocalDate(device.time) } = {},
) {
  const { installedEditions } = await device.getActiveEdition();
  const edition = installedEditions.find(({ id }) => id === (editionId ?? id));
  const outline = await device.services.store.scripture.getOutline(edition);
  return saveRecord(device, 'chapterRead', randomUUID(), {
    ...getCanonicalRange(findChapterOutline(outline, { bookId, chapter })),
    editionId: edition.id,
    bookId,
    chapter,
    localDate,
    readAt: localDate === toLocalDate(device.time) ? device.time : parseLocalDate(localDate).getTime(),
  });
}
